import type { Counter } from "@/lib/slip/slip-number"
import { query } from "@/services/storage/database"

/** The counter as it stood after the highest number in History, if there is one. */
export async function counterPastHistory(): Promise<Counter | undefined> {
  const [counter] = await query<Counter>(
    `SELECT (options ->> 'number') +
              iif(options ->> 'numberEachCopy', (options ->> 'firstCopy') - 1 + copies, 1)
              AS nextSlipNumber,
            ifnull(options ->> 'numberDigits', 1) AS slipNumberDigits
     FROM history
     WHERE iif(json_valid(options), json_type(options, '$.number'), NULL) = 'integer'
     ORDER BY nextSlipNumber DESC LIMIT 1`,
  )
  return counter
}

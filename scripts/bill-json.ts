import path from "node:path"

import { addUp } from "@/lib/bill/add-up"
import { readBill } from "@/lib/bill/read-bill"
import { Failure } from "@/lib/failure"
import { exceeds, LIMITS } from "@/lib/limits"
import { slipRanges } from "@/lib/slip/cut-lines"
import { readJob, readJson } from "@/scripts/job-file"

/** One line of JSON. A batch has no one total, and each slip is added up alone. */
export async function billJson(file: string): Promise<string> {
  const { order } = readJob(await readJson(file), path.dirname(file))
  const { content, kind, options } = order
  if (kind === "text" && exceeds(content, LIMITS.text))
    throw new Failure("textTooLong")
  const whole = [{ start: 0, end: content.length }]
  const ranges =
    kind !== "text" ? [] : options.tidyLayout ? slipRanges(content) : whole

  const bills = ranges.map(({ start, end }) =>
    readBill(content.slice(start, end)),
  )
  const only = bills.length === 1 ? bills[0] : null
  const addedUp = ranges.reduceRight((text, { start, end }) => {
    const result = addUp(text.slice(start, end), options.language)
    return result.ok
      ? text.slice(0, start) + result.text + text.slice(end)
      : text
  }, content)
  const fields = Object.entries({
    total: only?.total?.plain ?? null,
    due: only?.due?.plain ?? null,
    disputed: bills.some(({ dispute }) => dispute !== null),
    addedUp,
  }).map(([name, value]) => `"${name}": ${JSON.stringify(value)}`)
  return `{${fields.join(", ")}}\n`
}

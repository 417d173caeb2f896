import * as v from "valibot"

import { DAY_MS } from "@/lib/calendar/days"

const LONGEST_GAP_MS = 7 * DAY_MS

/** Times are in milliseconds since 1970. */
export const clockCheckSchema = v.object({
  /** The last launch whose clock was believed. */
  believedAt: v.number(),
  /** The first launch after a jump ahead. Null while the clock is believed. */
  jumpedAt: v.nullable(v.number()),
})

export type ClockCheck = v.InferOutput<typeof clockCheckSchema>

/** A clock that has jumped over a week is believed once it has held for a day. */
export function checkClock(last: ClockCheck, now: number): ClockCheck {
  const believed = { believedAt: now, jumpedAt: null }
  if (now - last.believedAt <= LONGEST_GAP_MS) return believed
  const held = now - (last.jumpedAt ?? Infinity)
  if (held < 0 || held > LONGEST_GAP_MS) return { ...last, jumpedAt: now }
  return held >= DAY_MS ? believed : last
}

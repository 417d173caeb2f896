import { checkClock } from "@/lib/calendar/clock-check"
import { DAY_MS } from "@/lib/calendar/days"

/** For launches on these days, whether each may purge. */
function mayPurge(days) {
  let check = { believedAt: 0, jumpedAt: null }
  return days.map((day) => {
    check = checkClock(check, day * DAY_MS)
    return check.jumpedAt === null
  })
}

test.each([
  ["weekly launches", [7, 14], [true, true]],
  ["one launch a month ahead", [31, 1], [false, true]],
  ["a jump of just over a week", [7.1], [false]],
  ["a jump that holds for a day", [31, 31.9, 32], [false, false, true]],
  ["a second jump", [31, 62, 63], [false, false, true]],
])("the clock after %s", (_, days, expected) => {
  expect(mayPurge(days)).toEqual(expected)
})

import { readCounter } from "@/lib/slip/slip-number"
import { compose, run } from "@/tests/support/slips"

test.each([
  ["1258", 1258, 1],
  [" 7 ", 7, 1],
  ["0", 0, 1],
  ["0042", 42, 4],
  ["1,000", 1000, 1],
  ["1.000", 1000, 1],
  ["1 000", 1000, 1],
  ["1\u202f000", 1000, 1],
  ["1'000'000", 1000000, 1],
  ["1,00,000", 100000, 1],
  ["১২৩", 123, 1],
  ["௦௪௨", 42, 3],
  ["\u200f١٬٢٥٩", 1259, 1],
  ["۱۹", 19, 1],
  ["１，２５０", 1250, 1],
  ["𝟗𝟘", 90, 1],
  ["999999999", 999999999, 1],
])("%j is read as %i", (typed, nextSlipNumber, slipNumberDigits) => {
  expect(readCounter(typed)).toEqual({ nextSlipNumber, slipNumberDigits })
})

test.each([
  "",
  " ",
  "-1",
  "1.5",
  "12,50",
  "1,000.000",
  "1,",
  "1e3",
  "A12",
  "1 2",
  "1234567890",
])("%j is refused", (typed) => {
  expect(readCounter(typed)).toBeNull()
})

const TICKETS = {
  defaultText: "No. {no}",
  nextSlipNumber: 98,
  slipNumberDigits: 4,
  copies: 4,
  numberEachCopy: true,
}

async function numbersOn(order, setup) {
  const { paper } = await run({ order, setup })
  return paper.lines.flatMap((line) => line.match(/^No\. (\d+)/)?.[1] ?? [])
}

test("a number outgrows its zeros", async () => {
  const { order, setup } = compose("Tea", { ...TICKETS, slipNumberDigits: 2 })
  expect(await numbersOn(order, setup)).toEqual(["98", "99", "100", "101"])
})

import { lay, paint } from "@/tests/lib/emulator/helpers"
import { inkOf } from "@/tests/support/slips"

test.each(["gypsy Jig", "Caf\x82 \x90 \x9c5"])(
  "Font B keeps %j in its own cells, with no stray line",
  async (text) => {
    const ink = inkOf(await paint(`\n\x1bM\x01${text}\n\n`))
    expect(ink.top).toBeGreaterThanOrEqual(30)
    expect(ink.bottom).toBeLessThanOrEqual(30 + 20)
    expect(ink.right).toBeLessThanOrEqual(text.length * 9)
    expect(ink.right).toBeGreaterThan((text.length - 1) * 9)
  },
)

test("an underline runs under spaces too", async () => {
  const row = { top: 23, bottom: 24 }
  expect(inkOf(await paint("\x1b-\x01a b\n"), row).dots).toBe(36)
})

test("white on black fills the cells", async () => {
  expect(inkOf(await paint("\x1dB\x01  \n")).dots).toBe(24 * 24)
})

test("letter spacing moves each letter", async () => {
  const [plain, spaced] = [await paint("HHH\n"), await paint("\x1b \x0aHHH\n")]
  expect(inkOf(spaced).right - inkOf(plain).right).toBe(20)
})

test("a barcode's digits are set below it, with the check digit", () => {
  const { elements, rows } = lay("\x1dH\x02\x1dh\x30\x1dk\x02890103089564\x00")
  expect(elements[1]).toMatchObject({ text: "8901030895647", y: 52 })
  expect(rows).toBe(76)
})

test("a code in the middle of a line is not printed", () => {
  expect(lay("A\x1dk\x04B\x00\n")).toMatchObject({ rows: 30, leftover: 5 })
})

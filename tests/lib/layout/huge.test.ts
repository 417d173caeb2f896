import { DOTS_PER_MM } from "@/lib/geometry"
import { boxes, inkOf, linesOf, print } from "@/tests/support/slips"

async function measured(text, changes?) {
  const dots = (await print(text, changes)).dots()
  const { left, right, top, bottom } = inkOf(dots)
  return { left, right, rows: dots.rows, mm: (bottom - top) / DOTS_PER_MM }
}

test.each(["42", "A7", "Qg", "٤٢", "৪২", "東", "שי"])(
  "%s is drawn up to about 30 mm tall, with little paper around it",
  async (text) => {
    const { mm, rows } = await measured(`^^${text}^^`, { paperWidthDots: 576 })
    expect(mm).toBeGreaterThan(25)
    expect(mm).toBeLessThan(32)
    expect(rows / DOTS_PER_MM - mm).toBeLessThanOrEqual(3)
    expect([...boxes]).toEqual([])
  },
)

test.each([
  ["Token 42", 384],
  ["Token 42", 576],
  ["5521 8834 0917 6620", 384],
  ["வணக்கம்", 384],
  ["கை", 384],
  ["مرحبا بكم", 384],
])("%s fills %i dots on one line", async (text, paperWidthDots) => {
  const { left, right } = await measured(`^^${text}^^`, { paperWidthDots })
  expect(right - left).toBeGreaterThan(0.9 * paperWidthDots)
  expect(await linesOf(`^^${text}^^`, { paperWidthDots })).toHaveLength(1)
})

test("it follows the slip's alignment", async () => {
  const { left, right } = await measured("^^8^^", { align: "center" })
  expect(Math.abs(left - (384 - right))).toBeLessThan(12)
})

test("words too many for one line wrap at size L", async () => {
  expect(
    await linesOf("^^Please wait here until your number is called^^"),
  ).toEqual(["Please wait here", "until your", "number is called"])
})

test("it works around the slip number in the default text", async () => {
  const { mm } = await measured(".", {
    defaultText: "^^{no}^^",
    slipNumberDigits: 2,
  })
  expect(mm).toBeGreaterThan(25)
})

test.each(["^^", "^^_^^", "2^^3", "^^42^", "a ^^42^^"])(
  "%s prints as typed",
  async (text) => {
    expect(await linesOf(text)).toEqual([text])
  },
)

import { endsOf, sketchOf, wordsOf } from "@/tests/support/paper-words"
import {
  blocksOf,
  boxes,
  inkOf,
  latin,
  linesOf,
  elementsOf,
  print,
} from "@/tests/support/slips"

const PRICE = /\d\.\d\d$/
const CASE_1 = "Rice 2kg 120.00\nToor dal ₹145.00\nTotal 265.00"

const INVOICE = [
  "                 CORNER STORES",
  "=".repeat(48),
  "Item                      Qty     Rate    Amount",
  "-".repeat(48),
  "Basmati rice 5kg            2   450.00    900.00",
  "Tea                        12     8.50    102.00",
  "-".repeat(48),
  "Total                                   1,002.00",
].join("\n")

describe.each([
  [384, 32],
  [512, 42],
  [576, 48],
])("on %i dots", (paperWidthDots, columns) => {
  const paper = { paperWidthDots }
  const spread = (left, right) => left + right.padStart(columns - left.length)
  const expectAsTyped = async (text) => {
    const typed = await print(text, { ...paper, tidyLayout: false })
    expect(typed.paper.lines).toEqual(text.split("\n"))
    expect((await print(text, paper)).bytes).toEqual(typed.bytes)
  }

  test.each([{}, { strictMode: true }, { align: "center" }, { fontSize: "M" }])(
    "one space parts a price, with %j",
    async (more) => {
      const ends = await endsOf(PRICE, CASE_1, { ...paper, ...more })
      expect(ends).toEqual([columns, columns, columns])
    },
  )

  test("the drawn price's ink ends where the printer's does", async () => {
    const drawn = (await wordsOf(CASE_1, paper)).map((line) => line.isDrawn)
    expect(drawn).toEqual([false, true, false])
    const dots = (await print(CASE_1, { ...paper, align: "right" })).dots()
    const rights = [0, 30, 60].map(
      (top) => inkOf(dots, { top, bottom: top + 30 }).right,
    )
    expect(new Set(rights).size).toBe(1)
    expect(Math.ceil(rights[0] / 12)).toBe(columns)
  })

  test("a total makes bare numbers prices", async () => {
    expect(await linesOf("Tea 15\nBun 20\nTotal 35", paper)).toEqual([
      spread("Tea", "15"),
      spread("Bun", "20"),
      spread("Total", "35"),
    ])
  })

  test.each([
    "Flat 3\nSector 12\nDelhi 110001",
    "Item 1",
    "Token 5521 8834 0917 6620",
  ])("%j is no bill", expectAsTyped)

  test("a name wraps clear of the prices", async () => {
    const text = "Cotton shirt with a long description in blue\t9.99\nCap\t4.50"
    const lines = await linesOf(text, paper)
    expect(lines.at(-1)).toBe(spread("Cap", "4.50"))
    expect(lines.at(-2)).toMatch(/blue +9\.99$/)
    expect(lines.at(-2)).toHaveLength(columns)
    expect(lines).toHaveLength(3)
    expect(lines[0].length).toBeLessThan(columns - 4)
  })

  test("each number stands under its heading", async () => {
    const text =
      "Item\tUnit\tQty\tTotal\n16-inch laptop sleeve\t800\t1\t800\nCable\t45\t12\t540"
    const [unit, quantity, total] = await endsOf(/Unit|Qty|Total/, text, paper)
    const row = [unit, quantity, total]
    expect(await endsOf(/^\d+$/, text, paper)).toEqual([...row, ...row])
    expect(total).toBe(columns)
  })

  test("a 48-column invoice fits", async () => {
    const lines = await sketchOf(INVOICE, paper)
    const title = lines[0]
    expect(Math.abs(2 * title.search(/\S/) + 13 - columns)).toBeLessThan(2)
    expect(lines.filter((line) => /^[-=]/.test(line))).toEqual(
      ["=", "-", "-"].map((one) => one.repeat(columns)),
    )
    expect(lines.filter((line) => /^[\d,]+\.\d\d/.test(line))).toEqual([])
    expect(lines.length).toBeLessThanOrEqual(9)
    const ends = await endsOf(/^(Amount|900|102|1,002)/, INVOICE, paper)
    expect(ends).toEqual(Array(4).fill(columns))
  })

  test("rows that line up stay as typed", () =>
    expectAsTyped("Rice            120\nDal              80"))

  test.each([".", "\u00a0"])("Tamil padded with %j", async (pad) => {
    const text = `அரிசி${pad.repeat(21)}₹50.00\nமொத்தம்${pad.repeat(18)}₹595.50`
    expect(await wordsOf(text, paper)).toHaveLength(2)
    expect(await endsOf(/^(50\.00|595\.50)$/, text, paper)).toEqual([
      columns,
      columns,
    ])
    const [first] = await sketchOf(text, paper)
    expect(first.includes("....")).toBe(pad === ".")
  })

  test("size L has half the columns", async () => {
    const ends = await endsOf(PRICE, CASE_1, { ...paper, fontSize: "L" })
    expect(ends).toEqual([columns, columns, columns])
  })

  test("a bold total is still a row of its table", async () => {
    const { bytes } = await print("Rice 1,445.50\n*Total 1,445.50*\nBye", paper)
    expect(latin(bytes)).toContain(
      `${spread("Rice", "1,445.50")}\n\x1bE\x01${spread("Total", "1,445.50")}\x1bE\x00\nBye\n`,
    )
  })

  test("struck text has a line through it", async () => {
    const dots = (await print("~Sugar 2kg 90.00~", paper)).dots()
    const middle = inkOf(dots, { top: 12, bottom: 13 })
    expect(middle).toMatchObject({ left: 0, right: 15 * 12, dots: 15 * 12 })
    expect(await linesOf("~Sugar 2kg 90.00~", paper)).toEqual([
      ["Sugar", "2kg", "90.00"],
    ])
  })

  test("a large line is double size, and the next is not", async () => {
    expect(latin((await print("^5521 8834^\nBye", paper)).bytes)).toContain(
      "\x1d!\x115521 8834\n\x1d!\x00Bye\n",
    )
  })

  test.each([
    "2*3*4",
    "Dial *123#",
    "**** 4421",
    "*** THANK YOU ***",
    "a_b_c@example.com",
    "~5 kg",
    "^_^",
  ])("%s has no markers", expectAsTyped)

  test("a Latin brand keeps to an Arabic table's columns", async () => {
    const text = "سكر\t2\t12.50\nPepsi\t3\t9.00\nشاي\t1\t4.25"
    expect(await endsOf(PRICE, text, paper)).toEqual([5, 5, 5])
    expect(await endsOf(/^\d$/, text, paper)).toEqual([9, 9, 9])
    expect(await endsOf(/\p{L}/u, text, paper)).toEqual(Array(3).fill(columns))
  })

  test.each([true, false])("a phone number, tidy %s", async (tidyLayout) => {
    for (const number of ["+971 50 123 4567", "\u202a+971 50 123 4567\u202c"]) {
      expect(await linesOf(`هاتف ${number}`, { ...paper, tidyLayout })).toEqual(
        [["+971", "50", "123", "4567", "هاتف"]],
      )
    }
  })

  test("a Japanese amount stays whole", async () => {
    const text = `${"合".repeat(Math.floor(columns / 4) - 4)}１２５００円`
    const lines = await linesOf(text, { ...paper, fontSize: "L" })
    expect(lines.at(-1)).toEqual(["１２５００円"])
  })

  test("no Thai line ends in a leading vowel", async () => {
    const sentence =
      "เราเปิดให้บริการทุกวันและไม่มีวันหยุดโปรดเก็บใบเสร็จไว้เพื่อใช้ในการแลกเปลี่ยนสินค้าได้ในเจ็ดวัน"
    for (let from = 0; from < 24; from++) {
      const text = "ก".repeat(from) + sentence
      const lines = (await linesOf(text, paper)).map((runs) => runs.join(""))
      expect(lines.join("")).toBe(text)
      expect(lines.length).toBeGreaterThan(1)
      expect(lines.filter((line) => /[เแโใไ]$/.test(line))).toEqual([])
    }
  })

  test("simplified Chinese has letters, not boxes", async () => {
    boxes.clear()
    const printed = await print("欢迎光临 总计 18.00", paper)
    expect(elementsOf(printed.paper, "raster")).not.toEqual([])
    expect([...boxes]).toEqual([])
  })

  test("the default text follows every rule but the third", async () => {
    const defaultText =
      "*Menu*\n---\nTea 15.00\nBun 20.00\n\n\n\nMon\t9\nSunday\t11"
    const { paper: printed } = await print("Hi", { ...paper, defaultText })
    expect(printed.lines.filter(Boolean)).toEqual([
      "Menu",
      "-".repeat(columns),
      "Tea 15.00",
      "Bun 20.00",
      spread("Mon", "9"),
      spread("Sunday", "11"),
      "Hi",
    ])
  })

  test("with tidying off, markers, rules and prices stay as typed", async () => {
    const text = "*Menu*\n---\nTea 15.00\n^Bun 20.00^"
    const [{ lines }] = await blocksOf(text, { ...paper, tidyLayout: false })
    expect(lines).toEqual(text.split("\n"))
  })
})

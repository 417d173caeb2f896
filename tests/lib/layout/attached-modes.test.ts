import { inkOf, latin, elementsOf, print } from "@/tests/support/slips"

const before = (value) => [{ attachment: "beforeCopy", value }]
const BILL = "Rice 2kg 1,120.00\nToor dal ₹145.00\nTotal 1,265.00"

test.each([
  ["Font B", "1B 4D 01", 42, 378],
  ["a left margin", "1D 4C 30 00", 28, 384],
  ["a narrow print area", "1D 57 2C 01", 25, 300],
  ["letter spacing", "1B 20 04", 24, 380],
])(
  "under %s, drawn and printed prices end together",
  async (_, value, columns, edge) => {
    const { paper, dots } = await print(BILL, {}, before(value))
    expect(paper.lines).toEqual([
      `Rice 2kg${"1,120.00".padStart(columns - 8)}`,
      `Total${"1,265.00".padStart(columns - 5)}`,
    ])
    const sheet = dots()
    expect(sheet.rows).toBeLessThan(100)
    for (const top of [0, 30, 60]) {
      const { right } = inkOf(sheet, { top, bottom: top + 25 })
      expect(Math.abs(right - edge)).toBeLessThanOrEqual(2)
    }
  },
)

test("an attached bold outlasts a bold heading and bold words", async () => {
  const changes = {
    defaultText: "Shop",
    defaultTextLook: { size: "S", align: null, bold: true },
  }
  const { paper } = await print("*Tea* 15\nBye", changes, before("1B 45 01"))
  expect(elementsOf(paper, "text").filter(({ bold }) => !bold)).toEqual([])
})

test("an attached underline outlasts underlined words", async () => {
  const { bytes } = await print("_Tea_ 15\nBye", {}, before("1B 2D 01"))
  expect(latin(bytes)).toContain("Tea 15\nBye\n")
})

test.each(["1B 45 01", "1B 2D 01", "1B 4D 01", "1B 33 3C"])(
  "after %s, a drawn line looks like a printed one",
  async (value) => {
    const draw = async (strictMode) =>
      (await print("Total 450", { strictMode }, before(value))).dots()
    expect(await draw(true)).toEqual(await draw(false))
  },
)

test("an attached code table does not garble the text", async () => {
  const { paper } = await print("ação", { codePage: 850 }, before("1B 74 11"))
  expect(paper.lines).toEqual(["ação"])
})

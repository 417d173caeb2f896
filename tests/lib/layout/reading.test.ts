import { linesOf } from "@/tests/support/slips"

const read = (text, changes?) => linesOf(text.replaceAll(" / ", "\n"), changes)
const spread = (row) => {
  const [name, amount] = row.split("|")
  return amount ? name + amount.padStart(32 - name.length) : name
}

describe("one space", () => {
  // A bar marks the space that parts a price.
  test.each([
    "Tea|15 / Bun|20 / Vada|12 / Milk|30",
    "Tea|1 / Bun|2 / Sum|3",
    "Tea|15 / Total|15",
    "Cake|120 / Tea|10 / Bun|10 / Roll|20",
    "Shirt|1299 / Jeans|2499 / Coat|12999 / Cap|499",
    "Table 4 / Tea|15 / Bun|20 / Total|35 / Cash|50 / Change|15",
    "Till 2 / Tea|15 / Bun|20 / Total|35",
    "Table|4500 / Chair|1200 / Total|5700",
    "Rice 2kg|Rs 120 / Dal|Rs. 80 / Oil|INR 1,200",
    "Tea 2|120.00 / Cake 1|450.00 / Total|570.00",
    "Pizza 2|120,00 / Suco 1|10,00 / Total|130,00",
    "Vin|1 250,00 / Pain|10,00 / Total|1 260,00",
    "Tea|15.00 / (no sugar) / Bun|20.00 / Discount|(5.00)",
    "Tea|$1.50 / Bun|$2.00 / Card **** 4421",
    "Tea|15.00 / Bun|20.00 / Date 3 March 2025 / Time 14.05",
    "Tea|15.00 / Bun|20.00 / Call 050 123 4567 / Phone 9876543210",
  ])("parts the prices of %s", async (list) => {
    expect(await read(list.replaceAll("|", " "))).toEqual(
      list.split(" / ").map(spread),
    )
  })

  test.each([
    "Total 12.50",
    "Tea 15 / Bun 20 / Vada 12",
    "Rice 120 / Dal 80 / Total 210",
    "Batch 1 / Batch 2 / Batch 3 / Batch 4",
    "Mon 9.00 - 17.00 / Tue 9.00 - 17.00",
    "Open 9.00 / Close 21.00",
    "Paid 03.03.2025 / Due 17.03.2025",
    "In 09:30 / Out 10:15 / In 11:00 / Out 12:45",
    "Ravi 98765 43210 / Anu 98400 12345 / Raj 99999 11111 / Sam 90000 12300",
    "Hello.  Your order is ready. / Thanks.  See you at 5",
    "Wait... what? / So--so",
    "Name:     Ravi / Table:    4 / City:     Salem",
  ])("leaves %s", async (text) => {
    expect(await read(text)).toEqual(text.split(" / "))
  })
})

test.each([
  [
    "tabs typed for padding",
    "Tea\t\t2.00 / Coffee cake\t3.00",
    ["Tea|2.00", "Coffee cake|3.00"],
  ],
  [
    "two spaces in a name",
    "Basmati  rice  120 / Dal  80 / Tea  5",
    ["Basmati  rice|120", "Dal|80", "Tea|5"],
  ],
  [
    "a heading",
    "Item   Price / Tea  15 / Dosa  120",
    ["Item|Price", "Tea|15", "Dosa|120"],
  ],
  [
    "a word for an amount",
    "Tea\t15 / Dosa\t120 / Water\tFree",
    ["Tea|15", "Dosa|120", "Water|Free"],
  ],
  [
    "a row with one space",
    "Tea    15.00 / Bun    20.00 / Total 35.00",
    ["Tea|15.00", "Bun|20.00", "Total|35.00"],
  ],
])("a table takes %s", async (_, text, rows) => {
  expect(await read(text)).toEqual(rows.map(spread))
})

test("a spreadsheet's empty cells keep their columns", async () => {
  expect(
    await read(
      "Date\tWhat\tOut\tIn / 01/03\tOpening\t\t500 / 02/03\tRice\t120\t",
    ),
  ).toEqual([
    "Date    What           Out    In",
    "01/03   Opening              500",
    "02/03   Rice           120",
  ])
})

test("labels and values are no bill, though one value is a number", async () => {
  expect(await read("Name:\tRavi / Table:\t4 / City:\tSalem")).toEqual([
    "Name:   Ravi",
    "Table:  4",
    "City:   Salem",
  ])
})

test("padding shrinks, then a name wraps, then it takes its own line", async () => {
  const rows = (name) => read(`${name}\t2\t1,250.00\t2,500.00`)
  expect(await rows("Rice")).toEqual(["Rice     2   1,250.00   2,500.00"])
  expect(await rows("Basmati rice")).toEqual([
    "Basmati rice 2 1,250.00 2,500.00",
  ])
  expect(await rows("Basmati rice premium")).toEqual([
    "Basmati rice",
    "premium      2 1,250.00 2,500.00",
  ])
  expect(await rows("Basmati rice premium long 5kg")).toEqual([
    "Basmati rice premium long 5kg",
    "             2 1,250.00 2,500.00",
  ])
})

test("a line of counts under an invoice does not widen its columns", async () => {
  const lines = [
    "Description              Qty      Rate    Amount",
    "Sugar                      5     44.00    220.00",
    "Items: 1   Qty: 5               Total     220.00",
  ]
  expect(await linesOf(lines.join("\n"))).toEqual([
    "Description   Qty   Rate  Amount",
    "Sugar           5  44.00  220.00",
    "Items: 1   Qty: 5  Total  220.00",
  ])
})

test("numbers that cannot share a line stay under their headings", async () => {
  const text = "Item\tQty\tRate\tAmount / Rice\t2\t1,450.00\t2,900.00"
  expect(await read(text, { fontSize: "L" })).toEqual([
    "Item",
    "    Qty     Rate",
    "          Amount",
    "Rice  2 1,450.00",
    "        2,900.00",
  ])
})

test("a large row spans the paper at its own size", async () => {
  expect(await read("Tea 15.00 / ^Total 15.00^ / Cash 50.00")).toEqual([
    spread("Tea|15.00"),
    "Total      15.00",
    spread("Cash|50.00"),
  ])
})

test.each([
  ["---", "-".repeat(32)],
  ["===", "=".repeat(32)],
  ["*".repeat(48), "*".repeat(32)],
  ["-=".repeat(24), "-=".repeat(16)],
  ["_".repeat(12), "_".repeat(12)],
  ["...", "..."],
  [
    `${"=".repeat(20)} BILL ${"=".repeat(20)}`,
    `${"=".repeat(13)} BILL ${"=".repeat(13)}`,
  ],
  [`Name: ${"_".repeat(40)}`, `Name: ${"_".repeat(26)}`],
])("the rule %s prints as %s", async (typed, printed) => {
  expect(await read(typed)).toEqual([printed])
})

test("a bill that was padded for narrower paper stays as typed", async () => {
  const lines = [
    "         CORNER STORES",
    "-".repeat(32),
    spread("Tea|15.00"),
    spread("Dosa|120.00"),
  ]
  expect(await linesOf(lines.join("\n"), { paperWidthDots: 576 })).toEqual(
    lines,
  )
})

test("labels that were set over to the right all start in one column", async () => {
  const invoice = [
    "Item                      Qty     Rate    Amount",
    "Atta                        2   265.00    530.00",
    "                          Sub total:      530.00",
    "                              TOTAL:      530.00",
  ]
  expect((await read(invoice.join("\n"))).slice(2)).toEqual(
    ["Sub total:|530.00", "TOTAL:|530.00"].map(spread),
  )
})

test.each([
  "|--------|--------|",
  "|:-------|-------:|",
  "┌────────┬────────┐",
])("the border %s keeps its dashes where it wraps", async (border) => {
  expect((await read(border, { fontSize: "L" })).join("")).toBe(border)
})

test.each([
  [
    "A well-known made-to-measure shirt",
    ["A well-known", "made-to-measure", "shirt"],
  ],
  ["abcdefghijkl\u200bmnopqrstuv", ["abcdefghijkl", "mnopqrstuv"]],
  ["Merci et bientot !", ["Merci et", "bientot !"]],
  ["Please pay us Rp 15.000", ["Please pay us", "Rp 15.000"]],
  ["Il reste donc 1 250,00 EUR", ["Il reste donc", "1 250,00 EUR"]],
  ["Grandtotaldue=1,250.00", ["Grandtotaldue=", "1,250.00"]],
])("%j breaks as %j", async (text, lines) => {
  expect(await read(text, { fontSize: "L" })).toEqual(lines)
})

test.each([
  ["\u200eאב 12 abc", "12 בא abc"],
  ["\u200fabc אב", "בא abc"],
  ["abc אב!\u200f", "abc !בא"],
  ["אב \u2066-5 x\u2069", "-5 x בא"],
  ["אב 050 123 4567", "050 123 4567 בא"],
  ["אב (04) 123 4567", "(04) 123 4567 בא"],
  ["אב +971", "+971 בא"],
  ["אב 2 12.50", "12.50 2 בא"],
])("%j is sent as %j, tidy or not", async (text, line) => {
  for (const tidyLayout of [true, false])
    expect(await read(text, { codePage: 862, tidyLayout })).toEqual([line])
})

import { endsOf, sketchOf } from "@/tests/support/paper-words"
import { latin, linesOf, print } from "@/tests/support/slips"

const lines = (text) => text.replaceAll(" / ", "\n")
const read = (text, changes?) => sketchOf(lines(text), changes)
const spread = (row) => {
  const [name, amount] = row.split("|")
  return amount ? name + amount.padStart(32 - name.length) : name
}
const weekdays = (hours) =>
  ["Mon", "Tue", "Wed", "Thu", "Fri"]
    .map((day) => `${day} ${hours}`)
    .join(" / ")

test.each([
  "Password: *Tea4two*",
  "_sunny2024_",
  "_sweet.cakes_",
  "*123*4567*",
  "*star*_99",
  "my*_pass_*1",
  "~ravi@upi~",
  "Dial *#06#*",
  "^_^ Thanks ^_^ Bye",
])("every marker of %s prints", async (text) => {
  expect(await linesOf(text)).toEqual([text])
})

test.each([
  ["**Tea4two**", "Tea4two"],
  ["*Rs.500*", "Rs.500"],
  ["*Thanks.*", "Thanks."],
  ["*Tea....15*", "Tea....15"],
])("%s is bold", async (text, words) => {
  expect(latin((await print(text)).bytes)).toContain(
    `\x1bE\x01${words}\x1bE\x00`,
  )
})

test.each([
  weekdays("9 - 18"),
  weekdays("9 to 5"),
  "Early 9.00 to 17.00 / Late 12.00 to 21.00",
  "Rice 2 x 60.00 / Dal 3kg x 80.00",
  weekdays("9.00 17.00"),
  "Lun 9 - 18 / Mar 9 - 19 / Mer 10 - 18 / Jeu 9 - 20",
  "Lun 9.00 17.00 / Mar 9.00 17.30 / Mer 10.00 18.00",
  "Men 8.5, 9.5 / Women 6.5, 7.5",
  "iPhone 12 / iPhone 13 / iPhone 14 / iPhone 15",
  "Card ....1234",
  "Sizes 10..12",
  "Jl. Merdeka 17 / Gang Mawar 3 / Griya 2 / Jakarta 10110",
  '"Special" tea / 12" pizza',
])("%s prints as typed", async (text) => {
  expect(await read(text)).toEqual(text.split(" / "))
})

test.each([
  [
    "Riz 2 500 / Huile 1 000 / Sucre 1 800",
    "Riz|2 500 / Huile|1 000 / Sucre|1 800",
  ],
  [
    "Table 1500.00 / Safety pin 10.00 / SIM card 50.00",
    "Table|1500.00 / Safety pin|10.00 / SIM card|50.00",
  ],
  ["Rice-120 / Dal-80 / Total-200", "Rice|120 / Dal|80 / Total|200"],
  ["Rice=120 / Dal = 80 / Total=200", "Rice|120 / Dal|80 / Total|200"],
  ["Rice:120 / Dal: 80 / Total:200", "Rice:|120 / Dal:|80 / Total:|200"],
  ["Tea 30 / Discount 5 / Total 25", "Tea|30 / Discount|5 / Total|25"],
  [
    "Rice 2 x 60 120 / Dal 80 / Total 200",
    "Rice 2 x 60|120 / Dal|80 / Total|200",
  ],
  ["Rice 442 / Oil 160 / Total 600", "Rice|442 / Oil|160 / Total|600"],
  [
    "SUB TOTAL  :  RM  68.87 / SERVICE CHARGE  :  RM  0.00 / *CHANGE:  RM  0.00*",
    "SUB TOTAL :|RM 68.87 / SERVICE CHARGE :|RM 0.00 / CHANGE:|RM 0.00",
  ],
  ['"Rice / Basmati"\t120 / "5"" pot"\t80', 'Rice Basmati|120 / 5" pot|80'],
  [
    "| Item | Amt | / |---|--:| / | Tea | 30 | / | *Bun* | 5 |",
    `Item|Amt / ${"-".repeat(32)} / Tea|30 / Bun|5`,
  ],
])("%j is set as %j", async (text, rows) => {
  expect(await read(text)).toEqual(rows.split(" / ").map(spread))
})

test("a currency with no space parts a price from its name", async () => {
  expect(await endsOf(/\d$/, lines("Rice₹120 / Dal₹80 / Total₹200"))).toEqual([
    32, 32, 32,
  ])
})

test("a dash for a missing figure keeps the others under their headings", async () => {
  expect(await read("Item  Qty  Disc  Amt / Tea  2  --  30.00")).toEqual([
    "Item          Qty   Disc     Amt",
    "Tea             2     --   30.00",
  ])
})

test("a total stands under the amounts, and not under a last column of words", async () => {
  const ends = await endsOf(
    /^\d+$/,
    lines("Tea\t30\tby card / Bun\t25\tcash / Total\t55"),
  )
  expect(ends).toEqual(Array(3).fill(ends[0]))
})

test("one space parts the numbers under a heading", async () => {
  expect(
    await read("Item Qty Rate Amt / Tea 2 15 30 / Bun 1 20 20 / Total 50"),
  ).toEqual([
    "Item            Qty   Rate   Amt",
    "Tea               2     15    30",
    "Bun               1     20    20",
    "Total                         50",
  ])
})

test.each(["left", "center", "right"])(
  "spaces at the ends of lines leave no trace, aligned %s",
  async (align) => {
    const text = `^Store^ / --- / Tea 15 / Bun    20 / *Total 35* / ${"x".repeat(32)} /  / சா`
    const padded = lines(text).replace(/$/gm, " \u00a0 ")
    expect((await print(padded, { align })).bytes).toEqual(
      (await print(lines(text), { align })).bytes,
    )
  },
)

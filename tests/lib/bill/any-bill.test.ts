import * as fc from "fast-check"

import { addUp } from "@/lib/bill/add-up"
import { readBill } from "@/lib/bill/read-bill"

// FUZZ=100 runs a hundred times as many cases, from a new seed.
const FUZZ = Number(process.env.FUZZ ?? 0)
jest.setTimeout(60_000 * (FUZZ || 1))
const holds = (count, ...args) =>
  fc.assert(
    fc.property(...args),
    FUZZ ? { numRuns: count * FUZZ } : { numRuns: count, seed: 58 },
  )

// The sums here are in whole numbers of the smallest coin.
const grouped = (whole, group) => `${whole}`.replace(/\B(?=(\d{3})+$)/g, group)
const decimal = (coins, places, point, group = "") =>
  grouped(Math.floor(coins / 10 ** places), group) +
  point +
  `${coins % 10 ** places}`.padStart(places, "0")
const NOTATIONS = [
  { places: 0, unit: 5, write: (coins) => `${coins}` },
  { places: 2, unit: 7, write: (coins) => decimal(coins, 2, ".") },
  { places: 2, unit: 55, write: (coins) => `₹${decimal(coins, 2, ".", ",")}` },
  {
    places: 2,
    unit: 55,
    write: (coins) => `R$ ${decimal(coins, 2, ",", ".")}`,
  },
  { places: 2, unit: 55, write: (coins) => `${decimal(coins, 2, ",", " ")} ₽` },
  { places: 3, unit: 25, write: (coins) => `KD ${decimal(coins, 3, ".")}` },
  { places: 0, unit: 500, write: (coins) => grouped(coins, ".") },
  { places: 0, unit: 1000, write: (coins) => `${coins / 1000}rb` },
]
const NAMES =
  "Rice,Toor dal 1kg,Nasi goreng,Pão de queijo,Хлеб,شاورما,அரிசி,Shirt (blue),LED bulb 9W".split(
    ",",
  )
const percentOf = (coins, rate) => Math.floor((coins * rate + 50) / 100)

const bills = fc
  .record({
    notation: fc.constantFrom(...NOTATIONS),
    items: fc.uniqueArray(
      fc.record({
        name: fc.constantFrom(...NAMES),
        units: fc.integer({ min: 20, max: 1900 }),
        count: fc.constantFrom(0, 0, 2, 3, 12),
        marker: fc.constantFrom("", "", "", "*", "_"),
      }),
      { minLength: 2, maxLength: 6, selector: ({ name }) => name },
    ),
    gap: fc.constantFrom(" ", " ", "  ", "\t", " - ", ": ", "......"),
    heading: fc.constantFrom(
      [],
      ["Corner Store", "Bill No 1042", "03/03/2025 14:05", "---"],
    ),
    discount: fc.constantFrom(0, 0, 5, 10),
    taxes: fc.constantFrom([], [], [18], [9, 9]),
    total: fc.constantFrom("none", "blank", "stale", "right"),
    isPaid: fc.boolean(),
    foot: fc.constantFrom([], ["", "Thank you"]),
  })
  .map(
    ({
      notation,
      items,
      gap,
      heading,
      discount,
      taxes,
      total,
      isPaid,
      foot,
    }) => {
      const { write, unit, places } = notation
      let sum = 0
      const lines = items.map(({ name, units, count, marker }) => {
        sum += units * unit * (count || 1)
        const price = write(units * unit)
        return (
          marker +
          (count ? `${name} ${count} x ${price}` : name + gap + price) +
          marker
        )
      })
      if (discount) lines.push(`Discount ${discount}%`)
      sum -= percentOf(sum, discount)
      lines.push(...taxes.map((rate) => `GST ${rate}%`))
      sum += taxes.reduce((tax, rate) => tax + percentOf(sum, rate), 0)
      const isWritable = unit < 1000 || sum % 1000 === 0
      if (total === "blank") lines.push("*Total*")
      if (total === "stale") lines.push(`Total${gap}${write(unit * 7)}`)
      if (total === "right" && isWritable)
        lines.push(`Total${gap}${write(sum)}`)
      if (isPaid) lines.push(`Advance${gap}${write(unit * 10)}`)
      return {
        text: [...heading, ...lines, ...foot].join("\n"),
        total: sum / 10 ** places,
        due: (sum - (isPaid ? unit * 10 : 0)) / 10 ** places,
        isStale: total === "stale",
      }
    },
  )

test("Add up reaches the total and what is due, and only a stale total is disputed", () =>
  holds(400, bills, ({ text, total, due, isStale }) => {
    expect(readBill(text).dispute !== null).toBe(isStale)
    const result = addUp(text, "en")
    expect(result.ok).toBe(true)
    const bill = readBill(result.text)
    expect([bill.total?.plain, bill.due?.plain].map(Number)).toEqual([
      total,
      due,
    ])
  }))

const LABELS =
  "Tea,Rice 2kg,Хлеб,Total,Total,*Total*,Subtotal,Discount,Discount 10%,GST 5%,VAT 5% included,Service 10%,Round off,Cash,Advance,Change,Balance,Due,Table,Card,Items,2 Tea,Tea 2 x,Dal 0.5 @,,---,Thanks".split(
    ",",
  )
const AMOUNTS = [
  "",
  "0",
  "5",
  "10",
  "15",
  "20",
  "35",
  "100",
  "120",
  "12.50",
  "-5",
  "₹40",
  "1,250.00",
  "15.000",
  "2 500",
  "8rb",
  "7,5",
]
const jumbles = fc
  .array(
    fc
      .tuple(
        fc.constantFrom(...LABELS),
        fc.constantFrom(" ", " ", " ", "\t", "   ", ": ", "-"),
        fc.constantFrom(...AMOUNTS),
        fc.constantFrom("", "", "", "", "*", "~"),
      )
      .map(
        ([label, gap, amount, marker]) =>
          marker +
          (label && amount ? label + gap + amount : label + amount) +
          marker,
      ),
    { minLength: 1, maxLength: 7 },
  )
  .map((lines) => lines.join("\n"))
const texts = fc.oneof(
  jumbles,
  jumbles,
  bills.map(({ text }) => text),
)

function addedUp(text) {
  const result = addUp(text, "en")
  return result.ok ? result.text : text
}

test("Add up twice equals once, and its result is never disputed", () =>
  holds(1200, texts, (text) => {
    const once = addedUp(text)
    expect(addedUp(once)).toBe(once)
    expect(readBill(once).dispute).toBeNull()
  }))

test("Add up changes nothing but amounts and the lines that it adds", () =>
  holds(600, texts, (text) => {
    const wording = (some) =>
      some
        .split("\n")
        .map((line) => line.replace(/[\d.,\s=₹₽-]|R\$|KD|rb/g, ""))
    const kept = wording(text)
    const added = wording(addedUp(text)).filter(
      (line) => line !== kept[0] || kept.shift() === undefined,
    )
    expect(kept).toEqual([])
    expect(added.length).toBeLessThanOrEqual(2)
    for (const line of added) expect(line).toMatch(/^\p{L}[\p{L}\p{M}]+:?$/u)
  }))

const PROSE =
  "the a we you please will come bring open shop total change cash pay discount tax balance order on at by for of is was and Ravi Monday March tea rice keys 2 5 12 30 500 2025 9.30 10% 12.50 3rd 98400".split(
    " ",
  )
const sentence = fc
  .tuple(
    fc.array(fc.constantFrom(...PROSE), { minLength: 7, maxLength: 14 }),
    fc.constantFrom(".", ".", "!", "?", "", ""),
  )
  .map(([words, stop]) => words.join(" ") + stop)

test("prose is never disputed or changed", () =>
  holds(600, fc.array(sentence, { minLength: 1, maxLength: 6 }), (lines) => {
    const text = lines.join("\n")
    expect(readBill(text).dispute).toBeNull()
    expect(addedUp(text)).toBe(text)
  }))

import { isNear, sumOf } from "@/lib/bill/arithmetic"
import { isNumberExplained } from "@/lib/bill/doubts"
import { columnsIn, type Entry } from "@/lib/bill/entries"
import {
  type Field,
  fieldOf,
  hasFigures,
  type TypedLine,
} from "@/lib/bill/fields"
import { endBefore, numbersBefore } from "@/lib/bill/figures"
import { isSure, looksLikePrices } from "@/lib/bill/lists"
import { type BillModel, readModel } from "@/lib/bill/model"
import { MOST_LINES_OF_WORDS } from "@/lib/layout/reading/find-tables"
import { type Amount, amountBefore, DIGIT, isBare } from "@/lib/markup/amounts"

type Price = { at: number; amount: Amount }

const LEAST_BARE_PRICES = 4

/** A few words that end in no number, product or range, and one space. */
const PLAIN_NAME =
  /^[^\t]{0,30}[^\s\d.,:=@×*•~/\-–—](?<![\s\d](?:[xXх]+|по|to|à|até|до)) $/

/** Its last number may be a price that no gap parts from its name. */
export function endsInLooseNumber(line: TypedLine): boolean {
  return !hasFigures(line) && DIGIT.test(line.text.slice(-12))
}

/** The priced lines, in runs that no more than a short note interrupts. */
function runsOf<Some extends Price>(
  prices: Some[],
  lines: TypedLine[],
): Some[][] {
  const runs: Some[][] = []
  prices.forEach((price, index) => {
    const between = lines.slice(prices[index - 1]?.at + 1, price.at)
    const words = between.filter(({ fields }) => fields.length > 0)
    if (index === 0 || words.length > MOST_LINES_OF_WORDS) runs.push([])
    runs[runs.length - 1].push(price)
  })
  return runs
}

/**
 * Where every number is a price by its own currency or decimals, the lists need
 * no arithmetic. Null if any number is less plain.
 */
function plainLists(lines: TypedLine[]): Price[][] | null {
  const prices: Price[] = []
  for (const [at, line] of lines.entries()) {
    const { text } = line
    if (!DIGIT.test(text)) continue
    const amount = amountBefore(text, text.length, false)
    if (
      !amount ||
      isBare(amount) ||
      !PLAIN_NAME.test(text.slice(0, amount.start))
    )
      return null
    const figures = { amount, labelEnd: amount.start, factors: null }
    if (!isNumberExplained(text, figures)) prices.push({ at, amount })
  }
  return runsOf(prices, lines).filter((run) => run.length > 1)
}

function isPriceList(
  run: Entry[],
  { lines, totalLine, agrees }: BillModel,
): boolean {
  const sure = run.filter(
    (entry) => isSure(entry) || hasFigures(lines[entry.at]),
  )
  if (sure.length > 1 || (agrees && run.includes(totalLine!))) return true
  const values = run.map(({ typed }) => typed!)
  const isTotalled = values.length > 2 && isNear(values.pop()!, sumOf(values))
  return isTotalled || (run.length >= LEAST_BARE_PRICES && looksLikePrices(run))
}

function listsOfBill(lines: TypedLine[]): Price[][] {
  const model = readModel(lines)
  const priced = model.entries.filter(
    (entry): entry is Entry & Price =>
      entry.amount !== null && (model.agrees || entry.doubt !== "unclear"),
  )
  return runsOf(priced, lines)
    .filter((run) => isPriceList(run, model))
    .map((run) => {
      const parted = run.filter(({ at }) => hasFigures(lines[at]))
      if (model.agrees || 2 * parted.length <= run.length) return run
      // Among rows that gaps part, a name may end in a number: `Cream-88`.
      return run.filter(
        ({ at, amount, doubt }) =>
          !doubt && /\s/.test(lines[at].text[amount.start - 1]),
      )
    })
}

/** A name, and up to `count` numbers that end with its amount. */
function rowFields(
  { text, fields }: TypedLine,
  amount: Amount,
  count: number,
): Field[] {
  const numbers = [amount, ...numbersBefore(text, amount, count - 1)].reverse()
  const name = {
    start: fields[0].start,
    end: endBefore(text, numbers[0].start),
  }
  // Two spaces inside a name are a slip of the thumb. More are meant.
  const isPadded = fields.length > 1 && /\S(?:\t| {3})\s*[^\s:]/.test(text)
  if (name.end <= name.start || amount.end < text.length || isPadded)
    return fields
  return [name, ...numbers].map(({ start, end }) => fieldOf(text, start, end))
}

/** Parts a heading such as `Item Qty Rate Amt`, and counts its columns of numbers. */
function splitHeading(heading: TypedLine): number {
  const { text, fields } = heading
  const count = columnsIn(text).length
  const words = [...text.matchAll(/\S+/g)].map(({ index, 0: word }) =>
    fieldOf(text, index, index + word.length),
  )
  if (count > 0 && fields.length === 1 && words.length > count) {
    const columns = words.splice(-count)
    heading.fields = [
      fieldOf(text, words[0].start, words[words.length - 1].end),
      ...columns,
    ]
  }
  return count
}

/** Parts names from their amounts, in the runs that are plainly price lists. */
export function splitPriceLists(lines: TypedLine[]): void {
  if (!lines.some(endsInLooseNumber)) return
  for (const list of plainLists(lines) ?? listsOfBill(lines)) {
    const first = list[0]?.at ?? 0
    const above = lines
      .slice(Math.max(0, first - 3), first)
      .findLast(({ fields }) => fields.length > 0)
    const count = above ? splitHeading(above) : 0
    for (const { at, amount } of list) {
      if (!hasFigures(lines[at]))
        lines[at].fields = rowFields(lines[at], amount, count)
    }
  }
}

import { Big } from "big.js"

import type { TypedLine } from "@/lib/bill/fields"
import { type Figures, numbersBefore, readFigures } from "@/lib/bill/figures"
import {
  type Notation,
  notationOf,
  quantityOf,
  valueOf,
} from "@/lib/bill/notation"
import { type Doubt, doubtOf, isNumberExplained } from "@/lib/bill/doubts"
import { BALANCES, nameRole, type Naming, TOTALS } from "@/lib/bill/roles"
import { has, type Word, wordsOf } from "@/lib/bill/words"
import { withLatinDigits } from "@/lib/digits"
import { type Amount, DIGIT, isBare } from "@/lib/markup/amounts"
import { STRUCK } from "@/lib/markup/line"

/** A line that has a part in the bill, or seems to. */
export type Entry = Naming & {
  /** Its place among the text's lines. */
  at: number
  /** What stands before its figures. */
  label: string
  words: Word[]
  amount: Amount | null
  /** What `amount` is worth. */
  typed: Big | null
  /** The smallest step that `amount` shows: 1, or 0.01 with two decimals. */
  step: number
  /** Quantity times price, not yet rounded. */
  product: { value: Big; unitPrice: Big; price: Amount } | null
  percent: Big | null
  /** The 2 of `2 Tea 15`, whose amount may be for one or for both. */
  count: number
  doubt: Doubt | null
}

export type Entries = {
  entries: Entry[]
  notation: Notation
  /** The lines whose digits are no amount, date, time, code or label. */
  unread: number[]
  /** The line that heads a table of taxes, or Infinity. */
  taxTable: number
}

const PERCENT = /(\d+(?:[.,٫]\d+)?) ?[%٪％]/
const COUNT = /^\s*(\d\d?) ?[x×]?\s|\s[x×]? ?(\d\d?)(?: ?[x×]| pcs?)?$/i
/** A number with more of the label after it, as in `Items: 3  Total`. */
const EARLIER_NUMBER = /^.*(?:^|[\s:])[\d.,]+\s+(?=[^\s\d%])/
const LONGEST_LABEL = 120
const LONGEST_BARE_LABEL = 40

/** The words of a heading's columns of numbers, such as `Qty Rate Amount`. */
export function columnsIn(text: string): Word[] {
  if (text.length > LONGEST_LABEL || DIGIT.test(text)) return []
  const words = wordsOf(text)
  const isColumn = (word: Word): boolean =>
    has([word], "quantity", "price", "amount", "total", "discount", "tax")
  const columns = words.slice(
    Math.max(1, words.findLastIndex((word) => !isColumn(word)) + 1),
  )
  return has(columns, "quantity", "price", "amount") ? columns : []
}

/** Under `Qty Rate Amount`, a row of two numbers still lacks its amount. */
function withColumns(
  text: string,
  figures: Figures,
  heading: Heading,
): Figures {
  const { amount, factors } = figures
  if (
    !amount ||
    factors ||
    !/^quantity,price,(amount|total)$/.test(heading.kinds)
  )
    return figures
  const [price, quantity] = numbersBefore(text, amount, 2)
  if (!price) return figures
  if (quantity) return { ...figures, factors: [quantity, price] }
  const isInLastCell =
    heading.tabs > 0 &&
    text.slice(0, amount.start).split("\t").length > heading.tabs
  return isInLastCell
    ? figures
    : { ...figures, amount: null, factors: [price, amount] }
}

/** The price has the currency, or else comes second, unless that is a count. */
function priceOf([first, second]: [Amount, Amount]): Amount {
  if (first.prefix || first.suffix) return first
  const isCount = isBare(second) && Number(withLatinDigits(second.number)) <= 20
  return isCount && /^[^0].*[.,]\d\d/.test(first.number) ? first : second
}

function strikeOf({ line, text }: TypedLine): "none" | "part" | "whole" {
  if (typeof line === "string") return "none"
  const ends = [text.search(/\S/), text.trimEnd().length - 1]
  const struck = ends.filter((at) => line.emphasis[at] & STRUCK)
  return (["none", "part", "whole"] as const)[struck.length]
}

function nameEntry(
  label: string,
  hasRate: boolean,
): Naming & { words: Word[] } {
  const words = wordsOf(label)
  const last = label.replace(EARLIER_NUMBER, "")
  const naming = nameRole(words, hasRate)
  if (last === label || (naming.role === "item" && !naming.otherRole))
    return { ...naming, words }
  const lastNaming = nameRole(wordsOf(last), hasRate)
  const isNamedLast = ["total", "subtotal", "rounding"].includes(
    lastNaming.role,
  )
  return { ...(isNamedLast ? lastNaming : naming), words }
}

function readEntry(
  typed: TypedLine,
  at: number,
  figures: Figures | null,
  notation: Notation,
): Entry | null {
  const { text } = typed
  const {
    amount = null,
    factors = null,
    labelEnd = text.length,
  } = figures ?? {}
  const label = text.slice(0, labelEnd)
  if (label.length > (figures ? LONGEST_LABEL : LONGEST_BARE_LABEL)) return null
  const latin = withLatinDigits(label)
  const rate = PERCENT.exec(latin)
  const price = factors && priceOf(factors)
  const quantity = factors?.find((factor) => factor !== price)
  const count = COUNT.exec(latin)
  const entry: Entry = {
    ...nameEntry(latin, rate !== null),
    at,
    label,
    amount,
    typed: amount && valueOf(amount, notation),
    step:
      notation.point && amount?.number.includes(notation.point)
        ? 10 ** -notation.decimals
        : 1,
    product: price && {
      value: quantityOf(quantity!.number, notation).times(
        valueOf(price, notation),
      ),
      unitPrice: valueOf(price, notation),
      price,
    },
    percent: rate && new Big(rate[1].replace(/\D/, ".")),
    count: count && !factors ? Number(count[1] ?? count[2]) : 1,
    doubt: null,
  }
  if (price && !has(entry.words, "discount", "tax"))
    Object.assign(entry, { role: "item", otherRole: null })
  if (
    entry.role === "item" &&
    rate &&
    /%\W*off\W*$|\s-[\d.,]+ ?%$/i.test(latin)
  )
    entry.role = "discount"
  if (
    (entry.role === "tax" || (entry.role === "item" && rate && !price)) &&
    has(wordsOf(text), "included") &&
    entry.otherRole !== "total"
  )
    entry.role = "aside"
  if (figures) return { ...entry, doubt: doubtOf(entry, text) }

  // With no amount, it is a line for Add up to fill in.
  if (/\d/.test(latin.replace(PERCENT, ""))) return null
  const takesRate = ["discount", "tax", "charge", "aside"].includes(entry.role)
  const isBlank = [...TOTALS, ...BALANCES, "paid"].includes(entry.role)
  return (rate ? takesRate : isBlank) ? entry : null
}

/** The heading that a line stands under. */
type Heading = { kinds: string; tabs: number }

export function readEntries(
  lines: TypedLine[],
  groupsBySpace: boolean,
): Entries {
  const headings: Heading[] = []
  let taxTable = Infinity
  const all = lines.map(({ text, tabs }, at) => {
    const figures = readFigures(text, groupsBySpace)
    const kinds = figures
      ? ""
      : columnsIn(text)
          .map(({ kind }) => kind)
          .join()
    headings[at] = kinds
      ? { kinds, tabs }
      : (headings[at - 1] ?? { kinds, tabs })
    if (kinds.includes("tax") && has(wordsOf(text).slice(0, 1), "tax"))
      taxTable = at
    return figures && withColumns(text, figures, headings[at])
  })
  const isMoney = (figures: Figures | null, at: number): figures is Figures =>
    figures !== null && !isNumberExplained(lines[at].text, figures)
  const priced = all.filter(isMoney)
  const notation = notationOf(
    priced.flatMap(({ amount }) => amount ?? []),
    priced.flatMap(({ factors }) => (factors ? priceOf(factors) : [])),
  )

  const entries: Entry[] = []
  const unread: number[] = []
  const isPriced = new Set(priced)
  lines.forEach((typed, at) => {
    const figures = all[at]
    if (typed.fields.length === 0 || (figures && !isPriced.has(figures))) return
    const entry = readEntry(typed, at, figures, notation)
    const strike = strikeOf(typed)
    if (!entry) {
      if (strike !== "whole" && !isNumberExplained(typed.text, null))
        unread.push(at)
    } else if (strike === "whole") {
      entries.push({ ...entry, role: "struck", otherRole: null })
    } else {
      // Under `Qty Price`, the price may be of one or of all.
      const mayBeEach =
        headings[at].kinds === "quantity,price" &&
        entry.role === "item" &&
        entry.count > 1
      entries.push(
        strike === "part" || mayBeEach ? { ...entry, doubt: "unclear" } : entry,
      )
    }
  })
  return { entries, notation, unread, taxTable }
}

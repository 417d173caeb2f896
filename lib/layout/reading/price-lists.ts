import { withLatinDigits } from "@/lib/digits"
import {
  isAmount,
  isBare,
  lastAmountStart,
  valueOf,
} from "@/lib/layout/amounts"
import {
  fieldOf,
  gapBefore,
  lastOf,
  type TypedLine,
} from "@/lib/layout/reading/fields"
import { MOST_LINES_OF_WORDS } from "@/lib/layout/reading/find-tables"
import {
  BEFORE_DAY_OR_YEAR,
  BEFORE_NUMBER,
  BEFORE_TIME,
  TOTAL,
} from "@/lib/layout/reading/shop-words"

/** A line that ends in what may be a price. */
type Priced = {
  typed: TypedLine
  /** Null if a gap already parts the amount. */
  start: number | null
  /** The other reading of `2 120,00`, which may be a quantity and a price. */
  otherStart: number | null
  /** It has a currency, decimals or a gap. */
  isSure: boolean
  /** Like `Table 4` or a postcode, and a price only if it is in a sum. */
  isLabel: boolean
  /** What stands between it and the priced line above. */
  follows: "directly" | "afterSpace" | "afterWords"
}

const LONGEST_NAME = 80
const LEAST_BARE_PRICES = 4

const WORDING = /[^\s\d.,:+()/-]/
const TIME = /^(?:1?\d|2[0-4])[.,][0-5]\d$/
const DAY_OR_YEAR = /^(?:[12]?\d|3[01]|(?:19|20)\d\d)$/
const DIGIT_GROUPS = /(?:^|[\s:])[+(]?\d+\)?(?:[\s-]\d+)+$/
/** A long number that does not end as prices do. */
const POSTCODE = /^\d{3,}(?!99)\d[1-9]$/
/** Where thousands are parted by a space, decimals follow a comma. */
const SPACES_THOUSANDS = /[а-яё€₽₴₸]|,\d\d|F$/i

/** A phone, card or token number, and not a quantity with its price. */
function endsInCode(text: string): boolean {
  const code = DIGIT_GROUPS.exec(withLatinDigits(text.slice(-30)))?.[0]
  if (!code) return false
  if (/^[\s:]?[+(0]/.test(code)) return true
  const groups = code.match(/\d+/g)!
  const [count, rate, sum] = groups.slice(-3).map(Number)
  if (count * rate === sum || /^\d\d?(?: \d{3})+$/.test(groups.join(" ")))
    return false
  const long = groups.filter((group) => group.length > 2)
  const isRound = groups.length === 2 && groups[1].endsWith("00")
  return groups.length > 3 || (long.length > 1 && !isRound)
}

function readPrice(
  typed: TypedLine,
  follows: Priced["follows"],
): Priced | null {
  const { text, fields } = typed
  const last = lastOf(typed)
  const priced = { typed, follows, start: null, otherStart: null }
  if (fields.length > 1 && last.isFigure)
    return { ...priced, isSure: true, isLabel: false }

  // Two spaces inside a name are a slip of the thumb. More are meant.
  if (fields.some((_, at) => at > 0 && gapBefore(typed, at) !== 2)) return null
  const whole = text.slice(0, last.end)
  let start = lastAmountStart(whole)
  if (start < 0 || typed.tabs > 0) return null
  const name = whole.slice(fields[0].start, start)
  if (name.length > LONGEST_NAME || !WORDING.test(name)) return null

  let otherStart: number | null = null
  const quantity = /^\d{1,3} (?=[1-9]\d\d)/.exec(whole.slice(start))
  if (quantity) {
    otherStart = start + quantity[0].length
    if (!SPACES_THOUSANDS.test(whole) && !TOTAL.test(name))
      [start, otherStart] = [otherStart, start]
  }
  const amount = whole.slice(start)
  if (TIME.test(amount) && BEFORE_TIME.test(name)) return null
  if (DAY_OR_YEAR.test(amount) && BEFORE_DAY_OR_YEAR.test(name)) return null
  const isSure = !isBare(amount.replace(/ /g, ""))
  if (!isSure && endsInCode(whole)) return null
  const isLabel = !isSure && (POSTCODE.test(amount) || BEFORE_NUMBER.test(name))
  return { ...priced, start, otherStart, isSure, isLabel }
}

/** Whether other lines could make it a row of a price list. */
export function endsInPrice(typed: TypedLine): boolean {
  return (
    typed.fields.length > 0 && readPrice(typed, "directly")?.isLabel === false
  )
}

function valueIn({ typed, start }: Priced): number {
  const last = lastOf(typed)
  const amount = typed.text.slice(start ?? last.start, last.end)
  return isAmount(amount) ? valueOf(amount) : 0
}

/** The first line of a sum and the line that totals it. */
function findSum(run: Priced[]): [number, number] | null {
  const firstPrice = run.findIndex(({ isLabel }) => !isLabel)
  const startsAt = new Map<number, number>()
  let above = 0
  for (let at = 0; at < run.length; at++) {
    const value = valueIn(run[at])
    const from = startsAt.get(above - value)
    if (from !== undefined && value > 0) {
      if (TOTAL.test(run[at].typed.text)) return [from, at]
      const isWhole = from <= firstPrice || at === run.length - 1
      if (at - from > 1 && isWhole && !run[at].isLabel) return [from, at]
    }
    startsAt.set(above, at)
    above += value
  }
  return null
}

/** Reads `2 120,00` the other way where only that makes the sum come out. */
function settleSum(run: Priced[]): [number, number] | null {
  const sum = findSum(run)
  if (sum || run.every(({ otherStart }) => otherStart === null)) return sum
  const other = run.map((priced) =>
    TOTAL.test(priced.typed.text)
      ? priced
      : { ...priced, start: priced.otherStart ?? priced.start },
  )
  const otherSum = findSum(other)
  if (otherSum) other.forEach(({ start }, at) => (run[at].start = start))
  return otherSum
}

/** Like `Step 1`, `Step 2`, `Step 3`. */
function countsUp(run: Priced[]): boolean {
  const first = valueIn(run[0])
  const nameOf = ({ typed }: Priced): string => typed.text.replace(/\d/g, "")
  return run.every(
    (priced, at) =>
      !priced.isSure &&
      nameOf(priced) === nameOf(run[0]) &&
      valueIn(priced) === first + 100 * at,
  )
}

function pricesIn(run: Priced[]): Priced[] {
  if (run.length < 2 || run.every(({ start }) => start === null)) return []
  if (run.every(({ isSure, start }) => isSure || start === null)) {
    const isOneRun = run.slice(1).some((one) => one.follows !== "afterWords")
    if (run.some(({ otherStart }) => otherStart !== null)) settleSum(run)
    return isOneRun || run.length > 2 ? run : []
  }
  if (countsUp(run)) return []

  const hasNeighbour = (at: number): boolean =>
    (at > 0 && run[at].follows !== "afterWords") ||
    (at + 1 < run.length && run[at + 1].follows !== "afterWords")
  const likely = run.filter(({ isLabel }, at) => !isLabel && hasNeighbour(at))
  const sum = settleSum(run)
  const sure = likely.filter(({ isSure }) => isSure)
  if (!sum && sure.length < 2 && likely.length < LEAST_BARE_PRICES) return []

  const [from, to] = sum ?? [0, -1]
  const isNamedTotal = sum && TOTAL.test(run[to].typed.text)
  // What stands above a sum, or alone above a list, is the bill's heading.
  const isHeading = (at: number): boolean =>
    (at < from && Boolean(isNamedTotal) && to - from > 1) ||
    (at === 0 && run[1].follows !== "directly")
  return run.filter(
    ({ isSure, isLabel }, at) =>
      isSure || (at >= from && at <= to) || (!isLabel && !isHeading(at)),
  )
}

/** Parts the last amount from its name, in runs that are plainly price lists. */
export function splitPriceLists(lines: TypedLine[]): void {
  let run: Priced[] = []
  let follows: Priced["follows"] = "directly"
  let linesOfWords = 0
  const endRun = (): void => {
    for (const { typed, start } of pricesIn(run)) {
      if (start === null) continue
      const { text, fields } = typed
      const nameEnd = text.slice(0, start).trimEnd().length
      typed.fields = [
        fieldOf(text, fields[0].start, nameEnd),
        fieldOf(text, start, lastOf(typed).end),
      ]
    }
    run = []
  }
  for (let index = 0; index < lines.length; index++) {
    const typed = lines[index]
    if (typed.fields.length === 0) {
      if (follows === "directly") follows = "afterSpace"
      continue
    }
    const priced = readPrice(typed, follows)
    if (priced) run.push(priced)
    follows = priced ? "directly" : "afterWords"
    linesOfWords = priced ? 0 : linesOfWords + 1
    if (linesOfWords > MOST_LINES_OF_WORDS && run.length > 0) endRun()
  }
  endRun()
}

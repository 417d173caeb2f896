import { loneAmountBefore } from "@/lib/bill/figures"
import {
  amountBefore,
  isAmount,
  isBare,
  isQuantity,
} from "@/lib/markup/amounts"
import { cleanForLayout } from "@/lib/markup/clean-text"
import { currencyCode } from "@/lib/markup/currencies"
import { type Line, sliceLine, textOf } from "@/lib/markup/line"
import { type LineSize, readMarkers } from "@/lib/markup/markers"
import { sourceLines } from "@/lib/markup/spreadsheet"

export type Field = {
  text: string
  start: number
  end: number
  /** How many tabs stand before it in its line. */
  tabsBefore: number
  /** An amount or a quantity. */
  isFigure: boolean
}

/** A line as it was typed, less its emphasis markers. */
export type TypedLine = {
  line: Line
  text: string
  size: LineSize
  isRule: boolean
  /** None for a blank line or a rule. */
  fields: Field[]
  tabs: number
  /** As in `Row`. */
  leader: string
}

const GAP = /[ \t\xa0\u3000]{2,}|\t/g
const LEADERS = /(?:[.·] ){2,}[.·]?|[.·…]{2,}|…|[-–—─]{2,}/g
const RULE_CHARACTERS = "-=_*~.#+─━═—–·•＝－ー"
const RULE = new RegExp(`^(?:[${RULE_CHARACTERS}] ?){3,}$`)

/** Stands in a column for a figure that the row lacks. */
const NO_FIGURE = /^[-–—]{1,3}$/

/** After an amount, SR is more often a rate of tax than riyals. */
const TAX_CODE = /^[A-Z]{2}$/

/** No receipt has room for more columns. */
const MOST_FIELDS = 16

/** Fewer dots before a word are a pause in a sentence. */
const SHORTEST_LEADER_TO_WORDS = 6
const LONGEST_WORDS_AFTER_LEADER = 16

/** The dashes of `|------|` lead to nothing. */
const NOT_A_BORDER = /[^\s|+:\u2500-\u257f]/

export function fieldOf(
  line: string,
  start: number,
  end: number,
  tabsBefore = 0,
): Field {
  const text = line.slice(start, end)
  const isFigure = isAmount(text) || isQuantity(text) || NO_FIGURE.test(text)
  return { text, start, end, tabsBefore, isFigure }
}

/** Turns the leaders into gaps, if the last one leads to a field. */
function withoutLeaders(text: string): { spaced: string; leader: string } {
  const none = { spaced: text, leader: "" }
  if (text.search(LEADERS) < 0) return none
  const runs = [...text.matchAll(LEADERS)]
  const last = runs[runs.length - 1]
  if (text.slice(0, runs[0].index).trim() === "") return none
  const end = last.index + last[0].trimEnd().length
  const after = text.slice(end).trim()
  const leadsToWords =
    last[0].length >= SHORTEST_LEADER_TO_WORDS &&
    NOT_A_BORDER.test(after) &&
    after.length <= LONGEST_WORDS_AFTER_LEADER
  const leadsToAmount =
    isAmount(after) && loneAmountBefore(text, text.length, true) !== null
  const standsForFigure =
    NO_FIGURE.test(last[0]) &&
    /(?:\t| {2})$/.test(text.slice(Math.max(0, last.index - 2), last.index))
  if (standsForFigure || (!leadsToAmount && !leadsToWords)) return none

  const space = (unit: string): string => (/\s/.test(unit) ? " " : "")
  const character = last[0][0] === "…" ? "." : last[0][0]
  return {
    spaced: text.replace(LEADERS, (run: string, at: number) =>
      at === last.index || run.length > 3 ? "\t".repeat(run.length) : run,
    ),
    leader: space(text[last.index - 1]) + character + space(text[end]),
  }
}

/** Amounts that fill their columns are left with one space between them. */
function splitAmounts(line: string, field: Field): Field[] {
  const amounts: Field[] = []
  let isMoney = false
  let rest = field
  while (!isAmount(rest.text)) {
    const amount = amountBefore(rest.text, rest.text.length, true)
    if (!amount || rest.text[amount.start - 1] !== " ") return [field]
    const start = rest.start + amount.start
    amounts.unshift(fieldOf(line, start, rest.end, rest.tabsBefore))
    isMoney ||= !isBare(amount)
    rest = fieldOf(line, rest.start, start - 1, rest.tabsBefore)
  }
  return isMoney ? [rest, ...amounts] : [field]
}

/** A colon belongs to its label and a currency to its amount, however padded. */
function joinSigns(fields: Field[]): Field[] {
  const joined: Field[] = []
  fields.forEach((field, at) => {
    const last = joined[joined.length - 1]
    const belongs =
      last?.tabsBefore === field.tabsBefore &&
      (field.text === ":" ||
        (at > 1 &&
          field.isFigure &&
          !last.isFigure &&
          currencyCode(last.text)) ||
        (at > 1 &&
          last.isFigure &&
          !fields[at + 1] &&
          !field.isFigure &&
          currencyCode(field.text) &&
          !TAX_CODE.test(field.text)))
    if (!belongs) joined.push(field)
    else {
      const text = `${last.text} ${field.text}`
      const isFigure = field.text !== ":"
      joined[joined.length - 1] = { ...last, text, end: field.end, isFigure }
    }
  })
  return joined
}

function splitFields(typed: TypedLine, spaced: string, start: number): void {
  const { text, fields } = typed
  const countTabs = (from: number, to: number): void => {
    for (let at = from; at < to; at++) if (text[at] === "\t") typed.tabs++
  }
  const add = (to: number): void => {
    const field = fieldOf(text, start, to, typed.tabs)
    if (field.isFigure || fields.length === 0 || typed.tabs > 0)
      fields.push(field)
    else fields.push(...splitAmounts(text, field))
  }
  countTabs(0, start)
  GAP.lastIndex = start
  for (let gap; (gap = GAP.exec(spaced));) {
    add(gap.index)
    countTabs(gap.index, (start = GAP.lastIndex))
  }
  add(text.length)
}

/** Spaces at the line's end leave no trace. Tabs there are empty cells. */
export function readFields(padded: Line, size: LineSize = "normal"): TypedLine {
  const whole = textOf(padded)
  const text = whole.trimEnd()
  const start = text.length - text.trimStart().length
  const typed: TypedLine = {
    line: text === whole ? padded : sliceLine(padded, 0, text.length),
    text,
    size,
    isRule: RULE_CHARACTERS.includes(text[start]) && RULE.test(text.trim()),
    fields: [],
    tabs: 0,
    leader: "",
  }
  if (typed.isRule || text === "") return typed
  const { spaced, leader } = withoutLeaders(text)
  typed.leader = leader
  splitFields(typed, spaced, start)
  typed.tabs += whole.slice(text.length).split("\t").length - 1
  typed.fields =
    typed.fields.length > MOST_FIELDS
      ? [fieldOf(text, start, text.length)]
      : joinSigns(typed.fields)
  return typed
}

/** One for each of the text's `sourceLines`. */
export function readLines(text: string, isClean = false): TypedLine[] {
  return sourceLines(text).map((source) => {
    const { line, size } = readMarkers(
      isClean ? source.text : cleanForLayout(source.text),
    )
    return readFields(line, size)
  })
}

export function lastOf({ fields }: TypedLine): Field {
  return fields[fields.length - 1]
}

/** The spaces, or the leader, before a field. */
export function gapBefore({ fields }: TypedLine, index: number): number {
  return fields[index].start - fields[index - 1].end
}

/** A row of a bill: a figure follows its first field. */
export function hasFigures({ fields }: TypedLine): boolean {
  return fields.some(({ isFigure }, at) => at > 0 && isFigure)
}

import {
  isAmount,
  isBare,
  isQuantity,
  lastAmountStart,
} from "@/lib/layout/amounts"
import { type Line, textOf } from "@/lib/layout/line"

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
  isLarge: boolean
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
  const isFigure = isAmount(text) || isQuantity(text)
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
  if (!isAmount(after) && !leadsToWords) return none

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
  let rest = field
  while (!isAmount(rest.text)) {
    const start = rest.start + lastAmountStart(rest.text)
    if (start < rest.start) return [field]
    amounts.unshift(fieldOf(line, start, rest.end, rest.tabsBefore))
    rest = fieldOf(line, rest.start, start - 1, rest.tabsBefore)
  }
  return amounts.every(({ text }) => isBare(text))
    ? [field]
    : [rest, ...amounts]
}

function splitFields(typed: TypedLine, spaced: string, start: number): void {
  const { text, fields } = typed
  const end = spaced.trimEnd().length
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
  for (let gap; (gap = GAP.exec(spaced)) && gap.index < end;) {
    add(gap.index)
    countTabs(gap.index, (start = GAP.lastIndex))
  }
  add(end)
  countTabs(end, text.length)
}

export function readFields(line: Line, isLarge: boolean): TypedLine {
  const text = textOf(line)
  const start = text.length - text.trimStart().length
  const isRule = RULE_CHARACTERS.includes(text[start]) && RULE.test(text.trim())
  const typed: TypedLine = {
    line,
    text,
    isLarge,
    isRule,
    fields: [],
    tabs: 0,
    leader: "",
  }
  if (isRule || start === text.length) return typed
  const { spaced, leader } = withoutLeaders(text)
  typed.leader = leader
  splitFields(typed, spaced, start)
  if (typed.fields.length === 0 || typed.fields.length > MOST_FIELDS)
    typed.fields = [fieldOf(text, start, text.trimEnd().length)]
  return typed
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

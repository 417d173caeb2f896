import type { Big } from "big.js"

import { type Working, ZERO } from "@/lib/bill/arithmetic"
import type { Entry } from "@/lib/bill/entries"
import { readLines } from "@/lib/bill/fields"
import { type BillModel, readModel } from "@/lib/bill/model"
import { writeAmount } from "@/lib/bill/notation"
import type { AddUpRefusal, Obstacle } from "@/lib/bill/obstacles"
import { ADJUSTMENTS, BALANCES, SUMMED, TOTALS } from "@/lib/bill/roles"
import { paidOf } from "@/lib/bill/totals"
import { judge } from "@/lib/bill/verdict"
import { type BillLanguage, VOCABULARY } from "@/lib/bill/vocabulary"
import {
  newLine,
  withAmountAdded,
  withAmountReplaced,
} from "@/lib/bill/write-line"
import type { Language } from "@/lib/locales/languages"
import { sourceLines } from "@/lib/markup/spreadsheet"

export type { AddUpRefusal }

export type AddedUp =
  | { ok: true; text: string }
  | { ok: false; reason: AddUpRefusal; line: string | null }

const SCRIPTS: Partial<Record<BillLanguage, RegExp>> = {
  ru: /[а-яё]/i,
  ar: /[\u0621-\u064a]/,
  ta: /[\u0b85-\u0bb9]/,
  bn: /[\u0985-\u09b9]/,
  hi: /[\u0905-\u0939]/,
  ja: /[\u3041-\u9fff]/,
}

/** That of the bill's own words or script, or else the app's. */
function languageOf({ entries }: BillModel, app: Language): BillLanguage {
  const [word] = entries
    .filter(({ role }) => role !== "item")
    .flatMap(({ words }) => words)
    .filter(({ languages }) => languages.length > 0)
    .sort((one, other) => one.languages.length - other.languages.length)
  if (word) return word.languages.includes(app) ? app : word.languages[0]
  const isIn = (language: BillLanguage): boolean =>
    2 * entries.filter(({ label }) => SCRIPTS[language]!.test(label)).length >=
    entries.length
  const byScript = (Object.keys(SCRIPTS) as BillLanguage[]).find(isIn)
  return byScript ?? (app in SCRIPTS ? "en" : app)
}

type Edits = {
  total: Big
  /** The lines whose amount is missing or wrong. */
  amounts: [Entry, Big][]
  /** Each new line, with the line that it follows. */
  added: { after: Entry; name: "total" | "change" | "due"; value: Big }[]
}

function isEmpty({ amounts, added }: Edits): boolean {
  return amounts.length + added.length === 0
}

function editsOf(model: BillModel, { lines, sum: total }: Working): Edits {
  const { entries } = model
  const amounts = lines
    .filter(({ isChanged }) => isChanged)
    .map(({ entry, value }): [Entry, Big] => [entry, value])
  const added: Edits["added"] = []
  const { entry: last } =
    lines.findLast(
      ({ entry, value }) => !ADJUSTMENTS.includes(entry.role) || !value.eq(0),
    ) ?? lines[0]
  if (last.role !== "total")
    added.push({ after: last, name: "total", value: total })

  const paid = paidOf(model, total)
  if (!paid) return { total, amounts, added }
  const left = total.minus(paid)
  const name = left.gt(0) ? "due" : "change"
  const balances = entries.filter(({ role }) => BALANCES.includes(role))
  for (const entry of balances) {
    const value = [name, "balance"].includes(entry.role) ? left.abs() : ZERO
    if (!entry.typed?.abs().eq(value)) amounts.push([entry, value])
  }
  if (
    !left.eq(0) &&
    !balances.some(({ role }) => role === name || role === "balance")
  ) {
    const after = entries.findLast(({ role }) =>
      [...SUMMED, ...TOTALS, "paid"].includes(role),
    )!
    added.push({ after, name, value: left.abs() })
  }
  return { total, amounts, added }
}

function edited(
  text: string,
  model: BillModel,
  { amounts, added }: Edits,
  language: Language,
): string {
  const { lines, notation, entries } = model
  const sources = sourceLines(text)
  const typed = sources.map(({ start, end }) => text.slice(start, end))
  const rewritten = [...typed]
  for (const [entry, value] of amounts) {
    const { at, amount, product } = entry
    // A discount or change that was typed with no minus stays so.
    const isUnsigned = entry.role === "discount" && amount?.isNegative === false
    const written = writeAmount(
      isUnsigned ? value.abs() : value,
      notation,
      amount ?? product?.price,
    )
    rewritten[at] = amount
      ? withAmountReplaced(
          typed[at],
          lines[at].text.slice(amount.start, amount.end),
          written,
        )
      : withAmountAdded(
          typed[at],
          sources[at],
          written,
          product !== null && model.groupsBySpace,
        )
  }

  const words = VOCABULARY[languageOf(model, language)]
  const like = entries.findLast(({ role, amount }) => amount && role === "item")
  const lineBreak = /\r\n/.test(text) ? "\r\n" : "\n"
  for (const { after, name, value } of added) {
    const [label] = words[name].split(",")
    const { at } = like ?? after
    rewritten[after.at] +=
      lineBreak +
      newLine(
        label,
        writeAmount(value, notation),
        lines[at],
        like,
        sources[after.at],
      )
  }
  const pieces = sources.map(
    ({ end }, at) => rewritten[at] + text.slice(end, sources[at + 1]?.start),
  )
  return pieces.join("")
}

function refusal({ lines }: BillModel, { reason, at }: Obstacle): AddedUp {
  const line = at === null ? null : lines[at].text.trim().replace(/\s+/g, " ")
  return { ok: false, reason, line }
}

/**
 * Writes the missing and wrong amounts, the total and the change into one
 * slip's text. `language` names a new line where the bill does not tell.
 */
export function addUp(text: string, language: Language): AddedUp {
  const model = readModel(readLines(text))
  const verdict = judge(model)
  if (verdict.kind === "refused") return refusal(model, verdict.obstacle)
  if (verdict.kind === "finished") return { ok: true, text }
  const edits = editsOf(model, verdict.working)
  if (isEmpty(edits)) return { ok: true, text }

  // The new amounts can change how a doubtful line reads. Then it was too odd.
  const result = edited(text, model, edits, language)
  const again = readModel(readLines(result))
  const second = judge(again)
  const left = second.kind === "worked" ? editsOf(again, second.working) : null
  if (left && isEmpty(left) && left.total.eq(edits.total))
    return { ok: true, text: result }
  const { at } = edits.amounts[0]?.[0] ?? edits.added[0].after
  return refusal(model, { reason: "unclearLine", at })
}

import type { Big } from "big.js"
import QuickLRU from "quick-lru"

import { addUp } from "@/lib/bill/add-up"
import { readLines } from "@/lib/bill/fields"
import { type BillModel, readModel } from "@/lib/bill/model"
import { writeAmount } from "@/lib/bill/notation"
import { currenciesOf } from "@/lib/bill/obstacles"
import { dueOf, totalOf } from "@/lib/bill/totals"
import { judge } from "@/lib/bill/verdict"
import { wordsOf } from "@/lib/bill/words"
import { currencyCode } from "@/lib/markup/currencies"

export type Money = {
  value: Big
  /** As this bill writes it, such as `Rp 34.000` or `23rb`. */
  written: string
  /** Digits and a dot, with the bill's decimals. */
  plain: string
}

/** What a bill comes to. A figure that is in doubt is null. */
export type Bill = {
  /** What its total line asks for: after tax and rounding, before payments. */
  total: Money | null
  /** The total less what was paid. */
  due: Money | null
  /** A total that is not what its lines add up to. */
  dispute: { total: Money; sum: Money } | null
  /** The total that Add up would write. */
  sum: Money | null
  /** An ISO code, or an unknown sign as it was typed. */
  currency: string | null
}

/** That of its amounts, or else one that it names, as in `Total (AED)`. */
function currencyOfBill(model: BillModel): string | null {
  const [first] = currenciesOf(model)
  if (first) return first[1]
  if (/rb|ribu|jt|juta/i.test(model.notation.suffix)) return "IDR"
  const named = model.lines
    .flatMap(({ text }) => text.split(/[\s():,]+/))
    .find((word) => !/^[a-zа-я]{1,2}$/i.test(word) && currencyCode(word))
  return named ? currencyCode(named) : null
}

/** A line such as "Refund" or "Credit note 12". "No refund" is only a notice. */
function isRefund({ lines }: BillModel): boolean {
  return lines.some(({ text }) => {
    const [first, ...rest] = wordsOf(text)
    return first?.kind === "refund" && rest.length <= 1
  })
}

function billOf(text: string): Bill {
  const model = readModel(readLines(text))
  const { notation, totalLine } = model
  const money = (value: Big | null): Money | null =>
    value && {
      value,
      written: writeAmount(
        value,
        notation,
        totalLine?.amount?.prefix || totalLine?.amount?.suffix
          ? totalLine.amount
          : notation,
      ),
      plain: value.toFixed(notation.decimals),
    }
  const verdict = judge(model)
  const differs = verdict.kind === "worked" && verdict.isDisputed
  // A dispute comes with an offer to correct it, so Add up must be able to.
  const isWrong = differs && addUp(text, "en").ok
  let total = isWrong ? totalLine!.typed : null
  if (!differs)
    total = totalOf(model, verdict.kind === "refused" ? verdict.obstacle : null)
  let sum = verdict.kind === "finished" ? total : null
  if (verdict.kind === "worked") sum = verdict.working.sum
  return {
    total: money(total),
    due: money(
      total && !isWrong && !isRefund(model) ? dueOf(model, total) : null,
    ),
    dispute: isWrong ? { total: money(total)!, sum: money(sum)! } : null,
    sum: money(sum),
    currency: currencyOfBill(model),
  }
}

// The screen, the preview and each copy ask about the same few slips.
const recent = new QuickLRU<string, Bill>({ maxSize: 8 })

/** `text` is one slip's, as it was typed. */
export function readBill(text: string): Bill {
  const bill = recent.get(text) ?? billOf(text)
  recent.set(text, bill)
  return bill
}

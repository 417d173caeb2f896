import type { Big } from "big.js"
import QuickLRU from "quick-lru"

import { corrected } from "@/lib/bill/correction"
import { readLines } from "@/lib/bill/fields"
import { readModel } from "@/lib/bill/model"
import { writeAmount } from "@/lib/bill/notation"
import { currenciesOf, findObstacle } from "@/lib/bill/obstacles"
import { dueOf, isDisputed, totalOf } from "@/lib/bill/totals"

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
  const obstacle = findObstacle(model)
  const sum = obstacle ? null : corrected(model).total
  const isWrong = sum !== null && isDisputed(model, sum)
  const total = isWrong ? totalLine!.typed : totalOf(model, obstacle)
  return {
    total: money(total),
    due: money(total && !isWrong ? dueOf(model, total) : null),
    dispute: isWrong ? { total: money(total)!, sum: money(sum)! } : null,
    sum: money(sum),
    currency: currenciesOf(model)[0]?.[1] ?? null,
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

import type { Big } from "big.js"

import { type Worked, workOut } from "@/lib/bill/arithmetic"
import type { Entry } from "@/lib/bill/entries"
import type { BillModel } from "@/lib/bill/model"
import { isSize } from "@/lib/bill/obstacles"

export type Correction = {
  /** What each item, adjustment and total should say. */
  lines: Worked[]
  total: Big
}

export function corrected(model: BillModel): Correction {
  const { entries, notation, agrees, isPerUnit } = model
  const keeping = (keeps: (entry: Entry) => boolean): Correction => {
    const { lines, sum } = workOut(entries, notation, { keeps, isPerUnit })
    return { lines, total: sum }
  }
  // A tax may be on some items only, so it stands in a bill that is right.
  const lenient = keeping((entry) => isSize(entry) || entry.role === "tax")
  const isRight =
    agrees &&
    lenient.lines.every(({ entry, isChanged }) => !isChanged || !entry.typed)
  return isRight ? lenient : keeping(isSize)
}

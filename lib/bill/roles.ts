import type { WordKind } from "@/lib/bill/vocabulary"
import { has, type Word } from "@/lib/bill/words"

/** What a line is to its bill. */
export type Role =
  | "item"
  | "discount"
  | "tax"
  | "charge"
  | "rounding"
  | "subtotal"
  | "total"
  | "paid"
  | "change"
  | "due"
  | "balance"
  /** An amount that adds nothing, like an included tax or what was saved. */
  | "aside"
  | "struck"

export const ADJUSTMENTS: Role[] = ["discount", "tax", "charge", "rounding"]
export const SUMMED: Role[] = ["item", ...ADJUSTMENTS]
export const TOTALS: Role[] = ["subtotal", "total"]
export const BALANCES: Role[] = ["change", "due", "balance"]

const ROLES: Partial<Record<WordKind, Role>> = {
  discount: "discount",
  deduction: "discount",
  tax: "tax",
  charge: "charge",
  rounding: "rounding",
  subtotal: "subtotal",
  total: "total",
  paid: "paid",
  method: "paid",
  change: "change",
  due: "due",
  balance: "balance",
  aside: "aside",
  quantity: "aside",
}

/** What its words name. "Total tax" is a tax, and "total with tax" a total. */
function namedRole(words: Word[], hasRate: boolean): Role {
  const joint = words.findIndex(({ kind }) =>
    ["included", "after", "before"].includes(kind ?? ""),
  )
  const rolesIn = (some: Word[]): Role[] =>
    some.flatMap(({ kind }) => (kind && ROLES[kind]) ?? [])
  const head = joint < 0 ? words : words.slice(0, joint)
  const roles = rolesIn(rolesIn(head).length > 0 ? head : words)
  const isSum = roles.includes("total") || roles.includes("subtotal")
  const others = roles.filter((role) => !TOTALS.includes(role))

  if (
    joint >= 0 &&
    (isSum
      ? roles[0] !== "tax"
      : rolesIn(head).length === 0 && has(head, "amount", "filler"))
  )
    return has(words, "before") || roles[0] === "subtotal"
      ? "subtotal"
      : "total"
  if (others.includes("tax")) return has(words, "included") ? "aside" : "tax"
  if (others.includes("change")) return "change"
  if (others.includes("due")) return "due"
  if (others[0] === "charge") return hasRate ? "charge" : "item"
  if (others.length > 0)
    return others.includes("discount") ? "discount" : others[0]
  if (!isSum) return "item"
  return roles.includes("subtotal") ? "subtotal" : "total"
}

export function isSentence(words: Word[]): boolean {
  const connectives = words.filter(({ kind }) => kind === "connective")
  return connectives.length > 2 || (connectives.length > 0 && words.length > 8)
}

export type Naming = {
  role: Role
  /** The role that it takes if the arithmetic or its place bears that out. */
  otherRole: Role | null
}

/**
 * Goods are named with these words too: "SIM card", "Colgate Total", "Oil
 * change". So a role is sure only where no unknown word stands beside it.
 */
export function nameRole(words: Word[], hasRate: boolean): Naming {
  if (isSentence(words)) return { role: "item", otherRole: null }
  const role = namedRole(words, hasRate)
  if (role === "item") {
    const isSum = has(words, "amount", "included", "filler")
    return { role, otherRole: isSum ? "subtotal" : null }
  }
  if (role === "aside" && has(words, "total", "subtotal"))
    return { role, otherRole: "subtotal" }
  const isFirst = words[0].kind !== null
  const isLast = words[words.length - 1].kind !== null
  const isSure =
    words.every(({ kind }) => kind !== null) ||
    (hasRate && role !== "paid" && (isFirst || isLast) && words.length < 6) ||
    (role === "discount" &&
      (isLast || words[0].kind === "discount") &&
      !has(words, "after")) ||
    (role === "tax" && isLast && !has(words, "after", "before"))
  return isSure ? { role, otherRole: null } : { role: "item", otherRole: role }
}

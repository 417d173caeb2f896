import { firstWords } from "@/lib/markup/first-words"
import { slipTexts } from "@/lib/slip/cut-lines"
import type { Slip, Order } from "@/lib/slip/slip"
import { writeNumber } from "@/lib/slip/slip-number"

/** The content of each slip, before copies are made. More than one is a batch. */
export function slipBodies({
  kind,
  content,
  options,
}: Order): readonly string[] {
  return kind === "text" && options.obeysCutLines
    ? slipTexts(content)
    : [content]
}

export function isBatch(order: Order): boolean {
  return slipBodies(order).length > 1
}

/** Every piece of paper of a sale, with the copies of each slip together. */
export function slipsOf(order: Order): Slip[] {
  const { kind, imagePath, copies, options } = order
  const { number: first, numberDigits, numberEachCopy } = options
  const slips: Slip[] = []
  slipBodies(order).forEach((content, body) => {
    for (let copy = 1; copy <= copies; copy++) {
      const step = numberEachCopy ? slips.length : body
      const number =
        first === null ? "" : writeNumber(first + step, numberDigits)
      slips.push({ kind, content, imagePath, options, number, copy, copies })
    }
  })
  return slips
}

/** The place of every slip in the sale, from 0. */
export function allPlaces(order: Order): number[] {
  const length = slipBodies(order).length * order.copies
  return Array.from({ length }, (_, place) => place)
}

export function numbersNeeded(order: Order): number {
  const { copies, options } = order
  return slipBodies(order).length * (options.numberEachCopy ? copies : 1)
}

/** Like `0042`, or `0042–0046`. Null if the slips have none. */
export function numbersOf(slips: Slip[]): string | null {
  const first = slips[0]?.number
  const last = slips[slips.length - 1]?.number
  return first === last ? first || null : `${first}–${last}`
}

/**
 * The first words of a batch's slip that its neighbour lacks, since vouchers
 * often share their first lines.
 */
export function ownWordsOf(order: Order, place: number): string {
  const bodies = slipBodies(order)
  const index = Math.floor(place / order.copies)
  const shared = new Set(
    (bodies[index - 1] ?? bodies[index + 1] ?? "").split("\n"),
  )
  const own = bodies[index].split("\n").filter((line) => !shared.has(line))
  return firstWords(own.join("\n")) || firstWords(bodies[index])
}

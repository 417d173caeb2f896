import { rewriteText } from "@/app/actions/draft"
import { closeField } from "@/app/print/typing"
import { addUp } from "@/lib/bill/add-up"
import { type Bill, readBill } from "@/lib/bill/read-bill"
import { createDoubleTapCheck } from "@/lib/double-tap"
import { exceeds, LIMITS } from "@/lib/limits"
import { slipRanges } from "@/lib/slip/cut-lines"
import type { Selection } from "@/lib/text"
import { notify, reporting } from "@/providers/toast-host"
import { clock } from "@/services/clock"
import { useDraft } from "@/store/draft"
import { currentLanguage, translator } from "@/store/language"
import { useSettings } from "@/store/settings"

const { t } = translator

/** Where each slip lies in the text. Each is a bill by itself. */
export function billRanges(text: string, isTidy: boolean): Selection[] {
  if (exceeds(text, LIMITS.text)) return []
  return isTidy ? slipRanges(text) : [{ start: 0, end: text.length }]
}

export type Dispute = NonNullable<Bill["dispute"]> & {
  range: Selection
  /** Its place in a batch, from 1. Null for a single slip. */
  slip: number | null
}

export function disputesIn(text: string, isTidy: boolean): Dispute[] {
  const ranges = billRanges(text, isTidy)
  return ranges.flatMap((range, index) => {
    const { dispute } = readBill(text.slice(range.start, range.end))
    const slip = ranges.length > 1 ? index + 1 : null
    return dispute ? [{ ...dispute, range, slip }] : []
  })
}

export function disputeNote({ total, sum, slip }: Dispute): string {
  const note = t("print.disputed", { total: total.written, sum: sum.written })
  return slip === null ? note : t("print.inSlip", { slip, note })
}

/**
 * Adds up these slips of the draft, or says why not and changes none. A slip with
 * no prices is left as it is, so long as another has some.
 */
function addUpRanges(ranges: Selection[]): boolean {
  const { text } = useDraft.getState()
  const results = ranges.map(({ start, end }) =>
    addUp(text.slice(start, end), currentLanguage()),
  )
  const refusals = results.filter((result) => !result.ok)
  const unclear = refusals.find(({ reason }) => reason !== "noPrices")
  if (unclear || refusals.length === results.length) {
    const { reason = "noPrices", line } = unclear ?? {}
    notify("error", t(`print.addUpRefusal.${reason}`, { line }))
    return false
  }

  const addedUp = results.reduceRight((whole, result, index) => {
    const { start, end } = ranges[index]
    return result.ok
      ? whole.slice(0, start) + result.text + whole.slice(end)
      : whole
  }, text)
  if (exceeds(addedUp, LIMITS.text)) {
    notify("error", t("common.tooLong", { limit: LIMITS.text }))
    return false
  }
  if (addedUp === text) notify("success", t("print.addsUp"))
  closeField()
  void reporting(rewriteText(addedUp))
  return true
}

const isDoubleTap = createDoubleTapCheck()

export function addUpDraft(): void {
  if (isDoubleTap("add up", clock.now())) return
  const { text } = useDraft.getState()
  addUpRanges(billRanges(text, useSettings.getState().tidyLayout))
}

/** Returns whether it could. Slips that are not disputed stay as they are. */
export function correctTotals(): boolean {
  const { text } = useDraft.getState()
  const disputes = disputesIn(text, useSettings.getState().tidyLayout)
  return addUpRanges(disputes.map(({ range }) => range))
}

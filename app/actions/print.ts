import { notePrinted } from "@/app/actions/draft"
import { withPrinter } from "@/app/actions/printer-gate"
import type { FailureCode } from "@/lib/failure"
import { copiesLeft, type HistoryEntry } from "@/lib/sending/history-entry"
import type { Content } from "@/lib/slip/slip"
import { ask, type Option } from "@/providers/sheet-host"
import { notify, reporting } from "@/providers/toast-host"
import { translator } from "@/store/language"
import { printAgain, printContent, printRest } from "@/store/printing"

const { t } = translator

/** After these the paper may hold part of a copy. */
const CUT_SHORT: FailureCode[] = [
  "disconnected",
  "stalled",
  "interrupted",
  "cancelled",
]

/** After these the same slip may well print at a second try. */
const PRINTER_FAULTS: FailureCode[] = [
  "disconnected",
  "stalled",
  "paperOut",
  "coverOpen",
]

/** How far a failed print got, in words. Empty if that needs no saying. */
export function progressNote({
  error,
  copiesSent,
  copies,
}: HistoryEntry): string {
  const isCutShort = error !== null && CUT_SHORT.includes(error)
  if (!error || (copiesSent === 0 && !isCutShort)) return ""
  const sent = t("job.sent", { sent: copiesSent, copies })
  return copiesSent < copies ? `${sent} ${t("job.partial")}` : sent
}

export function reprintOptions(entry: HistoryEntry): Option[] {
  const count = copiesLeft(entry)
  const rest: Option = {
    title: t("job.rest", { count }),
    icon: "play-forward-outline",
    onPress: () => start(`rest ${entry.id}`, () => printRest(entry)),
  }
  const again: Option = {
    title: t("job.reprint"),
    hint: t("common.copies", { count: entry.copies }),
    icon: "print-outline",
    onPress: () => start(`reprint ${entry.id}`, () => printAgain(entry)),
  }
  return count > 0 ? [rest, again] : [again]
}

function announce(entry: HistoryEntry): void {
  if (!entry.error) {
    notePrinted(entry)
    return notify("success", t("job.printed", { count: entry.copies }))
  }
  const title = t(`failure.${entry.error}`)
  if (PRINTER_FAULTS.includes(entry.error)) {
    ask({ title, message: progressNote(entry), options: reprintOptions(entry) })
  } else {
    notify(entry.error === "cancelled" ? "info" : "error", title)
  }
}

function start(
  name: string,
  print: () => Promise<HistoryEntry>,
): Promise<void> {
  return withPrinter(name, async () => announce(await print()))
}

export const DRAFT_JOB = "draft"

export function startPrint(content: Content): Promise<void> {
  return start(DRAFT_JOB, () => printContent(content))
}

export function startTestPrint(print: () => Promise<void>): Promise<void> {
  return withPrinter("test", async () => {
    if (await reporting(print())) notify("success", t("job.testPrinted"))
  })
}

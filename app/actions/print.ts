import { notePrinted } from "@/app/actions/draft"
import { withPrinter } from "@/app/actions/printer-gate"
import { anywayOption, sendOfferingAnyway } from "@/app/actions/send-anyway"
import { isFault } from "@/lib/escpos/status"
import type { FailureCode } from "@/lib/failure"
import {
  copiesLeft,
  type HistoryEntry,
} from "@/lib/sending/history/history-entry"
import type { SendOptions } from "@/lib/sending/printer-queue"
import type { ComposeTest } from "@/lib/sending/spooler"
import type { Content } from "@/lib/slip/slip"
import { firstLine } from "@/lib/text"
import { ask, type Option } from "@/providers/sheet-host"
import { notify } from "@/providers/toast-host"
import { hasJobs, shouldMentionLowPaper, useActivity } from "@/store/activity"
import { translator } from "@/store/language"
import { currentSetup } from "@/store/new-slip"
import { entryLog } from "@/store/outcomes"
import {
  printAgain,
  printContent,
  printRest,
  printTest,
} from "@/store/printing"

const { t } = translator

/** After these the same slip may well print at a second try. */
function isPrinterTrouble(error: FailureCode): boolean {
  return isFault(error) || error === "disconnected" || error === "stalled"
}

function nextCopyOf({ copiesSent }: HistoryEntry): { copy: number } {
  return { copy: copiesSent + 1 }
}

function hasCommandsDue({ afterJob }: HistoryEntry): boolean {
  return afterJob === "due" && currentSetup().attached.afterJob.length > 0
}

/** How far a failed print got, in words. Empty if that needs no saying. */
export function progressNote(stored: HistoryEntry): string {
  const entry = entryLog.latest(stored)
  const { error, copiesSent, copies, nextCopy } = entry
  if (!error || (copiesSent === 0 && !nextCopy)) return ""
  const sent = t("job.sent", { sent: copiesSent, copies })
  return nextCopy ? `${sent} ${t(`job.${nextCopy}`, nextCopyOf(entry))}` : sent
}

function startRest(entry: HistoryEntry, options?: SendOptions): Promise<void> {
  const latest = entryLog.latest(entry)
  const print = (): Promise<HistoryEntry> => printRest(entry, options)
  const needsPrinter = copiesLeft(latest) > 0 || hasCommandsDue(latest)
  return needsPrinter
    ? start(`rest ${entry.id}`, print)
    : print().then(announce)
}

function startAgain(entry: HistoryEntry, options?: SendOptions): Promise<void> {
  return start(`reprint ${entry.id}`, () => printAgain(entry, options))
}

/** With no copy sent, the rest is the whole job, which Reprint offers. */
function hasRest(entry: HistoryEntry): boolean {
  if (!entry.error || entry.restTaken || entry.copiesSent === 0) return false
  return copiesLeft(entry) > 0 || hasCommandsDue(entry)
}

function restTitle(count: number): string {
  return count > 0 ? t("job.rest", { count }) : t("job.sendAfterJob")
}

function wholeCopyOption(entry: HistoryEntry): Option {
  const count = copiesLeft(entry) - 1
  return {
    title: t("job.whole", nextCopyOf(entry)),
    hint: count > 0 || hasCommandsDue(entry) ? restTitle(count) : undefined,
    icon: "checkmark-circle-outline",
    onPress() {
      const copiesSent = entry.copiesSent + 1
      void entryLog.amend(entry, { copiesSent, nextCopy: null })
      return startRest(entry)
    },
  }
}

export function reprintOptions(stored: HistoryEntry): Option[] {
  const entry = entryLog.latest(stored)
  const options: Option[] = []
  if (hasRest(entry)) {
    options.push({
      title: restTitle(copiesLeft(entry)),
      icon: "play-forward-outline",
      onPress: () => startRest(entry),
    })
  }
  if (entry.nextCopy === "unsure" && copiesLeft(entry) > 0)
    options.push(wholeCopyOption(entry))
  options.push({
    title: t("job.reprint"),
    hint: t("common.copies", { count: entry.copies }),
    icon: "print-outline",
    onPress: () => startAgain(entry),
  })
  return options
}

function retryOptions(entry: HistoryEntry): Option[] {
  const { error, copiesSent } = entry
  const options = reprintOptions(entry)
  // A fault that comes after whole copies is real.
  if (!isFault(error) || copiesSent > 0) return options
  const print = (): Promise<void> => startAgain(entry, { despiteFault: error })
  return [...options, anywayOption(t("job.anyway"), print)]
}

function announceSuccess(message: string): void {
  const isLow = shouldMentionLowPaper()
  notify("success", isLow ? `${message}\n${t("job.paperLow")}` : message)
}

function announce(entry: HistoryEntry): void {
  const { error } = entry
  if (!error) {
    notePrinted(entry)
    return announceSuccess(t("job.printed", { count: entry.copies }))
  }
  const title = t(`failure.${error}`)
  if (error === "cancelled") return notify("info", title)
  // The next job would put a toast out of sight.
  const canRetry = isPrinterTrouble(error)
  if (!canRetry && !hasJobs(useActivity.getState()))
    return notify("error", title)
  const name = firstLine(entry.content) || t(`kind.${entry.kind}`)
  ask({
    title,
    key: entry.id,
    message: [name, progressNote(entry)].filter(Boolean).join("\n"),
    options: canRetry ? retryOptions(entry) : [],
  })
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

export function startTestPrint(compose: ComposeTest): Promise<void> {
  return sendOfferingAnyway("test", t("job.anyway"), async (options) => {
    await printTest(compose, options)
    announceSuccess(t("job.testPrinted"))
  })
}

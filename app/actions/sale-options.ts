import { checkPrinterOption } from "@/app/actions/check-printer"
import { announcePrinted, withName } from "@/app/actions/print-result"
import { withPrinter } from "@/app/actions/printer-gate"
import {
  countOf,
  nameOf,
  placeName,
  saleNote,
  unitOf,
} from "@/store/sale-words"
import { anywayOption } from "@/app/actions/send-anyway"
import { isFault } from "@/lib/escpos/status"
import type { FailureCode } from "@/lib/failure"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { atRest, type Sale } from "@/lib/sending/history/sale"
import type { SendOptions } from "@/lib/sending/printer-queue"
import { allPlaces } from "@/lib/slip/slips"
import { ask, type Option } from "@/providers/sheet-host"
import { notify } from "@/providers/toast-host"
import { hasJobs, useActivity } from "@/store/activity"
import { translator } from "@/store/language"
import { currentSetup } from "@/store/order"
import { countAsWhole, printAgain, printRest } from "@/store/printing"
import { saleLog } from "@/store/sales"

const { t } = translator

function hasAfterJob(): boolean {
  return currentSetup().attached.afterJob.length > 0
}

function owesAfterJob({ left, afterJob }: Sale): boolean {
  return left.length === 0 && afterJob !== "done" && hasAfterJob()
}

/** After these the same slip may well print at a second try. */
function isPrinterTrouble(error: FailureCode): boolean {
  return isFault(error) || error === "disconnected" || error === "stalled"
}

/** Makes an attempt once there is a printer, and reports how it ended. */
export function startAttempt(
  name: string,
  attempt: () => Promise<HistoryEntry>,
): Promise<void> {
  return withPrinter(name, async () => announce(await attempt()))
}

function startRest(entry: HistoryEntry, options?: SendOptions): Promise<void> {
  return startAttempt(`rest ${entry.saleId}`, () => printRest(entry, options))
}

export function startAgain(
  entry: HistoryEntry,
  places: number[],
  options?: SendOptions,
): Promise<void> {
  return startAttempt(`again ${entry.saleId}`, () =>
    printAgain(entry, places, options),
  )
}

/** What the user should know before choosing how a sale goes on. */
export function notesOf(entry: HistoryEntry): string[] {
  const sale = saleLog.saleOf(entry)
  if (!owesAfterJob(sale)) return saleNote(entry, sale)
  return [t(sale.afterJob === "due" ? "job.afterJobDue" : "job.afterJobUnsure")]
}

function restTitle(entry: HistoryEntry, count: number): string {
  return count > 0
    ? t(`${unitOf(entry)}.rest`, { count })
    : t("job.sendAfterJob")
}

export function restOption(entry: HistoryEntry): Option {
  return {
    title: restTitle(entry, saleLog.saleOf(entry).left.length),
    icon: "play-forward-outline",
    onPress: () => startRest(entry),
  }
}

async function answerWhole(entry: HistoryEntry, place: number): Promise<void> {
  countAsWhole(entry, place)
  const sale = saleLog.saleOf(entry)
  if (sale.doubts.some(({ state }) => state === "unsure"))
    askAbout(entry, t("job.unfinished"), saleOptions(entry))
  else if (sale.left.length > 0 || owesAfterJob(sale)) await startRest(entry)
  else announcePrinted(entry)
}

/** For the first slip that only the paper can tell about, if there is one. */
export function wholeOptions(entry: HistoryEntry): Option[] {
  const { left, doubts, afterJob } = saleLog.saleOf(entry)
  const place = doubts.find(({ state }) => state === "unsure")?.place
  if (place === undefined) return []
  const count = left.length - 1
  const goesOn = count > 0 || (afterJob === "due" && hasAfterJob())
  return [
    {
      title: t("job.whole", { slip: placeName(entry, place) }),
      hint: goesOn ? restTitle(entry, count) : undefined,
      icon: "checkmark-circle-outline",
      onPress: () => answerWhole(entry, place),
    },
  ]
}

/** Every way on from an entry: its sale's rest, and Reprint. */
export function saleOptions(entry: HistoryEntry): Option[] {
  const sale = saleLog.saleOf(entry)
  const { places } = entry
  const { length } = allPlaces(entry)
  // With nothing on paper, the rest is what Reprint prints.
  const isAllLeft = sale.left.length === length && places.length === length
  const hasRest = (sale.left.length > 0 && !isAllLeft) || owesAfterJob(sale)
  return [
    ...(hasRest ? [restOption(entry)] : []),
    ...wholeOptions(entry),
    {
      title: t("job.reprint"),
      hint: countOf(entry, places.length),
      icon: "print-outline",
      onPress: () => startAgain(entry, places),
    },
  ]
}

export function askAbout(
  entry: HistoryEntry,
  title: string,
  options: Option[],
): void {
  const message = [nameOf(entry), ...notesOf(entry)].join("\n")
  ask({ title, key: entry.saleId, message, options })
}

function troubleOptions(entry: HistoryEntry, error: FailureCode): Option[] {
  if (!isFault(error)) return [checkPrinterOption()]
  // A fault that comes after whole slips is real.
  if (entry.copiesSent > 0) return []
  const anyway = { despiteFault: error }
  const print = (): Promise<void> =>
    owesAfterJob(saleLog.saleOf(entry))
      ? startRest(entry, anyway)
      : startAgain(entry, entry.places, anyway)
  return [anywayOption(t("job.anyway"), print)]
}

function announce(entry: HistoryEntry): void {
  const { error } = entry
  if (!error) return announcePrinted(entry)
  const title = t(`failure.${error}`)
  const hasStarted =
    entry.copiesSent > 0 || saleLog.saleOf(entry).doubts.length > 0

  if (isPrinterTrouble(error)) {
    askAbout(entry, title, [
      ...saleOptions(entry),
      ...troubleOptions(entry, error),
    ])
  } else if (hasStarted || error === "interrupted") {
    askAbout(entry, title, saleOptions(entry))
  } else if (error === "cancelled") {
    notify("info", withName(title, entry))
  } else if (hasJobs(useActivity.getState())) {
    // The next job would put a toast out of sight.
    askAbout(entry, title, [])
  } else {
    notify("error", withName(title, entry))
  }
}

/** At launch: asks about each print during which the app was closed. */
export function announceInterrupted(): void {
  const { sales, attempts } = saleLog.state()
  for (const sale of Object.values(sales).filter((it) => it.isUnderWay)) {
    const entry = attempts[sale.id] && saleLog.latest(attempts[sale.id])
    void saleLog.amend(atRest(sale, hasAfterJob()))
    if (entry && (entry.status === "failed" || owesAfterJob(sale)))
      announce({ ...entry, error: "interrupted" })
  }
}

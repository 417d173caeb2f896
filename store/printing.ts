import { randomUUID } from "expo-crypto"

import { customSegments } from "@/lib/commands/attached"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { createSaleNumbers } from "@/lib/sending/history/sale-numbers"
import type { SendOptions } from "@/lib/sending/printer-queue"
import {
  createProgressTracker,
  type ProgressTracker,
} from "@/lib/sending/progress"
import { runCommand } from "@/lib/sending/run-command"
import { createSpooler } from "@/lib/sending/spooler"
import { type Content, imagesOf, type Order } from "@/lib/slip/slip"
import { clock } from "@/services/clock"
import { loadJobBuilder } from "@/services/job-builder"
import { putSaleNumber } from "@/services/storage/sales"
import { useActivity } from "@/store/activity"
import { holdImage } from "@/store/image-sweep"
import { currentSetup, newOrder } from "@/store/order"
import { printerQueue } from "@/store/printer"
import { saleLog } from "@/store/sales"
import { useSettings } from "@/store/settings"
import { numberOrder } from "@/store/slip-numbers"

export const progressTracker: ProgressTracker = createProgressTracker({
  queue: printerQueue,
  waitsBetweenCopies: () => useSettings.getState().waitBetweenCopies,
  onProgress: (progress) => useActivity.setState({ progress }),
})

const spooler = createSpooler({
  clock,
  numbers: createSaleNumbers({ numberOrder, saveSaleNumber: putSaleNumber }),
  queue: printerQueue,
  tracker: progressTracker,
  log: saleLog,
  builder: loadJobBuilder,
  setup: currentSetup,
  newId: randomUUID,
  onWaiting: (waiting) => useActivity.setState({ waiting }),
})

/** Its entry may not be stored, and then nothing else names its files. */
function holdingImages<T>(order: Order, job: Promise<T>): Promise<T> {
  const releases = imagesOf(order).map(holdImage)
  return job.finally(() => releases.forEach((release) => release()))
}

/** With `unprinted`, it takes over that attempt's sale and numbers. */
export function printContent(
  content: Content,
  unprinted?: HistoryEntry,
): Promise<HistoryEntry> {
  const compose = (): Order => newOrder(content)
  return holdingImages(compose(), spooler.print(compose, unprinted))
}

export function printAgain(
  entry: HistoryEntry,
  places = entry.places,
  options?: SendOptions,
): Promise<HistoryEntry> {
  return holdingImages(entry, spooler.reprint(entry, places, options))
}

export function printRest(
  entry: HistoryEntry,
  options?: SendOptions,
): Promise<HistoryEntry> {
  return holdingImages(entry, spooler.printRest(entry, options))
}

export const { cancelWaiting, countAsWhole, printTest } = spooler

/** Run now. Resolves with the printer's reply. */
export function sendCommand(
  bytes: Uint8Array,
  options?: SendOptions,
): Promise<Uint8Array> {
  const [command] = customSegments(bytes, useSettings.getState().paperWidthDots)
  return printerQueue.enqueueBrief(
    (printer) => runCommand(command, printer()),
    options,
  )
}

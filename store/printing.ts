import { randomUUID } from "expo-crypto"

import type { Setup } from "@/lib/escpos/encoder"
import {
  type HistoryEntry,
  reprintOf,
  restOf,
} from "@/lib/sending/history-entry"
import { runCommand } from "@/lib/sending/run-command"
import { createSpooler, type Spooler } from "@/lib/sending/spooler"
import type { JobSource } from "@/lib/slip/document"
import type { Content } from "@/lib/slip/slip"
import { clock } from "@/services/clock"
import { loadJobBuilder } from "@/services/job-builder"
import { useActivity } from "@/store/activity"
import { saveEntry } from "@/store/history"
import { currentSetup, newSlip } from "@/store/new-slip"
import { station } from "@/store/printer"
import { useSettings } from "@/store/settings"
import { takeSlipNumber } from "@/store/slip-numbers"

export const spooler: Spooler = createSpooler({
  station,
  clock,
  saveEntry,
  builder: loadJobBuilder,
  setup: currentSetup,
  takeNumber: takeSlipNumber,
  newId: randomUUID,
  waitsBetweenCopies: () => useSettings.getState().waitBetweenCopies,
  onProgress: (progress) => useActivity.setState({ progress }),
})

export function printContent(content: Content): Promise<HistoryEntry> {
  return spooler.print(() => newSlip(content))
}

export function printAgain(entry: HistoryEntry): Promise<HistoryEntry> {
  return spooler.print(() => reprintOf(entry))
}

/** From here on the rest belongs to the new entry, and is offered only there. */
export async function printRest(entry: HistoryEntry): Promise<HistoryEntry> {
  await station.record(saveEntry({ ...entry, restTaken: true }))
  return spooler.print(() => restOf(entry))
}

/** Writes no entry, and sends no after-job commands. */
export function printTest(
  sourceFor: (setup: Setup) => JobSource,
): Promise<void> {
  return spooler.printTest(async ({ build }, setup) => ({
    ...(await build(sourceFor(setup), setup)),
    afterJob: [],
  }))
}

export function sendCommand(
  bytes: Uint8Array,
  expectsReply: boolean,
): Promise<Uint8Array> {
  return runCommand(
    station,
    bytes,
    () => useSettings.getState().pace,
    expectsReply,
  )
}

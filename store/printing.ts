import { randomUUID } from "expo-crypto"

import {
  composeSetup,
  composeSlip,
  reprintOf,
  restOf,
  withNumber,
} from "@/lib/compose"
import { deviceMoment } from "@/lib/dates"
import { runCommand } from "@/lib/link/run-command"
import { createSpooler, type Spooler } from "@/lib/link/spooler"
import type { Content, Setup, Slip } from "@/lib/print/slip"
import { testSlipJob, type TestSlipWords } from "@/lib/print/test-slip"
import type { HistoryEntry } from "@/lib/types"
import { clock } from "@/services/clock"
import { loadPress } from "@/services/press"
import { useActivity } from "@/store/activity"
import { useCommands } from "@/store/commands"
import { saveEntry } from "@/store/history"
import { currentLanguage } from "@/store/language"
import { station } from "@/store/printer"
import { takeSlipNumber, useSettings } from "@/store/settings"

export function currentSetup(): Setup {
  return composeSetup(useSettings.getState(), useCommands.getState().commands)
}

function newSlip(content: Content): Slip {
  return composeSlip(
    content,
    useSettings.getState(),
    deviceMoment(),
    currentLanguage(),
  )
}

/** The slip as it would print now. It shows the next number without taking it. */
export function sampleSlip(content: Content): Slip {
  return withNumber(newSlip(content), useSettings.getState().nextSlipNumber)
}

export const spooler: Spooler = createSpooler({
  station,
  clock,
  saveEntry,
  press: loadPress,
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

/** One copy, with no after-job commands. */
export function printSample(content: Content): Promise<void> {
  return spooler.printTest(async (press, setup) => {
    const slip = sampleSlip(content)
    const job = (await press.prepare(slip, setup)).print(reprintOf(slip))
    return { ...job, copies: 1 }
  })
}

export function printTestSlip(words: TestSlipWords): Promise<void> {
  return spooler.printTest(async (press, setup) =>
    testSlipJob(setup, words, press.typesetter),
  )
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

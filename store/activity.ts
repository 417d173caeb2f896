import { create } from "zustand"

import type { ConnectionState } from "@/lib/sending/connection"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { Printer } from "@/lib/sending/printer"
import type { Progress } from "@/lib/sending/progress"
import { createRecorder, type Recorder } from "@/lib/sending/storage-wait"
import { clock } from "@/services/clock"

type Activity = {
  connection: ConnectionState
  lastPrinter: Printer | null
  progress: Progress | null
  /** The entries whose turn has not come. */
  waiting: HistoryEntry[]
  paper: "enough" | "low" | "lowAndMentioned"
  /** Counts the writes that failed behind a print, which went on without them. */
  storageFaults: number
}

/** What the printer is doing now. */
export const useActivity = create<Activity>(() => ({
  connection: { status: "disconnected" },
  lastPrinter: null,
  progress: null,
  waiting: [],
  paper: "enough",
  storageFaults: 0,
}))

/** The entries that are printing or waiting. */
export function entriesUnderWay({
  progress,
  waiting,
}: Activity): HistoryEntry[] {
  return progress?.entry ? [progress.entry, ...waiting] : waiting
}

/** Holds from one job to the next, too. */
export function hasJobs({ progress, waiting }: Activity): boolean {
  return progress !== null || waiting.length > 0
}

export function noteStorageFault(): void {
  useActivity.setState(({ storageFaults }) => ({
    storageFaults: storageFaults + 1,
  }))
}

export const record: Recorder = createRecorder(clock, noteStorageFault)

export function notePaperLevel(isLow: boolean): void {
  const wasLow = useActivity.getState().paper !== "enough"
  if (isLow !== wasLow)
    useActivity.setState({ paper: isLow ? "low" : "enough" })
}

/** True once for each roll that runs low. */
export function shouldMentionLowPaper(): boolean {
  if (useActivity.getState().paper !== "low") return false
  useActivity.setState({ paper: "lowAndMentioned" })
  return true
}

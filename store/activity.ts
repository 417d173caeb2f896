import { create } from "zustand"

import type { ConnectionState } from "@/lib/sending/connection"
import type { Printer } from "@/lib/sending/printer"
import type { Progress } from "@/lib/sending/spooler"

type Activity = {
  connection: ConnectionState
  lastPrinter: Printer | null
  progress: Progress | null
  /** Counts the writes that failed behind a print, which went on without them. */
  storageFaults: number
}

/** What the printer is doing now. */
export const useActivity = create<Activity>(() => ({
  connection: { status: "disconnected" },
  lastPrinter: null,
  progress: null,
  storageFaults: 0,
}))

export function noteStorageFault(): void {
  useActivity.setState(({ storageFaults }) => ({
    storageFaults: storageFaults + 1,
  }))
}

import { Keyboard } from "react-native"
import { create } from "zustand"

import { navigation } from "@/app/routes"
import { createDoubleTapCheck } from "@/lib/double-tap"
import { clock } from "@/services/clock"
import { printerQueue } from "@/store/printer"

/** The names of the jobs that are waiting for a printer or being sent. */
export const useUnderWay = create<{ names: string[] }>(() => ({ names: [] }))

/** A short slip can be out before the second tap of a double tap comes. */
const isDoubleTap = createDoubleTapCheck()

let resumeWaiting: ((hasPrinter: boolean) => void)[] = []

/** The picker calls this as it closes. Without a printer, waiting jobs are dropped. */
export function leavePicker(hasPrinter: boolean): void {
  const waiting = resumeWaiting
  resumeWaiting = []
  for (const resume of waiting) resume(hasPrinter)
}

async function obtainPrinter(): Promise<boolean> {
  if (await printerQueue.isReady()) return true
  navigation.navigate("PrinterPicker")
  return new Promise((resume) => resumeWaiting.push(resume))
}

/**
 * Runs `job` once a printer is connected, by way of the picker if none is.
 * Does nothing while a job of the same name is under way, or on a double tap.
 */
export async function withPrinter(
  name: string,
  job: () => Promise<void>,
): Promise<void> {
  if (useUnderWay.getState().names.includes(name)) return
  if (isDoubleTap(name, clock.now())) return
  Keyboard.dismiss()
  useUnderWay.setState(({ names }) => ({ names: [...names, name] }))
  try {
    if (await obtainPrinter()) await job()
  } finally {
    useUnderWay.setState(({ names }) => ({
      names: names.filter((other) => other !== name),
    }))
  }
}

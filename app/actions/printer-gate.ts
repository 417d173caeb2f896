import { Keyboard } from "react-native"
import { create } from "zustand"

import { navigation } from "@/app/routes"
import { createDoubleTapCheck } from "@/lib/double-tap"
import { clock } from "@/services/clock"
import { useActivity } from "@/store/activity"

/** The names of the jobs that are waiting for a printer or being sent. */
export const useUnderWay = create<{ names: string[] }>(() => ({ names: [] }))

/** What resumes each job that waits in the picker, in the order of the taps. */
const useWaiting = create<{ jobs: ((hasPrinter: boolean) => void)[] }>(() => ({
  jobs: [],
}))

/** A short slip can be out before the second tap of a double tap comes. */
const isDoubleTap = createDoubleTapCheck()

export function useIsJobWaiting(): boolean {
  return useWaiting(({ jobs }) => jobs.length > 0)
}

/** The picker calls this once. Without a printer, the waiting jobs are dropped. */
export function leavePicker(hasPrinter: boolean): void {
  const { jobs } = useWaiting.getState()
  useWaiting.setState({ jobs: [] })
  for (const resume of jobs) resume(hasPrinter)
}

async function obtainPrinter(): Promise<boolean> {
  const isFirst = useWaiting.getState().jobs.length === 0
  if (isFirst && useActivity.getState().connection.status === "connected")
    return true
  navigation.navigate("PrinterPicker")
  return new Promise((resume) =>
    useWaiting.setState(({ jobs }) => ({ jobs: [...jobs, resume] })),
  )
}

/**
 * Runs `job` once a printer is connected, by way of the picker if none is. Jobs
 * start in the order of the calls, also while another is printing. Does nothing
 * while a job of the same name is under way, or on a double tap.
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

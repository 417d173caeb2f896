import { type Clock, within } from "@/lib/clock"
import { failingAs } from "@/lib/failure"

const RECORD_WAIT_MS = 1500
const REQUIRED_WAIT_MS = 5000

/** Waits a little for a write, and resolves with whether it has landed. */
export type Recorder = (write: Promise<void>) => Promise<boolean>

/**
 * For writes that printing goes on without, whatever comes of them. One that is
 * only slow is no fault to tell the user of.
 */
export function createRecorder(clock: Clock, onFault: () => void): Recorder {
  return (write) => {
    requireStored(clock, write).catch(onFault)
    return within(clock, RECORD_WAIT_MS, "storage", write).then(
      () => true,
      () => false,
    )
  }
}

/** For what a slip depends on: its printer's profile, and its number. */
export function requireStored<T>(clock: Clock, work: Promise<T>): Promise<T> {
  return failingAs("storage", () =>
    within(clock, REQUIRED_WAIT_MS, "storage", work),
  )
}

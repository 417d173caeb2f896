import { type Clock, within, yieldingEvery } from "@/lib/clock"
import type { Setup } from "@/lib/escpos/encoder"
import { codeOf, failingAs, Failure } from "@/lib/failure"
import type { HistoryEntry } from "@/lib/sending/history-entry"
import { sendJob } from "@/lib/sending/send-job"
import {
  type Attended,
  required,
  type Station,
  STORAGE_WAIT_MS,
} from "@/lib/sending/station"
import { withNumber } from "@/lib/slip/compose"
import { usesField } from "@/lib/slip/default-text"
import type { Job } from "@/lib/slip/job"
import type { JobBuilder } from "@/lib/slip/job-builder"
import type { Slip } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"

const DRAWING_SLICE_MS = 100

export type Progress = {
  /** Null for a test print. */
  entry: HistoryEntry | null
  copy: number
  copies: number
  percent: number
  /** Waiting for a tap before the next copy. */
  isPaused: boolean
}

export type SpoolerPorts = {
  station: Station
  clock: Clock
  builder(): Promise<JobBuilder>
  setup(): Setup
  waitsBetweenCopies(): boolean
  /** Resolves only once the number can never be given out again. */
  takeNumber(): Promise<number>
  /** Writes must land in the order of the calls. */
  saveEntry(entry: HistoryEntry): Promise<void>
  newId(): string
  onProgress(progress: Progress | null): void
}

/** Takes a print from the tap to its history entry. Never retries. */
export type Spooler = {
  /** `compose` is called when the job's turn comes. Failure is in the entry. */
  print(compose: () => Slip): Promise<HistoryEntry>
  /** Takes no number and writes no entry. */
  printTest(
    makeJob: (builder: JobBuilder, setup: Setup) => Promise<Job>,
  ): Promise<void>
  cancel(): void
  proceed(): void
}

export function createSpooler(ports: SpoolerPorts): Spooler {
  const { station, clock } = ports
  let cancelling = new AbortController()
  let proceed = (): void => {}
  let progress: Progress

  function report(change: Partial<Progress>): void {
    const keys = Object.keys(change) as (keyof Progress)[]
    if (keys.every((key) => progress[key] === change[key])) return
    ports.onProgress((progress = { ...progress, ...change }))
  }

  async function track<T>(
    entry: HistoryEntry | null,
    work: () => Promise<T>,
  ): Promise<T> {
    cancelling = new AbortController()
    progress = {
      entry,
      copy: 1,
      copies: entry?.copies ?? 1,
      percent: 0,
      isPaused: false,
    }
    ports.onProgress(progress)
    try {
      return await work()
    } finally {
      ports.onProgress(null)
    }
  }

  async function waitForTap({ channel, lost }: Attended): Promise<void> {
    if (!ports.waitsBetweenCopies() || cancelling.signal.aborted) return
    // Asked any sooner, the user would tear a copy that is still coming out.
    await channel.drain()
    if (lost.aborted || cancelling.signal.aborted) return
    report({ isPaused: true })
    await new Promise<void>((resolve) => {
      proceed = resolve
      lost.addEventListener("abort", proceed)
    })
    lost.removeEventListener("abort", proceed)
    report({ isPaused: false })
  }

  async function makeReady(session: Attended, { pace }: Setup): Promise<void> {
    await session.clear(pace)
    await session.requireNoFault(pace)
    if (cancelling.signal.aborted) throw new Failure("cancelled")
  }

  async function send(
    job: Job,
    session: Attended,
    { pace }: Setup,
    onCopySent: (copiesSent: number) => void,
  ): Promise<void> {
    const stopCleanly = async (): Promise<void> => {
      if (!session.lost.aborted) await session.setNeedsClearing(false)
    }
    await session.setNeedsClearing(true)
    try {
      await sendJob(job, session, pace, {
        cancel: cancelling.signal,
        onProgress: (copy, share) =>
          report({ copy, percent: Math.floor(share * 100) }),
        onCopySent,
        betweenCopies: () => waitForTap(session),
      })
    } catch (error) {
      if (codeOf(error) === "cancelled") await stopCleanly()
      throw error
    }
    await stopCleanly()
  }

  function takeNumber(): Promise<number> {
    return failingAs("storage", () =>
      within(clock, STORAGE_WAIT_MS, "storage", ports.takeNumber()),
    )
  }

  async function attempt(
    entry: HistoryEntry,
    session: Attended,
  ): Promise<void> {
    const save = (): Promise<void> =>
      station.record(ports.saveEntry({ ...entry }))
    const setup = ports.setup()
    const yieldToScreen = yieldingEvery(
      clock,
      DRAWING_SLICE_MS,
      cancelling.signal,
    )
    const { build } = await ports.builder()
    await makeReady(session, setup)
    if (entry.options.number === null && usesField(entry.options, "no")) {
      entry.options = withNumber(entry, await takeNumber()).options
    }
    const built = await build(slipSource(entry), setup, yieldToScreen)
    const job = entry.options.isReprint ? { ...built, afterJob: [] } : built
    await save()
    await send(job, session, setup, (copiesSent) => {
      entry.copiesSent = copiesSent
      if (copiesSent < entry.copies || job.afterJob.length > 0) void save()
    })
  }

  function print(
    compose: () => Slip,
    session: Attended | null,
  ): Promise<HistoryEntry> {
    // This is how the entry stays if the app is killed halfway.
    const entry: HistoryEntry = {
      ...compose(),
      id: ports.newId(),
      status: "failed",
      error: "interrupted",
      copiesSent: 0,
      restTaken: false,
      printerName: session?.device.name ?? "",
      createdAt: new Date().toISOString(),
    }
    return track(entry, async () => {
      try {
        await attempt(entry, required(session))
        entry.status = "sent"
        entry.error = null
      } catch (error) {
        entry.error = codeOf(error)
      }
      await station.record(ports.saveEntry(entry))
      return entry
    })
  }

  return {
    print: (compose) => station.enqueue((session) => print(compose, session)),
    printTest: (makeJob) =>
      station.enqueue((session) =>
        track(null, async () => {
          const setup = ports.setup()
          const job = await makeJob(await ports.builder(), setup)
          await makeReady(required(session), setup)
          await send(job, required(session), setup, () => {})
        }),
      ),
    proceed: () => proceed(),
    cancel() {
      cancelling.abort()
      proceed()
    },
  }
}

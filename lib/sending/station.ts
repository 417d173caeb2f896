import { type Clock, within } from "@/lib/clock"
import { Failure } from "@/lib/failure"
import { createQueue } from "@/lib/queue"
import { createChannel } from "@/lib/sending/channel"
import {
  type ConnectionState,
  createConnection,
} from "@/lib/sending/connection"
import type { Device, PrinterLink } from "@/lib/sending/printer-link"
import {
  createSession,
  type PrinterNotes,
  type Session,
} from "@/lib/sending/session"
import type { Pace } from "@/lib/settings"

const AUTO_CONNECT_MS = 8000

/** Long enough to type a pairing code. */
const PICKED_CONNECT_MS = 60000

const RECORD_WAIT_MS = 1500

/** For storage that a slip depends on: its printer's profile, and its number. */
export const STORAGE_WAIT_MS = 5000

export type StationPorts = {
  link: PrinterLink
  clock: Clock
  pace(): Pace
  /** Saves the printer as the last one, and brings its profile into force. */
  adopt(device: Device): Promise<PrinterNotes>
  saveNotes(address: string, notes: PrinterNotes): Promise<void>
  onConnection(state: ConnectionState): void
  onStorageFault(): void
}

export type Attended = Session & { device: Device; lost: AbortSignal }

/** The connection, and the one queue through which all bytes go to it. */
export type Station = {
  /** Whether a printer is connected, once no attempt is under way. */
  isReady(): Promise<boolean>
  /** Switches printers once the queue is empty. Resolves with how it ended. */
  pick(device: Device): Promise<"connected" | "failed" | "replaced">
  release(): Promise<void>
  /** For launch and each return to the foreground: one silent attempt. */
  wake(lastPrinter: Device | null): Promise<void>
  /** Runs `task` in its turn. It gets null if no printer is connected by then. */
  enqueue<T>(task: (session: Attended | null) => Promise<T>): Promise<T>
  /** Waits a little for a write to storage. Printing goes on whatever comes of it. */
  record(write: Promise<void>): Promise<void>
}

export function createStation(ports: StationPorts): Station {
  const { link, clock } = ports
  const queue = createQueue()
  // Outlives a connection, in case storage did not take a change.
  const notesByAddress = new Map<string, PrinterNotes>()
  let opened: { state: ConnectionState; session: Promise<Attended> } | null =
    null
  let picks = 0

  const connection = createConnection(link, clock, (state) => {
    ports.onConnection(state)
    if (state.status === "connected") void queue(currentSession)
  })

  function record(write: Promise<void>): Promise<void> {
    return within(clock, RECORD_WAIT_MS, "storage", write).catch(
      ports.onStorageFault,
    )
  }

  async function open(device: Device, lost: AbortSignal): Promise<Attended> {
    const { address } = device
    const stored = await within(
      clock,
      STORAGE_WAIT_MS,
      "storage",
      ports.adopt(device),
    ).catch(() => {
      ports.onStorageFault()
      return { needsClearing: true, statusReplies: null }
    })
    const notes = notesByAddress.get(address) ?? stored
    notesByAddress.set(address, notes)

    const channel = createChannel(
      { link, address, lost, onBroken: connection.disconnect },
      clock,
    )
    const session = createSession(channel, notes, () =>
      record(ports.saveNotes(address, notes)),
    )
    lost.addEventListener("abort", session.doubt)
    // A greeting fails only by losing the link, which the next send reports.
    await session.greet(ports.pace()).catch(() => {})
    return { ...session, device, lost }
  }

  async function currentSession(): Promise<Attended | null> {
    const state = connection.state()
    if (state.status !== "connected") return null
    if (opened?.state !== state)
      opened = { state, session: open(state.device, state.lost) }
    return opened.session
  }

  function afterPrinting(change: () => void): Promise<void> {
    return queue(async () => {
      await (await currentSession())?.channel.drain()
      change()
    })
  }

  return {
    record,
    isReady: async () => (await connection.settled()).status === "connected",
    release() {
      picks++
      return afterPrinting(connection.disconnect)
    },
    async pick(device) {
      const turn = ++picks
      await afterPrinting(() => {
        if (turn === picks) connection.connect(device, PICKED_CONNECT_MS)
      })
      const state = await connection.settled()
      if (turn !== picks) return "replaced"
      return state.status === "connected" ? "connected" : "failed"
    },
    async wake(lastPrinter) {
      if (connection.state().status === "connected") await connection.verify()
      if (lastPrinter && connection.state().status === "disconnected") {
        connection.connect(lastPrinter, AUTO_CONNECT_MS)
      }
    },
    enqueue: (task) =>
      queue(async () => {
        await connection.settled()
        return task(await currentSession())
      }),
  }
}

export function required(session: Attended | null): Attended {
  if (!session) throw new Failure("disconnected")
  return session
}

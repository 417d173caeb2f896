import type { Clock } from "@/lib/clock"
import type { Fault } from "@/lib/escpos/status"
import { Failure } from "@/lib/failure"
import { loadOnce } from "@/lib/once"
import { createQueue } from "@/lib/queue"
import { assumeCutOff } from "@/lib/sending/clearing"
import {
  type ConnectedPrinter,
  connectPrinter,
} from "@/lib/sending/connected-printer"
import {
  type ConnectionState,
  createConnection,
} from "@/lib/sending/connection"
import {
  createLearnedStore,
  type Learned,
  type LearnedStore,
  NOTHING_LEARNED,
} from "@/lib/sending/learned"
import type { Port } from "@/lib/sending/pacing/socket"
import type { Device, PrinterLink } from "@/lib/sending/printer-link"
import { type Recorder, requireStored } from "@/lib/sending/storage-wait"
import type { Pace } from "@/lib/settings"

const AUTO_CONNECT_MS = 8000

/** Long enough to type a pairing code. */
const PICKED_CONNECT_MS = 60000

export type PrinterQueuePorts = {
  link: PrinterLink
  clock: Clock
  pace(): Pace
  /** Saves the printer as the last one, and brings its profile into force. */
  adopt(device: Device): Promise<Learned>
  saveLearned(address: string, learned: Learned): Promise<void>
  record: Recorder
  onConnection(state: ConnectionState): void
  onPaperLevel(isLow: boolean): void
  onStorageFault(): void
}

export type SendOptions = {
  /** The user says that the printer does not have this fault. */
  despiteFault?: Fault
}

/** `printer` throws if none is connected by the task's turn. */
type Task<T> = (printer: () => ConnectedPrinter) => Promise<T>

/** The connection, and the one queue through which all bytes go to it. */
export type PrinterQueue = {
  /** Whether a printer is connected, once no attempt is under way. */
  isReady(): Promise<boolean>
  printerName(): string
  /** Switches printers once the queue is empty, and back if that fails. */
  pick(device: Device): Promise<"connected" | "failed" | "replaced">
  release(): Promise<void>
  /** For Clear all data: drops what was learned about every printer. */
  forgetPrinters(): void
  /** For launch and each return to the foreground: one silent attempt. */
  wake(lastPrinter: Device | null): Promise<void>
  enqueue<T>(task: Task<T>, options?: SendOptions): Promise<T>
  /** Takes its turn, or the first pause that comes before it. */
  enqueueBrief<T>(task: Task<T>, options?: SendOptions): Promise<T>
  /** For the task whose turn it is: lets brief ones run until `end` resolves. */
  pauseUntil(end: Promise<void>): Promise<void>
}

export function createPrinterQueue(ports: PrinterQueuePorts): PrinterQueue {
  const { link, clock, pace, onPaperLevel } = ports
  const queue = createQueue()
  const inPause = createQueue()
  // Outlives a connection, in case storage did not take a change.
  const learnedByAddress = new Map<string, LearnedStore>()
  const briefTasks = new Set<() => Promise<unknown>>()
  let opened: { state: ConnectionState; printer: Promise<ConnectedPrinter> }
  let lastOpenAt = clock.now()
  let despiteFault: Fault | null = null
  let isPaused = false
  let picks = 0
  /** The printer to go back to while picks fail. */
  let working: Device | null = null

  const connection = createConnection(link, clock, (state) => {
    ports.onConnection(state)
    if (state.status !== "connected") return
    state.lost.addEventListener("abort", () => (lastOpenAt = clock.now()))
    void queue(currentPrinter)
  })

  async function learnedAbout(device: Device): Promise<LearnedStore> {
    const { address } = device
    const stored = await requireStored(clock, ports.adopt(device)).catch(() => {
      ports.onStorageFault()
      return assumeCutOff(NOTHING_LEARNED)
    })
    const save = async (learned: Learned): Promise<void> =>
      void (await ports.record(ports.saveLearned(address, learned)))
    if (!learnedByAddress.has(address))
      learnedByAddress.set(address, createLearnedStore(stored, save))
    return learnedByAddress.get(address)!
  }

  async function open(
    device: Device,
    lost: AbortSignal,
  ): Promise<ConnectedPrinter> {
    const learned = await learnedAbout(device)
    const port: Port = {
      lost,
      write: (bytes) => link.write(device.address, bytes),
      onData: (listener) =>
        lost.aborted ? () => {} : link.onData(device.address, listener),
      close: () => void (lost.aborted || connection.disconnect()),
    }
    const context = { clock, learned, pace, lastOpenAt, onPaperLevel }
    const printer = connectPrinter(port, context)
    // The next task meets the same failure, and reports it.
    await printer.prepare().catch(() => {})
    return printer
  }

  async function currentPrinter(): Promise<ConnectedPrinter | null> {
    const state = connection.state()
    if (state.status !== "connected") return null
    if (opened?.state !== state)
      opened = { state, printer: open(state.device, state.lost) }
    return opened.printer
  }

  async function run<T>(task: Task<T>, options: SendOptions = {}): Promise<T> {
    await connection.settled()
    const printer = await currentPrinter()
    const before = despiteFault
    despiteFault = options.despiteFault ?? before
    printer?.status.overlook(despiteFault)
    try {
      return await task(() => {
        if (!printer) throw new Failure("disconnected")
        return printer
      })
    } finally {
      printer?.status.overlook((despiteFault = before))
    }
  }

  async function pick(device: Device): ReturnType<PrinterQueue["pick"]> {
    const turn = ++picks
    await queue(async () => {
      const state = connection.state()
      if (state.status === "connected") working = state.device
      if (turn === picks) connection.connect(device, PICKED_CONNECT_MS)
    })
    const { status } = await connection.settled()
    if (turn !== picks) return "replaced"
    if (status !== "connected" && working)
      connection.connect(working, AUTO_CONNECT_MS)
    working = null
    return status === "connected" ? "connected" : "failed"
  }

  return {
    pick,
    forgetPrinters: () => learnedByAddress.clear(),
    isReady: async () => (await connection.settled()).status === "connected",
    printerName() {
      const state = connection.state()
      return state.status === "disconnected" ? "" : state.device.name
    },
    release() {
      picks++
      return queue(async () => {
        working = null
        await connection.disconnect()
      })
    },
    async wake(lastPrinter) {
      if (connection.state().status === "connected") await connection.verify()
      if (lastPrinter && connection.state().status === "disconnected") {
        connection.connect(lastPrinter, AUTO_CONNECT_MS)
      }
    },
    enqueue: (task, options) => queue(() => run(task, options)),
    enqueueBrief: (task, options) =>
      new Promise((resolve, reject) => {
        const runOnce = loadOnce(() => {
          briefTasks.delete(runOnce)
          return run(task, options).then(resolve, reject)
        })
        briefTasks.add(runOnce)
        if (isPaused) void inPause(runOnce)
        void queue(runOnce)
      }),
    async pauseUntil(end) {
      isPaused = true
      for (const task of briefTasks) void inPause(task)
      await end
      isPaused = false
      await inPause(async () => {})
    },
  }
}

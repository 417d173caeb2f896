import { type Clock, within } from "@/lib/clock"
import type { Device, PrinterLink } from "@/lib/sending/printer-link"

export type ConnectionState =
  | { status: "disconnected" }
  | { status: "connecting"; device: Device }
  /** `lost` aborts when this connection ends, for whatever reason. */
  | { status: "connected"; device: Device; lost: AbortSignal }

/**
 * The one owner of the socket.
 *
 *     disconnected → connecting    connect()
 *     connecting   → connecting    connect(), to this or another printer
 *     connecting   → connected     the socket opens
 *     connecting   → disconnected  it fails, time is up, or disconnect()
 *     disconnected → connected     the wanted socket opens late
 *     connected    → connecting    connect() to another printer
 *     connected    → disconnected  it drops, verify() fails, or disconnect()
 */
export type Connection = {
  state(): ConnectionState
  /** The state once no attempt is under way. */
  settled(): Promise<ConnectionState>
  connect(device: Device, timeoutMs: number): void
  /** Takes effect at once, and resolves when the socket is closed. */
  disconnect(): Promise<void>
  /** Catches a drop whose event was missed while the app was paused. */
  verify(): Promise<void>
}

export function createConnection(
  link: PrinterLink,
  clock: Clock,
  onChange: (state: ConnectionState) => void,
): Connection {
  let state: ConnectionState = { status: "disconnected" }
  let leave = (): void => {}
  let waiting: ((state: ConnectionState) => void)[] = []
  let closing: Promise<void> = Promise.resolve()
  /** The printer whose socket is kept if it opens. Any other is closed. */
  let wanted: string | null = null

  function enter(next: ConnectionState, onLeave = (): void => {}): void {
    const leavePrevious = leave
    state = next
    leave = onLeave
    leavePrevious()
    onChange(next)
    if (next.status === "connecting") return
    const waiters = waiting
    waiting = []
    for (const resolve of waiters) resolve(next)
  }

  function isConnectedTo(address: string): boolean {
    return state.status === "connected" && state.device.address === address
  }

  function disconnect(): Promise<void> {
    wanted = null
    enter({ status: "disconnected" })
    return closing
  }

  async function verify(): Promise<void> {
    const before = state
    if (before.status !== "connected") return
    const isAlive = await link.isConnected(before.device.address)
    if (!isAlive && state === before) void disconnect()
  }

  function opened(device: Device): void {
    const { address } = device
    if (wanted !== address) return void link.disconnect(address)
    if (isConnectedTo(address)) return

    const ended = new AbortController()
    const stopListening = link.onDisconnect(address, disconnect)
    enter({ status: "connected", device, lost: ended.signal }, () => {
      stopListening()
      ended.abort()
      closing = link.disconnect(address)
    })
    // A socket can break before there is anyone to hear of it.
    void verify()
  }

  function connect(device: Device, timeoutMs: number): void {
    const { address } = device
    if (isConnectedTo(address)) return
    const left = new AbortController()
    wanted = address
    enter({ status: "connecting", device }, () => left.abort())
    const attempt = link.connect(address).then(() => opened(device))
    within(clock, timeoutMs, "connectFailed", attempt, left.signal).catch(
      () => {
        if (!left.signal.aborted) enter({ status: "disconnected" })
      },
    )
  }

  return {
    connect,
    disconnect,
    verify,
    state: () => state,
    settled: () =>
      state.status === "connecting"
        ? new Promise((resolve) => waiting.push(resolve))
        : Promise.resolve(state),
  }
}

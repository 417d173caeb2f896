export type Device = {
  name: string
  address: string
  /** Known only for a virtual printer. */
  paperWidthDots?: 384 | 576
}

export type Access = "ready" | "denied" | "off"

/** The radio. Its promises reject with a `Failure`. */
export type PrinterLink = {
  /** Asks for the permission only if `mayAsk`. */
  access(mayAsk: boolean): Promise<Access>
  /** Shows the system's prompt. A refusal is no error. */
  turnOn(): Promise<void>
  openPairingSettings(): Promise<void>
  showPermissionSettings(): Promise<void>
  list(): Promise<Device[]>
  scan(onFound: (device: Device) => void, stop: AbortSignal): Promise<void>
  /** Where the system has a chooser of its own. Null if the user takes none. */
  choose?(): Promise<Device | null>
  /** Has no time limit. A second call joins an attempt that is under way. */
  connect(address: string): Promise<void>
  isConnected(address: string): Promise<boolean>
  /** Never rejects. */
  disconnect(address: string): Promise<void>
  write(address: string, bytes: Uint8Array): Promise<void>
  /**
   * Hears what the printer sends over the connection that is open now. Returns
   * the function that stops listening.
   */
  onData(address: string, listener: (bytes: Uint8Array) => void): () => void
  /** Returns the function that stops listening. */
  onDisconnect(address: string, listener: () => void): () => void
}

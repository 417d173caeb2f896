// navigator.serial as the Web Serial specification describes it, over real streams.

const SERIAL_PORT_PROFILE = "00001101-0000-1000-8000-00805f9b34fb"

const refusal = (name: string) => Object.assign(new Error(name), { name })

export function createFakePort() {
  let isOpen = false
  let isLost = false
  let readable: ReadableStream | null = null
  let writable: WritableStream | null = null
  let replies: ReadableStreamDefaultController

  const port = {
    isOn: true,
    /** Writes wait, as they do while the printer's buffer is full. */
    isFull: false,
    received: [] as number[],
    isOpen: () => isOpen,
    reply: (bytes: number[]) => replies.enqueue(Uint8Array.from(bytes)),
    /** Only a NetworkError is fatal. After any other there is a new stream. */
    failRead(name: "NetworkError" | "BufferOverrunError") {
      isLost = name === "NetworkError"
      readable = null
      replies.error(refusal(name))
    },

    async open({ baudRate }) {
      if (!baudRate) throw new TypeError("baudRate is required")
      if (isOpen) throw refusal("InvalidStateError")
      if (!port.isOn) throw refusal("NetworkError")
      isOpen = true
    },
    async close() {
      if (!isOpen) throw refusal("InvalidStateError")
      if (readable?.locked || writable?.locked)
        throw new TypeError("Cannot cancel a locked stream")
      readable = writable = null
      isOpen = isLost = false
    },
    get readable() {
      if (!isOpen || isLost) return null
      return (readable ??= new ReadableStream({
        start: (controller) => void (replies = controller),
        cancel: () => void (readable = null),
      }))
    },
    get writable() {
      if (!isOpen) return null
      return (writable ??= new WritableStream({
        write(bytes, { signal }) {
          if (isLost) throw refusal("NetworkError")
          if (!port.isFull) return void port.received.push(...bytes)
          return new Promise((_, reject) =>
            signal.addEventListener("abort", () => reject(signal.reason)),
          )
        },
      }))
    },
  }
  return port
}

export function createFakeSerial() {
  const granted = new Set()
  const serial = {
    /** What the user takes in the browser's chooser. Null closes it. */
    next: null,
    getPorts: async () => [...granted],
    async requestPort({ filters }) {
      const lists = filters.some(
        (filter) => filter.bluetoothServiceClassId === SERIAL_PORT_PROFILE,
      )
      if (!lists || !serial.next) throw refusal("NotFoundError")
      granted.add(serial.next)
      return serial.next
    },
  }
  return serial
}

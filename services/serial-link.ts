/// <reference types="w3c-web-serial" />
import { failingAs, Failure } from "@/lib/failure"
import type { Device, PrinterLink } from "@/lib/sending/printer-link"
import { createLinkListeners } from "@/services/link-listeners"

const SERIAL_PORT_PROFILE = "00001101-0000-1000-8000-00805f9b34fb"

/** `open` requires one, though a Bluetooth port has no baud rate. */
const BAUD_RATE = 115200

const PREFIX = "serial:"

const ignore = (): void => {}

export const isSerialAddress = (address: string): boolean =>
  address.startsWith(PREFIX)

/** A browser has no permissions, radio or scan of its own to offer. */
export type SerialLink = Required<
  Omit<
    PrinterLink,
    | "access"
    | "turnOn"
    | "openPairingSettings"
    | "showPermissionSettings"
    | "scan"
  >
>

type Socket = {
  port: SerialPort
  writer: WritableStreamDefaultWriter<Uint8Array>
  reader?: ReadableStreamDefaultReader<Uint8Array>
}

/** Real printers that are paired with the computer, through Web Serial. */
export function createSerialLink(serial: Serial): SerialLink {
  const ports: SerialPort[] = []
  const sockets = new Map<string, Socket>()
  const attempts = new Map<string, Promise<void>>()
  const { emitData, emitDisconnect, onData, onDisconnect } =
    createLinkListeners()
  let closing: Promise<unknown> = Promise.resolve()

  /** A port has no name or address, so it is known by its place in the list. */
  function deviceOf(port: SerialPort): Device {
    if (!ports.includes(port)) ports.push(port)
    const number = ports.indexOf(port) + 1
    return { name: `Web Serial ${number}`, address: PREFIX + number }
  }

  const list = async (): Promise<Device[]> =>
    (await serial.getPorts()).map(deviceOf)

  /** A port will not close while either of its streams is locked. */
  async function close({ port, reader, writer }: Socket): Promise<void> {
    await Promise.allSettled([reader?.cancel(), writer.abort()])
    reader?.releaseLock()
    writer.releaseLock()
    await port.close().catch(ignore)
  }

  async function disconnect(address: string): Promise<void> {
    const socket = sockets.get(address)
    if (!socket) return
    sockets.delete(address)
    await (closing = Promise.all([closing, close(socket)]))
  }

  /** After an error that it survives, a port offers a new stream to read. */
  async function listen(address: string, socket: Socket): Promise<void> {
    const isOpen = (): boolean => sockets.get(address) === socket
    while (isOpen() && socket.port.readable) {
      socket.reader = socket.port.readable.getReader()
      const hasEnded = await readAll(address, socket.reader).then(
        () => true,
        () => false,
      )
      if (hasEnded) break
    }
    if (!isOpen()) return
    void disconnect(address)
    emitDisconnect(address)
  }

  async function readAll(
    address: string,
    reader: ReadableStreamDefaultReader<Uint8Array>,
  ): Promise<void> {
    for (;;) {
      const { value, done } = await reader.read()
      if (done) return
      emitData(address, value)
    }
  }

  async function open(address: string): Promise<void> {
    await list()
    await disconnect(address)
    await closing
    const port = ports.find((each) => deviceOf(each).address === address)
    if (!port) throw new Failure("connectFailed")
    await port.open({ baudRate: BAUD_RATE })
    const socket = { port, writer: port.writable!.getWriter() }
    sockets.set(address, socket)
    void listen(address, socket)
  }

  return {
    list,
    disconnect,
    async choose() {
      await list()
      const filters = [{ bluetoothServiceClassId: SERIAL_PORT_PROFILE }]
      return serial.requestPort({ filters }).then(deviceOf, (error: Error) => {
        if (error.name === "NotFoundError") return null
        throw new Failure("connectFailed", error)
      })
    },
    connect(address) {
      const attempt =
        attempts.get(address) ??
        failingAs("connectFailed", () => open(address)).finally(() =>
          attempts.delete(address),
        )
      attempts.set(address, attempt)
      return attempt
    },
    isConnected: async (address) => sockets.has(address),
    async write(address, bytes) {
      const socket = sockets.get(address)
      if (!socket) throw new Failure("disconnected")
      await failingAs("disconnected", () => socket.writer.write(bytes))
    },
    onData,
    onDisconnect,
  }
}

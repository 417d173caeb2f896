import { promisify } from "node:util"

import type { Port } from "@/lib/sending/pacing/socket"

/** Bluetooth and USB ports ignore it. A wired printer must be set to the same. */
const BAUD_RATE = 115200

/** Rejects with the system's reason, such as no such port or no permission. */
export async function openSerialPort(path: string): Promise<Port> {
  // Its native binary is loaded only by those who send to a port.
  const { SerialPort } = await import("serialport")
  const serial = new SerialPort({ path, baudRate: BAUD_RATE, autoOpen: false })
  const ended = new AbortController()
  for (const event of ["close", "error"]) serial.on(event, () => ended.abort())
  await promisify(serial.open.bind(serial))()

  return {
    lost: ended.signal,
    write: (bytes) =>
      new Promise((resolve, reject) =>
        serial.write(bytes, (error) => (error ? reject(error) : resolve())),
      ),
    onData(listener) {
      serial.on("data", listener)
      return () => void serial.off("data", listener)
    },
    close() {
      ended.abort()
      if (serial.isOpen) serial.close()
    },
  }
}

import { spawn } from "node:child_process"
import { once } from "node:events"

import type { VirtualPrinter } from "@/lib/emulator/virtual-printer"

/** Names the terminal on stderr, and relays its far end to stdin and stdout. */
const RELAY = `
import os, select, sys, tty
far, near = os.openpty()
tty.setraw(near)
print(os.ttyname(near), file=sys.stderr, flush=True)
while True:
    for source in select.select([0, far], [], [])[0]:
        data = os.read(source, 4096)
        if not data: sys.exit()
        os.write(far if source == 0 else 1, data)
`

/** A serial port with this printer at its other end. */
export async function serialPortTo(printer: VirtualPrinter) {
  const relay = spawn("python3", ["-c", RELAY])
  const [name] = await once(relay.stderr, "data")
  printer.open((bytes) => relay.stdin.write(bytes))
  relay.stdout.on("data", (bytes) => printer.write(Uint8Array.from(bytes)))
  return {
    path: String(name).trim(),
    unplug() {
      printer.close()
      relay.stdin.end()
    },
  }
}

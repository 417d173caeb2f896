import { sleep } from "@/lib/clock"
import { REFERENCE_PRINTERS } from "@/lib/emulator/model-printer"
import {
  createVirtualPrinter,
  type VirtualPrinter,
} from "@/lib/emulator/virtual-printer"
import { Failure } from "@/lib/failure"
import type { Device, PrinterLink } from "@/lib/sending/printer-link"
import { clock } from "@/services/clock"

const CONNECT_MS = 300
const SCAN_MS = 1500

export const VIRTUAL_DEVICES: Device[] = [
  { name: "Virtual 58 mm", address: "02:00:00:00:00:58", paperWidthDots: 384 },
  { name: "Virtual 80 mm", address: "02:00:00:00:00:80", paperWidthDots: 576 },
]

export const virtualPrinters: Record<string, VirtualPrinter> = {
  [VIRTUAL_DEVICES[0].address]: createVirtualPrinter(
    { ...REFERENCE_PRINTERS.cheap, widthDots: 384, hasCutter: false },
    clock,
  ),
  [VIRTUAL_DEVICES[1].address]: createVirtualPrinter(
    { ...REFERENCE_PRINTERS.good, widthDots: 576, hasCutter: true },
    clock,
  ),
}

const sockets = new Set<string>()
const drops = new EventTarget()

export function dropVirtualLink(address: string): void {
  if (sockets.delete(address)) drops.dispatchEvent(new Event(address))
}

function connected(address: string): VirtualPrinter {
  if (!sockets.has(address)) throw new Failure("disconnected")
  return virtualPrinters[address]
}

// A browser has no permission to ask for, no radio and no system settings.
const nothingToDo = async (): Promise<void> => {}

export const virtualLink: PrinterLink = {
  access: async () => "ready",
  turnOn: nothingToDo,
  openPairingSettings: nothingToDo,
  showPermissionSettings: nothingToDo,
  list: async () => VIRTUAL_DEVICES,
  scan: (_onFound, stop) => sleep(clock, SCAN_MS, stop),
  async connect(address) {
    await sleep(clock, CONNECT_MS)
    if (virtualPrinters[address].faults().isOff)
      throw new Failure("connectFailed")
    sockets.add(address)
  },
  isConnected: async (address) => sockets.has(address),
  disconnect: async (address) => void sockets.delete(address),
  write: async (address, bytes) => connected(address).write(bytes),
  read: async (address) => connected(address).read(),
  onDisconnect(address, listener) {
    drops.addEventListener(address, listener)
    return () => drops.removeEventListener(address, listener)
  },
}

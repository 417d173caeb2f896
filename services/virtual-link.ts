import { sleep } from "@/lib/clock"
import { CHEAP, GOOD } from "@/lib/emulator/model"
import {
  createVirtualPrinter,
  type VirtualPrinter,
} from "@/lib/emulator/virtual-printer"
import { Failure } from "@/lib/failure"
import type { Device, PrinterLink } from "@/lib/sending/printer-link"
import { clock } from "@/services/clock"
import { createLinkListeners } from "@/services/link-listeners"

const CONNECT_MS = 300
const SCAN_MS = 1500

/** Older paper is torn off once this much has come out. */
const ROLL_BYTES = 2_000_000

export const VIRTUAL_DEVICES: Required<Device>[] = [
  { name: "Virtual 58 mm", address: "02:00:00:00:00:58", paperWidthDots: 384 },
  { name: "Virtual 80 mm", address: "02:00:00:00:00:80", paperWidthDots: 576 },
  {
    name: "Virtual ESC * printer",
    address: "02:00:00:00:00:33",
    paperWidthDots: 384,
  },
]

export const virtualPrinters: Record<string, VirtualPrinter> = {
  [VIRTUAL_DEVICES[0].address]: createVirtualPrinter(CHEAP, clock),
  [VIRTUAL_DEVICES[1].address]: createVirtualPrinter(GOOD, clock),
  [VIRTUAL_DEVICES[2].address]: createVirtualPrinter(
    { ...CHEAP, knowsRaster: false },
    clock,
  ),
}

const sockets = new Set<string>()
const { emitData, emitDisconnect, onData, onDisconnect } = createLinkListeners()

function close(address: string): boolean {
  virtualPrinters[address].close()
  return sockets.delete(address)
}

export function dropVirtualLink(address: string): void {
  if (close(address)) emitDisconnect(address)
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
    virtualPrinters[address].open((bytes) => emitData(address, bytes))
  },
  isConnected: async (address) => sockets.has(address),
  disconnect: async (address) => void close(address),
  async write(address, bytes) {
    if (!sockets.has(address)) throw new Failure("disconnected")
    const printer = virtualPrinters[address]
    const startsSlip = bytes[0] === 0x1b && bytes[1] === 0x40
    if (startsSlip && printer.receivedCount() > ROLL_BYTES) printer.tearOff()
    await printer.write(bytes)
  },
  onData,
  onDisconnect,
}

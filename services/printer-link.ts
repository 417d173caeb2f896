import type { PrinterLink } from "@/lib/sending/printer-link"
import { createBluetoothLink } from "@/services/bluetooth-link"
import { clock } from "@/services/clock"
import { storedSocketKinds } from "@/services/storage/socket-kinds"

export const printerLink: PrinterLink = createBluetoothLink(
  clock,
  storedSocketKinds,
)

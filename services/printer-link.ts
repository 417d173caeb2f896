import type { PrinterLink } from "@/lib/sending/printer-link"
import { createBluetoothLink } from "@/services/bluetooth-link"
import { clock } from "@/services/clock"

export const printerLink: PrinterLink = createBluetoothLink(clock)

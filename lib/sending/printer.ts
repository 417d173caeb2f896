import type { PrinterNotes } from "@/lib/sending/pacing/notes"
import type { Device } from "@/lib/sending/printer-link"
import type { Profile } from "@/lib/settings"

export type Printer = Pick<Device, "name" | "address"> & {
  id: string
  lastConnectedAt: string
  isLast: boolean
  notes: PrinterNotes
  /** As storage format 1 kept it. One in the settings is newer. */
  profile: Profile | null
}

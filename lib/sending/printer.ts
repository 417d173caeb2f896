import type { Device } from "@/lib/sending/printer-link"
import type { PrinterNotes } from "@/lib/sending/session"
import type { Profile } from "@/lib/settings"

export type Printer = Pick<Device, "name" | "address"> &
  PrinterNotes & {
    id: string
    lastConnectedAt: string
    isLast: boolean
    /** As it was when another printer took over. */
    profile: Profile | null
  }

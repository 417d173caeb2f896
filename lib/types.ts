import type { Device } from "@/lib/link/printer-link"
import type { PrinterNotes } from "@/lib/link/session"
import type { FailureCode } from "@/lib/print/failure"
import type { Slip } from "@/lib/print/slip"
import type { Profile } from "@/lib/settings"

export type Printer = Pick<Device, "name" | "address"> &
  PrinterNotes & {
    id: string
    lastConnectedAt: string
    isLast: boolean
    /** As it was when another printer took over. */
    profile: Profile | null
  }

export type SavedText = {
  id: string
  title: string
  body: string
  createdAt: string
  updatedAt: string
}

export const ATTACHMENTS = ["none", "beforeCopy", "afterJob"] as const
export type Attachment = (typeof ATTACHMENTS)[number]

export type CustomCommand = {
  id: string
  name: string
  value: string
  pinned: boolean
  attachment: Attachment
  createdAt: string
}

export type HistoryEntry = Slip & {
  id: string
  status: "sent" | "failed"
  error: FailureCode | null
  copiesSent: number
  /** The copies that were not sent have since been handed to a new job. */
  restTaken: boolean
  printerName: string
  createdAt: string
}

export type Entitlement = {
  isPaid: boolean
  productId: string
  purchaseToken: string
  verifiedAt: string
}

import type { Learned } from "@/lib/sending/learned"
import type { Device } from "@/lib/sending/printer-link"
import type { Profile } from "@/lib/settings"

/** All that is stored about one printer. */
export type Printer = Pick<Device, "name" | "address"> & {
  id: string
  lastConnectedAt: string
  isLast: boolean
  /** Its own settings. Null until it has been connected. */
  profile: Profile | null
  learned: Learned
  socketKind: "secure" | "insecure"
}

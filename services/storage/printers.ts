import { randomUUID } from "expo-crypto"

import type { Printer } from "@/lib/sending/printer"
import type { Device } from "@/lib/sending/printer-link"
import type { PrinterNotes } from "@/lib/sending/session"
import { DEFAULT_PROFILE, type Profile, profileSchema } from "@/lib/settings"
import { withValidFields } from "@/lib/valid-fields"
import { execute, query } from "@/services/storage/database"

type Row = Omit<Printer, "isLast" | "needsClearing" | "profile"> & {
  isLast: number
  needsClearing: number
  profile: string | null
}

export async function readLastPrinter(): Promise<Printer | null> {
  const [row] = await query<Row>("SELECT * FROM printers WHERE isLast")
  if (!row) return null
  return {
    ...row,
    isLast: true,
    needsClearing: row.needsClearing === 1,
    profile: row.profile
      ? withValidFields(profileSchema, JSON.parse(row.profile), DEFAULT_PROFILE)
      : null,
  }
}

export async function putLastPrinter({
  name,
  address,
}: Device): Promise<Printer> {
  await execute(
    `INSERT INTO printers (id, name, address, lastConnectedAt, isLast) VALUES (?, ?, ?, ?, 0)
     ON CONFLICT (address) DO UPDATE
     SET name = excluded.name, lastConnectedAt = excluded.lastConnectedAt`,
    ...[randomUUID(), name, address, new Date().toISOString()],
  )
  await execute("UPDATE printers SET isLast = (address = ?)", address)
  return (await readLastPrinter())!
}

export async function putProfile(
  address: string,
  profile: Profile,
): Promise<void> {
  await execute(
    "UPDATE printers SET profile = ? WHERE address = ?",
    JSON.stringify(profile),
    address,
  )
}

export async function putNotes(
  address: string,
  notes: PrinterNotes,
): Promise<void> {
  await execute(
    "UPDATE printers SET needsClearing = ?, statusReplies = ? WHERE address = ?",
    ...[notes.needsClearing, notes.statusReplies, address],
  )
}

import { randomUUID } from "expo-crypto"

import type { PrinterNotes } from "@/lib/sending/pacing/notes"
import type { Printer } from "@/lib/sending/printer"
import type { Device } from "@/lib/sending/printer-link"
import { DEFAULT_PROFILE, profileSchema } from "@/lib/settings"
import { withValidFields } from "@/lib/valid-fields"
import { execute, query } from "@/services/storage/database"

type Row = Pick<Printer, "id" | "name" | "address" | "lastConnectedAt"> &
  Pick<PrinterNotes, "statusReplies" | "falseFault" | "missingBytes"> &
  Record<"isLast" | "trustsMarks" | "needsClearing" | "needsFeed", number> & {
    profileJson: string | null
  }

async function readWhere(
  condition: string,
  ...values: string[]
): Promise<Printer | null> {
  const [row] = await query<Row>(
    `SELECT *, iif(json_valid(profile), profile, NULL) AS profileJson
     FROM printers WHERE ${condition}`,
    ...values,
  )
  if (!row) return null
  const { id, name, address, lastConnectedAt, statusReplies, falseFault } = row
  return {
    ...{ id, name, address, lastConnectedAt, isLast: row.isLast === 1 },
    notes: {
      statusReplies,
      falseFault,
      trustsMarks: row.trustsMarks === 1,
      needsClearing: row.needsClearing === 1,
      missingBytes: row.missingBytes,
      needsFeed: row.needsFeed === 1,
    },
    profile: row.profileJson
      ? withValidFields(
          profileSchema,
          JSON.parse(row.profileJson),
          DEFAULT_PROFILE,
        )
      : null,
  }
}

export function readLastPrinter(): Promise<Printer | null> {
  return readWhere("isLast")
}

export function readPrinter(address: string): Promise<Printer | null> {
  return readWhere("address = ?", address)
}

export async function putLastPrinter({ name, address }: Device): Promise<void> {
  await execute(
    `INSERT INTO printers (id, name, address, lastConnectedAt, isLast) VALUES (?, ?, ?, ?, 0)
     ON CONFLICT (address) DO UPDATE
     SET name = excluded.name, lastConnectedAt = excluded.lastConnectedAt`,
    ...[randomUUID(), name, address, new Date().toISOString()],
  )
  await execute("UPDATE printers SET isLast = (address = ?)", address)
}

export async function putNotes(
  address: string,
  notes: PrinterNotes,
): Promise<void> {
  const columns = Object.keys(notes).map((column) => `${column} = ?`)
  await execute(
    `UPDATE printers SET ${columns} WHERE address = ?`,
    ...[...Object.values(notes), address],
  )
}

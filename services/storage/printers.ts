import { randomUUID } from "expo-crypto"

import {
  type Learned,
  learnedSchema,
  NOTHING_LEARNED,
} from "@/lib/sending/learned"
import type { Printer } from "@/lib/sending/printer"
import type { Device } from "@/lib/sending/printer-link"
import { type Profile, profileIn } from "@/lib/settings"
import { parseJson, withValidFields } from "@/lib/valid-fields"
import { execute, query } from "@/services/storage/database"

type Field = "profile" | "learned" | "socketKind"

type Row = Pick<Printer, "id" | "name" | "address" | "lastConnectedAt"> &
  Record<Field, string | null> & { isLast: number }

async function readWhere(
  condition: string,
  ...values: string[]
): Promise<Printer | null> {
  const [row] = await query<Row>(
    `SELECT * FROM printers WHERE ${condition}`,
    ...values,
  )
  if (!row) return null
  return {
    ...row,
    isLast: row.isLast === 1,
    profile: row.profile === null ? null : profileIn(parseJson(row.profile)),
    learned: withValidFields(
      learnedSchema,
      parseJson(row.learned),
      NOTHING_LEARNED,
    ),
    socketKind: row.socketKind === "insecure" ? "insecure" : "secure",
  }
}

export function readLastPrinter(): Promise<Printer | null> {
  return readWhere("isLast")
}

export function readPrinter(address: string): Promise<Printer | null> {
  return readWhere("address = ?", address)
}

/** `firstProfile` is stored only for a printer that has none. */
export async function putLastPrinter(
  { name, address }: Device,
  firstProfile: Profile,
): Promise<void> {
  const now = new Date().toISOString()
  await execute(
    `INSERT INTO printers (id, name, address, lastConnectedAt, isLast, profile)
     VALUES (?, ?, ?, ?, 0, ?)
     ON CONFLICT (address) DO UPDATE
     SET name = excluded.name, lastConnectedAt = excluded.lastConnectedAt,
       profile = coalesce(profile, excluded.profile)`,
    randomUUID(),
    name,
    address,
    now,
    JSON.stringify(firstProfile),
  )
  await execute("UPDATE printers SET isLast = (address = ?)", address)
}

/** Adds the printer's row if there is none yet. */
export async function putPrinterField(
  address: string,
  field: Field,
  value: string,
): Promise<void> {
  await execute(
    `INSERT INTO printers (id, name, address, lastConnectedAt, isLast, ${field})
     VALUES (?, ?, ?, '', 0, ?)
     ON CONFLICT (address) DO UPDATE SET ${field} = excluded.${field}`,
    randomUUID(),
    address,
    address,
    value,
  )
}

export function putProfile(address: string, profile: Profile): Promise<void> {
  return putPrinterField(address, "profile", JSON.stringify(profile))
}

export function putLearned(address: string, learned: Learned): Promise<void> {
  return putPrinterField(address, "learned", JSON.stringify(learned))
}

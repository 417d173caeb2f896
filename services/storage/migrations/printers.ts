import { randomUUID } from "expo-crypto"
import type { SQLiteDatabase } from "expo-sqlite"

import { readValue } from "@/services/storage/values"

type Json = Record<string, unknown>

// `trustsMarks` is left behind: the test that set it also passed early marks.
const COLUMNS = `
  ALTER TABLE printers ADD COLUMN socketKind TEXT;
  ALTER TABLE printers ADD COLUMN learned TEXT;
  UPDATE printers SET learned = json_object(
    'statusReplies', statusReplies, 'falseFault', falseFault,
    'needsClearing', json(iif(needsClearing, 'true', 'false')),
    'needsFeed', json(iif(needsFeed, 'true', 'false')),
    'missingBytes', missingBytes);
  ALTER TABLE printers DROP COLUMN statusReplies;
  ALTER TABLE printers DROP COLUMN falseFault;
  ALTER TABLE printers DROP COLUMN needsClearing;
  ALTER TABLE printers DROP COLUMN needsFeed;
  ALTER TABLE printers DROP COLUMN missingBytes;
  ALTER TABLE printers DROP COLUMN trustsMarks;`

const PROFILE = ["paperWidthDots", "cutAtEnd", "codePage", "codeTable", "pace"]

const objectOf = (value: unknown): Json =>
  typeof value === "object" ? { ...value } : {}

/**
 * Copies profiles and socket kinds from AsyncStorage to their printers' rows. It
 * only reads those values, so it can start again if the app is killed.
 */
export async function PRINTERS(database: SQLiteDatabase): Promise<void> {
  const set = (address: string, column: string, value: string): unknown =>
    database.runAsync(
      `INSERT INTO printers (id, name, address, lastConnectedAt, isLast, ${column})
       VALUES (?, ?, ?, '', 0, ?)
       ON CONFLICT (address) DO UPDATE SET ${column} = excluded.${column}`,
      [randomUUID(), address, address, value],
    )

  await database.execAsync(COLUMNS)
  const settings = objectOf(await readValue("settings"))
  const profiles = objectOf(settings.otherProfiles)
  const last = await database.getFirstAsync<{ address: string }>(
    "SELECT address FROM printers WHERE isLast",
  )
  const current =
    typeof settings.profileOf === "string" ? settings.profileOf : last?.address
  if (current && Object.keys(settings).length > 0) profiles[current] = settings
  for (const [address, profile] of Object.entries(profiles))
    await set(address, "profile", JSON.stringify(objectOf(profile), PROFILE))

  const kinds = objectOf(await readValue("socketKinds"))
  for (const [address, kind] of Object.entries(kinds))
    await set(address, "socketKind", String(kind))
}

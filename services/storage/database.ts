import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
} from "expo-sqlite"

import { failingAs } from "@/lib/failure"
import { loadOnce } from "@/lib/once"
import { createQueue } from "@/lib/queue"
import { migrate, MIGRATIONS } from "@/services/storage/migrate"

const TABLES = [
  "printers",
  "savedTexts",
  "commands",
  "sales",
  "history",
] as const
type Table = (typeof TABLES)[number]

const open = loadOnce(async () => {
  const database = await openDatabaseAsync("quickslip.db")
  // Deleted bills are overwritten, and do not linger in the file.
  await database.execAsync("PRAGMA secure_delete = ON")
  // A search reads every saved text, and 2 MB of cache holds too few of them.
  await database.execAsync("PRAGMA cache_size = -16000")
  await migrate(database, MIGRATIONS)
  return database
})

// expo-sqlite runs calls side by side, so an earlier write could land last.
const inTurn = createQueue()

function withDatabase<T>(
  work: (database: SQLiteDatabase) => Promise<T>,
): Promise<T> {
  return inTurn(() => failingAs("storage", async () => work(await open())))
}

export function query<Row>(
  sql: string,
  ...values: SQLiteBindValue[]
): Promise<Row[]> {
  return withDatabase((database) => database.getAllAsync<Row>(sql, values))
}

/** Resolves with the number of rows changed. */
export function execute(
  sql: string,
  ...values: SQLiteBindValue[]
): Promise<number> {
  return withDatabase(
    async (database) => (await database.runAsync(sql, values)).changes,
  )
}

export type Statement = [sql: string, ...values: SQLiteBindValue[]]

/** Either all of them take effect, or none. */
export function executeTogether(statements: Statement[]): Promise<void> {
  return withDatabase((database) =>
    database.withTransactionAsync(async () => {
      for (const [sql, ...values] of statements)
        await database.runAsync(sql, values)
    }),
  )
}

/** Inserts the row, or replaces the one with its id. */
export function putStatement(
  table: Table,
  row: Record<string, SQLiteBindValue>,
): Statement {
  const columns = Object.keys(row)
  const placeholders = columns.map(() => "?")
  // expo-sqlite cuts a string off at a NUL, which never prints anyway.
  const values = Object.values(row).map((value) =>
    typeof value === "string" ? value.replaceAll("\0", "") : value,
  )
  return [
    `INSERT OR REPLACE INTO ${table} (${columns}) VALUES (${placeholders})`,
    ...values,
  ]
}

export async function put(
  table: Table,
  row: Record<string, SQLiteBindValue>,
): Promise<void> {
  await execute(...putStatement(table, row))
}

export async function remove(table: Table, id: string): Promise<void> {
  await execute(`DELETE FROM ${table} WHERE id = ?`, id)
}

export function emptyDatabase(): Promise<void> {
  return executeTogether(TABLES.map((table) => [`DELETE FROM ${table}`]))
}

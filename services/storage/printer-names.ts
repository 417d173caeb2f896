import { query } from "@/services/storage/database"

/** The name of each printer that has been used, by its address. */
export async function readPrinterNames(): Promise<Record<string, string>> {
  const rows = await query<{ address: string; name: string }>(
    "SELECT address, name FROM printers ORDER BY name, address",
  )
  return Object.fromEntries(rows.map(({ address, name }) => [address, name]))
}

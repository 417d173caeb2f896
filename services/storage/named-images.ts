import { query } from "@/services/storage/database"

export async function imagesInHistory(): Promise<string[]> {
  const rows = await query<{ imagePath: string }>(
    "SELECT DISTINCT imagePath FROM history WHERE imagePath IS NOT NULL",
  )
  return rows.map((row) => row.imagePath)
}

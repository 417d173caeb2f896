import { query } from "@/services/storage/database"

// Written as its index is, so that no entry has to be read.
const logosAt = (end: "top" | "bottom"): string => {
  const path = `json_extract(options, '$.${end}.picture')`
  return `SELECT DISTINCT ${path} FROM history WHERE json_valid(options) AND ${path} > ''`
}

/** Each entry's own picture, and those of its default texts. */
export async function imagesInHistory(): Promise<string[]> {
  const rows = await query<{ imagePath: string }>(
    `SELECT DISTINCT imagePath FROM history WHERE imagePath IS NOT NULL
     UNION ${logosAt("top")} UNION ${logosAt("bottom")}`,
  )
  return rows.map((row) => row.imagePath)
}

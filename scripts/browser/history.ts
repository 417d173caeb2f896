import type { Result } from "@/scripts/bench/result"
import type { AppPage } from "@/scripts/browser/app-page"
import { freshBill, TEN_LINES, WORDS } from "@/scripts/browser/inputs"
import {
  type Open,
  SETTLE_MS,
  sideBySide,
  timeUntil,
  type Trial,
} from "@/scripts/browser/side-by-side"

/** Adds copies of the one entry in History, each a second older than the last. */
function repeatEntrySql(count: number): string {
  return `CREATE TEMP TABLE older AS
      WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count - 1})
      SELECT history.* FROM history, n;
    UPDATE older SET id = hex(randomblob(16)),
      createdAt = strftime('%Y-%m-%dT%H:%M:%fZ', createdAt, -rowid || ' seconds');
    INSERT INTO history SELECT * FROM older`
}

async function withEntries(open: Open, count: number): Promise<AppPage> {
  const app = await open()
  await app.connect()
  await app
    .control("textbox", "Text to print")
    .fill(`Bill 1\n${freshBill(WORDS.Latin, TEN_LINES)}`)
  await app.control("button", /^Print \d/).click()
  await app.page.getByText(/^Printed/).waitFor()
  await app.runSql(repeatEntrySql(count))
  return app
}

export async function history(open: Open): Promise<Result[]> {
  const trial = async (count: number): Promise<Trial> => {
    const app = await withEntries(open, count)
    return async () => {
      await app.launch()
      await app.page.waitForTimeout(SETTLE_MS)
      return timeUntil(app.control("tab", "History"), "[aria-label^='Bill 1,']")
    }
  }
  return [
    await sideBySide({
      name: "open-history",
      input: "text entries",
      trials: { "300 entries": await trial(300), "30,000": await trial(30000) },
      rounds: 5,
      limit: 2,
    }),
  ]
}

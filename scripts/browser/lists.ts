import type { Result } from "@/scripts/bench/result"
import type { AppPage } from "@/scripts/browser/app-page"
import { historySql, savedTextsSql } from "@/scripts/browser/inputs"
import {
  type Open,
  SETTLE_MS,
  sideBySide,
  timeUntil,
  type Trial,
} from "@/scripts/browser/side-by-side"

async function withRows(open: Open, sql: string): Promise<AppPage> {
  const app = await open()
  // An install that has printed has stored its counter.
  await app.launch({ nextSlipNumber: 1 })
  await app.runSql(sql)
  return app
}

export async function start(open: Open): Promise<Result[]> {
  const trial = (expired: number) => async (): Promise<number> => {
    const { page } = await withRows(open, historySql(expired, 31))
    await page.reload({ waitUntil: "commit" })
    const shown = await page.waitForFunction(
      () => document.querySelector("[role=tablist]") && performance.now(),
    )
    const ms = Number(await shown.jsonValue())
    await page.context().close()
    return ms
  }
  return [
    await sideBySide({
      name: "start",
      input: "entries to purge",
      trials: { one: trial(1), "30,000": trial(30000) },
      rounds: 3,
      limit: null,
    }),
  ]
}

export async function search(open: Open): Promise<Result[]> {
  const trial = async (count: number): Promise<Trial> => {
    const app = await withRows(open, savedTextsSql(count))
    await app.control("tab", "Saved").click()
    const field = app.control("searchbox", "Search saved texts")
    return async () => {
      await field.fill("")
      await app.page.waitForTimeout(2 * SETTLE_MS)
      return timeUntil(field, "[aria-label^='The oldest']", "NOTE oldest")
    }
  }
  return [
    await sideBySide({
      name: "search",
      input: "the oldest saved text",
      trials: { "of 100": await trial(100), "of 5,000": await trial(5000) },
      rounds: 7,
      limit: null,
    }),
  ]
}

export async function history(open: Open): Promise<Result[]> {
  const trial = async (count: number): Promise<Trial> => {
    const app = await withRows(open, historySql(count, 0))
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

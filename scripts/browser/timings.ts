import type { Locator } from "@playwright/test"

import type { Settings } from "@/lib/settings"
import type { AppPage } from "@/scripts/browser/app-page"
import {
  freshBill,
  historySql,
  photo,
  savedTextsSql,
  WORDS,
} from "@/scripts/browser/inputs"

/** `limit` is the most that the second case may cost, as a multiple of the first. */
export type Timing = {
  name: string
  cases: Record<string, number>
  limit?: number
}

type Open = () => Promise<AppPage>
type Trial = () => Promise<number>

const ROUNDS = 7
const SETTLE_MS = 700

/** Takes turns between the cases, and keeps the median of each. */
async function sideBySide(
  trials: Record<string, Trial>,
  rounds = ROUNDS,
): Promise<Timing["cases"]> {
  const results = Object.keys(trials).map((): number[] => [])
  for (let round = 0; round < rounds; round++) {
    for (const [index, trial] of Object.values(trials).entries())
      results[index].push(await trial())
  }
  const median = (values: number[]): number =>
    values.sort((a, b) => a - b)[values.length >> 1]
  return Object.fromEntries(
    Object.keys(trials).map((name, index) => [name, median(results[index])]),
  )
}

/** From a tap, or from entering `text`, until `selector` is on the page. */
function timeUntil(
  control: Locator,
  selector: string,
  text?: string,
): Promise<number> {
  return control.evaluate(
    async (element: HTMLInputElement, [selector, text]) => {
      const start = performance.now()
      if (text === undefined) {
        element.click()
      } else {
        Reflect.set(Object.getPrototypeOf(element), "value", text, element)
        element.dispatchEvent(new Event("input", { bubbles: true }))
      }
      do await new Promise(requestAnimationFrame)
      while (!document.querySelector(selector!))
      return performance.now() - start
    },
    [selector, text],
  )
}

async function withHistory(
  open: Open,
  count: number,
  daysOld: number,
): Promise<AppPage> {
  const app = await open()
  await app.runSql(historySql(count, daysOld))
  return app
}

async function start(open: Open): Promise<Timing[]> {
  const trial = (expired: number) => async (): Promise<number> => {
    const { page } = await withHistory(open, expired, 31)
    await page.reload({ waitUntil: "commit" })
    const shown = await page.waitForFunction(
      () => document.querySelector("[role=tablist]") && performance.now(),
    )
    const ms = Number(await shown.jsonValue())
    await page.context().close()
    return ms
  }
  const cases = await sideBySide(
    { "1 entry to purge": trial(1), "30,000 to purge": trial(30000) },
    3,
  )
  return [{ name: "start, to the first screen", cases }]
}

async function typing(open: Open): Promise<Timing[]> {
  const app = await open()
  const input = app.control("textbox", "Text to print")
  const keys = "Green tea 2 x 45.00 "
  const trial =
    (words: string[], length: number) => async (): Promise<number> => {
      await input.fill(freshBill(words, length - keys.length))
      await app.page.waitForTimeout(4 * SETTLE_MS)
      const before = await app.metric("TaskDuration")
      await app.page.keyboard.type(keys, { delay: 40 })
      return (
        (1000 * ((await app.metric("TaskDuration")) - before)) / keys.length
      )
    }
  const timings: Timing[] = []
  for (const [script, words] of Object.entries(WORDS)) {
    const cases = await sideBySide(
      { "50 characters": trial(words, 50), "5,000": trial(words, 5000) },
      5,
    )
    timings.push({ name: `a keystroke, ${script}`, cases, limit: 2 })
  }
  return timings
}

async function preview(open: Open): Promise<Timing[]> {
  const app = await open()
  const input = app.control("textbox", "Text to print")
  const trial =
    (words: string[], length: number) => async (): Promise<number> => {
      await input.fill("")
      await app.page.waitForTimeout(SETTLE_MS)
      return timeUntil(
        input,
        "[aria-label^='The slip as']",
        freshBill(words, length),
      )
    }
  const kinds: [string, string[], Partial<Settings>][] = [
    ["latin", WORDS.latin, {}],
    ["tamil", WORDS.tamil, {}],
    ["strict high", WORDS.latin, { strictMode: true, strictQuality: "high" }],
  ]
  const timings: Timing[] = []
  for (const [name, words, settings] of kinds) {
    await app.launch(settings)
    const cases = await sideBySide(
      { "10 lines": trial(words, 330), "5,000 characters": trial(words, 5000) },
      3,
    )
    timings.push({ name: `paste to preview, ${name}`, cases })
  }
  return timings
}

/** From a tap on Print until the virtual printer gets the slip's `ESC @`. */
function timeFirstByte(button: HTMLElement): Promise<number> {
  return new Promise((resolve) => {
    const start = performance.now()
    const hear = (event: Event): void => {
      if ((event as CustomEvent<Uint8Array>).detail[0] !== 0x1b) return
      removeEventListener("virtualprint", hear)
      resolve(performance.now() - start)
    }
    addEventListener("virtualprint", hear)
    button.click()
  })
}

async function firstByte(open: Open): Promise<Timing[]> {
  const apps = [await open(), await open()]
  for (const [index, app] of apps.entries()) {
    await app.launch({
      copies: index === 0 ? 1 : 10,
      pace: "fast",
      defaultText: "Bill {no}, copy {copy}",
    })
    await app.connect()
  }
  const trial = (app: AppPage) => async (): Promise<number> => {
    await app.page.waitForTimeout(3 * SETTLE_MS)
    const ms = await app.control("button", /^Print \d/).evaluate(timeFirstByte)
    await app.page.evaluate(() =>
      document.querySelector<HTMLElement>("[aria-label=Cancel]")?.click(),
    )
    await app.page.getByText(/^Printed|^Printing cancelled/).waitFor()
    return ms
  }
  const type =
    (words: string[], length: number) =>
    (app: AppPage): Promise<void> =>
      app.control("textbox", "Text to print").fill(freshBill(words, length))
  const contents: Record<string, (app: AppPage) => Promise<void>> = {
    "10 lines": type(WORDS.latin, 330),
    "5,000 tamil characters": type(WORDS.tamil, 5000),
    "a 4,000-row photo": (app) => app.pickImage(photo(576, 4000)),
  }
  const timings: Timing[] = []
  for (const [name, enter] of Object.entries(contents)) {
    for (const app of apps) {
      await enter(app)
      await app.page.waitForTimeout(8 * SETTLE_MS)
    }
    const cases = await sideBySide({
      "1 copy": trial(apps[0]),
      "10 copies": trial(apps[1]),
    })
    timings.push({ name: `tap to first byte, ${name}`, cases, limit: 1.2 })
  }
  return timings
}

async function search(open: Open): Promise<Timing[]> {
  const trial = async (count: number): Promise<Trial> => {
    const app = await open()
    await app.runSql(savedTextsSql(count))
    await app.control("tab", "Saved").click()
    const field = app.control("searchbox", "Search saved texts")
    return async () => {
      await field.fill("")
      await app.page.waitForTimeout(2 * SETTLE_MS)
      return timeUntil(
        field,
        `[aria-label^='Note ${count} here']`,
        `NOTE ${count} `,
      )
    }
  }
  const cases = await sideBySide({
    "100 texts": await trial(100),
    "5,000": await trial(5000),
  })
  return [{ name: "search for the oldest text", cases }]
}

async function history(open: Open): Promise<Timing[]> {
  const trial = async (count: number): Promise<Trial> => {
    const app = await withHistory(open, count, 0)
    return async () => {
      await app.launch()
      await app.page.waitForTimeout(SETTLE_MS)
      return timeUntil(app.control("tab", "History"), "[aria-label^='Bill 1,']")
    }
  }
  const cases = await sideBySide(
    { "300 entries": await trial(300), "30,000": await trial(30000) },
    5,
  )
  return [{ name: "open History", cases, limit: 2 }]
}

export const SUBJECTS = { start, typing, preview, firstByte, search, history }

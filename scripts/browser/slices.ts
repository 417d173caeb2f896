import { LIMITS } from "@/lib/limits"
import type { Settings } from "@/lib/settings"
import type { Result } from "@/scripts/bench/result"
import { formatMs } from "@/scripts/bench/stopwatch"
import type { AppPage } from "@/scripts/browser/app-page"
import { BILLS, freshBill, UNSPACED, unspaced } from "@/scripts/browser/inputs"
import { median, type Open } from "@/scripts/browser/side-by-side"

const LIMIT_MS = 50
const ROUNDS = 3
const PRINTING_MS = 2000

type TraceEvent = {
  name: string
  pid: number
  tid: number
  /** The processor's time, in microseconds. */
  tdur?: number
  args: { name?: string }
}

/** The longest task on the page's own thread while `work` goes on. */
async function longestTask(
  { page }: AppPage,
  work: () => Promise<void>,
): Promise<number> {
  const browser = page.context().browser()!
  await browser.startTracing(page, {
    categories: ["disabled-by-default-devtools.timeline"],
  })
  await work()
  const events: TraceEvent[] = JSON.parse(
    String(await browser.stopTracing()),
  ).traceEvents
  const threadOf = ({ pid, tid }: TraceEvent): string => `${pid} ${tid}`
  const pages = events
    .filter(({ args }) => args.name === "CrRendererMain")
    .map(threadOf)
  return events
    .filter(
      (event) => event.name === "RunTask" && pages.includes(threadOf(event)),
    )
    .reduce((most, { tdur = 0 }) => Math.max(most, tdur / 1000), 0)
}

/** In an app that was just started: a whole preview, then a print of another text. */
async function longestSlice(
  open: Open,
  text: () => string,
  settings: Partial<Settings>,
): Promise<number> {
  const app = await open(1)
  await app.launch(settings)
  await app.connect()
  // Found beforehand, since Playwright's search is work on the same thread.
  const field = await app.control("textbox", "Text to print").elementHandle()
  const button = await app.control("button", /^Print \d/).elementHandle()
  const paste = (): Promise<void> =>
    field!.evaluate((element, pasted) => {
      Reflect.set(Object.getPrototypeOf(element), "value", pasted, element)
      element.dispatchEvent(new Event("input", { bubbles: true }))
    }, text())
  const ms = await longestTask(app, async () => {
    await paste()
    await app.page.waitForFunction(
      () =>
        /\d mm/.test(
          document.querySelector("[aria-label^='The slip as']")?.parentElement
            ?.textContent ?? "",
        ),
      null,
      { polling: 200 },
    )
    await paste()
    await button!.evaluate((element: HTMLElement) => element.click())
    await app.page.waitForTimeout(PRINTING_MS)
  })
  await app.page.context().close()
  return ms
}

export async function slices(open: Open): Promise<Result[]> {
  const cases = [
    ...BILLS.map((bill) => ({
      ...bill,
      text: () => freshBill(bill.words, LIMITS.text),
    })),
    ...Object.entries(UNSPACED).map(([script, words]) => ({
      input: `unspaced ${script}`,
      text: () => unspaced(words, LIMITS.text),
      settings: {},
    })),
  ]
  const results: Result[] = []
  for (const { input, text, settings } of cases) {
    const times: number[] = []
    while (times.length < ROUNDS)
      times.push(await longestSlice(open, text, settings))
    const ms = median(times)
    results.push({
      name: "longest-slice",
      input,
      detail: `${formatMs(ms)}, limit ${formatMs(LIMIT_MS)}`,
      ratio: LIMIT_MS / ms,
      target: 1,
    })
  }
  return results
}

import { LIMITS } from "@/lib/limits"
import type { Result } from "@/scripts/bench/result"
import { BILLS, freshBill, TEN_LINES, WORDS } from "@/scripts/browser/inputs"
import {
  type Open,
  SETTLE_MS,
  sideBySide,
  timeUntil,
} from "@/scripts/browser/side-by-side"

const KEYS = "Green tea 2 x 45.00 "

/** A line that is cut short would stop the text from being read as a bill. */
function wholeLines(bill: string): string {
  return bill.slice(0, bill.lastIndexOf("\n") + 1)
}

/** All the page's work for one key, with its share of the sum and slip that follow. */
export async function typing(open: Open): Promise<Result[]> {
  const app = await open()
  const field = app.control("textbox", "Text to print")
  const results: Result[] = []
  for (const [input, words] of Object.entries(WORDS)) {
    const trial = (length: number) => async (): Promise<number> => {
      await field.fill(wholeLines(freshBill(words, length - KEYS.length)))
      await app.page.waitForTimeout(4 * SETTLE_MS)
      const before = await app.metric("TaskDuration")
      await app.page.keyboard.type(KEYS, { delay: 40 })
      await app.control("status", /^Sum /).waitFor()
      await app.page.waitForTimeout(SETTLE_MS)
      const seconds = (await app.metric("TaskDuration")) - before
      return (1000 * seconds) / KEYS.length
    }
    const trials = {
      "50 characters": trial(33 + KEYS.length),
      "5,000 characters": trial(LIMITS.text),
    }
    results.push(
      await sideBySide({
        name: "keystroke",
        input,
        trials,
        rounds: 5,
        limit: 2,
      }),
    )
  }
  return results
}

/** From a tap on Paste until the paper in view is shown. */
export async function preview(open: Open): Promise<Result[]> {
  const app = await open()
  const field = app.control("textbox", "Text to print")
  await app.page
    .context()
    .grantPermissions(["clipboard-read", "clipboard-write"])
  const results: Result[] = []
  for (const { input, words, settings } of BILLS) {
    await app.launch(settings)
    const trial = (length: number) => async (): Promise<number> => {
      await field.fill("")
      await app.page.evaluate(
        (bill) => navigator.clipboard.writeText(bill),
        wholeLines(freshBill(words, length)),
      )
      await app.page.waitForTimeout(SETTLE_MS)
      return timeUntil(
        app.control("button", "Paste"),
        "[aria-label^='The slip as'] img",
      )
    }
    const trials = {
      "10 lines": trial(TEN_LINES),
      "5,000 characters": trial(LIMITS.text),
    }
    results.push(
      await sideBySide({
        name: "paste-to-preview",
        input,
        trials,
        rounds: 5,
        limit: 2,
      }),
    )
  }
  return results
}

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

/** All the page's work for one key. */
export async function typing(open: Open): Promise<Result[]> {
  const app = await open()
  const field = app.control("textbox", "Text to print")
  const results: Result[] = []
  for (const [input, words] of Object.entries(WORDS)) {
    const trial = (length: number) => async (): Promise<number> => {
      await field.fill(freshBill(words, length - KEYS.length))
      await app.page.waitForTimeout(4 * SETTLE_MS)
      const before = await app.metric("TaskDuration")
      await app.page.keyboard.type(KEYS, { delay: 40 })
      const seconds = (await app.metric("TaskDuration")) - before
      return (1000 * seconds) / KEYS.length
    }
    const trials = { "50 characters": trial(50), "5,000": trial(LIMITS.text) }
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

/** From a paste until the paper in view is shown. */
export async function preview(open: Open): Promise<Result[]> {
  const app = await open()
  const field = app.control("textbox", "Text to print")
  const results: Result[] = []
  for (const { input, words, settings } of BILLS) {
    await app.launch(settings)
    const trial = (length: number) => async (): Promise<number> => {
      await field.fill("")
      await app.page.waitForTimeout(SETTLE_MS)
      return timeUntil(
        field,
        "[aria-label^='The slip as'] img",
        freshBill(words, length),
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

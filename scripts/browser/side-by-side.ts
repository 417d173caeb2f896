import type { Locator } from "@playwright/test"

import type { Result } from "@/scripts/bench/result"
import { formatMs } from "@/scripts/bench/stopwatch"
import type { AppPage } from "@/scripts/browser/app-page"

/** Opens the app in a fresh profile. */
export type Open = () => Promise<AppPage>

/** Resolves with the milliseconds that it measured. */
export type Trial = () => Promise<number>

export const SETTLE_MS = 700

function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1]
}

type Comparison = Pick<Result, "name" | "input"> & {
  /** The small case and then the large, by their labels. */
  trials: Record<string, Trial>
  rounds: number
  /** The most that the large case may cost, as a multiple of the small. */
  limit: number
}

/** Takes turns between the two cases, and compares their medians. */
export async function sideBySide({
  trials,
  rounds,
  limit,
  ...row
}: Comparison): Promise<Result> {
  const times: number[][] = [[], []]
  for (let round = 0; round < rounds; round++) {
    for (const [index, trial] of Object.values(trials).entries())
      times[index].push(await trial())
  }
  const [small, large] = times.map(median)
  const [smallLabel, largeLabel] = Object.keys(trials)
  return {
    ...row,
    detail: `${smallLabel} ${formatMs(small)}, ${largeLabel} ${formatMs(large)}`,
    ratio: small / large,
    target: 1 / limit,
  }
}

/** From a tap, or from entering `text`, until `selector` is on the page. */
export function timeUntil(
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

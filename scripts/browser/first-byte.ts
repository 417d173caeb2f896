import { LIMITS, MAX_SLIPS } from "@/lib/limits"
import type { Settings } from "@/lib/settings"
import type { Result } from "@/scripts/bench/result"
import type { AppPage } from "@/scripts/browser/app-page"
import {
  BILLS,
  freshBill,
  photo,
  TEN_LINES,
  WORDS,
} from "@/scripts/browser/inputs"
import {
  type Open,
  SETTLE_MS,
  sideBySide,
} from "@/scripts/browser/side-by-side"

/** Runs in the page. `pasted` goes in by Paste, one frame before the tap. */
async function timeFirstByte(
  button: HTMLElement,
  pasted: string | undefined,
): Promise<number> {
  if (pasted !== undefined) {
    await navigator.clipboard.writeText(pasted)
    document.querySelector<HTMLElement>("[aria-label=Paste]")!.click()
    do await new Promise(requestAnimationFrame)
    while (document.querySelector("textarea")!.value !== pasted)
    await new Promise((resolve) => setTimeout(resolve))
  }
  return new Promise((resolve) => {
    const start = performance.now()
    const hear = (event: Event): void => {
      // A shorter write is queries or initialising, with nothing yet to print.
      if ((event as CustomEvent<Uint8Array>).detail.length < 32) return
      removeEventListener("virtualprint", hear)
      resolve(performance.now() - start)
    }
    addEventListener("virtualprint", hear)
    button.click()
  })
}

/** Otherwise the next tap on the same draft would only offer the rest. */
async function dropUnfinished(app: AppPage): Promise<void> {
  await app.control("button", "Close").click()
  await app.control("tab", "History").click()
  await app.control("button", "Clear all").click()
  await app.page.getByRole("dialog").waitFor()
  await app.control("button", "Clear all").click()
  await app.control("tab", "Print").click()
}

/** From a tap on Print until the printer gets something to print. Then cancels. */
async function tapPrint(app: AppPage, pasted?: string): Promise<number> {
  await app.page.waitForTimeout(2 * SETTLE_MS)
  const ms = await app
    .control("button", /^Print \d/)
    .evaluate(timeFirstByte, pasted)
  await app.page.evaluate(() =>
    document.querySelector<HTMLElement>("[aria-label=Cancel]")?.click(),
  )
  await app.page.getByText(/^Printed|^Printing cancelled/).waitFor()
  // The question about the rest slides in after its title is on the page.
  await app.page.waitForTimeout(SETTLE_MS)
  if (await app.page.getByRole("dialog").isVisible()) await dropUnfinished(app)
  return ms
}

async function connected(
  open: Open,
  settings: Partial<Settings>,
): Promise<AppPage> {
  const app = await open()
  await app.page
    .context()
    .grantPermissions(["clipboard-read", "clipboard-write"])
  await app.launch({ pace: "fast", ...settings })
  await app.connect()
  return app
}

/** The tap comes straight after the paste, so the preview has drawn nothing. */
export async function coldTap(open: Open): Promise<Result[]> {
  const results: Result[] = []
  for (const { input, words, settings } of BILLS) {
    const app = await connected(open, settings)
    const trial = (length: number) => (): Promise<number> =>
      tapPrint(app, freshBill(words, length))
    const trials = {
      "10 lines": trial(TEN_LINES),
      "5,000 characters": trial(LIMITS.text),
    }
    results.push(
      await sideBySide({
        name: "cold-tap",
        input,
        trials,
        rounds: 5,
        limit: 2,
      }),
    )
    await app.page.context().close()
  }
  return results
}

export async function copies(open: Open): Promise<Result[]> {
  const defaultText = "Bill {no}, copy {copy}"
  const one = await connected(open, { defaultText, copies: 1 })
  const ten = await connected(open, { defaultText, copies: 10 })
  const type =
    (words: string[], length: number) =>
    (app: AppPage): Promise<void> =>
      app.control("textbox", "Text to print").fill(freshBill(words, length))
  const contents: Record<string, (app: AppPage) => Promise<void>> = {
    "10 lines": type(WORDS.Latin, TEN_LINES),
    "5,000 Tamil characters": type(WORDS.Tamil, LIMITS.text),
    "a 4,000-row photo": (app) => app.pickImage(photo(576, 4000)),
  }
  const results: Result[] = []
  for (const [input, enter] of Object.entries(contents)) {
    for (const app of [one, ten]) {
      await enter(app)
      await app.page.waitForTimeout(8 * SETTLE_MS)
    }
    const trials = {
      "1 copy": () => tapPrint(one),
      "10 copies": () => tapPrint(ten),
    }
    results.push(
      await sideBySide({
        name: "tap-copies",
        input,
        trials,
        rounds: 9,
        limit: 1.2,
      }),
    )
  }
  return results
}

let vouchersMade = 0

function freshVouchers(count: number): string {
  const voucher = (): string => `Wi-Fi ${100000 + ++vouchersMade}`
  return Array.from({ length: count }, voucher).join("\n--cut--\n")
}

export async function batch(open: Open): Promise<Result[]> {
  const app = await connected(open, {
    defaultText: "Corner Store\nVoucher {no}",
  })
  const trial = (count: number) => async (): Promise<number> => {
    await app.control("textbox", "Text to print").fill(freshVouchers(count))
    return tapPrint(app)
  }
  return [
    await sideBySide({
      name: "tap-batch",
      input: "numbered vouchers",
      trials: { "1 slip": trial(1), "200 slips": trial(MAX_SLIPS) },
      rounds: 9,
      limit: 1.2,
    }),
  ]
}

let billsMade = 0

/** Ten lines whose total is right, and differs from every earlier one. */
function freshTotalledBill(): string {
  const prices = Array.from({ length: 9 }, (_, at) => 10 * ++billsMade + at)
  const items = prices.map((price, at) => `${WORDS.Latin[at % 7]} ${price}.00`)
  const total = prices.reduce((sum, price) => sum + price)
  return [...items, `Total ${total}.00`].join("\n")
}

/** The code holds the bill's amount, so each slip has a new one. */
export async function logo(open: Open): Promise<Result[]> {
  const heading = { defaultText: "Corner Store\nBill {no}" }
  const plain = await connected(open, heading)
  const rich = await connected(open, {
    ...heading,
    secondTextQr: "upi://pay?pa=cornerstore@example&pn=Corner%20Store",
    amountInPaymentCode: true,
  })
  await rich.pickLogo(photo(576, 300))

  const taps: Record<string, (app: AppPage) => Promise<number>> = {
    "10 lines, previewed": async (app) => {
      await app.control("textbox", "Text to print").fill(freshTotalledBill())
      return tapPrint(app)
    },
    "10 lines, just pasted": (app) => tapPrint(app, freshTotalledBill()),
  }
  const results: Result[] = []
  for (const [input, tap] of Object.entries(taps)) {
    const trials = {
      without: () => tap(plain),
      "with logo and payment code": () => tap(rich),
    }
    results.push(
      await sideBySide({
        name: "tap-logo",
        input,
        trials,
        rounds: 9,
        limit: 1.2,
      }),
    )
  }
  return results
}

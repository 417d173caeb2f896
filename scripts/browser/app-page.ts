import type { Browser, CDPSession, Locator, Page } from "@playwright/test"

import type { Settings } from "@/lib/settings"

/** What the probe below leaves on the page. */
export type Probed = typeof window & {
  runSql(source: string): Promise<void>
  wasmBytes(): number
}

// Reaches the app's SQLite worker and CanvasKit's heap without the app's help.
const PROBE = `
  const post = Worker.prototype.postMessage
  Worker.prototype.postMessage = function (message) {
    const { nativeDatabaseId } = message.data ?? {}
    window.runSql = (source) => new Promise((resolve, reject) => {
      const id = -Math.random()
      this.addEventListener("message", ({ data }) => {
        if (data.id === id) data.error ? reject(data.error) : resolve()
      })
      post.call(this, { id, type: "exec", data: { nativeDatabaseId, source } })
    })
    post.call(this, message)
  }
  const instantiate = WebAssembly.instantiateStreaming
  WebAssembly.instantiateStreaming = async (...values) => {
    const result = await instantiate(...values)
    const heap = Object.values(result.instance.exports).find((each) => each instanceof WebAssembly.Memory)
    window.wasmBytes = () => heap.buffer.byteLength
    return result
  }`

/** Playwright's own file chooser keeps every input alive, which reads as a leak. */
function chooseNextFile(base64: string): void {
  const choose = (event: Event): void => {
    if (!(event.target instanceof HTMLInputElement)) return
    removeEventListener("click", choose, true)
    const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))
    const chosen = new DataTransfer()
    chosen.items.add(new File([bytes], "photo.png", { type: "image/png" }))
    event.target.files = chosen.files
    event.target.dispatchEvent(new Event("change"))
    event.preventDefault()
  }
  addEventListener("click", choose, true)
}

/** The web build in a fresh profile, at phone size. */
export type AppPage = {
  page: Page
  cdp: CDPSession
  control(
    role: Parameters<Page["getByRole"]>[0],
    name: string | RegExp,
  ): Locator
  launch(settings?: Partial<Settings>): Promise<void>
  connect(): Promise<void>
  pickImage(buffer: Buffer): Promise<void>
  pickLogo(buffer: Buffer): Promise<void>
  runSql(source: string): Promise<void>
  metric(name: string): Promise<number>
}

export async function openApp(
  browser: Browser,
  url: string,
  slowdown: number,
): Promise<AppPage> {
  const context = await browser.newContext({
    viewport: { width: 360, height: 640 },
  })
  const page = await context.newPage()
  page.setDefaultTimeout(120_000)
  // tsx wraps named functions in this helper, also those sent to the page.
  await page.addInitScript(`window.__name = (value) => value; ${PROBE}`)
  const cdp = await context.newCDPSession(page)
  await cdp.send("Performance.enable")
  await cdp.send("Emulation.setCPUThrottlingRate", { rate: slowdown })

  const app: AppPage = {
    page,
    cdp,
    control: (role, name) =>
      page
        .getByRole(role, { name, exact: true })
        .filter({ visible: true })
        .last(),
    async launch(settings) {
      if (settings) {
        await page.evaluate((change) => {
          const stored: object = JSON.parse(localStorage.settings ?? "{}")
          localStorage.settings = JSON.stringify({ ...stored, ...change })
        }, settings)
      }
      await page.goto(url)
      await page.waitForFunction(() => "wasmBytes" in window)
      await page.waitForLoadState("networkidle")
    },
    async connect() {
      await app.control("button", "Disconnected").click()
      await app.control("button", /^Virtual 80/).click()
      await app.control("button", /^Connected: /).waitFor()
    },
    async pickImage(buffer) {
      await app.control("radio", "Image").click()
      await page.evaluate(chooseNextFile, buffer.toString("base64"))
      await app.control("button", "Gallery").click()
      await app
        .control("button", "Gallery")
        .and(page.locator(":enabled"))
        .waitFor()
    },
    async pickLogo(buffer) {
      await app.control("tab", "Settings").click()
      await app.control("button", /^Default text/).click()
      await page.evaluate(chooseNextFile, buffer.toString("base64"))
      await page.getByRole("button", { name: "Logo or image" }).first().click()
      await app.control("button", "Gallery").click()
      await app.control("button", "Replace image").waitFor()
      await app.control("button", "Back").click()
      await app.control("tab", "Print").click()
    },
    runSql: (source) =>
      page.evaluate((sql) => (window as Probed).runSql(sql), source),
    async metric(name) {
      const { metrics } = await cdp.send("Performance.getMetrics")
      return metrics.find((metric) => metric.name === name)!.value
    },
  }
  await app.launch()
  return app
}

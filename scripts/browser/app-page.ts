import type { Browser, Locator, Page } from "@playwright/test"

import type { Settings } from "@/lib/settings"

/** What the probe below leaves on the page. */
type Probed = typeof window & { runSql(source: string): Promise<void> }

// Reaches the app's SQLite worker without the app's help.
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
  }`

/** The web build in a fresh profile, at phone size. */
export type AppPage = {
  page: Page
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

  async function pickFromGallery(buffer: Buffer): Promise<void> {
    const chooser = page.waitForEvent("filechooser")
    await app.control("button", "Gallery").click()
    const file = { name: "photo.png", mimeType: "image/png", buffer }
    await (await chooser).setFiles(file)
  }

  const app: AppPage = {
    page,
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
      await page.getByRole("tablist").waitFor()
      await page.waitForLoadState("networkidle")
    },
    async connect() {
      await app.control("button", "Disconnected").click()
      await app.control("button", /^Virtual 80/).click()
      await app.control("button", /^Connected: /).waitFor()
    },
    async pickImage(buffer) {
      await app.control("radio", "Image").click()
      await pickFromGallery(buffer)
      await app
        .control("button", "Gallery")
        .and(page.locator(":enabled"))
        .waitFor()
    },
    async pickLogo(buffer) {
      await app.control("tab", "Settings").click()
      await app.control("button", /^Default text/).click()
      await app.control("button", "Insert").click()
      await app.control("button", "Logo or image").click()
      await pickFromGallery(buffer)
      await app
        .control("button", "Replace image")
        .and(page.locator(":enabled"))
        .waitFor()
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

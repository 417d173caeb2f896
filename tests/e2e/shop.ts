import { readFile } from "node:fs/promises"

import { test as base, expect, type Page } from "@playwright/test"

import { layPaper } from "@/lib/emulator/paper"
import { decode } from "@/lib/escpos/decoder"

const SENDERS_OWN = ["status", "sensorStatus", "padding"]

/** Where the sender puts its queries, marks and waking bytes depends on timing. */
const withoutQueries = (bytes: Buffer) =>
  Buffer.concat(
    decode(bytes)
      .filter(({ id }) => !SENDERS_OWN.includes(id))
      .map(({ start, end }) => bytes.subarray(start, end)),
  )

/** The app as its user meets it: by the roles and names of its controls. */
export class Shop {
  constructor(readonly page: Page) {}

  control(name, role = "button") {
    const exact = typeof name === "string"
    return this.page
      .getByRole(role, { name, exact })
      .filter({ visible: true })
      .last()
  }

  text(text) {
    const exact = typeof text === "string"
    return this.page.getByText(text, { exact }).filter({ visible: true }).last()
  }

  tap(name, role = "button") {
    return this.control(name, role).click()
  }

  fill(name, value) {
    return this.control(name, "textbox").fill(value)
  }

  /** Types the draft, and goes back from the field to the slip. */
  async write(text) {
    await this.fill("Text to print", text)
    await this.tap("Preview")
  }

  async paste(text) {
    const { page } = this
    await page.context().grantPermissions(["clipboard-read", "clipboard-write"])
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text)
    await this.tap("Paste")
  }

  /** Taps a control in the sheet of Print's options, and closes it if it stays. */
  async option(name, role = "button") {
    await this.tap("More options")
    await this.tap(name, role)
    if (role !== "button") await this.tap("Close")
  }

  sees(text) {
    return expect(this.text(text)).toBeVisible()
  }

  seesNo(text) {
    return expect(this.text(text)).toHaveCount(0)
  }

  async launch() {
    await this.page.goto("/")
    await this.page.getByRole("tablist").first().waitFor()
  }

  /** Launches with these settings stored, as if set on an earlier day. */
  async launchWith(settings) {
    await this.page.evaluate(
      (json) => localStorage.setItem("settings", json),
      JSON.stringify(settings),
    )
    await this.launch()
  }

  async connect(paper = 58) {
    await this.tap(/^(Disconnected|Connected: )/)
    await this.pick(paper)
    await expect(this.control(`Connected: Virtual ${paper} mm`)).toBeVisible()
    // Connecting ends with queries, which are no part of what a test sends.
    await this.atPrinter(async () => {
      await this.sees(/^Bytes received: [1-9]/)
      await this.tap("Tear off")
    })
  }

  pick(paper = 58) {
    return this.tap(new RegExp(`^Virtual ${paper} mm`))
  }

  /** Waits out the moment in which a second tap would count as a double tap. */
  async print() {
    await this.page.waitForTimeout(550)
    await this.tap(/^Print \d+ (cop|slip)/)
    await this.sees(/^Printed \d+ (cop|slip)/)
  }

  async printText(text) {
    await this.fill("Text to print", text)
    await this.print()
  }

  async pickImage(buffer, name = "picture.png") {
    await this.tap("Image", "radio")
    const chooser = this.page.waitForEvent("filechooser")
    await this.tap("Gallery")
    await (
      await chooser
    ).setFiles({
      name,
      mimeType: name.endsWith("png") ? "image/png" : "image/jpeg",
      buffer,
    })
  }

  async atPrinter(work) {
    await this.tap("Virtual printer")
    const result = await work()
    await this.tap("Close")
    return result
  }

  /** Downloads what the virtual printer received, less queries, and tears off. */
  received() {
    return this.atPrinter(async () => {
      const download = this.page.waitForEvent("download")
      await this.tap("Download bytes")
      const bytes = await readFile(await (await download).path())
      await this.tap("Tear off")
      return withoutQueries(bytes)
    })
  }

  async paper(widthDots = 384) {
    const paper = layPaper(await this.received(), { widthDots })
    expect(paper.leftover).toBe(0)
    return paper
  }

  async printedLines() {
    return (await this.paper()).lines.filter(Boolean)
  }

  preview() {
    return this.control(/^The slip as it will print/, "img")
  }
}

export const test = base.extend<{ shop: Shop }>({
  shop: async ({ page }, provide) => {
    const errors = []
    page.on("pageerror", (error) => errors.push(error.message))
    const shop = new Shop(page)
    await shop.launch()
    await provide(shop)
    expect(errors).toEqual([])
  },
})

export { expect }

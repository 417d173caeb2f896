import { expect, test } from "./shop"

const DAY_MS = 24 * 60 * 60 * 1000

test.describe("acceptance checks", () => {
  test("1. Empty start", async ({ shop }) => {
    await shop.tap("Saved", "tab")
    await shop.sees("No saved texts yet. Save text from the Print tab.")
    await shop.tap("History", "tab")
    await shop.sees("Nothing printed yet.")
  })

  test("2. Printer selection", async ({ shop, page }) => {
    await shop.launchWith({ autoConnect: false })
    await shop.connect(80)
    await shop.sees("Connected: Virtual 80 mm")

    // After a relaunch only the stored row can say which printer was last.
    await shop.launch()
    await shop.tap("Disconnected")
    const rows = page.getByRole("button", { name: /^Virtual \d+ mm/ })
    await expect(rows.first()).toHaveAccessibleName(
      "Virtual 80 mm, 02:00:00:00:00:80, Last used",
    )
    await expect(rows.last()).toHaveAccessibleName(
      "Virtual 58 mm, 02:00:00:00:00:58",
    )
  })

  test("3. Auto-connect", async ({ shop }) => {
    await shop.connect()
    await shop.launch()
    await expect(shop.control("Connected: Virtual 58 mm")).toBeVisible({
      timeout: 8000,
    })
  })

  test("4. Copies and cut", async ({ shop }) => {
    await shop.connect(80)
    await shop.tap("Settings", "tab")
    await shop.tap(/^Cut at end/, "switch")
    await shop.tap("Print", "tab")
    await shop.tap("Increase: Copies")
    await shop.tap("Increase: Copies")
    await shop.fill("Text to print", "Hello")
    await shop.tap("Print 3 copies")
    await shop.sees("Printed 3 copies")

    const slip =
      "1b40 1b7400 1b6100 1d2100 48656c6c6f0a 1d2100 0a0a0a0a 1d5601".replaceAll(
        " ",
        "",
      )
    expect((await shop.received()).toString("hex")).toBe(slip.repeat(3))

    await shop.tap("History", "tab")
    const entries = shop.page.getByRole("button", { name: /^Hello/ })
    await expect(entries).toHaveCount(1)
    await expect(entries).toHaveAccessibleName(/3 copies, .*Sent$/)
  })

  test("5. Copies limit", async ({ shop }) => {
    for (let tap = 0; tap < 9; tap++) await shop.tap("Increase: Copies")
    await shop.sees("Print 10 copies")
    await shop.control("Increase: Copies").click({ force: true })
    await expect(shop.control("Copies", "group")).toContainText("10")
    await shop.launch()
    await shop.sees("Print 10 copies")
  })

  test("6. Date line", async ({ shop, page }) => {
    await page.clock.setFixedTime(new Date("2025-03-03T14:05:00+05:30"))
    await shop.launch()
    await shop.connect()
    await shop.tap(/^Date and time/, "switch")
    await shop.option("Date format")
    await expect(page.getByRole("dialog").getByRole("radio")).toContainText([
      "03-03-2025 02:05 PM",
      "03-03-2025 14:05 PM",
      "03/03/2025 02:05 PM",
      "03/03/2025 14:05",
      "03-03-2025 02:05 PM",
      "03-03-2025 14:05",
      "Mar 03 2025",
    ])
    await shop.tap("03/03/2025 14:05, dd/MM/yyyy HH:mm", "radio")
    await shop.printText("Body")
    expect(await shop.printedLines()).toEqual(["03/03/2025 14:05", "Body"])
  })

  test("7. Default text", async ({ shop }) => {
    await shop.connect()
    await shop.tap("Edit the default text")
    await shop.fill("Text at the top", "Corner Store")
    await expect(shop.control(/^Add to every print/, "switch")).toBeChecked()
    await expect(shop.control(/^Top/, "tab")).toHaveAttribute(
      "aria-selected",
      "true",
    )
    await shop.tap("Back")
    await expect(
      shop.control("Default text, Corner Store", "switch"),
    ).toBeChecked()
    await shop.printText("Item 1")
    expect(await shop.printedLines()).toEqual([
      "Corner Store",
      "-".repeat(32),
      "Item 1",
    ])
  })

  test("8. Strict mode", async ({ shop, page }) => {
    await shop.connect()
    await shop.fill("Text to print", "கடல")
    await shop.sees("Turn on Strict mode for this language")
    await shop.tap(/^Strict mode/, "switch")
    await shop.option("High", "radio")
    await shop.seesNo("Turn on Strict mode for this language")
    await shop.print()
    const paper = await shop.paper()
    expect(paper.lines).toEqual(["", "", "", ""])

    const dots = []
    for (const { y, bitmap } of paper.elements) {
      for (let bit = 0; bit < bitmap.bits.length * 8; bit++) {
        const width = bitmap.bytesPerRow * 8
        if (bitmap.bits[bit >> 3] & (0x80 >> (bit & 7)))
          dots.push([bit % width, y + Math.floor(bit / width)])
      }
    }
    // The browser sets each candidate itself. The share of dots that the slip
    // has in common with it tells which one was printed.
    const [same, ...others] = await page.evaluate(
      async ({ dots, candidates }) => {
        await document.fonts.load("24px Inter_400Regular", candidates[0])
        const context = new OffscreenCanvas(400, 60).getContext("2d")
        context.font = "24px Inter_400Regular"
        const shareAt = (text, left) => {
          context.clearRect(0, 0, 400, 60)
          context.fillText(text, left, 19)
          const { data } = context.getImageData(0, 0, 400, 60)
          return (
            dots.filter(([x, y]) => data[(y * 400 + x) * 4 + 3] > 0).length /
            dots.length
          )
        }
        // The two may start the word a dot or two apart.
        return candidates.map((text) =>
          Math.max(...[0, 1, 2].map((left) => shareAt(text, left))),
        )
      },
      { dots, candidates: ["கடல", "லகட", "???", "□□□"] },
    )
    expect(dots.length).toBeGreaterThan(200)
    expect(same).toBeGreaterThan(0.85)
    expect(Math.max(...others)).toBeLessThan(0.65)
  })

  test("9. Free history window", async ({ shop, page }) => {
    const now = Date.now()
    await shop.connect()
    for (const days of [3, 1]) {
      await page.clock.setFixedTime(now - days * DAY_MS)
      // Setting the clock restarts the page's timers, which the sender goes by.
      await shop.launch()
      await shop.printText(`${days} days ago`)
    }
    await page.clock.setFixedTime(now)
    await shop.tap("History", "tab")
    await expect(shop.control(/^1 days ago/)).toBeVisible()
    await shop.sees("Yesterday")
    await shop.sees("Showing last 2 days — upgrade for 30 days.")
    await shop.seesNo("3 days ago")

    await shop.tap("Settings", "tab")
    await shop.tap(/^Upgrade,/)
    await expect(shop.control(/^Upgraded,/)).toBeVisible()
    await shop.launch()
    await shop.seesNo("Upgrade to remove ads")
    await shop.tap("History", "tab")
    await expect(shop.control(/^1 days ago/)).toBeVisible()
    await expect(shop.control(/^3 days ago/)).toBeVisible()
    await shop.seesNo("Showing last 2 days — upgrade for 30 days.")
  })

  test("10. Command validation", async ({ shop, page }) => {
    await shop.option(/^Commands/)
    await shop.tap("Add command")
    await shop.fill("Name", "Broken")
    await shop.fill("Bytes", "\\x1B\\xZZ")
    await shop.tap("Save")
    await shop.sees("Invalid byte at position 2")
    await expect(page.getByTestId("invalid-piece")).toHaveText("\\xZZ")
    await shop.launch()
    await shop.option(/^Commands/)
    await shop.sees(/^No commands yet/)
  })

  test("11. No printer", async ({ shop }) => {
    await shop.fill("Text to print", "Waiting bill")
    await shop.tap("Print 1 copy")
    await shop.sees("Choose a printer")
    await shop.pick()
    await shop.sees("Printed 1 copy")
    expect(await shop.printedLines()).toEqual(["Waiting bill"])
  })

  test("12. Saved text round trip", async ({ shop }) => {
    await shop.tap("Saved", "tab")
    await shop.tap("Add a saved text")
    await shop.fill("Title", "Voucher")
    await shop.fill("Text", "One free tea\nThis week")
    await shop.tap("Save")

    await shop.control("Voucher, One free tea").click({ delay: 800 })
    await shop.tap("Edit")
    await shop.fill("Title", "Tea voucher")
    await shop.tap("Save")
    await expect(shop.control("Tea voucher, One free tea")).toBeVisible()
    await expect(shop.control("Voucher, One free tea")).toHaveCount(0)

    await shop.control("Tea voucher, One free tea").click({ delay: 800 })
    await shop.tap("Delete")
    await shop.sees(/^No saved texts yet/)
    await shop.launch()
    await shop.tap("Saved", "tab")
    await shop.sees(/^No saved texts yet/)
  })
})

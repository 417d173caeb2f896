import { doubleTheText, layoutFaults } from "./layout"
import { expect, test } from "./shop"
import { tour } from "./tour"

async function checkEveryScreen(
  shop,
  language,
  testInfo,
  more = async () => [],
) {
  const faults = []
  await tour(shop, language, async (screen) => {
    await shop.page.screenshot({ path: testInfo.outputPath(`${screen}.png`) })
    const found = [
      ...(await shop.page.evaluate(layoutFaults)),
      ...(await more()),
    ]
    faults.push(...found.map((fault) => `${screen}: ${fault}`))
  })
  expect(faults).toEqual([])
}

test("axe finds nothing serious on any screen", async ({
  shop,
  page,
}, testInfo) => {
  await page.addInitScript({ path: require.resolve("axe-core/axe.min.js") })
  await checkEveryScreen(shop, "en", testInfo, async () => {
    const { violations } = await page.evaluate(() => window.axe.run())
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id} ${node.html.slice(0, 160)}`),
      )
  })
})

test("every screen works at 200% font size", async ({
  shop,
  page,
}, testInfo) => {
  await doubleTheText(page)
  await checkEveryScreen(shop, "en", testInfo)
})

for (const language of ["ta", "ru", "ja", "fr"]) {
  test(`nothing is clipped in ${language}`, async ({ shop }, testInfo) => {
    await checkEveryScreen(shop, language, testInfo)
  })
}

test("Tamil, Bengali and Japanese labels need no system font, so none is a box", async ({
  shop,
  page,
  context,
}) => {
  const cdp = await context.newCDPSession(page)
  await cdp.send("DOM.enable")
  await cdp.send("CSS.enable")
  const systemFontsUsed = async () => {
    const { root } = await cdp.send("DOM.getDocument")
    const { nodeIds } = await cdp.send("DOM.querySelectorAll", {
      nodeId: root.nodeId,
      selector: "div[dir=auto]",
    })
    const used = await Promise.all(
      nodeIds.map((nodeId) =>
        cdp.send("CSS.getPlatformFontsForNode", { nodeId }),
      ),
    )
    expect(used.length).toBeGreaterThan(20)
    return used.flatMap(({ fonts }) =>
      fonts.filter((font) => !font.isCustomFont),
    )
  }
  for (const language of ["ta", "bn", "ja"]) {
    await shop.launchWith({ language })
    await expect.poll(systemFontsUsed).toEqual([])
  }
})

test("a chosen language applies at once, to stored errors too", async ({
  shop,
}) => {
  await shop.connect()
  await shop.atPrinter(() => shop.tap("Paper out", "switch"))
  await shop.fill("Text to print", "Bill")
  await shop.tap("Print 1 copy")
  await shop.sees("The printer is out of paper")
  await shop.tap("Close")
  await shop.tap("Settings", "tab")
  await shop.tap(/^Language/)
  await shop.tap("Русский", "radio")
  await shop.tap("История", "tab")
  await expect(shop.control(/^Bill.*1 копия.*бумаг/)).toBeVisible()
})

test.describe("on a Japanese device", () => {
  test.use({ locale: "ja-JP" })
  test("the app speaks the device's language", async ({ shop }) => {
    await expect(shop.control("設定", "tab")).toBeVisible()
  })
})

test.describe("on an Arabic device", () => {
  test.use({ locale: "ar-SA" })

  test("the interface mirrors, and the paper's sides do not", async ({
    shop,
  }) => {
    const x = async (name, role) =>
      (await shop.control(name, role).boundingBox()).x
    expect(await x("Print", "tab")).toBeGreaterThan(await x("Settings", "tab"))
    await shop.tap("More options")
    expect(await x("Left", "radio")).toBeLessThan(await x("Right", "radio"))
    await expect(shop.control("Right", "radio")).toBeChecked()
    await shop.tap("Close")
    await shop.connect()
    await shop.printText("Total 12.50")
    expect((await shop.paper()).elements).toMatchObject([
      { text: "Total 12.50", x: 384 - 11 * 12 },
    ])
  })

  test("nothing is clipped", async ({ shop }, testInfo) => {
    await checkEveryScreen(shop, "en", testInfo)
  })
})

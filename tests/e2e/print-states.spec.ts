import { createTranslator } from "@/lib/locales/translator"

import { doubleTheText, layoutFaults } from "./layout"
import { gradient } from "./pictures"
import { expect, test } from "./shop"

const BILL = "Basmati rice 5kg 450.00\nToor dal 2 x 60.00\nSunflower oil 162.50"
const CODES = Array.from({ length: 40 }, (_, at) => `WIFI-${7300 + at}-K`)

/** Puts Print in each of its states, and calls `visit` on each. */
async function everyState(shop, language, visit) {
  const t = createTranslator().getFixedT(language)
  const paste = async (text) => {
    await shop.page.evaluate((it) => navigator.clipboard.writeText(it), text)
    await shop.tap(t("print.paste"))
  }
  await shop.launchWith({
    language,
    defaultText: "Corner Store\nBill {no}",
    defaultTextLook: { align: "center", divider: true },
    nextSlipNumber: 41,
  })
  await shop.tap(t("status.disconnected"))
  await shop.pick()
  await visit("empty")
  await shop.fill(t("print.textLabel"), BILL)
  await visit("typing")
  await shop.tap(t("print.addUp"))
  await visit("bill")
  await shop.tap(t("print.clear"))
  await paste("அரிசி ₹450\nபருப்பு ₹120")
  await shop.sees(t("print.turnOnStrict"))
  await visit("hint")
  await paste("Rice 120.00\nOil 160.00\nTotal 120.00")
  await shop.control(t("print.correct")).waitFor()
  await visit("disputed")

  await shop.tap(t("kind.qr"), "radio")
  await paste("upi://pay?pa=corner@bank")
  await visit("qr")
  await shop.tap(t("kind.image"), "radio")
  const chooser = shop.page.waitForEvent("filechooser")
  await shop.tap(t("print.gallery"))
  const file = {
    name: "a.png",
    mimeType: "image/png",
    buffer: gradient(384, 300),
  }
  await (await chooser).setFiles(file)
  await shop.control(new RegExp(`^${t("preview.showAll")}`)).waitFor()
  await visit("image")

  await shop.tap(t("kind.text"), "radio")
  await paste(CODES.join("\n"))
  await shop.tap(t("print.split"))
  await visit("split")
  await shop.tap(new RegExp(`^${t("print.splitBy.line")}`))
  await visit("batch")
  await shop.tap(new RegExp(`^${t("print.buttonSlips", { count: 40 })}`))
  await shop.page.getByRole("progressbar").waitFor()
  await visit("job")
}

const LANGUAGES = [
  ["English", "en", "en-US"],
  ["Tamil", "ta", "en-US"],
  ["mirrored", "en", "ar-SA"],
]

for (const [width, height] of [
  [360, 640],
  [390, 844],
])
  for (const percent of [100, 200])
    for (const [name, language, locale] of LANGUAGES)
      test.describe(() => {
        test.use({
          viewport: { width, height },
          locale,
          permissions: ["clipboard-read", "clipboard-write"],
        })
        test(`nothing is clipped at ${width}x${height}, ${percent}%, ${name}`, async ({
          shop,
          page,
        }, testInfo) => {
          if (percent === 200) await doubleTheText(page)
          const faults = []
          await everyState(shop, language, async (state) => {
            await page.waitForTimeout(700)
            await page.screenshot({ path: testInfo.outputPath(`${state}.png`) })
            const found = await page.evaluate(layoutFaults)
            faults.push(...found.map((fault) => `${state}: ${fault}`))
          })
          expect(faults).toEqual([])
        })
      })

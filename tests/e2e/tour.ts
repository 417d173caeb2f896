import { createTranslator } from "@/lib/locales/translator"

import { gradient } from "./pictures"
import { expect } from "./shop"

const startsWith = (text) => new RegExp(`^${text.replace(/[()?.]/g, "\\$&")}`)

/** Opens every screen and kind of sheet in `language`, and calls `visit` on each. */
export async function tour(shop, language, visit) {
  const t = createTranslator().getFixedT(language)
  const row = (key) => shop.tap(startsWith(t(key)))
  const back = () => shop.tap(t("common.back"))
  const close = () => shop.tap(t("common.close"))
  const stop = async (name) => {
    await shop.page.waitForTimeout(400)
    await visit(name)
  }

  await shop.launchWith({ language, copies: 2, cutAtEnd: true, feedLines: 3 })
  await stop("empty print")
  await shop.tap(t("tabs.saved"), "tab")
  await stop("empty saved")
  await shop.tap(t("tabs.history"), "tab")
  await stop("empty history")

  await shop.tap(t("tabs.print"), "tab")
  await shop.fill(
    t("print.textLabel"),
    "Rice            ₹450\nDal              120",
  )
  await shop.sees(t("print.turnOnStrict"))
  await stop("print")
  await shop.tap(startsWith(t("print.strict")), "switch")
  await stop("print slip")
  await shop.tap(t("print.moreOptions"))
  await stop("print options")
  await shop.tap(t("settings.dateFormat"))
  await stop("date sheet")
  await close()
  await shop.tap(t("print.button", { count: 2 }))
  await shop.sees(t("picker.paired"))
  await stop("picker")
  await shop.pick()
  await shop.sees(t("job.printed", { count: 2 }))
  await shop.tap(t("virtual.title"))
  await stop("virtual printer")
  await close()

  await shop.tap(t("common.save"))
  await stop("saved editor")
  await shop.tap(t("common.save"))
  await shop.tap(t("tabs.saved"), "tab")
  await expect(shop.control(t("saved.add"))).toBeVisible()
  await stop("saved")
  await shop.tap(t("tabs.history"), "tab")
  await stop("history")
  await shop.tap(/^Rice ₹450, .* · /)
  await stop("history entry")
  await back()

  await shop.tap(t("tabs.print"), "tab")
  await shop.tap(t("kind.image"), "radio")
  const chooser = shop.page.waitForEvent("filechooser")
  await shop.tap(t("print.gallery"))
  await (
    await chooser
  ).setFiles({
    name: "a.png",
    mimeType: "image/png",
    buffer: gradient(384, 900),
  })
  await shop.control(startsWith(t("preview.showAll"))).waitFor()
  await shop.control(t("kind.image"), "radio").scrollIntoViewIfNeeded()
  await stop("image")
  await shop.tap(startsWith(t("preview.showAll")))
  await shop.control(t("preview.paper"), "group").waitFor()
  await stop("whole slip")
  await back()

  await shop.tap(t("tabs.settings"), "tab")
  await stop("settings")
  await row("defaultText.title")
  await shop.fill(t("defaultText.textAt.top"), "Corner Store {no} {copyname}")
  await stop("default text")
  await shop.tap(t("defaultText.insert"))
  await stop("insert menu")
  await row("defaultText.payment.title")
  await shop.fill(t("defaultText.payment.field"), "corner@okbank")
  await stop("payment code")
  await shop.tap(t("defaultText.useCode"))
  await stop("default text with a code")
  await back()
  await row("commands.title")
  await shop.tap(t("commands.add"))
  await shop.fill(t("commands.name"), "Bold")
  await shop.fill(t("commands.value"), "ESC E 1")
  await stop("command editor")
  await shop.tap(startsWith(t("commands.useRewrite")))
  await shop.tap(t("commands.attachOffer"))
  await shop.tap(t("common.save"))
  await shop.control(t("commands.presets")).waitFor()
  await stop("commands")
  await back()
  await shop.control(t("settings.erase")).scrollIntoViewIfNeeded()
  await stop("settings end")
}

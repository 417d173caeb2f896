import { ask } from "@/providers/sheet-host"
import { notify, reporting } from "@/providers/toast-host"
import { buyUpgrade, restorePurchase } from "@/store/entitlement"
import { translator } from "@/store/language"

const { t } = translator

export async function upgrade(): Promise<void> {
  await buyUpgrade()
  notify("success", t("settings.upgraded"))
}

export async function restore(): Promise<void> {
  if (await restorePurchase()) notify("success", t("settings.upgraded"))
  else notify("info", t("settings.nothingToRestore"))
}

/** Asks first, since a banner is easily tapped by mistake. */
export function offerUpgrade(): void {
  ask({
    title: t("settings.upgradeHint"),
    options: [
      {
        title: t("settings.upgrade"),
        icon: "star-outline",
        hue: "amber",
        onPress: () => reporting(upgrade()),
      },
      {
        title: t("settings.restore"),
        icon: "refresh-outline",
        hue: "green",
        onPress: () => reporting(restore()),
      },
    ],
  })
}

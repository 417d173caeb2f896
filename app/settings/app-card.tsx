import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { chooseSetting } from "@/app/actions/settings"
import { restore, upgrade } from "@/app/actions/upgrade"
import { useBusy } from "@/app/hooks/use-busy"
import { askToErase } from "@/app/settings/erase-question"
import { ActionRow } from "@/components/action-row"
import { LinkRow } from "@/components/link-row"
import { SectionCard } from "@/components/section-card"
import {
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
} from "@/lib/locales/languages"
import { useEntitlement } from "@/store/entitlement"
import { useSettings } from "@/store/settings"

export function AppCard(): ReactElement {
  const { t } = useTranslation()
  const language = useSettings((settings) => settings.language)
  const isPaid = useEntitlement((entitlement) => entitlement.isPaid)
  const [isBusy, run] = useBusy()

  const nameOf = (code: Language | null): string =>
    code ? LANGUAGE_NAMES[code] : t("settings.deviceLanguage")
  const chooseLanguage = (): void =>
    chooseSetting(
      "language",
      t("settings.language"),
      [null, ...LANGUAGES].map((value) => ({ value, title: nameOf(value) })),
    )

  return (
    <SectionCard title={t("settings.app")}>
      <LinkRow
        icon="language-outline"
        title={t("settings.language")}
        hint={nameOf(language)}
        onPress={chooseLanguage}
      />
      <ActionRow
        icon={isPaid ? "checkmark-outline" : "star-outline"}
        hue={isPaid ? "green" : "amber"}
        title={t(isPaid ? "settings.upgraded" : "settings.upgrade")}
        hint={t("settings.upgradeHint")}
        disabled={isPaid || isBusy}
        onPress={() => run(upgrade)}
      />
      <ActionRow
        icon="refresh-outline"
        hue="green"
        title={t("settings.restore")}
        disabled={isBusy}
        onPress={() => run(restore)}
      />
      <ActionRow
        icon="trash-outline"
        hue="red"
        title={t("settings.erase")}
        disabled={isBusy}
        onPress={askToErase}
      />
    </SectionCard>
  )
}

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import {
  chooseDateFormat,
  dateSample,
  setSettings,
} from "@/app/actions/settings"
import { useMinute } from "@/app/hooks/use-minute"
import { useOptionsInEffect } from "@/app/print/use-options-in-effect"
import { navigation } from "@/app/routes"
import { AlignChips } from "@/components/align-chips"
import { ChipGroup } from "@/components/chip-group"
import { IconButton } from "@/components/icon-button"
import { LinkRow } from "@/components/link-row"
import { SectionCard } from "@/components/section-card"
import { SwitchRow } from "@/components/switch-row"
import { defaultTextSummary } from "@/lib/default-text-settings"
import type { SlipKind } from "@/lib/slip/slip"
import { useSettings } from "@/store/settings"

const QUALITIES = ["medium", "high"] as const

type OptionsCardProps = { kind: SlipKind }

/** A switch shows or hides only rows below itself, so that it stays in place. */
export function OptionsCard({ kind }: OptionsCardProps): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const inEffect = useOptionsInEffect(kind)
  useMinute()
  return (
    <SectionCard>
      <SwitchRow
        title={t("print.date")}
        hint={dateSample(settings.dateFormat)}
        value={settings.dateEnabled}
        onChange={(dateEnabled) => setSettings({ dateEnabled })}
      >
        <IconButton
          icon="calendar-outline"
          label={t("settings.dateFormat")}
          onPress={() => chooseDateFormat({ dateEnabled: true })}
        />
      </SwitchRow>
      <SwitchRow
        title={t("defaultText.title")}
        hint={defaultTextSummary(settings, t) || t("defaultText.invite")}
        value={settings.defaultTextEnabled}
        onChange={(defaultTextEnabled) => setSettings({ defaultTextEnabled })}
      >
        <IconButton
          icon="create-outline"
          label={t("defaultText.edit")}
          onPress={() => navigation.navigate("DefaultText")}
        />
      </SwitchRow>
      {kind !== "text" && inEffect.align && (
        <View className="border-t border-gray-100 px-4 py-3">
          <AlignChips
            value={settings.align}
            onChange={(align) => setSettings({ align })}
          />
        </View>
      )}
      {inEffect.tidy && (
        <SwitchRow
          title={t("print.tidy")}
          hint={t("print.tidyHint")}
          value={settings.tidyLayout}
          onChange={(tidyLayout) => setSettings({ tidyLayout })}
        />
      )}
      {inEffect.strict && (
        <SwitchRow
          title={t("print.strict")}
          hint={t("print.strictHint")}
          value={settings.strictMode}
          onChange={(strictMode) => setSettings({ strictMode })}
        />
      )}
      {inEffect.strict && settings.strictMode && (
        <View className="px-3 pb-3">
          <ChipGroup
            label={t("print.quality")}
            chips={QUALITIES.map((value) => ({
              value,
              label: t(`print.${value}`),
            }))}
            value={settings.strictQuality}
            onChange={(strictQuality) => setSettings({ strictQuality })}
          />
        </View>
      )}
      <LinkRow
        title={t("commands.title")}
        hint={t("commands.hint")}
        onPress={() => navigation.navigate("Commands")}
      />
    </SectionCard>
  )
}

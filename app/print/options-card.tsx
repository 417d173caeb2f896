import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import {
  chooseDateFormat,
  dateSample,
  setSettings,
} from "@/app/actions/settings"
import { useMinute } from "@/app/hooks/use-minute"
import { navigation } from "@/app/routes"
import { AlignChips } from "@/components/align-chips"
import { ChipGroup } from "@/components/chip-group"
import { IconButton } from "@/components/icon-button"
import { LinkRow } from "@/components/link-row"
import { SectionCard } from "@/components/section-card"
import { SizeChips } from "@/components/size-chips"
import { SwitchRow } from "@/components/switch-row"
import { defaultTextSummary } from "@/lib/settings"
import { useDraft } from "@/store/draft"
import { useSettings } from "@/store/settings"

const QUALITIES = ["medium", "high"] as const

export function OptionsCard(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const kind = useDraft((draft) => draft.kind)
  useMinute()
  return (
    <SectionCard>
      <View className="flex-row flex-wrap gap-3 p-3">
        {kind === "text" && (
          <SizeChips
            value={settings.fontSize}
            onChange={(fontSize) => setSettings({ fontSize })}
          />
        )}
        <AlignChips
          value={settings.align}
          onChange={(align) => setSettings({ align })}
        />
      </View>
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
        hint={defaultTextSummary(settings) || t("defaultText.invite")}
        value={settings.defaultTextEnabled}
        onChange={(defaultTextEnabled) => setSettings({ defaultTextEnabled })}
      >
        <IconButton
          icon="create-outline"
          label={t("defaultText.edit")}
          onPress={() => navigation.navigate("DefaultText")}
        />
      </SwitchRow>
      <SwitchRow
        title={t("print.strict")}
        hint={t("print.strictHint")}
        value={settings.strictMode}
        onChange={(strictMode) => setSettings({ strictMode })}
      />
      {settings.strictMode && (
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

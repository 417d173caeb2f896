import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import {
  chooseDateFormat,
  dateSample,
  setSettings,
} from "@/app/actions/settings"
import { useMinute } from "@/app/hooks/use-minute"
import { closeField } from "@/app/print/typing"
import { navigation } from "@/app/routes"
import { AlignChips } from "@/components/align-chips"
import { ChipGroup } from "@/components/chip-group"
import { IconButton } from "@/components/icon-button"
import { LinkRow } from "@/components/link-row"
import { SizeChips } from "@/components/size-chips"
import { SwitchRow } from "@/components/switch-row"
import { defaultTextSummary } from "@/lib/slip/default-text-summary"
import type { SlipKind } from "@/lib/slip/slip"
import { ask, closeSheet } from "@/providers/sheet-host"
import { translator } from "@/store/language"
import { useSettings } from "@/store/settings"

const QUALITIES = ["medium", "high"] as const

const leaving = (go: () => void) => (): void => {
  closeSheet()
  go()
}

type AllOptionsProps = { kind: SlipKind }

/** No row comes or goes, since that would move the others in a sheet. */
function AllOptions({ kind }: AllOptionsProps): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  useMinute()
  return (
    <>
      <View className="flex-row flex-wrap gap-3 px-4 pb-3">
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
          onPress={leaving(() => chooseDateFormat({ dateEnabled: true }))}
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
          onPress={leaving(() => navigation.navigate("DefaultText"))}
        />
      </SwitchRow>
      <SwitchRow
        title={t("print.strict")}
        hint={t("print.strictHint")}
        value={settings.strictMode}
        onChange={(strictMode) => setSettings({ strictMode })}
      />
      <View className="px-4 pb-3">
        <ChipGroup
          label={t("print.quality")}
          showsLabel={false}
          chips={QUALITIES.map((value) => ({
            value,
            label: t(`print.${value}`),
          }))}
          value={settings.strictMode ? settings.strictQuality : null}
          onChange={(strictQuality) =>
            setSettings({ strictMode: true, strictQuality })
          }
        />
      </View>
      <SwitchRow
        title={t("print.tidy")}
        hint={t("print.tidyHint")}
        value={settings.tidyLayout}
        onChange={(tidyLayout) => setSettings({ tidyLayout })}
      />
      <LinkRow
        title={t("commands.title")}
        hint={t("commands.hint")}
        onPress={leaving(() => navigation.navigate("Commands"))}
      />
    </>
  )
}

/** The options row in words, with the choices that it has no room for. */
export function showAllOptions(kind: SlipKind): void {
  closeField()
  ask({
    title: translator.t("print.options"),
    body: <AllOptions kind={kind} />,
    options: [],
  })
}

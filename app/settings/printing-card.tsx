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
import { LinkRow } from "@/components/link-row"
import { Notice } from "@/components/notice"
import { RowText } from "@/components/row-text"
import { SectionCard } from "@/components/section-card"
import { Stepper } from "@/components/stepper"
import { SwitchRow } from "@/components/switch-row"
import { MAX_FEED_LINES } from "@/lib/limits"
import { defaultTextSummary } from "@/lib/slip/default-text-summary"
import { cutsIntoSlip } from "@/lib/settings"
import { useSettings } from "@/store/settings"

export function PrintingCard(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  useMinute()
  return (
    <SectionCard title={t("settings.printing")}>
      <View className="flex-row flex-wrap items-center justify-end gap-2 border-t border-gray-100 px-4 py-3">
        <View className="grow basis-40 flex-row items-center gap-3">
          <RowText
            icon="arrow-down-outline"
            hue="amber"
            title={t("settings.feed")}
          />
        </View>
        <Stepper
          name={t("settings.feed")}
          value={settings.feedLines}
          least={0}
          most={MAX_FEED_LINES}
          onStep={(step) =>
            setSettings(({ feedLines }) => ({ feedLines: feedLines + step }))
          }
        />
      </View>
      {cutsIntoSlip(settings) && (
        <View className="px-4 pb-3">
          <Notice text={t("preview.bladeInside")} />
        </View>
      )}
      <LinkRow
        icon="storefront-outline"
        title={t("defaultText.title")}
        hint={defaultTextSummary(settings, t) || t("defaultText.invite")}
        onPress={() => navigation.navigate("DefaultText")}
      />
      <LinkRow
        icon="calendar-outline"
        hue="green"
        title={t("settings.dateFormat")}
        hint={dateSample(settings.dateFormat)}
        onPress={chooseDateFormat}
      />
      <SwitchRow
        icon="hand-left-outline"
        hue="amber"
        title={t("settings.wait")}
        hint={t("settings.waitHint")}
        value={settings.waitBetweenCopies}
        onChange={(waitBetweenCopies) => setSettings({ waitBetweenCopies })}
      />
      <SwitchRow
        icon="bluetooth-outline"
        title={t("settings.autoConnect")}
        hint={t("settings.autoConnectHint")}
        value={settings.autoConnect}
        onChange={(autoConnect) => setSettings({ autoConnect })}
      />
      <LinkRow
        icon="code-slash-outline"
        hue="green"
        title={t("commands.title")}
        hint={t("commands.hint")}
        onPress={() => navigation.navigate("Commands")}
      />
    </SectionCard>
  )
}

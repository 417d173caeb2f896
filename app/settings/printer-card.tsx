import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { openCheck } from "@/app/actions/check-printer"
import { chooseSetting, setSettings } from "@/app/actions/settings"
import { navigation } from "@/app/routes"
import { AdvancedRows } from "@/app/settings/advanced-rows"
import { ActionRow } from "@/components/action-row"
import { Icon } from "@/components/icon"
import { LinkRow } from "@/components/link-row"
import { RowText } from "@/components/row-text"
import { SectionCard } from "@/components/section-card"
import { SwitchRow } from "@/components/switch-row"
import { sampleOf } from "@/lib/escpos/code-pages"
import { PAPER_WIDTHS, type PaperWidth } from "@/lib/geometry"
import { columnsOf } from "@/lib/layout/page"
import { palette } from "@/lib/palette"
import { type Learned, reportsOf } from "@/lib/sending/learned"
import { CODE_PAGES, ROLL_MM } from "@/lib/settings"
import { useActivity } from "@/store/activity"
import { useSettings } from "@/store/settings"

function reportsKey(
  learned: Learned,
): "Unknown" | "Nothing" | "Faults" | "Progress" | "All" {
  const { faults, progress } = reportsOf(learned)
  if (progress) return faults ? "All" : "Progress"
  if (faults === null) return "Unknown"
  return faults ? "Faults" : "Nothing"
}

/** The current printer's own settings. */
export function PrinterCard(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const printer = useActivity((state) => state.lastPrinter)
  const [showsAdvanced, setShowsAdvanced] = useState(false)
  const paperName = (dots: PaperWidth): string =>
    t("settings.paper", { mm: ROLL_MM[dots], dots })

  const choosePaper = (): void =>
    chooseSetting(
      "paperWidthDots",
      t("settings.paperWidth"),
      PAPER_WIDTHS.map((value) => ({
        value,
        title: paperName(value),
        hint: t("settings.paperColumns", { columns: columnsOf(value, "S") }),
      })),
    )

  const choosePage = (): void =>
    chooseSetting(
      "codePage",
      t("settings.codePage"),
      CODE_PAGES.map((value) => ({
        value,
        title: String(value),
        hint: sampleOf(value),
      })),
    )

  return (
    <SectionCard title={t("settings.printer")}>
      <LinkRow
        icon="print-outline"
        title={printer?.name ?? t("settings.noPrinter")}
        hint={t("settings.perPrinter")}
        onPress={() => navigation.navigate("PrinterPicker")}
      />
      <LinkRow
        icon="construct-outline"
        title={t("check.title")}
        hint={t("check.hint")}
        onPress={openCheck}
      />
      {printer && (
        <View className="flex-row items-center gap-3 border-t border-gray-100 px-4 py-3">
          <RowText
            icon="information-circle-outline"
            hue="gray"
            title={t("settings.reports")}
            hint={t(`settings.reports${reportsKey(printer.learned)}`)}
          />
        </View>
      )}
      <LinkRow
        icon="resize-outline"
        hue="green"
        title={t("settings.paperWidth")}
        hint={paperName(settings.paperWidthDots)}
        onPress={choosePaper}
      />
      <SwitchRow
        icon="cut-outline"
        hue="amber"
        title={t("settings.cut")}
        hint={t("settings.cutHint")}
        value={settings.cutAtEnd}
        onChange={(cutAtEnd) => setSettings({ cutAtEnd })}
      />
      <LinkRow
        icon="text-outline"
        title={t("settings.codePage")}
        hint={String(settings.codePage)}
        onPress={choosePage}
      />
      <ActionRow
        icon="options-outline"
        hue="gray"
        title={t("settings.advanced")}
        onPress={() => setShowsAdvanced(!showsAdvanced)}
      >
        <Icon
          name={showsAdvanced ? "chevron-up-outline" : "chevron-down-outline"}
          color={palette.gray[500]}
        />
      </ActionRow>
      {showsAdvanced && <AdvancedRows />}
    </SectionCard>
  )
}

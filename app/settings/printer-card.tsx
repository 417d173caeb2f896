import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { startTestPrint } from "@/app/actions/print"
import { chooseSetting, setSettings } from "@/app/actions/settings"
import { navigation } from "@/app/routes"
import { Button } from "@/components/button"
import { LinkRow } from "@/components/link-row"
import { SectionCard } from "@/components/section-card"
import { SwitchRow } from "@/components/switch-row"
import { composeSetup } from "@/lib/commands/attached"
import { codeTableOf, sampleOf, tablesOf } from "@/lib/escpos/code-pages"
import { PAPER_WIDTHS, type PaperWidth } from "@/lib/geometry"
import { columnsOf } from "@/lib/layout/page"
import { CODE_PAGES, PACES } from "@/lib/settings"
import { testSlipSource } from "@/lib/slip/test-slip"
import { ask, type Option } from "@/providers/sheet-host"
import { useActivity } from "@/store/activity"
import { currentLanguage } from "@/store/language"
import { useSettings } from "@/store/settings"

const ROLL_MM: Record<PaperWidth, number> = { 384: 58, 512: 80, 576: 80 }

/** The current printer's own settings. */
export function PrinterCard(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const printerName = useActivity((state) => state.lastPrinter?.name)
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

  const chooseTable = (): void => {
    const current = codeTableOf(settings)
    const tables = new Set([...tablesOf(settings.codePage), current])
    const options: Option[] = [...tables].map((codeTable) => ({
      title: `ESC t ${codeTable}`,
      chosen: codeTable === current,
      onPress: () => setSettings({ codeTable }),
    }))
    options.push({
      title: t("settings.otherTable"),
      hint: t("settings.otherTableHint"),
      onPress: () => navigation.navigate("CodeTable"),
    })
    ask({
      title: t("settings.codeTable"),
      message: t("settings.codeTableHint"),
      options,
    })
  }

  const choosePace = (): void =>
    chooseSetting(
      "pace",
      t("settings.pace"),
      PACES.map((value) => ({
        value,
        title: t(`settings.paces.${value}`),
        hint: t(`settings.paceHints.${value}`),
      })),
    )

  const printTestSlip = (): Promise<void> =>
    startTestPrint(() => {
      // An attached font or margin would make the rulers lie.
      const setup = composeSetup(useSettings.getState(), [])
      const words = {
        ruler: t("settings.testRuler"),
        widths: t("settings.testWidths"),
        sizes: t("settings.testSizes"),
        tables: t("settings.testTables"),
      }
      return { source: testSlipSource(setup, words, currentLanguage()), setup }
    })

  return (
    <SectionCard title={t("settings.printer")}>
      <LinkRow
        icon="print-outline"
        title={printerName ?? t("settings.noPrinter")}
        hint={t("settings.perPrinter")}
        onPress={() => navigation.navigate("PrinterPicker")}
      />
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
      <LinkRow
        icon="keypad-outline"
        title={t("settings.codeTable")}
        hint={String(codeTableOf(settings))}
        onPress={chooseTable}
      />
      <LinkRow
        icon="speedometer-outline"
        hue="green"
        title={t("settings.pace")}
        hint={t(`settings.paces.${settings.pace}`)}
        onPress={choosePace}
      />
      <View className="border-t border-gray-100 p-3">
        <Button
          kind="outline"
          label={t("settings.testSlip")}
          onPress={printTestSlip}
        />
      </View>
    </SectionCard>
  )
}

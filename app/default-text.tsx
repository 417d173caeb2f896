import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { shallow } from "zustand/shallow"

import { startTestPrint } from "@/app/actions/print"
import { setSettings } from "@/app/actions/settings"
import { ContentCard } from "@/app/default-text/content-card"
import { SamplePaper, SHOWN } from "@/app/default-text/sample-paper"
import { SlipNumberCard } from "@/app/default-text/slip-number-card"
import { useDefaultTexts } from "@/app/default-text/use-default-texts"
import { useLeaveGuard } from "@/app/hooks/use-leave-guard"
import { Button } from "@/components/button"
import { ChipGroup } from "@/components/chip-group"
import { LookCard } from "@/components/look-card"
import { Notice } from "@/components/notice"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import { SwitchRow } from "@/components/switch-row"
import type { DefaultTextKey } from "@/lib/default-text-settings"
import type { Content } from "@/lib/slip/slip"
import { markedAsTest, slipSource } from "@/lib/slip/slip-source"
import { notify } from "@/providers/toast-host"
import { useKeyboardHeight } from "@/providers/use-keyboard-height"
import { currentSetup, sampleSlip } from "@/store/new-slip"
import { useSettings } from "@/store/settings"

const ENDS = ["top", "bottom"] as const

export default function DefaultTextScreen(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const { texts, problem, change } = useDefaultTexts()
  const [opened] = useState(texts)
  const [showsSecond, setShowsSecond] = useState(
    !!(texts.secondText || texts.secondTextQr || settings.secondTextPicture),
  )
  const [typedNumber, setTypedNumber] = useState<string | null>(null)
  const isTyping = useKeyboardHeight() > 0

  const sample = useMemo<Content>(
    () => ({
      kind: "text",
      content: t("defaultText.sampleBody"),
      imagePath: null,
    }),
    [t],
  )
  const firstEnd = settings.defaultTextPosition
  const secondEnd = firstEnd === "top" ? "bottom" : "top"
  const usesNumber = Object.values(texts).some((text) => text.includes("{no}"))

  useLeaveGuard(problem !== null || (usesNumber && typedNumber !== null))

  const revert = (): void => {
    change(opened)
    notify("info", t("defaultText.reverted"), async () => change(texts))
  }

  const printSample = (): Promise<void> =>
    startTestPrint(() => ({
      source: markedAsTest(
        slipSource(sampleSlip(sample, SHOWN)),
        t("defaultText.testMark"),
      ),
      setup: currentSetup(),
    }))

  const contentCard = (
    key: DefaultTextKey,
    end: "top" | "bottom",
  ): ReactElement => (
    <ContentCard textKey={key} end={end} texts={texts} onChange={change} />
  )
  const lookCard = (key: `${DefaultTextKey}Look`): ReactElement => (
    <LookCard
      look={settings[key]}
      printAlign={settings.align}
      onChange={(changed) =>
        setSettings((current) => ({ [key]: { ...current[key], ...changed } }))
      }
    />
  )

  const buttons = (
    <>
      {problem === "writeFailed" && (
        <View className="w-full">
          <Notice
            text={t("failure.storage")}
            action={{ label: t("common.retry"), onPress: () => change({}) }}
          />
        </View>
      )}
      <Button
        kind="outline"
        className="flex-1"
        label={t("defaultText.revert")}
        disabled={shallow(texts, opened)}
        onPress={revert}
      />
      <Button
        className="flex-1"
        icon="print-outline"
        label={t("defaultText.testPrint")}
        disabled={problem !== null}
        onPress={printSample}
      />
    </>
  )
  return (
    <StackedScreen
      header={<SamplePaper sample={sample} isShort={isTyping} />}
      buttons={(!isTyping || problem === "writeFailed") && buttons}
    >
      {contentCard("defaultText", firstEnd)}
      {usesNumber && (
        <SlipNumberCard typed={typedNumber} onType={setTypedNumber} />
      )}
      <SectionCard>
        <SwitchRow
          title={t("defaultText.enabled")}
          hint={t("defaultText.autosave")}
          value={settings.defaultTextEnabled}
          onChange={(defaultTextEnabled) => setSettings({ defaultTextEnabled })}
        />
        <View className="border-t border-gray-100 p-3">
          <ChipGroup
            label={t("defaultText.position")}
            chips={ENDS.map((value) => ({
              value,
              label: t(`defaultText.${value}`),
            }))}
            value={firstEnd}
            onChange={(defaultTextPosition) =>
              setSettings({ defaultTextPosition })
            }
          />
        </View>
      </SectionCard>
      {lookCard("defaultTextLook")}
      {showsSecond ? (
        <>
          {contentCard("secondText", secondEnd)}
          {lookCard("secondTextLook")}
        </>
      ) : (
        <Button
          kind="soft"
          icon="add-outline"
          label={t(`defaultText.addSecond.${secondEnd}`)}
          onPress={() => setShowsSecond(true)}
        />
      )}
    </StackedScreen>
  )
}

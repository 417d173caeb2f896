import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { shallow } from "zustand/shallow"

import { startTestPrint } from "@/app/actions/print"
import { setSettings } from "@/app/actions/settings"
import { SlipNumberCard } from "@/app/default-text/slip-number-card"
import { useDefaultTexts } from "@/app/default-text/use-default-texts"
import { useLeaveGuard } from "@/app/hooks/use-leave-guard"
import { SlipPreview } from "@/app/preview/slip-preview"
import { Button } from "@/components/button"
import { ChipGroup } from "@/components/chip-group"
import { DefaultTextCard } from "@/components/default-text-card"
import { LookCard } from "@/components/look-card"
import { Notice } from "@/components/notice"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import { SwitchRow } from "@/components/switch-row"
import type { Content } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"
import { notify } from "@/providers/toast-host"
import { sampleSlip } from "@/store/new-slip"
import { printTest } from "@/store/printing"
import { useSettings } from "@/store/settings"

const ENDS = ["top", "bottom"] as const

type TextKey = "defaultText" | "secondText"

export default function DefaultTextScreen(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const { texts, problem, change } = useDefaultTexts()
  const [opened] = useState(texts)
  const [showsSecond, setShowsSecond] = useState(texts.secondText !== "")
  useLeaveGuard(problem !== null)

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

  const revert = (): void => {
    change(opened)
    notify("info", t("defaultText.reverted"), async () => change(texts))
  }

  const textCard = (key: TextKey, end: "top" | "bottom"): ReactElement => (
    <DefaultTextCard
      end={end}
      text={texts[key]}
      onChange={(text) => change({ [key]: text })}
    />
  )
  const lookCard = (key: `${TextKey}Look`): ReactElement => (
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
        className="grow"
        label={t("defaultText.revert")}
        disabled={shallow(texts, opened)}
        onPress={revert}
      />
      <Button
        className="grow"
        icon="print-outline"
        label={t("defaultText.testPrint")}
        disabled={problem !== null}
        onPress={() =>
          startTestPrint(() =>
            printTest(() => ({ ...slipSource(sampleSlip(sample)), copies: 1 })),
          )
        }
      />
    </>
  )
  return (
    <StackedScreen buttons={buttons}>
      <SectionCard>
        <SwitchRow
          title={t("defaultText.enabled")}
          value={settings.defaultTextEnabled}
          onChange={(defaultTextEnabled) => setSettings({ defaultTextEnabled })}
        />
      </SectionCard>
      {textCard("defaultText", firstEnd)}
      <SlipPreview content={sample} />
      {lookCard("defaultTextLook")}
      <SectionCard>
        <View className="p-3">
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
      {usesNumber && <SlipNumberCard />}
      {showsSecond ? (
        <>
          {textCard("secondText", secondEnd)}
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

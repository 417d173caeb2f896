import { type ReactElement, useEffect, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { startTestPrint } from "@/app/actions/print"
import { setSettings } from "@/app/actions/settings"
import { CodeCard } from "@/app/default-text/code-card"
import { LogoCard } from "@/app/default-text/logo-card"
import { SamplePaper, SHOWN } from "@/app/default-text/sample-paper"
import { SlipNumberCard } from "@/app/default-text/slip-number-card"
import { TextCard } from "@/app/default-text/text-card"
import { useDefaultTexts } from "@/app/default-text/use-default-texts"
import { useLeaveGuard } from "@/app/hooks/use-leave-guard"
import { ActionRow } from "@/components/action-row"
import { Button } from "@/components/button"
import { Label } from "@/components/label"
import { Notice } from "@/components/notice"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import { SwitchRow } from "@/components/switch-row"
import { shieldTaps } from "@/components/tap-shield"
import { TextField } from "@/components/text-field"
import {
  DEFAULT_TEXTS,
  type DefaultTextKey,
  endOf,
  firstLooks,
  isEmpty,
  keyAt,
  otherEnd,
} from "@/lib/default-text-settings"
import { LIMITS } from "@/lib/limits"
import type { FieldName } from "@/lib/slip/default-text-fields"
import { copyNamesOf } from "@/lib/slip/default-text-options"
import type { Content } from "@/lib/slip/slip"
import { labelledAsTest, slipSource } from "@/lib/slip/slip-source"
import { useKeyboardHeight } from "@/providers/use-keyboard-height"
import { currentLanguage } from "@/store/language"
import { currentSetup, sampleOrder } from "@/store/order"
import { useSettings } from "@/store/settings"

/** The default text whose tab is open. A new code brings its own tab forward. */
function useOpenText(): [DefaultTextKey, (key: DefaultTextKey) => void] {
  const [key, setKey] = useState<DefaultTextKey>("defaultText")
  useEffect(
    () =>
      useSettings.subscribe((now, before) => {
        const coded = DEFAULT_TEXTS.find(
          (one) => now[`${one}Qr`] && now[`${one}Qr`] !== before[`${one}Qr`],
        )
        if (coded) setKey(coded)
      }),
    [],
  )
  return [key, setKey]
}

export default function DefaultTextScreen(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const { texts, problem, change, revert } = useDefaultTexts()
  const [key, setKey] = useOpenText()
  const [typedNumber, setTypedNumber] = useState<string | null>(null)
  const isTyping = useKeyboardHeight() > 0
  const end = endOf(key, settings)

  useEffect(() => {
    const looks = firstLooks(useSettings.getState())
    if (looks) setSettings(looks)
  }, [])

  const uses = (field: FieldName): boolean =>
    DEFAULT_TEXTS.some((one) =>
      (texts[one] + settings[`${one}Qr`]).includes(`{${field}}`),
    )
  useLeaveGuard(problem !== null || (uses("no") && typedNumber !== null))

  const content = t("defaultText.sampleBill")
  const sample = useMemo<Content>(
    () => ({ kind: "text", content, imagePath: null }),
    [content],
  )
  const printSample = (): Promise<void> =>
    startTestPrint(() => ({
      source: labelledAsTest(
        slipSource(sampleOrder(sample, SHOWN)),
        t("defaultText.testMark"),
      ),
      setup: currentSetup(),
    }))

  const changePosition = (): void => {
    shieldTaps()
    setSettings({ defaultTextPosition: otherEnd(settings.defaultTextPosition) })
  }

  const buttons =
    problem === "writeFailed" ? (
      <View className="w-full">
        <Notice
          text={t("failure.storage")}
          action={{ label: t("common.retry"), onPress: () => change({}) }}
        />
      </View>
    ) : (
      !isTyping && (
        <Button
          className="flex-1"
          icon="print-outline"
          label={t("defaultText.testPrint")}
          disabled={problem !== null}
          onPress={printSample}
        />
      )
    )
  const isTextAlone = DEFAULT_TEXTS.every(
    (one) => !settings[`${one}Picture`] && !settings[`${one}Qr`],
  )
  const isOtherEndEmpty = isEmpty(keyAt(otherEnd(end), settings), settings)

  return (
    <StackedScreen
      header={<SamplePaper sample={sample} end={end} isTyping={isTyping} />}
      buttons={buttons}
    >
      <TextCard
        textKey={key}
        value={texts[key]}
        onChange={(text) => change({ [key]: text })}
        onOpen={setKey}
      />
      {isTextAlone && (
        <Label tone="soft" className="px-2 text-center">
          {t("defaultText.insertHint")}
        </Label>
      )}
      <LogoCard textKey={key} />
      <CodeCard textKey={key} />
      {uses("no") && (
        <SlipNumberCard typed={typedNumber} onType={setTypedNumber} />
      )}
      {uses("copyname") && (
        <SectionCard padded>
          <TextField
            label={t("defaultText.copyNames")}
            hint={t("defaultText.copyNamesHint")}
            value={copyNamesOf(texts, currentLanguage()).join("\n")}
            onChange={(names) => change({ copyNames: names.split("\n") })}
            limit={LIMITS.defaultText}
            lines={2}
          />
        </SectionCard>
      )}
      <SectionCard>
        <SwitchRow
          icon="receipt-outline"
          title={t("defaultText.enabled")}
          hint={t("defaultText.autosave")}
          value={settings.defaultTextEnabled}
          onChange={(defaultTextEnabled) => setSettings({ defaultTextEnabled })}
        />
        <ActionRow
          icon="swap-vertical-outline"
          title={t("defaultText.position")}
          hint={t(
            isOtherEndEmpty
              ? `defaultText.moveTo.${otherEnd(end)}`
              : "defaultText.swapEnds",
          )}
          onPress={changePosition}
        />
        {revert && (
          <ActionRow
            icon="arrow-undo-outline"
            title={t("defaultText.revert")}
            onPress={revert}
          />
        )}
      </SectionCard>
    </StackedScreen>
  )
}

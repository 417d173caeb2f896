import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { setSettings } from "@/app/actions/settings"
import { useBusy } from "@/app/hooks/use-busy"
import { Button } from "@/components/button"
import { Label } from "@/components/label"
import { SectionCard } from "@/components/section-card"
import { SwitchRow } from "@/components/switch-row"
import { TextField } from "@/components/text-field"
import { readCounter, writeNumber } from "@/lib/slip/slip-number"
import { confirm } from "@/providers/sheet-host"
import { notify } from "@/providers/toast-host"
import { changeSettings, useSettings } from "@/store/settings"

type SlipNumberCardProps = {
  /** An edit that has not been confirmed, and counts for nothing yet. */
  typed: string | null
  onType(typed: string | null): void
}

export function SlipNumberCard({
  typed,
  onType,
}: SlipNumberCardProps): ReactElement {
  const { t } = useTranslation()
  const { nextSlipNumber, slipNumberDigits, numberEachCopy } = useSettings()
  const [isBusy, run] = useBusy()
  const stored = writeNumber(nextSlipNumber, slipNumberDigits)
  const counter = typed === null ? null : readCounter(typed)

  const setCounter = async (): Promise<void> => {
    if (!counter) return
    const number = writeNumber(counter.nextSlipNumber, counter.slipNumberDigits)
    const isAgreed =
      counter.nextSlipNumber >= nextSlipNumber ||
      (await confirm(
        t("defaultText.goBackTitle", { number }),
        t("defaultText.goBackMessage", { number: stored }),
        t("defaultText.goBack"),
      ))
    if (isAgreed) {
      await changeSettings(counter)
      notify("success", t("defaultText.numberSet", { number }))
    }
    onType(null)
  }

  return (
    <SectionCard>
      <View className="gap-1 p-3">
        <View className="flex-row flex-wrap items-end gap-2">
          <View className="grow-[9] basis-40">
            <TextField
              label={t("defaultText.nextNumber")}
              value={typed ?? stored}
              onChange={(text) => onType(text === stored ? null : text)}
              onSubmitEditing={() => run(setCounter)}
              inputMode="numeric"
            />
          </View>
          <Button
            className="grow"
            label={t("defaultText.setNumber")}
            disabled={!counter || isBusy}
            onPress={() => run(setCounter)}
          />
        </View>
        {!!typed && !counter && (
          <Label role="alert" aria-live="polite" tone="danger">
            {t("defaultText.badNumber")}
          </Label>
        )}
      </View>
      <SwitchRow
        title={t("defaultText.numberEachCopy")}
        hint={t("defaultText.numberEachCopyHint")}
        value={numberEachCopy}
        onChange={(value) => setSettings({ numberEachCopy: value })}
      />
    </SectionCard>
  )
}

import { useLocale } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/icon-button"
import { Label, LEFT_TO_RIGHT } from "@/components/label"
import { Touchable } from "@/components/touchable"

const ARROWS = ["chevron-back-outline", "chevron-forward-outline"] as const

type SlipStepperProps = {
  /** From 0. */
  slip: number
  slips: number
  onChange(slip: number): void
  /** Makes the count a button. */
  onShowWhole?(): void
}

/** "2/40" between two arrows, which go round at the ends. */
export function SlipStepper({
  slip,
  slips,
  onChange,
  onShowWhole,
}: SlipStepperProps): ReactElement {
  const { t } = useTranslation()
  const back = useLocale().direction === "rtl" ? 1 : 0
  const place = `${slip + 1}/${slips}`
  const count = (
    <Label variant="control" aria-live="polite" style={LEFT_TO_RIGHT}>
      {place}
    </Label>
  )
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ARROWS[back]}
        label={t("preview.previous")}
        onPress={() => onChange((slip + slips - 1) % slips)}
      />
      {onShowWhole ? (
        <Touchable
          aria-label={`${t("preview.showAll")}, ${place}`}
          onPress={() => onShowWhole()}
          className="min-w-14 items-center justify-center"
        >
          {count}
        </Touchable>
      ) : (
        <View className="min-w-14 items-center">{count}</View>
      )}
      <IconButton
        icon={ARROWS[1 - back]}
        label={t("preview.next")}
        onPress={() => onChange((slip + 1) % slips)}
      />
    </View>
  )
}

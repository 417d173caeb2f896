import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/icon-button"
import { Label } from "@/components/label"

type StepperProps = {
  name: string
  value: number
  least: number
  most: number
  onStep(step: 1 | -1): void
}

export function Stepper({
  name,
  value,
  least,
  most,
  onStep,
}: StepperProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      role="group"
      aria-label={name}
      className="flex-row items-center rounded-lg bg-gray-100"
    >
      <IconButton
        icon="remove-outline"
        label={t("common.less", { name })}
        disabled={value <= least}
        onPress={() => onStep(-1)}
      />
      <Label
        variant="strong"
        aria-live="polite"
        className="min-w-6 text-center"
      >
        {value}
      </Label>
      <IconButton
        icon="add-outline"
        label={t("common.more", { name })}
        disabled={value >= most}
        onPress={() => onStep(1)}
      />
    </View>
  )
}

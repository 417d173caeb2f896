import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ChipGroup } from "@/components/chip-group"
import { reporting } from "@/providers/toast-host"
import { changeDraft, useDraft } from "@/store/draft"

const CHOICES = ["photo", "document"] as const

export function TreatmentChips(): ReactElement | null {
  const { t } = useTranslation()
  const hasImage = useDraft((draft) => draft.imagePath !== null)
  const treatment = useDraft((draft) => draft.treatment)
  if (!hasImage) return null
  return (
    <View className="p-1">
      <ChipGroup
        label={t("treatment.label")}
        showsLabel={false}
        chips={CHOICES.map((value) => ({
          value,
          label: t(`treatment.${value}`),
        }))}
        value={treatment}
        onChange={(chosen) =>
          void reporting(changeDraft({ treatment: chosen }))
        }
      />
    </View>
  )
}

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { changeLook } from "@/app/default-text/look-row"
import { PartRow } from "@/app/default-text/part-row"
import {
  choosePicture,
  removePicture,
  useLoadingPicture,
} from "@/app/default-text/picture-actions"
import { ChipGroup } from "@/components/chip-group"
import { SectionCard } from "@/components/section-card"
import { type DefaultTextKey, PICTURE_SIZES } from "@/lib/default-text-settings"
import { useSettings } from "@/store/settings"

export function LogoCard({
  textKey,
}: {
  textKey: DefaultTextKey
}): ReactElement | null {
  const { t } = useTranslation()
  const hasPicture = useSettings((settings) => !!settings[`${textKey}Picture`])
  const size = useSettings((settings) => settings[`${textKey}Look`].pictureSize)
  const isLoading = useLoadingPicture((key) => key === textKey)
  if (!hasPicture && !isLoading) return null

  return (
    <SectionCard>
      <PartRow
        icon="image-outline"
        title={t("defaultText.picture")}
        hint={isLoading ? t("common.loading") : undefined}
        disabled={isLoading}
        edit={{
          label: t("defaultText.replacePicture"),
          onPress: () => choosePicture(textKey),
        }}
        remove={{
          label: t("print.removeImage"),
          onPress: () => removePicture(textKey),
        }}
      />
      <View className="px-3 pb-3">
        <ChipGroup
          label={t("defaultText.pictureSize")}
          showsLabel={false}
          chips={PICTURE_SIZES.map((value) => ({
            value,
            label: t(`defaultText.pictureSizes.${value}`),
          }))}
          value={size}
          onChange={(pictureSize) =>
            changeLook(textKey, () => ({ pictureSize }))
          }
        />
      </View>
    </SectionCard>
  )
}

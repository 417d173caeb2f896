import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/components/badge"
import { Label } from "@/components/label"

/** The local AdSlot. It always loads, and needs no network. */
export function LocalBanner(): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center justify-center gap-2 bg-gray-100 px-3 py-1.5">
      <Badge hue="amber" label={t("ad.label")} />
      <Label variant="small" tone="gray" className="shrink">
        {t("ad.local")}
      </Label>
    </View>
  )
}

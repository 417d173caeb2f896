import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/badge"
import { Label } from "@/components/label"
import { Touchable } from "@/components/touchable"

type LocalBannerProps = { onPress(): void }

/** The local AdSlot. It always loads, and needs no network. */
export function LocalBanner({ onPress }: LocalBannerProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Touchable
      aria-label={`${t("ad.label")} ${t("ad.local")}`}
      onPress={() => onPress()}
      className="flex-row items-center justify-center gap-2 bg-gray-100 px-3"
    >
      <Badge hue="amber" label={t("ad.label")} />
      <Label variant="small" tone="gray" className="shrink">
        {t("ad.local")}
      </Label>
    </Touchable>
  )
}

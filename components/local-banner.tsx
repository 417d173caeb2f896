import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/badge"
import { MostScale } from "@/components/capped-text"
import { Label } from "@/components/label"
import { Touchable } from "@/components/touchable"

type LocalBannerProps = { onPress(): void }

/** The local AdSlot. It always loads, and like a real banner it has one size. */
export function LocalBanner({ onPress }: LocalBannerProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Touchable
      testID="banner"
      aria-label={`${t("ad.label")} ${t("ad.local")}`}
      onPress={() => onPress()}
      className="flex-row items-center justify-center gap-2 bg-gray-100 px-3"
    >
      <MostScale value={1}>
        <Badge hue="amber" label={t("ad.label")} />
        <Label variant="small" tone="gray" className="shrink">
          {t("ad.local")}
        </Label>
      </MostScale>
    </Touchable>
  )
}

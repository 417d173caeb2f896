import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { RowText, type RowTextProps } from "@/components/row-text"
import { SectionCard } from "@/components/section-card"
import { ROLL_MM } from "@/lib/settings"
import { useSettings } from "@/store/settings"

type ResultCardProps = { printsPictures: boolean }

/** What the check has set, in plain words. */
export function ResultCard({ printsPictures }: ResultCardProps): ReactElement {
  const { t } = useTranslation()
  const { paperWidthDots: dots, drawsAllText, pace } = useSettings()
  const rows: RowTextProps[] = [
    {
      icon: "resize-outline",
      title: t("settings.paperWidth"),
      hint: t("settings.paper", { mm: ROLL_MM[dots], dots }),
    },
    {
      icon: "text-outline",
      title: t(drawsAllText ? "check.drawnText" : "check.ownText"),
    },
    {
      icon: "image-outline",
      hue: printsPictures ? undefined : "amber",
      title: t(
        printsPictures ? "check.printsPictures" : "check.pictures.noneFound",
      ),
    },
    {
      icon: "speedometer-outline",
      title: t(pace === "fast" ? "check.fullSpeed" : "check.safeSpeed"),
    },
  ]
  return (
    <SectionCard title={t("check.result")} padded>
      {rows.map((row) => (
        <View key={row.icon} className="flex-row items-center gap-3">
          <RowText {...row} />
        </View>
      ))}
    </SectionCard>
  )
}

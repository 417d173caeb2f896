import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import { PaperStrip } from "@/components/paper-strip"
import { SectionCard } from "@/components/section-card"
import { GLANCE_STRIPS, type Preview } from "@/lib/emulator/preview"
import { DOTS_PER_MM } from "@/lib/geometry"

const SPOKEN_LINES = 24

type PreviewCardProps = { roll: Preview; onShowAll(): void }

export const PreviewCard = memo(function PreviewCard({
  roll,
  onShowAll,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation()
  const { rows, lines } = roll.paper
  const length = t("common.millimetres", {
    value: Math.round(rows / DOTS_PER_MM),
  })
  const spoken = [
    t("preview.paper"),
    ...lines.slice(0, SPOKEN_LINES).filter(Boolean),
  ]
  return (
    <SectionCard
      title={t("preview.title")}
      aside={roll.isWhole && <Badge hue="gray" label={length} />}
    >
      <View
        role="img"
        accessible
        aria-label={spoken.join("\n")}
        className="bg-gray-200 py-3"
      >
        <View className="self-center bg-white pt-2">
          {Array.from(
            { length: Math.min(GLANCE_STRIPS, roll.strips) },
            (_, strip) => (
              <PaperStrip key={strip} roll={roll} strip={strip} />
            ),
          )}
        </View>
      </View>
      {roll.strips > GLANCE_STRIPS && (
        <Button
          kind="plain"
          icon="expand-outline"
          label={t("preview.showAll")}
          onPress={onShowAll}
        />
      )}
    </SectionCard>
  )
})

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ChipGroup } from "@/components/chip-group"
import { type Alignment, ALIGNMENTS } from "@/lib/geometry"

const SIDES = {
  left: "items-start",
  center: "items-center",
  right: "items-end",
}
const LINE_WIDTHS = [20, 11, 16]

type AlignChipsProps = {
  value: Alignment | null
  onChange(align: Alignment): void
  showsLabel?: boolean
}

/** Left and right are the paper's sides, so these never mirror. */
export function AlignChips({
  value,
  onChange,
  showsLabel,
}: AlignChipsProps): ReactElement {
  const { t } = useTranslation()
  const chips = ALIGNMENTS.map((align) => ({
    value: align,
    label: t(`align.${align}`),
    face: (backgroundColor: string) => (
      <View className={`gap-1 ${SIDES[align]}`}>
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={{ width, height: 2, backgroundColor }} />
        ))}
      </View>
    ),
  }))
  return (
    <ChipGroup
      label={t("align.label")}
      chips={chips}
      value={value}
      onChange={onChange}
      showsLabel={showsLabel}
      keepsSides
    />
  )
}

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ChipGroup } from "@/components/chip-group"
import { LEFT_TO_RIGHT } from "@/components/label"
import { type Alignment, ALIGNMENTS } from "@/lib/geometry"

const SIDES = {
  left: "items-start",
  center: "items-center",
  right: "items-end",
}
const LINE_WIDTHS = [20, 11, 16]

type AlignIconProps = { align: Alignment; color: string }

export function AlignIcon({ align, color }: AlignIconProps): ReactElement {
  return (
    <View className={`gap-1 ${SIDES[align]}`} style={LEFT_TO_RIGHT}>
      {LINE_WIDTHS.map((width) => (
        <View
          key={width}
          style={{ width, height: 2, backgroundColor: color }}
        />
      ))}
    </View>
  )
}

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
    face: (color: string) => <AlignIcon align={align} color={color} />,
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

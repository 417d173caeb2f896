import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ChipGroup } from "@/components/chip-group"
import { Label } from "@/components/label"
import { FONT_SIZES, type FontSize } from "@/lib/geometry"

type SizeChipsProps = {
  value: FontSize
  onChange(size: FontSize): void
  showsLabel?: boolean
}

export function SizeChips({
  value,
  onChange,
  showsLabel,
}: SizeChipsProps): ReactElement {
  const { t } = useTranslation()
  const chips = FONT_SIZES.map((size) => ({
    value: size,
    label: t(`size.${size}`),
    face: () => (
      <Label variant="strong" tone={size === value ? "white" : "gray"}>
        {size}
      </Label>
    ),
  }))
  return (
    <ChipGroup
      label={t("size.label")}
      chips={chips}
      value={value}
      onChange={onChange}
      showsLabel={showsLabel}
    />
  )
}

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Label } from "@/components/label"
import { ToolButton } from "@/components/tool-button"
import type { FontSize } from "@/lib/geometry"

type SizeToolProps = { size: FontSize; onPress(): void; disabled?: boolean }

/** Its spoken name is what it shows, so that it can be asked for by voice. */
export function SizeTool({ size, ...button }: SizeToolProps): ReactElement {
  const label = useTranslation().t("print.option.size")
  return (
    <ToolButton
      className="grow"
      icon={() => (
        <Label
          testID="size-letter"
          variant="strong"
          tone="gray"
          allowFontScaling={false}
        >
          {size}
        </Label>
      )}
      label={label}
      spokenLabel={`${size} ${label}`}
      {...button}
    />
  )
}

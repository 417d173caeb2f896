import type { ReactElement } from "react"
import { View } from "react-native"

import { BoldIcon } from "@/components/bold-icon"
import { Icon, type IconName } from "@/components/icon"
import { Label } from "@/components/label"
import { Touchable } from "@/components/touchable"
import { palette } from "@/lib/palette"

type ToolButtonProps = {
  label: string
  icon: IconName | "bold"
  onPress(): void
  /** The one that is used most. */
  isMain?: boolean
  disabled?: boolean
}

/** An icon over its name, so that five fit across a small phone. */
export function ToolButton({
  label,
  icon,
  onPress,
  isMain,
  disabled,
}: ToolButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`grow items-center justify-center rounded-lg px-1 py-1 ${isMain ? "bg-indigo-100" : "bg-transparent"}`}
    >
      <View aria-hidden className="h-5 items-center justify-center">
        {icon === "bold" ? (
          <BoldIcon />
        ) : (
          <Icon name={icon} color={palette.indigo[800]} />
        )}
      </View>
      <Label variant="small" tone="indigo">
        {label}
      </Label>
    </Touchable>
  )
}

import type { ReactElement } from "react"

import { Icon, type IconName } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import { palette } from "@/lib/palette"

type IconButtonProps = {
  icon: IconName
  label: string
  onPress(): void
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="items-center justify-center"
    >
      <Icon name={icon} size={22} color={palette.indigo[600]} />
    </Touchable>
  )
}

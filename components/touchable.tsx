import type { ReactElement } from "react"
import { Pressable, type PressableProps } from "react-native"

type TouchableProps = PressableProps & { className?: string }

/** Whatever can be tapped: at least 48 dp, and dimmed while pressed. */
export function Touchable({
  className = "",
  ...pressable
}: TouchableProps): ReactElement {
  const opacity = pressable.disabled ? "opacity-50" : "opacity-100"
  return (
    <Pressable
      role="button"
      className={`min-h-12 min-w-12 active:opacity-60 ${opacity} ${className}`}
      {...pressable}
    />
  )
}

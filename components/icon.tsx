import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"

import { palette } from "@/lib/palette"

export type IconName = keyof typeof Ionicons.glyphMap

type IconProps = { name: IconName; size?: number; color?: string }

/** Decoration: whatever holds an icon carries the label. */
export function Icon({
  name,
  size = 20,
  color = palette.indigo[500],
}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />
}

import type { ReactElement } from "react"
import { View } from "react-native"

import { LEFT_TO_RIGHT } from "@/components/label"
import { palette } from "@/lib/palette"

const BOWL = "rounded-r-md border-[3px]"

type BoldIconProps = { color?: string }

/** A "B", which Ionicons lacks. As text it would be part of a button's name. */
export function BoldIcon({
  color: borderColor = palette.indigo[800],
}: BoldIconProps): ReactElement {
  return (
    <View style={LEFT_TO_RIGHT}>
      <View className={`h-[9px] w-[12px] ${BOWL}`} style={{ borderColor }} />
      <View
        className={`-mt-[3px] h-[10px] w-[13px] ${BOWL}`}
        style={{ borderColor }}
      />
    </View>
  )
}

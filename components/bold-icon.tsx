import type { ReactElement } from "react"
import { View } from "react-native"

import { LEFT_TO_RIGHT } from "@/components/label"

const BOWL = "rounded-r-md border-[3px] border-indigo-800"

/** A "B", which Ionicons lacks. As text it would be part of a button's name. */
export function BoldIcon(): ReactElement {
  return (
    <View style={LEFT_TO_RIGHT}>
      <View className={`h-[9px] w-[12px] ${BOWL}`} />
      <View className={`-mt-[3px] h-[10px] w-[13px] ${BOWL}`} />
    </View>
  )
}

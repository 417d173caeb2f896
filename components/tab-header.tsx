import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Label } from "@/components/label"

type TabHeaderProps = { title: string; children?: ReactNode }

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets()
  return (
    <View
      className="border-b border-gray-200 bg-white"
      style={{ paddingTop: top }}
    >
      <View className="min-h-14 flex-row flex-wrap content-center items-center gap-x-3 pe-2 ps-4">
        <Label
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {title}
        </Label>
        <View className="grow basis-32 flex-row items-center justify-end">
          {children}
        </View>
      </View>
    </View>
  )
}

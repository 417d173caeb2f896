import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { CappedText } from "@/components/capped-text"
import { Icon, type IconName } from "@/components/icon"
import { Label } from "@/components/label"
import { type Hue, palette } from "@/lib/palette"

type ToastCardProps = {
  icon: IconName
  hue: Hue
  text: string
  /** Buttons. */
  children?: ReactNode
  /** From 0 to 100, drawn as a bar along the bottom. */
  percent?: number
}

export function ToastCard({
  icon,
  hue,
  text,
  children,
  percent,
}: ToastCardProps): ReactElement {
  return (
    <CappedText className="mx-2 mb-2 overflow-hidden rounded-xl border border-gray-200 bg-white shadow-sm">
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-end">
        <View className="grow basis-36 flex-row items-center gap-2 px-3 py-1">
          <Icon name={icon} size={24} color={palette[hue][600]} />
          <Label
            variant="control"
            role={percent === undefined ? "alert" : undefined}
            className="flex-1"
          >
            {text}
          </Label>
        </View>
        {children}
      </View>
      {percent !== undefined && (
        <View
          role="progressbar"
          aria-label={text}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-1 bg-indigo-100"
        >
          <View
            className="h-1 bg-indigo-600"
            style={{ width: `${percent}%` }}
          />
        </View>
      )}
    </CappedText>
  )
}

import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/button"
import { Icon } from "@/components/icon"
import { Label } from "@/components/label"
import { palette } from "@/lib/palette"

type NoticeProps = { text: string; action?: { label: string; onPress(): void } }

export function Notice({ text, action }: NoticeProps): ReactElement {
  return (
    <View
      role="status"
      className="min-h-12 flex-row flex-wrap content-center items-center justify-end rounded-lg border border-amber-500 bg-amber-50"
    >
      <View className="grow basis-48 flex-row items-center gap-2 px-3 py-2">
        <Icon name="alert-circle-outline" color={palette.amber[600]} />
        <Label tone="amber" className="flex-1">
          {text}
        </Label>
      </View>
      {action && <Button kind="plain" {...action} />}
    </View>
  )
}

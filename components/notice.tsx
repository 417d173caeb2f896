import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/button"
import { Icon } from "@/components/icon"
import { IconButton } from "@/components/icon-button"
import { Label } from "@/components/label"
import { palette } from "@/lib/palette"

type Action = { label: string; onPress(): void }

type NoticeProps = { text: string; action?: Action; dismiss?: Action }

export function Notice({ text, action, dismiss }: NoticeProps): ReactElement {
  return (
    <View
      role="status"
      className="flex-row items-center rounded-lg border border-amber-500 bg-amber-50"
    >
      <View className="min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-end">
        <View
          className={`grow flex-row items-center gap-2 ps-3 ${dismiss ? "basis-40 py-1" : "basis-48 py-2 pe-3"}`}
        >
          {!dismiss && (
            <Icon name="alert-circle-outline" color={palette.amber[600]} />
          )}
          <Label tone="amber" className="flex-1">
            {text}
          </Label>
        </View>
        {action && <Button kind="plain" {...action} />}
      </View>
      {dismiss && <IconButton icon="close-outline" {...dismiss} />}
    </View>
  )
}

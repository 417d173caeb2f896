import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "@/components/icon"
import { Label } from "@/components/label"
import { palette } from "@/lib/palette"

type EmptyStateProps = { icon: IconName; text: string }

export function EmptyState({ icon, text }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-8">
      <Icon name={icon} size={64} color={palette.gray[300]} />
      <Label tone="soft" className="max-w-full text-center">
        {text}
      </Label>
    </View>
  )
}

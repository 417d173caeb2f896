import type { ReactElement } from "react"
import { View } from "react-native"

import { Label } from "@/components/label"
import { type Hue, PASTEL } from "@/lib/palette"

type BadgeProps = { label: string; hue: Hue }

export function Badge({ label, hue }: BadgeProps): ReactElement {
  return (
    <View className={`max-w-full rounded-xl px-2.5 py-1 ${PASTEL[hue]}`}>
      <Label variant="small" tone={hue}>
        {label}
      </Label>
    </View>
  )
}

import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "@/components/icon"
import { type Hue, palette, PASTEL } from "@/lib/palette"

type IconHolderProps = { icon: IconName; hue?: Hue }

export function IconHolder({
  icon,
  hue = "indigo",
}: IconHolderProps): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${PASTEL[hue]}`}
    >
      <Icon name={icon} color={palette[hue][600]} />
    </View>
  )
}

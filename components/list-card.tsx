import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Touchable } from "@/components/touchable"

type ListCardProps = {
  label: string
  onPress(): void
  onLongPress?(): void
  /** Controls of their own, at the far end and underneath. */
  end?: ReactNode
  footer?: ReactNode
  children: ReactNode
}

export function ListCard({
  label,
  onPress,
  onLongPress,
  end,
  footer,
  children,
}: ListCardProps): ReactElement {
  return (
    <View className="rounded-lg bg-white shadow-sm">
      <View className="flex-row items-center">
        <Touchable
          aria-label={label}
          onPress={() => onPress()}
          onLongPress={onLongPress && (() => onLongPress())}
          className="flex-1 flex-row items-center gap-3 p-4"
        >
          {children}
        </Touchable>
        {end}
      </View>
      {footer && <View className="px-4 pb-4">{footer}</View>}
    </View>
  )
}

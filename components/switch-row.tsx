import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { RowText, type RowTextProps, spokenRow } from "@/components/row-text"
import { Touchable } from "@/components/touchable"

type SwitchRowProps = RowTextProps & {
  value: boolean
  onChange(value: boolean): void
  /** A control of its own beside the switch. */
  children?: ReactNode
}

/** The whole row is the switch, which makes it easy to hit. */
export function SwitchRow({
  value,
  onChange,
  children,
  ...text
}: SwitchRowProps): ReactElement {
  return (
    <View className="flex-row items-center border-t border-gray-100">
      <Touchable
        role="switch"
        aria-checked={value}
        aria-label={spokenRow(text)}
        onPress={() => onChange(!value)}
        className={`flex-1 flex-row items-center gap-3 py-3 ps-4 ${children ? "pe-1" : "pe-4"}`}
      >
        <RowText {...text} />
        <View
          className={`w-11 rounded-full p-0.5 ${value ? "items-end bg-indigo-600" : "items-start bg-gray-300"}`}
        >
          <View className="h-5 w-5 rounded-full bg-white" />
        </View>
      </Touchable>
      {children}
    </View>
  )
}

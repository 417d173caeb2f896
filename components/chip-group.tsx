import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Label, LEFT_TO_RIGHT } from "@/components/label"
import { Touchable } from "@/components/touchable"
import { palette } from "@/lib/palette"

export type Chip<Value> = {
  value: Value
  label: string
  /** Drawn in place of the label, in the given colour. */
  face?: (colour: string) => ReactNode
}

type ChipGroupProps<Value> = {
  label: string
  chips: Chip<Value>[]
  value: Value | null
  onChange(value: Value): void
  showsLabel?: boolean
  /** Chips stand left to right even in a mirrored interface. */
  keepsSides?: boolean
}

/** One choice among a few, as pills that share a row and wrap if they must. */
export function ChipGroup<Value extends string>({
  label,
  chips,
  value,
  onChange,
  showsLabel = true,
  keepsSides,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View className="grow gap-1">
      {showsLabel && (
        <Label variant="small" tone="soft" aria-hidden>
          {label}
        </Label>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap rounded-3xl bg-gray-100"
        style={keepsSides && LEFT_TO_RIGHT}
      >
        {chips.map((chip) => {
          const isChosen = chip.value === value
          return (
            <Touchable
              key={chip.value}
              role="radio"
              aria-label={chip.label}
              aria-checked={isChosen}
              onPress={() => onChange(chip.value)}
              className={`max-w-full grow items-center justify-center rounded-3xl px-3 ${isChosen ? "bg-indigo-600" : "bg-transparent"}`}
            >
              {chip.face?.(isChosen ? palette.white : palette.gray[800]) ?? (
                <Label
                  variant="control"
                  tone={isChosen ? "white" : "gray"}
                  className="text-center"
                >
                  {chip.label}
                </Label>
              )}
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

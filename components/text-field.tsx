import { type ReactElement, type Ref, useState } from "react"
import { useTranslation } from "react-i18next"
import {
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
} from "react-native"

import { Label } from "@/components/label"
import { countCodePoints } from "@/lib/limits"
import { palette } from "@/lib/palette"
import { FLOOD_LENGTH, isBlank, isFlood, type Selection } from "@/lib/text"

/** A character of `font-mono text-sm`, in dp. */
const MONO_WIDTH = 14 * 0.6
const MONO_HEIGHT = 20
const PADDING = 16
const NEAR_LIMIT = 0.9

/** The border shows the focus, in place of a browser's own ring. */
const NO_OUTLINE = { outlineStyle: "solid", outlineWidth: 0 } as const

type TextFieldProps = Omit<TextInputProps, "onChange" | "value"> & {
  label: string
  value: string
  onChange(value: string): void
  onSelect?(selection: Selection): void
  /** Shows a counter, and an error past it. Longer text is kept, never cut. */
  limit?: number
  /** Shows an error while the field is blank. */
  required?: boolean
  error?: string | null
  hint?: string
  /** The height of a field of several lines, which is set in a monospace font. */
  lines?: number
  /** Such a field wraps after this many characters, and is grey beyond them. */
  columns?: number
  /** Without it, the counter shows only near the limit. */
  showsLabel?: boolean
  /** Takes the parent's height, with `lines` as the least. */
  fills?: boolean
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  value,
  onChange,
  onSelect,
  limit,
  required,
  error,
  hint,
  lines,
  columns,
  showsLabel = true,
  fills,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation()
  const [wasFlooded, setWasFlooded] = useState(false)
  const [isFocused, setIsFocused] = useState(false)
  const { fontScale } = useWindowDimensions()
  const count = countCodePoints(value)
  const isOver = limit !== undefined && count > limit
  const showsCount =
    limit !== undefined && (showsLabel || count > limit * NEAR_LIMIT)
  const problem =
    (wasFlooded && t("common.flood")) ||
    (isOver && t("common.tooLong", { limit })) ||
    (required && isBlank(value) && t("common.required")) ||
    error

  const change = (text: string): void => {
    setWasFlooded(isFlood(text))
    if (!isFlood(text)) onChange(text)
  }

  // Half a character more allows for rounding, and fits no other.
  const maxWidth = columns && (columns + 0.5) * MONO_WIDTH * fontScale + PADDING

  const counter = showsCount && (
    <Label variant="small" tone={isOver ? "danger" : "soft"}>
      {`${count}/${limit}`}
    </Label>
  )

  return (
    <View className={`gap-1 ${fills ? "flex-1" : ""}`}>
      {showsLabel && (
        <View className="flex-row items-end justify-between gap-2">
          <Label variant="control" className="shrink" aria-hidden>
            {label}
          </Label>
          {counter}
        </View>
      )}
      <View
        className={`overflow-hidden rounded-lg border bg-gray-100 ${fills ? "flex-1" : ""} ${problem ? "border-red-600" : isFocused ? "border-indigo-600" : "border-gray-300"}`}
      >
        <TextInput
          aria-label={label}
          aria-invalid={!!problem}
          value={value}
          onChangeText={change}
          // The platform cuts a flood short, which spares it the layout too.
          maxLength={FLOOD_LENGTH}
          onSelectionChange={
            onSelect && ((event) => onSelect(event.nativeEvent.selection))
          }
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          placeholderTextColor={palette.gray[500]}
          multiline={lines !== undefined}
          numberOfLines={fills ? undefined : lines}
          textAlignVertical={lines ? "top" : "center"}
          style={[
            NO_OUTLINE,
            lines
              ? { minHeight: MONO_HEIGHT * lines + PADDING, maxWidth }
              : null,
            style,
          ]}
          className={`min-h-12 bg-white px-2 py-2 text-gray-900 ${fills ? "flex-1" : ""} ${lines ? "font-mono text-sm" : "font-regular text-base"}`}
          {...input}
        />
      </View>
      {!showsLabel && counter && <View className="items-end">{counter}</View>}
      {problem ? (
        <Label role="alert" aria-live="polite" tone="danger">
          {problem}
        </Label>
      ) : (
        hint !== undefined && <Label tone="soft">{hint}</Label>
      )}
    </View>
  )
}

import { type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, type TextInputProps, View } from "react-native"

import { Button } from "@/components/button"
import { TextField } from "@/components/text-field"
import { type FieldName, FIELDS } from "@/lib/slip/default-text-fields"
import { insertAt, type Selection } from "@/lib/text"

type FieldInputProps = Pick<
  TextInputProps,
  "autoCapitalize" | "autoCorrect" | "autoFocus" | "placeholder"
> & {
  label: string
  value: string
  limit: number
  lines: number
  onChange(text: string): void
}

/** A text, and one row of buttons that put fields like `{date}` into it. */
export function FieldInput(input: FieldInputProps): ReactElement {
  const { t } = useTranslation()
  const selection = useRef<Selection | null>(null)

  const insert = (field: FieldName): void => {
    const { text, caret } = insertAt(
      input.value,
      selection.current,
      `{${field}}`,
    )
    selection.current = { start: caret, end: caret }
    input.onChange(text)
  }

  return (
    <View className="gap-1">
      <TextField {...input} onSelect={(range) => (selection.current = range)} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {FIELDS.map((field) => (
          <Button
            key={field}
            kind="plain"
            label={`+ ${t(`defaultText.field.${field}`)}`}
            spokenLabel={`${t("defaultText.insert")}: ${t(`defaultText.field.${field}`)}`}
            onPress={() => insert(field)}
          />
        ))}
      </ScrollView>
    </View>
  )
}

import { type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/button"
import { Label } from "@/components/label"
import { SectionCard } from "@/components/section-card"
import { TextField } from "@/components/text-field"
import { LIMITS } from "@/lib/limits"
import { type Field, FIELDS } from "@/lib/slip/default-text"
import { insertAt, type Selection } from "@/lib/text"

type DefaultTextCardProps = {
  end: "top" | "bottom"
  text: string
  onChange(text: string): void
}

/** One default text, and the chips that put fields into it. */
export function DefaultTextCard({
  end,
  text,
  onChange,
}: DefaultTextCardProps): ReactElement {
  const { t } = useTranslation()
  const selection = useRef<Selection | null>(null)

  const insert = (field: Field): void => {
    const inserted = insertAt(text, selection.current, `{${field}}`)
    selection.current = { start: inserted.caret, end: inserted.caret }
    onChange(inserted.text)
  }

  return (
    <SectionCard padded>
      <TextField
        label={t(`defaultText.textAt.${end}`)}
        placeholder={t(
          end === "top"
            ? "defaultText.placeholder"
            : "defaultText.secondPlaceholder",
        )}
        hint={t("defaultText.autosave")}
        value={text}
        onChange={onChange}
        onSelect={(range) => (selection.current = range)}
        limit={LIMITS.defaultText}
        lines={4}
      />
      <View className="gap-1">
        <Label variant="small" tone="soft">
          {t("defaultText.insert")}
        </Label>
        <View className="flex-row flex-wrap gap-2">
          {FIELDS.map((field) => (
            <Button
              key={field}
              kind="soft"
              label={t(`defaultText.field.${field}`)}
              spokenLabel={`${t("defaultText.insert")}: ${t(`defaultText.field.${field}`)}`}
              onPress={() => insert(field)}
              className="grow"
            />
          ))}
        </View>
      </View>
    </SectionCard>
  )
}

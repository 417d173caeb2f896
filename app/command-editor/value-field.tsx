import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { LEFT_TO_RIGHT } from "@/components/label"
import { TextField } from "@/components/text-field"
import {
  CONTENT_PRESETS,
  type FilledPreset,
} from "@/lib/commands/content-presets"
import { describeParseError } from "@/lib/commands/parse"
import type { Review } from "@/lib/commands/review"
import { type Message, render } from "@/lib/message"

const AS_TYPED = {
  style: LEFT_TO_RIGHT,
  autoCapitalize: "none",
  autoCorrect: false,
} as const

type ValueFieldProps = {
  value: string
  review: Review
  /** Save or Run now has refused this value. */
  isRefused: boolean
  onChange(value: string): void
}

/** While the editor has help to offer, the error waits for Save or Run now. */
export function ValueField({
  value,
  review: { parsed, offers, placeholders },
  isRefused,
  onChange,
}: ValueFieldProps): ReactElement {
  const { t } = useTranslation()
  const hasHelp = offers.length + placeholders.length > 0
  const showsError =
    !parsed.ok && (isRefused || (!hasHelp && parsed.error.code !== "empty"))
  return (
    <TextField
      label={t("commands.value")}
      hint={hasHelp ? undefined : t("commands.valueHint")}
      error={showsError ? render(describeParseError(parsed.error), t) : null}
      value={value}
      onChange={onChange}
      lines={3}
      {...AS_TYPED}
    />
  )
}

export type PresetState = FilledPreset & { error?: Message | null }

type PresetFieldProps = {
  preset: PresetState
  isRefused: boolean
  onChange(content: string): void
}

/** Stands in place of the bytes, for a preset that works them out. */
export function PresetField({
  preset: { id, content, error },
  isRefused,
  onChange,
}: PresetFieldProps): ReactElement {
  const { t } = useTranslation()
  const { asks, hint, isNumeric } = CONTENT_PRESETS[id]
  return (
    <TextField
      label={render(asks, t)}
      hint={render(hint, t)}
      error={error && render(error, t)}
      required={isRefused}
      value={content}
      onChange={onChange}
      inputMode={isNumeric ? "numeric" : "text"}
      lines={id === "qr" ? 2 : undefined}
      {...AS_TYPED}
    />
  )
}

import { useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { shallow } from "zustand/shallow"

import type { PresetState } from "@/app/command-editor/value-field"
import type { StackRoutes } from "@/app/routes"
import { NO_BYTES } from "@/lib/bytes"
import { fillPreset, presetOfValue } from "@/lib/commands/content-presets"
import { type Review, reviewCommand } from "@/lib/commands/review"
import { dependsOnMaker, isInUse } from "@/lib/commands/scope"
import { suggestName } from "@/lib/commands/suggest-name"
import type { CommandFields } from "@/store/commands"
import { useSettings } from "@/store/settings"

/** The name and the printer follow the bytes until the user sets them. */
type Typed = Omit<CommandFields, "name" | "printerAddress"> &
  Partial<CommandFields>

export type CommandForm = {
  fields: CommandFields
  /** Stands in for a name that is left blank. */
  suggestedName: string
  isNameTyped: boolean
  preset: PresetState | undefined
  review: Review
  bytes: Uint8Array
  hasChanges: boolean
  change(changed: Partial<CommandFields>): void
  changeContent(content: string): void
  leavePreset(): void
}

function initialFields({
  original,
  start,
}: StackRoutes["CommandEditor"]): Typed {
  if (!original)
    return { value: "", pinned: false, attachment: "none", ...start }
  const printerAddress = isInUse(original) ? original.printerAddress : undefined
  return { ...original, printerAddress }
}

export function useCommandForm(
  params: StackRoutes["CommandEditor"],
): CommandForm {
  const { t } = useTranslation()
  const settings = useSettings()
  const initial = initialFields(params)
  const [typed, setTyped] = useState(initial)
  const [preset, setPreset] = useState<PresetState | undefined>(() =>
    params.preset
      ? { id: params.preset, content: "" }
      : presetOfValue(initial.value),
  )

  const { value, attachment } = typed
  const review = useMemo(
    () => reviewCommand(value, settings, attachment),
    [value, settings, attachment],
  )
  const bytes = review.parsed.ok ? review.parsed.bytes : NO_BYTES
  const suggestedName = suggestName(review.meanings, t)
  const {
    name = suggestedName,
    printerAddress = dependsOnMaker(bytes) ? settings.printerAddress : null,
  } = typed

  const change: CommandForm["change"] = (changed) =>
    setTyped((current) => ({ ...current, ...changed }))

  return {
    fields: { ...typed, name, printerAddress },
    suggestedName,
    isNameTyped: typed.name !== undefined,
    preset,
    review,
    bytes,
    hasChanges: !shallow(typed, initial) || !!preset?.error,
    change,
    changeContent(content) {
      if (!preset) return
      const filled = { id: preset.id, content }
      const built = fillPreset(filled, settings.paperWidthDots)
      setPreset({ ...filled, error: built.error })
      change({ value: built.value })
    },
    leavePreset: () => setPreset(undefined),
  }
}

import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"

import { typeIntoDraft } from "@/app/actions/draft"
import { fieldRef, noteCaret, noteFocus, useTyping } from "@/app/print/typing"
import { TextField } from "@/components/text-field"
import { LIMITS } from "@/lib/limits"
import { caretAt } from "@/lib/text"
import { type TypedKind, useDraft } from "@/store/draft"

type DraftFieldProps = { kind: TypedKind }

export function DraftField({ kind }: DraftFieldProps): ReactElement {
  const { t } = useTranslation()
  const value = useDraft((draft) => draft[kind])
  const placed = useTyping((typing) => typing.isPlaced && typing.selection)
  const end = useMemo(() => caretAt(value.length), [value])
  const isText = kind === "text"
  return (
    <TextField
      ref={fieldRef}
      label={t(`print.${kind}Label`)}
      showsLabel={false}
      placeholder={t(`print.${kind}Placeholder`)}
      value={value}
      onChange={(text) => typeIntoDraft(kind, text)}
      selection={placed === false ? undefined : (placed ?? end)}
      onSelect={noteCaret}
      onFocus={noteFocus}
      limit={LIMITS[kind]}
      lines={2}
      fills={isText}
      autoCapitalize={isText ? "sentences" : "none"}
      autoCorrect={isText}
    />
  )
}

import type { ReactElement, ReactNode } from "react"

import { Icon } from "@/components/icon"
import { RowText, type RowTextProps, spokenRow } from "@/components/row-text"
import { Touchable } from "@/components/touchable"

type ActionRowProps = RowTextProps & {
  onPress(): void
  disabled?: boolean
  /** Makes the row one of a set of choices. */
  chosen?: boolean
  /** Stands at the far end. */
  children?: ReactNode
}

export function ActionRow({
  onPress,
  disabled,
  chosen,
  children,
  ...text
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      role={chosen === undefined ? "button" : "radio"}
      aria-checked={chosen}
      aria-label={spokenRow(text)}
      disabled={disabled}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 border-t border-gray-100 px-4 py-3"
    >
      <RowText {...text} />
      {children}
      {chosen && <Icon name="checkmark-outline" size={24} />}
    </Touchable>
  )
}

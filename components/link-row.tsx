import { useLocale } from "@react-navigation/native"
import type { ComponentProps, ReactElement } from "react"

import { ActionRow } from "@/components/action-row"
import { Icon } from "@/components/icon"
import { palette } from "@/lib/palette"

type LinkRowProps = ComponentProps<typeof ActionRow>

/** A row that opens a screen or a sheet. */
export function LinkRow(row: LinkRowProps): ReactElement {
  const onward =
    useLocale().direction === "rtl"
      ? "chevron-back-outline"
      : "chevron-forward-outline"
  return (
    <ActionRow {...row}>
      <Icon name={onward} color={palette.gray[500]} />
    </ActionRow>
  )
}

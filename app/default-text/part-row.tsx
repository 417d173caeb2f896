import type { ReactElement } from "react"
import { useWindowDimensions, View } from "react-native"

import { IconButton } from "@/components/icon-button"
import { RowText, type RowTextProps } from "@/components/row-text"

/** Beyond this text size, the words need the icon's room. */
const LARGE_TEXT = 1.3

type Action = { label: string; onPress(): void }

type PartRowProps = RowTextProps & {
  edit: Action
  remove: Action
  disabled?: boolean
}

/** A logo or a code, with the buttons that change and remove it. */
export function PartRow({
  edit,
  remove,
  disabled,
  icon,
  ...text
}: PartRowProps): ReactElement {
  const { fontScale } = useWindowDimensions()
  return (
    <View className="flex-row items-center py-2 ps-4">
      <View className="flex-1 flex-row items-center gap-3">
        <RowText {...text} icon={fontScale > LARGE_TEXT ? undefined : icon} />
      </View>
      <IconButton icon="create-outline" disabled={disabled} {...edit} />
      <IconButton icon="trash-outline" disabled={disabled} {...remove} />
    </View>
  )
}

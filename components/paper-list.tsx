import { type ReactElement, type Ref } from "react"
import { FlatList, type FlatListProps } from "react-native"

import { PaperStrip } from "@/components/paper-strip"
import type { Roll } from "@/lib/emulator/preview"

type PaperListProps = Pick<
  FlatListProps<number>,
  "onContentSizeChange" | "ListEmptyComponent"
> & {
  label: string
  roll: Roll
  printedWidth?: number
  ref?: Ref<FlatList<number>>
}

/** Paper of any length. Only the strips near the screen are painted. */
export function PaperList({
  label,
  roll,
  printedWidth,
  ...list
}: PaperListProps): ReactElement {
  return (
    <FlatList
      role="group"
      aria-label={label}
      tabIndex={0}
      data={Array.from({ length: roll.strips }, (_, strip) => strip)}
      extraData={roll}
      keyExtractor={String}
      renderItem={({ item }) => (
        <PaperStrip roll={roll} strip={item} printedWidth={printedWidth} />
      )}
      initialNumToRender={5}
      windowSize={5}
      className="flex-1 bg-gray-200"
      contentContainerClassName="py-4"
      {...list}
    />
  )
}

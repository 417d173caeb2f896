import { memo, type ReactElement, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, ScrollView, View } from "react-native"

import { PaperStrip } from "@/components/paper-strip"
import { type Preview, STRIP_ROWS } from "@/lib/emulator/preview"

const SPOKEN_LINES = 24

/** In dp. */
const LEAST_WIDTH = 176
const MOST_WIDTH = 340
const MARGINS = 48
const PADDING = 8

type Size = { width: number; height: number }

type PaperWindowProps = {
  preview: Preview
  /** For a picture or a code, which is better seen whole than large. */
  shrinksToFit?: boolean
  onPress?(): void
}

function widthIn(
  room: Size,
  { preview, shrinksToFit }: PaperWindowProps,
): number {
  const { rows, widthDots } = preview.paper
  const most = Math.min(room.width - MARGINS, MOST_WIDTH)
  const fitted = ((room.height - 2 * PADDING) * widthDots) / rows
  return shrinksToFit ? Math.min(most, Math.max(fitted, LEAST_WIDTH)) : most
}

/**
 * A slip that scrolls within its parent, whose size it never changes. It opens at
 * its body, and only the strips in view are painted. A list would do that too, but
 * may not stand inside a screen that scrolls.
 */
export const PaperWindow = memo(function PaperWindow(
  props: PaperWindowProps,
): ReactElement {
  const { preview, onPress } = props
  const { paper, strips, glanceTop } = preview
  const { t } = useTranslation()
  const scroll = useRef<ScrollView>(null)
  const [room, setRoom] = useState<Size | null>(null)
  const [topStrip, setTopStrip] = useState(0)
  const width = room ? widthIn(room, props) : 0
  const scale = width / paper.widthDots
  const stripHeight = STRIP_ROWS * scale

  useEffect(
    () => scroll.current?.scrollTo({ y: glanceTop * scale, animated: false }),
    [glanceTop, scale],
  )

  const first = Math.max(0, Math.min(topStrip, strips) - 1)
  const inView = room ? Math.ceil(room.height / stripHeight) + 2 : 0
  const shown = Array.from(
    { length: Math.min(inView, strips - first) },
    (_, index) => first + index,
  )
  const spoken = [
    t("preview.paper"),
    ...paper.lines.slice(0, SPOKEN_LINES).filter(Boolean),
  ]
  return (
    <ScrollView
      ref={scroll}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        setTopStrip(Math.floor(nativeEvent.contentOffset.y / stripHeight))
      }
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > MARGINS) setRoom(layout)
      }}
      className="absolute inset-0"
      contentContainerClassName="grow"
    >
      <Pressable
        role="img"
        aria-label={spoken.join("\n")}
        onPress={onPress}
        className="grow items-center py-2"
      >
        <View className="bg-white pt-2 shadow-sm">
          <View
            style={{
              height: paper.rows * scale,
              paddingTop: first * stripHeight,
            }}
          >
            {shown.map((strip) => (
              <PaperStrip
                key={strip}
                roll={preview}
                strip={strip}
                printedWidth={width}
              />
            ))}
          </View>
        </View>
      </Pressable>
    </ScrollView>
  )
})

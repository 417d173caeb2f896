import { memo, type ReactElement, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, ScrollView, View } from "react-native"

import { PaperStrip, TOP_MARGIN } from "@/components/paper-strip"
import { type Preview, STRIP_ROWS } from "@/lib/emulator/preview"
import { LINE_ROWS } from "@/lib/geometry"

const SPOKEN_LINES = 24

/** In dp. */
const LEAST_WIDTH = 176
const MOST_WIDTH = 340
const MARGINS = 48
const PADDING = 8

/** A heading scrolls out of sight as far as it must to leave the body this much. */
const BODY_SHARE = 0.6
const BODY_LINES = 5

type Size = { width: number; height: number }

type PaperWindowProps = {
  preview: Preview
  /** What the slip is of. When it changes, the window returns to the body. */
  subject?: string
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
  const { preview, subject, onPress } = props
  const { paper, strips, bodyTop } = preview
  const { t } = useTranslation()
  const scroll = useRef<ScrollView>(null)
  const [room, setRoom] = useState<Size | null>(null)
  const [topStrip, setTopStrip] = useState(0)
  const width = room ? widthIn(room, props) : 0
  const scale = width / paper.widthDots
  const stripHeight = STRIP_ROWS * scale

  const height = room?.height ?? 0
  const bodyHeight = Math.max(
    height * BODY_SHARE,
    BODY_LINES * LINE_ROWS * scale,
  )
  const start = Math.max(0, bodyTop * scale - Math.max(0, height - bodyHeight))

  // A toast that changes the room must not undo the user's own scrolling.
  const scrolledIn = useRef<{ subject?: string } | null>(null)
  useEffect(() => {
    if (scrolledIn.current && scrolledIn.current.subject === subject) return
    scrolledIn.current = null
    scroll.current?.scrollTo({ y: start, animated: false })
  }, [start, subject])

  const noteScroll = (y: number): void => {
    if (y > start + stripHeight / 4) scrolledIn.current = { subject }
    setTopStrip(Math.floor(y / stripHeight))
  }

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
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y)}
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
        <View
          className="bg-white shadow-sm"
          style={{
            height: TOP_MARGIN + paper.rows * scale,
            paddingTop: first > 0 ? TOP_MARGIN + first * stripHeight : 0,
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
      </Pressable>
    </ScrollView>
  )
})

import { memo, type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/icon"
import { Label } from "@/components/label"
import { PaperStrip } from "@/components/paper-strip"
import { Touchable } from "@/components/touchable"
import { glanceStrips, type Preview, STRIP_ROWS } from "@/lib/emulator/preview"
import { DOTS_PER_MM } from "@/lib/geometry"
import { palette } from "@/lib/palette"

const SPOKEN_LINES = 24

/** In dp. A slip that is too long to fit at the least width is cut off. */
const LEAST_WIDTH = 150
const MOST_WIDTH = 288
const MARGINS = 24

type Size = { width: number; height: number }

type GlanceProps = { preview: Preview; room: Size }

function Glance({ preview, room }: GlanceProps): ReactElement {
  const { rows, widthDots } = preview.paper
  const height = room.height - 8
  const width = Math.min(
    Math.max((height * widthDots) / rows, LEAST_WIDTH),
    MOST_WIDTH,
    room.width - MARGINS,
  )
  const scale = width / widthDots
  const top = Math.max(0, Math.min(preview.glanceTop, rows - height / scale))
  return (
    <View
      className="self-center bg-white pt-1"
      style={{ marginTop: -(top % STRIP_ROWS) * scale }}
    >
      {glanceStrips(preview, top).map((strip) => (
        <PaperStrip
          key={strip}
          roll={preview}
          strip={strip}
          printedWidth={width}
        />
      ))}
    </View>
  )
}

type PaperWindowProps = { preview: Preview; onShowAll(): void }

/** A slip, or the start of its body, fitted to its parent, whose size it never changes. */
export const PaperWindow = memo(function PaperWindow({
  preview,
  onShowAll,
}: PaperWindowProps): ReactElement {
  const { t } = useTranslation()
  const [room, setRoom] = useState<Size | null>(null)
  const { rows, lines } = preview.paper
  const length = t("common.millimetres", {
    value: Math.round(rows / DOTS_PER_MM),
  })
  const spoken = [
    t("preview.paper"),
    ...lines.slice(0, SPOKEN_LINES).filter(Boolean),
  ]
  return (
    <View className="absolute inset-0">
      <View className="flex-row items-center gap-1.5 px-3 py-1">
        <Icon name="eye-outline" size={16} color={palette.gray[600]} />
        <Label variant="small" tone="gray" className="flex-1">
          {preview.isWhole ? length : "…"}
        </Label>
        <Icon name="expand-outline" size={16} color={palette.indigo[600]} />
      </View>
      <View
        role="img"
        accessible
        aria-label={spoken.join("\n")}
        className="flex-1 overflow-hidden"
        onLayout={(event) => setRoom(event.nativeEvent.layout)}
      >
        {!!room?.width && <Glance preview={preview} room={room} />}
      </View>
      <Touchable
        aria-label={t("preview.showAll")}
        onPress={() => onShowAll()}
        className="absolute inset-0 active:bg-white"
      />
    </View>
  )
})

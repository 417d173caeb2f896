import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Image, View } from "react-native"

import { Icon } from "@/components/icon"
import { type Roll, STRIP_ROWS, stripRows } from "@/lib/emulator/preview"
import { palette } from "@/lib/palette"

/** The printed width over that of each blank margin. */
const WIDTH_IN_MARGINS = 29

/** Blank paper above the first line, in dp. */
export const TOP_MARGIN = 8

type PaperStripProps = {
  roll: Roll
  strip: number
  /** Any paper's dots are shown this many dp across. */
  printedWidth?: number
}

/** One picture's worth of paper, and any cut that falls within it. */
export function PaperStrip({
  roll,
  strip,
  printedWidth = 288,
}: PaperStripProps): ReactElement {
  const { t } = useTranslation()
  const { paper } = roll
  const scale = printedWidth / paper.widthDots
  const rows = stripRows(paper, strip)
  const top = strip === 0 ? TOP_MARGIN : 0
  const cuts = paper.cuts
    .map((row) => Math.max(0, row) - strip * STRIP_ROWS)
    .filter((row) => row >= 0 && row < rows)
  return (
    <View
      className="self-center bg-white"
      style={{
        zIndex: cuts.length,
        paddingTop: top,
        paddingHorizontal: printedWidth / WIDTH_IN_MARGINS,
      }}
    >
      <Image
        source={{ uri: roll.uriOf(strip) }}
        alt=""
        fadeDuration={0}
        resizeMode="stretch"
        style={{ width: printedWidth, height: rows * scale }}
      />
      {cuts.map((row, index) => (
        <View
          key={index}
          role="img"
          aria-label={t("preview.cut")}
          className="absolute inset-x-0 h-4 flex-row items-center"
          style={{ top: top + row * scale - 8 }}
        >
          <View className="h-px flex-1 bg-red-500" />
          <Icon name="cut-outline" size={16} color={palette.red[600]} />
        </View>
      ))}
    </View>
  )
}

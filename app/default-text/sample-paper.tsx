import { type ReactElement, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { type FlatList, useWindowDimensions, View } from "react-native"

import { usePreview } from "@/app/preview/use-preview"
import { Notice } from "@/components/notice"
import { PaperList } from "@/components/paper-list"
import { TOP_MARGIN } from "@/components/paper-strip"
import { Spinner } from "@/components/spinner"
import type { End } from "@/lib/default-text-settings"
import type { Paper } from "@/lib/emulator/paper"
import { firstChangedRow } from "@/lib/emulator/paper-change"
import { LINE_ROWS } from "@/lib/geometry"
import type { Settings } from "@/lib/settings"
import type { Content } from "@/lib/slip/slip"
import { useSettings } from "@/store/settings"

/** The editor shows the default text even while prints leave it out. */
export const SHOWN: Partial<Settings> = { defaultTextEnabled: true }

/** The paper's share of the window's height. */
const SHARE = { typing: 0.19, resting: 0.36 }
/** The paper is as wide as this much of its height, so that a whole code fits. */
const WIDTH_IN_HEIGHTS = 0.92
const WIDEST = 288
/** Around the paper, inside the list. */
const PADDING = 16

type SamplePaperProps = { sample: Content; end: End; isTyping: boolean }

/** A slip that stays in sight, and scrolls to the open tab's end and to each change. */
export function SamplePaper({
  sample,
  end,
  isTyping,
}: SamplePaperProps): ReactElement {
  const { t } = useTranslation()
  const { preview, failure } = usePreview(sample, SHOWN) ?? {}
  const feedLines = useSettings((settings) => settings.feedLines)
  const window = useWindowDimensions()
  const height = window.height * (isTyping ? SHARE.typing : SHARE.resting)
  const printedWidth = Math.min(
    WIDEST,
    Math.round(window.height * SHARE.resting * WIDTH_IN_HEIGHTS),
  )

  // Only the whole paper can be compared with the one before, or scrolled in.
  const [roll, setRoll] = useState(preview)
  const [change, setChange] = useState<{ end: End; row: number } | null>(null)
  if (preview && preview !== roll && (preview.isWhole || !roll)) {
    setRoll(preview)
    const row = roll?.isWhole
      ? firstChangedRow(roll.paper, preview.paper)
      : null
    if (row !== null) setChange({ end, row })
  }
  if (change && change.end !== end) setChange(null)

  const offsetIn = (paper: Paper): number => {
    const dp = (row: number): number =>
      PADDING + TOP_MARGIN + (row * printedWidth) / paper.widthDots
    const foot = dp(paper.rows - feedLines * LINE_ROWS) + PADDING / 2 - height
    if (!change) return end === "top" ? 0 : foot
    // As near to this end as leaves the change in view.
    return end === "top"
      ? dp(change.row + 2 * LINE_ROWS) + PADDING - height
      : Math.min(foot, dp(change.row))
  }
  const offset = roll ? Math.max(0, offsetIn(roll.paper)) : 0

  const list = useRef<FlatList<number>>(null)
  const [contentHeight, setContentHeight] = useState(0)
  useEffect(() => {
    list.current?.scrollToOffset({ offset, animated: false })
  }, [offset, contentHeight, change])

  const problem = failure
    ? t(`failure.${failure}`)
    : roll?.mayNotScan && t("print.mayNotScan")
  const spoken = [t("preview.paper"), ...(roll?.paper.lines ?? [])]
  return (
    <View className="border-b border-gray-300 bg-gray-200">
      {!failure && (
        <View style={{ height }}>
          {roll ? (
            <PaperList
              ref={list}
              label={spoken.filter(Boolean).join("\n")}
              roll={roll}
              printedWidth={printedWidth}
              onContentSizeChange={(_, length) => setContentHeight(length)}
            />
          ) : (
            <Spinner />
          )}
        </View>
      )}
      {problem && (
        <View className="p-2">
          <Notice text={problem} />
        </View>
      )}
    </View>
  )
}

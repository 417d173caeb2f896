import { type ReactElement, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { type FlatList, View } from "react-native"

import { usePreview } from "@/app/preview/use-preview"
import { Notice } from "@/components/notice"
import { PaperList } from "@/components/paper-list"
import { Spinner } from "@/components/spinner"
import type { Paper } from "@/lib/emulator/paper"
import { firstChangedRow } from "@/lib/emulator/paper-change"
import type { Settings } from "@/lib/settings"
import type { Content } from "@/lib/slip/slip"

/** The editor shows the default text even while prints leave it out. */
export const SHOWN: Partial<Settings> = { defaultTextEnabled: true }

/** What stays in sight above a change, in dp. */
const ABOVE_CHANGE = 40

type SamplePaperProps = { sample: Content; isShort: boolean }

/** A slip that stays in sight, and scrolls to whatever has just changed on it. */
export function SamplePaper({
  sample,
  isShort,
}: SamplePaperProps): ReactElement {
  const { t } = useTranslation()
  const { preview, failure } = usePreview(sample, SHOWN) ?? {}
  const list = useRef<FlatList<number>>(null)
  const shown = useRef<Paper>(null)
  const [shareAbove, setShareAbove] = useState(0)
  const [height, setHeight] = useState(0)

  // Only the whole paper can be compared with the one before, or scrolled in.
  const [roll, setRoll] = useState(preview)
  if (preview && preview !== roll && (preview.isWhole || !roll))
    setRoll(preview)

  useEffect(() => {
    if (!roll?.isWhole) return
    const row = shown.current && firstChangedRow(shown.current, roll.paper)
    shown.current = roll.paper
    if (row !== null) setShareAbove(row / roll.paper.rows)
  }, [roll])

  useEffect(() => {
    const offset = Math.max(0, shareAbove * height - ABOVE_CHANGE)
    list.current?.scrollToOffset({ offset, animated: false })
  }, [shareAbove, height])

  const problem = failure
    ? t(`failure.${failure}`)
    : roll?.mayNotScan && t("print.mayNotScan")
  const spoken = [t("preview.paper"), ...(roll?.paper.lines ?? [])]
  return (
    <View className="border-b border-gray-300 bg-gray-200">
      {!failure && (
        <View className={isShort ? "h-28" : "h-44"}>
          {roll ? (
            <PaperList
              ref={list}
              label={spoken.filter(Boolean).join("\n")}
              roll={roll}
              onContentSizeChange={(_, contentHeight) =>
                setHeight(contentHeight)
              }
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

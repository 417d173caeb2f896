import { type ReactElement, useCallback, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"

import { setSettings } from "@/app/actions/settings"
import { usePreview } from "@/app/preview/use-preview"
import { navigation } from "@/app/routes"
import { Notice } from "@/components/notice"
import { PreviewCard } from "@/components/preview-card"
import { Spinner } from "@/components/spinner"
import type { FailureCode } from "@/lib/failure"
import { cutsIntoSlip } from "@/lib/settings"
import type { Content } from "@/lib/slip/slip"
import { useSettings } from "@/store/settings"

/** The input itself shows these. */
const SHOWN_ELSEWHERE: FailureCode[] = ["empty", "textTooLong", "qrTooLong"]

type SlipPreviewProps = { content: Content }

/** The paper, and what is worth knowing before it is printed. */
export function SlipPreview({
  content,
}: SlipPreviewProps): ReactElement | null {
  const { t } = useTranslation()
  const state = usePreview(content)
  const bladeIsInside = useSettings(cutsIntoSlip)

  // The card is memoised, so that a keystroke does not draw it again.
  const latest = useRef(content)
  useEffect(() => void (latest.current = content), [content])
  const showAll = useCallback(
    () => navigation.navigate("WholeSlip", latest.current),
    [],
  )

  const { preview, failure, suggestsStrict } = state ?? {}
  if (failure && !SHOWN_ELSEWHERE.includes(failure))
    return <Notice text={t(`failure.${failure}`)} />
  if (!preview) return content.imagePath ? <Spinner /> : null

  const turnOn = {
    label: t("print.turnOn"),
    onPress: () => setSettings({ strictMode: true }),
  }
  return (
    <>
      {suggestsStrict && (
        <Notice text={t("print.turnOnStrict")} action={turnOn} />
      )}
      {preview.mayNotScan && <Notice text={t("print.mayNotScan")} />}
      {bladeIsInside && <Notice text={t("preview.bladeInside")} />}
      <PreviewCard roll={preview} onShowAll={showAll} />
    </>
  )
}

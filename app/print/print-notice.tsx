import type { ComponentProps, ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { correctTotals, disputeNote } from "@/app/actions/add-up"
import { useCheckNotice } from "@/app/actions/check-printer"
import { setSettings } from "@/app/actions/settings"
import { useDraftPreview } from "@/app/print/draft-preview"
import { useTooWideNotice } from "@/app/too-wide-codes"
import { CappedText } from "@/components/capped-text"
import { Notice } from "@/components/notice"
import { shieldTaps } from "@/components/tap-shield"
import { cutsIntoSlip } from "@/lib/settings"
import { useSettings } from "@/store/settings"

type NoticeProps = ComponentProps<typeof Notice>

/** An answer takes the notice away, and puts something else under the finger. */
function shielded(answer: NoticeProps["action"]): NoticeProps["action"] {
  return (
    answer && {
      label: answer.label,
      onPress() {
        shieldTaps()
        answer.onPress()
      },
    }
  )
}

function useMostPressing(): NoticeProps | null {
  const { t } = useTranslation()
  const { preview, suggestsStrict, dispute } = useDraftPreview()
  const tooWide = useTooWideNotice()
  const check = useCheckNotice()
  const bladeIsInside = useSettings(cutsIntoSlip)
  const isStrictSettled = useSettings(
    (settings) => settings.strictHintDismissed || settings.strictMode,
  )
  if (dispute)
    return {
      text: disputeNote(dispute),
      action: { label: t("print.correct"), onPress: correctTotals },
    }
  if (preview?.mayNotScan) return { text: t("print.mayNotScan") }
  // It lasts for one print, and matters most to a shop whose drawn lines fail.
  if (check) return check
  if (suggestsStrict && !isStrictSettled)
    return {
      text: t("print.turnOnStrict"),
      action: {
        label: t("print.turnOn"),
        onPress: () => setSettings({ strictMode: true }),
      },
      dismiss: {
        label: t("print.dismissHint"),
        onPress: () => setSettings({ strictHintDismissed: true }),
      },
    }
  if (tooWide) return tooWide
  return bladeIsInside ? { text: t("preview.bladeInside") } : null
}

/** The one thing most worth knowing before the draft is printed. */
export function PrintNotice(): ReactElement | null {
  const notice = useMostPressing()
  if (!notice) return null
  return (
    <CappedText>
      <Notice
        text={notice.text}
        action={shielded(notice.action)}
        dismiss={shielded(notice.dismiss)}
      />
    </CappedText>
  )
}

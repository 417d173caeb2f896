import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useDraftPreview } from "@/app/print/draft-preview"
import { openField } from "@/app/print/typing"
import { Icon, type IconName } from "@/components/icon"
import { Label } from "@/components/label"
import { PaperWindow } from "@/components/paper-window"
import { Spinner } from "@/components/spinner"
import type { FailureCode } from "@/lib/failure"
import { palette } from "@/lib/palette"
import type { SlipKind } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"
import { heldIn, useDraft } from "@/store/draft"

/** The field itself shows these. */
const SHOWN_ELSEWHERE: FailureCode[] = ["empty", "textTooLong", "qrTooLong"]

const EMPTY_ICONS: Record<SlipKind, IconName> = {
  text: "receipt-outline",
  image: "image-outline",
  qr: "qr-code-outline",
}

type DraftSlipProps = { kind: SlipKind }

/** The draft on paper, or why there is none to show. */
export function DraftSlip({ kind }: DraftSlipProps): ReactElement {
  const { t } = useTranslation()
  const { preview, failure, plan, subject } = useDraftPreview()
  const isEmpty = useDraft((draft) => isBlank(heldIn(draft, kind)))
  const isFailed = failure && !SHOWN_ELSEWHERE.includes(failure)

  if (preview && !isEmpty)
    return (
      <PaperWindow
        preview={preview}
        subject={subject}
        shrinksToFit={kind !== "text"}
        onPress={kind === "text" ? openField : undefined}
      />
    )
  if (!isFailed && !plan.refusal) return <Spinner />
  const invite = t(kind === "image" ? "print.noImage" : "preview.empty")
  return (
    <View className="grow items-center justify-center gap-2 p-3">
      <Icon
        name={isFailed ? "alert-circle-outline" : EMPTY_ICONS[kind]}
        size={32}
        color={isFailed ? palette.red[600] : palette.gray[500]}
      />
      <Label
        role={isFailed ? "alert" : undefined}
        tone={isFailed ? "red" : "gray"}
        className="max-w-full text-center"
      >
        {isFailed ? t(`failure.${failure}`) : invite}
      </Label>
    </View>
  )
}

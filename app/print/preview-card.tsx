import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { setSettings } from "@/app/actions/settings"
import { useDraftPreview } from "@/app/print/draft-preview"
import { TreatmentChips } from "@/app/print/treatment-chips"
import { navigation } from "@/app/routes"
import { AlignChips } from "@/components/align-chips"
import { Icon, type IconName } from "@/components/icon"
import { Label } from "@/components/label"
import { PaperWindow } from "@/components/paper-window"
import { SectionCard } from "@/components/section-card"
import { SizeChips } from "@/components/size-chips"
import { Spinner } from "@/components/spinner"
import type { FailureCode } from "@/lib/failure"
import { palette } from "@/lib/palette"
import type { SlipKind } from "@/lib/slip/slip"
import { contentOf, useDraft } from "@/store/draft"
import { useSettings } from "@/store/settings"

/** The input itself shows these. */
const SHOWN_ELSEWHERE: FailureCode[] = ["empty", "textTooLong", "qrTooLong"]

const EMPTY_ICONS: Record<SlipKind, IconName> = {
  text: "receipt-outline",
  image: "image-outline",
  qr: "qr-code-outline",
}

function showAll(): void {
  navigation.navigate("WholeSlip", contentOf(useDraft.getState()))
}

type PaperProps = { kind: SlipKind }

function Paper({ kind }: PaperProps): ReactElement {
  const { t } = useTranslation()
  const { preview, failure } = useDraftPreview() ?? {}
  const hasImage = useDraft((draft) => draft.imagePath !== null)
  const isFailed = failure && !SHOWN_ELSEWHERE.includes(failure)

  if (preview) return <PaperWindow preview={preview} onShowAll={showAll} />
  if (kind === "image" && hasImage && !isFailed) return <Spinner />
  const invite = t(kind === "image" ? "print.noImage" : "preview.empty")
  return (
    <View className="items-center gap-2 px-3 py-6">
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

type PreviewCardProps = PaperProps & { height: number }

/** The paper, at a fixed height, with the choices that change its look most. */
export const PreviewCard = memo(function PreviewCard({
  kind,
  height,
}: PreviewCardProps): ReactElement {
  const fontSize = useSettings((settings) => settings.fontSize)
  const align = useSettings((settings) => settings.align)
  return (
    <SectionCard>
      <View className="flex-row" style={{ minHeight: height }}>
        <View className="flex-1 bg-gray-200">
          <Paper kind={kind} />
        </View>
        {kind === "text" && (
          <View className="gap-2 self-start p-2">
            <SizeChips
              showsLabel={false}
              value={fontSize}
              onChange={(chosen) => setSettings({ fontSize: chosen })}
            />
            <AlignChips
              showsLabel={false}
              value={align}
              onChange={(chosen) => setSettings({ align: chosen })}
            />
          </View>
        )}
      </View>
      {kind === "image" && <TreatmentChips />}
    </SectionCard>
  )
})

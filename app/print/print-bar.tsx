import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DRAFT_JOB, startPrint } from "@/app/actions/print"
import { useUnderWay } from "@/app/actions/printer-gate"
import { setSettings } from "@/app/actions/settings"
import { AdBanner } from "@/app/print/ad-banner"
import { forgetCaret } from "@/app/print/caret"
import { useDraftPreview } from "@/app/print/draft-preview"
import { PinnedCommands } from "@/app/print/pinned-commands"
import { Button } from "@/components/button"
import { Stepper } from "@/components/stepper"
import { MAX_COPIES } from "@/lib/limits"
import { refusalOf } from "@/lib/slip/slip"
import { contentOf, useDraft } from "@/store/draft"
import { useEntitlement } from "@/store/entitlement"
import { useIsImageLoading } from "@/store/picked-image"
import { useSettings } from "@/store/settings"

function printDraft(): void {
  forgetCaret()
  void startPrint(contentOf(useDraft.getState()))
}

type PrintButtonProps = { copies: number }

function PrintButton({ copies }: PrintButtonProps): ReactElement {
  const { t } = useTranslation()
  const isImage = useDraft((draft) => draft.kind === "image")
  const isRefused = useDraft((draft) => refusalOf(contentOf(draft)) !== null)
  // Only drawing a picture shows whether it can print. The preview says why not.
  const cannotBeDrawn = !!useDraftPreview()?.failure
  const isPrinting = useUnderWay(({ names }) => names.includes(DRAFT_JOB))
  const isLoading = useIsImageLoading()
  return (
    <Button
      label={t("print.button", { count: copies })}
      icon="print-outline"
      disabled={isRefused || (isImage && cannotBeDrawn)}
      busy={isPrinting || isLoading}
      onPress={printDraft}
      className="flex-1"
    />
  )
}

type PrintBarProps = {
  /** Leaves the room above the keyboard to the text. */
  isCompact: boolean
}

export function PrintBar({ isCompact }: PrintBarProps): ReactElement {
  const { t } = useTranslation()
  const copies = useSettings((settings) => settings.copies)
  const isPaid = useEntitlement((entitlement) => entitlement.isPaid)
  return (
    <View>
      {!isCompact && <PinnedCommands />}
      <View className="flex-row items-center gap-2 px-3 py-2">
        <Stepper
          name={t("print.copies")}
          value={copies}
          least={1}
          most={MAX_COPIES}
          onStep={(step) =>
            setSettings((current) => ({ copies: current.copies + step }))
          }
        />
        <PrintButton copies={copies} />
      </View>
      {!isPaid && (
        <View className={isCompact ? "hidden" : "flex"}>
          <AdBanner />
        </View>
      )}
    </View>
  )
}

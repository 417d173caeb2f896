import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { printDraft } from "@/app/actions/print-draft"
import { setSettings } from "@/app/actions/settings"
import { AdBanner } from "@/app/print/ad-banner"
import { useDraftPreview } from "@/app/print/draft-preview"
import { OptionsRow } from "@/app/print/options-row"
import { PinnedCommands } from "@/app/print/pinned-commands"
import { Button } from "@/components/button"
import { CappedText } from "@/components/capped-text"
import { Stepper } from "@/components/stepper"
import { MAX_COPIES } from "@/lib/limits"
import type { SlipKind } from "@/lib/slip/slip"
import { hasJobs, useActivity } from "@/store/activity"
import { useEntitlement } from "@/store/entitlement"
import { useIsImageLoading } from "@/store/picked-image"
import { useSettings } from "@/store/settings"

type PrintButtonProps = { kind: SlipKind; copies: number }

function PrintButton({ kind, copies }: PrintButtonProps): ReactElement {
  const { t } = useTranslation()
  const { plan, failure } = useDraftPreview()
  // Only drawing a picture shows whether it can print. The preview says why not.
  const cannotBeDrawn = kind === "image" && !!failure
  const isLoading = useIsImageLoading()
  // During a print, these numbers must not be read as those on the paper.
  const isPrinting = useActivity(hasJobs)
  const numbers =
    plan.numbers &&
    // The direction marks keep a range in order on a right-to-left phone.
    t("history.number", { number: `\u202d${plan.numbers}\u202c` })
  return (
    <Button
      label={
        plan.isBatch
          ? t("print.buttonSlips", { count: plan.slips })
          : t("print.button", { count: copies })
      }
      detail={
        numbers && isPrinting ? t("print.nextNumbers", { numbers }) : numbers
      }
      icon="print-outline"
      disabled={plan.refusal !== null || cannotBeDrawn}
      busy={isLoading}
      onPress={printDraft}
      className="flex-1"
    />
  )
}

type PrintBarProps = {
  kind: SlipKind
  /** Leaves the room above the keyboard to the text. */
  isCompact: boolean
}

export function PrintBar({ kind, isCompact }: PrintBarProps): ReactElement {
  const { t } = useTranslation()
  const copies = useSettings((settings) => settings.copies)
  const isPaid = useEntitlement((entitlement) => entitlement.isPaid)
  return (
    <CappedText>
      {!isCompact && <OptionsRow kind={kind} />}
      <View className="gap-1.5 px-2 pb-1.5 pt-1">
        {!isCompact && <PinnedCommands />}
        <View className="flex-row items-center gap-2">
          <Stepper
            name={t("print.copies")}
            value={copies}
            least={1}
            most={MAX_COPIES}
            onStep={(step) =>
              setSettings((current) => ({ copies: current.copies + step }))
            }
          />
          <PrintButton kind={kind} copies={copies} />
        </View>
      </View>
      {!isPaid && (
        <View className={isCompact ? "hidden" : "flex"}>
          <AdBanner />
        </View>
      )}
    </CappedText>
  )
}

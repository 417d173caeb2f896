import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { emphasise } from "@/app/actions/emphasis"
import { offerSplit } from "@/app/actions/split"
import { useDraftPreview } from "@/app/print/draft-preview"
import { TreatmentChips } from "@/app/print/treatment-chips"
import { closeField, openField } from "@/app/print/typing"
import { navigation } from "@/app/routes"
import { BoldIcon } from "@/components/bold-icon"
import { Icon } from "@/components/icon"
import { Label } from "@/components/label"
import { SlipStepper } from "@/components/slip-stepper"
import { shieldTaps } from "@/components/tap-shield"
import { ToolButton } from "@/components/tool-button"
import { ToolRow } from "@/components/tool-row"
import { Touchable } from "@/components/touchable"
import { DOTS_PER_MM } from "@/lib/geometry"
import { stepSize, toggleBold } from "@/lib/markup/toggle-marker"
import { palette } from "@/lib/palette"
import type { SlipKind } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"
import { reporting } from "@/providers/toast-host"
import { contentOf, useDraft } from "@/store/draft"
import { useSettings } from "@/store/settings"

function saveDraft(): void {
  navigation.navigate("SavedEditor", { body: useDraft.getState().text })
}

/** The slip's length, or its place among several. A tap shows all of it. */
function SlipCaption(): ReactElement | null {
  const { t } = useTranslation()
  const { preview, plan, slip, showSlip } = useDraftPreview()
  const showWhole = (): void =>
    navigation.navigate("WholeSlip", {
      ...contentOf(useDraft.getState()),
      slip,
    })
  if (!plan.refusal && (plan.isBatch || plan.numbers))
    return (
      <SlipStepper
        slip={slip}
        slips={plan.slips}
        onChange={showSlip}
        onShowWhole={showWhole}
      />
    )
  if (!preview) return null
  const value = Math.round(preview.paper.rows / DOTS_PER_MM)
  const length = preview.isWhole ? t("common.millimetres", { value }) : "…"
  return (
    <Touchable
      aria-label={`${t("preview.showAll")}, ${length}`}
      onPress={showWhole}
      className="flex-row items-center gap-1.5 px-3"
    >
      <Icon name="expand-outline" size={16} color={palette.gray[600]} />
      <Label variant="small" tone="gray">
        {length}
      </Label>
    </Touchable>
  )
}

/** It takes the room that is left, so that a growing sum moves no button. */
function RunningSum(): ReactElement | null {
  const { t } = useTranslation()
  const { sum } = useDraftPreview()
  if (sum === null) return null
  return (
    <View
      accessible
      role="status"
      aria-label={`${t("print.sum")} ${sum}`}
      className="absolute inset-0 justify-center ps-3"
    >
      <Label
        variant="small"
        tone="soft"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t("print.sum")}
      </Label>
      <Label
        variant="strong"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {sum}
      </Label>
    </View>
  )
}

type TextToolsProps = { showsField: boolean }

function TextTools({ showsField }: TextToolsProps): ReactElement {
  const { t } = useTranslation()
  const isEmpty = useDraft((draft) => isBlank(draft.text))
  const isTidy = useSettings((settings) => settings.tidyLayout)
  const flip = (): void => {
    shieldTaps()
    if (showsField) closeField()
    else openField()
  }
  return (
    <>
      {showsField && isTidy && (
        <>
          <ToolButton
            icon={(colour) => <BoldIcon color={colour} />}
            label={t("print.bold")}
            disabled={isEmpty}
            onPress={() => reporting(emphasise(toggleBold))}
          />
          <ToolButton
            icon="text-outline"
            label={t("print.large")}
            disabled={isEmpty}
            onPress={() => reporting(emphasise(stepSize))}
          />
        </>
      )}
      <ToolButton
        icon="cut-outline"
        label={t("print.split")}
        disabled={isEmpty}
        onPress={offerSplit}
      />
      <ToolButton
        icon="bookmark-outline"
        label={t("common.save")}
        disabled={isEmpty}
        onPress={saveDraft}
      />
      <ToolButton
        icon={showsField ? "eye-outline" : "create-outline"}
        label={t(showsField ? "print.showSlip" : "common.edit")}
        disabled={isEmpty}
        onPress={flip}
        className="min-w-14"
      />
    </>
  )
}

type SlipBarProps = TextToolsProps & { kind: SlipKind }

/** What is known of the slip, then the rarer tools. */
export function SlipBar({
  kind,
  showsField,
}: SlipBarProps): ReactElement | null {
  const isWriting = kind === "text" && showsField
  const { plan } = useDraftPreview()
  // A code needs the room more than its length, unless there are slips to step through.
  if (kind === "qr" && !plan.numbers) return null
  return (
    <ToolRow
      contents={[kind, isWriting, !isWriting && plan.slips > 1].join()}
      className="min-h-12 justify-end border-t border-gray-100 pe-0.5"
    >
      <View className="min-h-12 min-w-20 grow flex-row">
        {isWriting ? <RunningSum /> : <SlipCaption />}
      </View>
      {kind === "text" && <TextTools showsField={showsField} />}
      {kind === "image" && <TreatmentChips />}
    </ToolRow>
  )
}

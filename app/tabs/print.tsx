import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useCallback } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { FrameButton } from "@/app/frame/frame"
import { DraftPreviewProvider } from "@/app/print/draft-preview"
import { ImageCard } from "@/app/print/image-card"
import { OptionsCard } from "@/app/print/options-card"
import { usePinnedCommands } from "@/app/print/pinned-commands"
import { PreviewCard } from "@/app/print/preview-card"
import { PrintBar } from "@/app/print/print-bar"
import { PrintHint } from "@/app/print/print-hint"
import { useScrollToDraft } from "@/app/print/show-draft"
import { TextInputCard } from "@/app/print/text-input-card"
import { navigation } from "@/app/routes"
import { TooWideCodes } from "@/app/too-wide-codes"
import { ChipGroup } from "@/components/chip-group"
import { FormScreen } from "@/components/form-screen"
import { Notice } from "@/components/notice"
import { StatusChip } from "@/components/status-chip"
import { TabHeader } from "@/components/tab-header"
import { cutsIntoSlip } from "@/lib/settings"
import { SLIP_KINDS, type SlipKind } from "@/lib/slip/slip"
import { reporting, useFooterHeight } from "@/providers/toast-host"
import { useKeyboardHeight } from "@/providers/use-keyboard-height"
import { useActivity } from "@/store/activity"
import { changeDraft, useDraft } from "@/store/draft"
import { useSettings } from "@/store/settings"

const SMALL_PHONE_HEIGHT = 640
const PINNED_ROW_HEIGHT = 56

/** Shares the phone's height so that the preview starts in sight. */
function useSizes(kind: SlipKind): {
  fieldLines: number
  previewHeight: number
} {
  const { top, bottom } = useSafeAreaInsets()
  const pinned = usePinnedCommands().length > 0 ? PINNED_ROW_HEIGHT : 0
  const spare =
    useWindowDimensions().height - top - bottom - pinned - SMALL_PHONE_HEIGHT
  // A picture gives way, to keep the chips under it in sight.
  const extra =
    kind === "image" && spare < 0
      ? Math.max(spare, -72)
      : Math.max(0, spare / 3)
  return {
    fieldLines: Math.max(3, 5 + Math.round(spare / 45)),
    previewHeight: (kind === "text" ? 168 : 188) + extra,
  }
}

/** Keeps toasts clear of the Print button and the hint, while this tab shows. */
function useToastsAbove(): (height: number) => void {
  const isFocused = useIsFocused()
  return useCallback(
    (height) => useFooterHeight.setState(isFocused ? height : 0),
    [isFocused],
  )
}

function Header(): ReactElement {
  const { t } = useTranslation()
  const connection = useActivity((state) => state.connection)
  return (
    <TabHeader title={t("tabs.print")}>
      <StatusChip
        connection={connection}
        onPress={() => navigation.navigate("PrinterPicker")}
      />
      <FrameButton />
    </TabHeader>
  )
}

export default function PrintScreen(): ReactElement {
  const { t } = useTranslation()
  const kind = useDraft((draft) => draft.kind)
  const bladeIsInside = useSettings(cutsIntoSlip)
  const isTyping = useKeyboardHeight() > 0
  const { fieldLines, previewHeight } = useSizes(kind)
  const scroll = useScrollToDraft()
  const keepToastsAbove = useToastsAbove()
  return (
    <DraftPreviewProvider>
      <FormScreen
        scrollRef={scroll}
        onFooterHeight={keepToastsAbove}
        header={<Header />}
        floating={!isTyping && <PrintHint />}
        footer={<PrintBar isCompact={isTyping} />}
      >
        <TooWideCodes inUseOnly />
        <View>
          <ChipGroup
            label={t("kind.label")}
            showsLabel={false}
            chips={SLIP_KINDS.map((value) => ({
              value,
              label: t(`kind.${value}`),
            }))}
            value={kind}
            onChange={(chosen) => void reporting(changeDraft({ kind: chosen }))}
          />
        </View>
        {kind === "image" ? (
          <ImageCard />
        ) : (
          <TextInputCard
            key={kind}
            kind={kind}
            lines={kind === "text" ? fieldLines : 2}
          />
        )}
        <PreviewCard kind={kind} height={previewHeight} />
        {bladeIsInside && <Notice text={t("preview.bladeInside")} />}
        <OptionsCard kind={kind} />
      </FormScreen>
    </DraftPreviewProvider>
  )
}

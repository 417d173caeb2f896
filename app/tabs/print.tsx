import type { ReactElement } from "react"
import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { DraftCard } from "@/app/print/draft-card"
import { DraftPreviewProvider } from "@/app/print/draft-preview"
import { PrintBar } from "@/app/print/print-bar"
import { PrintHeader } from "@/app/print/print-header"
import { PrintNotice } from "@/app/print/print-notice"
import { useScrollToDraft } from "@/app/print/show-draft"
import { FormScreen } from "@/components/form-screen"
import { useKeyboardHeight } from "@/providers/use-keyboard-height"
import { useDraft } from "@/store/draft"

/** From this height there is room for the title, and for the field over the slip. */
const TALL_PHONE = 760

export default function PrintScreen(): ReactElement {
  const kind = useDraft((draft) => draft.kind)
  const { top, bottom } = useSafeAreaInsets()
  const { height, fontScale } = useWindowDimensions()
  const isTall = height - top - bottom >= TALL_PHONE && fontScale < 1.3
  const hasKeyboard = useKeyboardHeight() > 0
  const scroll = useScrollToDraft()
  return (
    <DraftPreviewProvider>
      <FormScreen
        isDense
        scrollRef={scroll}
        header={<PrintHeader isTall={isTall} isHidden={hasKeyboard} />}
        footer={<PrintBar kind={kind} isCompact={hasKeyboard} />}
      >
        <DraftCard kind={kind} hasRoomForBoth={isTall && !hasKeyboard} />
        {!hasKeyboard && <PrintNotice />}
      </FormScreen>
    </DraftPreviewProvider>
  )
}

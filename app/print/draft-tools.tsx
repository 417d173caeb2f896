import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { addUpDraft } from "@/app/actions/add-up"
import { clearDraft, replaceImage, undoInDraft } from "@/app/actions/draft"
import { pasteIntoDraft } from "@/app/actions/paste"
import { useBusy } from "@/app/hooks/use-busy"
import { MainTool, ToolButton } from "@/components/tool-button"
import { ToolRow } from "@/components/tool-row"
import type { SlipKind } from "@/lib/slip/slip"
import { reporting } from "@/providers/toast-host"
import { type TypedKind, useDraft } from "@/store/draft"
import { canStepBack, earlierTexts, useSteps } from "@/store/draft-steps"
import { pickImage, removeDraftImage } from "@/store/picked-image"

type DraftToolsProps = { kind: SlipKind }

function UndoButton({ kind }: DraftToolsProps): ReactElement {
  const { t } = useTranslation()
  useSteps()
  const hasUndo = useDraft(
    (draft) =>
      canStepBack(draft, kind) ||
      (kind !== "image" && earlierTexts(draft, kind).length > 0),
  )
  return (
    <ToolButton
      icon="arrow-undo-outline"
      label={t("common.undo")}
      disabled={!hasUndo}
      onPress={() => undoInDraft(kind)}
    />
  )
}

function TypedTools({ kind }: { kind: TypedKind }): ReactElement {
  const { t } = useTranslation()
  const isEmpty = useDraft((draft) => draft[kind] === "")
  return (
    <>
      <MainTool
        icon="clipboard-outline"
        label={t("print.paste")}
        onPress={() => reporting(pasteIntoDraft(kind))}
      />
      {kind === "text" && (
        <MainTool
          icon="calculator-outline"
          label={t("print.addUp")}
          disabled={isEmpty}
          onPress={addUpDraft}
        />
      )}
      <UndoButton kind={kind} />
      <ToolButton
        icon="backspace-outline"
        label={t("print.clear")}
        disabled={isEmpty}
        onPress={() => clearDraft(kind)}
      />
    </>
  )
}

function ImageTools(): ReactElement {
  const { t } = useTranslation()
  const hasImage = useDraft((draft) => draft.imagePath !== null)
  const [isBusy, run] = useBusy()
  return (
    <>
      <MainTool
        icon="images-outline"
        label={t("print.gallery")}
        disabled={isBusy}
        onPress={() => run(() => pickImage("gallery", replaceImage))}
      />
      <MainTool
        icon="camera-outline"
        label={t("print.camera")}
        disabled={isBusy}
        onPress={() => run(() => pickImage("camera", replaceImage))}
      />
      <UndoButton kind="image" />
      <ToolButton
        icon="trash-outline"
        label={t("print.remove")}
        spokenLabel={t("print.removeImage")}
        disabled={isBusy || !hasImage}
        onPress={() => run(() => removeDraftImage(replaceImage))}
      />
    </>
  )
}

/** What fills or empties the draft. It is at the top, where nothing moves it. */
export function DraftTools({ kind }: DraftToolsProps): ReactElement {
  return (
    <ToolRow contents={kind} className="gap-1 py-1.5 pe-0.5 ps-1.5">
      {kind === "image" ? <ImageTools /> : <TypedTools kind={kind} />}
    </ToolRow>
  )
}

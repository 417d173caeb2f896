import { memo, type ReactElement, useEffect, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { clearDraft } from "@/app/actions/draft"
import { toggleDraftMark } from "@/app/actions/marks"
import { pasteIntoDraft } from "@/app/actions/paste"
import { forgetCaret, noteCaret, useCaret } from "@/app/print/caret"
import { navigation } from "@/app/routes"
import { SectionCard } from "@/components/section-card"
import { TextField } from "@/components/text-field"
import { ToolButton } from "@/components/tool-button"
import { composeSetup } from "@/lib/commands/attached"
import { SCALES } from "@/lib/geometry"
import { LIMITS } from "@/lib/limits"
import { reporting } from "@/providers/toast-host"
import { useCommands } from "@/store/commands"
import { changeDraft, type TypedKind, useDraft } from "@/store/draft"
import { useSettings } from "@/store/settings"

function saveDraft(): void {
  navigation.navigate("SavedEditor", { body: useDraft.getState().text })
}

type ToolsProps = { kind: TypedKind }

/** Above the field, where neither a toast nor the keyboard reaches. */
const Tools = memo(function Tools({ kind }: ToolsProps): ReactElement {
  const { t } = useTranslation()
  const isEmpty = useDraft((draft) => draft[kind] === "")
  const isTidy = useSettings((settings) => settings.tidyLayout)
  return (
    <View className="flex-row flex-wrap p-1">
      <ToolButton
        isMain
        icon="clipboard-outline"
        label={t("print.paste")}
        onPress={() => reporting(pasteIntoDraft(kind))}
      />
      {kind === "text" && isTidy && (
        <>
          <ToolButton
            icon="bold"
            label={t("print.bold")}
            disabled={isEmpty}
            onPress={() => reporting(toggleDraftMark("bold"))}
          />
          <ToolButton
            icon="text-outline"
            label={t("print.large")}
            disabled={isEmpty}
            onPress={() => reporting(toggleDraftMark("large"))}
          />
        </>
      )}
      {kind === "text" && (
        <ToolButton
          icon="bookmark-outline"
          label={t("common.save")}
          disabled={isEmpty}
          onPress={saveDraft}
        />
      )}
      <ToolButton
        icon="backspace-outline"
        label={t("print.clear")}
        disabled={isEmpty}
        onPress={() => clearDraft(kind)}
      />
    </View>
  )
})

/** How many characters the printer fits on a line of the body. */
function usePaperColumns(): number {
  const settings = useSettings()
  const commands = useCommands((state) => state.commands)
  return useMemo(() => {
    const { areaDots, cell } = composeSetup(settings, commands).attached.modes
    return Math.floor(areaDots / cell.width / SCALES[settings.fontSize].x)
  }, [settings, commands])
}

type TextInputCardProps = ToolsProps & { lines: number }

export function TextInputCard({
  kind,
  lines,
}: TextInputCardProps): ReactElement {
  const { t } = useTranslation()
  const value = useDraft((draft) => draft[kind])
  const placed = useCaret(({ selection, isPlaced }) => isPlaced && selection)
  const columns = usePaperColumns()
  const isText = kind === "text"
  useEffect(forgetCaret, [kind])
  return (
    <SectionCard>
      <Tools kind={kind} />
      <View className="px-3 pb-3">
        <TextField
          label={t(`print.${kind}Label`)}
          placeholder={t(`print.${kind}Placeholder`)}
          value={value}
          onChange={(text) => void reporting(changeDraft({ [kind]: text }))}
          selection={placed || undefined}
          onSelect={noteCaret}
          limit={LIMITS[kind]}
          lines={lines}
          columns={isText ? columns : undefined}
          autoCapitalize={isText ? "sentences" : "none"}
          autoCorrect={isText}
        />
      </View>
    </SectionCard>
  )
}

import { getStringAsync } from "expo-clipboard"
import { type ReactElement, useMemo, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { clearDraft } from "@/app/actions/draft"
import { navigation } from "@/app/routes"
import { Button } from "@/components/button"
import { SectionCard } from "@/components/section-card"
import { TextField } from "@/components/text-field"
import { LIMITS } from "@/lib/print/limits"
import { insertAt, isFlood, type Selection } from "@/lib/text"
import { notify, reporting } from "@/providers/toast-provider"
import { changeDraft, useDraft } from "@/store/draft"

type TextInputCardProps = { kind: "text" | "qr" }

export function TextInputCard({ kind }: TextInputCardProps): ReactElement {
  const { t } = useTranslation()
  const value = useDraft((draft) => draft[kind])
  const isEmpty = value === ""
  const selection = useRef<Selection | null>(null)

  const buttons = useMemo(() => {
    const paste = async (): Promise<void> => {
      const piece = await getStringAsync()
      if (piece === "") return notify("info", t("print.clipboardEmpty"))
      const { text, caret } = insertAt(
        useDraft.getState()[kind],
        selection.current,
        piece,
      )
      if (isFlood(text)) return notify("error", t("common.flood"))
      selection.current = { start: caret, end: caret }
      await changeDraft({ [kind]: text })
    }
    const save = (): void =>
      navigation.navigate("SavedEditor", { body: useDraft.getState().text })
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="soft"
          className="grow"
          icon="clipboard-outline"
          label={t("print.paste")}
          onPress={() => reporting(paste())}
        />
        {kind === "text" && (
          <Button
            kind="soft"
            className="grow"
            icon="bookmark-outline"
            label={t("common.save")}
            disabled={isEmpty}
            onPress={save}
          />
        )}
        <Button
          kind="soft"
          className="grow"
          icon="backspace-outline"
          label={t("print.clear")}
          disabled={isEmpty}
          onPress={() => clearDraft(kind)}
        />
      </View>
    )
  }, [kind, isEmpty, t])

  return (
    <SectionCard padded>
      <TextField
        label={t(`print.${kind}Label`)}
        placeholder={t(`print.${kind}Placeholder`)}
        value={value}
        onChange={(text) => void reporting(changeDraft({ [kind]: text }))}
        onSelect={(range) => (selection.current = range)}
        limit={LIMITS[kind]}
        lines={kind === "text" ? 6 : 2}
        autoCapitalize={kind === "text" ? "sentences" : "none"}
        autoCorrect={kind === "text"}
      />
      {buttons}
    </SectionCard>
  )
}

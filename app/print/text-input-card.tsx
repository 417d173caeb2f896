import { memo, type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { clearDraft } from "@/app/actions/draft"
import { pasteIntoDraft } from "@/app/actions/paste"
import { forgetCaret, noteCaret, useCaret } from "@/app/print/caret"
import { navigation } from "@/app/routes"
import { Button } from "@/components/button"
import { SectionCard } from "@/components/section-card"
import { TextField } from "@/components/text-field"
import { LIMITS } from "@/lib/limits"
import { reporting } from "@/providers/toast-host"
import { changeDraft, useDraft } from "@/store/draft"

type TextInputCardProps = { kind: "text" | "qr" }

function saveDraft(): void {
  navigation.navigate("SavedEditor", { body: useDraft.getState().text })
}

const Buttons = memo(function Buttons({
  kind,
}: TextInputCardProps): ReactElement {
  const { t } = useTranslation()
  const isEmpty = useDraft((draft) => draft[kind] === "")
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        kind="soft"
        className="grow"
        icon="clipboard-outline"
        label={t("print.paste")}
        onPress={() => reporting(pasteIntoDraft(kind))}
      />
      {kind === "text" && (
        <Button
          kind="soft"
          className="grow"
          icon="bookmark-outline"
          label={t("common.save")}
          disabled={isEmpty}
          onPress={saveDraft}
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
})

export function TextInputCard({ kind }: TextInputCardProps): ReactElement {
  const { t } = useTranslation()
  const value = useDraft((draft) => draft[kind])
  const placed = useCaret(({ selection, isPlaced }) => isPlaced && selection)
  useEffect(forgetCaret, [kind])
  return (
    <SectionCard padded>
      <TextField
        label={t(`print.${kind}Label`)}
        placeholder={t(`print.${kind}Placeholder`)}
        value={value}
        onChange={(text) => void reporting(changeDraft({ [kind]: text }))}
        selection={placed || undefined}
        onSelect={noteCaret}
        limit={LIMITS[kind]}
        lines={kind === "text" ? 6 : 2}
        autoCapitalize={kind === "text" ? "sentences" : "none"}
        autoCorrect={kind === "text"}
      />
      <Buttons kind={kind} />
    </SectionCard>
  )
}

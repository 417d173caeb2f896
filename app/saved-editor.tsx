import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { useBusy } from "@/app/hooks/use-busy"
import { useLeaveGuard } from "@/app/hooks/use-leave-guard"
import type { ScreenProps } from "@/app/routes"
import { Button } from "@/components/button"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import { TextField } from "@/components/text-field"
import { LIMITS } from "@/lib/limits"
import { firstWords } from "@/lib/markup/first-words"
import { isFilledWithin } from "@/lib/text"
import { notify } from "@/providers/toast-host"
import { saveText } from "@/store/saved-texts"

export default function SavedEditorScreen({
  route,
}: ScreenProps<"SavedEditor">): ReactElement {
  const { t } = useTranslation()
  const { original, body: draft = "" } = route.params
  const start = original ?? { title: firstWords(draft), body: draft }
  const [title, setTitle] = useState(start.title)
  const [body, setBody] = useState(start.body)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const [isSaving, run] = useBusy()
  const leave = useLeaveGuard(title !== start.title || body !== start.body)

  const save = async (): Promise<void> => {
    setWasSubmitted(true)
    if (
      !isFilledWithin(title, LIMITS.title) ||
      !isFilledWithin(body, LIMITS.text)
    )
      return
    await saveText(title, body, original)
    notify("success", t("saved.done", { name: title.trim() }))
    leave()
  }

  return (
    <StackedScreen
      buttons={
        <Button
          className="grow"
          label={t("common.save")}
          busy={isSaving}
          onPress={() => run(save)}
        />
      }
    >
      <SectionCard padded>
        <TextField
          label={t("saved.title")}
          value={title}
          onChange={setTitle}
          limit={LIMITS.title}
          required={wasSubmitted}
        />
        <TextField
          label={t("saved.body")}
          value={body}
          onChange={setBody}
          limit={LIMITS.text}
          required={wasSubmitted}
          lines={10}
        />
      </SectionCard>
    </StackedScreen>
  )
}

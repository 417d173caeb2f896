import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { confirm } from "@/providers/sheet-host"

/**
 * Asks before the screen is left with unsaved text. Returns the function that
 * leaves with no question, for after a save.
 */
export function useLeaveGuard(hasUnsaved: boolean): () => void {
  const { t } = useTranslation()
  const screen = useNavigation()
  const isSaved = useRef(false)

  usePreventRemove(hasUnsaved, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm(
        t("common.unsavedTitle"),
        t("common.unsavedMessage"),
        t("common.discard"),
      ))
    if (mayLeave) screen.dispatch(data.action)
  })

  return () => {
    isSaved.current = true
    screen.goBack()
  }
}

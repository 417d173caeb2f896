import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { showTab } from "@/app/routes"
import { Notice } from "@/components/notice"
import type { Warning } from "@/lib/commands/warnings"
import { render } from "@/lib/message"

type WarningListProps = {
  warnings: Warning[]
  /** Left out for a command that cannot be attached. */
  onAttach?(): void
  onAddCodePage?(): void
}

/** Each warning, with a button for its remedy. */
export function WarningList({
  warnings,
  onAttach,
  onAddCodePage,
}: WarningListProps): ReactElement {
  const { t } = useTranslation()
  const actions = {
    attach: onAttach && { label: t("commands.attachOffer"), onPress: onAttach },
    addCodePage: onAddCodePage && {
      label: t("commands.addCodePage"),
      onPress: onAddCodePage,
    },
    printOptions: {
      label: t("commands.goToPrint"),
      onPress: () => showTab("Print"),
    },
    settings: {
      label: t("commands.goToSettings"),
      onPress: () => showTab("Settings"),
    },
  }
  return (
    <>
      {warnings.map(({ code, message, remedy }) => (
        <Notice
          key={code}
          text={render(message, t)}
          action={remedy && actions[remedy]}
        />
      ))}
    </>
  )
}

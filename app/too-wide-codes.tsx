import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"

import { editCommand } from "@/app/commands/command-list"
import { Notice } from "@/components/notice"
import { findTooWide } from "@/lib/commands/attached"
import { isInUse } from "@/lib/commands/scope"
import { useCurrentCommands } from "@/store/commands"
import { useSettings } from "@/store/settings"

type TooWideNotice = {
  text: string
  action: { label: string; onPress(): void }
}

function useNotices(inUseOnly: boolean): TooWideNotice[] {
  const { t } = useTranslation()
  const commands = useCurrentCommands()
  const widthDots = useSettings((settings) => settings.paperWidthDots)
  const tooWide = useMemo(
    () => findTooWide(commands, widthDots),
    [commands, widthDots],
  )
  return tooWide
    .filter((command) => !inUseOnly || isInUse(command))
    .map((command) => ({
      text: t("commands.tooWide", { name: command.name }),
      action: { label: t("common.edit"), onPress: () => editCommand(command) },
    }))
}

/** For the first attached or pinned command whose code has no room. */
export function useTooWideNotice(): TooWideNotice | null {
  return useNotices(true)[0] ?? null
}

/** A notice for each command whose code the current printer has no room for. */
export function TooWideCodes(): ReactElement {
  return (
    <>
      {useNotices(false).map((notice, index) => (
        <Notice key={index} {...notice} />
      ))}
    </>
  )
}

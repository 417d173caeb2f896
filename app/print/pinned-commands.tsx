import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"

import { runNow } from "@/app/actions/run-command"
import { Button } from "@/components/button"
import { IconButton } from "@/components/icon-button"
import type { CustomCommand } from "@/lib/commands/custom-command"
import { ask } from "@/providers/sheet-host"
import { useCommands } from "@/store/commands"

const BUTTONS = 2

export function usePinnedCommands(): CustomCommand[] {
  return useCommands(
    useShallow(({ commands }) => commands.filter((command) => command.pinned)),
  )
}

/** Always one row: those that have no button are in a sheet. */
export function PinnedCommands(): ReactElement | null {
  const { t } = useTranslation()
  const pinned = usePinnedCommands()
  if (pinned.length === 0) return null

  const showAll = (): void =>
    ask({
      title: t("print.allPinned"),
      options: pinned.map(({ name, value }) => ({
        title: name,
        icon: "flash-outline",
        onPress: () => runNow(value),
      })),
    })

  return (
    <View className="flex-row gap-2 px-3 pt-2">
      {pinned.slice(0, BUTTONS).map(({ id, name, value }) => (
        <Button
          key={id}
          kind="outline"
          icon={pinned.length === 1 ? "flash-outline" : undefined}
          label={name}
          mostLines={2}
          spokenLabel={t("commands.runNamed", { name })}
          onPress={() => runNow(value)}
          className="flex-1"
        />
      ))}
      {pinned.length > BUTTONS && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t("print.allPinned")}
          onPress={showAll}
        />
      )}
    </View>
  )
}

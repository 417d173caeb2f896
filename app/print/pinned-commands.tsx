import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { runNow } from "@/app/actions/run-command"
import { Button } from "@/components/button"
import { IconButton } from "@/components/icon-button"
import { ask } from "@/providers/sheet-host"
import { useCurrentCommands } from "@/store/commands"

const BUTTONS = 2

/** Always one row: those that have no button are in a sheet. */
export function PinnedCommands(): ReactElement | null {
  const { t } = useTranslation()
  const pinned = useCurrentCommands().filter((command) => command.pinned)
  if (pinned.length === 0) return null

  const showAll = (): void =>
    ask({
      title: t("print.allPinned"),
      options: pinned.map((command) => ({
        title: command.name,
        icon: "flash-outline",
        onPress: () => runNow(command),
      })),
    })

  return (
    <View className="flex-row gap-2">
      {pinned.slice(0, BUTTONS).map((command) => (
        <Button
          key={command.id}
          kind="outline"
          icon={pinned.length === 1 ? "flash-outline" : undefined}
          label={command.name}
          mostLines={2}
          spokenLabel={t("commands.runNamed", { name: command.name })}
          onPress={() => runNow(command)}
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

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { showItemMenu } from "@/app/actions/item-menu"
import { runNow } from "@/app/actions/run-command"
import { navigation } from "@/app/routes"
import { TooWideCodes } from "@/app/too-wide-codes"
import { Button } from "@/components/button"
import { CommandCard } from "@/components/command-card"
import { EmptyState } from "@/components/empty-state"
import { StackedScreen } from "@/components/stacked-screen"
import type { CustomCommand } from "@/lib/commands/custom-command"
import { PRESETS } from "@/lib/commands/presets"
import { LIMITS } from "@/lib/limits"
import { render } from "@/lib/message"
import { ask, type Option } from "@/providers/sheet-host"
import { deleteCommand, saveCommand, useCommands } from "@/store/commands"
import { useSettings } from "@/store/settings"

function edit(original: CustomCommand): void {
  navigation.navigate("CommandEditor", { original })
}

function showMenu(command: CustomCommand): void {
  showItemMenu({
    name: command.name,
    nameLimit: LIMITS.commandName,
    takenNames: () => useCommands.getState().commands.map(({ name }) => name),
    edit: () => edit(command),
    // An attached twin would open the drawer twice.
    duplicate: (name) =>
      saveCommand({
        name,
        value: command.value,
        pinned: false,
        attachment: "none",
      }),
    remove: () => deleteCommand(command),
    restore: () => saveCommand(command, command),
  })
}

export default function CommandsScreen(): ReactElement {
  const { t } = useTranslation()
  const commands = useCommands((state) => state.commands)
  const codePage = useSettings((settings) => settings.codePage)

  const showPresets = (): void => {
    const byMaker = { hue: "amber", label: t("commands.byMaker") } as const
    const options = PRESETS.map(
      ({ name: message, value, makerDependent, asks }): Option => {
        const name = render(message, t)
        return {
          title: name,
          // U+200E keeps `10 04 04` in order on a right-to-left phone.
          hint: asks ? undefined : `\u200e${value}`,
          badge: makerDependent ? byMaker : undefined,
          onPress: () =>
            navigation.navigate("CommandEditor", {
              start: { name, value },
              preset: asks,
            }),
        }
      },
    )
    ask({ title: t("commands.presets"), options })
  }

  const buttons = (
    <>
      <Button
        kind="outline"
        className="grow"
        label={t("commands.presets")}
        onPress={showPresets}
      />
      <Button
        className="grow"
        label={t("commands.add")}
        onPress={() => navigation.navigate("CommandEditor", {})}
      />
    </>
  )
  return (
    <StackedScreen buttons={buttons}>
      <TooWideCodes />
      {commands.length === 0 && (
        <EmptyState icon="code-slash-outline" text={t("commands.empty")} />
      )}
      {commands.map((command) => (
        <CommandCard
          key={command.id}
          command={command}
          codePage={codePage}
          onEdit={() => edit(command)}
          onMenu={() => showMenu(command)}
          onRun={() => runNow(command.value)}
        />
      ))}
    </StackedScreen>
  )
}

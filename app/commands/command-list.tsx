import type { ReactElement, ReactNode, Ref } from "react"
import { View } from "react-native"

import { showItemMenu } from "@/app/actions/item-menu"
import { runNow } from "@/app/actions/run-command"
import { navigation } from "@/app/routes"
import { CommandCard } from "@/components/command-card"
import { shieldTaps } from "@/components/tap-shield"
import type { CustomCommand } from "@/lib/commands/custom-command"
import { LIMITS } from "@/lib/limits"
import { reporting } from "@/providers/toast-host"
import {
  deleteCommand,
  moveCommand,
  saveCommand,
  useCommands,
  useLastPlaced,
} from "@/store/commands"
import { useSettings } from "@/store/settings"

export function editCommand(original: CustomCommand): void {
  navigation.navigate("CommandEditor", { original })
}

export function moveCommandPast(
  moved: CustomCommand,
  passed: CustomCommand,
): void {
  // The other command's arrow comes under the finger, and would move it back.
  shieldTaps()
  void reporting(moveCommand(moved, passed))
}

function showMenu(command: CustomCommand): void {
  showItemMenu({
    name: command.name,
    nameLimit: LIMITS.commandName,
    takenNames: () => useCommands.getState().commands.map(({ name }) => name),
    edit: () => editCommand(command),
    // An attached twin would open the drawer twice.
    duplicate: (name) =>
      saveCommand({ ...command, name, pinned: false, attachment: "none" }),
    remove: () => deleteCommand(command),
    restore: () => saveCommand(command, command),
  })
}

/** What all the lists of the screen share. */
export type ListContext = {
  printerNames: Record<string, string>
  lastPlacedRef: Ref<View>
}

type CommandListProps = ListContext & {
  commands: CustomCommand[]
  /** For commands of mixed places, which say where they go and cannot be moved. */
  isMixed?: boolean
  noticeFor?(command: CustomCommand): ReactNode
}

export function CommandList({
  commands,
  printerNames,
  lastPlacedRef,
  isMixed,
  noticeFor,
}: CommandListProps): ReactElement {
  const codePage = useSettings((settings) => settings.codePage)
  const lastPlaced = useLastPlaced((state) => state.id)
  return (
    <>
      {commands.map((command, index) => {
        const { id, printerAddress: address } = command
        const moveBy = (step: number): (() => void) | undefined => {
          const passed = commands[index + step]
          return passed && !isMixed
            ? () => moveCommandPast(command, passed)
            : undefined
        }
        return (
          <View
            key={id}
            ref={id === lastPlaced ? lastPlacedRef : undefined}
            collapsable={false}
            className="gap-2"
          >
            {noticeFor?.(command)}
            <CommandCard
              command={command}
              codePage={codePage}
              printerName={address && (printerNames[address] ?? address)}
              showsPlace={isMixed}
              onEdit={() => editCommand(command)}
              onMenu={() => showMenu(command)}
              onRun={() => runNow(command)}
              onMoveUp={moveBy(-1)}
              onMoveDown={moveBy(1)}
            />
          </View>
        )
      })}
    </>
  )
}

import { randomUUID } from "expo-crypto"
import { create } from "zustand"
import { useShallow } from "zustand/react/shallow"

import type { CustomCommand } from "@/lib/commands/custom-command"
import { isForPrinter, isInUse } from "@/lib/commands/scope"
import { allCommands, putCommandOrder } from "@/services/storage/commands"
import { put, remove } from "@/services/storage/database"
import { useSettings } from "@/store/settings"

export type CommandFields = Omit<CustomCommand, "id" | "position" | "createdAt">

/** Every printer's commands, in their order. */
export const useCommands = create<{ commands: CustomCommand[] }>(() => ({
  commands: [],
}))

/** The latest command to be added, or moved to another place. */
export const useLastPlaced = create<{ id: string | null }>(() => ({ id: null }))

/** The commands that are for the current printer or for all. */
export function useCurrentCommands(): CustomCommand[] {
  const address = useSettings((settings) => settings.printerAddress)
  return useCommands(
    useShallow(({ commands }) =>
      commands.filter((command) => isForPrinter(command, address)),
    ),
  )
}

export async function restoreCommands(): Promise<void> {
  useCommands.setState({ commands: await allCommands() })
}

function lastPosition(): number {
  return useCommands.getState().commands.at(-1)?.position ?? 0
}

/** Adds a new command unless `original` is given. In a new place, it goes last. */
export async function saveCommand(
  fields: CommandFields,
  original?: CustomCommand,
): Promise<void> {
  const { name, value, pinned, attachment, printerAddress } = fields
  const id = original?.id ?? randomUUID()
  const keepsPlace = original?.attachment === attachment
  await put("commands", {
    id,
    name: name.trim(),
    value,
    pinned,
    attachment,
    printerAddress: (isInUse(fields) && printerAddress) || null,
    position: keepsPlace ? original.position : lastPosition() + 1,
    createdAt: original?.createdAt ?? new Date().toISOString(),
  })
  await restoreCommands()
  if (!keepsPlace) useLastPlaced.setState({ id })
}

/** Puts a command on the other side of `passed`. The rest keep their order. */
export async function moveCommand(
  moved: CustomCommand,
  passed: CustomCommand,
): Promise<void> {
  const ids = useCommands.getState().commands.map(({ id }) => id)
  const to = ids.indexOf(passed.id)
  ids.splice(to, 0, ...ids.splice(ids.indexOf(moved.id), 1))
  await putCommandOrder(ids)
  await restoreCommands()
}

export async function deleteCommand({ id }: CustomCommand): Promise<void> {
  await remove("commands", id)
  await restoreCommands()
}

import { randomUUID } from "expo-crypto"
import { create } from "zustand"

import type { CustomCommand } from "@/lib/commands/custom-command"
import { allCommands } from "@/services/storage/commands"
import { put, remove } from "@/services/storage/database"

export type CommandFields = Omit<CustomCommand, "id" | "createdAt">

export const useCommands = create<{ commands: CustomCommand[] }>(() => ({
  commands: [],
}))

export async function restoreCommands(): Promise<void> {
  useCommands.setState({ commands: await allCommands() })
}

/** Adds a new command unless `original` is given. */
export async function saveCommand(
  { name, value, pinned, attachment }: CommandFields,
  original?: CustomCommand,
): Promise<void> {
  const { id, createdAt } = original ?? {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
  }
  await put("commands", {
    id,
    name: name.trim(),
    value,
    pinned,
    attachment,
    createdAt,
  })
  await restoreCommands()
}

export async function deleteCommand({ id }: CustomCommand): Promise<void> {
  await remove("commands", id)
  await restoreCommands()
}

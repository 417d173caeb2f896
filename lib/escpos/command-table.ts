import type { CommandSpec, Flag } from "@/lib/escpos/command-spec"
import { DEVICE_COMMANDS } from "@/lib/escpos/device-commands"
import { PICTURE_COMMANDS } from "@/lib/escpos/picture-commands"
import { TEXT_COMMANDS } from "@/lib/escpos/text-commands"
import type { Message } from "@/lib/message"

const TABLE = { ...DEVICE_COMMANDS, ...TEXT_COMMANDS, ...PICTURE_COMMANDS }

export type CommandId = keyof typeof TABLE

/** Every ESC/POS command that the app knows. */
export const COMMANDS: Record<CommandId, CommandSpec> = TABLE

const COMMAND_IDS = Object.keys(COMMANDS) as CommandId[]

/** A complete command: `args` is every byte after the prefix. */
export type Command = { id: CommandId; args: Uint8Array }

export function hasFlag({ id, args }: Command, flag: Flag): boolean {
  const rule = COMMANDS[id].flags[flag]
  return rule === true || (rule?.(args) ?? false)
}

export function meaningOf({ id, args }: Command): Message {
  const { meaning } = COMMANDS[id]
  return typeof meaning === "function" ? meaning(args) : meaning
}

export type PrefixNode = {
  /** The command whose prefix ends here, unless a longer one matches. */
  id?: CommandId
  /** By the next byte. Empty where no prefix is longer. */
  next: (PrefixNode | undefined)[]
}

function buildPrefixTree(): PrefixNode {
  const root: PrefixNode = { next: [] }
  for (const id of COMMAND_IDS) {
    let node = root
    for (const byte of COMMANDS[id].prefix) {
      node = node.next[byte] ??= { next: [] }
    }
    node.id = id
  }
  return root
}

export const PREFIX_TREE = buildPrefixTree()

import { bytesOfCommand, prints } from "@/lib/commands/attached"
import type { CustomCommand, Place } from "@/lib/commands/custom-command"
import type { CommandId } from "@/lib/escpos/command-table"
import { decode, isCommand } from "@/lib/escpos/decoder"

type Command = Pick<CustomCommand, "value" | "attachment">

/** Something that would print on another piece of paper than what came before it. */
export type AfterCut<T> = {
  printed: T | "slip"
  /** The command that cuts first, or the cut at the end of each copy. */
  cutBy: T | "ending"
}

const CUTS: CommandId[] = ["cut", "onePointCut", "threePointCut"]

/** Goes through a print in the order that it is sent. */
export function findAfterCut<T extends Command>(
  commands: T[],
  cutAtEnd: boolean,
): AfterCut<T>[] {
  const found = new Map<T | "slip", T | "ending">()
  let hasPrinted = false
  let cutBy: T | "ending" | undefined

  function notePrint(printed: T | "slip"): void {
    hasPrinted = true
    if (cutBy && !found.has(printed)) found.set(printed, cutBy)
  }

  function send(place: Place): void {
    for (const command of commands) {
      if (command.attachment !== place) continue
      for (const token of decode(bytesOfCommand(command))) {
        if (prints(token)) notePrint(command)
        // A cut before anything has printed parts nothing.
        else if (hasPrinted && isCommand(token) && CUTS.includes(token.id))
          cutBy ??= command
      }
    }
  }

  send("beforeCopy")
  notePrint("slip")
  cutBy = undefined
  send("afterCopy")
  if (cutAtEnd) cutBy = "ending"
  send("afterJob")
  return Array.from(found, ([printed, cutBy]) => ({ printed, cutBy }))
}

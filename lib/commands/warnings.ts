import { createPrintHead } from "@/lib/emulator/paper"
import { COMMANDS, hasFlag } from "@/lib/escpos/command-table"
import { type CommandToken, decode, type Token } from "@/lib/escpos/decoder"
import { DEVICE_COMMANDS } from "@/lib/escpos/device-commands"
import { PICTURE_COMMANDS } from "@/lib/escpos/picture-commands"
import { PAPER_WIDTHS } from "@/lib/geometry"
import { type Message, say } from "@/lib/message"

export type Warning = {
  code: "missingBytes" | "noLineFeed" | "undoneByNextPrint" | "permanent"
  message: Message
}

export function isCommand(token: Token): token is CommandToken {
  return token.kind === "command"
}

/** Counts the bytes that are lost because their line is never ended. */
export function unprintedBytes(bytes: Uint8Array, tokens: Token[]): number {
  const widthDots = PAPER_WIDTHS[0]
  const head = createPrintHead({ widthDots, measureOnly: true })
  for (const token of tokens) {
    if (token.kind === "text" || isCommand(token)) head.take(bytes, token)
  }
  return head.paper().leftover
}

function prints(token: Token): boolean {
  if (!isCommand(token)) return token.kind === "text"
  return token.id in PICTURE_COMMANDS && !hasFlag(token, "setting")
}

/** A command that prints something sets its styles for its own use. */
function leavesSetting(tokens: Token[]): boolean {
  const printsSomething = tokens.some(prints)
  let left = false
  for (const token of tokens.filter(isCommand)) {
    if (token.id === "initialize") left = false
    else if (hasFlag(token, "setting")) {
      left ||= !printsSomething || token.id in DEVICE_COMMANDS
    }
  }
  return left
}

export function findWarnings(bytes: Uint8Array): Warning[] {
  const tokens = decode(bytes)
  const warnings: Warning[] = []

  const last = tokens[tokens.length - 1]
  if (last?.kind === "incomplete") {
    const count = last.missing
    const exact = last.id !== null && !COMMANDS[last.id].data
    warnings.push({
      code: "missingBytes",
      message: exact
        ? say("warning.missing", { count })
        : say("warning.missingAtLeast", { count }),
    })
  }
  if (unprintedBytes(bytes, tokens) > 0) {
    warnings.push({ code: "noLineFeed", message: say("warning.noLineFeed") })
  }
  if (leavesSetting(tokens)) {
    warnings.push({ code: "undoneByNextPrint", message: say("warning.undone") })
  }
  if (tokens.filter(isCommand).some((token) => hasFlag(token, "permanent"))) {
    warnings.push({ code: "permanent", message: say("warning.permanent") })
  }
  return warnings
}

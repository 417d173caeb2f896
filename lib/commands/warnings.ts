import { findTextWithoutPage } from "@/lib/commands/code-page"
import { MOST_ZEROS, zerosToFinish } from "@/lib/commands/unfinished"
import { createPrintHead, type PrintHead } from "@/lib/emulator/paper"
import type { SymbolFault } from "@/lib/emulator/symbols/symbols"
import type { Flag } from "@/lib/escpos/command-spec"
import { COMMANDS, hasFlag } from "@/lib/escpos/command-table"
import { isCommand, type Token } from "@/lib/escpos/decoder"
import { type Message, say } from "@/lib/message"

export type Warning = {
  code:
    | "missingBytes"
    | "noLineFeed"
    | "outOfRange"
    | SymbolFault["code"]
    | "cutWaits"
    | "permanent"
    | "noCodePage"
    | "deselects"
    | "undoneByNextPrint"
    | "slipSetsAlignment"
    | "slipSetsSize"
    | "slipSetsCodePage"
    | "unusedBySlips"
    | "tooNarrow"
    | "printerTextOnly"
    | "resetsAttached"
    | "cutsSlip"
    | "replyNotShown"
  message: Message
  /** Where the user gets what the command was meant to do. */
  remedy?: "attach" | "addCodePage" | "printOptions" | "settings"
}

/** Skips unknown and incomplete commands, so `leftover` counts only unended lines. */
export function headAfter(
  bytes: Uint8Array,
  tokens: Token[],
  widthDots: number,
): PrintHead {
  const head = createPrintHead({ widthDots, measureOnly: true })
  for (const token of tokens) {
    if (token.kind === "text" || isCommand(token)) head.take(bytes, token)
  }
  return head
}

export function anyHasFlag(tokens: Token[], flag: Flag): boolean {
  return tokens.some((token) => isCommand(token) && hasFlag(token, flag))
}

/** After `ESC = 0` a printer ignores all but `ESC = 1`, so no slip can undo it. */
export function deselects(tokens: Token[]): boolean {
  const last = tokens
    .filter(isCommand)
    .filter(({ id }) => id === "selectDevice")
    .at(-1)
  return last !== undefined && (last.args[0] & 1) === 0
}

function describeFault(fault: SymbolFault): Message {
  switch (fault.code) {
    case "badBarcode":
      return say("warning.badBarcode", { name: fault.symbology })
    case "badQr":
      return say("warning.badQr")
    case "tooWide":
      return say("warning.tooWide", { width: fault.width, room: fault.room })
  }
}

function describeMissing(
  bytes: Uint8Array,
  { id, missing: count }: Extract<Token, { kind: "incomplete" }>,
): Message {
  if (zerosToFinish(bytes) > MOST_ZEROS) return say("warning.missingTooMany")
  return id !== null && !COMMANDS[id].data
    ? say("warning.missing", { count })
    : say("warning.missingAtLeast", { count })
}

/** What is wrong with the bytes themselves, however they are sent. */
export function findWarnings(
  bytes: Uint8Array,
  tokens: Token[],
  head: PrintHead,
): Warning[] {
  const { leftover, faults } = head.paper()
  const warnings: Warning[] = []

  const last = tokens[tokens.length - 1]
  if (last?.kind === "incomplete") {
    warnings.push({
      code: "missingBytes",
      message: describeMissing(bytes, last),
    })
  }
  if (leftover > 0) {
    warnings.push({ code: "noLineFeed", message: say("warning.noLineFeed") })
  }
  if (anyHasFlag(tokens, "outOfRange")) {
    warnings.push({ code: "outOfRange", message: say("warning.outOfRange") })
  }
  for (const fault of faults) {
    if (warnings.some(({ code }) => code === fault.code)) continue
    warnings.push({ code: fault.code, message: describeFault(fault) })
  }
  if (head.modes().waitingCut !== null) {
    warnings.push({ code: "cutWaits", message: say("warning.cutWaits") })
  }
  if (anyHasFlag(tokens, "permanent")) {
    warnings.push({ code: "permanent", message: say("warning.permanent") })
  }
  if (deselects(tokens)) {
    warnings.push({ code: "deselects", message: say("warning.deselects") })
  }
  if (leftover === 0 && findTextWithoutPage(bytes)) {
    const message = say("warning.noCodePage")
    warnings.push({ code: "noCodePage", message, remedy: "addCodePage" })
  }
  return warnings
}

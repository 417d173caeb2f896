import { isTooNarrow, prints, textModesOf } from "@/lib/commands/attached"
import type { Attachment } from "@/lib/commands/custom-command"
import { anyHasFlag, deselects, type Warning } from "@/lib/commands/warnings"
import type { PrintHead } from "@/lib/emulator/paper"
import {
  type Command,
  type CommandId,
  hasFlag,
} from "@/lib/escpos/command-table"
import { isCommand, type Token } from "@/lib/escpos/decoder"
import { DEVICE_COMMANDS } from "@/lib/escpos/device-commands"
import { PICTURE_COMMANDS } from "@/lib/escpos/picture-commands"
import { readPrintMode } from "@/lib/escpos/text-commands"
import { say } from "@/lib/message"

const UNDONE: Warning = {
  code: "undoneByNextPrint",
  message: say("warning.undone"),
  remedy: "attach",
}
const OWN_ALIGNMENT: Warning = {
  code: "slipSetsAlignment",
  message: say("warning.slipSetsAlignment"),
  remedy: "printOptions",
}
const OWN_SIZE: Warning = {
  code: "slipSetsSize",
  message: say("warning.slipSetsSize"),
  remedy: "printOptions",
}
const OWN_CODE_PAGE: Warning = {
  code: "slipSetsCodePage",
  message: say("warning.slipSetsCodePage"),
  remedy: "settings",
}
const UNUSED: Warning = {
  code: "unusedBySlips",
  message: say("warning.unusedBySlips"),
}

/** Settings that attaching would not bring to a slip. */
const NOT_FOR_SLIPS: Partial<Record<CommandId, Warning>> = {
  align: OWN_ALIGNMENT,
  textSize: OWN_SIZE,
  wideLine: OWN_SIZE,
  wideLineOff: OWN_SIZE,
  codeTable: OWN_CODE_PAGE,
  chineseOn: OWN_CODE_PAGE,
  chineseOff: OWN_CODE_PAGE,
  tabStops: UNUSED,
}

function settingWarnings({ id, args }: Command): Warning[] {
  // A cut that waits has a warning of its own.
  if (id === "cut") return []
  if (id === "printMode") {
    const { width, height, fontB, bold, underline } = readPrintMode(args[0])
    if (width * height === 1) return [UNDONE]
    return fontB || bold || underline ? [OWN_SIZE, UNDONE] : [OWN_SIZE]
  }
  const isUnused = id in PICTURE_COMMANDS || /chinese|^page/i.test(id)
  return [NOT_FOR_SLIPS[id] ?? (isUnused ? UNUSED : UNDONE)]
}

function sinceInitialising(tokens: Token[]): Command[] {
  const commands = tokens.filter(isCommand)
  const ids = commands.map(({ id }) => id)
  return commands.slice(ids.lastIndexOf("initialize") + 1)
}

/** A command that prints something sets its styles for its own use. */
function settingsLeft(tokens: Token[]): Command[] {
  const printsSomething = tokens.some(prints)
  return sinceInitialising(tokens).filter(
    (command) =>
      hasFlag(command, "setting") &&
      (!printsSomething || command.id in DEVICE_COMMANDS),
  )
}

/** The printer restarts after these, and drops what it has received since. */
function restarts({ id, args }: Command): boolean {
  return id === "setup"
    ? args[2] === 2
    : ["testPrint", "storeLogos"].includes(id)
}

/** Whether the printer would drop or hold back a slip sent with these. */
export function losesSlip(tokens: Token[], attachment: Attachment): boolean {
  const commands = tokens.filter(isCommand)
  if (attachment !== "afterJob" && commands.some(restarts)) return true
  let isInPageMode = false
  for (const { id } of commands) {
    if (id === "powerOff" || id === "clearBuffers") return true
    if (id === "pageMode") isInPageMode = true
    if (["standardMode", "formFeed", "initialize"].includes(id)) {
      isInPageMode = false
    }
  }
  return isInPageMode || deselects(tokens)
}

/** Where a command's settings will not reach the slips as they stand. */
export function findSettingWarnings(
  tokens: Token[],
  head: PrintHead,
  attachment: Attachment,
): Warning[] {
  const { widthDots } = head.paper()
  const isNarrow = isTooNarrow(textModesOf(head.modes(), widthDots))
  const warnings = new Set(settingsLeft(tokens).flatMap(settingWarnings))
  if (isNarrow || attachment === "beforeCopy") warnings.delete(UNDONE)
  if (isNarrow) {
    warnings.add({ code: "tooNarrow", message: say("warning.tooNarrow") })
  }
  return [...warnings]
}

/** What goes wrong only because of where a command is attached. */
export function findAttachmentWarnings(
  tokens: Token[],
  head: PrintHead,
  attachment: Attachment,
): Warning[] {
  const { inverse, upsideDown, sideways } = head.modes()
  const isBefore = attachment === "beforeCopy"
  const warnings: Warning[] = []
  if (isBefore && (inverse || upsideDown || sideways)) {
    const message = say("warning.printerTextOnly")
    warnings.push({ code: "printerTextOnly", message })
  }
  if (
    isBefore &&
    tokens.filter(isCommand).some(({ id }) => id === "initialize")
  ) {
    const message = say("warning.resetsAttached")
    warnings.push({ code: "resetsAttached", message })
  }
  if (attachment === "afterCopy" && head.paper().cuts.some((row) => row < 0)) {
    const message = say("warning.cutsSlip")
    warnings.push({ code: "cutsSlip", message, remedy: "settings" })
  }
  if (attachment !== "none" && anyHasFlag(tokens, "reply")) {
    const message = say("warning.replyNotShown")
    warnings.push({ code: "replyNotShown", message })
  }
  return warnings
}

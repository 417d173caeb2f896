import { isTooNarrow, prints, textModesOf } from "@/lib/commands/attached"
import type { Attachment } from "@/lib/commands/custom-command"
import { anyHasFlag, type Warning } from "@/lib/commands/warnings"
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

/** Whether the printer would drop or hold back a slip sent with these. */
export function losesSlip(tokens: Token[]): boolean {
  let isInPageMode = false
  let isDeselected = false
  for (const { id, args } of tokens.filter(isCommand)) {
    if (id === "powerOff" || id === "clearBuffers") return true
    if (id === "selectDevice") isDeselected = (args[0] & 1) === 0
    if (id === "pageMode") isInPageMode = true
    if (["standardMode", "formFeed", "initialize"].includes(id)) {
      isInPageMode = false
    }
  }
  return isInPageMode || isDeselected
}

/** Where a command and the slips around it work against each other. */
export function findSlipWarnings(
  tokens: Token[],
  head: PrintHead,
  attachment: Attachment,
): Warning[] {
  const modes = head.modes()
  const { widthDots, cuts } = head.paper()
  const isBefore = attachment === "beforeCopy"
  const isNarrow = isTooNarrow(textModesOf(modes, widthDots))

  const warnings = [
    ...new Set(settingsLeft(tokens).flatMap(settingWarnings)),
  ].filter((warning) => warning !== UNDONE || !(isBefore || isNarrow))
  if (isNarrow) {
    warnings.push({ code: "tooNarrow", message: say("warning.tooNarrow") })
  }
  if (isBefore && (modes.inverse || modes.upsideDown || modes.sideways)) {
    const message = say("warning.printerTextOnly")
    warnings.push({ code: "printerTextOnly", message })
  }
  if (isBefore && tokens.filter(isCommand).some(isInitialising)) {
    const message = say("warning.resetsAttached")
    warnings.push({ code: "resetsAttached", message })
  }
  if (attachment === "afterCopy" && cuts.some((row) => row < 0)) {
    const message = say("warning.cutsSlip")
    warnings.push({ code: "cutsSlip", message, remedy: "settings" })
  }
  if (attachment !== "none" && anyHasFlag(tokens, "reply")) {
    const message = say("warning.replyNotShown")
    warnings.push({ code: "replyNotShown", message })
  }
  return warnings
}

function isInitialising({ id }: Command): boolean {
  return id === "initialize"
}

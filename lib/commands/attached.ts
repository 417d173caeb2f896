import { joinBytes } from "@/lib/bytes"
import {
  type Attachment,
  ATTACHMENTS,
  type CustomCommand,
} from "@/lib/commands/custom-command"
import { parseCommand } from "@/lib/commands/parse"
import { createPrintHead, type PrintHead } from "@/lib/emulator/paper"
import {
  fontOf,
  glyphRows,
  type Modes,
  pitchOf,
  printArea,
} from "@/lib/emulator/printer-modes"
import type { Attached, TextModes } from "@/lib/escpos/attached"
import { type CommandId, hasFlag } from "@/lib/escpos/command-table"
import { spell } from "@/lib/escpos/control-codes"
import { decode, type Token } from "@/lib/escpos/decoder"
import type { Setup } from "@/lib/escpos/encoder"
import { PICTURE_COMMANDS } from "@/lib/escpos/picture-commands"
import { type Segment, setupSegment } from "@/lib/escpos/segment"
import { CELL_WIDTH } from "@/lib/geometry"
import type { Settings } from "@/lib/settings"

type Command = Pick<CustomCommand, "value" | "attachment">

/** Margins and spacing that leave fewer columns than this are undone. */
const LEAST_COLUMNS = 8

const CHANGE_CODE_TABLE: CommandId[] = ["initialize", "codeTable", "chineseOn"]

const LEFT_AT_SIZE_S = spell("ESC a NUL GS ! NUL")

/** Whether a token puts ink on the paper. */
export function prints(token: Token): boolean {
  if (token.kind !== "command") return token.kind === "text"
  return token.id in PICTURE_COMMANDS && !hasFlag(token, "setting")
}

/** Ignores any magnification, because each slip sets its own size. */
export function textModesOf(left: Modes, widthDots: number): TextModes {
  const modes = { ...left, width: 1, height: 1 }
  return {
    areaDots: printArea(modes, widthDots).room,
    cell: { width: pitchOf(modes), height: fontOf(modes).height },
    glyphRows: glyphRows(modes),
    lineRows: modes.lineSpacing,
    sideways: modes.sideways,
    bold: modes.bold,
    underline: modes.underline,
  }
}

export function isTooNarrow({ areaDots, cell }: TextModes): boolean {
  return areaDots < LEAST_COLUMNS * Math.max(cell.width, CELL_WIDTH)
}

function measured(bytes: Uint8Array, head: PrintHead): Segment[] {
  if (bytes.length === 0) return []
  const before = head.paper()
  for (const token of decode(bytes)) head.take(bytes, token)
  const after = head.paper()
  const rows = after.rows - before.rows
  const cuts = after.cuts.length - before.cuts.length
  return [{ kind: "custom", bytes, rows, cuts }]
}

/** The user's own bytes, with the paper that they take. */
export function customSegments(
  bytes: Uint8Array,
  widthDots: number,
): Segment[] {
  return measured(bytes, createPrintHead({ widthDots, measureOnly: true }))
}

function bytesFor(commands: Command[], attachment: Attachment): Uint8Array {
  return joinBytes(
    commands
      .filter((command) => command.attachment === attachment)
      .map((command) => parseCommand(command.value))
      .flatMap((parsed) => (parsed.ok ? [parsed.bytes] : [])),
  )
}

export function attachedCommands(
  commands: Command[],
  widthDots: number,
): Attached {
  const head = createPrintHead({ widthDots, measureOnly: true })
  const textModes = (): TextModes => textModesOf(head.modes(), widthDots)

  function set(bytes: number[]): Segment {
    const segment = setupSegment(bytes)
    measured(segment.bytes, head)
    return segment
  }

  /** What follows a slip prints as the editor shows it, not in the slip's style. */
  function afterSlip(attachment: Attachment): Segment[] {
    const bytes = bytesFor(commands, attachment)
    const reset = decode(bytes).some(prints) ? [set(LEFT_AT_SIZE_S)] : []
    return [...reset, ...measured(bytes, head)]
  }

  const before = bytesFor(commands, "beforeCopy")
  const beforeCopy = measured(before, head)
  if (isTooNarrow(textModes())) {
    const wholePaper = spell("ESC SP NUL GS L NUL NUL GS W")
    beforeCopy.push(set([...wholePaper, widthDots & 0xff, widthDots >> 8]))
  }
  return {
    beforeCopy,
    modes: textModes(),
    changesCodeTable: decode(before).some(
      (token) =>
        token.kind === "command" && CHANGE_CODE_TABLE.includes(token.id),
    ),
    afterCopy: afterSlip("afterCopy"),
    afterJob: afterSlip("afterJob"),
  }
}

/** The commands whose barcode or QR code has no room where it would print. */
export function findTooWide<T extends Command>(
  commands: T[],
  widthDots: number,
): T[] {
  const options = { widthDots, measureOnly: true }
  const inSlip = createPrintHead(options)
  return ATTACHMENTS.flatMap((attachment) =>
    commands.filter((command) => command.attachment === attachment),
  ).filter((command) => {
    const head =
      command.attachment === "none" ? createPrintHead(options) : inSlip
    const known = head.paper().faults.length
    measured(bytesFor([command], command.attachment), head)
    return head
      .paper()
      .faults.slice(known)
      .some(({ code }) => code === "tooWide")
  })
}

export function composeSetup(settings: Settings, commands: Command[]): Setup {
  const { paperWidthDots, codePage, codeTable, feedLines, cutAtEnd, pace } =
    settings
  return {
    paperWidthDots,
    codePage,
    codeTable,
    feedLines,
    cutAtEnd,
    pace,
    attached: attachedCommands(commands, paperWidthDots),
  }
}

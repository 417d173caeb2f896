import { joinBytes, NO_BYTES } from "@/lib/bytes"
import { findTextWithoutPage } from "@/lib/commands/code-page"
import {
  ATTACHMENTS,
  type CustomCommand,
  PLACES,
} from "@/lib/commands/custom-command"
import { parseCommand } from "@/lib/commands/parse"
import { isForPrinter } from "@/lib/commands/scope"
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
import { decode, isCommand, type Token } from "@/lib/escpos/decoder"
import { encodeReset, selectCodePage, type Setup } from "@/lib/escpos/encoder"
import { PICTURE_COMMANDS } from "@/lib/escpos/picture-commands"
import { type Segment, setupSegment } from "@/lib/escpos/segment"
import { CELL_WIDTH } from "@/lib/geometry"
import { type Profile, profileIn, type Settings } from "@/lib/settings"

type Command = Pick<CustomCommand, "value" | "attachment"> &
  Partial<Pick<CustomCommand, "printerAddress">>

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

/** A value that does not parse sends nothing. */
export function bytesOfCommand({ value }: { value: string }): Uint8Array {
  const parsed = parseCommand(value)
  return parsed.ok ? parsed.bytes : NO_BYTES
}

function includesAny(tokens: Token[], ids: CommandId[]): boolean {
  return tokens.some((token) => isCommand(token) && ids.includes(token.id))
}

/** What the app does not know may be a setting too. */
function mayLeaveSetting(token: Token): boolean {
  if (!isCommand(token)) return token.kind === "unknown"
  return (
    token.id === "initialize" ||
    hasFlag(token, "setting") ||
    (hasFlag(token, "byMaker") && !hasFlag(token, "effect"))
  )
}

function attachedCommands(commands: Command[], profile: Profile): Attached {
  const widthDots = profile.paperWidthDots
  const head = createPrintHead({ widthDots, measureOnly: true })
  const textModes = (): TextModes => textModesOf(head.modes(), widthDots)
  const [before, after, last] = PLACES.map((place) =>
    joinBytes(
      commands
        .filter(({ attachment }) => attachment === place)
        .map(bytesOfCommand),
    ),
  )

  function set(bytes: number[]): Segment {
    const segment = setupSegment(bytes)
    measured(segment.bytes, head)
    return segment
  }

  function inCodePage(bytes: Uint8Array): Segment[] {
    const select = findTextWithoutPage(bytes)
      ? [set(selectCodePage(profile, true))]
      : []
    return [...select, ...measured(bytes, head)]
  }

  /** What follows a slip prints as the editor shows it, not in the slip's style. */
  function afterSlip(bytes: Uint8Array): Segment[] {
    const restyle = decode(bytes).some(prints) ? [set(LEFT_AT_SIZE_S)] : []
    return [...restyle, ...inCodePage(bytes)]
  }

  const beforeCopy = inCodePage(before)
  if (isTooNarrow(textModes())) {
    const wholePaper = spell("ESC SP NUL GS L NUL NUL GS W")
    beforeCopy.push(set([...wholePaper, widthDots & 0xff, widthDots >> 8]))
  }
  const modes = textModes()
  const afterCopy = afterSlip(after)

  const reset = encodeReset(profile)
  measured(reset.bytes, head)
  const afterJob = afterSlip(last)
  if (decode(last).some(mayLeaveSetting)) afterJob.push(reset)

  const inCopy = [before, after].flatMap((bytes) => decode(bytes))
  return {
    beforeCopy,
    afterCopy,
    afterJob,
    modes,
    changesCodeTable: includesAny(decode(before), CHANGE_CODE_TABLE),
    changesLineSpacing: includesAny(inCopy, ["lineSpacing"]),
    leavesSettings: inCopy.some(mayLeaveSetting),
  }
}

/** The commands whose barcode or QR code has no room where it would print. */
export function findTooWide<T extends Command>(
  commands: T[],
  widthDots: number,
): T[] {
  const newHead = (): PrintHead =>
    createPrintHead({ widthDots, measureOnly: true })
  const inCopy = newHead()
  const heads = { beforeCopy: inCopy, afterCopy: inCopy, afterJob: newHead() }
  return ATTACHMENTS.flatMap((attachment) =>
    commands.filter((command) => command.attachment === attachment),
  ).filter((command) => {
    const head =
      command.attachment === "none" ? newHead() : heads[command.attachment]
    const known = head.paper().faults.length
    measured(bytesOfCommand(command), head)
    return head
      .paper()
      .faults.slice(known)
      .some(({ code }) => code === "tooWide")
  })
}

/** The current printer's profile, with the commands that are attached for it. */
export function composeSetup(settings: Settings, commands: Command[]): Setup {
  const { feedLines, printerAddress } = settings
  const profile = profileIn(settings)
  const own = commands.filter((each) => isForPrinter(each, printerAddress))
  return { ...profile, feedLines, attached: attachedCommands(own, profile) }
}

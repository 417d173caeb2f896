import { joinBytes } from "@/lib/bytes"
import type { Attachment, CustomCommand } from "@/lib/commands/custom-command"
import { parseCommand } from "@/lib/commands/parse"
import { layPaper } from "@/lib/emulator/paper"
import type { Attached } from "@/lib/escpos/attached"
import { decode } from "@/lib/escpos/decoder"
import type { Setup } from "@/lib/escpos/encoder"
import type { Segment } from "@/lib/escpos/segment"
import { CELL_HEIGHT, CELL_WIDTH, LINE_ROWS } from "@/lib/geometry"
import type { Settings } from "@/lib/settings"

type Command = Pick<CustomCommand, "value" | "attachment">

/** The user's own bytes, with the paper that they take. */
export function customSegments(
  bytes: Uint8Array,
  widthDots: number,
): Segment[] {
  if (bytes.length === 0) return []
  const { rows, cuts } = layPaper(bytes, { widthDots, measureOnly: true })
  return [{ kind: "custom", bytes, rows, cuts: cuts.length }]
}

export function attachedCommands(
  commands: Command[],
  widthDots: number,
): Attached {
  const bytesFor = (attachment: Attachment): Uint8Array =>
    joinBytes(
      commands
        .filter((command) => command.attachment === attachment)
        .map((command) => parseCommand(command.value))
        .flatMap((parsed) => (parsed.ok ? [parsed.bytes] : [])),
    )
  const before = bytesFor("beforeCopy")
  return {
    beforeCopy: customSegments(before, widthDots),
    afterCopy: customSegments(bytesFor("afterCopy"), widthDots),
    afterJob: customSegments(bytesFor("afterJob"), widthDots),
    changesCodeTable: decode(before).some(
      (token) => token.kind === "command" && token.id === "initialize",
    ),
    modes: {
      areaDots: widthDots,
      cell: { width: CELL_WIDTH, height: CELL_HEIGHT },
      lineRows: LINE_ROWS,
      bold: false,
      underline: false,
    },
  }
}

export function composeSetup(settings: Settings, commands: Command[]): Setup {
  const { paperWidthDots, codePage, codeTable, feedLines, cutAtEnd, pace } =
    settings
  return {
    ...{ paperWidthDots, codePage, codeTable, feedLines, cutAtEnd, pace },
    attached: attachedCommands(commands, paperWidthDots),
  }
}

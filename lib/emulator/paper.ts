import {
  glyphRows,
  glyphWidth,
  initialModes,
  modeChange,
  pitchOf,
} from "@/lib/emulator/printer-modes"
import { readColumns, readRaster } from "@/lib/emulator/read-picture"
import { decodeText, pageOfTable } from "@/lib/escpos/code-pages"
import { wordAt } from "@/lib/escpos/command-spec"
import { type CommandId, hasFlag } from "@/lib/escpos/command-table"
import { type CommandToken, decode, type Token } from "@/lib/escpos/decoder"
import { cutFeeds } from "@/lib/escpos/device-commands"
import {
  alignedLeft,
  BLADE_LINES,
  CELL_HEIGHT,
  CELL_WIDTH,
  LINE_ROWS,
} from "@/lib/geometry"
import type { Bitmap } from "@/lib/raster/bitmap"
import type { CodePage } from "@/lib/settings"

/** `x` and `y` are the top left corner. Text's `rows` leaves out line spacing. */
export type Mark = { x: number; y: number; rows: number } & (
  | {
      kind: "text"
      text: string
      /** A character's cell against font A's, so fractions for font B. */
      scaleX: number
      scaleY: number
      bold: boolean
      underline: boolean
      inverse: boolean
    }
  | { kind: "raster"; bitmap: Bitmap }
)

export type Paper = {
  widthDots: number
  rows: number
  /** Sorted by y. */
  marks: Mark[]
  /** Each printed or fed line of text, "" for a blank one. */
  lines: string[]
  /** Where the blade falls. Negative is above the top of this paper. */
  cuts: number[]
  /** What happens without being drawn here: the drawer, a beep, a barcode. */
  effects: { id: CommandId; y: number }[]
  /**
   * Bytes that came to nothing: unknown or incomplete commands, text with no
   * line feed, and a raster or cut in the middle of a line.
   */
  leftover: number
}

export type PaperOptions = {
  widthDots: number
  /** The page of an `ESC t` number, where it is not the usual one. */
  codeTables?: Record<number, CodePage>
  /** Leaves `marks` and `lines` empty, and reads neither text nor dots. */
  measureOnly?: boolean
}

export type PrintHead = {
  /** Acts on a token of `bytes`. Returns the rows that the paper moved. */
  take: (bytes: Uint8Array, token: Token) => number
  /** The paper so far. Later tokens do not change it. */
  paper: () => Paper
}

/** What waits in the printer for a line feed. */
type Line = {
  marks: Mark[]
  text: string
  x: number
  width: number
  rows: number
  bytes: number
}

const BLADE_ROWS = BLADE_LINES * LINE_ROWS

function emptyLine(): Line {
  return { marks: [], text: "", x: 0, width: 0, rows: 0, bytes: 0 }
}

export function createPrintHead(options: PaperOptions): PrintHead {
  const { widthDots, codeTables, measureOnly } = options
  const marks: Mark[] = []
  const lines: string[] = []
  const cuts: number[] = []
  const effects: Paper["effects"] = []
  let modes = initialModes(widthDots)
  let line = emptyLine()
  let y = 0
  let leftover = 0

  // However the margins are set, a printer keeps room for one character.
  function left(): number {
    return Math.min(modes.leftMargin, widthDots - glyphWidth(modes))
  }

  function room(): number {
    const wanted = Math.max(modes.printWidth, glyphWidth(modes))
    return Math.min(wanted, widthDots - left())
  }

  function advance(width: number, rows: number, bytes: number): void {
    line.x += width
    line.width = Math.max(line.width, line.x)
    line.rows = Math.max(line.rows, rows)
    line.bytes += bytes
  }

  function moveTo(x: number): void {
    if (x < 0 || x > room()) return
    const columns = Math.round((x - line.x) / pitchOf(modes))
    if (!measureOnly) line.text += " ".repeat(Math.max(0, columns))
    advance(x - line.x, 0, 0)
  }

  function printLine(feedRows: number): void {
    if (!measureOnly) {
      const aligned = left() + alignedLeft(modes.align, line.width, room())
      const start = Math.max(0, Math.min(aligned, widthDots - line.width))
      for (const mark of line.marks) {
        mark.x += start
        mark.y = y + line.rows - mark.rows
      }
      marks.push(...line.marks.sort((a, b) => a.y - b.y))
      lines.push(line.text)
    }
    y += Math.max(feedRows, line.rows)
    line = emptyLine()
  }

  function feedLine(): void {
    printLine(Math.max(modes.lineSpacing, line.rows || glyphRows(modes)))
  }

  /** Prints what waits, if anything does, and moves at least `rows`. */
  function feed(rows: number): void {
    if (line.rows > 0) return printLine(rows)
    y += rows
    line = emptyLine()
  }

  function markText(bytes: Uint8Array): void {
    const { codeTable, bold, underline, inverse } = modes
    const page = codeTables?.[codeTable] ?? pageOfTable(codeTable) ?? 437
    const text = decodeText(bytes, page)
    const rows = glyphRows(modes)
    line.text += text
    line.marks.push({
      kind: "text",
      x: line.x,
      y: 0,
      rows,
      text,
      scaleX: glyphWidth(modes) / CELL_WIDTH,
      scaleY: rows / CELL_HEIGHT,
      bold,
      underline,
      inverse,
    })
  }

  function takeText(bytes: Uint8Array, start: number, end: number): void {
    const pitch = pitchOf(modes)
    // A mark has no spacing of its own, so spaced characters get one each.
    const longestRun = modes.characterSpacing > 0 ? 1 : Infinity
    for (let at = start; at < end;) {
      if (line.x > 0 && line.x + pitch > room()) feedLine()
      const fitting = Math.max(1, Math.floor((room() - line.x) / pitch))
      const count = Math.min(end - at, fitting, longestRun)
      if (!measureOnly) markText(bytes.subarray(at, at + count))
      advance(count * pitch, glyphRows(modes), count)
      at += count
    }
  }

  function takeColumns({ args, start, end }: CommandToken): void {
    const { width, rows, draw } = readColumns(args, room() - line.x)
    if (width <= 0) return
    if (!measureOnly) {
      line.marks.push({ kind: "raster", x: line.x, y: 0, rows, bitmap: draw() })
    }
    advance(width, rows, end - start)
  }

  function takeRaster({ args }: CommandToken): void {
    const { rows, draw } = readRaster(args, room())
    if (rows > 0 && !measureOnly) {
      marks.push({ kind: "raster", x: left(), y, rows, bitmap: draw() })
    }
    y += rows
  }

  function takeCut({ id, args }: CommandToken): void {
    if (id === "cut" && cutFeeds(args[0])) y += BLADE_ROWS + args[1]
    cuts.push(y - BLADE_ROWS)
  }

  function takeCommand(token: CommandToken): void {
    const { id, args } = token
    const atLineStart = line.width === 0
    switch (id) {
      case "lineFeed":
        return feedLine()
      case "feedLines":
        for (let count = 0; count < args[0]; count++) feedLine()
        return feed(0)
      case "feedRows":
        return feed(args[0])
      case "initialize":
        leftover += line.bytes
        line = emptyLine()
        modes = initialModes(widthDots)
        return
      case "tab": {
        const stop = modes.tabStops.find((x) => x > line.x)
        return moveTo(Math.min(stop ?? line.x, room()))
      }
      case "moveTo":
        return moveTo(wordAt(args, 0))
      case "moveBy":
        return moveTo(line.x + ((wordAt(args, 0) << 16) >> 16))
      case "columnPicture":
        return takeColumns(token)
      case "raster":
      case "cut":
      case "fullCut":
      case "partialCut":
        if (!atLineStart) leftover += token.end - token.start
        else if (id === "raster") takeRaster(token)
        else takeCut(token)
        return
    }
    if (hasFlag(token, "effect")) effects.push({ id, y })
    else Object.assign(modes, modeChange(token, modes, atLineStart))
  }

  return {
    take(bytes, token) {
      const before = y
      if (token.kind === "command") takeCommand(token)
      else if (token.kind === "text") takeText(bytes, token.start, token.end)
      else leftover += token.end - token.start
      return y - before
    },
    paper: () => ({
      widthDots,
      rows: y,
      marks: marks.slice(),
      lines: lines.slice(),
      cuts: cuts.slice(),
      effects: effects.slice(),
      leftover: leftover + line.bytes,
    }),
  }
}

/** What a printer would put on paper, knowing only the bytes. */
export function layPaper(bytes: Uint8Array, options: PaperOptions): Paper {
  const head = createPrintHead(options)
  for (const token of decode(bytes)) head.take(bytes, token)
  return head.paper()
}

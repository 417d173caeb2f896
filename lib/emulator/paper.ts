import { type PaperElement, textElement } from "@/lib/emulator/elements"
import { emptyLine, placeBlock, placeLine } from "@/lib/emulator/print-line"
import {
  glyphRows,
  initialModes,
  modeChange,
  type Modes,
  pitchOf,
  printArea,
} from "@/lib/emulator/printer-modes"
import { readColumns, readRaster } from "@/lib/emulator/read-picture"
import {
  type Block,
  readSymbol,
  type SymbolFault,
} from "@/lib/emulator/symbols/symbols"
import { decodeText, pageOfTable } from "@/lib/escpos/code-pages"
import { choiceOf, wordAt } from "@/lib/escpos/command-spec"
import { type CommandId, hasFlag } from "@/lib/escpos/command-table"
import { type CommandToken, decode, type Token } from "@/lib/escpos/decoder"
import { cutKind } from "@/lib/escpos/device-commands"
import { BLADE_LINES, LINE_ROWS } from "@/lib/geometry"
import type { CodePage } from "@/lib/settings"

export type Paper = {
  widthDots: number
  rows: number
  /** Sorted by y. */
  elements: PaperElement[]
  /** Each printed or fed line of text, "" for a blank one. */
  lines: string[]
  /** Where the blade falls. Negative is above the top of this paper. */
  cuts: number[]
  /** Commands that act but are not drawn, such as the drawer or a beep. */
  effects: { id: CommandId; y: number }[]
  /** The codes that were not printed. */
  faults: SymbolFault[]
  /**
   * Bytes that had no effect: unknown or incomplete commands, text with no
   * line feed, and a raster, code or cut in the middle of a line.
   */
  leftover: number
}

export type PaperOptions = {
  widthDots: number
  /** The page of an `ESC t` number, where it is not the usual one. */
  codeTables?: Record<number, CodePage>
  /** Leaves `elements` and `lines` empty, and reads neither text nor dots. */
  measureOnly?: boolean
}

export type PrintHead = {
  /** Acts on a token of `bytes`. Returns the rows that the paper moved. */
  take: (bytes: Uint8Array, token: Token) => number
  /** The paper so far. Later tokens do not change it. */
  paper: () => Paper
  modes: () => Modes
}

const BLADE_ROWS = BLADE_LINES * LINE_ROWS

export function createPrintHead(options: PaperOptions): PrintHead {
  const { widthDots, codeTables, measureOnly } = options
  const elements: PaperElement[] = []
  const lines: string[] = []
  const cuts: number[] = []
  const effects: Paper["effects"] = []
  const faults: SymbolFault[] = []
  let modes = initialModes(widthDots)
  let line = emptyLine()
  let y = 0
  let leftover = 0

  const room = (): number => printArea(modes, widthDots).room

  function advance(width: number, rows: number, bytes: number): void {
    line.x += width
    line.width = Math.max(line.width, line.x)
    line.rows = Math.max(line.rows, rows)
    line.bytes += bytes
  }

  function moveTo(x: number, { start, end }: Token): void {
    if (x < 0 || x > room()) return
    const columns = Math.round((x - line.x) / pitchOf(modes))
    if (!measureOnly) line.text += " ".repeat(Math.max(0, columns))
    advance(x - line.x, 0, x === line.x ? 0 : end - start)
  }

  function printLine(feedRows: number): void {
    if (!measureOnly) {
      elements.push(...placeLine(line, y, modes, widthDots))
      lines.push(line.text)
    }
    y += Math.max(feedRows, line.rows)
    line = emptyLine()
  }

  function feedLine(): void {
    printLine(Math.max(modes.lineSpacing, line.rows || glyphRows(modes)))
  }

  /** Prints the pending line, if any, and moves the paper at least `rows`. */
  function feed(rows: number): void {
    if (line.rows > 0) return printLine(rows)
    y += rows
    line = emptyLine()
  }

  function addText(bytes: Uint8Array): void {
    const { codeTable } = modes
    const page = codeTables?.[codeTable] ?? pageOfTable(codeTable) ?? 437
    const text = decodeText(bytes, page)
    line.text += text
    line.elements.push(textElement(text, line.x, modes))
  }

  function takeText(bytes: Uint8Array, start: number, end: number): void {
    const pitch = pitchOf(modes)
    const width = room()
    for (let at = start; at < end;) {
      if (line.x > 0 && line.x + pitch > width) feedLine()
      const fitting = Math.max(1, Math.floor((width - line.x) / pitch))
      const count = Math.min(end - at, fitting)
      if (!measureOnly) addText(bytes.subarray(at, at + count))
      advance(count * pitch, glyphRows(modes), count)
      at += count
    }
  }

  function takeColumns({ args, start, end }: CommandToken): void {
    const { width, rows, draw } = readColumns(args, room() - line.x)
    if (width <= 0) return
    if (!measureOnly) {
      line.elements.push({
        kind: "raster",
        x: line.x,
        y: 0,
        rows,
        bitmap: draw(),
      })
    }
    advance(width, rows, end - start)
  }

  function takeRaster({ args }: CommandToken): void {
    const area = printArea(modes, widthDots)
    const { rows, draw } = readRaster(args, area.room)
    if (rows > 0 && !measureOnly) {
      elements.push({ kind: "raster", x: area.left, y, rows, bitmap: draw() })
    }
    y += rows
  }

  function takeSymbol(symbol: Block | SymbolFault): void {
    if ("code" in symbol) return void faults.push(symbol)
    if (!measureOnly) elements.push(...placeBlock(symbol, y, modes, widthDots))
    y += symbol.picture.rows
  }

  function takeCut({ id, args }: CommandToken): void {
    const kind = id === "cut" && cutKind(args[0])
    if (kind === "feeds") y += BLADE_ROWS + args[1]
    if (kind === "waits") modes.waitingCut = y + args[1]
    else cuts.push(y - BLADE_ROWS)
  }

  function cutIfDue(): void {
    if (modes.waitingCut === null || modes.waitingCut > y - BLADE_ROWS) return
    cuts.push(modes.waitingCut)
    modes.waitingCut = null
  }

  function atLineStart(token: Token, take: () => void): void {
    if (line.width === 0) take()
    else leftover += token.end - token.start
  }

  function takeCommand(token: CommandToken): void {
    const { id, args } = token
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
      case "lineStart":
        if (choiceOf(args[0]) === 1 && line.rows > 0) return feedLine()
        leftover += line.bytes
        return void (line = emptyLine())
      case "tab": {
        const stop = modes.tabStops.find((x) => x > line.x)
        return moveTo(Math.min(stop ?? line.x, room()), token)
      }
      case "moveTo":
        return moveTo(wordAt(args, 0), token)
      case "moveBy":
        return moveTo(line.x + ((wordAt(args, 0) << 16) >> 16), token)
      case "columnPicture":
        return takeColumns(token)
      case "raster":
        return atLineStart(token, () => takeRaster(token))
      case "cut":
      case "onePointCut":
      case "threePointCut":
        return atLineStart(token, () => takeCut(token))
    }
    if (!hasFlag(token, "effect")) {
      Object.assign(modes, modeChange(token, modes, line.width === 0))
      return
    }
    const symbol = readSymbol(token, modes, room())
    if (symbol) atLineStart(token, () => takeSymbol(symbol))
    else effects.push({ id, y })
  }

  return {
    take(bytes, token) {
      const before = y
      if (token.kind === "command") takeCommand(token)
      else if (token.kind === "text") takeText(bytes, token.start, token.end)
      else leftover += token.end - token.start
      cutIfDue()
      return y - before
    },
    modes: () => ({ ...modes }),
    paper: () => ({
      widthDots,
      rows: y,
      elements: elements.slice(),
      lines: lines.slice(),
      cuts: cuts.slice(),
      effects: effects.slice(),
      faults: faults.slice(),
      leftover: leftover + line.bytes,
    }),
  }
}

/** The paper that a printer would print from the bytes. */
export function layPaper(bytes: Uint8Array, options: PaperOptions): Paper {
  const head = createPrintHead(options)
  for (const token of decode(bytes)) head.take(bytes, token)
  return head.paper()
}

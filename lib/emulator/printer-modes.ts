import { NO_BYTES } from "@/lib/bytes"
import { choiceOf, wordAt } from "@/lib/escpos/command-spec"
import type { Command } from "@/lib/escpos/command-table"
import {
  QR_LEVEL,
  QR_MODULE_SIZE,
  QR_SYMBOL,
  STORE_SYMBOL,
} from "@/lib/escpos/picture-commands"
import { readPrintMode, readTextSize } from "@/lib/escpos/text-commands"
import {
  type Alignment,
  ALIGNMENTS,
  CELL_HEIGHT,
  CELL_WIDTH,
  LINE_ROWS,
} from "@/lib/geometry"

const QR_LEVELS = ["L", "M", "Q", "H"] as const
export type QrLevel = (typeof QR_LEVELS)[number]

/** The settings that decide where ink goes. Lengths are in dots. */
export type Modes = {
  /** Magnification. */
  width: number
  height: number
  fontB: boolean
  bold: boolean
  underline: boolean
  inverse: boolean
  sideways: boolean
  upsideDown: boolean
  characterSpacing: number
  lineSpacing: number
  align: Alignment
  leftMargin: number
  printWidth: number
  tabStops: readonly number[]
  codeTable: number
  barHeight: number
  barWidth: number
  /** Bit 0 sets a barcode's text above it, and bit 1 below. */
  barcodeText: number
  barcodeFontB: boolean
  qrDots: number
  qrLevel: QrLevel
  qrData: Uint8Array
  /** The row that is cut when it reaches the blade. */
  waitingCut: number | null
}

type Size = { width: number; height: number }

export const FONTS: Record<"A" | "B", Size> = {
  A: { width: CELL_WIDTH, height: CELL_HEIGHT },
  B: { width: 9, height: 17 },
}

const EVERY_EIGHTH_COLUMN = Array.from(
  { length: 32 },
  (_, index) => (index + 1) * 8 * CELL_WIDTH,
)

/** The modes after `ESC @`. */
export function initialModes(widthDots: number): Modes {
  return {
    width: 1,
    height: 1,
    fontB: false,
    bold: false,
    underline: false,
    inverse: false,
    sideways: false,
    upsideDown: false,
    characterSpacing: 0,
    lineSpacing: LINE_ROWS,
    align: "left",
    leftMargin: 0,
    printWidth: widthDots,
    tabStops: EVERY_EIGHTH_COLUMN,
    codeTable: 0,
    barHeight: 162,
    barWidth: 3,
    barcodeText: 0,
    barcodeFontB: false,
    qrDots: 3,
    qrLevel: "L",
    qrData: NO_BYTES,
    waitingCut: null,
  }
}

export function fontOf({ fontB }: Modes): Size {
  return fontB ? FONTS.B : FONTS.A
}

function glyphSide(modes: Modes, side: keyof Size): number {
  return fontOf(modes)[side] * modes[side]
}

function glyphWidth(modes: Modes): number {
  return glyphSide(modes, modes.sideways ? "height" : "width")
}

export function glyphRows(modes: Modes): number {
  return glyphSide(modes, modes.sideways ? "width" : "height")
}

/** However the margins are set, a printer keeps room for one character. */
export function printArea(
  modes: Modes,
  widthDots: number,
): { left: number; room: number } {
  const least = glyphWidth(modes)
  const left = Math.min(modes.leftMargin, widthDots - least)
  const room = Math.min(Math.max(modes.printWidth, least), widthDots - left)
  return { left, room }
}

/** From the start of one character to the start of the next. */
export function pitchOf(modes: Modes): number {
  const across = modes.sideways ? modes.height : modes.width
  return glyphWidth(modes) + modes.characterSpacing * across
}

function qrChange(args: Uint8Array): Partial<Modes> | undefined {
  const [, , cn, fn, n] = args
  if (cn !== QR_SYMBOL) return undefined
  if (fn === STORE_SYMBOL) return { qrData: args.slice(5) }
  if (fn === QR_MODULE_SIZE && n >= 1 && n <= 16) return { qrDots: n }
  const qrLevel = fn === QR_LEVEL && QR_LEVELS[n - 48]
  return qrLevel ? { qrLevel } : undefined
}

/** What a command changes, if anything. */
export function modeChange(
  { id, args }: Command,
  modes: Modes,
  atLineStart: boolean,
): Partial<Modes> | undefined {
  const n = args[0]
  switch (id) {
    case "printMode":
      return readPrintMode(n)
    case "textSize":
      return readTextSize(n)
    case "font":
      return { fontB: choiceOf(n) === 1 }
    case "bold":
    case "doubleStrike":
      return { bold: (n & 1) === 1 }
    case "underline":
      return { underline: choiceOf(n) !== 0 }
    case "inverse":
      return { inverse: (n & 1) === 1 }
    case "rotate":
      return { sideways: choiceOf(n) !== 0 }
    case "barcodeHeight":
      return n > 0 ? { barHeight: n } : undefined
    case "barcodeWidth":
      return n >= 1 && n <= 6 ? { barWidth: n } : undefined
    case "barcodeText":
      return { barcodeText: n & 3 }
    case "barcodeFont":
      return { barcodeFontB: choiceOf(n) === 1 }
    case "symbol":
      return qrChange(args)
    case "characterSpacing":
      return { characterSpacing: n }
    case "lineSpacing":
      return { lineSpacing: n }
    case "defaultLineSpacing":
      return { lineSpacing: LINE_ROWS }
    case "codeTable":
      return { codeTable: n }
    case "tabStops": {
      const pitch = pitchOf(modes)
      return { tabStops: Array.from(args, (column) => column * pitch) }
    }
  }
  if (!atLineStart) return undefined
  switch (id) {
    case "align":
      return { align: ALIGNMENTS[choiceOf(n)] ?? modes.align }
    case "upsideDown":
      return { upsideDown: (n & 1) === 1 }
    case "leftMargin":
      return { leftMargin: wordAt(args, 0) }
    case "printWidth":
      return { printWidth: wordAt(args, 0) }
  }
  return undefined
}

import { choiceOf, wordAt } from "@/lib/escpos/command-spec"
import type { Command } from "@/lib/escpos/command-table"
import { readPrintMode, readTextSize } from "@/lib/escpos/text-commands"
import {
  type Alignment,
  ALIGNMENTS,
  CELL_HEIGHT,
  CELL_WIDTH,
  LINE_ROWS,
} from "@/lib/geometry"

/** The settings that decide where ink goes. Lengths are in dots. */
export type Modes = {
  /** Magnification. */
  width: number
  height: number
  fontB: boolean
  bold: boolean
  underline: boolean
  inverse: boolean
  characterSpacing: number
  lineSpacing: number
  align: Alignment
  leftMargin: number
  printWidth: number
  tabStops: readonly number[]
  codeTable: number
}

const FONT_B_WIDTH = 9
const FONT_B_HEIGHT = 17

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
    characterSpacing: 0,
    lineSpacing: LINE_ROWS,
    align: "left",
    leftMargin: 0,
    printWidth: widthDots,
    tabStops: EVERY_EIGHTH_COLUMN,
    codeTable: 0,
  }
}

export function glyphWidth({ fontB, width }: Modes): number {
  return (fontB ? FONT_B_WIDTH : CELL_WIDTH) * width
}

export function glyphRows({ fontB, height }: Modes): number {
  return (fontB ? FONT_B_HEIGHT : CELL_HEIGHT) * height
}

/** From the start of one character to the start of the next. */
export function pitchOf(modes: Modes): number {
  return glyphWidth(modes) + modes.characterSpacing * modes.width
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
    case "leftMargin":
      return { leftMargin: wordAt(args, 0) }
    case "printWidth":
      return { printWidth: wordAt(args, 0) }
  }
  return undefined
}

import type { TextModes } from "@/lib/escpos/attached"
import type { Charset } from "@/lib/escpos/code-pages"
import { ESC, GS, LF } from "@/lib/escpos/control-codes"
import { type Segment, setupSegment } from "@/lib/escpos/segment"
import { ALIGNMENTS, type FontSize, SCALES } from "@/lib/geometry"
import { BOLD, UNDERLINED } from "@/lib/markup/line"
import type { TextStyle } from "@/lib/layout/parts"
import type { Placed } from "@/lib/layout/place"

type PrinterText = Extract<Placed, { kind: "text" }>

const EMPHASIS_COMMANDS = [
  [BOLD, 0x45],
  [UNDERLINED, 0x2d],
]

/** Few enough that Cancel acts soon, and progress moves smoothly. */
const SEGMENT_LINES = 4

export const SIZE_BITS: Record<FontSize, number> = { S: 0x00, M: 0x01, L: 0x11 }

/** A sideways letter's width runs down the paper, so M doubles that. */
const SIDEWAYS_SIZE_BITS = { ...SIZE_BITS, M: 0x10 }

/** Knows the styles that it has set, and sets none twice. */
export type TextEncoder = {
  encode(text: PrinterText): Segment[]
  /** Clones ignore alignment for rasters, so a bitmap carries its own. */
  alignLeft(): Segment[]
  /** Ends the emphasis that it began. */
  finish(): Segment[]
}

export function hasHighBytes(placed: Placed, { high }: Charset): boolean {
  return placed.kind === "text" && high.test(placed.lines.join(""))
}

export function lineRowsOf(
  { lineRows, glyphRows }: TextModes,
  size: FontSize,
): number {
  return Math.max(lineRows, glyphRows * SCALES[size].y)
}

function encodeLines(lines: string[], byteFor: Uint8Array): Uint8Array {
  const text = `${lines.join("\n")}\n`
  const bytes = new Uint8Array(text.length)
  // The line feed is the one character here that the page has no byte for.
  for (let at = 0; at < text.length; at++)
    bytes[at] = byteFor[text.charCodeAt(at)] || LF
  return bytes
}

/** `always` is the emphasis that is on before the line, and stays on. */
function emphasised(
  line: Uint8Array,
  emphasis: number[],
  always: number,
): Uint8Array {
  const bytes: number[] = []
  let current = always
  line.forEach((byte, at) => {
    const wanted = (emphasis[at] ?? 0) | always
    for (const [bit, command] of EMPHASIS_COMMANDS) {
      if ((wanted ^ current) & bit)
        bytes.push(ESC, command, wanted & bit ? 1 : 0)
    }
    current = wanted
    bytes.push(byte)
  })
  return Uint8Array.from(bytes)
}

export function createTextEncoder(
  charset: Charset,
  modes: TextModes,
): TextEncoder {
  const current: Partial<TextStyle> = { bold: modes.bold }
  const sizeBits = modes.sideways ? SIDEWAYS_SIZE_BITS : SIZE_BITS

  function restyle({ align, size, bold }: Partial<TextStyle>): Segment[] {
    const bytes: number[] = []
    if (align && align !== current.align) {
      bytes.push(ESC, 0x61, ALIGNMENTS.indexOf((current.align = align)))
    }
    if (size && size !== current.size) {
      bytes.push(GS, 0x21, sizeBits[(current.size = size)])
    }
    if (bold !== undefined && bold !== current.bold) {
      bytes.push(ESC, 0x45, Number((current.bold = bold)))
    }
    return bytes.length > 0 ? [setupSegment(bytes)] : []
  }

  return {
    alignLeft: () => restyle({ align: "left" }),
    finish: () => restyle({ bold: modes.bold }),
    encode({ lines, style, emphasis }) {
      const { align, size, bold } = style
      const segments = restyle({ align, size, bold: bold || modes.bold })
      const lineRows = lineRowsOf(modes, size)
      const always =
        (current.bold ? BOLD : 0) | (modes.underline ? UNDERLINED : 0)
      for (let at = 0; at < lines.length; at += SEGMENT_LINES) {
        const some = lines.slice(at, at + SEGMENT_LINES)
        const plain = encodeLines(some, charset.bytes)
        const bytes = emphasis ? emphasised(plain, emphasis, always) : plain
        const rows = some.length * lineRows
        segments.push({ kind: "text", bytes, rows, cuts: 0 })
      }
      return segments
    },
  }
}

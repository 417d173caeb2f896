import { encodeBands } from "@/lib/print/bands"
import type { Block, TextStyle } from "@/lib/print/blocks"
import { joinBytes } from "@/lib/print/bytes"
import { charsetOf, tablesOf } from "@/lib/print/code-pages"
import { decode } from "@/lib/print/decoder"
import { ALIGNMENTS, type FontSize } from "@/lib/print/geometry"
import type { Setup } from "@/lib/print/slip"
import type { Typesetter } from "@/lib/print/typesetter"

const ESC = 0x1b
const FS = 0x1c
const GS = 0x1d
const LF = 0x0a
const SPACE = 0x20

const SIZE_BITS: Record<FontSize, number> = { S: 0x00, M: 0x01, L: 0x11 }

/** A part of a slip. It sets every style that it needs, and leaves bold off. */
export type Section = { parts: ArrayLike<number>[]; hasHighBytes: boolean }

function encodeLines(lines: string[], byteFor: Uint8Array): Section {
  const text = `${lines.join("\n")}\n`
  const length = text.length
  // Padding is half of a bill, and filling it in at once is the cheapest way.
  const bytes = new Uint8Array(length).fill(SPACE)
  let allBits = 0
  for (let at = 0; at < length; at++) {
    const unit = text.charCodeAt(at)
    // The line feed is the one character here that the page has no byte for.
    if (unit !== SPACE) allBits |= bytes[at] = byteFor[unit] || LF
  }
  return { parts: [bytes], hasHighBytes: allBits > 0x7f }
}

export function encodeSection(
  blocks: Block[],
  setup: Setup,
  typesetter: Typesetter,
): Section {
  const byteFor = charsetOf(setup.codePage).bytes
  const parts: Section["parts"] = []
  let hasHighBytes = false
  const current: Partial<TextStyle> = { bold: false }

  const restyle = ({ align, size, bold }: Partial<TextStyle>): void => {
    if (align && align !== current.align) {
      parts.push([ESC, 0x61, ALIGNMENTS.indexOf((current.align = align))])
    }
    if (size && size !== current.size) {
      parts.push([GS, 0x21, SIZE_BITS[(current.size = size)]])
    }
    if (bold !== undefined && bold !== current.bold) {
      parts.push([ESC, 0x45, Number((current.bold = bold))])
    }
  }

  for (const block of blocks) {
    if (block.kind === "text") {
      restyle(block.style)
      const text = encodeLines(block.lines, byteFor)
      parts.push(...text.parts)
      hasHighBytes ||= text.hasHighBytes
    } else if (block.kind === "codeTable") {
      parts.push([ESC, 0x74, block.table])
    } else {
      // Clones ignore alignment for rasters, so the bitmap carries its own.
      restyle({ align: "left" })
      const bitmap =
        block.kind === "drawn" ? typesetter.draw(block.line) : block.bitmap
      parts.push(encodeBands(bitmap, setup.pace === "careful"))
    }
  }
  restyle({ bold: false })
  return { parts, hasHighBytes }
}

export function codeTableOf({
  codeTable,
  codePage,
}: Pick<Setup, "codePage" | "codeTable">): number {
  return codeTable ?? tablesOf(codePage)[0]
}

/** The feed at size S, and the cut. */
export function encodeEnding({ feedLines, cutAtEnd }: Setup): Uint8Array {
  return joinBytes([
    [GS, 0x21, SIZE_BITS.S],
    new Uint8Array(feedLines).fill(LF),
    cutAtEnd ? [GS, 0x56, 1] : [],
  ])
}

/** One whole copy: initialising, attached commands, the sections, the ending. */
export function encodeCopy(sections: Section[], setup: Setup): Uint8Array {
  // Clones start in a double-byte Chinese mode, which `FS .` leaves.
  const selectPage = [
    ...(sections.some((section) => section.hasHighBytes) ? [FS, 0x2e] : []),
    ...[ESC, 0x74, codeTableOf(setup)],
  ]
  const resetsPage = decode(setup.beforeCopy).some(
    (token) => token.kind === "command" && token.id === "initialize",
  )
  return joinBytes([
    [ESC, 0x40],
    selectPage,
    setup.beforeCopy,
    resetsPage ? selectPage : [],
    ...sections.flatMap((section) => section.parts),
    encodeEnding(setup),
  ])
}

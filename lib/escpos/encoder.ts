import type { Attached } from "@/lib/escpos/attached"
import { encodeBands } from "@/lib/escpos/bands"
import { charsetOf, codeTableOf } from "@/lib/escpos/code-pages"
import { ESC, FS, GS, LF } from "@/lib/escpos/control-codes"
import { type Segment, setupSegment } from "@/lib/escpos/segment"
import {
  createTextEncoder,
  lineRowsOf,
  SIZE_BITS,
} from "@/lib/escpos/text-encoder"
import type { Placed } from "@/lib/layout/place"
import type { Bitmap } from "@/lib/raster/bitmap"
import type { LineDrawer } from "@/lib/raster/line-drawer"
import type { Profile } from "@/lib/settings"

/** The printer and paper that a slip is printed on. */
export type Setup = Profile & { feedLines: number; attached: Attached }

/** A part of a slip that is laid out and ready to encode. */
export type Printable =
  | Placed
  | { kind: "bitmap"; bitmap: Bitmap }
  | { kind: "codeTable"; table: number }
  /** `FS .`, for text above 0x7F that is found after the opening was sent. */
  | { kind: "chineseOff" }

/** Initialising, and the commands attached before a copy. */
export function encodeOpening(setup: Setup, hasHighBytes: boolean): Segment[] {
  const { beforeCopy, changesCodeTable } = setup.attached
  // Clones start in a double-byte Chinese mode, which `FS .` leaves.
  const selectPage = [
    ...(hasHighBytes ? [FS, 0x2e] : []),
    ESC,
    0x74,
    codeTableOf(setup),
  ]
  return [
    setupSegment([ESC, 0x40, ...selectPage]),
    ...beforeCopy,
    ...(changesCodeTable ? [setupSegment(selectPage)] : []),
  ]
}

/**
 * Draws each line only when its segments are asked for. The section sets every
 * style that it needs, so that it can follow any other.
 */
export function* encodeSection(
  section: Iterable<Printable>,
  setup: Setup,
  lineDrawer: LineDrawer,
): Generator<Segment> {
  const text = createTextEncoder(
    charsetOf(setup.codePage),
    setup.attached.modes,
  )
  for (const item of section) {
    if (item.kind === "text") {
      yield* text.encode(item)
    } else if (item.kind === "chineseOff") {
      yield setupSegment([FS, 0x2e])
    } else if (item.kind === "codeTable") {
      yield setupSegment([ESC, 0x74, item.table])
    } else {
      const bitmap =
        item.kind === "drawn" ? lineDrawer.draw(item.line) : item.bitmap
      yield* text.alignLeft()
      yield* encodeBands(bitmap, setup.pace === "careful")
    }
  }
  yield* text.finish()
}

/** The feed at size S, and the cut. */
export function encodeEnding({
  feedLines,
  cutAtEnd,
  attached,
}: Setup): Segment[] {
  const feed: Segment = {
    kind: "ending",
    bytes: Uint8Array.of(GS, 0x21, SIZE_BITS.S, ...Array(feedLines).fill(LF)),
    rows: feedLines * lineRowsOf(attached.modes, "S"),
    cuts: 0,
  }
  if (!cutAtEnd) return [feed]
  const cut = Uint8Array.of(GS, 0x56, 1)
  return [feed, { kind: "ending", bytes: cut, rows: 0, cuts: 1 }]
}

import type { Attached } from "@/lib/escpos/attached"
import { createBandEncoder } from "@/lib/escpos/bands"
import { charsetOf, codeTableOf } from "@/lib/escpos/code-pages"
import { ESC, FS, GS, LF } from "@/lib/escpos/control-codes"
import { decode, isCommand } from "@/lib/escpos/decoder"
import { type Segment, setupSegment } from "@/lib/escpos/segment"
import { createTextEncoder, SIZE_BITS } from "@/lib/escpos/text-encoder"
import { LINE_ROWS } from "@/lib/geometry"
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
  /** `FS .`, for text above 0x7F that is found after the opening was sent. */
  | { kind: "chineseOff" }

const INITIALIZE = [ESC, 0x40]
const LEFT_ALIGNMENT = [ESC, 0x61, 0]
const DEFAULT_LINE_SPACING = [ESC, 0x32]

export function selectCodePage(
  profile: Profile,
  hasHighBytes: boolean,
): number[] {
  // Clones start in a double-byte Chinese mode, which `FS .` leaves.
  return [...(hasHighBytes ? [FS, 0x2e] : []), ESC, 0x74, codeTableOf(profile)]
}

/** Undoes every setting, and keeps the printer on its code page. */
export function encodeReset(profile: Profile, hasHighBytes = false): Segment {
  return setupSegment([...INITIALIZE, ...selectCodePage(profile, hasHighBytes)])
}

/** Initialising, and the commands attached before a copy. */
export function encodeOpening(setup: Setup, hasHighBytes: boolean): Segment[] {
  const { beforeCopy, changesCodeTable } = setup.attached
  const selectAgain = setupSegment(selectCodePage(setup, hasHighBytes))
  return [
    encodeReset(setup, hasHighBytes),
    ...beforeCopy,
    ...(changesCodeTable ? [selectAgain] : []),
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
  const bands = createBandEncoder(setup)
  for (const item of section) {
    if (item.kind === "text") {
      yield* bands.finish()
      yield* text.encode(item)
    } else if (item.kind === "chineseOff") {
      yield setupSegment([FS, 0x2e])
    } else {
      yield* text.alignLeft()
      yield* item.kind === "drawn"
        ? bands.drawnLine(lineDrawer.draw(item.line))
        : bands.picture(item.bitmap)
    }
  }
  yield* bands.finish()
  yield* text.finish()
}

/**
 * A slip up to its feed: the body, then the commands attached after it. It ends
 * aligned left, as Run now assumes.
 */
export function* finishSlip(
  body: Iterable<Segment>,
  { attached }: Setup,
): Generator<Segment> {
  let isLeft = true
  for (const segments of [body, attached.afterCopy]) {
    for (const segment of segments) {
      yield segment
      if (segment.kind !== "setup") continue
      for (const { id, args } of decode(segment.bytes).filter(isCommand))
        if (id === "align") isLeft = args[0] === 0
    }
  }
  if (!isLeft) yield setupSegment(LEFT_ALIGNMENT)
}

/**
 * The feed at size S and the default spacing, and the cut. Attached settings are
 * undone last, since `ESC @` may reach the head before the last lines do.
 */
export function encodeEnding(setup: Setup): Segment[] {
  const { feedLines, cutAtEnd, attached } = setup
  const feed = [
    ...(attached.changesLineSpacing ? DEFAULT_LINE_SPACING : []),
    GS,
    0x21,
    SIZE_BITS.S,
    ...Array<number>(feedLines).fill(LF),
  ]
  const segments: Segment[] = [
    { ...setupSegment(feed), rows: feedLines * LINE_ROWS },
  ]
  if (cutAtEnd) segments.push({ ...setupSegment([GS, 0x56, 1]), cuts: 1 })
  if (attached.leavesSettings) segments.push(encodeReset(setup))
  return segments.map((segment) => ({ ...segment, kind: "ending" }))
}

import type { YieldToScreen } from "@/lib/clock"
import { charsetOf } from "@/lib/escpos/code-pages"
import {
  encodeEnding,
  encodeOpening,
  encodeSection,
  finishSlip,
  type Printable,
  type Setup,
} from "@/lib/escpos/encoder"
import type { Segment } from "@/lib/escpos/segment"
import type { Page } from "@/lib/layout/page"
import { contains, type TextualPart } from "@/lib/layout/parts"
import { type Placed, placePart } from "@/lib/layout/place"
import { makeEachOnce, onceFor } from "@/lib/once"
import type { Bitmap } from "@/lib/raster/bitmap"
import { createLineDrawer, type LineDrawer } from "@/lib/raster/line-drawer"
import type { Rasterizer } from "@/lib/raster/rasterizer"
import { type Artwork, createArtwork, type ReadImage } from "@/lib/slip/artwork"
import {
  leavingChineseMode,
  startsWithHighBytes,
} from "@/lib/slip/chinese-mode"
import type { JobSource, Part, Section } from "@/lib/slip/document"
import type { Job } from "@/lib/slip/job"

export type BuiltJob = Job & {
  /** A QR code on it is too dense for the paper. */
  mayNotScan(): boolean
  /** The first slip up to the end of its first section, which a slip's body follows. */
  aboveBody(): Iterable<Segment>
}

/** The one path from a document to bytes, for the printer and the preview alike. */
export type JobBuilder = {
  lineDrawer: LineDrawer
  artwork: Artwork
  /** Draws the pictures. Text and codes are laid out and drawn as the job is read. */
  build(
    source: JobSource,
    setup: Setup,
    yieldToScreen?: YieldToScreen,
  ): Promise<BuiltJob>
}

/** Kana, and characters of a bill that only Japanese uses. */
const JAPANESE = /[\u3041-\u30fa\uff66-\uff9f円込〒様収価]/

export function pageOf(
  source: JobSource,
  { attached, codePage, drawsAllText }: Setup,
  { measure }: LineDrawer,
  index = 0,
): Page {
  const {
    areaDots: widthDots,
    cell,
    lineRows,
    bold,
    underline,
  } = attached.modes
  const { lacks } = charsetOf(codePage)
  let known: boolean | undefined
  const isJapanese = (): boolean =>
    (known ??=
      source.language === "ja" ||
      source
        .document(index)
        .flat()
        .some((part) => isTextual(part) && contains(part, JAPANESE)))
  const strict = source.strict ?? (drawsAllText ? "sharp" : null)
  return {
    widthDots,
    cell,
    lineRows,
    bold,
    underline,
    lacks,
    strict,
    isJapanese,
    measure,
  }
}

/** A raster is whole bytes wide. */
function rasterWidthOf({ attached }: Setup): number {
  return attached.modes.areaDots & ~7
}

function isTextual(part: Part): part is TextualPart {
  return part.kind !== "picture" && part.kind !== "qr"
}

export function createJobBuilder(
  rasterizer: Rasterizer,
  readImage: ReadImage,
): JobBuilder {
  const lineDrawer = createLineDrawer(rasterizer)
  const artwork = createArtwork(rasterizer, readImage)

  async function build(
    source: JobSource,
    setup: Setup,
    yieldToScreen?: YieldToScreen,
  ): Promise<BuiltJob> {
    const charset = charsetOf(setup.codePage)
    const width = rasterWidthOf(setup)
    const first = source.document(0)
    const pictures = new Map<string, Bitmap>()
    for (const part of first.flat()) {
      if (part.kind !== "picture") continue
      const { bitmap } = await artwork.picture(part, width, yieldToScreen)
      pictures.set(JSON.stringify(part), bitmap)
    }

    // Copies share their body, which is then placed and encoded once.
    const placed = onceFor((part: TextualPart, page: Page): Iterable<Placed> =>
      makeEachOnce(placePart(part, page)),
    )
    const encoded = onceFor(
      (
        section: Section,
        page: Page,
        isChineseOff: boolean,
      ): Iterable<Segment> => {
        const items = printables(section, page, isChineseOff)
        return makeEachOnce(encodeSection(items, setup, lineDrawer))
      },
    )

    function* printables(
      section: Section,
      page: Page,
      isChineseOff: boolean,
    ): Generator<Printable> {
      for (const part of section) {
        if (isTextual(part))
          yield* isChineseOff
            ? placed(part, page)
            : leavingChineseMode(placed(part, page), charset)
        else if (part.kind === "qr")
          yield {
            kind: "bitmap",
            bitmap: artwork.qr(part.content, width).bitmap,
          }
        else
          yield { kind: "bitmap", bitmap: pictures.get(JSON.stringify(part))! }
      }
    }

    /** A slip's opening, and its first `sectionCount` sections. */
    function* segmentsOf(
      index: number,
      sectionCount?: number,
    ): Generator<Segment> {
      const document = index === 0 ? first : source.document(index)
      const page = pageOf(source, setup, lineDrawer, index)
      // Only its layout tells whether a letter above 0x7F is printer text or drawn.
      const accented = document
        .flat()
        .filter(isTextual)
        .filter((part) => !page.strict && contains(part, charset.high))
        .map((part) => placed(part, page))
      const isChineseOff = startsWithHighBytes(accented, charset)
      yield* encodeOpening(setup, isChineseOff)
      for (const section of document.slice(0, sectionCount))
        if (section.length > 0) yield* encoded(section, page, isChineseOff)
    }

    const ending = encodeEnding(setup)
    return {
      slipCount: source.slipCount,
      *slip(index) {
        yield* finishSlip(segmentsOf(index), setup)
        yield* ending
      },
      ending,
      afterJob: setup.attached.afterJob,
      mayNotScan: () =>
        first
          .flat()
          .some(
            (part) =>
              part.kind === "qr" && artwork.qr(part.content, width).mayNotScan,
          ),
      aboveBody: () => segmentsOf(0, 1),
    }
  }

  return { lineDrawer, artwork, build }
}

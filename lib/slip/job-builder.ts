import type { YieldToScreen } from "@/lib/clock"
import { charsetOf } from "@/lib/escpos/code-pages"
import {
  encodeEnding,
  encodeOpening,
  encodeSection,
  type Printable,
  type Setup,
} from "@/lib/escpos/encoder"
import type { Segment } from "@/lib/escpos/segment"
import type { Page } from "@/lib/layout/page"
import { contains, PLAIN, type TextualPart } from "@/lib/layout/parts"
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
  /** The first copy up to the end of its first section, which a slip's body follows. */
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
  { attached, codePage }: Setup,
  { measure }: LineDrawer,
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
        .document(0)
        .flat()
        .some((part) => isTextual(part) && contains(part, JAPANESE)))
  const { strict } = source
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
  return !["picture", "qr", "ruler", "codeTable"].includes(part.kind)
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
    const page = pageOf(source, setup, lineDrawer)
    const charset = charsetOf(setup.codePage)
    const width = rasterWidthOf(setup)
    const placed = onceFor((part: TextualPart): Iterable<Placed> =>
      makeEachOnce(placePart(part, page)),
    )

    const first = source.document(0)
    const pictures = new Map<string, Bitmap>()
    for (const part of first.flat()) {
      if (part.kind !== "picture") continue
      const { bitmap } = await artwork.picture(part, width, yieldToScreen)
      pictures.set(JSON.stringify(part), bitmap)
    }
    // Only its layout tells whether a letter above 0x7F is printer text or drawn.
    const accented = first
      .flat()
      .filter(isTextual)
      .filter((part) => !page.strict && contains(part, charset.high))
    const sendsHighBytes = startsWithHighBytes(accented.map(placed), charset)

    function* printables(section: Section): Generator<Printable> {
      for (const part of section) {
        if (isTextual(part))
          yield* sendsHighBytes
            ? placed(part)
            : leavingChineseMode(placed(part), charset)
        else if (part.kind === "codeTable") yield part
        else if (part.kind === "ruler")
          yield { kind: "text", lines: [part.line], style: PLAIN }
        else if (part.kind === "qr")
          yield {
            kind: "bitmap",
            bitmap: artwork.qr(part.content, width).bitmap,
          }
        else
          yield { kind: "bitmap", bitmap: pictures.get(JSON.stringify(part))! }
      }
    }
    const encoded = onceFor((section: Section): Iterable<Segment> =>
      makeEachOnce(encodeSection(printables(section), setup, lineDrawer)),
    )
    const opening = encodeOpening(setup, sendsHighBytes)
    const ending = encodeEnding(setup)
    return {
      slipCount: source.copies,
      *slip(index) {
        yield* opening
        for (const section of index === 0 ? first : source.document(index))
          if (section.length > 0) yield* encoded(section)
        yield* setup.attached.afterCopy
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
      *aboveBody() {
        yield* opening
        yield* encoded(first[0])
      },
    }
  }

  return { lineDrawer, artwork, build }
}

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
import { hasHighBytes } from "@/lib/escpos/text-encoder"
import type { Page } from "@/lib/layout/page"
import { contains, PLAIN, type TextualPart } from "@/lib/layout/parts"
import { type Placed, placePart } from "@/lib/layout/place"
import { makeEachOnce, onceFor } from "@/lib/once"
import type { Bitmap } from "@/lib/raster/bitmap"
import { createLineDrawer, type LineDrawer } from "@/lib/raster/line-drawer"
import type { Rasterizer } from "@/lib/raster/rasterizer"
import { type Artwork, createArtwork, type ReadImage } from "@/lib/slip/artwork"
import type { JobSource, Part, Section } from "@/lib/slip/document"
import { chain, type Job } from "@/lib/slip/job"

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

/** How far the first byte waits on layout, to know how a copy must open. */
const MOST_LINES_AHEAD = 24

/** Kana, and signs of a bill that Chinese writes otherwise. */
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
    let sendsHighBytes = false
    let isUnsure = false
    for (const part of first.flat()) {
      if (part.kind === "picture") {
        const { bitmap } = await artwork.picture(part, width, yieldToScreen)
        pictures.set(JSON.stringify(part), bitmap)
      } else if (
        isTextual(part) &&
        !sendsHighBytes &&
        !page.strict &&
        contains(part, charset.high)
      ) {
        // Only its layout tells whether such a letter is set or drawn.
        let count = 0
        for (const item of placed(part)) {
          if ((sendsHighBytes = hasHighBytes(item, charset))) break
          if ((isUnsure ||= ++count > MOST_LINES_AHEAD)) break
          await yieldToScreen?.()
        }
      }
    }

    function* leavingChinese(items: Iterable<Placed>): Generator<Printable> {
      let hasLeft = false
      for (const item of items) {
        if (!hasLeft && (hasLeft = hasHighBytes(item, charset)))
          yield { kind: "chineseOff" }
        yield item
      }
    }
    function* printables(section: Section): Generator<Printable> {
      for (const part of section) {
        if (isTextual(part))
          yield* isUnsure && !sendsHighBytes
            ? leavingChinese(placed(part))
            : placed(part)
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
      copies: source.copies,
      copy: (index) =>
        chain([
          opening,
          ...(index === 0 ? first : source.document(index))
            .filter((section) => section.length > 0)
            .map(encoded),
          setup.attached.afterCopy,
          ending,
        ]),
      ending,
      afterJob: setup.attached.afterJob,
      mayNotScan: () =>
        first
          .flat()
          .some(
            (part) =>
              part.kind === "qr" && artwork.qr(part.content, width).mayNotScan,
          ),
      aboveBody: () => chain([opening, encoded(first[0])]),
    }
  }

  return { lineDrawer, artwork, build }
}

import { bannerBlocks, usesField } from "@/lib/print/banner"
import type { Bitmap } from "@/lib/print/bitmap"
import type { Block, Finish } from "@/lib/print/blocks"
import { NO_BYTES } from "@/lib/print/bytes"
import { charsetOf } from "@/lib/print/code-pages"
import {
  encodeCopy,
  encodeEnding,
  encodeSection,
  type Section,
} from "@/lib/print/encoder"
import { Failure } from "@/lib/print/failure"
import type { Setup, Slip, SlipOptions } from "@/lib/print/slip"
import { type Page, textBlocks, toLines } from "@/lib/print/text-blocks"
import type { Typesetter } from "@/lib/print/typesetter"

export type Job = {
  copies: number
  /** Copies that are alike are one array. `index` counts from 0. */
  copy(index: number): Uint8Array
  /** Finishes a copy that was cancelled halfway. */
  ending: Uint8Array
  afterJob: Uint8Array
}

const FINISHES: Record<SlipOptions["strictQuality"], Finish> = {
  medium: "sharp",
  high: "smooth",
}

export function pageOf(
  setup: Setup,
  typesetter: Typesetter,
  options?: SlipOptions,
): Page {
  return {
    widthDots: setup.paperWidthDots,
    charset: charsetOf(setup.codePage),
    strict: options?.strictMode ? FINISHES[options.strictQuality] : null,
    measure: typesetter.measure,
  }
}

/** `artwork` is the picture or QR code of a slip that is not text. */
export function bodyBlocks(
  slip: Slip,
  page: Page,
  artwork: Bitmap | null,
): Block[] {
  if (artwork) return [{ kind: "bitmap", bitmap: artwork }]
  if (slip.kind !== "text") throw new Failure("empty")
  const { fontSize: size, align } = slip.options
  return textBlocks(toLines(slip.content), { size, align, bold: false }, page)
}

export function assembleJob(
  slip: Slip,
  body: Block[],
  setup: Setup,
  typesetter: Typesetter,
): Job {
  const { options } = slip
  const page = pageOf(setup, typesetter, options)
  const encode = (blocks: Block[]): Section =>
    encodeSection(blocks, setup, typesetter)

  const dateStyle = { size: "S", align: options.align, bold: false } as const
  const date = options.dateEnabled
    ? textBlocks(toLines(options.date), dateStyle, page)
    : []
  const middle = encode([...date, ...body])
  const build = (index: number): Uint8Array =>
    encodeCopy(
      [
        encode(bannerBlocks("top", slip, index, page)),
        middle,
        encode(bannerBlocks("bottom", slip, index, page)),
      ],
      setup,
    )

  const first = build(0)
  const copiesDiffer = usesField(options, "copy")
  return {
    copies: slip.copies,
    copy: (index) => (copiesDiffer && index > 0 ? build(index) : first),
    ending: encodeEnding(setup),
    afterJob: options.isReprint ? NO_BYTES : setup.afterJob,
  }
}

import { Failure } from "@/lib/failure"
import { AS_TYPED, readText } from "@/lib/layout/read-text"
import type { Finish } from "@/lib/raster/text-rasterizer"
import { defaultTextAt } from "@/lib/slip/default-text"
import type { JobSource, Part, Section } from "@/lib/slip/document"
import {
  refusalOf,
  type Slip,
  type Order,
  type OrderOptions,
} from "@/lib/slip/slip"
import { slipsOf } from "@/lib/slip/slips"

const FINISHES: Record<OrderOptions["strictQuality"], Finish> = {
  medium: "sharp",
  high: "smooth",
}

function dateParts({ dateEnabled, date, align }: OrderOptions): Part[] {
  return dateEnabled
    ? readText(date, { size: "S", align, bold: false }, AS_TYPED)
    : []
}

function bodyParts({ kind, content, imagePath, options }: Slip): Part[] {
  const { fontSize: size, align, tidyLayout: tidy, treatment } = options
  if (kind === "image")
    return [{ kind: "picture", path: imagePath!, treatment }]
  if (kind === "qr") return [{ kind, content }]
  return readText(
    content,
    { size, align, bold: false },
    { tidy, findsPriceLists: true },
  )
}

/**
 * The slips at these places in the sale, or all of them. Each is read only when
 * it is asked for. Throws if the content cannot be printed.
 */
export function slipSource(order: Order, places?: number[]): JobSource {
  const { options } = order
  const refusal = refusalOf(order, options.obeysCutLines)
  if (refusal) throw new Failure(refusal)

  const all = slipsOf(order)
  const slips = places?.map((place) => all[place]) ?? all
  const bodies = new Map<string, Section>()
  function bodyOf(slip: Slip): Section {
    if (!bodies.has(slip.content))
      bodies.set(slip.content, [...dateParts(options), ...bodyParts(slip)])
    return bodies.get(slip.content)!
  }
  return {
    slipCount: slips.length,
    document: (index) => [
      defaultTextAt("top", slips[index]),
      bodyOf(slips[index]),
      defaultTextAt("bottom", slips[index]),
    ],
    strict: options.strictMode ? FINISHES[options.strictQuality] : null,
    language: options.language,
  }
}

/** The first slip between two banners, so that nobody takes it for a real one. */
export function labelledAsTest(source: JobSource, word: string): JobSource {
  const style = { size: "S", align: "center", bold: true } as const
  const banner = readText(`*** ${word} ***`, style, AS_TYPED)
  return {
    ...source,
    slipCount: 1,
    document: (index) => [banner, ...source.document(index), banner],
  }
}

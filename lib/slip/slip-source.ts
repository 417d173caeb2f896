import { Failure } from "@/lib/failure"
import { AS_TYPED, readText } from "@/lib/layout/read-text"
import type { Finish } from "@/lib/raster/text-rasterizer"
import { defaultTextParts } from "@/lib/slip/default-text"
import type { JobSource, Part } from "@/lib/slip/document"
import { refusalOf, type Slip, type SlipOptions } from "@/lib/slip/slip"

const FINISHES: Record<SlipOptions["strictQuality"], Finish> = {
  medium: "sharp",
  high: "smooth",
}

function dateParts({ dateEnabled, date, align }: SlipOptions): Part[] {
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

/** Throws if the content cannot be printed. */
export function slipSource(slip: Slip): JobSource {
  const refusal = refusalOf(slip)
  if (refusal) throw new Failure(refusal)

  const { strictMode, strictQuality, language } = slip.options
  const middle = [...dateParts(slip.options), ...bodyParts(slip)]
  return {
    copies: slip.copies,
    document: (index) => [
      defaultTextParts("top", slip, index),
      middle,
      defaultTextParts("bottom", slip, index),
    ],
    strict: strictMode ? FINISHES[strictQuality] : null,
    language,
  }
}

/** One copy between two banners, so that nobody takes it for a real slip. */
export function markedAsTest(source: JobSource, word: string): JobSource {
  const style = { size: "S", align: "center", bold: true } as const
  const banner = readText(`*** ${word} ***`, style, AS_TYPED)
  return {
    ...source,
    copies: 1,
    document: (index) => [banner, ...source.document(index), banner],
  }
}

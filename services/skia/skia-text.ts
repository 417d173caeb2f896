import {
  FilterMode,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from "@shopify/react-native-skia/lib/commonjs/skia/types"

import { CELL_HEIGHT } from "@/lib/geometry"
import type { DrawnLine, TextRasterizer } from "@/lib/raster/text-rasterizer"
import {
  greyPaint,
  onSurface,
  pixelsOf,
  type SkiaApi,
  stretch,
  using,
} from "@/services/skia/surfaces"

/** `provider` is left out on the phone, whose system fonts serve. */
export type Fonts = {
  /** The families to try for this text, in order. */
  familiesFor(text: string, mono: boolean): string[]
  provider?: SkTypefaceFontProvider
}

const BLACK = Float32Array.of(0, 0, 0, 1)
const UNBOUNDED = 100000

// A printer's strokes are two dots thick, and it makes bold by striking each
// letter again a dot to the right. Drawn text is struck at these offsets.
const STRIKES = { regular: [-0.2, 0.2], bold: [-0.2, 0.4, 1.1] }

/** Vowel signs and the strikes reach this far past each end of a word. */
const SIDE_DOTS = 1

export function createSkiaText(skia: SkiaApi, fonts: Fonts): TextRasterizer {
  // One builder serves every word: it holds the font cache, and the phone has
  // no way to dispose of one.
  const builder = fonts.provider
    ? skia.ParagraphBuilder.Make({}, fonts.provider)
    : skia.ParagraphBuilder.Make({})
  const grey = greyPaint(skia)

  function shape(text: string, mono: boolean, isJapanese = false): SkParagraph {
    builder.reset()
    builder.pushStyle({
      color: BLACK,
      fontSize: CELL_HEIGHT,
      fontFamilies: fonts.familiesFor(text, mono),
      fontFeatures: mono ? [{ name: "liga", value: 0 }] : [],
      // A key that is there with no value throws on the phone.
      ...(isJapanese && { locale: "ja-JP" }),
    })
    const paragraph = builder.addText(text).build()
    paragraph.layout(UNBOUNDED)
    return paragraph
  }

  function paintRuns(
    canvas: SkCanvas,
    { runs, scale, bold, isJapanese }: DrawnLine,
    baseline: number,
  ): void {
    for (const run of runs) {
      using(shape(run.text, run.mono, isJapanese), (paragraph) => {
        const [metrics] = paragraph.getLineMetrics()
        if (!metrics) return
        const natural = paragraph.getMaxIntrinsicWidth()
        const scaleX = Math.min(scale.x, run.width / natural)
        canvas.save()
        canvas.translate(run.x + (run.width - natural * scaleX) / 2, baseline)
        canvas.scale(scaleX, scale.y)
        for (const offset of STRIKES[bold || run.bold ? "bold" : "regular"]) {
          paragraph.paint(canvas, offset, -Math.round(metrics.baseline))
        }
        canvas.restore()
      })
    }
  }

  return {
    measure: (word) =>
      using(
        shape(word, false),
        (paragraph) => paragraph.getMaxIntrinsicWidth() + 2 * SIDE_DOTS,
      ),
    drawLine(line, height, baseline) {
      const width = line.widthDots
      if (line.finish === "sharp") {
        return pixelsOf(skia, width, height, (canvas) =>
          paintRuns(canvas, line, baseline),
        )
      }
      return onSurface(skia, 2 * width, 2 * height, (large, surface) => {
        large.scale(2, 2)
        paintRuns(large, line, baseline)
        return using(surface.makeImageSnapshot(), (image) =>
          pixelsOf(skia, width, height, (canvas) =>
            stretch(
              canvas,
              image,
              { x: 0, y: 0, width, height },
              FilterMode.Linear,
              grey,
            ),
          ),
        )
      })
    },
  }
}

import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type Skia,
  type SkPaint,
  type SkParagraph,
  type SkRect,
  type SkSurface,
  type SkTypefaceFontProvider,
} from "@shopify/react-native-skia/lib/commonjs/skia/types"

import type { Pixels } from "@/lib/print/bitmap"
import type { DrawnLine } from "@/lib/print/blocks"
import { Failure } from "@/lib/print/failure"
import { CELL_HEIGHT } from "@/lib/print/geometry"
import type { Picture, Rasterizer } from "@/lib/print/rasterizer"

/** `provider` is left out on the phone, whose system fonts serve. */
export type Fonts = {
  mono: string[]
  script: string[]
  provider?: SkTypefaceFontProvider
}

const WHITE = Float32Array.of(1, 1, 1, 1)
const BLACK = Float32Array.of(0, 0, 0, 1)
const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
const UNBOUNDED = 100000

const LUMINANCE = [0.299, 0.587, 0.114, 0, 0]
const TO_GREY = [...LUMINANCE, ...LUMINANCE, ...LUMINANCE, 0, 0, 0, 1, 0]

// A printer's strokes are two dots thick, and it makes bold by striking each
// letter again a dot to the right. Drawn text is struck at these offsets.
const STRIKES = { regular: [-0.2, 0.2], bold: [-0.2, 0.4, 1.1] }

/** Vowel signs and the strikes reach this far past each end of a word. */
const SIDE_DOTS = 1

function using<Thing extends { dispose(): void }, Result>(
  thing: Thing | null,
  work: (thing: Thing) => Result,
): Result {
  if (!thing) throw new Failure("drawingFailed")
  try {
    return work(thing)
  } finally {
    thing.dispose()
  }
}

type SkiaApi = Pick<
  Skia,
  "ColorFilter" | "Data" | "Image" | "Paint" | "ParagraphBuilder" | "Surface"
>

export function createSkiaRasterizer(skia: SkiaApi, fonts: Fonts): Rasterizer {
  // One builder serves every word: it holds the font cache, and the phone has
  // no way to dispose of one.
  const builder = fonts.provider
    ? skia.ParagraphBuilder.Make({}, fonts.provider)
    : skia.ParagraphBuilder.Make({})
  const plain = skia.Paint()
  const grey = skia.Paint()
  grey.setColorFilter(skia.ColorFilter.MakeMatrix(TO_GREY))

  function shape(text: string, mono: boolean): SkParagraph {
    builder.reset()
    builder.pushStyle({
      color: BLACK,
      fontSize: CELL_HEIGHT,
      fontFamilies: mono ? fonts.mono : fonts.script,
      fontFeatures: mono ? [{ name: "liga", value: 0 }] : [],
    })
    const paragraph = builder.addText(text).build()
    paragraph.layout(UNBOUNDED)
    return paragraph
  }

  function onSheet<Result>(
    width: number,
    height: number,
    work: (canvas: SkCanvas, surface: SkSurface) => Result,
  ): Result {
    return using(skia.Surface.Make(width, height), (surface) => {
      const canvas = surface.getCanvas()
      canvas.clear(WHITE)
      return work(canvas, surface)
    })
  }

  function pixelsOf(
    width: number,
    height: number,
    draw: (canvas: SkCanvas) => void,
  ): Pixels {
    return onSheet(width, height, (canvas) => {
      draw(canvas)
      const data = canvas.readPixels(0, 0, { width, height, ...RGBA })
      if (!data) throw new Failure("drawingFailed")
      return { width, height, data: data as Uint8Array }
    })
  }

  function stretch(
    canvas: SkCanvas,
    image: SkImage,
    to: SkRect,
    filter: FilterMode,
    paint: SkPaint,
  ): void {
    const scaleX = to.width / image.width()
    const mipmap = scaleX < 0.5 ? MipmapMode.Linear : MipmapMode.None
    // `drawImageRectOptions` ignores mipmaps, and so drops a photo's thin lines.
    canvas.translate(to.x, to.y)
    canvas.scale(scaleX, to.height / image.height())
    canvas.drawImageOptions(image, 0, 0, filter, mipmap, paint)
  }

  function paintRuns(
    canvas: SkCanvas,
    { runs, scale, bold }: DrawnLine,
    baseline: number,
  ): void {
    for (const run of runs) {
      using(shape(run.text, run.mono), (paragraph) => {
        const [metrics] = paragraph.getLineMetrics()
        if (!metrics) return
        const natural = paragraph.getMaxIntrinsicWidth()
        const scaleX = Math.min(scale.x, run.width / natural)
        canvas.save()
        canvas.translate(run.x + (run.width - natural * scaleX) / 2, baseline)
        canvas.scale(scaleX, scale.y)
        for (const offset of STRIKES[bold ? "bold" : "regular"]) {
          paragraph.paint(canvas, offset, -Math.round(metrics.baseline))
        }
        canvas.restore()
      })
    }
  }

  function openPicture(file: Uint8Array): Picture | null {
    const image = using(skia.Data.fromBytes(file), (data) =>
      skia.Image.MakeImageFromEncoded(data),
    )
    if (!image) return null
    return {
      width: image.width(),
      height: image.height(),
      strip: (size, top, rows) =>
        pixelsOf(size.width, rows, (canvas) =>
          stretch(
            canvas,
            image,
            { x: 0, y: -top, ...size },
            FilterMode.Linear,
            grey,
          ),
        ),
      close: () => image.dispose(),
    }
  }

  return {
    openPicture,
    measure: (word) =>
      using(
        shape(word, false),
        (paragraph) => paragraph.getMaxIntrinsicWidth() + 2 * SIDE_DOTS,
      ),
    drawLine(line, height, baseline) {
      const width = line.widthDots
      if (line.finish === "sharp") {
        return pixelsOf(width, height, (canvas) =>
          paintRuns(canvas, line, baseline),
        )
      }
      return onSheet(2 * width, 2 * height, (large, surface) => {
        large.scale(2, 2)
        paintRuns(large, line, baseline)
        return using(surface.makeImageSnapshot(), (image) =>
          pixelsOf(width, height, (canvas) =>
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
    drawModules({ size, modules, moduleDots, left, top }, width, rows) {
      const colours = Uint32Array.from(modules, (dark) =>
        dark ? 0xff000000 : 0xffffffff,
      )
      const info = { width: size, height: size, ...RGBA }
      const side = size * moduleDots
      const to = { x: left, y: top, width: side, height: side }
      return using(
        skia.Data.fromBytes(new Uint8Array(colours.buffer)),
        (data) =>
          using(skia.Image.MakeImage(info, data, size * 4), (image) =>
            pixelsOf(width, rows, (canvas) =>
              stretch(canvas, image, to, FilterMode.Nearest, plain),
            ),
          ),
      )
    },
  }
}

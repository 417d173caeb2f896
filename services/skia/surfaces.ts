import {
  AlphaType,
  ColorType,
  type FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type Skia,
  type SkPaint,
  type SkRect,
  type SkSurface,
} from "@shopify/react-native-skia/lib/commonjs/skia/types"

import { Failure } from "@/lib/failure"
import type { Pixels } from "@/lib/raster/bitmap"
import type { Size } from "@/lib/raster/picture-rasterizer"

/** The phone's Skia and CanvasKit's, whose types differ elsewhere. */
export type SkiaApi = Omit<Skia, "Recorder">

const WHITE = Float32Array.of(1, 1, 1, 1)
const LUMINANCE = [0.299, 0.587, 0.114, 0, 0]
const TO_GREY = [...LUMINANCE, ...LUMINANCE, ...LUMINANCE, 0, 0, 0, 1, 0]

export const RGBA = {
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
}

/** One byte a pixel of a canvas that is drawn in greys. */
export type ReadLevels = (canvas: SkCanvas, size: Size) => Uint8Array | null

export const readLevels: ReadLevels = (canvas, size) =>
  canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.Gray_8,
    alphaType: AlphaType.Opaque,
  }) as Uint8Array | null

export const readRgba: ReadLevels = (canvas, size) =>
  canvas.readPixels(0, 0, { ...size, ...RGBA }) as Uint8Array | null

/** Disposes of a Skia object after `work`. */
export function using<Thing extends { dispose(): void }, Result>(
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

export function matrixPaint(skia: SkiaApi, matrix: number[]): SkPaint {
  const paint = skia.Paint()
  paint.setColorFilter(skia.ColorFilter.MakeMatrix(matrix))
  return paint
}

export function greyPaint(skia: SkiaApi): SkPaint {
  return matrixPaint(skia, TO_GREY)
}

export function onSurface<Result>(
  skia: SkiaApi,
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

export function pixelsOf(
  skia: SkiaApi,
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void,
): Pixels {
  return onSurface(skia, width, height, (canvas) => {
    draw(canvas)
    const data = readRgba(canvas, { width, height })
    if (!data) throw new Failure("drawingFailed")
    return { width, height, data }
  })
}

export function stretch(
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

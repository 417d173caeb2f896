import { FilterMode } from "@shopify/react-native-skia/lib/commonjs/skia/types"

import { Failure } from "@/lib/failure"
import { checkFile, decodingFailure } from "@/lib/raster/picture-file"
import type {
  OpenPicture,
  PictureRasterizer,
} from "@/lib/raster/picture-rasterizer"
import {
  greyPaint,
  matrixPaint,
  onSurface,
  pixelsOf,
  type ReadLevels,
  readRgba,
  RGBA,
  type SkiaApi,
  stretch,
  using,
} from "@/services/skia/surfaces"

const ALPHA = [0, 0, 0, 1, 0]
const TO_OPACITY = [...ALPHA, ...ALPHA, ...ALPHA, 0, 0, 0, 0, 1]

export function createSkiaPictures(
  skia: SkiaApi,
  readLevels: ReadLevels,
): PictureRasterizer {
  const plain = skia.Paint()
  const paints = {
    colour: plain,
    grey: greyPaint(skia),
    opacity: matrixPaint(skia, TO_OPACITY),
  }

  function openPicture(file: Uint8Array, widthDots: number): OpenPicture {
    const declared = checkFile(file, widthDots)
    const image = using(skia.Data.fromBytes(file), (data) =>
      skia.Image.MakeImageFromEncoded(data),
    )
    if (!image) throw decodingFailure(declared)
    return {
      width: image.width(),
      height: image.height(),
      levels: (size, { left, top, width, height }, channel) =>
        onSurface(skia, width, height, (canvas) => {
          const to = { x: -left, y: -top, ...size }
          stretch(canvas, image, to, FilterMode.Linear, paints[channel])
          const read = channel === "colour" ? readRgba : readLevels
          const levels = read(canvas, { width, height })
          if (!levels) throw new Failure("drawingFailed")
          return levels
        }),
      close: () => image.dispose(),
    }
  }

  return {
    openPicture,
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
            pixelsOf(skia, width, rows, (canvas) =>
              stretch(canvas, image, to, FilterMode.Nearest, plain),
            ),
          ),
      )
    },
  }
}

import { FilterMode } from "@shopify/react-native-skia/lib/commonjs/skia/types"

import type {
  OpenPicture,
  PictureRasterizer,
} from "@/lib/raster/picture-rasterizer"
import {
  greyPaint,
  pixelsOf,
  RGBA,
  type SkiaApi,
  stretch,
  using,
} from "@/services/skia/surfaces"

export function createSkiaPictures(skia: SkiaApi): PictureRasterizer {
  const plain = skia.Paint()
  const grey = greyPaint(skia)

  function openPicture(file: Uint8Array): OpenPicture | null {
    const image = using(skia.Data.fromBytes(file), (data) =>
      skia.Image.MakeImageFromEncoded(data),
    )
    if (!image) return null
    return {
      width: image.width(),
      height: image.height(),
      strip: (size, top, rows) =>
        pixelsOf(skia, size.width, rows, (canvas) =>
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

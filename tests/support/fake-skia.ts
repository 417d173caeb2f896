import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web"

import { readNotoFont } from "@/scripts/node-rasterizer"
import { NOTO_FAMILIES } from "@/services/skia/canvaskit-rasterizer"
import type { Faults } from "@/tests/support/faults"

/** Skia's own numbers for these colour types. */
const [RGBA_8888, GRAY_8] = [4, 14]

/** Android's family names. Every installed font stands behind each. */
const SYSTEM_FAMILIES = {
  monospace: "noto-sans-mono",
  "sans-serif": "noto-sans",
}

export async function loadSystemFonts(canvasKit) {
  const skia = JsiSkApi(canvasKit)
  const provider = skia.TypefaceFontProvider.Make()
  for (const family of NOTO_FAMILIES) {
    const data = skia.Data.fromBytes(await readNotoFont(family))
    provider.registerFont(skia.Typeface.MakeFreeTypeFaceFromData(data), family)
  }
  return provider
}

/** The phone reads every key that a style has, and throws on `undefined`. */
function checked(style) {
  for (const [key, value] of Object.entries(style))
    if (value === undefined) throw new Error(`${key} is undefined`)
  return style
}

/** The phone's `Skia` object, over CanvasKit. */
export function createFakeSkia(canvasKit, systemFonts, faults: Faults) {
  const skia = JsiSkApi(canvasKit)
  const alive = new Set()
  const missingGlyphs = new Set<number>()

  function counted(thing) {
    if (!thing) return null
    const dispose = thing.dispose.bind(thing)
    alive.add(thing)
    thing.dispose = () => {
      if (!alive.delete(thing)) throw new Error("Disposed of twice")
      dispose()
    }
    return thing
  }

  function makeBuilder(paragraphStyle) {
    const inner = counted(
      skia.ParagraphBuilder.Make(checked(paragraphStyle), systemFonts),
    )
    // It has no `dispose`, and its `reset` returns nothing.
    const builder = {
      reset: () => void inner.reset(),
      pushStyle(style) {
        const fontFamilies = style.fontFamilies.map((name) => {
          if (!SYSTEM_FAMILIES[name]) throw new Error(`No system font ${name}`)
          return SYSTEM_FAMILIES[name]
        })
        fontFamilies.push(...NOTO_FAMILIES)
        inner.pushStyle({ ...checked(style), fontFamilies })
        return builder
      },
      addText(text) {
        inner.addText(text.split("\0")[0])
        return builder
      },
      build() {
        const paragraph = counted(inner.build())
        const layout = paragraph.layout.bind(paragraph)
        paragraph.layout = (width) => {
          layout(width)
          for (const code of paragraph.ref.unresolvedCodepoints())
            missingGlyphs.add(code)
        }
        return paragraph
      },
    }
    return builder
  }

  function makeSurface(width, height) {
    if (faults.has("skia.surface") || width < 1 || height < 1) return null
    const surface = counted(skia.Surface.Make(width, height))
    const canvas = surface.getCanvas()
    const snapshot = surface.makeImageSnapshot.bind(surface)
    const readPixels = canvas.readPixels.bind(canvas)
    canvas.readPixels = (x, y, info) => {
      if (faults.has("skia.readPixels")) return null
      // The phone reads any colour type, in rows with nothing between them.
      if (info.colorType !== GRAY_8) return readPixels(x, y, info)
      const rgba = readPixels(x, y, { ...info, colorType: RGBA_8888 })
      return new Uint8Array(rgba.length / 4).map((_, at) => rgba[4 * at + 1])
    }
    surface.getCanvas = () => canvas
    surface.makeImageSnapshot = () => counted(snapshot())
    return surface
  }

  return {
    liveObjects: () => alive.size,
    /** Characters that were laid out as boxes. */
    missingGlyphs,
    api: {
      Paint: () => counted(skia.Paint()),
      ColorFilter: {
        MakeMatrix: (matrix) => counted(skia.ColorFilter.MakeMatrix(matrix)),
      },
      // It copies the whole buffer, whatever part of it the array covers.
      Data: {
        fromBytes: ({ buffer }) =>
          counted(skia.Data.fromBytes(new Uint8Array(buffer))),
      },
      Image: {
        MakeImage: (...args) => counted(skia.Image.MakeImage(...args)),
        MakeImageFromEncoded: (data) =>
          counted(skia.Image.MakeImageFromEncoded(data)),
      },
      ParagraphBuilder: { Make: makeBuilder },
      Surface: { Make: makeSurface },
    },
  }
}

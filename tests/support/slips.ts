import loadCanvasKit from "canvaskit-wasm/bin/full/canvaskit"
import { PNG } from "pngjs"

import { composeSetup } from "@/lib/commands/attached"
import { paintPaper } from "@/lib/emulator/paint-paper"
import { layJob } from "@/lib/emulator/preview"
import { decode } from "@/lib/escpos/decoder"
import { bytesOf } from "@/lib/escpos/segment"
import { placePart } from "@/lib/layout/place"
import { loadOnce } from "@/lib/once"
import { defaultSettings } from "@/lib/settings"
import { composeOrder, withNumber } from "@/lib/slip/compose"
import { allSlips } from "@/lib/slip/job"
import { createJobBuilder, pageOf } from "@/lib/slip/job-builder"
import { slipSource } from "@/lib/slip/slip-source"
import { readNotoFont } from "@/scripts/node-rasterizer"
import { createCanvasKitRasterizer } from "@/services/skia/canvaskit-rasterizer"

/** 14:05 on 3 March 2025, in India. */
export const NOW = { date: new Date("2025-03-03T08:35:00Z"), offset: "+05:30" }

export const loadKit = loadOnce(() => loadCanvasKit())

/** Code points that Skia has laid out as boxes. */
export const boxes = new Set<number>()

export const loadRasterizer = loadOnce(async () => {
  const kit = await loadKit()
  const { layout } = kit.Paragraph.prototype
  kit.Paragraph.prototype.layout = function (width) {
    layout.call(this, width)
    for (const code of this.unresolvedCodepoints()) boxes.add(code)
  }
  return createCanvasKitRasterizer(kit, readNotoFont)
})

const files = new Map<string, Uint8Array>()

/** A builder that remembers nothing yet. `wrap` may spy on its rasterizer. */
export async function freshBuilder(wrap = (rasterizer) => rasterizer) {
  return createJobBuilder(wrap(await loadRasterizer()), async (path) => {
    if (!files.has(path)) throw new Error(`No file ${path}`)
    return files.get(path)
  })
}

export const loadJobBuilder = loadOnce(freshBuilder)

export const qr = (content: string) => ({ kind: "qr", content })

export function image(file: Uint8Array) {
  const imagePath = `${files.size}.png`
  files.set(imagePath, file)
  return { kind: "image", imagePath }
}

/** `colourAt` gives a grey level, or red, green, blue and alpha. */
export function png(width: number, height: number, colourAt): Buffer {
  const picture = new PNG({ width, height })
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const colour = colourAt(x, y)
      picture.data.set(
        typeof colour === "number" ? [colour, colour, colour, 255] : colour,
        at,
      )
    }
  }
  return PNG.sync.write(picture, { filterType: 0, deflateLevel: 1 })
}

/** `source` is text, `qr(…)` or `image(…)`. `changes` are to the settings. */
export function compose(source, changes = {}, commands = []) {
  const settings = { ...defaultSettings(false), ...changes }
  const content = {
    kind: "text",
    content: "",
    imagePath: null,
    ...(typeof source === "string" ? { content: source } : source),
  }
  const order = composeOrder(content, settings, NOW, settings.language ?? "en")
  return {
    order: withNumber(order, settings.nextSlipNumber),
    setup: composeSetup(settings, commands),
  }
}

export async function run({ order, setup }, builder?) {
  builder ??= await loadJobBuilder()
  const job = await builder.build(slipSource(order), setup)
  const bytes = bytesOf(allSlips(job))
  const paper = layJob(bytes, setup)
  const dots = () => paintPaper(paper, 0, paper.rows, builder.lineDrawer)
  return { job, bytes, paper, dots, mayNotScan: job.mayNotScan() }
}

/** Prints with no feed, unless `changes` asks for one. */
export function print(source, changes = {}, commands = []) {
  return run(compose(source, { feedLines: 0, ...changes }, commands))
}

/** The blocks of a text: which lines are drawn, and from what runs. */
export async function blocksOf(text: string, changes = {}) {
  const { order, setup } = compose(text, changes)
  const source = slipSource(order)
  const page = pageOf(source, setup, (await loadJobBuilder()).lineDrawer)
  const [, body] = source.document(0)
  return body.flatMap((part) => [...placePart(part, page)])
}

/** Each line from left to right: printer text, or a drawn line's runs. */
export async function linesOf(text: string, changes = {}) {
  return (await blocksOf(text, changes)).flatMap((block) =>
    block.kind === "text"
      ? block.lines
      : [block.line.runs.map((run) => run.text)],
  )
}

export const latin = (bytes: Uint8Array) =>
  Buffer.from(bytes).toString("latin1")

export const commandsIn = (bytes: Uint8Array) =>
  decode(bytes).flatMap((token) => (token.kind === "command" ? token.id : []))

export const elementsOf = (paper, kind: "text" | "raster") =>
  paper.elements.filter((element) => element.kind === kind)

export const isInked = ({ bits, bytesPerRow }, x: number, y: number) =>
  (bits[y * bytesPerRow + (x >> 3)] & (0x80 >> (x & 7))) !== 0

/** The ink within an area: its dots, and its box with `right` and `bottom` past it. */
export function inkOf(bitmap, area = {}) {
  const { left = 0, right = bitmap.bytesPerRow * 8 } = area
  const { top = 0, bottom = bitmap.rows } = area
  const ink = { dots: 0, left: right, right: 0, top: bottom, bottom: 0 }
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      if (!isInked(bitmap, x, y)) continue
      ink.dots++
      if (x < ink.left) ink.left = x
      if (x >= ink.right) ink.right = x + 1
      if (y < ink.top) ink.top = y
      ink.bottom = y + 1
    }
  }
  return ink
}

export function rgbaOf(bitmap): Uint8ClampedArray {
  const width = bitmap.bytesPerRow * 8
  const pixels = new Uint32Array(width * bitmap.rows).map((_, at) =>
    isInked(bitmap, at, 0) ? 0xff000000 : 0xffffffff,
  )
  return new Uint8ClampedArray(pixels.buffer)
}

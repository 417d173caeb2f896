import { layPaper, type Paper } from "@/lib/emulator/paper"
import type { Pixels } from "@/lib/raster/bitmap"
import { createJobBuilder } from "@/lib/slip/job-builder"
import type { Content } from "@/lib/slip/slip"
import { pictureOf } from "@/scripts/bench/drawn-picture"
import type { FakePrinter } from "@/tests/support/fake-bluetooth-printer"

/** Uneven greys, so that bands are full and hold bytes of every kind. */
function speckles(width: number, height: number, isBlack = false): Pixels {
  const data = new Uint8Array(width * height * 4)
  for (let at = 0; !isBlack && at < width * height; at++)
    data[at * 4 + 1] = Math.imul(at, 0x9e3779b1) >>> 24
  return { width, height, data }
}

/** The real builder over a plain rasterizer. A picture's path is its height. */
export const builder = createJobBuilder(
  {
    measure: (word) => word.length * 12,
    drawLine: (line, rows) => speckles(line.widthDots, rows),
    drawModules: (_grid, width, rows) => speckles(width, rows),
    openPicture: (file) => pictureOf(speckles(384, file.length, file[0] === 1)),
  },
  async (path) =>
    new Uint8Array(parseInt(path)).fill(path.endsWith("black") ? 1 : 0),
)

export const text = (content: string): Content => ({
  kind: "text",
  content,
  imagePath: null,
})

export const photo = (rows: number): Content => ({
  kind: "image",
  content: "",
  imagePath: String(rows),
})

export const blackPicture = (rows: number): Content => ({
  ...photo(rows),
  imagePath: `${rows} black`,
  treatment: "photo",
})

/** Numbered lines of 31 characters, each starting with `tag`. */
export const billLines = (count: number, tag = "Item"): string[] =>
  Array.from({ length: count }, (_, at) => `${tag} ${at + 1} `.padEnd(31, "."))

export const bill = (count: number, tag?: string): Content =>
  text(billLines(count, tag).join("\n"))

export const paperOf = (printer: FakePrinter): Paper =>
  layPaper(printer.printed(), { widthDots: 384 })

/** The lines of text on the paper, less the blank ones. */
export const linesOn = (printer: FakePrinter): string[] =>
  paperOf(printer).lines.filter(Boolean)

export const rasterRowsOn = (printer: FakePrinter): number =>
  paperOf(printer)
    .elements.filter((element) => element.kind === "raster")
    .reduce((sum, element) => sum + element.rows, 0)

export const DRAWER = [0x1b, 0x70, 0x00, 0x19, 0xfa]

export const drawerOpenings = (printer: FakePrinter): number =>
  printer.pieces.filter(({ bytes }) => bytes.join() === DRAWER.join()).length

/** Every raster row among the bytes, whichever band it came in. */
export const dotsIn = (bytes: Uint8Array): string =>
  layPaper(bytes, { widthDots: 576 })
    .elements.filter((element) => element.kind === "raster")
    .flatMap(({ bitmap: { bits, bytesPerRow, rows } }) =>
      Array.from({ length: rows }, (_, row) =>
        Buffer.from(bits.subarray(row * bytesPerRow, (row + 1) * bytesPerRow))
          .toString("hex")
          .replace(/(00)+$/, ""),
      ),
    )
    .join()

import { PNG } from "pngjs"

import { paintPaper } from "@/lib/emulator/paint-paper"
import type { Paper } from "@/lib/emulator/paper"
import type { LineDrawer } from "@/lib/raster/line-drawer"

const CUT_GREY = 160

/** One pixel a dot. A grey dashed line shows where the blade falls. */
export function paperPng(paper: Paper, lineDrawer: LineDrawer): Buffer {
  const { widthDots: width } = paper
  const height = Math.max(1, paper.rows)
  const { bits } = paintPaper(paper, 0, height, lineDrawer)
  const png = new PNG({ width, height })
  png.data = Buffer.alloc(width * height)
  for (let dot = 0; dot < png.data.length; dot++) {
    png.data[dot] = bits[dot >> 3] & (0x80 >> (dot & 7)) ? 0 : 255
  }
  for (const row of paper.cuts.filter((y) => y >= 0)) {
    for (let x = 0; x < width; x++)
      if (x & 8) png.data[row * width + x] &= CUT_GREY
  }
  return PNG.sync.write(png, {
    colorType: 0,
    inputColorType: 0,
    inputHasAlpha: false,
  })
}

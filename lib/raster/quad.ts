import type { Quad } from "qr/decode.js"

import type { Size } from "@/lib/raster/picture-rasterizer"

/** Scaled, and then moved down. */
export function transformed(corners: Quad, scale: number, down = 0): Quad {
  return corners.map(({ x, y }) => ({
    x: x * scale,
    y: y * scale + down,
  })) as Quad
}

/** Calls `visit` with the columns that a convex shape covers in each of its rows. */
export function eachRowOf(
  corners: Quad,
  { width, height }: Size,
  visit: (row: number, left: number, right: number) => void,
): void {
  for (let row = 0; row < height; row++) {
    let left = Infinity
    let right = -Infinity
    corners.forEach((from, index) => {
      const to = corners[(index + 1) % 4]
      if (Math.sign(from.y - row) === Math.sign(to.y - row)) return
      const x = from.x + ((row - from.y) * (to.x - from.x)) / (to.y - from.y)
      left = Math.min(left, Math.max(0, Math.floor(x)))
      right = Math.max(right, Math.min(width, Math.ceil(x)))
    })
    if (left < right) visit(row, left, right)
  }
}

/** The length of a side of a square with the same area. */
export function sideOf([a, b, c, d]: Quad): number {
  const twice = (c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)
  return Math.sqrt(Math.abs(twice) / 2)
}

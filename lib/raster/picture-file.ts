import { imageSize } from "image-size"

import { Failure } from "@/lib/failure"
import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from "@/lib/limits"
import { printedRows } from "@/lib/raster/picture"
import type { Size } from "@/lib/raster/picture-rasterizer"

/** A whole file of this many pixels that does not decode has lacked memory. */
const MANY_PIXELS = 24e6

/** The PNG chunk `IEND`, and the HEIF box `mdat`. */
const PNG_END = 0x49454e44
const HEIF_PIXELS = 0x6d646174

type EndFinder = (view: DataView, file: Uint8Array) => number

const pngEnd: EndFinder = (view) => {
  let at = 8
  while (view.getUint32(at + 4) !== PNG_END) at += 12 + view.getUint32(at)
  return at + 8
}

const jpegEnd: EndFinder = (view, file) => {
  // A thumbnail among the leading segments has an end marker of its own.
  let scan = 2
  while (file[scan] === 0xff && file[scan + 1] !== 0xda)
    scan += file[scan + 1] === 0xff ? 1 : 2 + view.getUint16(scan + 2)
  let at = file.length
  do at = file.lastIndexOf(0xd9, at - 1)
  while (at > scan && file[at - 1] !== 0xff)
  return at > scan ? at : Infinity
}

/** Only the first frame prints. */
const gifEnd: EndFinder = (view) => {
  const paletteBytes = (flags: number): number =>
    flags & 0x80 ? 6 << (flags & 7) : 0
  const afterBlocks = (at: number): number => {
    while (view.getUint8(at) > 0) at += view.getUint8(at) + 1
    return at + 1
  }
  let at = 13 + paletteBytes(view.getUint8(10))
  while (view.getUint8(at) === 0x21) at = afterBlocks(at + 2)
  return afterBlocks(at + 11 + paletteBytes(view.getUint8(at + 9)))
}

const heifEnd: EndFinder = (view) => {
  let at = 0
  while (view.getUint32(at + 4) !== HEIF_PIXELS)
    at += Math.max(8, view.getUint32(at))
  const length = view.getUint32(at)
  return at + (length === 1 ? view.getUint32(at + 12) : length)
}

/**
 * Where a file's pixels end. Skia, Android and browsers all open a file that
 * stops before that, and leave the rest blank without a word.
 */
const END_FINDERS: Record<string, EndFinder> = {
  png: pngEnd,
  jpg: jpegEnd,
  gif: gifEnd,
  webp: (view) => 8 + view.getUint32(4, true),
  bmp: (view) => view.getUint32(2, true),
  ...Object.fromEntries(
    ["avif", "heic", "heix", "hevc", "hevx", "mif1", "msf1"].map((brand) => [
      brand,
      heifEnd,
    ]),
  ),
}

export function checkFileLength(bytes: number): void {
  if (bytes > MAX_IMAGE_BYTES) throw new Failure("imageTooLarge")
}

/** Null if the file is not a picture, or is cut short. */
function uprightSize(file: Uint8Array): Size | null {
  const { width, height, orientation = 1, type = "" } = imageSize(file)
  if (width * height > MAX_IMAGE_PIXELS) throw new Failure("imageTooLarge")
  const view = new DataView(file.buffer, file.byteOffset, file.length)
  const end = END_FINDERS[type]?.(view, file) ?? Infinity
  if (end > file.length || !(width > 0 && height > 0)) return null
  return orientation > 4 ? { width: height, height: width } : { width, height }
}

/** Judges a file without decoding it, and gives the size that it declares. */
export function checkFile(file: Uint8Array, widthDots: number): Size {
  checkFileLength(file.length)
  let size: Size | null
  try {
    size = uprightSize(file)
  } catch (error) {
    // A read past the end throws.
    throw error instanceof Failure
      ? error
      : new Failure("imageUnreadable", error)
  }
  if (!size) throw new Failure("imageUnreadable")
  printedRows(size, widthDots)
  return size
}

/** Why a file that passed `checkFile` did not decode. Decoders do not say. */
export function decodingFailure(
  { width, height }: Size,
  cause?: unknown,
): Failure {
  const code =
    width * height > MANY_PIXELS ? "imageNoMemory" : "imageUnreadable"
  return new Failure(code, cause)
}

import { crc32 } from "node:zlib"

import { png } from "@/tests/support/slips"

const hex = (text: string) => Buffer.from(text.replaceAll(" ", ""), "hex")
const grain = (x, y) => (x * y * 37) % 256

/** 64 by 64, each pixel its own 9-bit code after one that clears the table. */
function gif(): Buffer {
  const palette = Array.from({ length: 768 }, (_, at) => Math.floor(at / 3))
  const codes = Array.from({ length: 4096 }, (_, at) => [
    256,
    grain(at % 64, at >> 6),
  ]).flat()
  const packed = Buffer.alloc(Math.ceil((9 * (codes.length + 1)) / 8) + 1)
  ;[...codes, 257].forEach((code, index) => {
    const at = (9 * index) >> 3
    packed.writeUInt16LE(
      packed.readUInt16LE(at) | (code << ((9 * index) & 7)),
      at,
    )
  })
  const blocks = []
  for (let at = 0; at < packed.length; at += 255) {
    const block = packed.subarray(at, at + 255)
    blocks.push(Buffer.of(block.length), block)
  }
  return Buffer.concat([
    hex("474946383961 4000 4000 f70000"),
    Buffer.from(palette),
    hex("21f9040000000000 2c 0000 0000 4000 4000 00 08"),
    ...blocks,
    hex("003b"),
  ])
}

/** The same 64 by 64 picture in each format. */
export function wholeFiles(kit): Record<string, Uint8Array> {
  const source = kit.MakeImageFromEncoded(png(64, 64, grain))
  const [jpeg, webp] = ["JPEG", "WEBP"].map((format) =>
    source.encodeToBytes(kit.ImageFormat[format], 90),
  )
  source.delete()
  return { png: png(64, 64, grain), jpeg, webp, gif: gif() }
}

/** A tiny PNG whose header claims this size. */
export function declaring(width: number, height: number): Buffer {
  const file = png(1, 1, () => 0)
  file.writeUInt32BE(width, 16)
  file.writeUInt32BE(height, 20)
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29)
  return file
}

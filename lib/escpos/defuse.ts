/** The commands that some printers obey even among pixels, by their first byte. */
const OBEYED_IN_PIXELS = [
  { first: 0x10, seconds: [0x04, 0x05, 0x06, 0x14] },
  { first: 0x1b, seconds: [0x3d] },
]

/** Moves the dot of bit 4 to bit 5, which is free in both first bytes. */
const MOVE_ONE_DOT = 0x30

/**
 * Moves one dot wherever the pixels would spell such a command. A first byte at
 * the very end is changed too, since any byte may follow the band.
 */
export function defuse(pixels: Uint8Array): void {
  for (const { first, seconds } of OBEYED_IN_PIXELS) {
    let at = pixels.indexOf(first)
    for (; at >= 0; at = pixels.indexOf(first, at + 1)) {
      if (at === pixels.length - 1 || seconds.includes(pixels[at + 1]))
        pixels[at] ^= MOVE_ONE_DOT
    }
  }
}

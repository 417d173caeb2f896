/** Lengths, in Unicode code points. */
export const LIMITS = {
  text: 5000,
  qr: 500,
  defaultText: 1000,
  title: 60,
  commandName: 40,
} as const

export const MAX_COPIES = 10
/** In a batch, before copies are made. */
export const MAX_SLIPS = 200
export const MAX_FEED_LINES = 10
export const MAX_NUMBER_DIGITS = 9
export const MAX_IMAGE_ROWS = 4000
/** The largest phone cameras take 200 million. */
export const MAX_IMAGE_PIXELS = 250e6
export const MAX_IMAGE_BYTES = 100e6

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIRS, "_").length
}

/** Answers at once for text that is far under or far over the limit. */
export function exceeds(text: string, limit: number): boolean {
  if (text.length <= limit) return false
  return text.length > 2 * limit || countCodePoints(text) > limit
}

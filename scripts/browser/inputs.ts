import { PNG } from "pngjs"

import type { Settings } from "@/lib/settings"

export const WORDS = {
  Latin: ["Rice", "Toor dal", "Sugar", "Green tea", "Soap", "Lamp oil", "Salt"],
  Tamil: ["அரிசி", "துவரம் பருப்பு", "சர்க்கரை", "தேநீர்", "உப்பு", "எண்ணெய்"],
}

type Bill = { input: string; words: string[]; settings: Partial<Settings> }

export const BILLS: Bill[] = [
  { input: "Latin", words: WORDS.Latin, settings: {} },
  { input: "Tamil", words: WORDS.Tamil, settings: {} },
  {
    input: "Strict High",
    words: WORDS.Latin,
    settings: { strictMode: true, strictQuality: "high" },
  },
]

/** The length of a bill of ten lines. */
export const TEN_LINES = 330

let linesMade = 0

/** A bill of `length` characters. No line repeats, so no cache flatters it. */
export function freshBill(words: string[], length: number): string {
  let bill = ""
  while (bill.length < length) {
    const name = `${words[++linesMade % words.length]} ${linesMade}`
    bill += `${name.padEnd(24)}${((linesMade * 37.3) % 900).toFixed(2).padStart(8)}\n`
  }
  return bill.slice(0, length)
}

export function photo(width: number, height: number): Buffer {
  const image = new PNG({ width, height })
  for (let pixel = 0; pixel < width * height; pixel++) {
    const grey =
      128 + 120 * Math.sin((pixel % width) / 40) * Math.cos(pixel / width / 55)
    image.data.set([grey, grey, grey, 255], pixel * 4)
  }
  return PNG.sync.write(image)
}

import { PNG } from "pngjs"

import type { Settings } from "@/lib/settings"
import { orderOf } from "@/scripts/bench/slips"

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

export const UNSPACED = {
  Thai: ["ขอบคุณ", "ที่ใช้บริการ", "ข้าวผัด", "น้ำเปล่า", "ราคา", "สินค้า", "ไม่รับคืน"],
  Khmer: ["សូមអរគុណ", "អង្ករ", "ស្ករ", "តម្លៃ", "ទំនិញ", "សរុប", "វិក្កយបត្រ"],
  Arabic: ["شكرا", "لزيارتكم", "سكر", "شاي", "المجموع", "فاتورة", "حليب"],
}

let seed = 1

/** The words in a new order each time, with nothing between them. */
export function unspaced(words: string[], length: number): string {
  let text = ""
  while (text.length < length)
    text += words[(seed = (seed * 16807) % 0x7fffffff) % words.length]
  return text.slice(0, length)
}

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

const counting = (count: number): string =>
  `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})`

const secondsAgo = (seconds: string): string =>
  `strftime('%Y-%m-%dT%H:%M:%fZ', 'now', -(${seconds}) || ' seconds')`

/** Entries a second apart, the newest `daysOld` days old. */
export function historySql(count: number, daysOld: number): string {
  const options = JSON.stringify(orderOf("", {}).slip.options)
  return `${counting(count)}
    INSERT INTO history (id, kind, content, copies, options, status, copiesSent,
      restTaken, printerName, createdAt)
    SELECT hex(randomblob(16)), 'text', 'Bill ' || i || char(10) || hex(zeroblob(150)), 1,
      '${options}', 'sent', 1, 0, 'Printer', ${secondsAgo(`i + ${daysOld * 86400}`)} FROM n`
}

/** The last of them is titled "The oldest note". */
export function savedTextsSql(count: number): string {
  const title = `iif(i = ${count}, 'The oldest note', 'Note ' || i)`
  return `${counting(count)}
    INSERT INTO savedTexts (id, title, body, folded, createdAt, updatedAt)
    SELECT i, ${title}, hex(zeroblob(150)), lower(${title}) || hex(zeroblob(150)),
      ${secondsAgo("i")}, ${secondsAgo("i")} FROM n`
}

import { PNG } from "pngjs"

export const WORDS = {
  latin: ["Rice", "Toor dal", "Sugar", "Green tea", "Soap", "Lamp oil", "Salt"],
  tamil: ["அரிசி", "துவரம் பருப்பு", "சர்க்கரை", "தேநீர்", "உப்பு", "எண்ணெய்"],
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
  return `${counting(count)} INSERT INTO history
    SELECT hex(randomblob(16)), 'text', 'Bill ' || i || char(10) || hex(zeroblob(150)), NULL, 1, '{}',
      'sent', NULL, 1, 0, 'Printer', ${secondsAgo(`i + ${daysOld * 86400}`)} FROM n`
}

export function savedTextsSql(count: number): string {
  return `${counting(count)} INSERT INTO savedTexts
    SELECT i, 'Note ' || i || ' here', hex(zeroblob(150)), 'note ' || i || ' here' || hex(zeroblob(150)),
      ${secondsAgo("i")}, ${secondsAgo("i")} FROM n`
}

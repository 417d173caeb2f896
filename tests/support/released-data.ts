import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

import { load, phone } from "@/tests/support/phone"
import { IMAGES } from "@/tests/support/stored-data"

// tests/services/storage/format-N/ is all that a release stored in a few minutes'
// use with two printers, Counter and Office. Format 1 is commit 418b164, and
// format 2 is fb371d5. None of those files may be changed.

/** Puts a release's data on the phone. Call it before the app starts. */
export function installFormat(format: 1 | 2) {
  const folder = path.join(__dirname, `../services/storage/format-${format}`)
  const read = (...names: string[]) => readFileSync(path.join(folder, ...names))
  const values = JSON.parse(read("values.json").toString())
  const printed = JSON.parse(read("printed.json").toString())
  const imageNames = readdirSync(path.join(folder, "images")).sort()

  phone.database.install(read("quickslip.db"))
  for (const [key, json] of Object.entries<string>(values))
    phone.storage.values.set(key, json)
  for (const name of imageNames)
    phone.files.write(IMAGES + name, read("images", name))

  return {
    imageNames,
    /** Each with its name and address, for `bluetooth.addPrinter`. */
    devices: phone.database.rows("SELECT name, address FROM printers"),
    /** An AsyncStorage value, as the release left it. */
    value: (key: string) => JSON.parse(values[key]),
    /** What an entry that was sent printed, less queries and clearing zeros. */
    printed: (entryId: string): Uint8Array =>
      Uint8Array.from(Buffer.from(printed[entryId], "base64")),
  }
}

/** The paper that the bytes make: its rows of dots in hex, cuts and effects. */
export async function paperFrom(bytes: Uint8Array, widthDots: number) {
  const { lineDrawer } = await load("@/services/job-builder").loadJobBuilder()
  const paper = load("@/lib/emulator/paper").layPaper(bytes, { widthDots })
  const { paintPaper } = load("@/lib/emulator/paint-paper")
  const { bits } = paintPaper(paper, 0, paper.rows, lineDrawer)
  const row = new RegExp(`.{${widthDots / 4}}`, "g")
  return {
    dots: Buffer.from(bits).toString("hex").match(row),
    cuts: paper.cuts,
    effects: paper.effects,
  }
}

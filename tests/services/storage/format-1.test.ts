import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

import { decode } from "@/lib/escpos/decoder"
import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  control,
  controls,
  expectText,
  happen,
  historyRows,
  launch,
  linesOf,
  tap,
  texts,
  type,
  wait,
} from "@/tests/support/phone-app"
import { IMAGES, keptImages } from "@/tests/support/stored-data"

// format-1/ is all that commit 418b164 stored in a few minutes' use with two
// printers. printed.json is what they received for each entry that was sent,
// less status queries and clearing zeros. None of these files may be changed.

const FOLDER = path.join(__dirname, "format-1")
const read = (...names: string[]) => readFileSync(path.join(FOLDER, ...names))

const VALUES = JSON.parse(read("values.json").toString())
const PRINTED = JSON.parse(read("printed.json").toString())
const IMAGE_NAMES = readdirSync(path.join(FOLDER, "images")).sort()
const TABLES = ["printers", "savedTexts", "commands", "history"]

const { paperWidthDots, codePage, codeTable, cutAtEnd, pace } = JSON.parse(
  VALUES.settings,
)
const PROFILES = {
  Counter: { paperWidthDots, codePage, codeTable, cutAtEnd, pace },
  Office: {
    paperWidthDots: 576,
    codePage: 866,
    codeTable: 7,
    cutAtEnd: true,
    pace: "fast",
  },
}

const rowsOf = (table: string) =>
  phone.database.rows(`SELECT * FROM ${table} ORDER BY id`)
const settings = () => load("@/store/settings").useSettings.getState()

let printers

beforeEach(() => {
  phone.database.install(read("quickslip.db"))
  for (const [key, json] of Object.entries<string>(VALUES))
    phone.storage.values.set(key, json)
  for (const name of IMAGE_NAMES)
    phone.files.write(IMAGES + name, read("images", name))
  printers = Object.fromEntries(
    rowsOf("printers").map(({ name, address }) => [
      name,
      bluetooth.addPrinter({ name, address }),
    ]),
  )
})

async function connect(name: string) {
  await tap(/^(Disconnected|Connected: )/, new RegExp(`^${name},`))
  await wait(2000)
  printers[name].tearOff()
  return printers[name]
}

test("every row, value and image file is still there", async () => {
  const before = TABLES.map(rowsOf)
  expect(before.map((rows) => rows.length)).toEqual([2, 3, 2, 21])
  await launch()

  const comparable = ({ folded: _derived, options, ...row }) => {
    const { isReprint: _unused, ...kept } = JSON.parse(options ?? "{}")
    return { ...row, options: kept }
  }
  for (const [index, table] of TABLES.entries())
    expect(rowsOf(table).map(comparable)).toMatchObject(
      before[index].map(comparable),
    )
  expect(settings()).toMatchObject({
    ...JSON.parse(VALUES.settings),
    wereDamaged: false,
  })
  expect(load("@/store/entitlement").useEntitlement.getState()).toEqual(
    JSON.parse(VALUES.entitlement),
  )
  expect(load("@/store/draft").useDraft.getState()).toMatchObject(
    JSON.parse(VALUES.draft),
  )
  expect(keptImages().sort()).toEqual(IMAGE_NAMES)
})

test("the screens show it, and the next slip carries on from the last", async () => {
  await launch()
  expect(control("QR content").props.value).toBe("https://example.com/next")
  expect(controls(/Open cash drawer/)).toHaveLength(1)
  expect(texts(/remove ads/)).toEqual([])

  await tap("Saved")
  expect(controls(/^Actions for/)).toHaveLength(3)
  await type("Search saved texts", "BRULEE cafe")
  expect(controls(/^Actions for/)).toEqual(["Actions for Café menu"])

  await tap("Print", "Text")
  const printer = await connect("Counter")
  await tap("Print 2 copies")
  await wait(3000)
  expect(linesOf(printer).join("\n")).toMatch(
    new RegExp(
      `Half a bill.*Bill ${JSON.parse(VALUES.settings).nextSlipNumber},`,
      "s",
    ),
  )
})

test("an interrupted job offers its rest, unless that was printed", async () => {
  await launch()
  const printer = await connect("Counter")
  await tap("History", /^Token A,.*Failed/)
  expect(controls(/^Print the remaining/)).toEqual([])
  await tap("Close", /^Token B,/)
  expectText(/^Copies sent: 1 of 3/)
  await tap("Print the remaining 2 copies")
  await wait(3000)
  expect(
    linesOf(printer)
      .join("\n")
      .match(/Bill \d+|\d\/3/g),
  ).toEqual(["Bill 1045", "2/3", "Bill 1045", "3/3"])
})

/**
 * The commands, text and raster rows among the bytes. Queries, zeros and where
 * one band ends and the next begins belong to the pacing.
 */
function slipIn(bytes: Uint8Array): string[] {
  return decode(bytes).flatMap(({ start, end }) => {
    const token = Buffer.from(bytes.subarray(start, end))
    const hex = token.toString("hex")
    if (/^(00|1004|1d72)/.test(hex)) return []
    if (hex.startsWith("1d763000")) {
      const row = new RegExp(`.{${2 * token.readUInt16LE(4)}}`, "g")
      return hex
        .slice(16)
        .match(row)!
        .map((dots) => `row ${dots}`)
    }
    return token[0] < 0x20 ? hex : token.toString("latin1")
  })
}

test("every entry reprints to the bytes that it printed then, with its printer's settings", async () => {
  await launch()
  const entries = await load("@/services/storage/history").entriesPage(
    "",
    undefined,
    100,
  )
  expect(entries.filter((entry) => entry.isDamaged)).toEqual([])

  const [reprinted, expected] = [{}, {}]
  for (const name of Object.keys(printers)) {
    const printer = await connect(name)
    expect(settings()).toMatchObject(PROFILES[name])
    for (const entry of entries) {
      if (entry.printerName !== name || entry.status !== "sent") continue
      let isDone = false
      printer.tearOff()
      await happen(() =>
        load("@/store/printing")
          .printAgain(entry)
          .then(() => (isDone = true)),
      )
      while (!isDone) await wait(500)
      const label = `${entry.createdAt} ${entry.kind} ${entry.content}`
      reprinted[label] = slipIn(printer.printed())
      expected[label] = slipIn(Buffer.from(PRINTED[entry.id], "base64"))
    }
  }
  expect(reprinted).toEqual(expected)
  expect(historyRows()).toHaveLength(21 + Object.keys(PRINTED).length)
})

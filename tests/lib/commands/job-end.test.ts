import * as fc from "fast-check"
import { joinBytes } from "@/lib/bytes"
import { layCommand } from "@/lib/commands/command-paper"
import { fillPreset } from "@/lib/commands/content-presets"
import { PLACES } from "@/lib/commands/custom-command"
import { toHex } from "@/lib/commands/parse"
import { reviewCommand } from "@/lib/commands/review"
import { createPrintHead, layPaper } from "@/lib/emulator/paper"
import { initialModes } from "@/lib/emulator/printer-modes"
import { COMMANDS, hasFlag } from "@/lib/escpos/command-table"
import { decode } from "@/lib/escpos/decoder"
import { bytesOf } from "@/lib/escpos/segment"
import { DEFAULT_PROFILE } from "@/lib/settings"
import { hex } from "@/tests/lib/commands/helpers"
import { wholeCommand } from "@/tests/support/command-bytes"
import { commandsIn, compose, latin, print, run } from "@/tests/support/slips"

const IDS = Object.keys(COMMANDS)
const EAN = fillPreset({ id: "ean13", content: "400638133393" }, 384).value
const QR = fillPreset({ id: "qr", content: "https://example.com" }, 384).value
const MARGIN = "1D 4C 80 00"

const canAttach = ({ value, attachment }) =>
  !reviewCommand(value, DEFAULT_PROFILE, attachment).cannotAttach

/** All that a job sends, its after-job commands included. */
async function jobBytes(changes, commands, text = "Tea 20") {
  const { job, bytes } = await print(text, changes, commands)
  return joinBytes([bytes, bytesOf(job.afterJob)])
}

function modesAfter(bytes) {
  const head = createPrintHead({ widthDots: 384, measureOnly: true })
  for (const token of decode(bytes)) head.take(bytes, token)
  return head.modes()
}

test("a plain job is the spec's bytes and no more", async () => {
  const bytes = await jobBytes({ feedLines: 2, cutAtEnd: true }, [], "Hi")
  expect(latin(bytes)).toBe(
    "\x1b@\x1bt\x00\x1ba\x00\x1d!\x00Hi\n\x1d!\x00\n\n\x1dV\x01",
  )
})

test("a centred job goes back to the left before its feed and cut", async () => {
  const changes = { align: "center", feedLines: 1, cutAtEnd: true }
  expect(latin(await jobBytes(changes, [], "Hi"))).toMatch(
    /Hi\n\x1ba\x00\x1d!\x00\n\x1dV\x01$/,
  )
})

test("a centred heading over a body at the left needs nothing undone", async () => {
  const changes = {
    defaultText: "Corner Store",
    defaultTextLook: { size: "L", align: "center", bold: true },
  }
  expect(latin(await jobBytes(changes, [], "Hi"))).toMatch(/Hi\n\x1d!\x00$/)
})

test.each([
  ["1B 33 18", "beforeCopy"],
  ["1B 33 00", "afterCopy"],
  ["1B 33 50 1B 4D 01", "beforeCopy"],
  ["1B 56 01 1D 21 77", "afterCopy"],
])(
  "the feed is 4 plain lines with %s attached %s",
  async (value, attachment) => {
    const commands = [{ value, attachment }]
    const unfed = await print("Tea 20", {}, commands)
    const { paper } = await print(
      "Tea 20",
      { feedLines: 4, cutAtEnd: true },
      commands,
    )
    expect(paper.rows - unfed.paper.rows).toBe(120)
    expect(paper.cuts).toEqual([unfed.paper.rows])
  },
)

test("a barcode after the job has the whole paper, whatever margin the slip had", async () => {
  const bytes = await jobBytes({}, [
    { value: MARGIN, attachment: "beforeCopy" },
    { value: EAN, attachment: "afterJob" },
  ])
  const { faults, elements } = layPaper(bytes, { widthDots: 384 })
  expect(faults).toEqual([])
  expect(elements.at(-1).text).toBe("4006381333931")
})

test.each(PLACES)(
  "a command unknown to the app is undone, attached %s",
  async (attachment) => {
    const bytes = await jobBytes({ codePage: 850 }, [
      { value: "1F 11 02 04", attachment },
    ])
    expect(toHex(bytes)).toMatch(/1F 11 02 04.* 1B 40 1B 74 02$/)
  },
)

test.each(PLACES)(
  "accented text attached %s leaves Chinese mode first",
  async (attachment) => {
    const bytes = await jobBytes({ codePage: 850 }, [
      { value: "C6 0A", attachment },
    ])
    expect(toHex(bytes)).toContain("1C 2E 1B 74 02 C6 0A")
  },
)

describe("each command in the table", () => {
  const samples = IDS.flatMap((id) =>
    fc.sample(wholeCommand(id), { seed: 5, numRuns: 20 }),
  )

  test("is called a setting if it changes how the printer prints", () => {
    const unflagged = samples.filter(
      (sample) =>
        !hasFlag(sample, "setting") &&
        JSON.stringify(modesAfter(sample.bytes)) !==
          JSON.stringify(initialModes(384)),
    )
    expect(unflagged.map(({ id }) => id)).toEqual([])
  })

  const settings = IDS.flatMap((id) =>
    samples
      .filter((sample) => sample.id === id && hasFlag(sample, "setting"))
      .slice(0, 3),
  )

  test.each(PLACES)(
    "that is a setting spares the slip and is undone, attached %s",
    async (attachment) => {
      expect(settings.length).toBeGreaterThan(100)
      for (const { bytes: sample } of settings) {
        const command = { value: toHex(sample), attachment }
        if (!canAttach(command)) continue
        const bytes = await jobBytes({ feedLines: 4 }, [command], "Tea")
        const { lines, leftover } = layPaper(bytes, { widthDots: 384 })
        expect({
          ...command,
          text: lines.join(""),
          leftover,
          last: commandsIn(bytes).slice(-2),
        }).toEqual({
          ...command,
          text: "Tea",
          leftover: 0,
          last: ["initialize", "codeTable"],
        })
      }
    },
  )
})

test("whatever is attached, the blade clears the slip and the next command prints its preview", async () => {
  const known = fc
    .oneof(
      fc.constantFrom(...IDS).chain(wholeCommand),
      fc
        .constantFrom("lineSpacing", "leftMargin", "printWidth", "printMode")
        .chain(wholeCommand),
    )
    .map(({ bytes }) => toHex(bytes))
  const value = fc.oneof(known, known, fc.constantFrom(EAN, QR, "42 79 65 0A"))
  const attached = fc
    .record({ value, attachment: fc.constantFrom(...PLACES) })
    .filter(canAttach)
  const options = fc.record({
    align: fc.constantFrom("left", "center", "right"),
    fontSize: fc.constantFrom("S", "M", "L"),
    pictureCommand: fc.constantFrom("raster", "columns"),
    codePage: fc.constantFrom(437, 850),
    copies: fc.integer({ min: 1, max: 2 }),
    feedLines: fc.integer({ min: 4, max: 6 }),
    cutAtEnd: fc.constant(true),
  })
  const text = fc.constantFrom("Tea\t20\n*Total*\t20", "_ação_", "Tea ₹20")
  // Each relies on what a printer has set after initialising.
  const next = fc.constantFrom(
    EAN,
    "41 09 C6 0A 42 0A",
    "1D 6B 04 41 31 00",
    "1D 28 6B 03 00 31 51 30",
    "1D 76 30 00 01 00 01 00 FF 1B 64 02",
  )

  await fc.assert(
    fc.asyncProperty(
      fc.array(attached, { maxLength: 5 }),
      options,
      text,
      next,
      async (commands, changes, text, next) => {
        const order = compose(text, changes, commands)
        const { job, bytes, paper } = await run(order)
        const blade = paper.cuts.at(-1)
        const ink = Math.max(...paper.elements.map(({ y, rows }) => y + rows))
        expect(blade - ink).toBeGreaterThanOrEqual(30 * (changes.feedLines - 4))

        const sent = joinBytes([bytes, bytesOf(job.afterJob)])
        const before = layPaper(sent, { widthDots: 384 })
        const after = layPaper(joinBytes([sent, hex(next)]), { widthDots: 384 })
        const preview = layCommand(hex(next), order.setup)
        expect(
          after.elements
            .slice(before.elements.length)
            .map((element) => ({ ...element, y: element.y - before.rows })),
        ).toEqual(preview.elements)
        expect(after.rows - before.rows).toBe(preview.rows)
        expect(after.cuts).toEqual(before.cuts)
      },
    ),
    { seed: 26, numRuns: 150 },
  )
})

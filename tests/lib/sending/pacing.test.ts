import { joinBytes } from "@/lib/bytes"
import {
  createReferencePrinter,
  floorMs,
  REFERENCE_PRINTERS,
} from "@/lib/emulator/model-printer"
import { allCopies } from "@/lib/slip/job"
import { pictureOf } from "@/scripts/bench/drawn-picture"
import {
  bill,
  greyPixels,
  ITEMS,
  longest,
  PARAGRAPHS,
  photo,
} from "@/scripts/bench/inputs"
import { builderWith, copiesOf, jobOf, orderOf } from "@/scripts/bench/slips"
import { traceJob } from "@/scripts/trace"

// The printers are simulated here afresh, with none of the app's code, since
// the pacer and the app's own reference printers share one model.
const CHEAP = { buffer: 4096, rate: 11500, mmPerSecond: 50, waits: false }
const GOOD = { buffer: 4096, rate: 60000, mmPerSecond: 90, waits: true }
const FEEBLE = { buffer: 1024, rate: 5750, mmPerSecond: 25, waits: false }

const COMMAND_LENGTHS = {
  "1b40": 2,
  "1c2e": 2,
  "1b74": 3,
  "1b61": 3,
  "1b45": 3,
  "1d21": 3,
  "1d56": 3,
  "1d76": 8,
}

/** Each command, text line and raster row: where it ends and how long it takes. */
function piecesOf(bytes, { rate, mmPerSecond }) {
  const pieces = []
  let at = 0
  let lineRows = 30
  const add = (length, rows, leastSeconds = 0) => {
    const seconds = Math.max(
      length / rate,
      rows / 8 / mmPerSecond,
      leastSeconds,
    )
    pieces.push({ end: (at += length), ms: 1000 * seconds })
  }
  while (at < bytes.length) {
    if (bytes[at] >= 0x20 || bytes[at] === 0x0a) {
      add(bytes.indexOf(0x0a, at) + 1 - at, lineRows)
      continue
    }
    const head = bytes.slice(at, at + 8)
    const name = Buffer.from(head).toString("hex", 0, 2)
    if (!COMMAND_LENGTHS[name]) throw new Error(`Unknown command ${name}`)
    add(COMMAND_LENGTHS[name], 0, name === "1d56" ? 0.3 : 0)
    if (name === "1b40") lineRows = 30
    if (name === "1d21") lineRows = head[2] & 1 ? 48 : 30
    if (name === "1d76") for (let row = 0; row < head[6]; row++) add(head[4], 1)
  }
  return pieces
}

function simulate(bytes, { buffer, waits, ...speed }) {
  const pieces = piecesOf(bytes, speed)
  const started = []
  let received = 0
  let finished = 0
  const idleAt = () => started.at(-1)?.doneAt ?? 0
  return {
    floor: pieces.reduce((sum, { ms }) => sum + ms, 0),
    idleAt,
    isComplete: () => started.length === pieces.length,
    acceptsAt(length) {
      const excess = received + length - buffer
      if (!waits || excess <= 0) return 0
      return started.find(({ end }) => end >= excess).doneAt
    },
    receive(chunk, now) {
      while (started[finished]?.doneAt <= now) finished++
      const held = received - (started[finished - 1]?.end ?? 0)
      const kept = chunk.subarray(0, buffer - held)
      received += chunk.length
      while (pieces[started.length]?.end <= received) {
        const { end, ms } = pieces[started.length]
        started.push({ end, doneAt: Math.max(now, idleAt()) + ms })
      }
      return kept
    },
  }
}

/** Draws a line as a bar as long as its text, and any picture as a photo. */
const rasterizer = {
  drawLine({ runs, widthDots }, rows, baseline) {
    const right = Math.max(...runs.map(({ x, width }) => x + width))
    return greyPixels(widthDots, rows, (x, y) =>
      x < right && y < baseline && y > baseline - 18 ? 0 : 255,
    )
  },
  openPicture: (_, width) => pictureOf(photo(width, (4000 * width) / 576)),
}

const SLIPS = {
  "a short bill": [bill(ITEMS.accented).slice(0, 200), { cutAtEnd: true }],
  "ten copies of 5,000 characters": [longest(PARAGRAPHS.plain), { copies: 10 }],
  "large text, cut three times": [
    bill(ITEMS.plain),
    { fontSize: "L", copies: 3, cutAtEnd: true },
  ],
  "a strict receipt": [bill(ITEMS.plain), { strictMode: true }],
  "a long photo": [null, {}],
}

const builder = builderWith(rasterizer)

function jobFor(name, paperWidthDots, pace) {
  const [text, changes] = SLIPS[name]
  return jobOf(builder, orderOf(text, { ...changes, paperWidthDots, pace }))
}

const bytesOf = (job) => joinBytes(copiesOf(job))

async function send(job, pace, model, frameMs) {
  const bytes = bytesOf(job)
  const printer = simulate(bytes, model)
  const writes = await traceJob(job, pace, { printer, frameMs })
  const sent = joinBytes(writes.map((write) => write.bytes))
  expect(Buffer.compare(sent, bytes)).toBe(0)
  expect(writes.filter((write) => write.bytes.length > 512)).toEqual([])
  expect(printer.isComplete()).toBe(true)
  return {
    lost: writes.reduce((sum, write) => sum + write.lostBytes, 0),
    ms: printer.idleAt(),
    floor: printer.floor,
  }
}

const CASES = Object.keys(SLIPS).flatMap((name) =>
  [384, 576].flatMap((width) => [0, 17].map((frame) => [name, width, frame])),
)

describe.each(CASES)("%s, %i dots wide, %i ms frames", (name, width, frame) => {
  test.each([
    ["normal", "cheap", CHEAP],
    ["fast", "good", GOOD],
  ])(
    "%s on the %s printer loses nothing, within 10%% of the floor",
    async (pace, _, model) => {
      const job = await jobFor(name, width, pace)
      const { lost, ms, floor } = await send(job, pace, model, frame)
      expect(lost).toBe(0)
      expect(ms).toBeLessThan(1.1 * floor)
    },
  )

  test("careful loses nothing in a 1 KB buffer at half the rates", async () => {
    const job = await jobFor(name, width, "careful")
    expect((await send(job, "careful", FEEBLE, frame)).lost).toBe(0)
  })
})

test.each([
  ["ten copies of 5,000 characters", "a long photo"],
  ["a long photo", "large text, cut three times"],
])("%s and then %s, back to back, lose nothing", async (...names) => {
  const jobs = await Promise.all(
    names.map((name) => jobFor(name, 384, "normal")),
  )
  const both = {
    ...jobs[0],
    copies: 2,
    copy: (index) => allCopies(jobs[index]),
  }
  const { lost, ms, floor } = await send(both, "normal", CHEAP, 17)
  expect(lost).toBe(0)
  expect(ms).toBeLessThan(1.1 * floor)
})

test.each([384, 576])(
  "fast prints a photo %i dots wide in half the time of 1 ms per 16 bytes",
  async (width) => {
    const job = await jobFor("a long photo", width, "fast")
    const { ms } = await send(job, "fast", GOOD, 17)
    expect(ms).toBeLessThan(bytesOf(job).length / 16 / 2)
  },
)

test("fast overruns the cheap printer, and normal the feeble one", async () => {
  const job = await jobFor("a long photo", 384, "normal")
  expect((await send(job, "fast", CHEAP, 0)).lost).toBeGreaterThan(0)
  expect((await send(job, "normal", FEEBLE, 0)).lost).toBeGreaterThan(0)
})

test.each(Object.keys(SLIPS))(
  "the app's reference printers agree with this simulation on %s",
  async (name) => {
    const job = await jobFor(name, 384, "normal")
    for (const [pace, model, reference] of [
      ["normal", CHEAP, REFERENCE_PRINTERS.cheap],
      ["fast", GOOD, REFERENCE_PRINTERS.good],
    ]) {
      const { ms, floor } = await send(job, pace, model, 17)
      const printer = createReferencePrinter(reference)
      await traceJob(job, pace, { printer, frameMs: 17 })
      expect(printer.idleAt()).toBeCloseTo(ms)
      expect(floorMs(bytesOf(job), reference)).toBeCloseTo(floor)
    }
  },
)

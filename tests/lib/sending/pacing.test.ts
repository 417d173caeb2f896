import { joinBytes } from "@/lib/bytes"
import { layPaper } from "@/lib/emulator/paper"
import { bytesOf } from "@/lib/escpos/segment"
import { allSlips } from "@/lib/slip/job"
import { pictureOf } from "@/scripts/bench/drawn-picture"
import {
  bill,
  greyPixels,
  ITEMS,
  longest,
  PARAGRAPHS,
  photo,
} from "@/scripts/bench/inputs"
import { builderWith, jobOf, orderOf } from "@/scripts/bench/slips"
import { floorMs, MODEL_NAMES, modelAt } from "@/scripts/model-printers"
import { timeJob, timePlainSender } from "@/scripts/time-job"
import { traceJob } from "@/scripts/trace"

/** Draws a line as a bar as long as its text, and any picture as a photo. */
const rasterizer = {
  drawLine({ runs, widthDots }, rows, baseline) {
    const right = Math.max(...runs.map(({ x, width }) => x + width))
    return greyPixels(widthDots, rows, (x, y) =>
      x < right && y < baseline && y > baseline - 18 ? 0 : 255,
    )
  },
  openPicture: (_, width) => pictureOf(photo(width, 400)),
}

const builder = builderWith(rasterizer)

const bytesIn = (job) => bytesOf(allSlips(job))

function printedBy(bytes) {
  const { lines, rows, cuts, leftover } = layPaper(bytes, { widthDots: 576 })
  return { lines, rows, cuts, leftover }
}

/** Time is simulated, so these figures are the same on every run. */
async function send(job, model, options?) {
  const timing = await timeJob(job, model, options)
  expect(timing).toMatchObject({ lostBytes: 0, earlyCounts: 0 })
  expect(printedBy(timing.printer.printed())).toEqual(printedBy(bytesIn(job)))
  return timing
}

const floorOf = (job, name) => floorMs(bytesIn(job), modelAt(name))

describe.each([384, 576])("%i dots wide", (paperWidthDots) => {
  const jobFor = (text, changes = {}) =>
    jobOf(builder, orderOf(text, { ...changes, paperWidthDots }))
  const fullLines = (count) =>
    Array(count)
      .fill("x".repeat(paperWidthDots / 12))
      .join("\n")

  test.each(MODEL_NAMES)(
    "70 full lines are one motor start on %s, and as quick as the plain sender",
    async (name) => {
      const job = await jobFor(fullLines(70))
      const { ms, motorStarts } = await send(job, modelAt(name))
      const plain = await timePlainSender(bytesIn(job), modelAt(name))
      expect(motorStarts).toBe(1)
      expect(ms / plain.ms).toBeLessThan(1.05)
    },
  )

  test.each(["cheap", "tired", "good", "chatty"])(
    "ten copies of one line are within 1.4x of the floor on %s",
    async (name) => {
      const job = await jobFor("Token 5", { copies: 10 })
      const { ms } = await send(job, modelAt(name))
      expect(ms / floorOf(job, name)).toBeLessThan(1.4)
    },
  )

  describe.each([
    ["a photo", null, {}],
    [
      "drawn text",
      bill(ITEMS.plain).split("\n", 15).join("\n"),
      { strictMode: true },
    ],
  ])("%s", (_what, text, changes) => {
    test.each(["cheap", "tired", "good", "ahead"])(
      "is near the floor of %s, once its marks are proven",
      async (name) => {
        const job = await jobFor(text, changes)
        const after = await jobFor(fullLines(12))
        const { ms } = await send(job, modelAt(name), { after })
        const allowed = name === "good" && paperWidthDots === 576 ? 1.35 : 1.15
        expect(ms / floorOf(job, name)).toBeLessThan(allowed)
      },
    )

    test.each(["basic", "heavy", "eager"])(
      "is within 1.4x of the heavy floor on %s, and whole at three quarters of its speed",
      async (name) => {
        const job = await jobFor(text, changes)
        const { ms } = await send(job, modelAt(name))
        expect(ms / floorOf(job, "heavy")).toBeLessThan(1.4)
        await send(job, modelAt(name, 0.75))
      },
    )

    test("is as quick as the plain sender on a printer known to have flow control", async () => {
      const job = await jobFor(text, changes)
      const { ms } = await send(job, modelAt("brisk"), { pace: "fast" })
      const plain = await timePlainSender(bytesIn(job), modelAt("brisk"))
      expect(ms / plain.ms).toBeLessThan(1.05)
    })
  })

  describe.each([
    ["5,000 characters", longest(PARAGRAPHS.plain)],
    ["a photo", null],
  ])("%s", (_what, text) => {
    test.each(["cheap", "basic", "heavy"])(
      "is whole at the Careful pace on %s with a 1 KB buffer at half the speed",
      async (name) => {
        const model = { ...modelAt(name, 0.5), bufferBytes: 1024 }
        await send(await jobFor(text, { pace: "careful" }), model, {
          pace: "careful",
        })
      },
    )

    test.each(["normal", "fast", "careful"])(
      "reaches a printer that never answers unchanged at the %s pace, in chunks with pauses",
      async (pace) => {
        const job = await jobFor(text, { pace })
        const writes = await traceJob(job, pace)
        const sent = joinBytes(writes.map(({ bytes }) => bytes))
        expect(Buffer.compare(sent, bytesIn(job))).toBe(0)
        expect(writes.filter(({ bytes }) => bytes.length > 512)).toEqual([])
        expect(new Set(writes.map(({ ms }) => ms)).size).toBe(writes.length)
      },
    )
  })
})

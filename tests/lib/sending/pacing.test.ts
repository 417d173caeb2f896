import { joinBytes } from "@/lib/bytes"
import { layPaper } from "@/lib/emulator/paper"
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
import { floorMs, modelAt } from "@/scripts/model-printers"
import { timeFixedPause, timeJob } from "@/scripts/time-job"
import { traceJob } from "@/scripts/trace"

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
  "5,000 characters, twice": [longest(PARAGRAPHS.plain), { copies: 2 }],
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

function printedBy(bytes) {
  const { lines, rows, cuts, leftover } = layPaper(bytes, { widthDots: 576 })
  return { lines, rows, cuts, leftover }
}

/** Time is simulated, so these figures are the same on every run. */
async function send(job, model, pace) {
  const { ms, lostBytes, printer } = await timeJob(job, model, pace)
  expect(lostBytes).toBe(0)
  expect(printedBy(printer.printed())).toEqual(printedBy(bytesOf(job)))
  expect(printer.writes.filter(({ bytes }) => bytes.length > 512)).toEqual([])
  return ms / floorMs(bytesOf(job), model)
}

const CASES = Object.keys(SLIPS).flatMap((name) =>
  [384, 576].map((width) => [name, width]),
)

describe.each(CASES)("%s, %i dots wide", (name, width) => {
  test.each(["cheap", "tired", "good", "chatty"])(
    "is within 1.15x of the floor on %s",
    async (model) => {
      const job = await jobFor(name, width, "normal")
      expect(await send(job, modelAt(model))).toBeLessThan(1.15)
    },
  )

  test.each(["basic", "silent", "eager"])(
    "is within 1.4x of the floor on %s, and whole at three quarters of its speed",
    async (model) => {
      const job = await jobFor(name, width, "normal")
      expect(await send(job, modelAt(model))).toBeLessThan(1.4)
      await send(job, modelAt(model, 0.75))
    },
  )

  test.each(["cheap", "basic", "silent"])(
    "Careful loses nothing on %s with a 1 KB buffer at half the speed",
    async (model) => {
      const job = await jobFor(name, width, "careful")
      await send(job, { ...modelAt(model, 0.5), bufferBytes: 1024 }, "careful")
    },
  )

  test.each(["normal", "fast", "careful"])(
    "a printer that never answers gets the job's own bytes at the %s pace",
    async (pace) => {
      const job = await jobFor(name, width, pace)
      const writes = await traceJob(job, pace)
      const sent = joinBytes(writes.map(({ bytes }) => bytes))
      expect(Buffer.compare(sent, bytesOf(job))).toBe(0)
    },
  )
})

test.each([384, 576])(
  "a photo %i dots wide takes half the time of 1 ms per 16 bytes on the good printer",
  async (width) => {
    const job = await jobFor("a long photo", width, "normal")
    const { ms } = await timeJob(job, modelAt("good"))
    const paused = await timeFixedPause(bytesOf(job), modelAt("good"))
    expect(paused / ms).toBeGreaterThanOrEqual(2)
  },
)

test.each(["basic", "silent", "eager"])(
  "ten copies of one line are within 1.4x of the floor on %s",
  async (model) => {
    const job = await jobOf(builder, orderOf("Token 5", { copies: 10 }))
    expect(await send(job, modelAt(model))).toBeLessThan(1.4)
  },
)

test.each(["basic", "silent", "eager"])(
  "ten drawn copies are whole on %s at three quarters of its speed",
  async (model) => {
    const text = bill(ITEMS.plain).split("\n", 8).join("\n")
    const order = orderOf(text, { copies: 10, strictMode: true })
    await send(await jobOf(builder, order), modelAt(model, 0.75))
  },
)

test("Fast keeps a good printer busy that gives no replies, and overruns a cheap one", async () => {
  const job = await jobFor("a long photo", 576, "fast")
  const mute = {
    ...modelAt("good"),
    answersStatus: false,
    answersMarks: "never",
  }
  expect(await send(job, mute, "fast")).toBeLessThan(1.15)
  expect(
    (await timeJob(job, modelAt("silent"), "fast")).lostBytes,
  ).toBeGreaterThan(0)
})

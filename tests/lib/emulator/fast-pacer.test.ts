import { PACE_LIMITS } from "@/lib/sending/pacing/paces"
import { pictureOf } from "@/scripts/bench/drawn-picture"
import { bill, ITEMS, photo } from "@/scripts/bench/inputs"
import { builderWith, jobOf, orderOf } from "@/scripts/bench/slips"
import { modelAt } from "@/scripts/model-printers"
import { timeJob } from "@/scripts/time-job"

// The models judge the pacer, so they must not go wrong along with it.

const { normal } = PACE_LIMITS
afterEach(() => void (PACE_LIMITS.normal = normal))

const builder = builderWith({
  openPicture: (_, width) => pictureOf(photo(width, 600)),
})

async function lostBytes(name, text, change = {}) {
  PACE_LIMITS.normal = { ...normal, ...change }
  const job = await jobOf(builder, orderOf(text, { copies: text ? 10 : 1 }))
  return (await timeJob(job, modelAt(name))).lostBytes
}

describe.each([
  ["a photo", null],
  ["ten bills", bill(ITEMS.plain)],
])("%s", (_what, text) => {
  test.each(["basic", "silent", "eager"])(
    "a pacer ten times too fast loses bytes on %s",
    async (name) => {
      const tooFast = {
        bytesPerSecond: 10 * normal.bytesPerSecond,
        mmPerSecond: 10 * normal.mmPerSecond,
      }
      expect(await lostBytes(name, text)).toBe(0)
      expect(await lostBytes(name, text, tooFast)).toBeGreaterThan(0)
    },
  )
})

// Where marks set the pace, too fast is too much unconfirmed.
test.each(["cheap", "tired", "chatty"])(
  "a pacer that runs ten times too far ahead loses bytes on %s",
  async (name) => {
    const tooFar = { windowBytes: 10 * normal.windowBytes }
    expect(await lostBytes(name, null)).toBe(0)
    expect(await lostBytes(name, null, tooFar)).toBeGreaterThan(0)
  },
)

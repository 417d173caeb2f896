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

async function timing(name, text, change = {}) {
  PACE_LIMITS.normal = { ...normal, ...change }
  return timeJob(await jobOf(builder, orderOf(text, {})), modelAt(name))
}

test.each(["basic", "silent", "eager", "heavy"])(
  "a pacer ten times too fast loses bytes and counts early on %s",
  async (name) => {
    const tooFast = { speed: 10 * normal.speed }
    expect((await timing(name, null)).lostBytes).toBe(0)
    expect((await timing(name, null, tooFast)).lostBytes).toBeGreaterThan(0)
    expect((await timing(name, bill(ITEMS.plain))).earlyCounts).toBe(0)
    expect((await timing(name, bill(ITEMS.plain), tooFast)).earlyCounts).toBe(1)
  },
)

test.each(["cheap", "tired", "ahead", "chatty"])(
  "a pacer that runs ten times too far ahead loses bytes on %s",
  async (name) => {
    const tooFar = { windowBytes: 10 * normal.windowBytes }
    expect((await timing(name, null)).lostBytes).toBe(0)
    expect((await timing(name, null, tooFar)).lostBytes).toBeGreaterThan(0)
  },
)

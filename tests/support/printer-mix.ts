import * as fc from "fast-check"

import { layPaper } from "@/lib/emulator/paper"
import { createRig } from "@/tests/support/printer-rig"
import {
  bill,
  blackPicture,
  dotsIn,
  photo,
} from "@/tests/support/printer-rig-slips"

const WORDS = [
  "READY",
  "OK\r\n",
  "\x1a\x0f\x0c",
  "+CONNECTED\r\n",
  "\x11",
  "\x10\0\0\0",
  "\xff",
]

const FEED_ROWS = 120

/** A printer of mixed traits, two jobs for it, and what befalls it meanwhile. */
export const printerMix = fc.record({
  model: fc.record({
    answersStatus: fc.constantFrom("onArrival", "onArrival", "inTurn", "never"),
    answersMarks: fc.constantFrom("inTurn", "inTurn", "onArrival", "never"),
    leadRows: fc.constantFrom(0, 0, 16, 50, 192),
    hasFlowControl: fc.boolean(),
    blackRowMs: fc.constantFrom(0, 8.4),
    cutMs: fc.constantFrom(300, 1000),
  }),
  speed: fc.constantFrom(0.6, 0.8, 1, 1.8, 4),
  markBits: fc.constantFrom(0, 0x60),
  statusBits: fc.constantFrom(0, 0x04),
  lateMs: fc.constantFrom(0, 0, 80, 400, 1100),
  jitterMs: fc.constantFrom(0, 0, 15, 120),
  strays: fc.array(fc.tuple(fc.nat(6000), fc.constantFrom(...WORDS)), {
    maxLength: 6,
  }),
  jobs: fc.array(
    fc.record({
      content: fc.constantFrom(
        bill(1),
        bill(9),
        bill(70),
        bill(140),
        photo(60),
        photo(250),
        blackPicture(200),
      ),
      settings: fc.record({
        copies: fc.constantFrom(1, 1, 3),
        cutAtEnd: fc.boolean(),
      }),
    }),
    { minLength: 2, maxLength: 2 },
  ),
  pause: fc.option(
    fc.record({
      atRow: fc.integer({ min: 1, max: 600 }),
      ms: fc.constantFrom(800, 5000, 25000),
    }),
    { freq: 2 },
  ),
})

const paperFrom = (bytes) => {
  const { lines, cuts } = layPaper(bytes, { widthDots: 384 })
  return { lines, cuts: cuts.length, dots: dotsIn(bytes) }
}

const rowsOn = ({ pieces }) => pieces.reduce((sum, { rows }) => sum + rows, 0)

function rigFor({
  model,
  speed,
  markBits,
  statusBits,
  lateMs,
  jitterMs,
  strays,
  pause,
}) {
  const differences = { ...model, blackRowMs: model.blackRowMs / speed }
  const rig = createRig({
    printer: { speed, markBits, statusBits, differences },
  })
  const { clock, printer } = rig
  let turn = 0
  printer.delayReplies(
    Infinity,
    () => lateMs + (jitterMs * (Math.imul(++turn, 0x9e3779b1) >>> 24)) / 256,
  )
  for (const [ms, word] of strays)
    clock.after(ms, () => printer.reply(Buffer.from(word, "latin1")))
  if (pause) rig.atRow(pause.atRow, () => printer.overheat(pause.ms))
  return rig
}

async function plainSenderIsWhole(mix, bytes) {
  const { printer, run } = rigFor(mix)
  printer.open(() => {})
  for (let at = 0; at < bytes.length; at += 512)
    await run(printer.write(bytes.subarray(at, at + 512)))
  await run(printer.idle())
  return printer.lostBytes() === 0
}

/**
 * Whether anything tells the sender how slow the printer is, and when it stops.
 * Its very first answers do so only if they come before the window is refilled.
 */
function canBeFollowed({ model, speed, pause, lateMs }, isFirstJob) {
  const isHeard = !isFirstJob || lateMs < 300
  const hasMarks = isHeard && model.answersMarks === "inTurn"
  const reportsPauses = isHeard && model.answersStatus === "onArrival"
  return (
    (speed > 0.75 || hasMarks) &&
    (!pause || reportsPauses || (hasMarks && model.leadRows === 0))
  )
}

export async function expectAsGoodAsPlain(mix) {
  const rig = rigFor(mix)
  const { printer } = rig
  await rig.connect()
  for (const [turn, { content, settings }] of mix.jobs.entries()) {
    const bytes = await rig.bytesOf(content, settings)
    const slipRows = layPaper(bytes, { widthDots: 384 }).rows / settings.copies
    const early = []
    const onPrinted = (count) => {
      if (rowsOn(printer) < count * slipRows - FEED_ROWS) early.push(count)
    }
    printer.tearOff()
    const { error } = await rig.print(content, settings, {
      watcher: { onPrinted },
    })
    await rig.wait(26000)
    await rig.run(printer.idle())

    const isFollowed = canBeFollowed(mix, turn === 0)
    if (isFollowed) expect(early).toEqual([])
    if (!isFollowed && printer.lostBytes() > 0)
      return expect(await plainSenderIsWhole(mix, bytes)).toBe(false)
    expect([error, printer.lostBytes()]).toEqual([null, 0])
    expect(paperFrom(printer.printed())).toEqual(paperFrom(bytes))
  }
}

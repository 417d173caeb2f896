import * as fc from "fast-check"

import { connectedRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  drawerOpenings,
  linesOn,
  paperOf,
} from "@/tests/support/printer-rig-slips"

const GLITCHES = {
  none() {},
  missedStatus: (printer) => printer.missReplies(1, "status"),
  missedMark: (printer) => printer.missReplies(1, "mark"),
  lateReply: (printer) => printer.delayReplies(1, 1100),
}

const stop = fc.record({
  model: fc.constantFrom("cheap", "tired", "good", "chatty", "basic", "eager"),
  settings: fc.record({
    copies: fc.integer({ min: 1, max: 3 }),
    feedLines: fc.constantFrom(0, 1, 4, 10),
    cutAtEnd: fc.boolean(),
    pace: fc.constantFrom("normal", "careful"),
  }),
  lines: fc.constantFrom(1, 2, 3, 12, 30),
  percent: fc.nat(99),
  atRollChange: fc.constantFrom("keeps", "drops"),
  glitch: fc.constantFrom(...Object.keys(GLITCHES)),
  glitchAt: fc.integer({ min: 1, max: 10 }),
  restarts: fc.boolean(),
})

test("paper out with a lost or late reply never leaves the customer short", async () => {
  const check = async ({ model, settings, lines, percent, ...how }) => {
    const { atRollChange, glitch, glitchAt, restarts } = how
    const { copies, feedLines } = settings
    const rig = await connectedRig({
      printer: { model, atRollChange },
      settings,
    })
    const { printer } = rig
    const wholeCopies = () =>
      linesOn(printer).join().split(billLines(lines).join()).length - 1
    rig.attachDrawer()
    rig.atWrite(glitchAt, () => GLITCHES[glitch](printer))
    printer.endPaperAfterRows(
      (percent / 100) * copies * (lines + feedLines) * 30,
    )

    const entry = await rig.print(bill(lines))
    const onOldRoll = wholeCopies()
    expect(entry.error).toBe("paperOut")
    expect(entry.copiesSent).toBeLessThanOrEqual(onOldRoll)
    if (!entry.nextCopy) expect(entry.copiesSent).toBe(onOldRoll)
    expect(paperOf(printer).effects).toEqual([])

    printer.tearOff()
    printer.onWrite = undefined
    if (restarts) rig.restart()
    printer.setPaperOut(false)
    await rig.connect()
    expect(await rig.printRest(entry)).toMatchObject({ status: "sent" })
    expect(entry.copiesSent + wholeCopies()).toBeGreaterThanOrEqual(copies)
    expect([drawerOpenings(printer), printer.lostBytes()]).toEqual([1, 0])
  }
  await fc.assert(fc.asyncProperty(stop, check), { numRuns: 150, seed: 12 })
})

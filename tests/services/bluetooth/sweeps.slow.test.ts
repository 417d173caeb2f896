import { MODEL_NAMES, modelAt } from "@/scripts/model-printers"
import { paperOf } from "@/tests/support/printer-rig-slips"
import {
  pointsOn,
  printWhatIsLeft,
  stopAt,
  wholeSlips,
} from "@/tests/support/printer-rig-sweep"

describe.each(MODEL_NAMES)("a three-copy job on %s", (model) => {
  const isSilent = modelAt(model).answersStatus === "never"
  let points
  beforeAll(async () => void (points = await pointsOn(model)))

  test.each([
    ["the link drops", (printer) => printer.drop()],
    ["the power is cut", (printer) => printer.setPower(false)],
    [
      "the power is cut unnoticed",
      (printer) => [printer.vanish(), printer.setPower(false)],
    ],
  ])("%s at every segment", async (fault, stop) => {
    for (const point of points) {
      const { rig, attempt } = await stopAt(model, point, stop)
      if (isSilent && fault.endsWith("unnoticed")) {
        expect(attempt).toMatchObject({ printed: 3, isConfirmed: false })
        continue
      }
      rig.printer.drop()
      rig.printer.setPower(true)
      await rig.connect()
      await printWhatIsLeft(rig, attempt, wholeSlips(rig.printer))
      expect([point, wholeSlips(rig.printer)]).toEqual([point, 3])
    }
  })

  test.each(["keeps", "drops"])(
    "paper ends at every segment, and the printer %s its buffer",
    async (atRollChange) => {
      for (const point of points) {
        const { rig, attempt } = await stopAt(model, point, (printer) => {
          printer.atRollChange = atRollChange
          printer.endPaperAfterRows(0)
        })
        if (isSilent) {
          expect(attempt.isConfirmed).toBe(false)
          continue
        }
        const rollEnd = paperOf(rig.printer).rows
        expect(attempt.printed).toBeLessThanOrEqual(wholeSlips(rig.printer))
        rig.printer.setPaperOut(false)
        await rig.wait(3000)
        // What the printer kept can be a whole slip, which a spoiled one is thrown away as.
        const isThrownAway = attempt.next === "spoiled"
        const whole = wholeSlips(rig.printer, rollEnd)
        const spare = isThrownAway ? whole - attempt.printed : 0
        await printWhatIsLeft(rig, attempt, whole - spare)
        expect([point, wholeSlips(rig.printer, rollEnd) - spare]).toEqual([
          point,
          3,
        ])
      }
    },
  )
})

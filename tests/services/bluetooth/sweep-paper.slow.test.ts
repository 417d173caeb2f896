import { paperOf } from "@/tests/support/printer-rig-slips"
import {
  MODELS,
  pointsOn,
  printWhatIsLeft,
  stopAt,
  wholeSlips,
} from "@/tests/support/printer-rig-sweep"

describe.each(MODELS)("a three-copy job on %s", (model) => {
  let points
  beforeAll(async () => void (points = await pointsOn(model)))

  test.each(["keeps", "drops"])(
    "paper ends at every segment, and the printer %s its buffer",
    async (atRollChange) => {
      for (const point of points) {
        const { rig, entry, whole } = await stopAt(model, point, (printer) => {
          printer.atRollChange = atRollChange
          printer.endPaperAfterRows(0)
        })
        if (model === "silent") {
          // Nothing tells the app. The manual says so.
          expect(entry).toMatchObject({ status: "sent", copiesSent: 3 })
          continue
        }
        const rollEnd = paperOf(rig.printer).rows
        rig.printer.setPaperOut(false)
        await printWhatIsLeft(rig, entry)
        expect([
          point,
          entry.copiesSent,
          wholeSlips(rig.printer, rollEnd),
        ]).toEqual([point, whole, 3])
      }
    },
  )
})

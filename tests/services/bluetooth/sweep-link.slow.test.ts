import {
  COPY_ROWS,
  FEED_ROWS,
  MODELS,
  pointsOn,
  printWhatIsLeft,
  stopAt,
  wholeSlips,
} from "@/tests/support/printer-rig-sweep"

describe.each(MODELS)("a three-copy job on %s", (model) => {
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
      const { rig, entry, whole, rowsAtStop } = await stopAt(model, point, stop)
      if (model === "silent" && fault.endsWith("unnoticed")) {
        expect(entry).toMatchObject({ status: "sent", copiesSent: 3 })
        continue
      }
      // Its confirmation was lost with the link, so the user is asked to look.
      if (entry.nextCopy === "unsure" && whole === entry.copiesSent + 1) {
        const rowsToGo = whole * COPY_ROWS - FEED_ROWS - rowsAtStop
        if (model !== "silent") expect(rowsToGo).toBeLessThanOrEqual(3 * 30)
        void rig.app.log.amend(entry, { copiesSent: whole, nextCopy: null })
      }
      rig.printer.drop()
      rig.printer.setPower(true)
      await rig.connect()
      const latest = rig.app.log.latest(entry)
      await printWhatIsLeft(rig, latest)
      expect([point, latest.copiesSent, wholeSlips(rig.printer)]).toEqual([
        point,
        whole,
        3,
      ])
    }
  })
})

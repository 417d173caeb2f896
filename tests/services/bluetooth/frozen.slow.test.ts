import { connectedRig, createRig, deviceOf } from "@/tests/support/printer-rig"
import {
  linesOn,
  photo,
  rasterRowsOn,
  text,
} from "@/tests/support/printer-rig-slips"

// Some lengths end just after a deadline of the app's: 1, 5, 8 or 10 s.
const FREEZES_MS = [1200, 5300, 8300, 10300, 60000]

describe.each(FREEZES_MS)("frozen for %i ms", (ms) => {
  test("within auto-connect, the print that waits for it goes", async () => {
    const rig = createRig({ printer: { connectMs: 3000 } })
    rig.disk.lastPrinter = deviceOf(rig.printer)
    void rig.wake()
    const job = rig.start(text("Early"))
    await rig.wait(10)
    rig.bluetooth.freeze(ms)
    expect(await rig.run(job)).toMatchObject({ status: "sent" })
    expect(linesOn(rig.printer)).toEqual(["Early"])
  })

  test.each(["cheap", "basic", "silent"])(
    "inside any of the first writes, a photo is whole on %s",
    async (model) => {
      for (let write = 1; write <= 6; write++) {
        const rig = await connectedRig({ printer: { model } })
        rig.atWrite(write, () => rig.bluetooth.freeze(ms))
        const { error } = await rig.print(photo(120))
        expect([write, error, rasterRowsOn(rig.printer)]).toEqual([
          write,
          null,
          120,
        ])
      }
    },
  )

  test("a drop meanwhile is heard on the return", async () => {
    const rig = await connectedRig()
    rig.bluetooth.freeze(ms)
    rig.printer.drop()
    await rig.wait(ms + 10)
    expect(rig.chip()).toBe("disconnected")
  })
})

import { connectedRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  linesOn,
  paperOf,
  photo,
  text,
} from "@/tests/support/printer-rig-slips"

async function expectNextPrints(rig) {
  await rig.connect()
  expect(await rig.print(text("NEXT"))).toMatchObject({ status: "sent" })
  expect([linesOn(rig.printer).at(-1), rig.printer.lostBytes()]).toEqual([
    "NEXT",
    0,
  ])
}

test.each(["raster", "columns"])(
  "after a drop anywhere inside a %s picture, NEXT prints as text",
  async (pictureCommand) => {
    for (const bytes of [20, 22, 24, 26, 28, 30, 600, 1190, 1300]) {
      const rig = await connectedRig({ settings: { pictureCommand } })
      rig.printer.dropAfter(bytes)
      expect(await rig.print(photo(100))).toMatchObject({
        error: "disconnected",
      })
      await expectNextPrints(rig)
      expect(linesOn(rig.printer).join("").trim()).toBe("NEXT")
    }
  },
)

test.each(["cheap", "basic", "silent"])(
  "also after the app was killed with the buffer of %s full",
  async (model) => {
    for (const content of [photo(200), bill(150)]) {
      const rig = await connectedRig({ printer: { model } })
      void rig.start(content)
      await rig.wait(450)
      rig.restart()
      await expectNextPrints(rig)
    }
  },
)

test("also when the clearing itself was cut off", async () => {
  const rig = await connectedRig()
  rig.printer.dropAfter(1300)
  await rig.print(photo(200))
  rig.printer.dropAfter(100)
  await rig.connect()
  rig.restart()
  await expectNextPrints(rig)
})

test("also when the drop is noticed only after the last write", async () => {
  const rig = await connectedRig({ printer: { model: "silent" } })
  rig.atWrite(3, rig.printer.vanish)
  await rig.print(photo(48))
  rig.printer.drop()
  await rig.wait(10)
  rig.restart()
  await expectNextPrints(rig)
})

test("what is left of a stopped slip is fed out and cut off first", async () => {
  const rig = await connectedRig({ settings: { cutAtEnd: true } })
  rig.printer.dropAfter(100)
  await rig.print(bill(20))
  await expectNextPrints(rig)
  const feed = ["", "", "", ""]
  expect(paperOf(rig.printer)).toMatchObject({
    lines: [...billLines(2), ...feed, "NEXT", ...feed],
    cuts: { length: 2 },
  })
})

test.each([
  ["a drawer command", [0x1b, 0x70, 0x00]],
  ["a lone ESC", [0x1b]],
  ["a raster longer than a band", [0x1d, 0x76, 0x30, 0, 48, 0, 200, 0]],
  ["a raster with half of its height", [0x1d, 0x76, 0x30, 0, 48, 0, 200]],
])(
  "after %s that is unfinished, also across a restart",
  async (_name, bytes) => {
    for (const restarts of [false, true]) {
      const rig = await connectedRig()
      await rig.run(rig.command(bytes))
      expect([...rig.printer.writes.at(-1).bytes]).toEqual(bytes)
      if (restarts) rig.restart()
      await expectNextPrints(rig)
    }
  },
)

test("a job and a command that ended well need no clearing", async () => {
  const rig = await connectedRig()
  await rig.print(photo(48))
  await rig.run(rig.command([0x0a]))
  await rig.wait(10)
  rig.restart()
  rig.printer.tearOff()
  await rig.connect()
  // Only the byte that wakes it.
  expect([...rig.printer.received()]).toEqual([0])
})

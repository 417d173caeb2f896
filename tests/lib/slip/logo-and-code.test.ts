import jsQR from "jsqr"

import { layJob } from "@/lib/emulator/preview"
import { bytesOf } from "@/lib/escpos/segment"
import { sliceRows } from "@/lib/raster/bitmap"
import { defaultSettings } from "@/lib/settings"
import { usesField } from "@/lib/slip/default-text-fields"
import { labelledAsTest, slipSource } from "@/lib/slip/slip-source"
import {
  compose,
  freshBuilder,
  image,
  inkOf,
  loadJobBuilder,
  elementsOf,
  png,
  print,
  qr,
  rgbaOf,
  run,
} from "@/tests/support/slips"

/** A black frame, so that its ink shows its edges. */
const LOGO = image(
  png(192, 48, (x, y) => (x < 9 || x > 182 || y < 9 || y > 38 ? 0 : 255)),
).imagePath

const look = (changes) => ({
  ...defaultSettings(false).defaultTextLook,
  ...changes,
})
const scan = (dots) => jsQR(rgbaOf(dots), dots.bytesPerRow * 8, dots.rows)?.data
const lastRows = (dots, rows) => sliceRows(dots, dots.rows - rows, dots.rows)

test.each([
  [384, "small", "left", 0, 128],
  [384, "small", "right", 256, 384],
  [384, "medium", "center", 64, 320],
  [384, "full", "center", 0, 384],
  [512, "small", "center", 168, 344],
  [576, "medium", "right", 192, 576],
])(
  "on %i dots a %s picture aligned %s spans %i to %i",
  async (paperWidthDots, pictureSize, align, left, right) => {
    const { dots, paper } = await print("Tea", {
      paperWidthDots,
      defaultTextPicture: LOGO,
      defaultTextLook: look({ pictureSize, align }),
    })
    expect(
      inkOf(dots(), { bottom: elementsOf(paper, "text")[0].y }),
    ).toMatchObject({ left, right })
    expect(paper.lines).toEqual(["Tea"])
  },
)

test("a picture follows the print's alignment where the text does", async () => {
  const { dots } = await print("Tea", {
    defaultTextPicture: LOGO,
    align: "right",
  })
  expect(inkOf(dots(), { bottom: 60 })).toMatchObject({ left: 128, right: 384 })
})

test("the picture is above the text, and the code between it and the rule", async () => {
  const { paper, dots } = await print("Tea", {
    defaultTextPicture: LOGO,
    defaultText: "Shop",
    defaultTextQr: "upi://pay",
    defaultTextLook: look({ divider: true }),
  })
  const [heading, rule] = elementsOf(paper, "text")
  expect(paper.lines).toEqual(["Shop", "-".repeat(32), "Tea"])
  expect(inkOf(dots(), { bottom: heading.y }).right).toBe(256)
  expect(scan(sliceRows(dots(), heading.y + 30, rule.y))).toBe("upi://pay")
})

const SHOP = {
  defaultTextPicture: LOGO,
  secondTextQr: "upi://pay?tn=Bill {no}",
  nextSlipNumber: 42,
  slipNumberDigits: 4,
}

describe.each([
  ["text", "Tea"],
  ["image", image(png(64, 8, (x) => x * 4))],
  ["QR", qr("Tea")],
])("in %s mode", (_, body) => {
  test("both print with no text, and the code holds its fields", async () => {
    const dots = (await print(body, SHOP)).dots()
    expect(inkOf(dots, { bottom: 60 })).toMatchObject({ left: 0, right: 256 })
    expect(scan(lastRows(dots, 310))).toBe("upi://pay?tn=Bill 0042")
  })

  test("neither prints while the default text is off", async () => {
    const { bytes } = await print(body, { ...SHOP, defaultTextEnabled: false })
    expect(bytes).toEqual((await print(body)).bytes)
  })
})

test("a number that is only in the code is still given out, for each copy", async () => {
  const changes = { ...SHOP, copies: 2, numberEachCopy: true }
  expect(usesField(compose("Tea", changes).order.options, "no")).toBe(true)
  expect(scan(lastRows((await print("Tea", changes)).dots(), 310))).toBe(
    "upi://pay?tn=Bill 0043",
  )
})

test("a logo and a code are drawn once, whatever is printed between them", async () => {
  const drawn = { pictures: 0, codes: 0 }
  const builder = await freshBuilder((rasterizer) => ({
    ...rasterizer,
    openPicture: (...args) => (
      drawn.pictures++,
      rasterizer.openPicture(...args)
    ),
    drawModules: (...args) => (drawn.codes++, rasterizer.drawModules(...args)),
  }))
  const shop = { ...SHOP, secondTextQr: "upi://pay", copies: 3 }
  for (let bill = 0; bill < 10; bill++)
    await run(compose(qr(`Bill ${bill}`), shop), builder)
  expect(drawn).toEqual({ pictures: 1, codes: 1 + 10 })
})

test("the code at the foot is not drawn before the first line can go", async () => {
  let codes = 0
  const builder = await freshBuilder((rasterizer) => ({
    ...rasterizer,
    drawModules: (...args) => (codes++, rasterizer.drawModules(...args)),
  }))
  const { order, setup } = compose("Tea", { secondTextQr: "Bill {no}" })
  const job = await builder.build(slipSource(order), setup)
  const codesBy = {}
  for (const { kind } of job.slip(0)) codesBy[kind] ??= codes
  expect(codesBy).toMatchObject({ text: 0, band: 1 })
})

test("a picture that is gone is named as the default text's", async () => {
  await expect(
    print("Tea", { defaultTextPicture: "gone.png" }),
  ).rejects.toMatchObject({ code: "defaultTextPicture" })
})

test("a dense code in the default text is known not to scan", async () => {
  expect(
    (await print("Tea", { defaultTextQr: "தமிழ்".repeat(100) })).mayNotScan,
  ).toBe(true)
})

test("a test print is one copy, with TEST at both ends", async () => {
  const { order, setup } = compose("Tea", {
    defaultText: "Shop",
    copies: 3,
    feedLines: 0,
  })
  const job = await (
    await loadJobBuilder()
  ).build(labelledAsTest(slipSource(order), "TEST"), setup)
  expect(job.slipCount).toBe(1)
  expect(layJob(bytesOf(job.slip(0)), setup).lines).toEqual([
    "*** TEST ***",
    "Shop",
    "Tea",
    "*** TEST ***",
  ])
})

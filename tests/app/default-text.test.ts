import { toBuffer } from "qrcode"

import { halfBlack, photoOf } from "@/tests/support/fake-images"
import { QRIS, UPI } from "@/tests/support/payment-codes"
import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  controls,
  expectText,
  launch,
  pressBack,
  tap,
  type,
} from "@/tests/support/phone-app"
import { installFormat } from "@/tests/support/released-data"
import {
  cachedFiles,
  keptImages,
  storeValue,
} from "@/tests/support/stored-data"

const settings = () => load("@/store/settings").useSettings.getState()

/** The first slip of a new bill, as lines of text and the content of codes. */
function newOrder() {
  const content = "Tea 35.00\nTotal 35.00"
  const order = load("@/store/order").sampleOrder({
    kind: "text",
    content,
    imagePath: null,
  })
  const [top, , bottom] = load("@/lib/slip/slip-source")
    .slipSource(order)
    .document(0)
  const read = (parts) =>
    parts.flatMap(
      (part) =>
        part.lines?.map((line) => line.text ?? line) ??
        part.content ??
        part.kind,
    )
  return [read(top), read(bottom)]
}

test.each([
  [
    1,
    ["Thank you 1/2 02:05 PM"],
    ["rule", "Corner Store", "Bill 1046, 03-03-2025 02:05 PM"],
  ],
  [
    2,
    [
      "picture",
      "Corner Store",
      "Bill 0068",
      "Mar 03 2025 at 14:05",
      "Copy 1/3",
      "rule",
    ],
    ["Thank you", "upi://pay?pa=corner@example&pn=Corner%20Store"],
  ],
])(
  "format %i's default text is as it was after a visit to the editor",
  async (format, top, bottom) => {
    const { devices, value } = installFormat(format)
    for (const device of devices) bluetooth.addPrinter(device)
    await launch()
    await tap("More options", "Edit the default text", "Top", "Bottom")
    await pressBack()

    const { defaultTextLook, secondTextLook } = value("settings")
    expect(settings()).toMatchObject({
      defaultTextLook,
      secondTextLook,
      wereDamaged: false,
    })
    expect(newOrder()).toEqual([top, bottom])
  },
)

test("a stand that was photographed while Android closed the app is shown before it is used", async () => {
  await launch()
  phone.images.next = photoOf(await toBuffer(QRIS, { scale: 4 }))
  phone.images.interruption = "resultLost"
  await tap(
    "Edit the default text",
    "Insert",
    /^Payment code/,
    "Photograph the code",
  )
  await launch()
  expectText("Pays Warung Sari")
  expect(settings().secondTextQr).toBe("")

  await tap("Use this code")
  expectText("This code prints unchanged, with the amount under it.")
  expect(newOrder()[1]).toEqual(["rule", QRIS, "35.00"])
  expect([...cachedFiles(), ...keptImages()]).toEqual([])
})

test("a logo that was photographed while Android closed the app is kept", async () => {
  await launch()
  phone.images.next = halfBlack(96, 48)
  phone.images.interruption = "resultLost"
  await tap("Edit the default text", "Insert", "Logo or image", "Camera")
  await launch()
  expect(controls("Replace image")).toHaveLength(1)
  expect(keptImages()).toEqual([settings().defaultTextPicture])
})

test("a stored UPI ID can be made a payment code, which a failed write does not lose", async () => {
  storeValue("settings", {
    defaultText: "*Corner Store*",
    defaultTextQr: "corner@okbank",
  })
  await launch()
  await tap("More options", "Edit the default text", "Make it a payment code")
  phone.faults.add("values.write")
  await tap("Use this code")
  expect(settings().defaultTextQr).toBe("corner@okbank")
  phone.faults.clear()
  await tap("Use this code")
  expect(newOrder()[0]).toEqual([
    "Corner Store",
    `${UPI}&am=35.00&cu=INR`,
    "35.00",
  ])

  await tap("Remove the code", "Insert", /^QR code/)
  await type("QR content", "https://reviews.example")
  await tap("Use this code")
  expect(newOrder()[0]).toEqual(["Corner Store", "https://reviews.example"])
})

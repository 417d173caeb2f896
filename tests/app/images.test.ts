import { storedSamples } from "@/scripts/bench/documents/samples"
import { halfBlack, photoOf } from "@/tests/support/fake-images"
import { phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  historyRows,
  launch,
  launchConnected,
  paperOf,
  tap,
  views,
  wait,
} from "@/tests/support/phone-app"
import { cachedFiles, IMAGES, keptImages } from "@/tests/support/stored-data"

const canPrint = () =>
  !control("Print 1 copy").props.accessibilityState.disabled

test("the camera permission is asked for only to take a photo", async () => {
  Object.assign(phone.images, { next: halfBlack(40, 10), allowsCamera: false })
  await launch()
  await tap("Image", "Gallery")
  expect(phone.images.cameraPrompts).toBe(0)

  await tap("Camera")
  expect(phone.images.cameraPrompts).toBe(1)
  expectText(/Allow the camera/)
  expect(canPrint()).toBe(true)
})

test("a sideways photo prints upright, and its file goes with its entry", async () => {
  phone.images.next = { ...halfBlack(200, 1200), isSideways: true }
  const printer = await launchConnected()
  await tap("Image", "Camera", "Print 1 copy")

  const inkedRows = paperOf(printer).elements.flatMap(({ bitmap }) =>
    Array.from({ length: bitmap.rows }, (_, row) =>
      bitmap.bits.subarray(row * 48, row * 48 + 48),
    ).filter((dots) => dots.some(Boolean)),
  )
  expect(inkedRows).toEqual(Array(32).fill(new Uint8Array(48).fill(255)))
  expect(cachedFiles()).toEqual([])

  await tap("Remove image", "History")
  expect(views("Image").map(({ props }) => props.source.uri)).toContain(
    IMAGES + keptImages()[0],
  )
  await tap(/^Image, .*Sent$/, "Delete")
  expectText("Nothing printed yet.")
  // Until then an Undo could bring it back.
  await launch()
  expect(keptImages()).toEqual([])
})

test("a photo taken while Android closed the app is there at launch", async () => {
  await launch()
  phone.images.next = halfBlack(40, 10)
  phone.images.interruption = "resultLost"
  await tap("Image", "Camera")
  await launch()
  expect(controls("Remove image")).toHaveLength(1)
  expect(canPrint()).toBe(true)
  expect(cachedFiles()).toEqual([])
})

test("a picture that cannot be printed is refused with its reason", async () => {
  await launch()
  phone.images.next = halfBlack(100, 2000)
  await tap("Image", "Gallery")
  expectText("Image too long to print")

  phone.images.next = "damaged"
  await tap("Gallery")
  expectText("This file is damaged or is not an image")
  expect(canPrint()).toBe(false)
})

test("a thin strip prints as one row", async () => {
  phone.images.next = halfBlack(9000, 2)
  const printer = await launchConnected()
  await tap("Image", "Gallery", "Print 1 copy")
  expect(paperOf(printer).elements).toMatchObject([{ kind: "raster", rows: 1 }])
})

test.each([
  ["gone", null, "The image file could not be found"],
  ["damaged", Uint8Array.of(1), "This file is damaged or is not an image"],
])("a kept file that is %s cannot be printed", async (_, bytes, message) => {
  phone.images.next = halfBlack(40, 10)
  await launch()
  await tap("Image", "Gallery")
  const uri = IMAGES + keptImages()[0]
  await launch(() =>
    bytes ? phone.files.write(uri, bytes) : phone.files.remove(uri),
  )
  expectText(message)
  expect(canPrint()).toBe(false)
})

describe("the treatment", () => {
  const whole = photoOf(
    storedSamples().find(({ name }) => name === "screen-dark.png").file,
  )
  /** Its large amount, with a margin above that a document drops. */
  const screenshot = {
    width: 384,
    height: 96,
    at: (x, y) => whole.at(156 + 2 * x, y < 30 ? 555 : 495 + 2 * y),
  }
  const chosen = () =>
    ["Photo", "Document"].filter(
      (name) => control(name).props.accessibilityState.checked,
    )

  async function rowsPrintedBy(printer, ...taps) {
    printer.tearOff()
    await tap(...taps)
    await wait(2000)
    return paperOf(printer).elements.reduce(
      (total, { rows }) => total + rows,
      0,
    )
  }

  test("is picked for each new picture", async () => {
    await launch()
    await tap("Image")
    expect(controls("Document")).toEqual([])
    phone.images.next = screenshot
    await tap("Gallery")
    expect(chosen()).toEqual(["Document"])
    phone.images.next = halfBlack(40, 10)
    await tap("Gallery")
    expect(chosen()).toEqual(["Photo"])
  })

  test("can be changed, and History keeps each print's own", async () => {
    phone.images.next = screenshot
    const printer = await launchConnected()
    await tap("Image", "Gallery")
    const short = await rowsPrintedBy(printer, "Print 1 copy")
    expect(short).toBeLessThan(80)
    expect(await rowsPrintedBy(printer, "Photo", "Print 1 copy")).toBe(96)
    expect(
      historyRows()
        .map(({ options }) => JSON.parse(options).treatment)
        .sort(),
    ).toEqual(["document", "photo"])
  })

  test("holds through a restart, a Reprint and Copy to Print", async () => {
    phone.images.next = screenshot
    const printer = await launchConnected()
    await tap("Image", "Gallery", "Photo")
    await launch()
    expect(chosen()).toEqual(["Photo"])
    await rowsPrintedBy(printer, "Print 1 copy")
    await tap("Document", "History", /^Image, /, "Copy to Print")
    expect(chosen()).toEqual(["Photo"])
    await tap("Document", "History", /^Image, /)
    expect(await rowsPrintedBy(printer, /^Reprint/)).toBe(96)
  })

  test("that would print nothing says so, and Print is off", async () => {
    phone.images.next = { width: 40, height: 10, at: () => 0xf0f0f0ff }
    await launch()
    await tap("Image", "Gallery", "Document")
    expectText("This image would print as blank paper")
    expect(canPrint()).toBe(false)
    await tap("Photo")
    expect(canPrint()).toBe(true)
  })
})

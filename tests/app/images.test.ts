import { halfBlack } from "@/tests/support/fake-images"
import { phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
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

  const inkedRows = paperOf(printer).marks.flatMap(({ bitmap }) =>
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
  await wait(30_000)
  expect(keptImages()).toEqual([])
})

test("a photo taken while Android closed the app is there at launch", async () => {
  phone.images.pending = halfBlack(40, 10)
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
  expect(paperOf(printer).marks).toMatchObject([{ kind: "raster", rows: 1 }])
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

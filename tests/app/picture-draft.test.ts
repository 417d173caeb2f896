import { halfBlack } from "@/tests/support/fake-images"
import { load, phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  happen,
  historyRows,
  launch,
  launchConnected,
  paperOf,
  tap,
  type,
  wait,
  whileAway,
} from "@/tests/support/phone-app"
import { keptImages } from "@/tests/support/stored-data"

const PRINT = "Print 1 copy"

const canPrint = () => !control(PRINT).props.accessibilityState.disabled

/** A picture that prints this many rows on 58 mm. */
const rowsTall = (rows) => halfBlack(384, rows)

async function pick(picture) {
  phone.images.next = picture
  await tap("Gallery")
}

async function printedRows(printer) {
  printer.tearOff()
  await tap(PRINT)
  await wait(2000)
  return paperOf(printer).elements.reduce((total, { rows }) => total + rows, 0)
}

async function share(picture, mimeType = "image/png") {
  const stream = phone.images.shared(picture)
  await whileAway(() => phone.sharing.send({ type: mimeType, stream }))
  return stream
}

test("Print waits while a picture loads, and then prints that one", async () => {
  const printer = await launchConnected()
  await tap("Image")
  await pick(rowsTall(10))

  let finish
  const slowly = new Promise((resolve) => (finish = resolve))
  const { manipulator } = phone.images
  const { manipulate } = manipulator
  jest.spyOn(manipulator, "manipulate").mockImplementation((uri) => {
    const context = manipulate(uri)
    const { renderAsync } = context
    return Object.assign(context, {
      renderAsync: () => slowly.then(renderAsync),
    })
  })
  await pick(rowsTall(20))
  expect(await printedRows(printer)).toBe(0)
  await happen(finish)
  await wait()
  expect(await printedRows(printer)).toBe(20)
})

test("Print is off while the picture is too long for the chosen paper", async () => {
  const choosePaper = (width) => tap("Settings", /^Paper width/, width, "Print")
  await launch()
  await tap("Image")
  await pick(halfBlack(48, 400))
  expect(canPrint()).toBe(true)

  await choosePaper(/^80 mm.*576/)
  expectText("Image too long to print")
  expect(canPrint()).toBe(false)
  await tap("Text")
  await type("Text to print", "Tea 15")
  expect(canPrint()).toBe(true)

  await tap("Image")
  await choosePaper(/^58 mm/)
  expect(canPrint()).toBe(true)
})

test("a replaced picture comes back, though unused files were deleted meanwhile", async () => {
  const printer = await launchConnected()
  await tap("Image")
  await pick(rowsTall(10))
  await tap(PRINT)
  await pick(rowsTall(20))
  await tap("History", /^Image, /, "Copy to Print")
  await happen(() => load("@/store/image-sweep").sweepImages())
  await tap("Undo")
  expect(await printedRows(printer)).toBe(20)
})

test("a removed picture comes back with Undo, and earlier files go at a restart", async () => {
  const printer = await launchConnected()
  await tap("Image")
  await pick(rowsTall(10))
  await pick(rowsTall(20))
  await tap("Remove image", "Undo")
  expect(await printedRows(printer)).toBe(20)
  await launch()
  expect(keptImages()).toHaveLength(1)
})

test("Undo of a cleared text leaves a picture that was picked since", async () => {
  await launch()
  await type("Text to print", "Rice 450")
  await tap("Clear", "Image")
  await pick(rowsTall(10))
  await tap("Text", "Undo")
  expect(control("Text to print").props.value).toBe("Rice 450")
  await tap("Image")
  expect(controls("Remove image")).toHaveLength(1)
})

describe("a shared picture", () => {
  test.each(["image/png", "application/octet-stream"])(
    "of type %s is the draft, prints on a tap, and stays with its owner",
    async (mimeType) => {
      const printer = await launchConnected()
      const stream = await share(rowsTall(10), mimeType)
      await wait(3000)
      expect(historyRows()).toEqual([])
      expect(await printedRows(printer)).toBe(10)
      expect(phone.files.read(stream).length).toBeGreaterThan(0)
    },
  )

  test("leaves the text that was open", async () => {
    await launch()
    await type("Text to print", "Half a bill")
    await share(rowsTall(10))
    expect(keptImages()).toHaveLength(1)
    await tap("Text")
    expect(control("Text to print").props.value).toBe("Half a bill")
  })

  test.each([
    [halfBlack(100, 2000), "Image too long to print"],
    ["damaged", "This file is damaged or is not an image"],
  ])("is refused as a picked one is: %#", async (picture, message) => {
    await launch()
    await type("Text to print", "Half a bill")
    await share(picture)
    expectText(message)
    expect(control("Text to print").props.value).toBe("Half a bill")
  })
})

import { phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  fire,
  historyRows,
  launch,
  launchConnected,
  linesOf,
  paperOf,
  tap,
  type,
  views,
  wait,
} from "@/tests/support/phone-app"
import { storeValue } from "@/tests/support/stored-data"

test("a pasted bill reaches the printer in the spec's order", async () => {
  storeValue("settings", {
    copies: 2,
    cutAtEnd: true,
    dateEnabled: true,
    defaultText: "Corner Store",
  })
  phone.system.clipboard = "Item 1"
  const printer = await launchConnected()
  await tap("Paste", "Print 2 copies")
  await wait()

  expectText("Printed 2 copies")
  const slip = ["Corner Store", "03/03/2025 14:05", "Item 1"]
  expect(paperOf(printer)).toMatchObject({ cuts: { length: 2 }, leftover: 0 })
  expect(linesOf(printer)).toEqual([...slip, ...slip])
  expect(historyRows()).toMatchObject([
    { content: "Item 1", copies: 2, status: "sent", printerName: "Counter" },
  ])
})

test("a double tap prints once, and a later tap again", async () => {
  const printer = await launchConnected()
  await type("Text to print", "Token")
  for (const gapMs of [0, 300, 1000]) {
    await fire(control("Print 1 copy"), "press")
    await wait(gapMs)
  }
  expect(linesOf(printer)).toEqual(["Token"])
  await tap("Print 1 copy")
  expect(linesOf(printer)).toEqual(["Token", "Token"])
})

describe("a link that drops during the second of three copies", () => {
  const LINES = Array.from(
    { length: 30 },
    (_, line) => `Line ${line} of a long voucher`,
  )
  let printer

  beforeEach(async () => {
    storeValue("settings", { copies: 3 })
    printer = await launchConnected()
    await type("Text to print", LINES.join("\n"))
    printer.dropAfter(1100)
    await tap("Print 3 copies")
    await wait(3000)
    printer.tearOff()
  })

  test("offers the rest, which prints once a printer is back", async () => {
    expectText("Printer disconnected")
    expectText(/Copies sent: 1 of 3\./)
    await tap("Print the remaining 2 copies")
    await wait(6000)
    expect(linesOf(printer)).toEqual([...LINES, ...LINES])
    expect(historyRows()).toMatchObject([
      { status: "failed", error: "disconnected", copiesSent: 1 },
      { status: "sent", copiesSent: 2 },
    ])
  })

  test("resends nothing by itself, and Reprint is still in History", async () => {
    expect(controls(/^Reprint/)).toEqual(["Reprint, 3 copies"])
    await launch()
    await wait(3000)
    expectText("Connected: Counter")
    expect(linesOf(printer)).toEqual([])

    await tap("History", /Failed, Printer disconnected$/, /^Reprint/)
    await wait(6000)
    expect(linesOf(printer)).toEqual([...LINES, ...LINES, ...LINES])
  })
})

test("a print during which the app is killed is asked about, and shows as failed", async () => {
  const printer = await launchConnected()
  await type("Text to print", "Voucher")
  printer.stall()
  await tap("Print 1 copy")
  await launch(() => printer.drop())
  expectText("The app was closed while printing")
  await tap("Close")
  expect(control("Text to print").props.value).toBe("Voucher")
  await tap("History")
  expect(controls(/Failed, The app was closed while printing$/)).toHaveLength(1)
})

test("text outside the code page is previewed and printed as a raster", async () => {
  const printer = await launchConnected()
  await type("Text to print", "Rice\nஅரிசி")
  await tap("Preview")
  expectText("Turn on Strict mode for this language")
  await fire(control(/^The slip as it will print/), "layout", {
    nativeEvent: { layout: { width: 176, height: 144 } },
  })
  expect(views("Image")[0].props.source.uri).toMatch(
    /^data:image\/bmp;base64,Qk/,
  )

  await tap("Print 1 copy")
  expect(linesOf(printer)).toEqual(["Rice"])
  expect(paperOf(printer).elements.at(-1)?.kind).toBe("raster")
  expect([...phone.skia.missingGlyphs]).toEqual([])
})

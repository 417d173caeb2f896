import { phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  fire,
  happen,
  launch,
  launchConnected,
  screen,
  tap,
  texts,
  type,
  wait,
} from "@/tests/support/phone-app"
import { storeValue } from "@/tests/support/stored-data"

const TEXT = "Text to print"
const QR = "QR content"

const valueOf = (field) => control(field).props.value

async function paste(text) {
  phone.system.clipboard = text
  await tap("Paste")
}

const select = (field, start, end = start) =>
  fire(control(field), "selectionChange", {
    nativeEvent: { selection: { start, end } },
  })

async function print(field, text) {
  await type(field, text)
  await select(field, text.length)
  await fire(control("Print 1 copy"), "press")
  for (let ms = 0; ms < 20_000 && texts(/^Printed 1/).length === 0; ms += 250)
    await wait(250)
  expectText("Printed 1 copy")
}

describe("Paste", () => {
  test.each([
    ["at once", async () => {}],
    ["after a change of mode", () => tap("QR", "Text")],
    ["after a restart", () => launch()],
  ])("replaces a printed bill %s", async (_, meanwhile) => {
    await launchConnected()
    await print(TEXT, "Bill A 100")
    await meanwhile()
    await paste("Bill B 200")
    expect(valueOf(TEXT)).toBe("Bill B 200")

    await tap("Undo")
    expect(valueOf(TEXT)).toBe("Bill A 100")
    await paste("Bill C 300")
    expect(valueOf(TEXT)).toBe("Bill C 300")
  })

  test("knows of each mode whether it was printed", async () => {
    await launchConnected()
    await type(TEXT, "Not printed")
    await tap("QR")
    await print(QR, "upi://pay?am=100")
    await launch()
    await paste("upi://pay?am=200")
    expect(valueOf(QR)).toBe("upi://pay?am=200")
    await tap("Text")
    await paste("More")
    expect(valueOf(TEXT)).toBe("Not printed\nMore")
  })

  test("adds to a printed bill that was edited, or has the caret in it", async () => {
    await launchConnected()
    await print(TEXT, "Tea 15")
    await select(TEXT, 3)
    await paste(" large")
    await paste(" hot")
    expect(valueOf(TEXT)).toBe("Tea large hot 15")
    await launch()
    await paste("Bun 20")
    expect(valueOf(TEXT)).toBe("Tea large hot 15\nBun 20")
  })

  test("adds to a bill whose print failed", async () => {
    const printer = await launchConnected()
    await type(TEXT, "Bill A 100\n".repeat(200))
    await tap("Print 1 copy")
    await happen(() => printer.setPower(false))
    await wait(10_000)
    expectText("Printer disconnected")
    await tap("Close")
    await paste("Bill B 200")
    expect(valueOf(TEXT)).toBe(`${"Bill A 100\n".repeat(200)}Bill B 200`)
  })

  test("replaces the bill that is printing, and does not count as printed itself", async () => {
    await launchConnected()
    await type(TEXT, "Bill A 100\n".repeat(100))
    await tap("Print 1 copy")
    expect(texts(/^Printed/)).toEqual([])
    await paste("Bill B 200")
    await wait(20_000)
    await paste("Tip 5")
    expect(valueOf(TEXT)).toBe("Bill B 200\nTip 5")
  })

  test("tapped twice within 400 ms pastes once", async () => {
    await launch()
    phone.system.clipboard = "Tea 15"
    await fire(control("Paste"), "press")
    await wait(400)
    await tap("Paste")
    expect(valueOf(TEXT)).toBe("Tea 15")
    await tap("Paste")
    expect(valueOf(TEXT)).toBe("Tea 15\nTea 15")
  })
})

describe("Bold and Large", () => {
  // The size chip has the same name.
  const tapLarge = () =>
    fire(screen.getByRole("button", { name: "Large" }), "press")

  test("take the last line when there is no caret, and come off again", async () => {
    await launch()
    await paste("Tea 15\nTotal 15\n")
    await tap("Bold")
    expect(valueOf(TEXT)).toBe("Tea 15\n*Total 15*\n")
    await tap("Bold")
    await tapLarge()
    expect(valueOf(TEXT)).toBe("Tea 15\n^Total 15^\n")
  })

  test("keep the selection on its words", async () => {
    await launch()
    await type(TEXT, "Pay by Friday")
    await select(TEXT, 4, 6)
    await tap("Bold")
    expect(control(TEXT).props).toMatchObject({
      value: "Pay *by* Friday",
      selection: { start: 4, end: 8 },
    })
  })

  test("take the line just typed, and leave the caret on the next", async () => {
    await launch()
    await type(TEXT, "Token 41\n")
    await select(TEXT, 9)
    await tapLarge()
    await paste("Wait here")
    expect(valueOf(TEXT)).toBe("^Token 41^\nWait here")
  })
})

describe("Undo", () => {
  test("of Clear brings back the text and leaves the other modes", async () => {
    await launch()
    await type(TEXT, "Rice 450")
    await tap("Clear", "QR")
    await type(QR, "https://example.com")
    await tap("Undo")
    expect(valueOf(QR)).toBe("https://example.com")
    await tap("Text")
    expect(valueOf(TEXT)).toBe("Rice 450")
  })

  test("can itself be undone if it replaces what was typed since", async () => {
    await launch()
    await type(TEXT, "Rice 450")
    await tap("Clear")
    await type(TEXT, "Dal 120")
    await tap("Undo")
    expect(valueOf(TEXT)).toBe("Rice 450")
    await tap("Undo")
    expect(valueOf(TEXT)).toBe("Dal 120")
    expect(controls("Undo")).toEqual([])
  })
})

test("a draft stored with no printed flags opens, and counts as not printed", async () => {
  storeValue("draft", { kind: "text", text: "Old", qr: "", imagePath: null })
  await launch()
  await paste("New")
  expect(valueOf(TEXT)).toBe("Old\nNew")
})

import { androidField } from "@/tests/support/fake-text-input"
import { load, phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  fire,
  happen,
  launch,
  launchConnected,
  linesOf,
  tap,
  texts,
  type,
  wait,
} from "@/tests/support/phone-app"
import { storeValue } from "@/tests/support/stored-data"

const TEXT = "Text to print"
const QR = "QR content"
const ADD_BELOW = "Add below instead"

const draft = (field = TEXT) => control(field).props.value
const canUndo = () => !control("Undo").props.accessibilityState.disabled

async function paste(text) {
  phone.system.clipboard = text
  await tap("Paste")
}

async function print() {
  await tap("Print 1 copy")
  await wait(1500)
}

describe("Paste", () => {
  test("starts the next slip, and offers to add it below one that is unprinted", async () => {
    await launchConnected()
    await paste("Tea 70.00")
    expect(controls(ADD_BELOW)).toEqual([])
    await androidField(TEXT).tapAt(9)
    await paste("Ravi")
    expect(draft()).toBe("Ravi")
    await tap(ADD_BELOW)
    expect(draft()).toBe("Tea 70.00\nRavi")

    await print()
    await launch()
    await paste("Bun 20")
    expect([draft(), controls(ADD_BELOW)]).toEqual(["Bun 20", []])

    await paste("Dal 80")
    await type(TEXT, "Dal 85")
    expect(controls(ADD_BELOW)).toEqual([])
  })

  test("goes in at the caret from the first key until Preview or Print", async () => {
    await launchConnected()
    const field = androidField(TEXT)
    await field.tapAt(0)
    await field.press("Tea 15")
    await field.tapAt(3)
    await paste(" large")
    await field.press("!")
    expect(draft()).toBe("Tea large! 15")
    await field.tapAt(13)
    await paste("Bun\nJam")
    expect(draft()).toBe("Tea large! 15\nBun\nJam")

    await tap("Preview")
    await paste("Next")
    await field.press("?")
    expect(draft()).toBe("Next?")
    await print()
    await paste("Last")
    expect(draft()).toBe("Last")
  })

  test("always replaces a code, and a double tap pastes once", async () => {
    await launch()
    await tap("QR")
    await type(QR, "upi://pay?am=100")
    await paste("upi://pay?am=200")
    expect([draft(QR), controls(ADD_BELOW)]).toEqual(["upi://pay?am=200", []])

    await tap("Text")
    await androidField(TEXT).press("Tea ")
    phone.system.clipboard = "15"
    await fire(control("Paste"), "press")
    await wait(400)
    await tap("Paste")
    expect(draft()).toBe("Tea 15")
  })

  test("replaces the bill that is printing, and Print queues the next", async () => {
    const printer = await launchConnected()
    await paste("Bill A\n".repeat(100))
    await tap("Print 1 copy")
    await paste("Bill B")
    expect([texts(/^Printed/), controls(ADD_BELOW)]).toEqual([[], []])
    expect(controls(/^The slip as it will print/)[0]).toContain("Bill B")
    await tap("Print 1 copy")
    await wait(16_000)
    expect(linesOf(printer)).toEqual([...Array(100).fill("Bill A"), "Bill B"])
  })
})

test("Bold and Larger take the selection or the last line, and the caret follows", async () => {
  await launch()
  const field = androidField(TEXT)
  await field.tapAt(0)
  await field.press("Pay by Friday")
  await field.tapAt(4, 6)
  await tap("Bold")
  expect(draft()).toBe("Pay *by* Friday")
  await tap("Bold")
  expect(draft()).toBe("Pay by Friday")

  await field.tapAt(13)
  await field.press("\nToken\n")
  for (const token of ["^Token^", "^^Token^^", "Token", "^Token^"]) {
    await tap("Larger")
    expect(draft()).toBe(`Pay by Friday\n${token}\n`)
  }
  await field.press("Wait")
  expect(draft()).toBe("Pay by Friday\n^Token^\nWait")
})

test("the default text's Insert goes in at Android's caret, and moves it", async () => {
  storeValue("settings", { defaultText: "Shop" })
  await launch()
  await tap("More options", "Edit the default text")
  const field = androidField("Text at the top")
  // Android reports nothing for a first tap that leaves the caret at the start.
  await field.tapAt(0)
  await tap("Insert", /^Time/)
  await field.press("!")
  expect(field.text()).toMatch(/^\{time\}\s*!\s*Shop$/)
})

describe("Undo", () => {
  const loadText = (content) =>
    happen(() =>
      load("@/app/actions/draft").loadIntoPrint({
        kind: "text",
        content,
        imagePath: null,
      }),
    )

  test("steps back through replacements, in its own mode", async () => {
    await launch()
    const field = androidField(TEXT)
    await field.tapAt(0)
    await field.press("Rice 450")
    await field.tapAt(5, 8)
    await paste("90")
    await loadText("Voucher")
    await loadText("Menu")
    await tap("Clear", "QR")
    expect(canUndo()).toBe(false)
    await tap("Text")
    for (const text of ["Menu", "Voucher", "Rice 90", "Rice 450"]) {
      await tap("Undo")
      expect(draft()).toBe(text)
    }
    expect(canUndo()).toBe(false)
  })

  test("asks before it takes the place of newer typing, and keeps that too", async () => {
    await launch()
    await type(TEXT, "Rice 450")
    await tap("Clear")
    await type(TEXT, "Dal 120")
    await tap("Undo")
    expectText("Bring back an earlier text")
    await tap("Rice 450, 1 line")
    expect(draft()).toBe("Rice 450")
    await tap("Undo")
    expect(draft()).toBe("Dal 120")
    await tap("Undo")
    expect(controls(/, 1 line$/)).toEqual(["Rice 450, 1 line"])
  })

  test("keeps unprinted typing through 30 replacements and a restart, but not Clear all data", async () => {
    await launch()
    await type(TEXT, "Rice 450")
    for (let count = 0; count < 30; count++) await loadText(`Text ${count}`)
    await launch()
    await tap("Undo")
    expect(controls(/, 1 line$/)).toEqual(["Rice 450, 1 line"])
    await tap("Close")

    await happen(() => load("@/store/erase").eraseAllData())
    await wait()
    expect([draft(), canUndo()]).toEqual(["", false])
    await launch()
    expect([draft(), canUndo()]).toEqual(["", false])
  })
})

test("a draft stored with no printed flags opens, and counts as not printed", async () => {
  storeValue("draft", { kind: "text", text: "Old", qr: "", imagePath: null })
  await launch()
  await paste("New")
  await tap(ADD_BELOW)
  expect(draft()).toBe("Old\nNew")
})

test("Save from Print returns to Print", async () => {
  await launch()
  await type(TEXT, "------\n^*Voucher*^\nOne free tea")
  await tap("Save")
  expect(control("Title").props.value).toBe("Voucher")
  await tap("Save")
  expect(controls(/^Print 1 copy|Add a saved text/)).toEqual(["Print 1 copy"])
})

import { phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  historyRows,
  launch,
  launchConnected,
  linesOf,
  tap,
  texts,
  type,
  wait,
  whileAway,
} from "@/tests/support/phone-app"

const TEXT = "Text to print"

const text = (words) => ({ type: "text/plain", text: words })
const share = (intent) => whileAway(() => phone.sharing.send(intent))
const draft = () => control(TEXT).props.value

test.each([
  ["running", share],
  ["closed", (intent) => launch(() => phone.sharing.startWith(intent))],
  ["being restored", (intent) => launch(() => phone.sharing.send(intent))],
])(
  "text shared while the app is %s is the draft, with Undo",
  async (_, send) => {
    const printer = await launchConnected()
    await type(TEXT, "Half a bill")
    await tap("QR")
    await type("QR content", "upi://pay")
    await tap("Settings", /^Default text/)

    await send(text("Rice 450\nDal 120"))
    expect(draft()).toBe("Rice 450\nDal 120")
    expectText("Your draft was replaced")
    await wait(3000)
    expect([linesOf(printer), historyRows()]).toEqual([[], []])

    await tap("Undo")
    expect(control("QR content").props.value).toBe("upi://pay")
    await tap("Text")
    expect(draft()).toBe("Half a bill")
  },
)

test("a share is taken once, and the same text can be shared again", async () => {
  await launch()
  await share(text("Tea 15"))
  expectText("Received. Check it, then print.")
  expect(controls("Undo")).toHaveLength(1)
  await type(TEXT, "Tea 15, paid")
  await whileAway(() => {})
  expect(draft()).toBe("Tea 15, paid")
  expect(phone.sharing.module.getSharedPayloads()).toEqual([])

  await share(text("Tea 15"))
  expect(draft()).toBe("Tea 15")
})

test("a shared link is text, and is not fetched", async () => {
  await launch(() => phone.sharing.startWith(text("https://example.com/bill")))
  expect(draft()).toBe("https://example.com/bill")
  expect(texts(/^Share text/)).toEqual([])
  expect(phone.sharing.resolutions).toBe(0)
})

test("shared text meets the limits of typed text", async () => {
  await launch()
  await share(text("x".repeat(5001)))
  expectText("Too long: the limit is 5000 characters")
  expect(control("Print 1 copy").props.accessibilityState.disabled).toBe(true)

  await share(text("y".repeat(200_000)))
  expectText(/^That was far too long/)
  expect(draft()).toBe("x".repeat(5001))
})

test("what cannot be printed is refused, and the draft stays", async () => {
  await launch()
  await type(TEXT, "Half a bill")
  for (const intent of [
    text(" \n"),
    { type: "text/plain", stream: "content://files/bill.txt" },
    { type: "text/csv", stream: "content://files/bill.csv" },
    { type: "application/pdf", stream: "content://files/bill.pdf" },
    { type: "image/png", stream: "file:///data/a.png" },
  ]) {
    await share(intent)
    expectText(/^Share text or one image/)
    expect(draft()).toBe("Half a bill")
    await wait(8000)
  }
})

test("a text file that starts the app is refused too", async () => {
  await launch(() =>
    phone.sharing.startWith({ type: "text/plain", stream: "content://a.txt" }),
  )
  expectText(/^Share text or one image/)
})

test("a share asks before it leaves an editor with unsaved text", async () => {
  await launch()
  await tap("Saved", "Add a saved text")
  await type("Title", "Menu")
  await share(text("Tea 15"))
  expectText("Leave without saving?")
  await tap("Discard changes")
  expect(draft()).toBe("Tea 15")
})

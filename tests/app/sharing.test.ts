import { halfBlack } from "@/tests/support/fake-images"
import { phone } from "@/tests/support/phone"
import {
  control,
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
    expect(draft()).toBe("Half a bill")
    await tap("QR")
    expect(control("QR content").props.value).toBe("upi://pay")
  },
)

test("a share is taken once, and the same text can be shared again", async () => {
  await launch()
  await share(text("Tea 15"))
  expectText("Received. Check it, then print.")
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

function file(type, bytes) {
  const stream = "content://files/shared"
  phone.files.write(stream, Buffer.from(bytes))
  return { type, stream }
}

test("styled text, any text type and text files are taken", async () => {
  await launch(() => phone.sharing.startWith(file("text/plain", "அரிசி ₹50")))
  expect(draft()).toBe("அரிசி ₹50")
  for (const [intent, words] of [
    [() => text({ styled: "Bold words" }), "Bold words"],
    [() => ({ type: "text/*", text: "Any text" }), "Any text"],
    [() => text("content://files/shared"), "content://files/shared"],
    [() => file("text/plain", "\ufeffCafé"), "Café"],
    [() => file("text/plain", Buffer.from("\ufeffЧай", "utf16le")), "Чай"],
    [
      () => file("text/csv", 'Code,Price\r\nAB12,"1,200"\r\n'),
      "Code\tPrice\nAB12\t1,200",
    ],
  ]) {
    await share(intent())
    expect(draft()).toBe(words)
  }
})

test("a picture's caption is offered as text", async () => {
  await launch()
  await share({
    type: "image/png",
    stream: phone.images.shared(halfBlack(384, 10)),
    text: "Paid by Ravi",
  })
  await wait()
  expect(control("Remove image").props.accessibilityState.disabled).toBe(false)
  expectText(/^The picture came with a caption/)
  await tap("Use as text")
  expect(draft()).toBe("Paid by Ravi")
})

test("what cannot be printed is refused with its reason, and the draft stays", async () => {
  await launch()
  await type(TEXT, "Half a bill")
  for (const [intent, reason] of [
    [() => text(" \n"), /^Share text/],
    [() => file("text/plain", [0x43, 0xe9, 0x21]), /^That file cannot be read/],
    [() => file("application/pdf", "%PDF"), /^Share text/],
    [() => file("text/plain", "x".repeat(200_000)), /^That file is far too/],
    [() => file("text/html", "<b>Tea</b>"), /^Share text/],
    [
      () => ({ type: "text/plain", stream: "content://gone" }),
      /cannot be read/,
    ],
    [() => ({ type: "image/png", stream: "file:///a.png" }), /^Share text/],
  ]) {
    await share(intent())
    expectText(reason)
    expect(draft()).toBe("Half a bill")
  }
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

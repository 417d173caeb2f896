import { defaultSettings } from "@/lib/settings"
import { outgrowsCodePage } from "@/lib/slip/compose"
import { slipSource } from "@/lib/slip/slip-source"
import { compose, elementsOf, print, run } from "@/tests/support/slips"

const BILL = "Tea 35.00\nTotal 35.00"

const lines = async (text, changes) => (await print(text, changes)).paper.lines
const headings = async (changes) =>
  (await lines("x", changes)).filter((line) => line !== "x")
const codeOf = (text, changes) =>
  slipSource(compose(text, changes).order)
    .document(0)
    .flat()
    .find(({ kind }) => kind === "qr")?.content

test("the number is the same on each copy, and the copy counts up", async () => {
  const changes = { defaultText: "#{no} {copy}/{copies}", nextSlipNumber: 41 }
  expect(await headings({ ...changes, copies: 2 })).toEqual([
    "#41 1/2",
    "#41 2/2",
  ])
})

test("other braces, and fields in the body, print as typed", async () => {
  const defaultText = "{No} {shop} { no } {{no}} $& {"
  expect(await lines("{no} {date} {amount}", { defaultText })).toEqual([
    "{No} {shop} { no } {1} $& {",
    "{no} {date} {amount}",
  ])
})

describe("{date}", () => {
  test.each([
    ["dd/MM/yyyy HH:mm", "03/03/2025", "14:05"],
    ["dd-MM-yyyy HH:mm a", "03-03-2025", "14:05"],
    ["MM-dd-yyyy hh:mm a", "03-03-2025", "02:05 PM"],
    ["MMM dd yyyy", "Mar 03 2025", "14:05"],
  ])("in %s leaves the time to {time}", async (dateFormat, date, time) => {
    const defaultText = "{date}\nat {time}"
    expect(await headings({ defaultText, dateFormat })).toEqual([
      date,
      `at ${time}`,
    ])
  })

  test("alone has the whole format, as the date line always has", async () => {
    const changes = {
      defaultText: "{date}",
      secondText: "{time}",
      dateEnabled: true,
    }
    expect(await headings(changes)).toEqual([
      "03/03/2025 14:05",
      "03/03/2025 14:05",
      "14:05",
    ])
  })

  test("with a month that the code page lacks brings the Strict hint", () => {
    const changes = { language: "ta", dateFormat: "MMM dd yyyy" }
    const hints = ["{date}", "{no}"].map((defaultText) => {
      const { order, setup } = compose("x", { ...changes, defaultText })
      return outgrowsCodePage(order, setup)
    })
    expect(hints).toEqual([true, false])
  })
})

describe("{amount}", () => {
  const secondText = "Thanks\r\n*Pay {amount} now*\r\nBye"

  test("is what is due, as the bill writes it", async () => {
    const bill = "Cake Rs 1,200\nTotal Rs 1,200\nAdvance Rs 100"
    expect((await lines(bill, { secondText })).slice(-3)).toEqual([
      "Thanks",
      "Pay Rs 1,100 now",
      "Bye",
    ])
  })

  test("takes its line away when nothing is due", async () => {
    expect(await headings({ secondText })).toEqual(["Thanks", "Bye"])
  })

  test("leaves no divider or large line behind", async () => {
    const { defaultTextLook } = defaultSettings(false)
    const look = { ...defaultTextLook, divider: true, largeFirstLine: true }
    const { paper } = await print("x", {
      defaultText: "Pay {amount}",
      defaultTextLook: look,
      secondText: "Pay {amount}\nBye",
      secondTextLook: { ...look, divider: false },
    })
    expect(paper.elements.map(({ text, scaleY }) => [text, scaleY])).toEqual([
      ["x", 1],
      ["Bye", 1],
    ])
  })

  test("is digits and a dot in a code, and empty with nothing due", () => {
    const secondTextQr = "https://pay.example/?a={amount}"
    const bill = "Bolo R$ 1.599,50\nTotal R$ 1.599,50"
    expect(codeOf(bill, { secondTextQr })).toBe(
      "https://pay.example/?a=1599.50",
    )
    expect(codeOf("x", { secondTextQr })).toBe("https://pay.example/?a=")
    expect(codeOf("x", { secondTextQr: "{amount}" })).toBeUndefined()
  })
})

describe("{copyname}", () => {
  const named = { defaultText: "[{copyname}]", copies: 3 }

  test.each([
    [{}, "[Customer copy]", "[Shop copy]"],
    [{ language: "pt" }, "[Via do cliente]", "[Via da loja]"],
    [{ copyNames: ["Guest", " Kitchen\n1 "] }, "[Guest]", "[Kitchen 1]"],
    [{ copyNames: [] }, "[]", "[]"],
  ])("with %j is %s, %s, and then empty", async (changes, first, second) => {
    expect(await headings({ ...named, ...changes })).toEqual([
      first,
      second,
      "[]",
    ])
  })

  test.each([
    "{no}",
    "$&",
    "*Shop*",
    "_a_ ~b~",
    "^Shop^",
    "^^Shop^^",
    "--cut--",
  ])("prints the name %s as text", async (name) => {
    const { paper } = await print("x", {
      defaultText: "{copyname}",
      copyNames: [name],
    })
    expect(elementsOf(paper, "text")[0]).toMatchObject({
      text: name,
      bold: false,
      scaleY: 1,
    })
  })

  test("takes the emphasis around it, and leaves no markers when empty", async () => {
    const { paper } = await print("x", {
      defaultText: "*{copyname}*",
      copyNames: ["A* B"],
      copies: 2,
    })
    expect(paper.elements.map(({ text, bold }) => [text, bold])).toEqual([
      ["A* B", true],
      ["x", false],
      ["x", false],
    ])
  })

  test("adds no parameter to a link", () => {
    const changes = {
      secondTextQr: "upi://pay?pa=a@b&tn={copyname}",
      copyNames: ["A&am=1"],
    }
    expect(codeOf("x", changes)).toBe("upi://pay?pa=a@b&tn=A%26am%3D1")
  })
})

test("a slip older than {amount} and {copyname} prints them as typed", async () => {
  const { order, setup } = compose(BILL, { defaultText: "{amount} {copyname}" })
  order.options.copyNames = null
  expect((await run({ order, setup })).paper.lines[0]).toBe(
    "{amount} {copyname}",
  )
})

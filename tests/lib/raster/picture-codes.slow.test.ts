import JsBarcode from "jsbarcode"
import jsQR from "jsqr"

import { defaultSettings } from "@/lib/settings"
import {
  codesOn,
  missingFrom,
  wordsOn,
} from "@/scripts/bench/documents/readers"
import { madeSample } from "@/scripts/bench/documents/samples"
import {
  dotsOf,
  draw,
  heading,
  sketched,
  stored,
} from "@/tests/lib/raster/sketches"
import { image, inkOf, loadKit, print, qr, rgbaOf } from "@/tests/support/slips"

const PAYMENT = "upi://pay?pa=shop@example&pn=Corner Store"

const scan = (dots) =>
  jsQR(rgbaOf(dots), dots.bytesPerRow * 8, dots.rows, {
    inversionAttempts: "dontInvert",
  })?.data

describe.each([384, 576])("a typed QR code on %i dots", (paperWidthDots) => {
  test.each(["Café São João", "Ñandú 5 €", "Чай 150", "合計 ¥500", "அரிசி 🙂"])(
    "%j reads back in zbar",
    async (content) => {
      const { dots } = await print(qr(content), { paperWidthDots })
      expect(codesOn(dots())).toEqual([content])
    },
  )
})

describe("a QR code in a picture scans", () => {
  const onCard = (side, padding) => (sketch) => {
    const [left, card] = [576 - side / 2, side + 2 * padding]
    sketch.fill([left - padding, 200 - padding, card, card], "#ffffff")
    sketch.qr(PAYMENT, left, 200, side)
  }

  test.each([
    ["alone on a dark page", "#121212", onCard(600, 60)],
    ["with a thin white edge", "#121212", onCard(850, 14)],
    ["when it is too fine for the paper", "#ffffff", onCard(200, 0)],
    ["white on purple", "#5f259f", (s) => s.qr(PAYMENT, 300, 200, 550, "#fff")],
    ["white on nothing", null, (s) => s.qr(PAYMENT, 300, 200, 250, "#fff")],
  ])("%s", async (_, background, paint) => {
    const dots = await dotsOf(await sketched(background, 1300, paint))
    expect([scan(dots), ...codesOn(dots)]).toEqual([PAYMENT, PAYMENT])
  })

  test("beside another of a different size", async () => {
    const file = await sketched("#121212", 900, (sketch) => {
      sketch.fill([40, 100, 1072, 700], "#ffffff", 30)
      sketch.qr(PAYMENT, 100, 170, 560)
      sketch.qr("https://example.com/menu", 790, 330, 220)
    })
    expect(codesOn(await dotsOf(file)).sort()).toEqual([
      "https://example.com/menu",
      PAYMENT,
    ])
  })

  test("enlarged, it covers none of the words beside it", async () => {
    const file = await sketched("#ffffff", 600, (sketch) => {
      sketch.qr(PAYMENT, 880, 100, 200)
      for (const [line, word] of ["Green", "Market", "Street"].entries())
        sketch.write(word, 60, 150 + 90 * line, { size: 60, colour: "#000" })
    })
    const dots = await dotsOf(file)
    expect(scan(dots)).toBe(PAYMENT)
    expect(missingFrom(wordsOn(dots), ["Green", "Market", "Street"])).toEqual(
      [],
    )
  })

  describe.each(["small", "medium", "full"])(
    "in a %s default text picture",
    (pictureSize) => {
      test.each([
        ["a screenshot", async () => stored("screen-qr.png")],
        ["a photo", async () => madeSample(await loadKit(), 5)],
      ])("from %s", async (_, load) => {
        const { file, codes } = await load()
        const { defaultTextLook } = defaultSettings(false)
        const { dots } = await print("Tea 15", {
          defaultTextPicture: image(file).imagePath,
          defaultTextLook: { ...defaultTextLook, pictureSize, align: "center" },
        })
        expect([scan(dots()), ...codesOn(dots())]).toEqual([...codes, ...codes])
      })
    },
  )
})

describe("a barcode in a picture", () => {
  const [PRODUCT, TICKET] = ["8901030895647", "TX48201937"]

  /** `module` is the thinnest bar's width in pixels. */
  function barcode(sketch, content, { module, top = 300, colour = "#000" }) {
    const made = {}
    const format = content === PRODUCT ? "EAN13" : "CODE128"
    JsBarcode(made, content, { format, flat: true })
    const modules = made.encodings.map(({ data }) => data).join("")
    for (const { index, 0: bar } of modules.matchAll(/1+/g))
      sketch.fill([150 + index * module, top, bar.length * module, 180], colour)
  }

  describe.each([PRODUCT, TICKET])("%s", (content) => {
    test.each([
      [1.3, "#ffffff", "#000000"],
      [1.5, "#ffffff", "#000000"],
      [1.4, "#121212", "#ffffff"],
    ])("scans with bars of %f dots on %s", async (dots, background, colour) => {
      const file = await sketched(background, 800, (sketch) => {
        sketch.write("VOUCHER", 576, 200, heading(colour))
        barcode(sketch, content, { module: 3 * dots, colour })
        sketch.write("Gate", 850, 420, { size: 70, colour })
      })
      const paper = await dotsOf(file)
      expect(codesOn(paper)).toEqual([content])
      // The word beside the bars stays whole, on the line above them.
      const alone = await sketched(background, 800, (sketch) =>
        sketch.write("Gate", 850, 420, { size: 70, colour }),
      )
      const beside = { left: 280, top: 48, bottom: inkOf(paper).bottom - 64 }
      const { bitmap } = await draw(alone, "document")
      expect(inkOf(paper, beside).dots).toBe(inkOf(bitmap).dots)
    })
  })

  test.each([
    ["above", 100],
    ["beside", 410],
    ["below", 750],
  ])("scans %s a QR code that is enlarged too", async (_, top) => {
    const file = await sketched("#ffffff", 1000, (sketch) => {
      barcode(sketch, PRODUCT, { module: 3.9, top })
      sketch.qr(PAYMENT, 800, 400, 200)
    })
    expect(codesOn(await dotsOf(file)).sort()).toEqual([PRODUCT, PAYMENT])
  })

  test("keeps its size if its bars are wide enough, and so does hatching", async () => {
    const hatch = (sketch) => {
      for (let left = 150; left < 1005; left += 15)
        sketch.fill([left + 9, 300, 6, 180], "#000")
    }
    for (const paint of [(s) => barcode(s, PRODUCT, { module: 9 }), hatch]) {
      const { bitmap } = await draw(
        await sketched("#fff", 800, paint),
        "document",
      )
      expect(inkOf(bitmap).right).toBe(1005 / 3)
    }
  })
})

import * as v from "valibot"

import { joinBytes } from "@/lib/bytes"
import { firstLooks } from "@/lib/default-text-settings"
import { bytesOf } from "@/lib/escpos/segment"
import { defaultSettings, settingsSchema } from "@/lib/settings"
import { outgrowsCodePage } from "@/lib/slip/compose"
import {
  compose,
  freshBuilder,
  image,
  latin,
  elementsOf,
  png,
  print,
  qr,
  run,
} from "@/tests/support/slips"

const look = (changes) => ({
  ...defaultSettings(false).defaultTextLook,
  ...changes,
})
const lines = async (text, changes) => (await print(text, changes)).paper.lines
const same = (one, other) => Buffer.from(one).equals(other)

const BODIES = {
  text: "Item 1",
  image: image(png(64, 8, (x) => x * 4)),
  qr: qr("Item 1"),
}

const cases = ["top", "bottom"].flatMap((position) =>
  Object.keys(BODIES).flatMap((kind) =>
    [false, true].flatMap((strict) =>
      [false, true].flatMap((date) =>
        [1, 3].map((copies) => ({ position, kind, strict, date, copies })),
      ),
    ),
  ),
)

test.each(cases)(
  "order: $position, $kind, strict $strict, date $date, $copies copies",
  async ({ position, kind, strict, date, copies }) => {
    const parts = [
      position === "top" && "Corner Store",
      date && "03/03/2025 14:05",
      BODIES[kind],
      position === "bottom" && "Corner Store",
    ].filter(Boolean)
    const alone = []
    for (const part of parts) {
      alone.push((await print(part, { strictMode: strict })).dots().bits)
    }
    const copy = joinBytes([...alone, new Uint8Array(2 * 30 * 48)])

    const { job, paper, dots } = await print(BODIES[kind], {
      defaultText: "Corner Store",
      defaultTextPosition: position,
      strictMode: strict,
      dateEnabled: date,
      copies,
      feedLines: 2,
      cutAtEnd: true,
    })
    expect(same(dots().bits, joinBytes(Array(copies).fill(copy)))).toBe(true)
    expect(elementsOf(paper, "text").map(({ text }) => text)).toEqual(
      Array(strict ? 0 : copies)
        .fill(parts.filter((part) => typeof part === "string"))
        .flat(),
    )
    const last = latin(bytesOf(job.slip(copies - 1)))
    expect(last.slice(0, 2) + last.slice(-5)).toBe("\x1b@\n\n\x1dV\x01")
    expect(paper.cuts).toHaveLength(copies)
    expect(paper.leftover).toBe(0)
  },
)

describe.each(["top", "bottom"])("at the %s", (defaultTextPosition) => {
  test.each([0, 1, 1000])("%i characters all print", async (length) => {
    const defaultText = "x".repeat(length)
    const all = await lines("Body", { defaultText, defaultTextPosition })
    expect(all).toHaveLength(1 + Math.ceil(length / 32))
    expect(defaultTextPosition === "top" ? all.pop() : all.shift()).toBe("Body")
    expect(all.join("")).toBe(defaultText)
  })

  test("a second text takes the other end, and rules face the body", async () => {
    const rule = "-".repeat(32)
    const all = await lines("Body", {
      defaultTextPosition,
      defaultText: "First",
      defaultTextLook: look({ divider: true }),
      secondText: "Second",
      secondTextLook: look({ divider: true }),
    })
    if (defaultTextPosition === "bottom") all.reverse()
    expect(all).toEqual(["First", rule, "Body", rule, "Second"])
  })
})

test.each(["defaultText", "secondText"])(
  "%s holds 1,000 code points, not 1,001",
  (key) => {
    const accepts = (length) =>
      v.is(settingsSchema, {
        ...defaultSettings(false),
        [key]: "🙂".repeat(length),
      })
    expect([accepts(1000), accepts(1001)]).toEqual([true, false])
  },
)

test.each([
  { defaultText: " \n\u200b", defaultTextLook: look({ divider: true }) },
  { defaultText: "A", secondText: "B", defaultTextEnabled: false },
])("%j adds no line", async (changes) => {
  expect(await lines("Body", changes)).toEqual(["Body"])
})

describe("looks", () => {
  const styles = async (changes) =>
    (await print("Body", changes)).paper.elements.map(
      ({ text, x, scaleX, scaleY, bold }) => [text, x, scaleX, scaleY, bold],
    )

  test("never reach the date, the body, the feed or the next copy", async () => {
    const loud = look({ size: "L", align: "right", bold: true })
    const changes = {
      defaultText: "Top",
      defaultTextLook: loud,
      secondText: "End",
      secondTextLook: loud,
      dateEnabled: true,
      copies: 2,
      feedLines: 1,
    }
    const copy = [
      ["Top", 312, 2, 2, true],
      ["03/03/2025 14:05", 0, 1, 1, false],
      ["Body", 0, 1, 1, false],
      ["End", 312, 2, 2, true],
    ]
    expect(await styles(changes)).toEqual([...copy, ...copy])
    expect((await print("Body", changes)).paper.rows).toBe(
      2 * (2 * 48 + 3 * 30),
    )
  })

  test("by default follow the print's alignment but not its size, as the date does", async () => {
    const changes = { fontSize: "L", align: "center", dateEnabled: true }
    expect(await styles({ ...changes, defaultText: "Shop" })).toEqual([
      ["Shop", 168, 1, 1, false],
      ["03/03/2025 14:05", 96, 1, 1, false],
      ["Body", 144, 2, 2, false],
    ])
  })

  test.each([
    ["S", [1, 2, false], [1, 1, false]],
    ["M", [2, 2, false], [1, 2, false]],
    ["L", [2, 2, true], [2, 2, false]],
  ])(
    "the first line with text stands out from size %s",
    async (size, first, rest) => {
      const defaultTextLook = look({ size, largeFirstLine: true })
      const all = await styles({ defaultText: "\nShop\nRoad", defaultTextLook })
      expect(all.slice(0, 2)).toEqual([
        ["Shop", 0, ...first],
        ["Road", 0, ...rest],
      ])
    },
  )

  test.each(["\ufeff\r\nShop\r\nRoad", "\u200b\rShop\rRoad", "Shop\u2028Road"])(
    "the first line of the pasted %j is found too",
    async (defaultText) => {
      const defaultTextLook = look({ largeFirstLine: true })
      const clean = await styles({ defaultText: "Shop\nRoad", defaultTextLook })
      expect(await styles({ defaultText, defaultTextLook })).toEqual(clean)
    },
  )
})

test("only a shop with no default text and no look of its own starts centred", () => {
  const starts = (changes) =>
    firstLooks({ ...defaultSettings(false), ...changes })
  expect(starts({}).defaultTextLook).toEqual(
    look({ align: "center", divider: true }),
  )
  expect([
    starts({ defaultText: "Shop" }),
    starts({ secondTextQr: "upi://pay" }),
    starts({ secondTextPicture: "logo.png" }),
    starts({ defaultTextLook: look({ bold: true }) }),
  ]).toEqual([null, null, null, null])
})

describe("a Tamil heading", () => {
  const heading = { defaultText: "முருகன் கடை\nCopy {copy}", copies: 10 }

  test("is drawn over a bill that stays printer text, with the hint", async () => {
    const { order, setup } = compose("Rice 450", { ...heading, copies: 1 })
    const { paper } = await run({ order, setup })
    expect(paper.elements[0]).toMatchObject({ kind: "raster", y: 0 })
    expect(paper.lines.filter(Boolean)).toEqual(["Copy 1", "Rice 450"])
    expect(outgrowsCodePage(order, setup)).toBe(true)
  })

  test("is drawn once for all copies and prints, until it changes", async () => {
    let drawLine
    const builder = await freshBuilder((rasterizer) => {
      drawLine = jest.fn(rasterizer.drawLine)
      return { ...rasterizer, drawLine }
    })
    await run(compose("Rice 450", heading), builder)
    await run(compose("Dal 120", heading), builder)
    expect(drawLine).toHaveBeenCalledTimes(1)
    await run(compose("Dal 120", { defaultText: "கடை" }), builder)
    expect(drawLine).toHaveBeenCalledTimes(2)
  })
})

test("a reprint is the same slip, whatever the settings have become", async () => {
  const first = compose("x", { defaultText: "Old {no}", dateEnabled: true })
  const order = JSON.parse(JSON.stringify(first.order))
  const { setup } = compose("y", { defaultText: "New", nextSlipNumber: 9 })
  expect((await run({ order, setup })).bytes).toEqual((await run(first)).bytes)
})

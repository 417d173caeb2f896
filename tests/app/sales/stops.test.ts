import {
  bill,
  billLines,
  drawerOpenings,
  linesOn,
} from "@/tests/support/printer-rig-slips"
import { openShop } from "@/tests/support/shop"

const NUMBERED = {
  defaultText: "No {no} {copy}/{copies}",
  numberEachCopy: true,
}
/** The heading, ten lines and the feed. */
const COPY_ROWS = 15 * 30

const headingsOn = (printer) =>
  linesOn(printer).filter((line) => line.startsWith("No "))
const headings = (from: number, to: number, copies = 10) =>
  Array.from(
    { length: to - from + 1 },
    (_, at) => `No ${from + at} ${from + at}/${copies}`,
  )

/** Runs out of paper three lines into this copy, and gets a new roll. */
async function stopIn(shop, copy: number, tap: () => Promise<void>) {
  shop.printer.endPaperAfterRows((copy - 1) * COPY_ROWS + 100)
  await tap()
  shop.printer.setPaperOut(false)
  await shop.wait(3000)
  shop.printer.tearOff()
}

async function stoppedInFourthOfTen(hasDrawer = false) {
  const shop = await openShop({
    settings: { ...NUMBERED, copies: 10 },
    hasDrawer,
  })
  await stopIn(shop, 4, () => shop.print(bill(10)))
  return shop
}

test("a stop names the slip in doubt, and offers the rest and Reprint", async () => {
  const shop = await stoppedInFourthOfTen()
  expect(shop.sheet()).toMatchObject({
    title: "The printer is out of paper",
    lines: [
      "Item 1",
      "Copies sent: 3 of 10.",
      "When the printer is ready and has stopped:",
      expect.stringMatching(/^Copy 4 of 10 \(No\. 4\) .*incomplete/),
    ],
    offers: expect.arrayContaining([
      "Print the remaining 7 copies",
      "Reprint, 10 copies",
    ]),
  })
  await shop.choose("remaining 7")
  expect(headingsOn(shop.printer)).toEqual(headings(4, 10))
  expect(shop.toast()).toBe("Printed 7 copies")
  expect(await shop.entries()).toMatchObject([
    { status: "failed", error: "paperOut", copiesSent: 3 },
    { status: "sent", error: null, copiesSent: 7, isConfirmed: true },
  ])
  expect(shop.storedSales()).toEqual([])
})

test("a copy that was thrown away is printed again, though the printer finished it later", async () => {
  const shop = await openShop({
    settings: { ...NUMBERED, copies: 3 },
    traits: { atRollChange: "keeps" },
  })
  const { printer } = shop
  printer.onPiece = () => {
    if (linesOn(printer).length !== 31) return
    printer.onPiece = undefined
    printer.setCoverOpen(true)
  }
  await shop.print(bill(10))
  printer.setCoverOpen(false)
  await shop.wait(3000)
  printer.tearOff()
  await shop.choose("Print the remaining 1 copy")
  expect(linesOn(printer)).toEqual(["No 3 3/3", ...billLines(10)])
  expect(shop.toast()).toBe("Printed 1 copy")
})

test("after Reprint of the whole sale, no entry offers a rest, also after a restart", async () => {
  const shop = await stoppedInFourthOfTen()
  await shop.choose("Reprint")
  expect(headingsOn(shop.printer)).toEqual(headings(1, 10))
  expect((await shop.open(0)).offers).toEqual(["Reprint, 10 copies"])
  await shop.restart()
  expect(await shop.open(0)).toMatchObject({
    offers: ["Reprint, 10 copies"],
    notes: [],
  })
})

test("a Reprint that never starts leaves the rest and the slip in doubt as they were", async () => {
  const shop = await stoppedInFourthOfTen()
  shop.printer.setPaperOut(true)
  await shop.choose("Reprint")
  expect(shop.sheet().offers).toContain("Print the remaining 7 copies")
  expect(shop.sheet().lines.at(-1)).toMatch(/^Copy 4 of 10/)
})

test("a second stop names the slip by its place in the sale, in every entry", async () => {
  const shop = await stoppedInFourthOfTen()
  shop.printer.onWrite = (bytes) => {
    if (Buffer.from(bytes).includes("5/10")) shop.printer.endPaperAfterRows(100)
  }
  await shop.choose("remaining 7")
  const notes = [
    "Copies sent: 4 of 10.",
    "When the printer is ready and has stopped:",
    expect.stringMatching(/^Copy 5 of 10 \(No\. 5\)/),
  ]
  expect(shop.sheet().lines.slice(1)).toEqual(notes)
  for (const index of [0, 1]) {
    expect((await shop.open(index)).notes).toEqual(notes)
    expect((await shop.open(index)).offers[0]).toBe(
      "Print the remaining 6 copies",
    )
  }
})

describe("Print on a draft whose sale is unfinished", () => {
  test.each([false, true])(
    "after no paper at all, prints the same numbers and opens the drawer once (restart: %s)",
    async (restarts) => {
      const shop = await openShop({
        settings: { ...NUMBERED, copies: 10 },
        hasDrawer: true,
      })
      shop.printer.setPaperOut(true)
      await shop.print("Voucher")
      shop.closeSheet()
      shop.printer.setPaperOut(false)
      if (restarts) await shop.restart()
      await shop.connect()
      await shop.print("Voucher")
      expect(headingsOn(shop.printer)).toEqual(headings(1, 10))

      await shop.choose("Reprint", (await shop.open(0)).options)
      expect(drawerOpenings(shop.printer)).toBe(1)
      await shop.print("Voucher")
      expect(headingsOn(shop.printer)[20]).toBe("No 11 1/10")
    },
  )

  test("offers the rest with its numbers, also after another sale", async () => {
    const shop = await stoppedInFourthOfTen()
    shop.closeSheet()
    await shop.print("Tea")
    shop.printer.tearOff()
    await shop.print(bill(10))
    expect(shop.sheet().title).toBe("This print is not finished")
    expect(linesOn(shop.printer)).toEqual([])
    await shop.choose("^Print the remaining 7 copies")
    expect(headingsOn(shop.printer)).toEqual(headings(4, 10))
  })

  test("can start a new sale instead, and then asks no more", async () => {
    const shop = await stoppedInFourthOfTen()
    shop.closeSheet()
    await shop.print(bill(10))
    await shop.choose("Print as new, 10 copies")
    await shop.restart()
    await shop.connect()
    await shop.print(bill(10))
    expect(
      headingsOn(shop.printer).filter((line) => line.endsWith(" 1/10")),
    ).toEqual(["No 11 1/10", "No 21 1/10"])
    expect((await shop.open(0)).offers[0]).toBe("Print the remaining 7 copies")
  })

  test("asks before it uses a number that is no longer the next", async () => {
    const shop = await openShop({ settings: NUMBERED })
    shop.printer.setPaperOut(true)
    await shop.print("Token")
    shop.closeSheet()
    shop.printer.setPaperOut(false)
    await shop.print("Tea")
    await shop.print("Token")
    expect(shop.sheet().offers).toEqual([
      "Print the remaining 1 copy",
      "Print as new, 1 copy · No. 3",
    ])
  })
})

describe("a closed app", () => {
  async function killedInThirdOfFive() {
    const shop = await openShop({
      settings: { ...NUMBERED, copies: 5 },
      hasDrawer: true,
    })
    void shop.tapPrint(bill(10))
    await shop.until(() => linesOn(shop.printer).length > 24)
    await shop.restart()
    await shop.wait(3000)
    return shop
  }

  test("asks at the next launch about the slip in doubt, and sends nothing", async () => {
    const shop = await killedInThirdOfFive()
    expect(shop.sheet()).toMatchObject({
      title: "The app was closed while printing",
      lines: [
        "Item 1",
        "Copies sent: 2 of 5.",
        "When the printer is ready and has stopped:",
        "Copy 3 of 5 (No. 3) may be incomplete: throw it away unless it is whole.",
      ],
    })
    expect(await shop.entries()).toMatchObject([
      { status: "failed", error: "interrupted", copiesSent: 2 },
    ])
    await shop.restart()
    expect(shop.sheet()).toBeUndefined()
    expect(headingsOn(shop.printer)).toEqual(headings(1, 3, 5))
  })

  test("counts the slip if the user says that it is whole", async () => {
    const shop = await killedInThirdOfFive()
    await shop.connect()
    await shop.choose("Copy 3 of 5 is whole, Print the remaining 2 copies")
    expect(headingsOn(shop.printer)).toEqual(headings(1, 5, 5))
    expect(drawerOpenings(shop.printer)).toBe(1)
    expect(await shop.entries()).toMatchObject([
      { copiesSent: 3 },
      { copiesSent: 2 },
    ])
  })

  test("finds each slip stored as in doubt before its first byte leaves", async () => {
    const shop = await openShop({ settings: { copies: 3 } })
    const doubts = []
    shop.printer.onWrite = (bytes) => {
      if (Buffer.from(bytes).includes("Tea"))
        doubts.push(shop.storedSales()[0].doubts)
    }
    await shop.print("Tea")
    expect(doubts).toEqual(
      [0, 1, 2].map((place) => [{ place, state: "unsure" }]),
    )
  })
})

describe("a stop in the last blank feed", () => {
  async function stopped(hasDrawer: boolean) {
    const shop = await openShop({ settings: { feedLines: 10 }, hasDrawer })
    shop.printer.endPaperAfterRows(18 * 30)
    await shop.print(bill(10))
    expect(await shop.entries()).toMatchObject([
      { status: "sent", copiesSent: 1 },
    ])
    return shop
  }

  test("leaves the bill printed", async () => {
    const shop = await stopped(false)
    expect([shop.sheet(), shop.toast()]).toEqual([undefined, "Printed 1 copy"])
  })

  test("offers the after-job commands alone, once", async () => {
    const shop = await stopped(true)
    shop.printer.setPaperOut(false)
    await shop.choose("Send the after-job commands")
    expect([
      linesOn(shop.printer).length,
      drawerOpenings(shop.printer),
    ]).toEqual([10, 1])
    expect((await shop.open(0)).offers).toEqual(["Reprint, 1 copy"])
    expect(await shop.entries()).toHaveLength(1)
  })
})

test("a printer that answers nothing confirms nothing", async () => {
  const shop = await openShop({ traits: { model: "silent" } })
  await shop.print("Tea")
  expect(await shop.entries()).toMatchObject([
    { status: "sent", isConfirmed: false },
  ])
})

import { load, phone } from "@/tests/support/phone"
import { bill, linesOn, photo } from "@/tests/support/printer-rig-slips"
import { openShop } from "@/tests/support/shop"
import { storedValue } from "@/tests/support/stored-data"

const NUMBERED = { defaultText: "No {no}", nextSlipNumber: 7 }
const numbersOn = (printer) =>
  linesOn(printer).flatMap((line) => line.match(/^No (\d+)$/)?.[1] ?? [])

describe("the slip number", () => {
  test("is the same on all copies and on a reprint", async () => {
    const shop = await openShop({ settings: { ...NUMBERED, copies: 2 } })
    await shop.print("A")
    await shop.choose("Reprint", (await shop.open(0)).options)
    await shop.print("B")
    expect(numbersOn(shop.printer).join()).toBe("7,7,7,7,8,8")
  })

  test("stops the print if it cannot be stored, and is then given for life", async () => {
    const shop = await openShop({ settings: NUMBERED })
    phone.faults.add("values.write")
    await shop.print("A")
    expect(await shop.entries()).toMatchObject([{ error: "storage" }])
    expect(linesOn(shop.printer)).toEqual([])

    phone.faults.clear()
    const { options } = await shop.open(0)
    await shop.choose("Reprint", options)
    await shop.choose("Reprint", options)
    await shop.restart()
    await shop.connect()
    await shop.choose("Reprint", (await shop.open(0)).options)
    expect(numbersOn(shop.printer).join()).toBe("7,7,7")
  })

  test("is never given out twice, wherever the app is killed", async () => {
    const shop = await openShop({ settings: NUMBERED })
    for (const ms of [0, 3, 7, 12, 60, 100, 400, 1000, 2000, 3000]) {
      void shop.tapPrint(`Killed after ${ms}`)
      await shop.wait(ms)
      await shop.restart()
      await shop.connect()
    }
    const numbers = numbersOn(shop.printer)
    const stored = (await shop.entries()).map(({ options }) =>
      String(options.number),
    )
    expect(numbers.length).toBeGreaterThan(2)
    expect(numbers).toEqual([...new Set(numbers)])
    expect(stored).toEqual(expect.arrayContaining(numbers))
  })

  test("is found again past a batch, for settings that were lost", async () => {
    const shop = await openShop({
      settings: { ...NUMBERED, copies: 2, numberEachCopy: true },
    })
    await shop.print("A\n--cut--\nB")
    const { counterPastHistory } = load("@/services/storage/slip-numbers")
    expect(await shop.run(counterPastHistory())).toMatchObject({
      nextSlipNumber: 11,
    })
  })
})

test("a refused slip has its entry, and sends nothing", async () => {
  const shop = await openShop()
  await shop.print(photo(4001))
  expect(await shop.entries()).toMatchObject([{ error: "imageTooLong" }])
  expect(shop.toast()).toBe("Image too long to print")
  expect(shop.printer.received()).toHaveLength(0)
})

describe("when History takes no more writes during a job of 3 copies", () => {
  async function printed(faults: string[], paperRows = Infinity) {
    const shop = await openShop({ settings: { copies: 3 } })
    if (paperRows < Infinity) shop.printer.endPaperAfterRows(paperRows)
    const job = shop.tapPrint(bill(10))
    await shop.until(() => linesOn(shop.printer).length > 0)
    for (const fault of faults) phone.faults.add(fault)
    await shop.settle(job)
    expect(shop.storedSales()).toMatchObject([{ left: [0, 1, 2] }])
    return shop
  }

  test("the job goes on, and History is put right once it can be", async () => {
    const shop = await printed(["database.write", "values.write"])
    expect(linesOn(shop.printer)).toHaveLength(30)
    expect((await shop.open(0)).offers).toEqual(["Reprint, 3 copies"])
    phone.faults.clear()
    await shop.run(load("@/store/sales").saleLog.retry())
    expect(
      phone.database.rows("SELECT status, copiesSent FROM history"),
    ).toEqual([{ status: "sent", copiesSent: 3 }])
    expect(shop.storedSales()).toEqual([])
    expect(storedValue("unsavedSales")).toEqual({ outcomes: {}, sales: {} })
  })

  test("a restart still knows that it finished", async () => {
    const shop = await printed(["database.write"])
    await shop.restart()
    expect(shop.sheet()).toBeUndefined()
    expect(await shop.open(0)).toMatchObject({
      entry: { status: "sent" },
      offers: ["Reprint, 3 copies"],
    })
  })

  test("a restart still knows where it stopped", async () => {
    const shop = await printed(["database.write"], 2 * 420 + 100)
    await shop.restart()
    expect((await shop.open(0)).offers[0]).toBe("Print the remaining 1 copy")
  })
})

describe("a sale's record", () => {
  const sales = () => load("@/store/sales")

  async function stoppedTwice() {
    const shop = await openShop({ settings: { copies: 3 } })
    shop.printer.endPaperAfterRows(520)
    await shop.print(bill(10))
    await shop.choose("remaining 2")
    shop.closeSheet()
    shop.printer.setPaperOut(false)
    return shop
  }

  test("goes with its last entry, and comes back with Undo", async () => {
    const shop = await stoppedTwice()
    const [first, second] = await shop.entries()
    const before = shop.storedSales()
    await shop.run(sales().deleteEntry(first))
    expect(shop.storedSales()).toMatchObject([{ left: [1, 2] }])
    const { undo } = await shop.run(sales().deleteEntry(second))
    expect(shop.storedSales()).toEqual([])
    await shop.run(undo())
    expect(shop.storedSales()).toEqual(before)
    await shop.print(bill(10))
    expect(shop.sheet().offers[0]).toBe("Print the remaining 2 copies")
  })

  test.each([
    ["Clear all", () => sales().clearHistory()],
    ["Clear all data", () => load("@/store/erase").eraseAllData()],
  ])("goes with %s, and Print then offers nothing old", async (_, clear) => {
    const shop = await stoppedTwice()
    await shop.run(clear())
    expect(shop.storedSales()).toEqual([])
    await shop.connect()
    await shop.print(bill(10))
    expect([shop.sheet(), shop.toast()]).toEqual([
      undefined,
      expect.stringMatching(/^Printed/),
    ])
  })

  test("that is damaged costs only the offer of its rest", async () => {
    const shop = await stoppedTwice()
    phone.database.rows(`UPDATE sales SET record = '{"left":[1,'`)
    await shop.restart()
    expect((await shop.open(0)).offers).toEqual(["Reprint, 3 copies"])
  })
})

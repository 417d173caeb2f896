import { load } from "@/tests/support/phone"
import {
  bill,
  linesOn,
  paperOf,
  photo,
  text,
} from "@/tests/support/printer-rig-slips"
import { openShop } from "@/tests/support/shop"

/** A shop whose printer is a second into a long job. */
async function busy(settings = {}, content = bill(30)) {
  const shop = await openShop({ settings })
  const job = shop.tapPrint(content)
  await shop.wait(1000)
  return { ...shop, job }
}

describe("Print during a job", () => {
  test("waits its turn, and each result names a slip that is no longer the draft", async () => {
    const shop = await busy({}, text("*Ravi*\n" + "Tea\n".repeat(30)))
    const next = shop.tapPrint("Meena")
    await shop.run(shop.job)
    expect(shop.toast()).toBe("Printed 1 copy: Ravi")
    await shop.settle(next)
    expect(shop.toast()).toBe("Printed 1 copy")
    expect(linesOn(shop.printer).at(-1)).toBe("Meena")
  })

  test("has its entry and number from the tap, and its time from its turn", async () => {
    const shop = await busy(
      { defaultText: "No {no} {time}", copies: 10 },
      bill(100),
    )
    await shop.change({ copies: 1 })
    const next = shop.tapPrint("B")
    await shop.wait(100)
    expect((await shop.entries())[1].options).toMatchObject({
      number: 2,
      time: "14:05",
    })
    await shop.settle(next)
    expect(linesOn(shop.printer).slice(-2)).toEqual(["No 2 14:06", "B"])
    expect((await shop.entries())[1].options.time).toBe("14:06")
  })

  test("asks before it prints the same draft a second time", async () => {
    const shop = await busy()
    await shop.run(shop.tapPrint(bill(30)))
    expect(shop.sheet().title).toBe("This is already printing")
    expect(await shop.entries()).toHaveLength(1)
    await shop.choose("Print as new")
    expect(linesOn(shop.printer)).toHaveLength(60)
  })

  test("can be cancelled while it waits, which spares the others", async () => {
    const shop = await busy()
    const taps = Promise.all([shop.tapPrint("B"), shop.tapPrint("C")])
    await shop.wait(100)
    load("@/store/printing").cancelWaiting(shop.activity().waiting[0].id)
    await shop.wait(100)
    expect(shop.toast()).toBe("Printing cancelled: B")
    await shop.settle(taps)
    expect(linesOn(shop.printer).slice(30)).toEqual(["C"])
    const errors = Object.fromEntries(
      (await shop.entries()).map((it) => [it.content[0], it.error]),
    )
    expect(errors).toEqual({ I: null, B: "cancelled", C: null })
  })
})

describe("Cancel", () => {
  test("inside a slip names it, and offers the rest", async () => {
    const shop = await busy({ copies: 2 }, photo(1000))
    shop.cancel()
    await shop.settle(shop.job)
    expect(shop.sheet()).toEqual({
      title: "Printing cancelled",
      lines: [
        "Image",
        "Copies sent: 0 of 2.",
        "When the printer is ready and has stopped:",
        "Copy 1 of 2 is incomplete: throw away every piece of it.",
      ],
      offers: ["Reprint, 2 copies"],
    })
  })

  test("before the first byte sends nothing, and spares the next job", async () => {
    const shop = await openShop()
    const taps = Promise.all([shop.tapPrint("A"), shop.tapPrint("B")])
    await shop.wait(1)
    shop.cancel()
    await shop.settle(taps)
    expect([linesOn(shop.printer), shop.sheet()]).toEqual([["B"], undefined])
  })

  test("works after Print anyway", async () => {
    const shop = await openShop({ settings: { copies: 10 } })
    shop.printer.statusBits = 0x20
    await shop.print(bill(10))
    const job = shop.take("Print anyway")
    await shop.wait(500)
    const tappedAt = shop.clock.now()
    shop.cancel()
    await shop.run(job)
    expect(shop.clock.now() - tappedAt).toBeLessThan(3000)
    expect(shop.sheet().title).toBe("Printing cancelled")
  })
})

test("a pause for a hot head shows its reason, and Cancel ends it at once", async () => {
  const shop = await busy({ copies: 3 })
  shop.printer.overheat(20000)
  await shop.until(() => shop.activity().progress.pause)
  expect(shop.activity().progress.pause).toBe("tooHot")
  shop.cancel()
  await shop.wait(500)
  expect(shop.sheet().title).toBe("Printing cancelled")
  expect(shop.sheet().lines).toContain(
    "When the printer is ready and has stopped:",
  )
})

describe("Wait between copies", () => {
  async function waiting() {
    const shop = await busy({ waitBetweenCopies: true }, text("A\n--cut--\nB"))
    await shop.until(() => shop.activity().progress.waitsForTap)
    return shop
  }

  test("asks for a tap between the slips of a batch, and not after the last", async () => {
    const shop = await waiting()
    await shop.wait(60000)
    expect(paperOf(shop.printer).lines).toEqual(["A", "", "", "", ""])
    shop.proceed()
    await shop.settle(shop.job)
    expect(shop.toast()).toBe("Printed 2 slips")
  })

  test.each([
    ["Printing cancelled", (shop) => shop.cancel()],
    ["Printer disconnected", (shop) => shop.printer.drop()],
    [
      "The printer's cover is open",
      (shop) => [shop.printer.setCoverOpen(true), shop.proceed()],
    ],
  ])("can end in “%s”, with no slip in doubt", async (title, act) => {
    const shop = await waiting()
    act(shop)
    await shop.settle(shop.job)
    expect(shop.sheet()).toEqual({
      title,
      lines: ["A", "Slips sent: 1 of 2."],
      offers: expect.arrayContaining(["Print the remaining 1 slip"]),
    })
  })
})

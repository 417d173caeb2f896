import { composeSetup } from "@/lib/commands/attached"
import { withNumber } from "@/lib/slip/compose"
import { slipSource } from "@/lib/slip/slip-source"
import { connectedRig, type Rig } from "@/tests/support/printer-rig"
import { bill, linesOn, text } from "@/tests/support/printer-rig-slips"

describe("the slip number", () => {
  const numbered = () =>
    connectedRig({
      settings: { defaultText: "No {no}", nextSlipNumber: 7 },
    })
  const numbersOn = ({ printer }: Rig) =>
    linesOn(printer).flatMap((line) => line.match(/^No (\d+)$/)?.[1] ?? [])

  test("is the same on all copies and on a reprint", async () => {
    const rig = await numbered()
    await rig.reprint(await rig.print(text("A"), { copies: 2 }))
    await rig.print(text("B"))
    expect(numbersOn(rig).join()).toBe("7,7,7,7,8")
  })

  test("is kept for the rest of a dropped job", async () => {
    const rig = await numbered()
    rig.printer.onPiece = ({ rows }) => {
      if (rows === 0) return
      rig.printer.onPiece = undefined
      rig.printer.drop()
    }
    const entry = await rig.print(text("A"), { copies: 1 })
    await rig.connect()
    await rig.print(text("B"))
    await rig.printRest(entry)
    expect(numbersOn(rig).join()).toBe("7,8,7")
  })

  test("is spent by a job cancelled halfway", async () => {
    const rig = await numbered()
    rig.atWrite(2, rig.app.tracker.cancel)
    await rig.print(bill(60))
    await rig.print(text("B"))
    expect(numbersOn(rig).join()).toBe("7,8")
  })

  test("is kept by a slip that was refused", async () => {
    const rig = await numbered()
    rig.printer.setPaperOut(true)
    const refused = await rig.print(text("A"))
    rig.printer.setPaperOut(false)
    await rig.print(text("B"))
    await rig.reprint(refused)
    await rig.reprint(refused)
    expect(numbersOn(rig).join()).toBe("8,7,7")
  })

  test("is given for life to an entry that was stored without one", async () => {
    const rig = await numbered()
    rig.disk.faults.numbers = "fails"
    await rig.print(text("A"))
    rig.disk.faults = {}
    await rig.reprint(rig.entries()[0])
    await rig.reprint(rig.entries()[0])
    expect(numbersOn(rig).join()).toBe("7,7")
  })

  test("is the same from whichever attempt that had none it is reprinted", async () => {
    const rig = await numbered()
    rig.disk.faults.numbers = "fails"
    const first = await rig.print(text("A"))
    const second = await rig.reprint(first)
    rig.disk.faults = { history: "fails" }
    expect(await rig.reprint(first)).toMatchObject({ error: "storage" })
    rig.disk.faults = {}
    await rig.reprint(first)
    await rig.reprint(first)
    rig.restart()
    await rig.connect()
    await rig.reprint(rig.disk.entries.get(second.id))
    expect(numbersOn(rig).join()).toBe("7,7,7")
  })

  test("is not spent by a test print, which has no entry", async () => {
    const rig = await numbered()
    const slip = withNumber(rig.slip(text("A")), 7)
    const setup = composeSetup(rig.disk.settings, [])
    await rig.run(
      rig.app.spooler.printTest(() => ({ source: slipSource(slip), setup })),
    )
    expect(rig.entries()).toEqual([])
    await rig.print(text("B"))
    expect(numbersOn(rig).join()).toBe("7,7")
  })

  test("is never given out twice, wherever the app is killed", async () => {
    const rig = await numbered()
    for (let ms = 0; ms < 1000; ms += ms < 20 ? 1 : 40) {
      void rig.start(text("A"))
      await rig.wait(ms)
      rig.restart()
      await rig.connect()
    }
    const numbers = numbersOn(rig)
    const stored = rig.entries().map(({ options }) => String(options.number))
    expect(numbers.length).toBeGreaterThan(5)
    expect(numbers).toEqual([...new Set(numbers)])
    expect(stored).toEqual(expect.arrayContaining(numbers))
  })

  test.each(["fails", "hangs"] as const)(
    "stops the print if storing it %s",
    async (fault) => {
      const rig = await numbered()
      rig.disk.faults.numbers = fault
      expect(await rig.print(text("A"))).toMatchObject({ error: "storage" })
      expect(linesOn(rig.printer)).toEqual([])
    },
  )
})

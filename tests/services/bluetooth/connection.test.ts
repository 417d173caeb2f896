import {
  connectedRig,
  createRig,
  deviceOf,
  type RigOptions,
} from "@/tests/support/printer-rig"
import {
  linesOn,
  paperOf,
  photo,
  rasterRowsOn,
  text,
} from "@/tests/support/printer-rig-slips"

/** Just launched, with the auto-connect under way. */
function launched(options?: RigOptions) {
  const rig = createRig(options)
  rig.disk.lastPrinter = deviceOf(rig.printer)
  void rig.wake()
  return rig
}

describe("auto-connect", () => {
  test.each([30, 34])(
    "acceptance check 3: a relaunch connects within 8 s, on API %i",
    async (apiLevel) => {
      const rig = await connectedRig({ apiLevel, printer: { connectMs: 3000 } })
      rig.restart()
      void rig.wake()
      expect(rig.chip()).toBe("connecting")
      await rig.wait(8000)
      expect(rig.chip()).toBe("Printer 1")
    },
  )

  test("gives up at 8 s, and does not try again", async () => {
    const rig = launched({ printer: { connectMs: 6000 } })
    rig.printer.setPower(false)
    await rig.wait(7999)
    expect(rig.chip()).toBe("connecting")
    await rig.wait(1)
    expect(rig.chip()).toBe("disconnected")
    await rig.wait(5000)
    rig.printer.setPower(true)
    await rig.wait(60000)
    expect(rig.bluetooth.sockets()).toEqual([])
  })

  test("a printer that answers after 9 s is adopted, and prints", async () => {
    const rig = launched({ printer: { connectMs: 9000 } })
    await rig.wait(8500)
    expect([rig.chip(), rig.bluetooth.sockets()]).toEqual(["disconnected", []])
    await rig.wait(1000)
    expect(rig.chip()).toBe("Printer 1")
    await rig.print(text("Late"))
    expect(linesOn(rig.printer)).toEqual(["Late"])
  })

  test("a late success is closed if another printer was picked", async () => {
    const rig = launched({ printer: { connectMs: 9000 } })
    const other = rig.bluetooth.addPrinter({ model: "good" })
    await rig.wait(1000)
    expect(await rig.connect(other)).toBe("connected")
    await rig.wait(10000)
    expect(rig.chip()).toBe("Printer 2")
    expect(rig.bluetooth.sockets()).toEqual([other.address])
    expect(rig.disk.lastPrinter).toEqual(deviceOf(other))
  })

  test("a late success is closed after Disconnect", async () => {
    const rig = launched({ printer: { connectMs: 9000 } })
    await rig.run(rig.app.queue.release())
    await rig.wait(10000)
    expect([rig.chip(), rig.bluetooth.sockets()]).toEqual(["disconnected", []])
  })

  test("a tap during the attempt joins it, and gives it time to pair", async () => {
    const rig = launched({ printer: { connectMs: 30000 } })
    await rig.wait(1000)
    expect(await rig.run(rig.pick())).toBe("connected")
    expect(rig.clock.now()).toBe(30000)
  })

  test("Print during the attempt waits for it", async () => {
    const rig = launched({ printer: { connectMs: 5000 } })
    const isReady = rig.app.queue.isReady()
    expect(await rig.print(text("Early"))).toMatchObject({ status: "sent" })
    expect(await isReady).toBe(true)
    expect(linesOn(rig.printer)).toEqual(["Early"])
  })

  test("a print whose attempt fails is not sent by a late success", async () => {
    const rig = launched({ printer: { connectMs: 9000 } })
    const entry = await rig.print(text("Early"))
    await rig.wait(5000)
    expect(entry.error).toBe("disconnected")
    expect(linesOn(rig.printer)).toEqual([])
  })

  test("with the permission withdrawn, it fails without a prompt", async () => {
    const rig = await connectedRig()
    rig.bluetooth.setPermitted(false)
    rig.restart()
    void rig.wake()
    expect(await rig.run(rig.app.queue.isReady())).toBe(false)
    expect(rig.bluetooth.prompts).toEqual([])
  })
})

describe("picking", () => {
  test("a printer that takes only an insecure socket prints", async () => {
    const rig = await connectedRig({ printer: { insecureOnly: true } })
    await rig.print(text("Clone"))
    expect(linesOn(rig.printer)).toEqual(["Clone"])
  })

  test("a printer that is off fails, and is not saved as the last one", async () => {
    const rig = createRig()
    rig.printer.setPower(false)
    expect(await rig.connect()).toBe("failed")
    expect(rig.disk.lastPrinter).toBeNull()
  })

  test("a printer that is off gives way to the one that worked", async () => {
    const rig = await connectedRig()
    const off = rig.bluetooth.addPrinter({ model: "good" })
    off.setPower(false)
    expect(await rig.connect(off)).toBe("failed")
    expect(rig.chip()).toBe("Printer 1")
    await rig.print(text("Back"))
    expect(linesOn(rig.printer)).toEqual(["Back"])
  })

  test("of two quick taps, the second wins", async () => {
    const rig = createRig()
    const other = rig.bluetooth.addPrinter({ connectMs: 100 })
    const first = rig.pick()
    await rig.wait(5)
    expect(await rig.run(Promise.all([first, rig.pick(other)]))).toEqual([
      "replaced",
      "connected",
    ])
    expect(rig.bluetooth.sockets()).toEqual([other.address])
  })

  test("switching lets the job finish, and sends the next to the new printer", async () => {
    const rig = await connectedRig()
    const other = rig.bluetooth.addPrinter({ model: "good" })
    await rig.run(
      Promise.all([
        rig.start(photo(200)),
        rig.pick(other),
        rig.start(text("B")),
      ]),
    )
    expect([rasterRowsOn(rig.printer), linesOn(rig.printer)]).toEqual([200, []])
    expect(linesOn(other)).toEqual(["B"])
    expect(rig.bluetooth.sockets()).toEqual([other.address])
  })

  test("Disconnect waits for the paper, and leaves nothing behind", async () => {
    const rig = await connectedRig()
    void rig.start(text("Last"))
    await rig.run(rig.app.queue.release())
    expect(paperOf(rig.printer).lines).toEqual(["Last", "", "", "", ""])
    await rig.wait(10)
    expect([rig.chip(), rig.bluetooth.sockets()]).toEqual(["disconnected", []])
    expect(rig.bluetooth.listenerCount() + rig.app.timerCount()).toBe(0)
  })
})

describe("losing the link", () => {
  test("headphones that disconnect during a job change nothing", async () => {
    const rig = await connectedRig()
    rig.atWrite(3, rig.bluetooth.disconnectOther)
    expect(await rig.print(photo(200))).toMatchObject({ status: "sent" })
    expect([rig.chip(), rasterRowsOn(rig.printer)]).toEqual(["Printer 1", 200])
  })

  test("Bluetooth turned off fails the job, and turning it on resends nothing", async () => {
    const rig = await connectedRig()
    rig.atWrite(3, () => rig.bluetooth.setRadio(false))
    expect(await rig.print(photo(200))).toMatchObject({ error: "disconnected" })
    expect(await rig.connect()).toBe("failed")
    rig.bluetooth.setRadio(true)
    expect(await rig.connect()).toBe("connected")
    expect(rasterRowsOn(rig.printer)).toBeLessThanOrEqual(48)
  })

  test("a drop in the background is heard, and the return reconnects", async () => {
    const rig = await connectedRig()
    rig.bluetooth.pause()
    rig.printer.drop()
    expect(rig.chip()).toBe("disconnected")
    rig.bluetooth.resume()
    await rig.run(rig.wake())
    await rig.idle()
    expect(rig.chip()).toBe("Printer 1")
  })

  test("a socket that breaks before the app hears that it opened", async () => {
    const rig = await connectedRig()
    const { link, queue } = rig.app
    const { connect } = link
    await rig.run(queue.release())
    link.connect = (address) => connect(address).then(rig.printer.drop)
    await rig.connect()
    expect(rig.chip()).toBe("disconnected")
  })

  test("a permission withdrawn under a live link shows on the return", async () => {
    const rig = await connectedRig()
    rig.bluetooth.setPermitted(false)
    await rig.run(rig.wake())
    await rig.idle()
    expect([rig.chip(), rig.bluetooth.sockets()]).toEqual(["disconnected", []])
  })

  test("a return while a write is waiting does not end the job", async () => {
    const rig = await connectedRig()
    rig.atWrite(3, rig.printer.stall)
    const job = rig.start(photo(200))
    await rig.wait(1000)
    void rig.wake()
    await rig.wait(7000)
    rig.printer.stall(false)
    expect(await rig.run(job)).toMatchObject({ status: "sent" })
  })
})

import { Buffer } from "buffer"
import { Linking } from "react-native"

import type { Device } from "@/lib/sending/printer-link"
import { createRig, type RigOptions } from "@/tests/support/printer-rig"

function setUp(options?: RigOptions) {
  const rig = createRig(options)
  const argsOf = (name: string) =>
    rig.bluetooth.calls
      .filter(({ method }) => method === name)
      .map(({ args }) => args)
  const scan = async (stop = new AbortController().signal) => {
    const found: Device[] = []
    await rig.run(rig.app.link.scan((device) => found.push(device), stop))
    return found.map(({ name }) => name)
  }
  return { ...rig, ...rig.printer, link: rig.app.link, argsOf, scan }
}

describe("bytes", () => {
  test("all 256 byte values reach the printer intact", async () => {
    const { link, run, address, received } = setUp()
    const all = Uint8Array.from({ length: 256 }, (_, value) => value)
    await run(link.connect(address))
    await run(link.write(address, all))
    expect(received()).toEqual(all)
  })

  test("a view is sent without the rest of its array", async () => {
    const { link, run, address, received } = setUp()
    await run(link.connect(address))
    await run(link.write(address, Uint8Array.of(1, 2, 3, 4).subarray(1, 3)))
    expect([...received()]).toEqual([2, 3])
  })

  test("a reply of all 256 values is heard through its line breaks, until listening stops", async () => {
    const { link, run, wait, address, reply } = setUp()
    const all = Array.from({ length: 256 }, (_, value) => value)
    await run(link.connect(address))
    const heard: number[] = []
    const stop = link.onData(address, (bytes) => heard.push(...bytes))
    reply(all)
    await wait(50)
    stop()
    reply(all)
    await wait(50)
    expect(heard).toEqual(all)
  })

  test("a write that fails is a disconnection, whatever the library's code", async () => {
    const { link, run, address, dropAfter, bluetooth } = setUp()
    const write = () => run(link.write(address, Buffer.from("ab")))
    await run(link.connect(address))
    dropAfter(1)
    await expect(write()).rejects.toMatchObject({ code: "disconnected" })
    await expect(write()).rejects.toMatchObject({ code: "disconnected" })
    bluetooth.setRadio(false)
    await expect(write()).rejects.toMatchObject({ code: "disconnected" })
  })
})

describe("connecting", () => {
  test("asks for a binary, secure socket, and then for an insecure one", async () => {
    const { link, run, address, argsOf, bluetooth } = setUp({
      printer: { insecureOnly: true },
    })
    await run(link.connect(address))
    expect(argsOf("connectToDevice")).toEqual([
      [address, { connectionType: "binary", secure: true }],
      [address, { connectionType: "binary", secure: false }],
    ])
    expect(bluetooth.sockets()).toEqual([address])
  })

  test("after a restart, the kind of socket that worked is tried first", async () => {
    const rig = createRig({ printer: { insecureOnly: true, connectMs: 5000 } })
    async function connectMs() {
      rig.restart()
      const start = rig.clock.now()
      await rig.run(rig.app.link.connect(rig.printer.address))
      return rig.clock.now() - start
    }
    expect([await connectMs(), await connectMs()]).toEqual([10000, 5000])
  })

  test("the other kind is still tried, and a printer that is off changes nothing", async () => {
    const { link, run, address, argsOf, disk, setPower } = setUp()
    disk.socketKinds.set(address, "insecure")
    setPower(false)
    await expect(run(link.connect(address))).rejects.toThrow("connectFailed")
    const tried = argsOf("connectToDevice").map(([, { secure }]) => secure)
    expect([tried, disk.socketKinds.get(address)]).toEqual([
      [false, true],
      "insecure",
    ])
  })

  test("a second call joins the attempt under way", async () => {
    const { link, run, wait, address, argsOf } = setUp()
    const first = link.connect(address)
    await wait(10)
    await run(Promise.all([first, link.connect(address)]))
    expect(argsOf("connectToDevice")).toHaveLength(1)
  })

  test("a socket that the library still holds is not trusted", async () => {
    const { link, run, address, vanish } = setUp()
    await run(link.connect(address))
    vanish()
    await expect(run(link.connect(address))).rejects.toMatchObject({
      code: "connectFailed",
    })
  })

  test("ends a scan first, and pairs without the library's call for it", async () => {
    const { link, run, wait, address, printer, argsOf } = setUp({
      printer: { isPaired: false },
    })
    const scan = link.scan(() => {}, new AbortController().signal)
    await wait(500)
    await run(Promise.all([scan, link.connect(address)]))
    expect(printer.isPaired).toBe(true)
    expect(argsOf("pairDevice")).toEqual([])
  })

  test("disconnecting never rejects", async () => {
    const { link, run, address, bluetooth } = setUp()
    await expect(run(link.disconnect(address))).resolves.toBeUndefined()
    bluetooth.setRadio(false)
    await expect(run(link.disconnect(address))).resolves.toBeUndefined()
  })
})

describe("listing and scanning", () => {
  test("a printer with no class or name is listed like any other", async () => {
    const { link, run, bluetooth } = setUp()
    const nameless = bluetooth.addPrinter({ name: null }).address
    const blank = bluetooth.addPrinter({ name: " " }).address
    expect((await run(link.list())).map(({ name }) => name)).toEqual([
      "Printer 1",
      nameless,
      blank,
    ])
  })

  test("a scan reports unpaired printers and leaves no listener", async () => {
    const { bluetooth, scan } = setUp()
    bluetooth.addPrinter({ name: "New", isPaired: false })
    expect(new Set(await scan())).toEqual(new Set(["New"]))
    expect(bluetooth.listenerCount()).toBe(0)
  })

  test("a scan leaves out Low Energy devices, and nothing else", async () => {
    const { bluetooth, scan } = setUp()
    for (const type of ["CLASSIC", "DUAL", "LOW_ENERGY", "UNKNOWN"] as const)
      bluetooth.addPrinter({ name: type, type, isPaired: false })
    expect(new Set(await scan())).toEqual(
      new Set(["CLASSIC", "DUAL", "UNKNOWN"]),
    )
  })

  test("a scan ends although a pause has left the library's unsettled", async () => {
    const { bluetooth, clock, scan, app } = setUp()
    clock.after(1000, bluetooth.pause)
    await scan()
    expect(bluetooth.listenerCount() + app.timerCount()).toBe(0)
  })

  test("stopping a scan stops the radio's discovery", async () => {
    const { bluetooth, clock, scan } = setUp()
    const stop = new AbortController()
    clock.after(1000, () => stop.abort())
    await scan(stop.signal)
    expect(clock.now()).toBe(1000)
    expect(bluetooth.isDiscovering()).toBe(false)
  })

  test("with the radio off, each call says so", async () => {
    const { link, run, address, bluetooth, scan } = setUp()
    const off = { code: "bluetoothOff" }
    bluetooth.setRadio(false)
    await expect(run(link.list())).rejects.toMatchObject(off)
    await expect(scan()).rejects.toMatchObject(off)
    await expect(run(link.connect(address))).rejects.toMatchObject(off)
  })

  test("a refusal to turn Bluetooth on is no error", async () => {
    const { link, run, bluetooth } = setUp()
    bluetooth.setRadio(false)
    bluetooth.answerTurnOn(false)
    await run(link.turnOn())
    expect(await run(link.access(false))).toBe("off")
    bluetooth.answerTurnOn(true)
    await run(link.turnOn())
    expect(await run(link.access(false))).toBe("ready")
  })

  test("the pairing settings open through an intent", async () => {
    const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue()
    await setUp().link.openPairingSettings()
    expect(sendIntent).toHaveBeenCalledWith(
      "android.settings.BLUETOOTH_SETTINGS",
    )
  })
})

describe.each([31, 36])("permissions on API %i", (apiLevel) => {
  test("CONNECT and SCAN are asked for together, once, and only if allowed", async () => {
    const { link, run, bluetooth, scan } = setUp({ apiLevel })
    bluetooth.setPermitted(false)
    expect(await run(link.access(false))).toBe("denied")
    expect(await run(link.access(true))).toBe("ready")
    await run(link.access(true))
    await scan()
    expect(bluetooth.prompts).toEqual([
      [
        "android.permission.BLUETOOTH_CONNECT",
        "android.permission.BLUETOOTH_SCAN",
      ],
    ])
  })

  test("without them, no call that would crash is made", async () => {
    const { link, run, address, bluetooth, scan } = setUp({ apiLevel })
    const denied = { code: "bluetoothDenied" }
    bluetooth.setPermitted(false)
    bluetooth.answerPermissions("denied")
    await expect(run(link.list())).rejects.toMatchObject(denied)
    await expect(scan()).rejects.toMatchObject(denied)
    await expect(run(link.connect(address))).rejects.toMatchObject(denied)
    bluetooth.setRadio(false)
    await run(link.turnOn())
    expect(await run(link.access(true))).toBe("denied")
  })

  test("never_ask_again is not remembered", async () => {
    const { link, run, bluetooth } = setUp({ apiLevel })
    bluetooth.setPermitted(false)
    bluetooth.answerPermissions("never_ask_again")
    expect(await run(link.access(true))).toBe("denied")
    bluetooth.answerPermissions("granted")
    expect(await run(link.access(true))).toBe("ready")
  })
})

describe("permissions on API 30", () => {
  test("paired printers need no prompt", async () => {
    const { link, run, address, bluetooth } = setUp({ apiLevel: 30 })
    bluetooth.setPermitted(false)
    expect(await run(link.access(true))).toBe("ready")
    expect(await run(link.list())).toHaveLength(1)
    await run(link.connect(address))
    expect(bluetooth.prompts).toEqual([])
  })

  test("a scan needs fine location", async () => {
    const { bluetooth, scan } = setUp({ apiLevel: 30 })
    bluetooth.addPrinter({ name: "New", isPaired: false })
    bluetooth.setPermitted(false)
    bluetooth.answerPermissions("denied")
    await expect(scan()).rejects.toMatchObject({ code: "scanDenied" })
    bluetooth.answerPermissions("granted")
    expect(await scan()).toContain("New")
    expect(bluetooth.prompts[0]).toEqual([
      "android.permission.ACCESS_FINE_LOCATION",
    ])
  })
})

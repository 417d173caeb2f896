import { sleep } from "@/lib/clock"
import { createSimulatedClock } from "@/scripts/simulated-clock"
import { createBluetoothLink } from "@/services/bluetooth-link"
import { installFakeBluetooth } from "@/tests/support/fake-bluetooth"

const ALL_SECURE = { read: async () => "secure", write: async () => {} }

// Each fault is shown on the library as published, and is gone with the patch.
describe.each([
  ["as published", false],
  ["patched", true],
])("the library %s", (_name, isPatched) => {
  function setUp() {
    const clock = createSimulatedClock()
    const bluetooth = installFakeBluetooth({ clock, isPatched })
    bluetooth.setPermitted(true)
    const printer = bluetooth.addPrinter()
    const launch = () => createBluetoothLink(clock, ALL_SECURE)
    const succeeds = (work) =>
      clock.run(work).then(
        () => true,
        () => false,
      )
    return {
      bluetooth,
      printer,
      launch,
      succeeds,
      connects: () => succeeds(launch().connect(printer.address)),
      wait: (ms) => clock.run(sleep(clock, ms)),
    }
  }

  test(`takes a new socket after a reload: ${isPatched}`, async () => {
    const { bluetooth, connects } = setUp()
    await connects()
    bluetooth.reloadApp()
    expect(await connects()).toBe(isPatched)
  })

  test(`takes one after a reload within an attempt to connect: ${isPatched}`, async () => {
    const { bluetooth, printer, launch, connects, wait } = setUp()
    void launch().connect(printer.address)
    await wait(10)
    bluetooth.reloadApp()
    await wait(50)
    expect(await connects()).toBe(isPatched)
  })

  test(`takes one after a Low Energy disconnect: ${isPatched}`, async () => {
    const { bluetooth, printer, connects } = setUp()
    await connects()
    bluetooth.disconnectOther(printer.address)
    expect(await connects()).toBe(isPatched)
  })

  test(`keeps the socket through a Low Energy disconnect: ${isPatched}`, async () => {
    const { bluetooth, printer, launch, connects, succeeds } = setUp()
    await connects()
    const onDrop = jest.fn()
    launch().onDisconnect(printer.address, onDrop)
    bluetooth.disconnectOther(printer.address)
    const write = launch().write(printer.address, Uint8Array.of(0))
    expect(await succeeds(write)).toBe(isPatched)
    expect(onDrop).not.toHaveBeenCalled()
  })

  test(`passes replies on while a write is stalled: ${isPatched}`, async () => {
    const { printer, launch, connects, wait } = setUp()
    await connects()
    const heard = []
    launch().onData(printer.address, (bytes) => heard.push(...bytes))
    printer.stall()
    void launch().write(printer.address, Uint8Array.of(0))
    printer.reply([0x32])
    await wait(100)
    expect(heard).toEqual(isPatched ? [0x32] : [])
    printer.stall(false)
    await wait(100)
    expect(heard).toEqual([0x32])
  })

  test(`finds a dual-mode printer that is first seen as Low Energy: ${isPatched}`, async () => {
    const { bluetooth, launch, succeeds } = setUp()
    bluetooth.addPrinter({ name: "Dual", type: "DUAL", isPaired: false })
    const names = []
    const stop = new AbortController().signal
    await succeeds(launch().scan(({ name }) => names.push(name), stop))
    expect(names).toEqual(isPatched ? ["Dual"] : [])
  })

  test(`survives listening to a link that has just dropped: ${isPatched}`, async () => {
    const { printer, launch, connects, wait } = setUp()
    await connects()
    printer.drop()
    launch().onData(printer.address, () => {})
    await wait(10)
    const crashes = expect.getState().suppressedErrors.splice(0)
    expect(crashes).toHaveLength(isPatched ? 0 : 1)
  })

  test(`tells of a scan that did not start, and starts the next: ${isPatched}`, async () => {
    const { bluetooth, launch, succeeds } = setUp()
    const scans = () =>
      succeeds(launch().scan(() => {}, new AbortController().signal))
    bluetooth.refuseDiscovery(true)
    expect(await scans()).toBe(!isPatched)
    bluetooth.refuseDiscovery(false)
    expect(await scans()).toBe(isPatched)
  })
})

import { type Clock, sleep } from "@/lib/clock"
import { createSimulatedClock } from "@/scripts/simulated-clock"
import { clock } from "@/services/clock"
import { runWorkletsOn } from "@/tests/support/fake-worklets"
import { createRig } from "@/tests/support/printer-rig"
import { dotsIn, photo } from "@/tests/support/printer-rig-slips"

jest.mock("react-native-worklets", () =>
  jest.requireActual("@/tests/support/fake-worklets"),
)

/** Puts both kinds of timer on `time`. React Native's can be frozen. */
function runOn(time: Clock) {
  const timers = { areFrozen: false }
  runWorkletsOn(time)
  jest.spyOn(performance, "now").mockImplementation(time.now)
  jest
    .spyOn(globalThis, "setTimeout")
    .mockImplementation(((call: () => void, ms: number) =>
      time.after(ms, () => timers.areFrozen || call())) as never)
  jest
    .spyOn(globalThis, "clearTimeout")
    .mockImplementation(((cancel: () => void) => cancel()) as never)
  return timers
}

afterEach(() => jest.restoreAllMocks())

describe.each([false, true])("React Native's timers frozen: %s", (frozen) => {
  function setUp() {
    const time = createSimulatedClock()
    runOn(time).areFrozen = frozen
    const calls: number[] = []
    const callsAfterAll = () => time.run(sleep(time, 1000)).then(() => calls)
    return { time, callsAfterAll, note: () => void calls.push(time.now()) }
  }

  test("each call is made once, on time", async () => {
    const { note, callsAfterAll } = setUp()
    for (const ms of [30, 0, 10]) clock.after(ms, note)
    expect(await callsAfterAll()).toEqual([0, 10, 30])
  })

  test("a cancelled call is not made", async () => {
    const { note, callsAfterAll } = setUp()
    clock.after(10, note)()
    expect(await callsAfterAll()).toEqual([])
  })

  test("setting the date forward makes no call early", async () => {
    const { time, note, callsAfterAll } = setUp()
    let jumpMs = 400
    runWorkletsOn({
      now: time.now,
      after(ms, call) {
        const skipped = Math.min(ms, jumpMs)
        jumpMs -= skipped
        return time.after(ms - skipped, call)
      },
    })
    clock.after(500, note)
    expect(await callsAfterAll()).toEqual([500])
  })
})

test("a photo goes on, as paced as ever, after a switch of apps", async () => {
  async function printPhoto(switchesApps: boolean) {
    const rig = createRig({ appClock: clock, printer: { model: "cheap" } })
    const timers = runOn(rig.clock)
    await rig.connect()
    rig.printer.tearOff()
    rig.atWrite(3, () => {
      timers.areFrozen = switchesApps
      if (switchesApps) rig.bluetooth.pause()
    })
    const entry = await rig.print(photo(600))
    expect(entry.status).toBe("sent")
    expect(dotsIn(rig.printer.printed())).toBe(
      dotsIn(await rig.bytesOf(photo(600))),
    )
    return rig.printer.writes.map(({ ms }) => ms)
  }
  expect(await printPhoto(true)).toEqual(await printPhoto(false))
})

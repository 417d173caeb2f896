import { installFakeBluetooth } from "@/tests/support/fake-bluetooth"
import { halfBlack } from "@/tests/support/fake-images"
import { load, phone } from "@/tests/support/phone"
import { cachedFiles, keptImages } from "@/tests/support/stored-data"

const ROUNDS = 10
const PRINTS_A_ROUND = 100

/** Jumps from timer to timer until `work` settles. */
async function finish<T>(work: Promise<T>): Promise<T> {
  let isSettled = false
  const end = () => (isSettled = true)
  work.then(end, end)
  for (;;) {
    await new Promise(setImmediate)
    if (isSettled) return work
    jest.advanceTimersToNextTimer()
  }
}

/** Returns a count of the listeners on signals that have not been aborted. */
function watchAbortListeners(): () => number {
  const listeners = new Map<unknown, AbortSignal>()
  const { addEventListener, removeEventListener } = AbortSignal.prototype
  jest
    .spyOn(AbortSignal.prototype, "addEventListener")
    .mockImplementation(function (type, listener) {
      listeners.set(listener, this)
      addEventListener.call(this, type, listener)
    })
  jest
    .spyOn(AbortSignal.prototype, "removeEventListener")
    .mockImplementation(function (type, listener) {
      listeners.delete(listener)
      removeEventListener.call(this, type, listener)
    })
  return () => [...listeners.values()].filter(({ aborted }) => !aborted).length
}

afterEach(() => jest.restoreAllMocks())

function draftFor(turn: number) {
  const text = [`Token ${turn}`, `அரிசி ${turn}`, `أرز ${turn}`][turn % 3]
  if (turn % 10 === 0) return { kind: "image" }
  if (turn % 10 === 5) return { kind: "qr", qr: text }
  return { kind: "text", text }
}

test("1,000 mixed prints leave Skia objects, listeners, timers and files level", async () => {
  const bluetooth = installFakeBluetooth()
  const printer = bluetooth.addPrinter({ answers: true })
  bluetooth.setPermitted(true)
  const { printerQueue } = load("@/store/printer")
  const { changeDraft, contentOf, useDraft } = load("@/store/draft")
  const abortListeners = watchAbortListeners()
  const outcomes = {}

  async function print(turn: number) {
    await load("@/store/settings").changeSettings({
      copies: 1 + (turn % 2),
      strictMode: turn % 4 === 0,
      strictQuality: turn % 8 === 0 ? "high" : "medium",
      defaultText: "No. {no}",
    })
    await changeDraft(draftFor(turn))
    if (useDraft.getState().kind === "image") {
      phone.images.next = halfBlack(96, 8 + (turn % 7))
      await load("@/store/picked-image").pickImage("gallery")
    }
    await printerQueue.pick(printer)
    if (turn % 50 === 21) printer.dropAfter(20)
    const { error } = await load("@/store/printing").printContent(
      contentOf(useDraft.getState()),
    )
    outcomes[error ?? "sent"] = (outcomes[error ?? "sent"] ?? 0) + 1
  }

  const levels = []
  for (let round = 0; round < ROUNDS; round++) {
    for (let turn = 0; turn < PRINTS_A_ROUND; turn++)
      await finish(print(round * PRINTS_A_ROUND + turn))
    expect(phone.database.rows("SELECT id FROM history")).toHaveLength(
      PRINTS_A_ROUND,
    )
    await load("@/store/sales").clearHistory()
    printer.tearOff()
    levels.push({
      skiaObjects: phone.skia.liveObjects(),
      bluetoothListeners: bluetooth.listenerCount(),
      abortListeners: abortListeners(),
      sockets: bluetooth.sockets().length,
      timers: jest.getTimerCount(),
      statements: phone.database.openStatements(),
      bitmaps: phone.images.heldBitmaps(),
      files: keptImages().length + cachedFiles().length,
    })
  }

  expect(outcomes).toEqual({ sent: 980, disconnected: 20 })
  expect(levels).toEqual(Array(ROUNDS).fill(levels[0]))
  expect(levels[0]).toMatchObject({
    sockets: 1,
    timers: 0,
    statements: 0,
    bitmaps: 0,
    files: 1,
  })
})

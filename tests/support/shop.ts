import { type Clock, sleep } from "@/lib/clock"
import { createSimulatedClock } from "@/scripts/simulated-clock"
import { installFakeBluetooth } from "@/tests/support/fake-bluetooth"
import { killApp, load, phone, START } from "@/tests/support/phone"
import { text } from "@/tests/support/printer-rig-slips"
import { storeValue } from "@/tests/support/stored-data"

// The app's own actions, stores, storage and Bluetooth adapter on the fake phone,
// with no screen drawn: its sheets and toasts are kept as words. That makes a
// launch cheap enough for hundreds.

const STEP_MS = 20
const COMMIT_MS = 5

let appClock: Clock
let drawsWithSkia = false
let sheets = []
let toasts: string[] = []

jest.doMock("@/providers/sheet-host", () => ({
  ask: (question) => sheets.push(question),
}))
jest.doMock("@/providers/toast-host", () => ({
  notify: (_kind, message) => toasts.push(message),
}))
jest.doMock("@/services/clock", () => ({ clock: appClock }))
jest.doMock("@/app/routes", () => ({}))
jest.doMock("@/app/print/show-draft", () => ({}))
jest.doMock("@/components/tap-shield", () => ({}))
jest.doMock("@/services/job-builder", () =>
  drawsWithSkia
    ? load("@/services/job-builder")
    : {
        loadJobBuilder: async () =>
          load("@/tests/support/printer-rig-slips").builder,
      },
)

/** Stops for good once another takes its place, as a killed app's timers do. */
function startAppClock(clock: Clock): void {
  const own: Clock = {
    now: clock.now,
    after: (ms, call) =>
      clock.after(ms, () => {
        jest.setSystemTime(START.getTime() + clock.now())
        if (appClock === own) call()
      }),
  }
  appClock = own
}

/** A transaction takes time, so a kill can lose it. Returns what undoes an open one. */
function slowCommits(): () => void {
  const { prototype } = phone.database.module.NativeDatabase
  const { execAsync } = prototype
  let isOpen = false
  prototype.execAsync = async function (sql: string) {
    if (sql === "COMMIT") await sleep(appClock, COMMIT_MS)
    await execAsync.call(this, sql)
    if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(sql)) isOpen = sql === "BEGIN"
  }
  return () => {
    if (isOpen) phone.database.rows("ROLLBACK")
    isOpen = false
  }
}

const spoken = ({ title, hint }) => (hint ? `${title}, ${hint}` : title)

/** A connected printer, with a drawer that opens after each job if asked for. */
export async function openShop({
  settings = undefined,
  hasSkia = false,
  traits = {},
  hasDrawer = false,
} = {}) {
  const clock = createSimulatedClock()
  const { run } = clock
  const rollBack = slowCommits()
  startAppClock(clock)
  const bluetooth = installFakeBluetooth({ clock })
  bluetooth.setPermitted(true)
  const printer = bluetooth.addPrinter({ model: "cheap", ...traits })
  drawsWithSkia = hasSkia
  if (settings) storeValue("settings", settings)

  const wait = (ms: number) => run(sleep(clock, ms))
  const activity = () => load("@/store/activity").useActivity.getState()

  async function until(isDone: () => unknown) {
    for (let ms = 0; !isDone(); ms += STEP_MS) {
      if (ms > 600_000) throw new Error(`Never came true: ${isDone}`)
      await wait(STEP_MS)
    }
  }

  async function connect() {
    if (activity().connection.status === "connected") return
    const { printerQueue } = load("@/store/printer")
    await run(
      printerQueue.pick({ name: printer.name, address: printer.address }),
    )
    await run(printerQueue.enqueue(async () => {}))
  }

  async function launch() {
    sheets = []
    toasts = []
    await run(
      Promise.all([
        load("@/store/settings").restoreSettings(),
        load("@/store/commands").restoreCommands(),
        load("@/store/draft").restoreDraft(),
        load("@/store/sales").restoreSales(),
      ]),
    )
    load("@/app/actions/sale-options").announceInterrupted()
  }

  /** Resolves a second after all that the tap started has ended. */
  async function settle(tapped?: unknown) {
    await run(Promise.resolve(tapped))
    await wait(1000)
  }

  /** Takes an option without waiting for what comes of it. */
  function take(name: string | RegExp, options?) {
    const offered = options ?? sheets.shift().options
    const option = offered.find((it) => spoken(it).match(name))
    if (!option) throw new Error(`${name} is not among ${offered.map(spoken)}`)
    return option.onPress()
  }

  function tapPrint(content) {
    const draft = typeof content === "string" ? text(content) : content
    const { changeDraft, draftOf } = load("@/store/draft")
    changeDraft(draftOf(draft)).catch(() => {})
    return load("@/app/actions/print").startPrint(draft)
  }

  /** Oldest first. */
  async function entries() {
    const page = await run(
      load("@/services/storage/history").entriesPage("", undefined, 1000),
    )
    return page.reverse().map(load("@/store/sales").saleLog.latest)
  }

  /** What History says and offers when the entry is opened. */
  async function open(index: number) {
    const entry = (await entries()).at(index)
    const { notesOf, saleOptions } = load("@/app/actions/sale-options")
    const options = saleOptions(entry)
    return {
      entry,
      options,
      notes: notesOf(entry),
      offers: options.map(spoken),
    }
  }

  if (hasDrawer) {
    await run(
      load("@/services/storage/database").put("commands", {
        id: "1",
        name: "Drawer",
        value: "1B 70 00 19 FA",
        pinned: false,
        attachment: "afterJob",
        position: 0,
        createdAt: "",
      }),
    )
  }
  await launch()
  await connect()
  printer.tearOff()

  return {
    printer,
    clock,
    wait,
    until,
    run,
    connect,
    settle,
    take,
    tapPrint,
    entries,
    open,
    activity,
    print: (content) => settle(tapPrint(content)),
    choose: (name: string | RegExp, options?) => settle(take(name, options)),
    /** The sheet in view, as the user reads it. */
    sheet: () =>
      sheets[0] && {
        title: sheets[0].title,
        lines: sheets[0].message.split("\n"),
        offers: sheets[0].options.map(spoken),
      },
    printAlone: (entry, place: number) =>
      load("@/app/actions/sale-options").startAgain(entry, [place]),
    closeSheet: () => void sheets.shift(),
    toast: () => toasts.at(-1),
    cancel: () => load("@/store/printing").progressTracker.cancel(),
    proceed: () => load("@/store/printing").progressTracker.proceed(),
    change: (fields) => run(load("@/store/settings").changeSettings(fields)),
    storedSales: () =>
      phone.database
        .rows("SELECT record FROM sales")
        .map(({ record }) => JSON.parse(record)),
    /** Kills the app and launches it again, not yet connected. */
    async restart() {
      killApp()
      startAppClock(clock)
      rollBack()
      jest.setSystemTime(START.getTime() + clock.now())
      bluetooth.restartApp()
      await launch()
    },
  }
}

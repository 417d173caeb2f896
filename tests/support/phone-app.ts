import { layPaper } from "@/lib/emulator/paper"
import {
  type FakeBluetooth,
  installFakeBluetooth,
} from "@/tests/support/fake-bluetooth"
import type { FakePrinter } from "@/tests/support/fake-bluetooth-printer"
import { killApp, load, phone } from "@/tests/support/phone"

// Runs the whole app on the fake phone, in simulated time. Anything that it
// writes to the console fails the test.

export const SCREEN = { x: 0, y: 0, width: 360, height: 640 }
export const INSETS = { top: 24, bottom: 48, left: 0, right: 0 }

const STEP_MS = 50

type Name = string | RegExp

export let bluetooth: FakeBluetooth
export let screen

let testing
let complaints: unknown[][]

// Otherwise loading the testing library restarts the simulated clock.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = "true"

jest.doMock("react-native-worklets", () =>
  load("react-native-worklets/src/mock"),
)
jest.doMock("react-native-reanimated", () =>
  load("react-native-reanimated/mock"),
)
jest.dontMock("react-native/Libraries/AppState/AppState")
load("react-native-gesture-handler/jestSetup")
// Metro takes the sources. In the compiled files Babel cannot find the worklets.
jest.doMock("react-native-gesture-handler", () =>
  load("react-native-gesture-handler/src"),
)
jest.doMock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  load("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
)

beforeEach(() => {
  bluetooth = installFakeBluetooth()
  complaints = []
  for (const level of ["error", "warn", "log"] as const)
    jest.spyOn(console, level).mockImplementation((...words) => {
      complaints.push(words)
    })
})

afterEach(() => {
  unmount()
  expect(complaints).toEqual([])
})

function unmount(): void {
  screen?.unmount()
  screen = undefined
}

/** Does something to the app, and lets what follows at once happen. */
export function happen(event: () => unknown): Promise<void> {
  return testing.act(async () => {
    event()
    await new Promise(setImmediate)
  })
}

export async function wait(ms = 1000): Promise<void> {
  for (let waited = 0; waited < ms; waited += STEP_MS)
    await happen(() => jest.advanceTimersByTime(STEP_MS))
}

export const fire = (element, event: string, ...args: unknown[]) =>
  happen(() => testing.fireEvent(element, event, ...args))

export const emit = (event: string, body?: object) =>
  happen(() => load("react-native").DeviceEventEmitter.emit(event, body))

/** Native views of this type. */
export const views = (type: string) =>
  screen.UNSAFE_root.findAll((node) => node.type === type)

/** Starts the app, by force-closing it if it runs. `prepare` comes first. */
export async function launch(prepare?: () => unknown): Promise<void> {
  if (screen) {
    unmount()
    killApp()
    bluetooth.restartApp()
  }
  Object.assign(load("react-native").Linking, phone.sharing.linking)
  await prepare?.()
  testing = load("@testing-library/react-native/pure")
  const Root = load("@/app/root").default
  screen = testing.render(load("react").createElement(Root))
  await fire(views("RNCSafeAreaProvider")[0], "insetsChange", {
    nativeEvent: { frame: SCREEN, insets: INSETS },
  })
  await wait()
}

/** What can be reached now: an open sheet covers everything else. */
function reachable() {
  const [sheet] = views("Modal")
  return sheet ? testing.within(sheet) : screen
}

export const control = (name: Name) => reachable().getByLabelText(name)

export const controls = (name: Name): string[] =>
  reachable()
    .queryAllByLabelText(name)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel)

/** Each text in view that matches. */
export const texts = (text: Name): string[] =>
  screen.queryAllByText(text).map(({ children }) => children.join(""))

export function expectText(text: Name): void {
  screen.getAllByText(text)
}

/** Taps each control in turn, a second apart. */
export async function tap(...names: Name[]): Promise<void> {
  for (const name of names) {
    await fire(control(name), "press")
    await wait()
  }
}

export async function type(name: Name, text: string): Promise<void> {
  await fire(control(name), "changeText", text)
  await wait(300)
}

/** An open sheet is a window of its own, and gets the key in the app's place. */
export async function pressBack(): Promise<void> {
  const [sheet] = views("Modal")
  await (sheet ? fire(sheet, "requestClose") : emit("hardwareBackPress"))
  await wait(300)
}

/** Leaves for another app, does something there, and comes back. */
export async function whileAway(event: () => unknown): Promise<void> {
  bluetooth.pause()
  await emit("appStateDidChange", { app_state: "background" })
  await happen(event)
  bluetooth.resume()
  await emit("appStateDidChange", { app_state: "active" })
  await wait()
}

/** Starts the app, and picks a paired printer named Counter. */
export async function launchConnected(): Promise<FakePrinter> {
  const printer = bluetooth.addPrinter({ name: "Counter" })
  await launch()
  await tap("Disconnected", /^Counter,/)
  printer.tearOff()
  return printer
}

export const paperOf = (printer: FakePrinter, widthDots = 384) =>
  layPaper(printer.printed(), { widthDots })

export const linesOf = (printer: FakePrinter): string[] =>
  paperOf(printer).lines.filter(Boolean)

export const historyRows = () =>
  phone.database.rows("SELECT * FROM history ORDER BY createdAt")

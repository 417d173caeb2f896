import type * as ReactNative from "react-native"

import { type Clock, timerClock } from "@/lib/clock"
import {
  createFreezer,
  type Freezer,
} from "@/tests/support/fake-bluetooth-freezer"
import {
  CONNECT,
  createNative,
  LOCATION,
  type Phone,
  SCAN,
} from "@/tests/support/fake-bluetooth-native"
import {
  createRemote,
  type FakePrinter,
  type PrinterTraits,
} from "@/tests/support/fake-bluetooth-printer"

export type { FakePrinter }

export type FakeBluetooth = Pick<Freezer, "appClock" | "freeze"> & {
  /** By default paired, on, the good model, and 20 ms to connect. */
  addPrinter(traits?: Partial<PrinterTraits>): FakePrinter
  /** Switching the radio off breaks every link. */
  setRadio(isOn: boolean): void
  /** How the user answers the prompt to turn Bluetooth on. At first, yes. */
  answerTurnOn(agrees: boolean): void
  /** How the user answers permission prompts. At first, "granted". */
  answerPermissions(answer: ReactNative.PermissionStatus): void
  /** Gives or withdraws the permissions unasked. A fresh install holds none. */
  setPermitted(isPermitted: boolean): void
  /** The permissions that each prompt so far asked for. */
  prompts: string[][]
  /** The activity is paused: broadcasts go unheard. AppState is not touched. */
  pause(): void
  resume(): void
  /** Android refuses to scan, as some versions do with Location off. */
  refuseDiscovery(refuses: boolean): void
  /**
   * Android says that a link has ended: by default another device's, such as
   * headphones. With a printer's address it is its Low Energy link, and its
   * socket stays open.
   */
  disconnectOther(address?: string): void
  /**
   * The app's process dies: its sockets close, its listeners go and its calls
   * never settle. Call it after `jest.resetModules()`, if that is used.
   */
  restartApp(): void
  /** As `restartApp`, but only the JavaScript goes. */
  reloadApp(): void
  /** The addresses of the printers that have a live socket. */
  sockets(): string[]
  /** JS listeners to the library's events. */
  listenerCount(): number
  isDiscovering(): boolean
  /** Every call that the native module has run. */
  calls: Phone["calls"]
}

const EVENTS = [
  "BLUETOOTH_ENABLED",
  "BLUETOOTH_DISABLED",
  "DEVICE_DISCONNECTED",
  "DEVICE_DISCOVERED",
]

const eventsOf = (address: string): string[] =>
  ["DEVICE_DISCONNECTED", "DEVICE_READ"].map((type) => `${type}@${address}`)

const reactNative = (): typeof ReactNative => jest.requireActual("react-native")

/**
 * Puts a fresh phone under the library's real JS, whether or not that is loaded
 * yet. A call that would crash a phone fails the running test.
 */
export function installFakeBluetooth({
  apiLevel = 34,
  clock = timerClock,
  isPatched = true,
}: {
  apiLevel?: number
  clock?: Clock
  isPatched?: boolean
} = {}): FakeBluetooth {
  const { appClock, freeze, whenRunning } = createFreezer(clock)
  const phone: Phone = {
    whenRunning,
    apiLevel,
    isPatched,
    clock,
    remotes: new Map(),
    granted: new Set(),
    isRadioOn: true,
    isPaused: false,
    agreesToTurnOn: true,
    startsDiscovery: true,
    calls: [],
  }
  const prompts: string[][] = []
  const known = apiLevel >= 31 ? [CONNECT, SCAN] : [LOCATION]
  let answer: ReactNative.PermissionStatus = "granted"

  const emit = (event: string, body: object): void =>
    whenRunning(() => reactNative().DeviceEventEmitter.emit(event, body))
  const events = (): string[] => [
    ...EVENTS,
    ...[...phone.remotes.keys()].flatMap(eventsOf),
  ]

  function request(names: string[]): Record<string, string> {
    prompts.push(names)
    return Object.fromEntries(
      names.map((name) => {
        const status = known.includes(name) ? answer : "never_ask_again"
        if (status === "granted") phone.granted.add(name)
        return [name, status]
      }),
    )
  }

  function launch(): ReturnType<typeof createNative> {
    const { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } =
      reactNative()
    const started = createNative(phone, emit)
    for (const event of events()) DeviceEventEmitter.removeAllListeners(event)
    Object.defineProperty(Platform, "Version", {
      configurable: true,
      get: () => apiLevel,
    })
    Object.assign(PermissionsAndroid, {
      check: (name: string) => started.onThread(() => phone.granted.has(name)),
      request: (name: string) => started.onThread(() => request([name])[name]),
      requestMultiple: (names: string[]) =>
        started.onThread(() => request(names)),
    })
    NativeModules.RNBluetoothClassic = started.module
    // The library takes its native module once, on import.
    jest.requireActual("react-native-bluetooth-classic").default._nativeModule =
      started.module
    return started
  }
  let native = launch()

  return {
    prompts,
    appClock,
    freeze,
    calls: phone.calls,
    addPrinter(traits) {
      const number = String(phone.remotes.size + 1).padStart(2, "0")
      const remote = createRemote(
        {
          address: `66:22:B3:00:00:${number}`,
          name: `Printer ${Number(number)}`,
          isPaired: true,
          type: "CLASSIC",
          model: "good",
          speed: 1,
          differences: {},
          answers: true,
          atRollChange: "keeps",
          linkBytesPerSecond: Infinity,
          connectMs: 20,
          insecureOnly: false,
          ...traits,
        },
        clock,
      )
      const { address } = remote.printer
      phone.remotes.set(address, remote)
      for (const event of eventsOf(address))
        reactNative().DeviceEventEmitter.removeAllListeners(event)
      return remote.printer
    },
    setRadio(isOn) {
      phone.isRadioOn = isOn
      if (!phone.isPaused)
        emit(isOn ? "BLUETOOTH_ENABLED" : "BLUETOOTH_DISABLED", {
          enabled: isOn,
        })
      if (isOn) return
      native.abandonDiscovery()
      for (const { printer } of phone.remotes.values()) printer.drop()
    },
    answerTurnOn: (agrees) => void (phone.agreesToTurnOn = agrees),
    answerPermissions: (status) => void (answer = status),
    setPermitted(isPermitted) {
      phone.granted = new Set(isPermitted ? known : [])
    },
    pause() {
      phone.isPaused = true
      native.abandonDiscovery()
    },
    resume: () => void (phone.isPaused = false),
    refuseDiscovery: (refuses) => void (phone.startsDiscovery = !refuses),
    disconnectOther: (address = "F4:4E:FD:00:00:01") =>
      native.aclDisconnected({ address }),
    restartApp() {
      native.kill()
      phone.isPaused = false
      native = launch()
    },
    reloadApp() {
      native.reload()
      native = launch()
    },
    sockets: () =>
      [...phone.remotes].filter(([, { wire }]) => wire()).map(([at]) => at),
    listenerCount: () =>
      events().reduce(
        (sum, event) =>
          sum + reactNative().DeviceEventEmitter.listenerCount(event),
        0,
      ),
    isDiscovering: () => native.isDiscovering(),
  }
}

import path from "node:path"

import { NativeModules } from "react-native"

import { createFakeAsyncStorage } from "@/tests/support/fake-async-storage"
import { createFakeFiles } from "@/tests/support/fake-files"
import { createFakeImages } from "@/tests/support/fake-images"
import { createFakeSharing } from "@/tests/support/fake-sharing"
import { createFakeSkia, loadSystemFonts } from "@/tests/support/fake-skia"
import { createFakeSqlite } from "@/tests/support/fake-sqlite"
import { createFakeSystem } from "@/tests/support/fake-system"
import type { Faults } from "@/tests/support/faults"

// Importing this gives each test of the file a new phone. The libraries' own
// JavaScript runs on it, and only their native halves are fakes.

export const START = new Date(2025, 2, 3, 14, 5)

let engines
let systemFonts

function createPhone() {
  const { canvasKit, sqlJs } = engines
  const faults: Faults = new Set()
  const files = createFakeFiles(faults)
  return {
    faults,
    files,
    canvasKit,
    database: createFakeSqlite(sqlJs, faults),
    storage: createFakeAsyncStorage(faults),
    images: createFakeImages(files, faults),
    skia: createFakeSkia(canvasKit, systemFonts, faults),
    sharing: createFakeSharing(),
    system: createFakeSystem(faults),
  }
}

export let phone: ReturnType<typeof createPhone>

const LIB = path.join(__dirname, "../../lib/")
const STATELESS_PACKAGES =
  /node_modules.(react|react-test-renderer|scheduler|react-native-reanimated|valibot|date-fns)[\\/]/

/**
 * Loading modules again is most of a test's time. These hold nothing that an app's
 * end would clear, so they stay.
 */
function keepStatelessModules(): void {
  for (const file of Object.keys(require.cache)) {
    const { exports } = require.cache[file]
    if (file.startsWith(LIB) || STATELESS_PACKAGES.test(file))
      jest.doMock(file, () => exports)
  }
}

/** Ends the app's process: its modules and timers go, and its storage stays. */
export function killApp(): void {
  const { database, files, images, sharing, storage, system } = phone
  sharing.endProcess()
  images.endProcess()
  Object.assign(globalThis.expo.modules, system.expoModules(), {
    ExpoSQLite: database.module,
    ExpoSharing: sharing.module,
    FileSystem: files.module,
    ExponentImagePicker: images.picker,
    ExpoImage: images.loader,
    ExpoImageManipulator: images.manipulator,
  })
  globalThis.expo.reloadAppAsync = async () => void system.reloads++
  Object.assign(NativeModules, system.reactNativeModules, {
    RNCAsyncStorage: storage.module,
  })
  jest.clearAllTimers()
  keepStatelessModules()
  jest.resetModules()
}

/** A module of the running app. */
export function load(name: string) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- only `require` gives a kept module
  return name.startsWith("@/lib/") ? require(name) : jest.requireActual(name)
}

// With an empty cache, a file's first test waits for Babel to compile the app.
jest.setTimeout(300_000)

// Expo then finds its native modules as it does on a phone.
jest.dontMock("expo-modules-core")
jest.doMock("@shopify/react-native-skia", () => ({ Skia: phone.skia.api }))
// In a development build this would look for Metro on the network.
jest.doMock("expo/devtools", () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}))
// Simulated timers never stop, so the worklet behind them has nothing to add.
jest.doMock("@/services/clock", () => ({
  clock: load("@/lib/clock").timerClock,
}))

beforeAll(async () => {
  engines = await globalThis.loadEngines()
  systemFonts = await loadSystemFonts(engines.canvasKit)
})

beforeEach(() => {
  jest.useFakeTimers({
    now: START,
    doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
  })
  phone = createPhone()
  killApp()
})

afterEach(() => {
  jest.clearAllTimers()
  phone.database.close()
})

afterAll(() => systemFonts.dispose())

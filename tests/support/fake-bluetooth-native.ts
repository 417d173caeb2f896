import { Buffer } from "buffer"

import { type Clock, sleep } from "@/lib/clock"
import { createQueue } from "@/lib/queue"
import type { Remote, Wire } from "@/tests/support/fake-bluetooth-printer"

// RNBluetoothClassicModule.java of react-native-bluetooth-classic 1.73.0-rc.17,
// for one run of the app.

const INBOX_BYTES = 1024
const FOUND_MS = 200
const DISCOVERY_MS = 12000
const ABSENT_MS = 5000

export const CONNECT = "android.permission.BLUETOOTH_CONNECT"
export const SCAN = "android.permission.BLUETOOTH_SCAN"
export const LOCATION = "android.permission.ACCESS_FINE_LOCATION"

/** What outlives the app. */
export type Phone = {
  apiLevel: number
  clock: Clock
  remotes: Map<string, Remote>
  granted: Set<string>
  isRadioOn: boolean
  isPaused: boolean
  agreesToTurnOn: boolean
  calls: { method: string; args: unknown[] }[]
}

type Connection = Wire & { inbox: number[]; isBinary: boolean }
type Options = { connectionType?: string; secure?: boolean }

/** Fails the running test, however well the app catches errors. */
function crash(reason: string): never {
  const error = new Error(`The app would crash: ${reason}`)
  expect.getState().suppressedErrors.push(error)
  throw error
}

function reject(code: string): never {
  throw Object.assign(new Error(code), { code })
}

function mapOf({ printer }: Remote) {
  const { name, address, isPaired } = printer
  return {
    ...{ address, id: address, name: name ?? address, bonded: isPaired },
    ...{ type: "CLASSIC", extra: {} },
    ...(name && { deviceClass: { deviceClass: 1664, majorClass: 1536 } }),
  }
}

export function createNative(
  phone: Phone,
  emit: (event: string, body: object) => void,
) {
  const { clock, remotes } = phone
  const connections = new Map<string, Connection>()
  const connecting = new Set<string>()
  const killed = new AbortController()
  const thread = createQueue()
  let discovery: { end(isHeard: boolean): void } | null = null

  function need(permission: string, method: string): void {
    if (phone.apiLevel >= 31 && !phone.granted.has(permission))
      crash(`${method} without ${permission}`)
  }

  function needRadio(): void {
    if (!phone.isRadioOn) reject("BLUETOOTH_NOT_ENABLED")
  }

  function held(address: string): Connection {
    needRadio()
    return connections.get(address) ?? reject("NOT_CURRENTLY_CONNECTED")
  }

  function close(address: string, wire: Wire): void {
    const remote = remotes.get(address)!
    if (remote.wire === wire) remote.wire = null
  }

  /** The broadcast that follows the end of any device's link. */
  function aclDisconnected(device: { address: string }): void {
    if (phone.isPaused) return
    connections.delete(device.address)
    emit("DEVICE_DISCONNECTED", { device })
  }

  function hold(remote: Remote, isBinary: boolean): void {
    const { address } = remote.printer
    const readerFails = (): void => {
      connections.delete(address)
      close(address, connection)
      emit(`DEVICE_DISCONNECTED@${address}`, { message: "read failed" })
    }
    const connection: Connection = {
      isBinary,
      inbox: [],
      onData(bytes) {
        if (connection.inbox.push(...bytes) > INBOX_BYTES) readerFails()
      },
      onBreak() {
        readerFails()
        aclDisconnected(mapOf(remote))
      },
    }
    connections.set(address, (remote.wire = connection))
  }

  async function connect(address: string, options: Options) {
    const remote = remotes.get(address)
    const isSecure = options.secure ?? true
    const isCrowded = discovery !== null
    connecting.add(address)
    await sleep(clock, remote?.printer.connectMs ?? ABSENT_MS, killed.signal)
    connecting.delete(address)
    const mayOpen = phone.isRadioOn && !isCrowded && !killed.signal.aborted
    if (!mayOpen || !remote?.accepts(isSecure)) reject("EUNSPECIFIED")
    if (isSecure) remote.printer.isPaired = true
    hold(remote, options.connectionType === "binary")
    return mapOf(remote)
  }

  function discover(resolve: (devices: object[]) => void): void {
    const isBlind = phone.apiLevel < 31 && !phone.granted.has(LOCATION)
    const found = [...remotes.values()]
      .filter((remote) => !isBlind && remote.isOn() && !remote.printer.isPaired)
      .map(mapOf)
    const timers = [
      clock.after(FOUND_MS, () => {
        for (const device of found.flatMap((one) => [one, one])) {
          need(CONNECT, "A discovered device's getName")
          emit("DEVICE_DISCOVERED", { device })
        }
      }),
      clock.after(DISCOVERY_MS, () => discovery?.end(true)),
    ]
    discovery = {
      end(isHeard) {
        discovery = null
        timers.forEach((cancel) => cancel())
        if (isHeard) resolve(found)
      },
    }
  }

  /** Work that is handed to another thread is returned as `later`. */
  const methods: Record<string, (...args: never[]) => unknown> = {
    isBluetoothEnabled: () => phone.isRadioOn,
    requestBluetoothEnabled() {
      if (phone.isRadioOn) return true
      need(CONNECT, "ACTION_REQUEST_ENABLE")
      if (!phone.agreesToTurnOn) reject("EUNSPECIFIED")
      return (phone.isRadioOn = true)
    },
    getBondedDevices() {
      needRadio()
      need(CONNECT, "getBondedDevices")
      return [...remotes.values()].map(mapOf).filter(({ bonded }) => bonded)
    },
    startDiscovery() {
      needRadio()
      if (discovery) reject("BLUETOOTH_IN_DISCOVERY")
      need(SCAN, "startDiscovery")
      return { later: new Promise(discover) }
    },
    cancelDiscovery() {
      needRadio()
      need(SCAN, "cancelDiscovery")
      discovery?.end(true)
      return true
    },
    connectToDevice(address: string, options: Options) {
      needRadio()
      if (connecting.has(address)) reject("ALREADY_CONNECTING")
      if (!/^([0-9A-F]{2}:){5}[0-9A-F]{2}$/.test(address))
        crash(`${address} is not a valid Bluetooth address`)
      need(CONNECT, "connectToDevice")
      return connections.has(address)
        ? mapOf(remotes.get(address)!)
        : { later: connect(address, options) }
    },
    disconnectFromDevice(address: string) {
      close(address, held(address))
      return connections.delete(address)
    },
    isDeviceConnected(address: string) {
      needRadio()
      return connections.has(address)
    },
    async writeToDevice(address: string, base64: string) {
      const bytes = Uint8Array.from(Buffer.from(base64, "base64"))
      await remotes
        .get(address)!
        .write(held(address), bytes)
        .catch(() => reject("WRITE_FAILED"))
      return true
    },
    readFromDevice(address: string) {
      const { inbox, isBinary } = held(address)
      // The default, delimited connection has nothing until a line is whole.
      if (!isBinary) return null
      const base64 = Buffer.from(inbox.splice(0)).toString("base64")
      return base64.replace(/.{1,76}/g, "$&\n")
    },
    availableFromDevice: (address: string) => held(address) && INBOX_BYTES,
    pairDevice: () => ({ later: new Promise(() => {}) }),
    addListener(event: string) {
      const [type, address] = event.split("@")
      if (type === "DEVICE_READ" && !connections.has(address))
        crash(`Cannot read from ${event}, not currently connected`)
    },
    removeListener: () => {},
  }

  /** Runs on the one thread of all native modules. A dead app hears nothing. */
  function onThread(work: () => unknown): Promise<unknown> {
    return new Promise((resolve, fail) => {
      const ifAlive = (settle: (value: unknown) => void) => (value: unknown) =>
        killed.signal.aborted || settle(value)
      thread(async () => killed.signal.aborted || work())
        .then((result) => (result as { later?: unknown })?.later ?? result)
        .then(ifAlive(resolve), ifAlive(fail))
    })
  }

  const module = Object.fromEntries(
    Object.entries(methods).map(([method, run]) => [
      method,
      (...args: never[]) =>
        onThread(() => {
          phone.calls.push({ method, args })
          return run(...args)
        }),
    ]),
  )

  return {
    module,
    onThread,
    aclDisconnected,
    /** Its receiver is gone, so the promise of a discovery never settles. */
    abandonDiscovery: () => discovery?.end(false),
    isDiscovering: () => discovery !== null,
    kill() {
      killed.abort()
      discovery?.end(false)
      connections.clear()
      for (const remote of remotes.values()) remote.wire = null
    },
  }
}

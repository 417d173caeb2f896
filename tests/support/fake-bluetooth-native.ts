import { Buffer } from "buffer"

import { type Clock, sleep } from "@/lib/clock"
import { createQueue } from "@/lib/queue"
import type { Remote, Wire } from "@/tests/support/fake-bluetooth-printer"

// RNBluetoothClassicModule.java of react-native-bluetooth-classic 1.73.0-rc.17,
// for one run of its JavaScript. `isPatched` marks what patches/ changes.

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
  isPatched: boolean
  clock: Clock
  remotes: Map<string, Remote>
  granted: Set<string>
  isRadioOn: boolean
  isPaused: boolean
  agreesToTurnOn: boolean
  startsDiscovery: boolean
  calls: { method: string; args: unknown[] }[]
  whenRunning(call: () => void): void
}

type Connection = Wire & {
  isListenedTo: boolean
  writing: Promise<void> | null
}
type Options = { connectionType?: string; secure?: boolean }

/** Fails the running test, however well the app catches errors. */
function noteCrash(reason: string): Error {
  const error = new Error(`The app would crash: ${reason}`)
  expect.getState().suppressedErrors.push(error)
  return error
}

function crash(reason: string): never {
  throw noteCrash(reason)
}

function reject(code: string): never {
  throw Object.assign(new Error(code), { code })
}

function mapOf({ printer }: Remote) {
  const { name, address, isPaired, type } = printer
  return {
    address,
    id: address,
    name: name ?? address,
    bonded: isPaired,
    type,
    extra: {},
    ...(name && { deviceClass: { deviceClass: 1664, majorClass: 1536 } }),
  }
}

export function createNative(
  phone: Phone,
  emitToApp: (event: string, body: object) => void,
) {
  const { clock, remotes } = phone
  const connections = new Map<string, Connection>()
  const connecting = new Set<string>()
  const killed = new AbortController()
  const thread = createQueue()
  let isReloaded = false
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

  function forget(address: string, closesSocket: boolean): void {
    const connection = connections.get(address)
    connections.delete(address)
    if (connection && closesSocket) remotes.get(address)!.close(connection)
  }

  const isGone = (): boolean => isReloaded || killed.signal.aborted

  function emit(event: string, body: object): void {
    if (!isGone()) emitToApp(event, body)
  }

  /** The broadcast that follows the end of any device's link, Low Energy ones too. */
  function aclDisconnected(device: { address: string }): void {
    if (phone.isPaused) return
    if (!phone.isPatched) forget(device.address, false)
    emit("DEVICE_DISCONNECTED", { device })
  }

  function hold(remote: Remote, isBinary: boolean): void {
    const { address } = remote.printer
    const readerFails = (): void => {
      connections.delete(address)
      remote.close(connection)
      emit(`DEVICE_DISCONNECTED@${address}`, { message: "read failed" })
    }
    const inbox: number[] = []
    const connection: Connection = {
      isListenedTo: false,
      writing: null,
      onData(bytes) {
        // The reader needs the lock that a write holds.
        if (connection.writing && !phone.isPatched)
          return void connection.writing.then(() => connection.onData(bytes))
        if (inbox.push(...bytes) > INBOX_BYTES) return readerFails()
        // The default, delimited connection has nothing until a line is whole.
        if (!connection.isListenedTo || !isBinary) return
        const base64 = Buffer.from(inbox.splice(0)).toString("base64")
        const data = base64.replace(/.{1,76}/g, "$&\n")
        emit(`DEVICE_READ@${address}`, { device: mapOf(remote), data })
      },
      onBreak() {
        readerFails()
        aclDisconnected(mapOf(remote))
      },
    }
    connections.set(address, connection)
    remote.open(connection)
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
    if (isReloaded) forget(address, phone.isPatched)
    return mapOf(remote)
  }

  /** Android knows that a device is dual-mode only once it has seen both sides. */
  function sightingsOf(device: ReturnType<typeof mapOf>): object[] {
    const first =
      device.type === "DUAL" ? { ...device, type: "LOW_ENERGY" } : device
    return [first, phone.isPatched ? device : first]
  }

  function discover(resolve: (devices: object[]) => void): void {
    const isBlind = phone.apiLevel < 31 && !phone.granted.has(LOCATION)
    const found = [...remotes.values()]
      .filter((remote) => !isBlind && remote.isOn() && !remote.printer.isPaired)
      .map(mapOf)
    const timers = [
      clock.after(FOUND_MS, () => {
        for (const device of found.flatMap(sightingsOf)) {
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

  function setListenedTo(event: string, isListenedTo: boolean): void {
    const [type, address] = event.split("@")
    const connection = connections.get(address)
    if (type !== "DEVICE_READ") return
    if (connection) connection.isListenedTo = isListenedTo
    else if (isListenedTo && !phone.isPatched)
      noteCrash(`Cannot read from ${event}, not currently connected`)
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
      if (phone.startsDiscovery) return { later: new Promise(discover) }
      if (phone.isPatched) reject("DISCOVERY_FAILED")
      // Its receiver waits for an end that never comes, until the app is left.
      discovery = { end: (isHeard) => void (isHeard || (discovery = null)) }
      return { later: new Promise(() => {}) }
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
      held(address)
      forget(address, true)
      return true
    },
    isDeviceConnected(address: string) {
      needRadio()
      return connections.has(address)
    },
    async writeToDevice(address: string, base64: string) {
      const bytes = Uint8Array.from(Buffer.from(base64, "base64"))
      const connection = held(address)
      const write = remotes.get(address)!.write(connection, bytes)
      const unlock = (): void => void (connection.writing = null)
      connection.writing = write.then(unlock, unlock)
      await write.catch(() => reject("WRITE_FAILED"))
      return true
    },
    pairDevice: () => ({ later: new Promise(() => {}) }),
    addListener: (event: string) => setListenedTo(event, true),
    removeListener: (event: string) => setListenedTo(event, false),
  }

  /** Runs on the one thread of all native modules. A dead app hears nothing. */
  function onThread(work: () => unknown): Promise<unknown> {
    return new Promise((resolve, fail) => {
      const ifAlive = (settle: (value: unknown) => void) => (value: unknown) =>
        phone.whenRunning(() => isGone() || settle(value))
      thread(async () => isGone() || work())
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
    /** The process lives on, and with it the sockets and attempts to connect. */
    reload() {
      isReloaded = true
      discovery?.end(false)
      for (const address of connections.keys()) forget(address, phone.isPatched)
    },
    kill() {
      killed.abort()
      discovery?.end(false)
      connections.clear()
      for (const remote of remotes.values()) remote.close(remote.wire())
    },
  }
}

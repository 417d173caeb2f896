import { Buffer } from "buffer"
import { DeviceEventEmitter, Linking } from "react-native"
import Bluetooth from "react-native-bluetooth-classic"

import { type Clock, within } from "@/lib/clock"
import { codeOf, failingAs, Failure } from "@/lib/failure"
import type { Access, Device, PrinterLink } from "@/lib/sending/printer-link"
import { mayScan, mayUseBluetooth } from "@/services/bluetooth-permissions"
import type { SocketKind, SocketKinds } from "@/services/storage/socket-kinds"

/** Android ends a discovery after about 12 s, but the library may never say so. */
const SCAN_MS = 20000

/** A stalled write blocks the thread that answers every other native call. */
const ANSWER_MS = 5000

const ignore = (): void => {}

const toDevice = ({ name, address }: Device): Device => ({
  name: name?.trim() || address,
  address,
})

function openSocket(address: string, kind: SocketKind): Promise<unknown> {
  // The library reads `secure`, not the `secureSocket` of its types.
  const options = { connectionType: "binary", secure: kind === "secure" }
  return Bluetooth.connectToDevice(address, options)
}

export function createBluetoothLink(
  clock: Clock,
  socketKinds: SocketKinds,
): PrinterLink {
  const attempts = new Map<string, Promise<void>>()
  const promptly = <T>(call: Promise<T>): Promise<T> =>
    within(clock, ANSWER_MS, "stalled", call)

  async function access(mayAsk: boolean): Promise<Access> {
    const isEnabled = await promptly(Bluetooth.isBluetoothEnabled())
    if (!(await mayUseBluetooth(mayAsk))) return "denied"
    return isEnabled ? "ready" : "off"
  }

  // Without the permission, the library's calls crash the app.
  async function requireAccess(): Promise<void> {
    const state = await access(false)
    if (state !== "ready")
      throw new Failure(state === "off" ? "bluetoothOff" : "bluetoothDenied")
  }

  function disconnect(address: string): Promise<void> {
    return promptly(Bluetooth.disconnectFromDevice(address)).then(
      ignore,
      ignore,
    )
  }

  async function open(address: string): Promise<void> {
    await requireAccess()
    const usual = await promptly(socketKinds.read(address)).catch(
      (): SocketKind => "secure",
    )
    await Bluetooth.cancelDiscovery()
    // The library would hand back a dead socket that it still holds.
    await disconnect(address)
    // A secure socket makes Android pair first, and some clones accept only an
    // insecure one. The wrong kind can use up all of auto-connect's time.
    await openSocket(address, usual).catch(async () => {
      const other = usual === "secure" ? "insecure" : "secure"
      await openSocket(address, other)
      void socketKinds.write(address, other).catch(ignore)
    })
  }

  return {
    access,
    disconnect,
    async turnOn() {
      if (await mayUseBluetooth(true))
        await Bluetooth.requestBluetoothEnabled().catch(ignore)
    },
    openPairingSettings: () =>
      Linking.sendIntent("android.settings.BLUETOOTH_SETTINGS"),
    showPermissionSettings: () => Linking.openSettings(),
    list: () =>
      failingAs("bluetoothOff", async () => {
        await requireAccess()
        return (await promptly(Bluetooth.getBondedDevices())).map(toDevice)
      }),
    async scan(onFound, stop) {
      await requireAccess()
      if (!(await mayScan())) throw new Failure("scanDenied")
      if (stop.aborted) return
      const subscription = Bluetooth.onDeviceDiscovered(({ device }) => {
        // These have no serial port, so they can never connect.
        if (device.type !== "LOW_ENERGY") onFound(toDevice(device))
      })
      try {
        await within(
          clock,
          SCAN_MS,
          "cancelled",
          Bluetooth.startDiscovery(),
          stop,
        )
      } catch (error) {
        void Bluetooth.cancelDiscovery().catch(ignore)
        if (!(error instanceof Failure)) throw new Failure("scanFailed", error)
      } finally {
        subscription.remove()
      }
    },
    connect(address) {
      const attempt =
        attempts.get(address) ??
        failingAs("connectFailed", () => open(address)).finally(() =>
          attempts.delete(address),
        )
      attempts.set(address, attempt)
      return attempt
    },
    isConnected: (address) =>
      requireAccess()
        .then(() => promptly(Bluetooth.isDeviceConnected(address)))
        // No answer means that a write is waiting for the printer, not a drop.
        .catch((error: unknown) => codeOf(error) === "stalled"),
    async write(address, bytes) {
      await failingAs("disconnected", () =>
        Bluetooth.writeToDevice(address, Buffer.from(bytes)),
      )
    },
    onData: (address, listener) =>
      Bluetooth.onDeviceRead(address, ({ data }) =>
        listener(Buffer.from(data, "base64")),
      ).remove,
    onDisconnect(address, listener) {
      // The library's onDeviceDisconnected also fires for Low Energy links.
      const subscriptions = [
        DeviceEventEmitter.addListener(
          `DEVICE_DISCONNECTED@${address}`,
          listener,
        ),
        Bluetooth.onBluetoothDisabled(listener),
      ]
      return () =>
        subscriptions.forEach((subscription) => subscription.remove())
    },
  }
}

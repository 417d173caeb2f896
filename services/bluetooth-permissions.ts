import { type Permission, PermissionsAndroid, Platform } from "react-native"

const { BLUETOOTH_CONNECT, BLUETOOTH_SCAN, ACCESS_FINE_LOCATION } =
  PermissionsAndroid.PERMISSIONS

const hasNearbyDevices = (): boolean => Number(Platform.Version) >= 31

async function obtain(
  permissions: Permission[],
  mayAsk: boolean,
): Promise<boolean> {
  const held = await Promise.all(
    permissions.map((name) => PermissionsAndroid.check(name)),
  )
  if (held.every(Boolean)) return true
  if (!mayAsk) return false
  const answers = await PermissionsAndroid.requestMultiple(permissions)
  return permissions.every(
    (name) => answers[name] === PermissionsAndroid.RESULTS.GRANTED,
  )
}

/** Before Android 12, paired printers need no permission. */
export function mayUseBluetooth(mayAsk: boolean): Promise<boolean> {
  return obtain(
    hasNearbyDevices() ? [BLUETOOTH_CONNECT, BLUETOOTH_SCAN] : [],
    mayAsk,
  )
}

/** Before Android 12, a scan counts as finding the phone's location. */
export function mayScan(): Promise<boolean> {
  return obtain(hasNearbyDevices() ? [] : [ACCESS_FINE_LOCATION], true)
}

import AsyncStorage from "@react-native-async-storage/async-storage"
import { reloadAppAsync } from "expo"
import { I18nManager } from "react-native"

const RELOADED_FOR = "reloadedForDirection"

export function isMirrored(): boolean {
  return I18nManager.isRTL
}

/**
 * React Native takes a new direction only when it loads. This reloads once for
 * each change, so a reload that does not take cannot loop. `closeSocket` comes
 * first, since a printer whose socket is left open refuses the next one.
 */
export async function applyDirection(
  isRightToLeft: boolean,
  closeSocket: () => Promise<void>,
): Promise<void> {
  I18nManager.forceRTL(isRightToLeft)
  if (I18nManager.isRTL === isRightToLeft)
    return AsyncStorage.removeItem(RELOADED_FOR)
  if ((await AsyncStorage.getItem(RELOADED_FOR)) === String(isRightToLeft))
    return
  await closeSocket()
  await AsyncStorage.setItem(RELOADED_FOR, String(isRightToLeft))
  await reloadAppAsync()
}

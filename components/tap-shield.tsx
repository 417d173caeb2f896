import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { create } from "zustand"

import { DOUBLE_TAP_MS } from "@/lib/double-tap"

const useIsShielding = create<boolean>(() => false)

let timer: ReturnType<typeof setTimeout> | undefined

/**
 * For when something new has come under the finger: the second tap of a double
 * tap was not aimed at it.
 */
export function shieldTaps(): void {
  useIsShielding.setState(true)
  clearTimeout(timer)
  timer = setTimeout(() => useIsShielding.setState(false), DOUBLE_TAP_MS)
}

/** Invisible, and over everything before it. Each window needs its own. */
export function TapShield(): ReactElement | null {
  if (!useIsShielding()) return null
  return (
    <View
      testID="tap-shield"
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  )
}

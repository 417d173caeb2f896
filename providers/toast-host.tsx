import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"
import { create } from "zustand"

import { Button } from "@/components/button"
import { shieldTaps } from "@/components/tap-shield"
import { ToastCard } from "@/components/toast-card"
import { codeOf } from "@/lib/failure"
import { ProgressToast } from "@/providers/progress-toast"
import { useKeyboardHeight } from "@/providers/use-keyboard-height"
import { useActivity } from "@/store/activity"
import { translator } from "@/store/language"

/** Clears the tab bar, or a stacked screen's buttons. */
const BAR_HEIGHT = 72

const LOOKS = {
  success: { icon: "checkmark-circle-outline", hue: "green" },
  error: { icon: "alert-circle-outline", hue: "red" },
  info: { icon: "information-circle-outline", hue: "indigo" },
} as const

// CSS has no `box-none`, so this cannot be a class.
const layer = StyleSheet.create({
  seeThrough: { pointerEvents: "box-none", alignItems: "center" },
  messages: { flex: 1, width: "100%" },
})

type Kind = keyof typeof LOOKS
type Notification = {
  kind: Kind
  text: string
  undo?: () => Promise<unknown>
  /** Called once, when `undo` has ended or can no longer be tapped. */
  onGone?: () => void
}

let shown: Notification | null = null

function endShown(): void {
  const ended = shown
  shown = null
  ended?.onGone?.()
}

function undoShown(): void {
  if (!shown?.undo) return
  const { undo, onGone } = shown
  shown = null
  Toast.hide()
  shieldTaps()
  void reporting(undo()).then(onGone)
}

/** The height of what the screen in view has above the tab bar. */
export const useFooterHeight = create<number>(() => 0)

export function notify(
  kind: Kind,
  text: string,
  undo?: Notification["undo"],
  onGone?: Notification["onGone"],
): void {
  endShown()
  shown = { kind, text, undo, onGone }
  const visibilityTime = undo || kind === "error" ? 8000 : 3000
  Toast.show({ props: shown, visibilityTime, onHide: endShown })
  AccessibilityInfo.announceForAccessibility(text)
}

export function notifyFailure(error: unknown): void {
  notify("error", translator.t(`failure.${codeOf(error)}`))
}

/** Shows an error toast if `work` fails. Resolves with whether it worked. */
export function reporting(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    (error: unknown) => {
      notifyFailure(error)
      return false
    },
  )
}

function Message({ kind, text, undo }: Notification): ReactElement {
  const { t } = useTranslation()
  return (
    <ToastCard {...LOOKS[kind]} text={text}>
      {undo && (
        <Button kind="plain" label={t("common.undo")} onPress={undoShown} />
      )}
    </ToastCard>
  )
}

const CONFIG: ToastConfig = {
  card: ({ props, isVisible }) => isVisible && <Message {...props} />,
}

/** Progress has a place of its own, so that no message hides its Cancel. */
export function ToastHost(): ReactElement {
  const bottom =
    useSafeAreaInsets().bottom +
    Math.max(BAR_HEIGHT, useKeyboardHeight()) +
    useFooterHeight()
  const isPrinting = useActivity((state) => state.progress !== null)
  const storageFaults = useActivity((state) => state.storageFaults)

  useEffect(() => {
    if (isPrinting) Toast.hide()
  }, [isPrinting])

  useEffect(() => {
    if (storageFaults > 0) notify("error", translator.t("failure.storage"))
  }, [storageFaults])

  return (
    <View style={[StyleSheet.absoluteFill, layer.seeThrough, { bottom }]}>
      <View style={[layer.seeThrough, layer.messages]}>
        <Toast config={CONFIG} type="card" position="bottom" bottomOffset={8} />
      </View>
      <ProgressToast />
    </View>
  )
}

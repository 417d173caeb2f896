import { type ReactElement, type ReactNode, useEffect } from "react"
import { AccessibilityInfo, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { create } from "zustand"

import { Button } from "@/components/button"
import { shieldTaps } from "@/components/tap-shield"
import { ToastCard } from "@/components/toast-card"
import { ToastContext } from "@/components/toast-slot"
import { codeOf } from "@/lib/failure"
import { ProgressToast } from "@/providers/progress-toast"
import { hasJobs, useActivity } from "@/store/activity"
import { translator } from "@/store/language"

const BRIEF_MS = 3000
const LONG_MS = 8000

const LOOKS = {
  success: { icon: "checkmark-circle-outline", hue: "green" },
  error: { icon: "alert-circle-outline", hue: "red" },
  info: { icon: "information-circle-outline", hue: "indigo" },
} as const

type Action = { label: string; run(): Promise<unknown> }
type Toast = {
  kind: keyof typeof LOOKS
  text: string
  action?: Action
  /** Called once, when the action has ended or can no longer be tapped. */
  onGone?(): void
}

const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }))

/** Takes the toast away, and with it whatever it offers. */
export function dismissToast(): void {
  const { shown } = useToast.getState()
  useToast.setState({ shown: null })
  shown?.onGone?.()
}

/** Returns what dismisses this toast, and leaves any later one. */
function show(toast: Toast): () => void {
  const dismiss = (): void => {
    if (useToast.getState().shown === toast) dismissToast()
  }
  dismissToast()
  useToast.setState({ shown: toast })
  const needsTime = toast.action || toast.kind === "error"
  setTimeout(dismiss, needsTime ? LONG_MS : BRIEF_MS)
  AccessibilityInfo.announceForAccessibility(toast.text)
  return dismiss
}

function runAction(): void {
  const { shown } = useToast.getState()
  if (!shown?.action) return
  useToast.setState({ shown: null })
  shieldTaps()
  void reporting(shown.action.run()).then(shown.onGone)
}

export function notify(
  kind: Toast["kind"],
  text: string,
  undo?: Action["run"],
  onGone?: Toast["onGone"],
): void {
  const action = undo && { label: translator.t("common.undo"), run: undo }
  show({ kind, text, action, onGone })
}

/** A toast with a button other than Undo. Returns what withdraws it. */
export function offer(text: string, action: Action): () => void {
  return show({ kind: "info", text, action })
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

function Message(): ReactElement | null {
  const shown = useToast((state) => state.shown)
  if (!shown) return null
  const { kind, text, action } = shown
  return (
    <ToastCard {...LOOKS[kind]} text={text}>
      {action && (
        <Button kind="plain" label={action.label} onPress={runAction} />
      )}
    </ToastCard>
  )
}

const useClaims = create(() => 0)

const TOASTS = {
  // Progress comes last, so that a message neither hides nor moves its Cancel.
  cards: (
    <>
      <Message />
      <ProgressToast />
    </>
  ),
  claim(): () => void {
    useClaims.setState((claims) => claims + 1)
    return () => useClaims.setState((claims) => claims - 1)
  },
}

/** For a screen that has no `ToastSlot`. */
function ToastsBelow(): ReactElement | null {
  const { bottom } = useSafeAreaInsets()
  const isClaimed = useClaims((claims) => claims > 0)
  const hasMessage = useToast(({ shown }) => shown !== null)
  const isPrinting = useActivity(hasJobs)
  if (isClaimed || !(hasMessage || isPrinting)) return null
  return (
    <View className="bg-page pt-2" style={{ paddingBottom: bottom }}>
      {TOASTS.cards}
    </View>
  )
}

type ToastHostProps = { children: ReactNode }

/** Toasts take their room in the layout, and so cover nothing. */
export function ToastHost({ children }: ToastHostProps): ReactElement {
  const isPrinting = useActivity(hasJobs)
  const storageFaults = useActivity((state) => state.storageFaults)

  // The last print's result must not be read as this one's.
  useEffect(() => {
    if (isPrinting) dismissToast()
  }, [isPrinting])

  useEffect(() => {
    if (storageFaults > 0) notify("error", translator.t("failure.storage"))
  }, [storageFaults])

  return (
    <ToastContext value={TOASTS}>
      {children}
      <ToastsBelow />
    </ToastContext>
  )
}

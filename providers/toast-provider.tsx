import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"
import { create } from "zustand"

import { Button } from "@/components/button"
import { ToastCard } from "@/components/toast-card"
import { codeOf } from "@/lib/print/failure"
import { useActivity } from "@/store/activity"
import { translator } from "@/store/language"
import { spooler } from "@/store/printing"

/** Clears the tab bar, or a stacked screen's buttons. */
const BAR_HEIGHT = 80
const PROGRESS_HEIGHT = 64

const LOOKS = {
  success: { icon: "checkmark-circle-outline", hue: "green" },
  error: { icon: "alert-circle-outline", hue: "red" },
  info: { icon: "information-circle-outline", hue: "indigo" },
} as const

type Kind = keyof typeof LOOKS
type Notification = { kind: Kind; text: string; undo?: () => Promise<unknown> }

/** The height of what the screen in view has above the tab bar. */
export const useFooterHeight = create<number>(() => 0)

export function notify(
  kind: Kind,
  text: string,
  undo?: Notification["undo"],
): void {
  const visibilityTime = undo || kind === "error" ? 8000 : 3000
  Toast.show({ type: "card", props: { kind, text, undo }, visibilityTime })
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
  const onUndo = (): void => {
    Toast.hide()
    void reporting(undo!())
  }
  return (
    <ToastCard {...LOOKS[kind]} text={text}>
      {undo && (
        <Button kind="plain" label={t("common.undo")} onPress={onUndo} />
      )}
    </ToastCard>
  )
}

const CONFIG: ToastConfig = {
  card: ({ props, isVisible }) => isVisible && <Message {...props} />,
}

function ProgressToast(): ReactElement | null {
  const { t } = useTranslation()
  const progress = useActivity((state) => state.progress)
  if (!progress) return null
  const { copy, copies, percent, isPaused } = progress
  const text = isPaused
    ? t("job.tear", { copy, copies })
    : `${t("job.printing", { copy, copies })} · ${t("job.percent", { percent })}`
  return (
    <ToastCard icon="print-outline" hue="indigo" text={text} percent={percent}>
      <Button
        kind="plain"
        label={t("common.cancel")}
        onPress={spooler.cancel}
      />
      {isPaused && (
        <Button
          label={t("job.next")}
          onPress={spooler.proceed}
          className="m-2 grow"
        />
      )}
    </ToastCard>
  )
}

/** Progress has a place of its own, so that no message hides its Cancel. */
export function ToastProvider(): ReactElement {
  const bottom = useSafeAreaInsets().bottom + BAR_HEIGHT + useFooterHeight()
  const isPrinting = useActivity((state) => state.progress !== null)
  const storageFaults = useActivity((state) => state.storageFaults)

  useEffect(() => {
    if (isPrinting) Toast.hide()
  }, [isPrinting])

  useEffect(() => {
    if (storageFaults > 0) notify("error", translator.t("failure.storage"))
  }, [storageFaults])

  return (
    <>
      <View
        className="absolute inset-x-0 items-center"
        style={{ bottom, pointerEvents: "box-none" }}
      >
        <ProgressToast />
      </View>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={bottom + (isPrinting ? PROGRESS_HEIGHT : 0)}
      />
    </>
  )
}

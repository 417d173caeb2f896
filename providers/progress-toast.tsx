import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { shieldTaps } from "@/components/tap-shield"
import { ToastCard } from "@/components/toast-card"
import { useActivity } from "@/store/activity"
import { progressTracker } from "@/store/printing"

/** Either tap changes the card, and so what lies under the finger. */
const shielded = (act: () => void) => (): void => {
  shieldTaps()
  act()
}

export function ProgressToast(): ReactElement | null {
  const { t } = useTranslation()
  const progress = useActivity((state) => state.progress)
  const number = useActivity((state) => state.waiting.length)
  const waiting = number > 0 ? [t("job.waiting", { number })] : []
  if (!progress) {
    return number > 0 ? (
      <ToastCard icon="time-outline" hue="amber" text={waiting[0]} />
    ) : null
  }

  const { copy, copies, percent, isPaused } = progress
  const state = isPaused
    ? t("job.tear", { copy, copies })
    : `${t("job.printing", { copy, copies })} · ${t("job.percent", { percent })}`
  return (
    <ToastCard
      icon="print-outline"
      hue="indigo"
      text={[state, ...waiting].join("\n")}
      percent={percent}
    >
      <Button
        kind="plain"
        label={t("common.cancel")}
        onPress={shielded(progressTracker.cancel)}
      />
      {isPaused && (
        <Button
          label={t("job.next")}
          onPress={shielded(progressTracker.proceed)}
          className="m-2 grow"
        />
      )}
    </ToastCard>
  )
}

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { ToastCard } from "@/components/toast-card"
import { useActivity } from "@/store/activity"
import { spooler } from "@/store/printing"

export function ProgressToast(): ReactElement | null {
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

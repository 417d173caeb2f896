import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { shieldTaps } from "@/components/tap-shield"
import { ToastCard } from "@/components/toast-card"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { Progress } from "@/lib/sending/progress"
import { allPlaces } from "@/lib/slip/slips"
import { ask } from "@/providers/sheet-host"
import { useActivity } from "@/store/activity"
import { cancelWaiting, progressTracker } from "@/store/printing"
import { countOf, nameOf, unitOf } from "@/store/sale-words"

/** Either tap changes the card, and so what lies under the finger. */
const shielded = (act: () => void) => (): void => {
  shieldTaps()
  act()
}

type WaitingButtonProps = { waiting: HistoryEntry[] }

/** Leads to each waiting print's own Cancel. */
function WaitingButton({ waiting }: WaitingButtonProps): ReactElement {
  const { t } = useTranslation()
  const title = t("job.waiting", { number: waiting.length })
  const showAll = (): void =>
    ask({
      title,
      options: waiting.map((entry) => ({
        title: t("job.named", {
          result: t("common.cancel"),
          name: nameOf(entry),
        }),
        hint: countOf(entry, entry.places.length),
        icon: "close-circle-outline",
        hue: "red",
        onPress: () => cancelWaiting(entry.id),
      })),
    })
  return (
    <Button
      kind="plain"
      icon="time-outline"
      label={String(waiting.length)}
      spokenLabel={title}
      onPress={showAll}
    />
  )
}

function useProgressText({
  entry,
  index,
  waitsForTap,
  pause,
}: Progress): string {
  const { t } = useTranslation()
  const { unit, total } = useMemo(
    () =>
      entry
        ? { unit: unitOf(entry), total: allPlaces(entry).length }
        : { unit: "job" as const, total: 1 },
    [entry],
  )
  const values = { place: (entry?.places[index] ?? 0) + 1, total }
  if (pause) return t("job.paused", { reason: t(`failure.${pause}`) })
  if (waitsForTap) return t(`${unit}.tear`, values)
  return t(`${unit}.printing`, values)
}

type ProgressCardProps = { progress: Progress; waiting: HistoryEntry[] }

function ProgressCard({ progress, waiting }: ProgressCardProps): ReactElement {
  const { t } = useTranslation()
  const { pause, percent, waitsForTap } = progress
  let text = useProgressText(progress)
  if (waiting.length > 0)
    text += `\n${t("job.waiting", { number: waiting.length })}`
  else if (!pause && !waitsForTap) text += ` · ${t("job.percent", { percent })}`
  return (
    <ToastCard
      icon={pause ? "pause-circle-outline" : "print-outline"}
      hue={pause ? "amber" : "indigo"}
      text={text}
      percent={percent}
    >
      {waiting.length > 0 && <WaitingButton waiting={waiting} />}
      <Button
        kind="plain"
        label={t("common.cancel")}
        onPress={shielded(progressTracker.cancel)}
      />
      {waitsForTap && (
        <Button
          label={t("job.next")}
          onPress={shielded(progressTracker.proceed)}
          className="m-2 grow"
        />
      )}
    </ToastCard>
  )
}

export function ProgressToast(): ReactElement | null {
  const { t } = useTranslation()
  const progress = useActivity((state) => state.progress)
  const waiting = useActivity((state) => state.waiting)
  if (progress) return <ProgressCard progress={progress} waiting={waiting} />
  if (waiting.length === 0) return null
  return (
    <ToastCard
      icon="print-outline"
      hue="amber"
      text={t("job.waiting", { number: waiting.length })}
    >
      <WaitingButton waiting={waiting} />
    </ToastCard>
  )
}

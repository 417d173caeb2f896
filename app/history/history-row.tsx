import { memo, type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { loadIntoPrint } from "@/app/actions/draft"
import { progressNote, reprintOptions } from "@/app/actions/print"
import { HistoryCard } from "@/components/history-card"
import { SwipeToDelete } from "@/components/swipe-to-delete"
import { deviceMoment, timePatternOf, writeMoment } from "@/lib/calendar/dates"
import { firstLine } from "@/lib/text"
import { ask } from "@/providers/sheet-host"
import { notify, reporting } from "@/providers/toast-host"
import { imageUri } from "@/services/image-files"
import type { StoredEntry } from "@/services/storage/history"
import { deleteEntry } from "@/store/history"
import { currentLanguage } from "@/store/language"
import { useLiveEntry } from "@/store/outcomes"
import { useSettings } from "@/store/settings"

function useThumbnail(path: string | null): string | null {
  const [uri, setUri] = useState<string | null>(null)
  useEffect(() => {
    if (path) imageUri(path).then(setUri, () => setUri(null))
  }, [path])
  return uri
}

type HistoryRowProps = { entry: StoredEntry }

export const HistoryRow = memo(function HistoryRow({
  entry: stored,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation()
  const { entry, stage } = useLiveEntry(stored)
  const thumbnail = useThumbnail(entry.imagePath)
  const pattern = useSettings((settings) => timePatternOf(settings.dateFormat))
  const time = writeMoment(
    deviceMoment(new Date(entry.createdAt)),
    pattern,
    currentLanguage(),
  )

  const name = firstLine(entry.content) || t(`kind.${entry.kind}`)

  const remove = (): Promise<boolean> =>
    reporting(
      deleteEntry(entry).then(({ undo, release }) =>
        notify("info", t("common.deleted", { name }), undo, release),
      ),
    )
  const showMenu = (): void => {
    if (stage) return notify("info", t("job.busy"))
    ask({
      title: name,
      message: entry.isDamaged ? t("history.damaged") : progressNote(entry),
      options: [
        ...(entry.isDamaged ? [] : reprintOptions(entry)),
        {
          title: t("history.copyToPrint"),
          icon: "copy-outline",
          onPress: () =>
            loadIntoPrint({ ...entry, treatment: entry.options.treatment }),
        },
        {
          title: t("common.delete"),
          icon: "trash-outline",
          hue: "red",
          onPress: remove,
        },
      ],
    })
  }

  return (
    <SwipeToDelete enabled={!stage} onDelete={remove}>
      {(isSwiped) => (
        <HistoryCard
          entry={entry}
          time={time}
          thumbnail={thumbnail}
          stage={stage}
          onPress={() => isSwiped || showMenu()}
        />
      )}
    </SwipeToDelete>
  )
})

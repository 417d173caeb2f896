import { memo, type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { loadIntoPrint } from "@/app/actions/draft"
import { progressNote, reprintOptions } from "@/app/actions/print"
import { HistoryCard } from "@/components/history-card"
import { SwipeToDelete } from "@/components/swipe-to-delete"
import { deviceMoment, timePatternOf, writeMoment } from "@/lib/dates"
import type { HistoryEntry } from "@/lib/sending/history-entry"
import { firstLine } from "@/lib/text"
import { ask } from "@/providers/sheet-host"
import { notify, reporting } from "@/providers/toast-host"
import { imageUri } from "@/services/image-files"
import { useActivity } from "@/store/activity"
import { deleteEntry } from "@/store/history"
import { currentLanguage } from "@/store/language"
import { useSettings } from "@/store/settings"

function useThumbnail(path: string | null): string | null {
  const [uri, setUri] = useState<string | null>(null)
  useEffect(() => {
    if (path) imageUri(path).then(setUri, () => setUri(null))
  }, [path])
  return uri
}

type HistoryRowProps = { entry: HistoryEntry }

export const HistoryRow = memo(function HistoryRow({
  entry,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation()
  const thumbnail = useThumbnail(entry.imagePath)
  const pattern = useSettings((settings) => timePatternOf(settings.dateFormat))
  const isPrinting = useActivity(
    (state) => state.progress?.entry?.id === entry.id,
  )
  const time = writeMoment(
    deviceMoment(new Date(entry.createdAt)),
    pattern,
    currentLanguage(),
  )

  const remove = async (): Promise<void> =>
    void (await reporting(deleteEntry(entry)))
  const showMenu = (): void => {
    if (isPrinting) return notify("info", t("job.busy"))
    ask({
      title: firstLine(entry.content) || t(`kind.${entry.kind}`),
      message: progressNote(entry),
      options: [
        ...reprintOptions(entry),
        {
          title: t("history.copyToPrint"),
          icon: "copy-outline",
          onPress: () => loadIntoPrint(entry),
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
    <SwipeToDelete enabled={!isPrinting} onDelete={remove}>
      {(isSwiped) => (
        <HistoryCard
          entry={entry}
          time={time}
          thumbnail={thumbnail}
          isPrinting={isPrinting}
          onPress={() => isSwiped || showMenu()}
        />
      )}
    </SwipeToDelete>
  )
})

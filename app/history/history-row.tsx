import { memo, type ReactElement, useEffect, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"

import { deleteWithUndo } from "@/app/history/delete-entry"
import { factsOf, outcomeNote } from "@/app/history/entry-facts"
import { navigation } from "@/app/routes"
import { HistoryCard } from "@/components/history-card"
import { SwipeToDelete } from "@/components/swipe-to-delete"
import type { Language } from "@/lib/locales/languages"
import { imageUri } from "@/services/image-files"
import type { StoredEntry } from "@/services/storage/history"
import { useLiveEntry } from "@/store/sales"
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
  const language = useTranslation().i18n.language as Language
  const { entry, sale, stage } = useLiveEntry(stored)
  const thumbnail = useThumbnail(entry.imagePath)
  const dateFormat = useSettings((settings) => settings.dateFormat)
  const facts = useMemo(
    () => factsOf(stored, dateFormat, language),
    [stored, dateFormat, language],
  )

  return (
    <SwipeToDelete enabled={!stage} onDelete={() => deleteWithUndo(entry)}>
      {(isSwiped) => (
        <HistoryCard
          {...facts}
          kind={entry.kind}
          thumbnail={thumbnail}
          result={stage ?? entry.status}
          note={stage ? null : outcomeNote(entry, sale)}
          onPress={() =>
            isSwiped || navigation.navigate("HistoryEntry", { entry })
          }
        />
      )}
    </SwipeToDelete>
  )
})

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Image, View } from "react-native"

import { Badge } from "@/components/badge"
import { IconHolder } from "@/components/icon-holder"
import { Label } from "@/components/label"
import { ListCard } from "@/components/list-card"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { slipNumberText } from "@/lib/slip/slip-number"
import { firstLine } from "@/lib/text"

const KIND_ICONS = {
  text: "document-text-outline",
  image: "image-outline",
  qr: "qr-code-outline",
} as const
const RESULT_HUES = {
  sent: "green",
  waiting: "amber",
  printing: "amber",
  failed: "red",
} as const

type HistoryCardProps = {
  entry: HistoryEntry
  time: string
  thumbnail: string | null
  stage: "waiting" | "printing" | null
  onPress(): void
}

export function HistoryCard({
  entry,
  time,
  thumbnail,
  stage,
  onPress,
}: HistoryCardProps): ReactElement {
  const { t } = useTranslation()
  const result = stage ?? entry.status
  const snippet = firstLine(entry.content) || t(`kind.${entry.kind}`)
  const number = slipNumberText(entry)
  const detail = [
    // The override keeps a range in order on a right-to-left phone.
    number && t("history.number", { number: `\u202d${number}\u202c` }),
    time,
    t("common.copies", { count: entry.copies }),
  ]
    .filter(Boolean)
    .join(" · ")
  const error = !stage && entry.error && t(`failure.${entry.error}`)
  const label = [snippet, detail, t(`history.${result}`), error]
    .filter(Boolean)
    .join(", ")
  return (
    <ListCard label={label} onPress={onPress}>
      <IconHolder icon={KIND_ICONS[entry.kind]} />
      <View className="flex-1 gap-0.5">
        {thumbnail ? (
          <Image
            source={{ uri: thumbnail }}
            alt=""
            resizeMethod="resize"
            className="rounded bg-gray-100"
            style={{ width: 96, height: 56 }}
          />
        ) : (
          <Label variant="strong" numberOfLines={1}>
            {snippet}
          </Label>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Label tone="soft" className="shrink">
            {detail}
          </Label>
          <Badge hue={RESULT_HUES[result]} label={t(`history.${result}`)} />
        </View>
        {!!error && <Label tone="danger">{error}</Label>}
      </View>
    </ListCard>
  )
}

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Image, View } from "react-native"

import { Badge } from "@/components/badge"
import { IconHolder } from "@/components/icon-holder"
import { Label } from "@/components/label"
import { ListCard } from "@/components/list-card"
import type { SlipKind } from "@/lib/slip/slip"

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
  kind: SlipKind
  name: string
  /** A bill's. */
  total: string | null
  detail: string
  thumbnail: string | null
  result: keyof typeof RESULT_HUES
  note: string | null
  onPress(): void
}

export function HistoryCard({
  kind,
  name,
  total,
  detail,
  thumbnail,
  result,
  note,
  onPress,
}: HistoryCardProps): ReactElement {
  const { t } = useTranslation()
  const badge = t(`history.${result}`)
  const isFailed = result === "failed"
  const spoken = [
    name,
    total,
    detail,
    ...(isFailed ? [badge, note] : [note, badge]),
  ]
  return (
    <ListCard label={spoken.filter(Boolean).join(", ")} onPress={onPress}>
      <IconHolder icon={KIND_ICONS[kind]} />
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
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Label variant="strong" numberOfLines={1} className="grow basis-24">
              {name}
            </Label>
            {!!total && <Label variant="strong">{total}</Label>}
          </View>
        )}
        {!!note && <Label tone="soft">{detail}</Label>}
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Label tone={isFailed ? "danger" : "soft"} className="grow basis-32">
            {note ?? detail}
          </Label>
          <Badge hue={RESULT_HUES[result]} label={badge} />
        </View>
      </View>
    </ListCard>
  )
}

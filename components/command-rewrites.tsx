import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/button"
import { Label } from "@/components/label"
import { MeaningList } from "@/components/meaning-list"
import { Notice } from "@/components/notice"
import { SectionCard } from "@/components/section-card"
import type { Review } from "@/lib/commands/review"
import { render } from "@/lib/message"

const CONTEXT = 14

type CommandRewritesProps = {
  value: string
  review: Review
  onRewrite(hex: string): void
}

/** How to mend a value: its rewrites first, then where it went wrong. */
export function CommandRewrites({
  value,
  review: { parsed, placeholders, offers },
  onRewrite,
}: CommandRewritesProps): ReactElement {
  const { t } = useTranslation()
  const isSure = offers.length === 1
  const piece =
    !parsed.ok && parsed.error.code === "invalidByte" && parsed.error
  return (
    <>
      {offers.map(({ hex, notation, meanings }) => (
        <SectionCard padded key={hex}>
          <View className="flex-row flex-wrap items-center gap-2">
            <Label
              variant="strong"
              role="heading"
              className="shrink grow basis-44"
            >
              {render(notation, t)}
            </Label>
            <Button
              kind={isSure ? "filled" : "soft"}
              label={t("commands.useRewrite")}
              spokenLabel={`${t("commands.useRewrite")}: ${render(notation, t)}`}
              className="grow"
              onPress={() => onRewrite(hex)}
            />
          </View>
          <MeaningList meanings={meanings} />
        </SectionCard>
      ))}
      {placeholders.length > 0 && (
        <Notice
          text={t("commands.placeholders", { names: placeholders.join(", ") })}
        />
      )}
      {piece && offers.length + placeholders.length === 0 && (
        <View className="gap-1">
          <Label
            variant="mono"
            tone="gray"
            numberOfLines={3}
            className="rounded-lg bg-gray-100 p-3"
          >
            {value.slice(Math.max(0, piece.start - CONTEXT), piece.start)}
            <Label
              testID="invalid-piece"
              variant="mono"
              tone="red"
              className="bg-red-100 underline"
            >
              {value.slice(piece.start, piece.end)}
            </Label>
            {value.slice(piece.end, piece.end + CONTEXT)}
          </Label>
          <Label tone="soft">{t("commands.valueHint")}</Label>
        </View>
      )}
    </>
  )
}

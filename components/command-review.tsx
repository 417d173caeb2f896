import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { Label } from "@/components/label"
import { MeaningList } from "@/components/meaning-list"
import { Notice } from "@/components/notice"
import { SectionCard } from "@/components/section-card"
import type { Review } from "@/lib/commands/review"
import { render } from "@/lib/message"

const CONTEXT = 14

type CommandReviewProps = {
  value: string
  review: Review
  isAttached: boolean
  onRewrite(hex: string): void
  onAttach(): void
}

/** What the editor says about a value: its fault, its meaning, and rewrites. */
export function CommandReview({
  value,
  review,
  isAttached,
  onRewrite,
  onAttach,
}: CommandReviewProps): ReactElement {
  const { t } = useTranslation()
  const { parsed, placeholders, offers, meanings, suggestAttach } = review
  const piece =
    !parsed.ok && parsed.error.code === "invalidByte" && parsed.error
  const warnings = review.warnings.filter(
    ({ code }) => !isAttached || code !== "undoneByNextPrint",
  )
  const attach = { label: t("commands.attachOffer"), onPress: onAttach }
  return (
    <>
      {piece && (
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
      )}
      {placeholders.length > 0 && (
        <Notice
          text={t("commands.placeholders", { names: placeholders.join(", ") })}
        />
      )}
      {parsed.ok && (
        <SectionCard
          padded
          title={t("commands.bytes", { count: parsed.bytes.length })}
        >
          <MeaningList meanings={meanings} />
        </SectionCard>
      )}
      {offers.map((offer) => (
        <SectionCard padded key={offer.hex} title={render(offer.notation, t)}>
          <MeaningList meanings={offer.meanings} />
          <Button
            kind="soft"
            icon="swap-horizontal-outline"
            label={t("commands.useRewrite")}
            spokenLabel={`${t("commands.useRewrite")}: ${render(offer.notation, t)}`}
            onPress={() => onRewrite(offer.hex)}
          />
        </SectionCard>
      ))}
      {warnings.map(({ code, message }) => (
        <Notice
          key={code}
          text={render(message, t)}
          action={
            code === "undoneByNextPrint" && suggestAttach ? attach : undefined
          }
        />
      ))}
    </>
  )
}

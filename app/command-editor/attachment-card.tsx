import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionRow } from "@/components/action-row"
import { Label } from "@/components/label"
import { SectionCard } from "@/components/section-card"
import { type Attachment, ATTACHMENTS } from "@/lib/commands/custom-command"

type AttachmentCardProps = {
  attachment: Attachment
  error: string | null
  onChange(attachment: Attachment): void
}

export function AttachmentCard({
  attachment,
  error,
  onChange,
}: AttachmentCardProps): ReactElement {
  const { t } = useTranslation()
  return (
    <SectionCard title={t("commands.attach")}>
      <View role="radiogroup" aria-label={t("commands.attach")}>
        {ATTACHMENTS.map((each) => (
          <ActionRow
            key={each}
            title={t(`commands.attachment.${each}`)}
            hint={
              each === "none" ? undefined : t(`commands.attachmentHint.${each}`)
            }
            chosen={each === attachment}
            onPress={() => onChange(each)}
          />
        ))}
      </View>
      {error !== null && (
        <Label role="alert" tone="danger" className="px-4 pb-3">
          {error}
        </Label>
      )}
    </SectionCard>
  )
}

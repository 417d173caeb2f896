import type { ReactElement, Ref } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { WarningList } from "@/app/command-editor/warning-list"
import { ActionRow } from "@/components/action-row"
import { Label } from "@/components/label"
import { SectionCard } from "@/components/section-card"
import { type Attachment, ATTACHMENTS } from "@/lib/commands/custom-command"
import type { Warning } from "@/lib/commands/warnings"

type AttachmentCardProps = {
  attachment: Attachment
  error: string | null
  /** For the chosen row, with what is wrong with it. */
  errorRef: Ref<View>
  warnings: Warning[]
  onChange(attachment: Attachment): void
}

/** What is wrong with a choice stands right under it. */
export function AttachmentCard({
  attachment,
  error,
  errorRef,
  warnings,
  onChange,
}: AttachmentCardProps): ReactElement {
  const { t } = useTranslation()
  const problems = (error !== null || warnings.length > 0) && (
    <View className="gap-2 px-4 pb-3">
      {error === null ? (
        <WarningList warnings={warnings} />
      ) : (
        <Label role="alert" tone="danger">
          {error}
        </Label>
      )}
    </View>
  )
  return (
    <SectionCard title={t("commands.attach")}>
      <View role="radiogroup" aria-label={t("commands.attach")}>
        {ATTACHMENTS.map((each) => (
          <View
            key={each}
            ref={each === attachment ? errorRef : undefined}
            collapsable={false}
          >
            <ActionRow
              title={t(`commands.attachment.${each}`)}
              hint={
                each === "none"
                  ? undefined
                  : t(`commands.attachmentHint.${each}`)
              }
              chosen={each === attachment}
              onPress={() => onChange(each)}
            />
            {each === attachment && problems}
          </View>
        ))}
      </View>
    </SectionCard>
  )
}

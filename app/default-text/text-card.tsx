import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { addCode } from "@/app/default-text/code-actions"
import { openInsertMenu } from "@/app/default-text/insert-choices"
import { LookRow } from "@/app/default-text/look-row"
import { choosePicture } from "@/app/default-text/picture-actions"
import { Button } from "@/components/button"
import { IconButton } from "@/components/icon-button"
import { Label } from "@/components/label"
import { SectionCard } from "@/components/section-card"
import { TextField } from "@/components/text-field"
import { ToolRow, useIsCrowded } from "@/components/tool-row"
import { Touchable } from "@/components/touchable"
import { useCaret } from "@/components/use-caret"
import {
  type DefaultTextKey,
  endOf,
  ENDS,
  keyAt,
} from "@/lib/default-text-settings"
import { LIMITS } from "@/lib/limits"
import { fieldInsertion } from "@/lib/slip/field-insertion"
import { useSettings } from "@/store/settings"

type TextCardProps = {
  textKey: DefaultTextKey
  value: string
  onChange(text: string): void
  onOpen(key: DefaultTextKey): void
}

function EndTabs({
  textKey,
  onOpen,
}: Pick<TextCardProps, "textKey" | "onOpen">): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  return (
    <View role="tablist" className="max-w-full grow-[3] flex-row flex-wrap">
      {ENDS.map((end) => {
        const isOpen = keyAt(end, settings) === textKey
        return (
          <Touchable
            key={end}
            role="tab"
            aria-label={t(`defaultText.${end}`)}
            aria-selected={isOpen}
            onPress={() => onOpen(keyAt(end, settings))}
            className={`grow items-center justify-center border-b-2 px-3 ${isOpen ? "border-indigo-600" : "border-gray-200"}`}
          >
            <Label variant="strong" tone={isOpen ? "accent" : "soft"}>
              {t(`defaultText.${end}`)}
            </Label>
          </Touchable>
        )
      })}
    </View>
  )
}

function InsertButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation()
  const button = {
    icon: "add-outline",
    label: t("defaultText.insert"),
    onPress,
  } as const
  return useIsCrowded() ? (
    <View className="rounded-lg bg-indigo-100">
      <IconButton {...button} />
    </View>
  ) : (
    <Button kind="soft" className="grow" {...button} />
  )
}

function TabContent({
  textKey,
  value,
  onChange,
  onOpen,
}: TextCardProps): ReactElement {
  const { t } = useTranslation()
  const end = useSettings((settings) => endOf(textKey, settings))
  const { field, insert } = useCaret(value, onChange)

  const openMenu = (): void =>
    openInsertMenu({
      onField: (name) =>
        insert((before, after) => fieldInsertion(name, before, after, t)),
      onLogo: () => choosePicture(textKey),
      onCode: (kind) => addCode(textKey, kind),
    })

  return (
    <View className="gap-2 p-2">
      <ToolRow className="gap-2">
        <EndTabs textKey={textKey} onOpen={onOpen} />
        <InsertButton onPress={openMenu} />
      </ToolRow>
      <TextField
        {...field}
        label={t(`defaultText.textAt.${end}`)}
        showsLabel={false}
        placeholder={t(
          end === "top"
            ? "defaultText.placeholder"
            : "defaultText.secondPlaceholder",
        )}
        limit={LIMITS.defaultText}
        lines={Math.min(Math.max(value.split("\n").length, 3), 6)}
      />
      <LookRow textKey={textKey} />
    </View>
  )
}

/** The tabs, and the text and look of the open one. Each text has a caret of its own. */
export function TextCard(card: TextCardProps): ReactElement {
  return (
    <SectionCard>
      <TabContent key={card.textKey} {...card} />
    </SectionCard>
  )
}

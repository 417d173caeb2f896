import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import { IconButton } from "@/components/icon-button"
import { Label } from "@/components/label"
import { ListCard } from "@/components/list-card"
import { presetOfValue } from "@/lib/commands/content-presets"
import type { CustomCommand } from "@/lib/commands/custom-command"
import { explainBytes } from "@/lib/commands/explain"
import { parseCommand } from "@/lib/commands/parse"
import { render } from "@/lib/message"
import type { CodePage } from "@/lib/settings"

const SUMMED_UP = 12

type CommandCardProps = {
  command: CustomCommand
  codePage: CodePage
  onEdit(): void
  onMenu(): void
  onRun(): void
}

export function CommandCard({
  command,
  codePage,
  onEdit,
  onMenu,
  onRun,
}: CommandCardProps): ReactElement {
  const { t } = useTranslation()
  const { name, value, pinned, attachment } = command
  const { content, meanings } = useMemo(() => {
    const parsed = parseCommand(value)
    return {
      content: presetOfValue(value)?.content,
      meanings: parsed.ok ? explainBytes(parsed.bytes, codePage) : [],
    }
  }, [value, codePage])
  const summary =
    content ??
    meanings
      .slice(0, SUMMED_UP)
      .map(({ message }) => render(message, t))
      .join(" · ")
  const badges = [
    ...(pinned
      ? [{ hue: "indigo", label: t("commands.pinned") } as const]
      : []),
    ...(attachment === "none"
      ? []
      : [
          {
            hue: "green",
            label: t(`commands.attachment.${attachment}`),
          } as const,
        ]),
  ]
  return (
    <ListCard
      label={[name, value, summary, ...badges.map(({ label }) => label)].join(
        ", ",
      )}
      onPress={onEdit}
      onLongPress={onMenu}
      end={
        <IconButton
          icon="ellipsis-vertical-outline"
          label={t("common.actionsFor", { name })}
          onPress={onMenu}
        />
      }
      footer={
        <Button
          kind="soft"
          icon="play-outline"
          label={t("commands.run")}
          spokenLabel={t("commands.runNamed", { name })}
          onPress={onRun}
        />
      }
    >
      <View className="flex-1 gap-1">
        <Label variant="strong">{name}</Label>
        <Label variant="mono" tone="accent" numberOfLines={2}>
          {value}
        </Label>
        <Label tone="soft" numberOfLines={3}>
          {summary}
        </Label>
        <View className="flex-row flex-wrap gap-2">
          {badges.map((badge) => (
            <Badge key={badge.hue} {...badge} />
          ))}
        </View>
      </View>
    </ListCard>
  )
}

import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import { IconButton } from "@/components/icon-button"
import { Label } from "@/components/label"
import { ListCard } from "@/components/list-card"
import { bytesOfCommand } from "@/lib/commands/attached"
import { presetOfValue } from "@/lib/commands/content-presets"
import type { CustomCommand } from "@/lib/commands/custom-command"
import { explainBytes } from "@/lib/commands/explain"
import { render } from "@/lib/message"
import type { Hue } from "@/lib/palette"
import type { CodePage } from "@/lib/settings"

const SUMMED_UP = 12

type CommandCardProps = {
  command: CustomCommand
  codePage: CodePage
  /** Of the one printer that it is for, if it is not for all. */
  printerName: string | null
  /** Says where it is attached, for a list that does not. */
  showsPlace?: boolean
  onEdit(): void
  onMenu(): void
  onRun(): void
  /** Each is left out where there is no command to pass. */
  onMoveUp?(): void
  onMoveDown?(): void
}

export function CommandCard({
  command,
  codePage,
  printerName,
  showsPlace,
  onEdit,
  onMenu,
  onRun,
  onMoveUp,
  onMoveDown,
}: CommandCardProps): ReactElement {
  const { t } = useTranslation()
  const { name, value, pinned, attachment } = command
  const { content, meanings } = useMemo(
    () => ({
      content: presetOfValue(value)?.content,
      meanings: explainBytes(bytesOfCommand({ value }), codePage),
    }),
    [value, codePage],
  )
  const summary =
    content ??
    meanings
      .slice(0, SUMMED_UP)
      .map(({ message }) => render(message, t))
      .join(" · ")
  // A name that was filled in from the meaning says it already.
  const repeatsName = summary.replaceAll(" · ", ", ") === name
  const badges: { hue: Hue; label: string }[] = []
  if (printerName) {
    const label = t("commands.onlyPrinter", { name: printerName })
    badges.push({ hue: "gray", label })
  }
  if (showsPlace && attachment !== "none")
    badges.push({ hue: "green", label: t(`commands.attachment.${attachment}`) })
  if (pinned) badges.push({ hue: "indigo", label: t("commands.pinned") })

  const arrows = (onMoveUp || onMoveDown) && (
    <View className="flex-row">
      <IconButton
        icon="arrow-up-outline"
        label={t("commands.moveUp", { name })}
        disabled={!onMoveUp}
        onPress={() => onMoveUp?.()}
      />
      <IconButton
        icon="arrow-down-outline"
        label={t("commands.moveDown", { name })}
        disabled={!onMoveDown}
        onPress={() => onMoveDown?.()}
      />
    </View>
  )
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
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Button
            className="grow"
            kind="soft"
            icon="play-outline"
            label={t("commands.run")}
            spokenLabel={t("commands.runNamed", { name })}
            onPress={onRun}
          />
          {arrows}
        </View>
      }
    >
      <View className="flex-1 gap-1">
        <Label variant="strong">{name}</Label>
        <Label variant="mono" tone="accent" numberOfLines={1}>
          {value}
        </Label>
        {!repeatsName && (
          <Label tone="soft" numberOfLines={2}>
            {summary}
          </Label>
        )}
        <View className="flex-row flex-wrap gap-2">
          {badges.map((badge) => (
            <Badge key={badge.hue} {...badge} />
          ))}
        </View>
      </View>
    </ListCard>
  )
}

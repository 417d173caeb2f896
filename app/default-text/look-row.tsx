import type { ComponentProps, ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { setSettings } from "@/app/actions/settings"
import { AlignIcon } from "@/components/align-chips"
import { BoldIcon } from "@/components/bold-icon"
import { SizeTool } from "@/components/size-tool"
import { ToolButton } from "@/components/tool-button"
import { ToolRow } from "@/components/tool-row"
import type { DefaultTextKey, Look } from "@/lib/default-text-settings"
import { type Alignment, ALIGNMENTS, FONT_SIZES } from "@/lib/geometry"
import { ask } from "@/providers/sheet-host"
import { useSettings } from "@/store/settings"

/** A function sees every earlier change, so two quick taps both count. */
export function changeLook(
  key: DefaultTextKey,
  change: (look: Look) => Partial<Look>,
): void {
  setSettings(({ [`${key}Look` as const]: look }) => ({
    [`${key}Look`]: { ...look, ...change(look) },
  }))
}

function titleIcon(backgroundColor: string): ReactElement {
  return (
    <View className="items-center gap-0.5">
      <View style={{ width: 20, height: 6, backgroundColor }} />
      <View style={{ width: 12, height: 2, backgroundColor }} />
      <View style={{ width: 12, height: 2, backgroundColor }} />
    </View>
  )
}

export function LookRow({
  textKey,
}: {
  textKey: DefaultTextKey
}): ReactElement {
  const { t } = useTranslation()
  const look = useSettings((settings) => settings[`${textKey}Look`])
  const printAlign = useSettings((settings) => settings.align)
  const alignName = (align: Alignment | null): string =>
    t(align ? `align.${align}` : "defaultText.followPrint")

  const stepSize = (): void =>
    changeLook(textKey, ({ size }) => ({
      size: FONT_SIZES[(FONT_SIZES.indexOf(size) + 1) % FONT_SIZES.length],
    }))
  const chooseAlign = (): void =>
    ask({
      title: t("align.label"),
      options: [...ALIGNMENTS, null].map((align) => ({
        title: alignName(align),
        chosen: align === look.align,
        onPress: () => changeLook(textKey, () => ({ align })),
      })),
    })
  const toggle = (
    name: "bold" | "largeFirstLine" | "divider",
    icon: ComponentProps<typeof ToolButton>["icon"],
  ): ReactElement => (
    <ToolButton
      className="grow"
      icon={icon}
      label={t(`defaultText.tool.${name}`)}
      isOn={look[name]}
      onPress={() => changeLook(textKey, () => ({ [name]: !look[name] }))}
    />
  )

  return (
    <ToolRow>
      <SizeTool size={look.size} onPress={stepSize} />
      <ToolButton
        className="grow"
        icon={(color) => (
          <AlignIcon align={look.align ?? printAlign} color={color} />
        )}
        label={t("print.option.align")}
        spokenLabel={`${t("print.option.align")}: ${alignName(look.align)}`}
        onPress={chooseAlign}
      />
      {toggle("bold", (color) => (
        <BoldIcon color={color} />
      ))}
      {toggle("largeFirstLine", titleIcon)}
      {toggle("divider", "remove-outline")}
    </ToolRow>
  )
}

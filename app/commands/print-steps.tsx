import { type ReactElement, type ReactNode, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import {
  CommandList,
  type ListContext,
  moveCommandPast,
} from "@/app/commands/command-list"
import { Icon, type IconName } from "@/components/icon"
import { Label } from "@/components/label"
import { Notice } from "@/components/notice"
import { findAfterCut } from "@/lib/commands/after-cut"
import type { CustomCommand, Place } from "@/lib/commands/custom-command"
import { palette } from "@/lib/palette"
import { useSettings } from "@/store/settings"

type StepProps = {
  icon: IconName
  title: string
  hint?: string
  /** The app's own steps are grey, and the places for commands indigo. */
  isPlace?: boolean
  isLast?: boolean
  children?: ReactNode
}

function Step({
  icon,
  title,
  hint,
  isPlace,
  isLast,
  children,
}: StepProps): ReactElement {
  return (
    <View role="group" aria-label={title} className="flex-row gap-2">
      <View className="items-center">
        <View
          className={`h-7 w-7 items-center justify-center rounded-full ${isPlace ? "bg-indigo-100" : "bg-gray-200"}`}
        >
          <Icon
            name={icon}
            size={16}
            color={palette[isPlace ? "indigo" : "gray"][600]}
          />
        </View>
        {!isLast && <View className="w-0.5 grow bg-gray-300" />}
      </View>
      <View className={`flex-1 gap-2 ${isLast ? "" : "pb-3"}`}>
        <View className="min-h-7 flex-row flex-wrap content-center items-center gap-x-2">
          <Label variant="control" className="shrink">
            {title}
          </Label>
          {hint !== undefined && (
            <Label tone="soft" className="shrink">
              {hint}
            </Label>
          )}
        </View>
        {children}
      </View>
    </View>
  )
}

type PrintStepsProps = ListContext & { commands: CustomCommand[] }

/** A print in the order that it is sent, with each attached command in its place. */
export function PrintSteps({
  commands,
  ...context
}: PrintStepsProps): ReactElement {
  const { t } = useTranslation()
  const feedLines = useSettings((settings) => settings.feedLines)
  const cutAtEnd = useSettings((settings) => settings.cutAtEnd)
  const afterCut = useMemo(
    () => findAfterCut(commands, cutAtEnd),
    [commands, cutAtEnd],
  )

  function noticeFor(printed: CustomCommand | "slip"): ReactNode {
    const cutBy = afterCut.find((each) => each.printed === printed)?.cutBy
    if (!cutBy) return null
    if (printed === "slip") return <Notice text={t("commands.slipAfterCut")} />
    const canMove =
      cutBy !== "ending" &&
      cutBy !== printed &&
      cutBy.attachment === printed.attachment
    const move = canMove
      ? {
          label: t("commands.moveBeforeCut"),
          onPress: () => moveCommandPast(printed, cutBy),
        }
      : undefined
    const text = t("commands.afterCut", { name: printed.name })
    return <Notice text={text} action={move} />
  }

  function placeStep(place: Place): ReactElement {
    const here = commands.filter(({ attachment }) => attachment === place)
    return (
      <Step
        isPlace
        isLast={place === "afterJob"}
        icon="code-slash-outline"
        title={t(`commands.attachment.${place}`)}
        hint={here.length === 0 ? t("commands.nothing") : undefined}
      >
        <CommandList commands={here} {...context} noticeFor={noticeFor} />
      </Step>
    )
  }

  const feed = t("escpos.value.lines", { count: feedLines })
  return (
    <View>
      {placeStep("beforeCopy")}
      <Step icon="receipt-outline" title={t("commands.slip")}>
        {noticeFor("slip")}
      </Step>
      {placeStep("afterCopy")}
      <Step
        icon="cut-outline"
        title={t("commands.ending")}
        hint={t(cutAtEnd ? "commands.thenCut" : "commands.noCut", { feed })}
      />
      {placeStep("afterJob")}
    </View>
  )
}

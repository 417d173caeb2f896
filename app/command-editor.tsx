import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { shallow } from "zustand/shallow"

import { useUnderWay } from "@/app/actions/printer-gate"
import { runNow } from "@/app/actions/run-command"
import { useBusy } from "@/app/hooks/use-busy"
import { useLeaveGuard } from "@/app/hooks/use-leave-guard"
import type { ScreenProps } from "@/app/routes"
import { ActionRow } from "@/components/action-row"
import { Button } from "@/components/button"
import { CommandReview } from "@/components/command-review"
import { Label, LEFT_TO_RIGHT } from "@/components/label"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import { SwitchRow } from "@/components/switch-row"
import { TextField } from "@/components/text-field"
import { ATTACHMENTS } from "@/lib/commands/custom-command"
import { describeParseError } from "@/lib/commands/parse"
import { reviewCommand } from "@/lib/commands/review"
import { LIMITS } from "@/lib/limits"
import { render } from "@/lib/message"
import { isFilledWithin } from "@/lib/text"
import { confirm } from "@/providers/sheet-host"
import { notify } from "@/providers/toast-host"
import { type CommandFields, saveCommand } from "@/store/commands"
import { useSettings } from "@/store/settings"

const BLANK: CommandFields = {
  name: "",
  value: "",
  pinned: false,
  attachment: "none",
}

export default function CommandEditorScreen({
  route,
}: ScreenProps<"CommandEditor">): ReactElement {
  const { t } = useTranslation()
  const { original, start } = route.params
  const initial = original ?? { ...BLANK, ...start }
  const [fields, setFields] = useState<CommandFields>(initial)
  const [tried, setTried] = useState<"run" | "save" | null>(null)
  const [isSaving, run] = useBusy()
  const leave = useLeaveGuard(!shallow(fields, initial))

  const { name, value, pinned, attachment } = fields
  const change = (changed: Partial<CommandFields>): void =>
    setFields((current) => ({ ...current, ...changed }))
  const isRunning = useUnderWay(({ names }) => names.includes(value))
  const codePage = useSettings((settings) => settings.codePage)
  const review = useMemo(
    () => reviewCommand(value, codePage),
    [value, codePage],
  )
  const { parsed } = review
  const showsError =
    !parsed.ok && (tried !== null || parsed.error.code !== "empty")
  const isAttached = attachment !== "none"
  const cannotAttach = isAttached && parsed.ok && !review.attachable

  const save = async (): Promise<void> => {
    setTried("save")
    if (!parsed.ok || !isFilledWithin(name, LIMITS.commandName)) return
    if (cannotAttach) return notify("error", t("commands.cannotAttach"))
    if (isAttached && review.permanent) {
      const agreed = await confirm(
        t("commands.permanentTitle"),
        t("commands.permanentAttach"),
        t("commands.attachOffer"),
      )
      if (!agreed) return
    }
    await saveCommand(fields, original)
    leave()
  }

  const tryOut = (): void => {
    setTried(tried ?? "run")
    void runNow(value)
  }

  const buttons = (
    <>
      <Button
        kind="outline"
        className="grow"
        icon="play-outline"
        label={t("commands.run")}
        busy={isRunning}
        onPress={tryOut}
      />
      <Button
        className="grow"
        label={t("common.save")}
        busy={isSaving}
        onPress={() => run(save)}
      />
    </>
  )
  return (
    <StackedScreen buttons={buttons}>
      <SectionCard padded>
        <TextField
          label={t("commands.name")}
          value={name}
          onChange={(text) => change({ name: text })}
          limit={LIMITS.commandName}
          required={tried === "save"}
        />
        <TextField
          label={t("commands.value")}
          hint={t("commands.valueHint")}
          error={
            showsError ? render(describeParseError(parsed.error), t) : null
          }
          value={value}
          onChange={(text) => change({ value: text })}
          lines={3}
          style={LEFT_TO_RIGHT}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </SectionCard>
      <CommandReview
        value={value}
        review={review}
        isAttached={isAttached}
        onRewrite={(hex) => change({ value: hex })}
        onAttach={() => change({ attachment: "beforeCopy" })}
      />
      <SectionCard>
        <SwitchRow
          title={t("commands.pin")}
          value={pinned}
          onChange={(on) => change({ pinned: on })}
        />
      </SectionCard>
      <SectionCard title={t("commands.attach")}>
        <View role="radiogroup" aria-label={t("commands.attach")}>
          {ATTACHMENTS.map((each) => (
            <ActionRow
              key={each}
              title={t(`commands.attachment.${each}`)}
              chosen={each === attachment}
              onPress={() => change({ attachment: each })}
            />
          ))}
        </View>
        {cannotAttach && (
          <Label role="alert" tone="danger" className="px-4 pb-3">
            {t("commands.cannotAttach")}
          </Label>
        )}
      </SectionCard>
    </StackedScreen>
  )
}

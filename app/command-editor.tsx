import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { shallow } from "zustand/shallow"

import { useUnderWay } from "@/app/actions/printer-gate"
import { runNow } from "@/app/actions/run-command"
import { AttachmentCard } from "@/app/command-editor/attachment-card"
import { CommandPaper } from "@/app/command-editor/command-paper"
import { WarningList } from "@/app/command-editor/warning-list"
import { useBusy } from "@/app/hooks/use-busy"
import { useLeaveGuard } from "@/app/hooks/use-leave-guard"
import type { ScreenProps } from "@/app/routes"
import { Button } from "@/components/button"
import { CommandRewrites } from "@/components/command-rewrites"
import { LEFT_TO_RIGHT } from "@/components/label"
import { MeaningList } from "@/components/meaning-list"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import { SwitchRow } from "@/components/switch-row"
import { TextField } from "@/components/text-field"
import { NO_BYTES } from "@/lib/bytes"
import {
  CONTENT_PRESETS,
  type FilledPreset,
  fillPreset,
  presetOfValue,
} from "@/lib/commands/content-presets"
import { describeParseError, toHex } from "@/lib/commands/parse"
import { reviewCommand } from "@/lib/commands/review"
import { LIMITS } from "@/lib/limits"
import { type Message, render } from "@/lib/message"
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

const AS_TYPED = {
  style: LEFT_TO_RIGHT,
  autoCapitalize: "none",
  autoCorrect: false,
} as const

export default function CommandEditorScreen({
  route,
}: ScreenProps<"CommandEditor">): ReactElement {
  const { t } = useTranslation()
  const { original, start, preset: presetId } = route.params
  const initial = original ?? { ...BLANK, ...start }
  const [fields, setFields] = useState<CommandFields>(initial)
  const [preset, setPreset] = useState<
    (FilledPreset & { error?: Message | null }) | undefined
  >(() =>
    presetId ? { id: presetId, content: "" } : presetOfValue(initial.value),
  )
  const [tried, setTried] = useState<"run" | "save" | null>(null)
  const [isSaving, run] = useBusy()
  const leave = useLeaveGuard(!shallow(fields, initial) || !!preset?.error)

  const { name, value, pinned, attachment } = fields
  const change = (changed: Partial<CommandFields>): void =>
    setFields((current) => ({ ...current, ...changed }))
  const codePage = useSettings((settings) => settings.codePage)
  const widthDots = useSettings((settings) => settings.paperWidthDots)
  const review = useMemo(
    () => reviewCommand(value, codePage, widthDots, attachment),
    [value, codePage, widthDots, attachment],
  )
  const { parsed } = review
  const bytes = parsed.ok ? parsed.bytes : NO_BYTES
  const isRunning = useUnderWay(({ names }) => names.includes(toHex(bytes)))
  const showsError =
    !parsed.ok && (tried !== null || parsed.error.code !== "empty")
  const isAttached = attachment !== "none"
  const attachError =
    isAttached && review.cannotAttach ? render(review.cannotAttach, t) : null

  const fill = (filled: FilledPreset): void => {
    const { value: built, error } = fillPreset(filled, widthDots)
    setPreset({ ...filled, error })
    change({ value: built })
  }

  const save = async (): Promise<void> => {
    setTried("save")
    if (!parsed.ok || !isFilledWithin(name, LIMITS.commandName)) return
    if (attachError) return notify("error", attachError)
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
        {preset ? (
          <TextField
            label={render(CONTENT_PRESETS[preset.id].asks, t)}
            hint={render(CONTENT_PRESETS[preset.id].hint, t)}
            error={preset.error && render(preset.error, t)}
            required={tried !== null}
            value={preset.content}
            onChange={(content) => fill({ id: preset.id, content })}
            inputMode={
              CONTENT_PRESETS[preset.id].isNumeric ? "numeric" : "text"
            }
            lines={preset.id === "qr" ? 2 : undefined}
            {...AS_TYPED}
          />
        ) : (
          <TextField
            label={t("commands.value")}
            hint={t("commands.valueHint")}
            error={
              showsError ? render(describeParseError(parsed.error), t) : null
            }
            value={value}
            onChange={(text) => change({ value: text })}
            lines={3}
            {...AS_TYPED}
          />
        )}
      </SectionCard>
      <CommandRewrites
        value={value}
        review={review}
        onRewrite={(hex) => change({ value: hex })}
      />
      <WarningList
        warnings={review.warnings}
        onAttach={
          review.cannotAttach
            ? undefined
            : () => change({ attachment: "beforeCopy" })
        }
      />
      <CommandPaper bytes={bytes} />
      {parsed.ok && (
        <SectionCard
          padded
          title={t("commands.bytes", { count: parsed.bytes.length })}
          aside={
            preset && (
              <Button
                kind="plain"
                label={t("commands.editBytes")}
                onPress={() => setPreset(undefined)}
              />
            )
          }
        >
          <MeaningList meanings={review.meanings} />
        </SectionCard>
      )}
      <SectionCard>
        <SwitchRow
          title={t("commands.pin")}
          value={pinned}
          onChange={(on) => change({ pinned: on })}
        />
      </SectionCard>
      <AttachmentCard
        attachment={attachment}
        error={attachError}
        warnings={review.attachmentWarnings}
        onChange={(chosen) => change({ attachment: chosen })}
      />
    </StackedScreen>
  )
}

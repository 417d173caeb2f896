import { type ReactElement, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useUnderWay } from "@/app/actions/printer-gate"
import { runNow } from "@/app/actions/run-command"
import { AttachmentCard } from "@/app/command-editor/attachment-card"
import { CommandPaper } from "@/app/command-editor/command-paper"
import { PrinterCard } from "@/app/command-editor/printer-card"
import { useCommandForm } from "@/app/command-editor/use-command-form"
import { PresetField, ValueField } from "@/app/command-editor/value-field"
import { WarningList } from "@/app/command-editor/warning-list"
import { useReveal } from "@/app/commands/use-reveal"
import { useBusy } from "@/app/hooks/use-busy"
import { useLeaveGuard } from "@/app/hooks/use-leave-guard"
import type { ScreenProps } from "@/app/routes"
import { Button } from "@/components/button"
import { CommandRewrites } from "@/components/command-rewrites"
import { MeaningList } from "@/components/meaning-list"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import { SwitchRow } from "@/components/switch-row"
import { TextField } from "@/components/text-field"
import { withCodePage } from "@/lib/commands/code-page"
import { toHex } from "@/lib/commands/parse"
import { dependsOnMaker, isInUse } from "@/lib/commands/scope"
import { LIMITS } from "@/lib/limits"
import { render } from "@/lib/message"
import { isBlank, isFilledWithin } from "@/lib/text"
import { confirm } from "@/providers/sheet-host"
import { saveCommand } from "@/store/commands"
import { useSettings } from "@/store/settings"

export default function CommandEditorScreen({
  route: { params },
}: ScreenProps<"CommandEditor">): ReactElement {
  const { t } = useTranslation()
  const form = useCommandForm(params)
  const { fields, preset, review, bytes, change } = form
  const { value, pinned, attachment } = fields
  const [refusedValue, setRefusedValue] = useState<string | null>(null)
  const [needsName, setNeedsName] = useState(false)
  const [isSaving, run] = useBusy()
  const isRunning = useUnderWay(({ names }) => names.includes(toHex(bytes)))
  const leave = useLeaveGuard(form.hasChanges)
  const { scrollRef, contentRef, reveal } = useReveal()
  const valueRef = useRef<View>(null)
  const nameRef = useRef<View>(null)
  const attachmentRef = useRef<View>(null)

  const isAttached = attachment !== "none"
  const attachError =
    isAttached && review.cannotAttach ? render(review.cannotAttach, t) : null

  function refuseValue(): void {
    setRefusedValue(value)
    reveal(valueRef)
  }

  async function save(): Promise<void> {
    const name = isBlank(fields.name) ? form.suggestedName : fields.name
    if (!review.parsed.ok) return refuseValue()
    if (!isFilledWithin(name, LIMITS.commandName)) {
      setNeedsName(true)
      return reveal(nameRef)
    }
    if (attachError) return reveal(attachmentRef)
    if (isAttached && review.permanent) {
      const agreed = await confirm(
        t("commands.permanentTitle"),
        t("commands.permanentAttach"),
        t("commands.attachOffer"),
      )
      if (!agreed) return
    }
    await saveCommand({ ...fields, name }, params.original)
    leave()
  }

  const buttons = (
    <>
      <Button
        kind="outline"
        className="grow"
        icon="play-outline"
        label={t("commands.run")}
        busy={isRunning}
        onPress={() => (review.parsed.ok ? runNow({ value }) : refuseValue())}
      />
      <Button
        className="grow"
        label={t("common.save")}
        busy={isSaving}
        onPress={() => run(save)}
      />
    </>
  )
  const editBytes = preset && (
    <Button
      kind="plain"
      label={t("commands.editBytes")}
      onPress={form.leavePreset}
    />
  )
  return (
    <StackedScreen buttons={buttons} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false} className="gap-3">
        <SectionCard padded>
          <View ref={valueRef} collapsable={false}>
            {preset ? (
              <PresetField
                preset={preset}
                isRefused={refusedValue !== null}
                onChange={form.changeContent}
              />
            ) : (
              <ValueField
                value={value}
                review={review}
                isRefused={refusedValue === value}
                onChange={(text) => change({ value: text })}
              />
            )}
          </View>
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
          onAddCodePage={() =>
            change({
              value: toHex(withCodePage(bytes, useSettings.getState())),
            })
          }
        />
        <SectionCard padded>
          <View ref={nameRef} collapsable={false}>
            <TextField
              label={t("commands.name")}
              value={fields.name}
              placeholder={form.suggestedName}
              selectTextOnFocus={!form.isNameTyped}
              onChange={(name) => change({ name })}
              limit={LIMITS.commandName}
              required={needsName && !form.suggestedName}
            />
          </View>
        </SectionCard>
        <CommandPaper bytes={bytes} />
        {review.parsed.ok && (
          <SectionCard
            padded
            title={t("commands.bytes", { count: bytes.length })}
            aside={editBytes}
          >
            <MeaningList meanings={review.meanings} />
          </SectionCard>
        )}
        <AttachmentCard
          attachment={attachment}
          error={attachError}
          errorRef={attachmentRef}
          warnings={review.attachmentWarnings}
          onChange={(chosen) => change({ attachment: chosen })}
        />
        <SectionCard>
          <SwitchRow
            title={t("commands.pin")}
            value={pinned}
            onChange={(on) => change({ pinned: on })}
          />
        </SectionCard>
        {isInUse(fields) && (
          <PrinterCard
            address={fields.printerAddress}
            dependsOnMaker={dependsOnMaker(bytes)}
            onChange={(printerAddress) => change({ printerAddress })}
          />
        )}
      </View>
    </StackedScreen>
  )
}

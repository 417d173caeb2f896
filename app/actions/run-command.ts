import { sendOfferingAnyway } from "@/app/actions/send-anyway"
import type { CustomCommand } from "@/lib/commands/custom-command"
import { toHex } from "@/lib/commands/parse"
import { explainReply } from "@/lib/commands/reply"
import { reviewCommand } from "@/lib/commands/review"
import { isForPrinter } from "@/lib/commands/scope"
import { render } from "@/lib/message"
import { ask, confirm } from "@/providers/sheet-host"
import { notify } from "@/providers/toast-host"
import { translator } from "@/store/language"
import { sendCommand } from "@/store/printing"
import { useSettings } from "@/store/settings"

const { t } = translator

function reportReply(
  bytes: Uint8Array,
  expectsReply: boolean,
  reply: Uint8Array,
): void {
  const sent = t("commands.sent", { count: bytes.length })
  if (reply.length === 0) {
    return notify(
      "success",
      expectsReply ? `${sent}\n${t("commands.noReply")}` : sent,
    )
  }
  const meanings = explainReply(bytes, reply).map((message) =>
    render(message, t),
  )
  const message = [
    t("commands.reply", { hex: toHex(reply) }),
    ...meanings,
  ].join("\n")
  ask({ title: sent, message, options: [] })
}

type Runnable = Pick<CustomCommand, "value"> & Partial<CustomCommand>

/** Asked once a printer is connected, since the picker may have changed it. */
async function mayRunOnPrinter(command: Runnable): Promise<boolean> {
  if (isForPrinter(command, useSettings.getState().printerAddress)) return true
  return confirm(
    t("commands.otherPrinterTitle", { name: command.name }),
    t("commands.otherPrinterMessage"),
    t("job.sendAnyway"),
  )
}

/** Run now. A value that does not parse sends nothing. */
export async function runNow(command: Runnable): Promise<void> {
  const { parsed, permanent, expectsReply } = reviewCommand(command.value)
  if (!parsed.ok) return
  if (permanent) {
    const agreed = await confirm(
      t("commands.permanentTitle"),
      t("escpos.warning.permanent"),
      t("commands.run"),
    )
    if (!agreed) return
  }
  const { bytes } = parsed
  await sendOfferingAnyway(
    toHex(bytes),
    t("job.sendAnyway"),
    async (options) => {
      if (await mayRunOnPrinter(command))
        reportReply(bytes, expectsReply, await sendCommand(bytes, options))
    },
  )
}

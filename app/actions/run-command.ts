import { sendOfferingAnyway } from "@/app/actions/send-anyway"
import { toHex } from "@/lib/commands/parse"
import { explainReply } from "@/lib/commands/reply"
import { reviewCommand } from "@/lib/commands/review"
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

/** Run now. A value that does not parse sends nothing. */
export async function runNow(value: string): Promise<void> {
  const { parsed, permanent, expectsReply } = reviewCommand(
    value,
    useSettings.getState().codePage,
  )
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
  await sendOfferingAnyway(toHex(bytes), t("job.sendAnyway"), async (options) =>
    reportReply(bytes, expectsReply, await sendCommand(bytes, options)),
  )
}

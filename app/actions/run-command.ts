import { anywayOption } from "@/app/actions/print"
import { withPrinter } from "@/app/actions/printer-gate"
import { toHex } from "@/lib/commands/parse"
import { explainReply } from "@/lib/commands/reply"
import { reviewCommand } from "@/lib/commands/review"
import { isFault } from "@/lib/escpos/status"
import { codeOf } from "@/lib/failure"
import { render } from "@/lib/message"
import type { SendOptions } from "@/lib/sending/printer-queue"
import { ask, confirm } from "@/providers/sheet-host"
import { notify, notifyFailure } from "@/providers/toast-host"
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

async function send(
  bytes: Uint8Array,
  expectsReply: boolean,
  options?: SendOptions,
): Promise<void> {
  const name = `command ${toHex(bytes)}`
  try {
    await withPrinter(name, async () =>
      reportReply(bytes, expectsReply, await sendCommand(bytes, options)),
    )
  } catch (error) {
    const code = codeOf(error)
    if (!isFault(code)) return notifyFailure(error)
    const again = (): Promise<void> =>
      send(bytes, expectsReply, { despiteFault: code })
    ask({
      title: t(`failure.${code}`),
      options: [anywayOption(t("job.sendAnyway"), again)],
    })
  }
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
  await send(parsed.bytes, expectsReply)
}

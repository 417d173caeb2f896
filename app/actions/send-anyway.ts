import { withPrinter } from "@/app/actions/printer-gate"
import { isFault } from "@/lib/escpos/status"
import { codeOf } from "@/lib/failure"
import type { SendOptions } from "@/lib/sending/printer-queue"
import { ask, type Option } from "@/providers/sheet-host"
import { notifyFailure } from "@/providers/toast-host"
import { translator } from "@/store/language"

const { t } = translator

/** For someone whose printer reports a fault that it does not have. */
export function anywayOption(title: string, onPress: () => unknown): Option {
  const hint = t("job.anywayHint")
  return { title, hint, icon: "warning-outline", hue: "amber", onPress }
}

/** For what has no History entry: reports its failure, with a way past a fault. */
export function sendOfferingAnyway(
  name: string,
  anywayTitle: string,
  send: (options?: SendOptions) => Promise<void>,
): Promise<void> {
  async function attempt(options?: SendOptions): Promise<void> {
    try {
      await withPrinter(name, () => send(options))
    } catch (error) {
      const code = codeOf(error)
      if (!isFault(code)) return notifyFailure(error)
      const again = (): Promise<void> => attempt({ despiteFault: code })
      ask({
        title: t(`failure.${code}`),
        options: [anywayOption(anywayTitle, again)],
      })
    }
  }
  return attempt()
}

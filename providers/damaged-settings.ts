import { writeNumber } from "@/lib/slip/slip-number"
import { ask } from "@/providers/sheet-host"
import { reporting } from "@/providers/toast-host"
import { translator } from "@/store/language"
import { changeSettings, useSettings } from "@/store/settings"

/** Says so at each launch, until the user has closed the message. */
export function tellOfDamagedSettings(): void {
  const { wereDamaged, nextSlipNumber, slipNumberDigits } =
    useSettings.getState()
  if (!wereDamaged) return
  const number = writeNumber(nextSlipNumber, slipNumberDigits)
  ask({
    title: translator.t("settings.damagedTitle"),
    message: translator.t("settings.damagedMessage", { number }),
    options: [],
    onDismiss: () => void reporting(changeSettings({ wereDamaged: false })),
  })
}

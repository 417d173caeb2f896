import { composeSetup } from "@/lib/commands/attached"
import { deviceMoment } from "@/lib/dates"
import type { Setup } from "@/lib/escpos/encoder"
import { composeSlip, withNumber } from "@/lib/slip/compose"
import type { Content, Slip } from "@/lib/slip/slip"
import { useCommands } from "@/store/commands"
import { currentLanguage } from "@/store/language"
import { useSettings } from "@/store/settings"

export function currentSetup(): Setup {
  return composeSetup(useSettings.getState(), useCommands.getState().commands)
}

export function newSlip(content: Content): Slip {
  return composeSlip(
    content,
    useSettings.getState(),
    deviceMoment(),
    currentLanguage(),
  )
}

/** The slip as it would print now. It shows the next number without taking it. */
export function sampleSlip(content: Content): Slip {
  return withNumber(newSlip(content), useSettings.getState().nextSlipNumber)
}

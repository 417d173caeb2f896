import { deviceMoment } from "@/lib/calendar/dates"
import { composeSetup } from "@/lib/commands/attached"
import type { Setup } from "@/lib/escpos/encoder"
import type { Settings } from "@/lib/settings"
import { composeSlip, withNumber } from "@/lib/slip/compose"
import type { Content, Slip } from "@/lib/slip/slip"
import { useCommands } from "@/store/commands"
import { currentLanguage } from "@/store/language"
import { useSettings } from "@/store/settings"

export function currentSetup(): Setup {
  return composeSetup(useSettings.getState(), useCommands.getState().commands)
}

function slipOn(settings: Settings, content: Content): Slip {
  return composeSlip(content, settings, deviceMoment(), currentLanguage())
}

export function newSlip(content: Content): Slip {
  return slipOn(useSettings.getState(), content)
}

/** The slip as it would print now. It shows the next number without taking it. */
export function sampleSlip(
  content: Content,
  changes?: Partial<Settings>,
): Slip {
  const settings = { ...useSettings.getState(), ...changes }
  return withNumber(slipOn(settings, content), settings.nextSlipNumber)
}

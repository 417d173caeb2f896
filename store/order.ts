import { deviceMoment } from "@/lib/calendar/dates"
import { composeSetup } from "@/lib/commands/attached"
import type { Setup } from "@/lib/escpos/encoder"
import type { Settings } from "@/lib/settings"
import { composeOrder, withNumber } from "@/lib/slip/compose"
import type { Content, Order } from "@/lib/slip/slip"
import { useCommands } from "@/store/commands"
import { currentLanguage } from "@/store/language"
import { useSettings } from "@/store/settings"

export function currentSetup(): Setup {
  return composeSetup(useSettings.getState(), useCommands.getState().commands)
}

function orderOn(settings: Settings, content: Content): Order {
  return composeOrder(content, settings, deviceMoment(), currentLanguage())
}

export function newOrder(content: Content): Order {
  return orderOn(useSettings.getState(), content)
}

/** The slip as it would print now. It shows the next number without taking it. */
export function sampleOrder(
  content: Content,
  changes?: Partial<Settings>,
): Order {
  const settings = { ...useSettings.getState(), ...changes }
  return withNumber(orderOn(settings, content), settings.nextSlipNumber)
}

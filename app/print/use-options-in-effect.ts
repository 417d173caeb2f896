import { useShallow } from "zustand/react/shallow"

import type { SlipKind } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"
import { newOrder } from "@/store/order"
import { useSettings } from "@/store/settings"

type OptionsInEffect = Record<"align" | "strict", boolean>

/** Around a picture or a code, only the date and the default text are text. */
function optionsInEffect(kind: SlipKind): OptionsInEffect {
  if (kind === "text") return { align: true, strict: true }
  const { options } = newOrder({ kind, content: "", imagePath: null })
  const ends = [options.top, options.bottom].filter((end) => end !== null)
  const hasText = ends.some((end) => !isBlank(end.text))
  return {
    align: options.dateEnabled || ends.some((end) => end.align === null),
    strict: options.dateEnabled || hasText,
  }
}

/** Which options can change the slip in this mode. */
export function useOptionsInEffect(kind: SlipKind): OptionsInEffect {
  return useSettings(useShallow(() => optionsInEffect(kind)))
}

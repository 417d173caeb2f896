import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Label } from "@/components/label"
import { PaperStrip } from "@/components/paper-strip"
import { SectionCard } from "@/components/section-card"
import { layCommand } from "@/lib/commands/command-paper"
import { type Roll, rollOf } from "@/lib/emulator/preview"
import { DOTS_PER_MM } from "@/lib/geometry"
import type { Profile } from "@/lib/settings"
import { loadJobBuilder } from "@/services/job-builder"
import { useSettings } from "@/store/settings"

const TYPING_PAUSE_MS = 150

/** Only a feed can be longer, and its length is given in words. */
const MOST_STRIPS = 8

async function drawRoll(bytes: Uint8Array, profile: Profile): Promise<Roll> {
  const { lineDrawer } = await loadJobBuilder()
  return rollOf(layCommand(bytes, profile), lineDrawer)
}

type CommandPaperProps = { bytes: Uint8Array }

/** The paper that a command prints by itself, if it moves any. */
export function CommandPaper({
  bytes,
}: CommandPaperProps): ReactElement | null {
  const { t } = useTranslation()
  const settings = useSettings()
  const [roll, setRoll] = useState<Roll | null>(null)

  useEffect(() => {
    let isCurrent = true
    const show = (drawn: Roll | null): void => {
      if (isCurrent) setRoll(drawn)
    }
    const timer = setTimeout(
      () => drawRoll(bytes, settings).then(show, () => show(null)),
      TYPING_PAUSE_MS,
    )
    return () => {
      isCurrent = false
      clearTimeout(timer)
    }
  }, [bytes, settings])

  if (!roll || roll.strips === 0) return null
  const { rows, lines } = roll.paper
  const length = t("common.millimetres", {
    value: Math.round(rows / DOTS_PER_MM),
  })
  return (
    <SectionCard
      padded
      title={t("commands.paper")}
      aside={<Label tone="soft">{length}</Label>}
    >
      <View
        role="img"
        accessible
        aria-label={[t("commands.paper"), ...lines.filter(Boolean)].join("\n")}
        className="items-center rounded-lg bg-gray-200 py-2"
      >
        <View className="bg-white py-2">
          {Array.from(
            { length: Math.min(MOST_STRIPS, roll.strips) },
            (_, strip) => (
              <PaperStrip
                key={strip}
                roll={roll}
                strip={strip}
                printedWidth={256}
              />
            ),
          )}
        </View>
      </View>
    </SectionCard>
  )
}

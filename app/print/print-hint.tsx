import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { setSettings } from "@/app/actions/settings"
import { useDraftPreview } from "@/app/print/draft-preview"
import { Notice } from "@/components/notice"
import { shieldTaps } from "@/components/tap-shield"
import type { Settings } from "@/lib/settings"
import { useActivity } from "@/store/activity"
import { useSettings } from "@/store/settings"

function answer(change: Partial<Settings>): void {
  shieldTaps()
  setSettings(change)
}

/** What is worth knowing about the draft before it is printed. */
export function PrintHint(): ReactElement | null {
  const { t } = useTranslation()
  const { preview, suggestsStrict } = useDraftPreview() ?? {}
  const isSettled = useSettings(
    (settings) => settings.strictHintDismissed || settings.strictMode,
  )
  // The preview is not kept up to date during a print.
  if (useActivity((activity) => activity.progress !== null)) return null
  if (preview?.mayNotScan) return <Notice text={t("print.mayNotScan")} />
  if (!suggestsStrict || isSettled) return null
  return (
    <Notice
      text={t("print.turnOnStrict")}
      action={{
        label: t("print.turnOn"),
        onPress: () => answer({ strictMode: true }),
      }}
      dismiss={{
        label: t("print.dismissHint"),
        onPress: () => answer({ strictHintDismissed: true }),
      }}
    />
  )
}

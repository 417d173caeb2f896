import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { setSettings } from "@/app/actions/settings"
import { SectionCard } from "@/components/section-card"
import { TextField } from "@/components/text-field"
import { useSettings } from "@/store/settings"

const SLIP_NUMBER = /^\s*\d{1,9}\s*$/

export function SlipNumberCard(): ReactElement {
  const { t } = useTranslation()
  const stored = useSettings((settings) => settings.nextSlipNumber)
  const [typed, setTyped] = useState<string | null>(null)

  const change = (text: string): void => {
    setTyped(text)
    if (SLIP_NUMBER.test(text)) setSettings({ nextSlipNumber: Number(text) })
  }

  return (
    <SectionCard padded>
      <TextField
        label={t("defaultText.nextNumber")}
        value={typed ?? String(stored)}
        onChange={change}
        onBlur={() => setTyped(null)}
        error={
          typed !== null && !SLIP_NUMBER.test(typed)
            ? t("defaultText.badNumber")
            : null
        }
        inputMode="numeric"
      />
    </SectionCard>
  )
}

import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { useBusy } from "@/app/hooks/use-busy"
import { useLeaveGuard } from "@/app/hooks/use-leave-guard"
import { Button } from "@/components/button"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import { TextField } from "@/components/text-field"
import { readCounter } from "@/lib/slip/slip-number"
import { changeSettings } from "@/store/settings"

function readTable(typed: string): number | null {
  const number = readCounter(typed)?.nextSlipNumber
  return number !== undefined && number <= 0xff ? number : null
}

/** Takes an `ESC t` number that the list for the code page lacks. */
export default function CodeTableScreen(): ReactElement {
  const { t } = useTranslation()
  const [typed, setTyped] = useState("")
  const [isSaving, run] = useBusy()
  const codeTable = readTable(typed)
  const leave = useLeaveGuard(codeTable !== null)

  const save = async (): Promise<void> => {
    if (codeTable === null) return
    await changeSettings({ codeTable })
    leave()
  }

  return (
    <StackedScreen
      buttons={
        <Button
          className="grow"
          label={t("common.save")}
          busy={isSaving}
          disabled={codeTable === null}
          onPress={() => run(save)}
        />
      }
    >
      <SectionCard padded>
        <TextField
          label={t("settings.codeTable")}
          hint={t("settings.otherTableHint")}
          error={typed && codeTable === null ? t("settings.badTable") : null}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={() => run(save)}
          placeholder="0–255"
          inputMode="numeric"
          autoFocus
        />
      </SectionCard>
    </StackedScreen>
  )
}

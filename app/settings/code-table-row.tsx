import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { setSettings } from "@/app/actions/settings"
import { Button } from "@/components/button"
import { LinkRow } from "@/components/link-row"
import { TextField } from "@/components/text-field"
import { codeTableOf, tablesOf } from "@/lib/escpos/code-pages"
import { readCounter } from "@/lib/slip/slip-number"
import { ask, type Option } from "@/providers/sheet-host"
import { reporting } from "@/providers/toast-host"
import { changeSettings, useSettings } from "@/store/settings"

function readTable(typed: string): number | null {
  const number = readCounter(typed)?.nextSlipNumber
  return number !== undefined && number <= 0xff ? number : null
}

/** Offers the `ESC t` numbers that makers give the code page, or any other. */
export function CodeTableRow(): ReactElement {
  const { t } = useTranslation()
  const current = useSettings(codeTableOf)
  const known = useSettings((settings) => tablesOf(settings.codePage))
  const [typed, setTyped] = useState<string | null>(null)
  const table = readTable(typed ?? "")

  const choose = (): void => {
    setTyped(null)
    const choices = [...new Set([...known, current])].map(
      (codeTable): Option => ({
        title: `ESC t ${codeTable}`,
        chosen: codeTable === current,
        onPress: () => setSettings({ codeTable }),
      }),
    )
    const other: Option = {
      title: t("settings.otherTable"),
      hint: t("settings.otherTableHint"),
      onPress: () => setTyped(""),
    }
    ask({
      title: t("settings.codeTable"),
      message: t("settings.codeTableHint"),
      options: [...choices, other],
    })
  }

  const save = async (): Promise<void> => {
    if (table === null) return
    if (await reporting(changeSettings({ codeTable: table }))) setTyped(null)
  }

  return (
    <>
      <LinkRow
        icon="keypad-outline"
        title={t("settings.codeTable")}
        hint={String(current)}
        onPress={choose}
      />
      {typed !== null && (
        <View className="gap-2 px-4 pb-3">
          <TextField
            label={t("settings.otherTable")}
            value={typed}
            onChange={setTyped}
            onSubmitEditing={save}
            placeholder="0–255"
            inputMode="numeric"
            autoFocus
            error={typed && table === null ? t("settings.badTable") : null}
          />
          <View className="flex-row gap-2">
            <Button
              kind="outline"
              className="flex-1"
              label={t("common.cancel")}
              onPress={() => setTyped(null)}
            />
            <Button
              className="flex-1"
              label={t("common.save")}
              disabled={table === null}
              onPress={save}
            />
          </View>
        </View>
      )}
    </>
  )
}

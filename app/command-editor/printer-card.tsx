import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { usePrinterNames } from "@/app/commands/use-printer-names"
import { ActionRow } from "@/components/action-row"
import { SectionCard } from "@/components/section-card"

type PrinterCardProps = {
  /** Null is all printers. */
  address: string | null
  dependsOnMaker: boolean
  onChange(address: string | null): void
}

/** Which printer a command is for. A shop with no printer yet has no choice. */
export function PrinterCard({
  address,
  dependsOnMaker,
  onChange,
}: PrinterCardProps): ReactElement | null {
  const { t } = useTranslation()
  const names = usePrinterNames()
  const printers = Object.entries({
    ...(address && { [address]: address }),
    ...names,
  })
  if (printers.length === 0) return null
  const isNameShared = (name: string): boolean =>
    printers.filter(([, other]) => other === name).length > 1

  return (
    <SectionCard title={t("commands.printers")}>
      <View role="radiogroup" aria-label={t("commands.printers")}>
        <ActionRow
          title={t("commands.allPrinters")}
          hint={dependsOnMaker ? t("commands.byMakerHint") : undefined}
          chosen={address === null}
          onPress={() => onChange(null)}
        />
        {printers.map(([each, name]) => (
          <ActionRow
            key={each}
            title={t("commands.onlyPrinter", { name })}
            hint={isNameShared(name) ? each : undefined}
            chosen={each === address}
            onPress={() => onChange(each)}
          />
        ))}
      </View>
    </SectionCard>
  )
}

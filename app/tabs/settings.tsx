import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppCard } from "@/app/settings/app-card"
import { PrinterCard } from "@/app/settings/printer-card"
import { PrintingCard } from "@/app/settings/printing-card"
import { TooWideCodes } from "@/app/too-wide-codes"
import { FormScreen } from "@/components/form-screen"
import { TabHeader } from "@/components/tab-header"

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <FormScreen header={<TabHeader title={t("tabs.settings")} />}>
      <TooWideCodes />
      <PrinterCard />
      <PrintingCard />
      <AppCard />
    </FormScreen>
  )
}

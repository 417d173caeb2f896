import { useTranslation } from "react-i18next"
import { create } from "zustand"

import { navigation } from "@/app/routes"
import type { Option } from "@/providers/sheet-host"
import { record } from "@/store/activity"
import { translator } from "@/store/language"
import { changeSettings, useSettings } from "@/store/settings"

type Action = { label: string; onPress(): void }

/** The address of the printer whose check is on offer. */
const useOffer = create<{ address: string | null }>(() => ({ address: null }))

const withdrawOffer = (): void => useOffer.setState({ address: null })

export function openCheck(): void {
  withdrawOffer()
  navigation.navigate("CheckPrinter")
}

/** Call it after each print. The offer lasts from a printer's first to its second. */
export function offerCheckOnce(): void {
  const { wasCheckOffered, printerAddress } = useSettings.getState()
  if (wasCheckOffered) return withdrawOffer()
  useOffer.setState({ address: printerAddress })
  void record(changeSettings({ wasCheckOffered: true }))
}

/** The offer as a notice, which unlike a sheet holds up no print. */
export function useCheckNotice(): {
  text: string
  action: Action
  dismiss: Action
} | null {
  const { t } = useTranslation()
  const current = useSettings((settings) => settings.printerAddress)
  const offered = useOffer((offer) => offer.address)
  if (!offered || offered !== current) return null
  return {
    text: t("check.offer"),
    action: { label: t("check.offerAction"), onPress: openCheck },
    dismiss: { label: t("common.close"), onPress: withdrawOffer },
  }
}

/** For the sheet of a print that failed. */
export function checkPrinterOption(): Option {
  return {
    title: translator.t("check.title"),
    icon: "construct-outline",
    hue: "gray",
    onPress: openCheck,
  }
}

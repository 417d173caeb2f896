import "@/app/frame/browser.css"

import { type ReactElement, type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Modal, useWindowDimensions, View } from "react-native"
import { create } from "zustand"

import { VirtualPrinterPanel } from "@/app/frame/virtual-printer-panel"
import { navigation } from "@/app/routes"
import { IconButton } from "@/components/icon-button"
import { isMirrored } from "@/services/direction"

const SIDE_BY_SIDE_WIDTH = 780

const useIsPanelOpen = create<boolean>(() => false)

const close = (): void => useIsPanelOpen.setState(false)

function useIsWide(): boolean {
  return useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH
}

type FrameProps = { children: ReactNode }

/** The virtual printer stands beside the app, or over it in a narrow window. */
export function Frame({ children }: FrameProps): ReactElement {
  const { t, i18n } = useTranslation()
  const isWide = useIsWide()
  const isOpen = useIsPanelOpen()

  useEffect(() => {
    document.documentElement.lang = i18n.language
  }, [i18n.language])

  return (
    <View className="flex-1 flex-row justify-center gap-4 bg-gray-800">
      <View className={`flex-1 overflow-hidden ${isWide ? "max-w-md" : ""}`}>
        {children}
      </View>
      {isWide && (
        <View className="max-w-md flex-1">
          <VirtualPrinterPanel />
        </View>
      )}
      {!isWide && isOpen && (
        <Modal aria-label={t("virtual.title")} onRequestClose={close}>
          <VirtualPrinterPanel onClose={close} />
        </Modal>
      )}
    </View>
  )
}

export function FrameButton(): ReactElement | null {
  const { t } = useTranslation()
  if (useIsWide()) return null
  return (
    <IconButton
      icon="receipt-outline"
      label={t("virtual.title")}
      onPress={() => useIsPanelOpen.setState(true)}
    />
  )
}

function BackButton(): ReactElement {
  const { t } = useTranslation()
  const icon = isMirrored() ? "arrow-forward-outline" : "arrow-back-outline"
  return (
    <IconButton
      icon={icon}
      label={t("common.back")}
      onPress={navigation.goBack}
    />
  )
}

/** The browser header's own is small, and labelled in English alone. */
export const backButton = (): ReactElement => <BackButton />

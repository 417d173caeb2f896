import { type ReactElement, type ReactNode, useLayoutEffect } from "react"
import { useTranslation } from "react-i18next"
import { Modal, Pressable, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "@/components/icon-button"
import { Label } from "@/components/label"
import { shieldTaps, TapShield } from "@/components/tap-shield"

type SheetProps = { title: string; onClose(): void; children: ReactNode }

/** Shown for as long as it is mounted, in a parent that fills the screen. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()

  useLayoutEffect(() => {
    shieldTaps()
    return shieldTaps
  }, [])

  // The dimming is outside the Modal, which would slide it up too.
  return (
    <View className="absolute inset-0 bg-black/50">
      <Modal
        transparent
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        onRequestClose={onClose}
      >
        <View className="flex-1 justify-end" style={{ paddingTop: top }}>
          <Pressable
            testID="scrim"
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="min-h-12 grow"
          />
          <View
            className="w-full max-w-lg shrink self-center rounded-t-2xl bg-white"
            style={{ paddingBottom: bottom + 8 }}
          >
            <View className="flex-row items-center py-1 ps-4">
              <Label
                variant="heading"
                role="heading"
                numberOfLines={4}
                className="flex-1 py-2"
              >
                {title}
              </Label>
              <IconButton
                icon="close-outline"
                label={t("common.close")}
                onPress={onClose}
              />
            </View>
            <ScrollView>{children}</ScrollView>
          </View>
          <TapShield />
        </View>
      </Modal>
    </View>
  )
}

import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Modal, Pressable, ScrollView, View } from "react-native"
import Animated, { SlideInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "@/components/icon-button"
import { Label } from "@/components/label"

type SheetProps = { title: string; onClose(): void; children: ReactNode }

/** Shown for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 justify-end bg-black/50"
        style={{ paddingTop: top }}
      >
        <Pressable
          testID="scrim"
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="min-h-12 grow"
        />
        <Animated.View
          entering={SlideInDown.duration(180)}
          style={{ flexShrink: 1 }}
        >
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
        </Animated.View>
      </View>
    </Modal>
  )
}

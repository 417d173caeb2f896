import { useHeaderHeight } from "@react-navigation/elements"
import type { ReactElement, ReactNode, Ref } from "react"
import { type ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { FormScreen } from "@/components/form-screen"

type StackedScreenProps = {
  /** Stays in place above what scrolls. */
  header?: ReactNode
  buttons?: ReactNode
  scrollRef?: Ref<ScrollView>
  children: ReactNode
}

/** A screen under the stack's native header, with its buttons at the bottom. */
export function StackedScreen({
  header,
  buttons,
  scrollRef,
  children,
}: StackedScreenProps): ReactElement {
  const footer = buttons && (
    <View className="flex-row flex-wrap gap-2 p-3">{buttons}</View>
  )
  return (
    <FormScreen
      header={header}
      footer={footer}
      scrollRef={scrollRef}
      topOffset={useHeaderHeight()}
      bottomInset={useSafeAreaInsets().bottom}
    >
      {children}
    </FormScreen>
  )
}

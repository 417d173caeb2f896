import { type ReactElement, type ReactNode, type Ref, useState } from "react"
import { KeyboardAvoidingView, ScrollView, View } from "react-native"

import { ToastSlot } from "@/components/toast-slot"

type FormScreenProps = {
  header?: ReactNode
  footer?: ReactNode
  /** How far below the top of the window this screen starts. */
  topOffset?: number
  /** Kept clear for the system's navigation bar. */
  bottomInset?: number
  /** Narrower margins, for a screen that should not need scrolling. */
  isDense?: boolean
  scrollRef?: Ref<ScrollView>
  children: ReactNode
}

/** Content that scrolls, then toasts, then a footer that stays above the keyboard. */
export function FormScreen({
  header,
  footer,
  topOffset = 0,
  bottomInset = 0,
  isDense,
  scrollRef,
  children,
}: FormScreenProps): ReactElement {
  // Content that got shorter than this would slide down under the finger.
  const [scrolledTo, setScrolledTo] = useState(0)

  // An edge-to-edge window does not shrink for the keyboard by itself.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset - bottomInset}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-page">
        {header}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
            setScrolledTo(
              contentOffset.y > 0
                ? Math.floor(contentOffset.y + layoutMeasurement.height)
                : 0,
            )
          }
          className="flex-1"
          contentContainerClassName="grow"
        >
          <View
            className={`grow ${isDense ? "gap-2 p-2" : "gap-3 p-3"}`}
            style={{ minHeight: scrolledTo }}
          >
            {children}
          </View>
        </ScrollView>
        <ToastSlot />
        <View
          className={footer ? "border-t border-gray-200 bg-white" : ""}
          style={{ paddingBottom: bottomInset }}
        >
          {footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}

import type { ReactElement, ReactNode } from "react"
import { KeyboardAvoidingView, ScrollView, View } from "react-native"

type FormScreenProps = {
  header?: ReactNode
  footer?: ReactNode
  /** How far below the top of the window this screen starts. */
  topOffset?: number
  /** Kept clear for the system's navigation bar. */
  bottomInset?: number
  children: ReactNode
}

/** Content that scrolls, over a footer that stays above the keyboard. */
export function FormScreen({
  header,
  footer,
  topOffset = 0,
  bottomInset = 0,
  children,
}: FormScreenProps): ReactElement {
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
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-3 p-3"
        >
          {children}
        </ScrollView>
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

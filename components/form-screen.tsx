import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useState,
} from "react"
import { KeyboardAvoidingView, ScrollView, View } from "react-native"

type FormScreenProps = {
  header?: ReactNode
  /** Lies over the end of the content, so that its coming and going moves nothing. */
  floating?: ReactNode
  footer?: ReactNode
  /** How far below the top of the window this screen starts. */
  topOffset?: number
  /** Kept clear for the system's navigation bar. */
  bottomInset?: number
  scrollRef?: Ref<ScrollView>
  /** Is told the height of the footer and of what floats over it. */
  onFooterHeight?(height: number): void
  children: ReactNode
}

/** Content that scrolls, over a footer that stays above the keyboard. */
export function FormScreen({
  header,
  floating,
  footer,
  topOffset = 0,
  bottomInset = 0,
  scrollRef,
  onFooterHeight,
  children,
}: FormScreenProps): ReactElement {
  const [floatingHeight, setFloatingHeight] = useState(0)
  const [footerHeight, setFooterHeight] = useState(0)
  useEffect(
    () => onFooterHeight?.(footerHeight + floatingHeight),
    [onFooterHeight, footerHeight, floatingHeight],
  )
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
        <View className="flex-1">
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
            contentContainerClassName="grow"
          >
            <View
              className="grow gap-3 p-3"
              style={{
                minHeight: scrolledTo,
                paddingBottom: 12 + floatingHeight,
              }}
            >
              {children}
            </View>
          </ScrollView>
          <View
            className="absolute inset-x-3 bottom-2"
            onLayout={(event) =>
              setFloatingHeight(event.nativeEvent.layout.height)
            }
          >
            {floating}
          </View>
        </View>
        <View
          className={footer ? "border-t border-gray-200 bg-white" : ""}
          style={{ paddingBottom: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}

import { useLocale } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useRef, useState } from "react"
import { I18nManager, View } from "react-native"
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable"

import { Icon } from "@/components/icon"
import { palette } from "@/lib/palette"

const THRESHOLD = 110

type SwipeToDeleteProps = {
  enabled: boolean
  onDelete(): Promise<unknown>
  /** In a browser, letting go of a swipe also taps the row. */
  children(isSwiped: boolean): ReactNode
}

function Bin(): ReactElement {
  return (
    <View className="flex-1 flex-row items-center justify-between rounded-lg bg-red-500 px-6">
      <Icon name="trash-outline" size={24} color={palette.white} />
      <Icon name="trash-outline" size={24} color={palette.white} />
    </View>
  )
}

/** Works towards either side. */
export function SwipeToDelete({
  enabled,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null)
  const [isSwiped, setIsSwiped] = useState(false)
  const { direction } = useLocale()
  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      // The library lays its actions out by I18nManager, which a browser lacks.
      containerStyle={{ direction: I18nManager.isRTL ? "rtl" : "ltr" }}
      childrenContainerStyle={{ direction }}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      leftThreshold={THRESHOLD}
      rightThreshold={THRESHOLD}
      renderLeftActions={() => <Bin />}
      renderRightActions={() => <Bin />}
      // A row that is still there afterwards could not be deleted.
      onSwipeableOpen={() =>
        void onDelete().then(() => swipeable.current?.close())
      }
    >
      {children(isSwiped)}
    </Swipeable>
  )
}

import { type ReactElement, type ReactNode, useRef, useState } from "react"
import { View } from "react-native"
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable"

import { Icon } from "@/components/icon"
import { palette } from "@/lib/palette"

const THRESHOLD = 110

type SwipeToDeleteProps = {
  enabled: boolean
  onDelete(): Promise<void>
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

/** Works towards either side, so it needs no mirroring. */
export function SwipeToDelete({
  enabled,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null)
  const [isSwiped, setIsSwiped] = useState(false)
  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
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

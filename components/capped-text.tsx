import { createContext, type ReactElement } from "react"
import { View, type ViewProps } from "react-native"

/** The most that the phone's text size may enlarge a `Label` here. */
export const MostScale = createContext<number | undefined>(undefined)

/**
 * For bars and toasts, which share one screen with the content. At twice the text
 * size they would leave it no room, so their text stops growing at 140%.
 */
export function CappedText(
  view: ViewProps & { className?: string },
): ReactElement {
  return (
    <MostScale value={1.4}>
      <View testID="capped-text" {...view} />
    </MostScale>
  )
}

import type { ReactElement, ReactNode } from "react"
import { SafeAreaView } from "react-native-safe-area-context"

type FrameProps = { children: ReactNode }

/** Keeps clear of side bars on a turned tablet. The web twin adds a printer. */
export function Frame({ children }: FrameProps): ReactElement {
  return (
    <SafeAreaView edges={["left", "right"]} style={{ flex: 1 }}>
      {children}
    </SafeAreaView>
  )
}

export function FrameButton(): null {
  return null
}

/** The phone's own header has its own back button. */
export const backButton: (() => ReactElement) | undefined = undefined

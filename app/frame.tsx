import type { ReactElement, ReactNode } from "react"

type FrameProps = { children: ReactNode }

/** On a phone the app has the window to itself. The web twin adds a printer. */
export function Frame({ children }: FrameProps): ReactElement {
  return <>{children}</>
}

export function FrameButton(): null {
  return null
}

/** The phone's own header has its own back button. */
export const backButton: (() => ReactElement) | undefined = undefined

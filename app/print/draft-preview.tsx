import { createContext, type ReactElement, type ReactNode, use } from "react"
import { useShallow } from "zustand/react/shallow"

import { usePreview } from "@/app/preview/use-preview"
import { contentOf, useDraft } from "@/store/draft"

type PreviewState = ReturnType<typeof usePreview>

const Context = createContext<PreviewState>(null)

type DraftPreviewProviderProps = { children: ReactNode }

/** Draws the draft once for all that show it, and spares the rest each keystroke. */
export function DraftPreviewProvider({
  children,
}: DraftPreviewProviderProps): ReactElement {
  const state = usePreview(useDraft(useShallow(contentOf)))
  return <Context value={state}>{children}</Context>
}

export function useDraftPreview(): PreviewState {
  return use(Context)
}

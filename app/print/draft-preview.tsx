import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from "react"
import { useShallow } from "zustand/react/shallow"

import { billRanges, type Dispute, disputesIn } from "@/app/actions/add-up"
import { usePreview } from "@/app/preview/use-preview"
import { useTyping } from "@/app/print/typing"
import { readBill } from "@/lib/bill/read-bill"
import type { Content } from "@/lib/slip/slip"
import { contentOf, useDraft } from "@/store/draft"
import { type PrintPlan, usePrintPlan } from "@/store/print-plan"
import { useSettings } from "@/store/settings"

const TYPING_PAUSE_MS = 150

type DraftPreview = Partial<ReturnType<typeof usePreview>> & {
  plan: PrintPlan
  /** The text or the picture's path. */
  subject: string
  /** The piece of paper in view, from 0. */
  slip: number
  showSlip(slip: number): void
  /** What the lines of that slip add up to, if it is a bill. */
  sum: string | null
  dispute: Dispute | null
}

const Context = createContext<DraftPreview | null>(null)

/** The content, held back while keys are coming. Other changes show at once. */
function useBetweenKeys(content: Content): Content {
  const [paused, setPaused] = useState(content)
  const isTyping = useTyping(({ hasTyped }) => hasTyped)
  if (!isTyping && paused !== content) setPaused(content)
  useEffect(() => {
    const timer = setTimeout(() => setPaused(content), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [content])
  return paused
}

type DraftPreviewProviderProps = { children: ReactNode }

/** Reads and draws the draft once for all that show it, and spares them each keystroke. */
export function DraftPreviewProvider({
  children,
}: DraftPreviewProviderProps): ReactElement {
  const content = useDraft(useShallow(contentOf))
  const paused = useBetweenKeys(content)
  const plan = usePrintPlan(paused)
  const isTidy = useSettings((settings) => settings.tidyLayout)
  const copies = useSettings((settings) => settings.copies)
  const text = paused.kind === "text" ? paused.content : ""
  const ranges = useMemo(() => billRanges(text, isTidy), [text, isTidy])

  // While the field is open, the slip in view is the one with the caret.
  const withCaret = useTyping(({ isOpen, selection }) => {
    const caret = selection?.start ?? Infinity
    if (!isOpen) return null
    return Math.max(0, ranges.filter(({ start }) => start <= caret).length - 1)
  })
  const [chosen, setChosen] = useState({ of: paused, slip: 0 })
  const stepped =
    chosen.of === paused && chosen.slip < plan.slips ? chosen.slip : 0
  const slip = withCaret === null ? stepped : withCaret * copies
  const drawn = usePreview(content, undefined, slip)

  const dispute = useMemo(() => disputesIn(text, isTidy)[0], [text, isTidy])
  const value = useMemo(() => {
    const range = ranges[Math.floor(slip / copies)]
    const bill = range && readBill(text.slice(range.start, range.end))
    return {
      ...drawn,
      plan,
      subject: paused.imagePath ?? paused.content,
      slip,
      showSlip: (next: number) => setChosen({ of: paused, slip: next }),
      sum: bill?.sum?.written ?? null,
      dispute: dispute ?? null,
    }
  }, [drawn, plan, slip, paused, text, ranges, copies, dispute])
  return <Context value={value}>{children}</Context>
}

export function useDraftPreview(): DraftPreview {
  return use(Context)!
}

import * as v from "valibot"
import { create } from "zustand"

import { savingLatest } from "@/lib/queue"
import type { SlipKind } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"
import { readValue, writeValue } from "@/services/storage/values"
import {
  changeDraft,
  type Draft,
  EMPTY_DRAFT,
  heldIn,
  partOf,
  type TypedKind,
  useDraft,
} from "@/store/draft"
import { holdImage } from "@/store/image-sweep"

/** Undo goes back this far in each mode, and further for unprinted typing. */
const RECENT_STEPS = 10
/** Android cannot read back a stored value of 2 MB. */
const MOST_TYPED_CHARACTERS = 250_000

/** One change that the app made to what a mode holds. */
export type Step = {
  kind: SlipKind
  /** The text, or the picture's path, before and after. */
  before: string
  after: string
  /** The mode's other fields, as they were before. */
  fields: Partial<Draft>
  /** `before` was typed and never printed, so this is its only copy. */
  isOnlyCopy: boolean
  /** `after` is the same slip, as after Add up. */
  isRewrite: boolean
  /** Lets the picture be deleted. */
  release?(): void
}

const storedSchema = v.array(
  v.object({
    kind: v.picklist(["text", "qr"]),
    before: v.string(),
    after: v.string(),
    isRewrite: v.boolean(),
  }),
)

/** Newest first. */
export const useSteps = create<{ steps: Step[] }>(() => ({ steps: [] }))

const store = savingLatest((steps: Step[]) =>
  writeValue(
    "draftSteps",
    v.parse(
      storedSchema,
      steps.filter((step) => step.isOnlyCopy),
    ),
  ),
)

export async function restoreDraftSteps(): Promise<void> {
  const stored = v.safeParse(storedSchema, await readValue("draftSteps"))
  const steps = (stored.success ? stored.output : []).map((step) => ({
    ...step,
    fields: { [step.kind]: step.before },
    isOnlyCopy: true,
  }))
  useSteps.setState({ steps })
}

export function stepsIn(kind: SlipKind): Step[] {
  return useSteps.getState().steps.filter((step) => step.kind === kind)
}

function withinLimits(steps: Step[]): Step[] {
  const counts = { text: 0, qr: 0, image: 0 }
  let room = MOST_TYPED_CHARACTERS
  return steps.filter(({ kind, before, after, isOnlyCopy }) => {
    const isRecent = ++counts[kind] <= RECENT_STEPS
    if (isOnlyCopy) room -= before.length + after.length
    return isOnlyCopy ? room >= 0 : isRecent
  })
}

/** The steps are written first, so that an app killed in between loses no text. */
async function commit(steps: Step[], change?: Partial<Draft>): Promise<void> {
  const dropped = useSteps
    .getState()
    .steps.filter((step) => !steps.includes(step))
  useSteps.setState({ steps })
  const saved = Promise.all([store(steps), change && changeDraft(change)])
  for (const step of dropped) step.release?.()
  await saved
}

/**
 * Changes what one mode holds, as a step that Undo can take back. "typing" is a key
 * that replaces a selection: what it leaves counts as typed since the step.
 */
export function changeWithStep(
  kind: SlipKind,
  change: Partial<Draft>,
  cause: "replacement" | "rewrite" | "typing" = "replacement",
): Promise<void> {
  const draft = useDraft.getState()
  const before = heldIn(draft, kind)
  const after = heldIn({ ...draft, ...change }, kind)
  if (before === after) return changeDraft(change)

  const isTyped = !isBlank(before) && before !== stepsIn(kind)[0]?.after
  const step: Step = {
    kind,
    before,
    after: cause === "typing" ? "" : after,
    fields: partOf(draft, kind),
    isOnlyCopy: kind !== "image" && isTyped && !draft[`${kind}IsPrinted`],
    isRewrite: cause === "rewrite",
    release: kind === "image" ? holdImage(before) : undefined,
  }
  return commit(withinLimits([step, ...useSteps.getState().steps]), change)
}

/** False once the user has typed since the last step, which Undo would overwrite. */
export function canStepBack(draft: Draft, kind: SlipKind): boolean {
  const [last] = stepsIn(kind)
  const held = heldIn(draft, kind)
  return !!last && (kind === "image" || held === last.after || isBlank(held))
}

export function stepBack(kind: SlipKind): Promise<void> {
  const [last] = stepsIn(kind)
  const others = useSteps.getState().steps.filter((step) => step !== last)
  return commit(others, last.fields)
}

/** The texts that this mode has held, newest first, each once. */
export function earlierTexts(draft: Draft, kind: TypedKind): string[] {
  const texts = new Set(stepsIn(kind).map((step) => step.before))
  return [...texts].filter((text) => text !== draft[kind] && !isBlank(text))
}

/** History now has this text, so its steps need no longer be kept for good. */
export function settleSteps(kind: TypedKind, printed: string): Promise<void> {
  const versions = new Set([printed])
  const steps = useSteps.getState().steps.map((step) => {
    if (step.kind !== kind) return step
    if (step.isRewrite && versions.has(step.after)) versions.add(step.before)
    if (!versions.has(step.before)) return step
    const isPrinted = step.before === printed
    const fields = { [`${kind}IsPrinted`]: isPrinted, [kind]: step.before }
    return { ...step, fields, isOnlyCopy: false }
  })
  return commit(steps)
}

/** Empties every mode, beyond the reach of Undo. */
export function forgetDraft(): Promise<void> {
  return commit([], EMPTY_DRAFT)
}

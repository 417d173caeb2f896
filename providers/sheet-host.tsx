import type { ReactElement, ReactNode } from "react"
import { Keyboard } from "react-native"
import { create } from "zustand"

import { ActionRow } from "@/components/action-row"
import { Label } from "@/components/label"
import type { RowTextProps } from "@/components/row-text"
import { Sheet } from "@/components/sheet"
import { translator } from "@/store/language"

export type Option = RowTextProps & {
  /** Makes the options a set of choices, with a tick on the current one. */
  chosen?: boolean
  onPress(): unknown
}

type Question = {
  /** Tells it from others that wait. The title does, if this is left out. */
  key?: string
  title: string
  message?: string
  /** Stands between the message and the options. */
  body?: ReactNode
  options: Option[]
  /** While this holds, the sheet cannot be answered or closed. */
  isLocked?(): boolean
  /** Closed with no option taken. */
  onDismiss?(): void
}

const keyOf = ({ key, title }: Question): string => key ?? title

/** A question waits until those before it are answered. */
const useQuestions = create<{ waiting: Question[] }>(() => ({ waiting: [] }))

export function ask(question: Question): void {
  Keyboard.dismiss()
  const { waiting } = useQuestions.getState()
  // A double tap asks twice.
  if (waiting.some((other) => keyOf(other) === keyOf(question)))
    question.onDismiss?.()
  else useQuestions.setState({ waiting: [...waiting, question] })
}

/** Drops the question in view, for a body that has answered it. */
export function closeSheet(): void {
  useQuestions.setState(({ waiting }) => ({ waiting: waiting.slice(1) }))
}

/** Resolves with whether the user took the dangerous `action`. */
export function confirm(
  title: string,
  message: string,
  action: string,
): Promise<boolean> {
  return new Promise((resolve) => {
    const decline = (): void => resolve(false)
    const options: Option[] = [
      {
        title: action,
        icon: "warning-outline",
        hue: "red",
        onPress: () => resolve(true),
      },
      {
        title: translator.t("common.cancel"),
        icon: "arrow-undo-outline",
        hue: "gray",
        onPress: decline,
      },
    ]
    ask({ title, message, options, onDismiss: decline })
  })
}

export function SheetHost(): ReactElement | null {
  const question = useQuestions((state) => state.waiting[0])
  if (!question) return null

  const answer = (then: (() => unknown) | undefined): void => {
    if (
      useQuestions.getState().waiting[0] !== question ||
      question.isLocked?.()
    )
      return
    closeSheet()
    then?.()
  }

  return (
    <Sheet
      key={keyOf(question)}
      title={question.title}
      onClose={() => answer(question.onDismiss)}
    >
      {!!question.message && (
        <Label tone="gray" className="px-4 pb-3">
          {question.message}
        </Label>
      )}
      {question.body}
      {question.options.map((option, index) => (
        <ActionRow
          key={index}
          {...option}
          onPress={() => answer(option.onPress)}
        />
      ))}
    </Sheet>
  )
}

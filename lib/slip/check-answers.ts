import type { PaperWidth } from "@/lib/geometry"
import type { PictureCommand, Profile } from "@/lib/settings"

/** What the user has seen on the paper of Check the printer. */
export type Answers = {
  text?: "both" | "small" | "none"
  width?: PaperWidth
  /** The `ESC t` number whose line reads right. */
  letters?: number | "none"
  pictures?: PictureCommand | "none"
  speed?: "whole" | "broken" | "skipped"
}

export type QuestionId = keyof Answers

/** In order. A question is left out where an earlier answer makes it pointless. */
export function questionsFor({ text, pictures }: Answers): QuestionId[] {
  const all: QuestionId[] = ["text", "width", "letters", "pictures", "speed"]
  return all.filter(
    (id) =>
      !(id === "letters" && text === "none") &&
      !(id === "speed" && pictures === "none"),
  )
}

export function nextQuestion(answers: Answers): QuestionId | undefined {
  return questionsFor(answers).find((id) => answers[id] === undefined)
}

/**
 * Nothing until the whole slip is answered for, since drawn text helps only once
 * the picture command is known.
 */
export function changesFrom(
  answers: Answers,
  { pace }: Profile,
): Partial<Profile> {
  const { text, width, letters, pictures, speed } = answers
  if (!pictures) return {}
  const hasUsableText = text === "both" && letters !== "none"
  return {
    paperWidthDots: width,
    drawsAllText: !hasUsableText && pictures !== "none",
    ...(typeof letters === "number" && { codeTable: letters }),
    ...(pictures !== "none" && { pictureCommand: pictures }),
    ...(speed === "whole" && { pace: "fast" }),
    ...(speed === "broken" && pace === "fast" && { pace: "normal" }),
  }
}

const WIDTHS_BY_NAME: [RegExp, PaperWidth][] = [
  [/^(M(TP|PT)-?(2|II)(?![\dI])|PT-?210)/i, 384],
  [/^(M(TP|PT)-?(3|III)(?!\d)|RPP-?300|TM-m30)/i, 576],
  // Many are named for their roll, as POS-5890 and XP-80C are.
  [/[a-z][ -]?58/i, 384],
  [/[a-z][ -]?80/i, 576],
]

/** A name suggests a width and no more, so the user is still asked. */
export function likelyWidth(printerName: string): PaperWidth | undefined {
  return WIDTHS_BY_NAME.find(([name]) => name.test(printerName))?.[1]
}

import { useState } from "react"

import { sendOfferingAnyway } from "@/app/actions/send-anyway"
import { shieldTaps } from "@/components/tap-shield"
import {
  type Answers,
  changesFrom,
  nextQuestion,
  type QuestionId,
  questionsFor,
} from "@/lib/slip/check-answers"
import { reporting } from "@/providers/toast-host"
import { translator } from "@/store/language"
import { type CheckPrint, printCheck } from "@/store/printer-check"
import { changeSettings, useSettings } from "@/store/settings"

/** The name of the check's prints, among the jobs under way. */
export const CHECK_JOB = "check"

type Progress = {
  /** The printer that the answers are about. */
  address: string | null
  answers: Answers
  hasDarkPicture: boolean
}

type Check = {
  /** What to print, what to ask, or that nothing is left. */
  step: CheckPrint | QuestionId | "done"
  answers: Answers
  print(what: CheckPrint): Promise<void>
  answer(answer: Answers): Promise<void>
  /** Takes back the last answer. */
  undo(): void
}

function stepOf(progress: Progress | null): Check["step"] {
  if (!progress) return "slip"
  const question = nextQuestion(progress.answers) ?? "done"
  return question === "speed" && !progress.hasDarkPicture
    ? "darkPicture"
    : question
}

export function useCheck(): Check {
  const [latest, setLatest] = useState<Progress | null>(null)
  const address = useSettings((settings) => settings.printerAddress)
  const progress = latest?.address === address ? latest : null
  const answers = progress?.answers ?? {}

  function moveTo(next: Progress | null): void {
    shieldTaps()
    setLatest(next)
  }

  return {
    step: stepOf(progress),
    answers,
    print: (what) =>
      sendOfferingAnyway(
        CHECK_JOB,
        translator.t("job.anyway"),
        async (options) => {
          await printCheck(what, options)
          const { printerAddress } = useSettings.getState()
          moveTo(
            what === "slip"
              ? { address: printerAddress, answers: {}, hasDarkPicture: false }
              : progress && { ...progress, hasDarkPicture: true },
          )
        },
      ),
    async answer(answer) {
      const all = { ...answers, ...answer }
      const saving = changeSettings((settings) => changesFrom(all, settings))
      if (await reporting(saving))
        moveTo(progress && { ...progress, answers: all })
    },
    undo() {
      const [last] = questionsFor(answers)
        .filter((id) => answers[id] !== undefined)
        .slice(-1)
      const earlier = { ...answers, [last]: undefined }
      moveTo(
        progress && {
          ...progress,
          answers: earlier,
          hasDarkPicture: progress.hasDarkPicture && last === "speed",
        },
      )
    },
  }
}

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useUnderWay } from "@/app/actions/printer-gate"
import { ChoiceCard } from "@/app/check-printer/choice-card"
import { questionOf } from "@/app/check-printer/questions"
import { ResultCard } from "@/app/check-printer/result-card"
import { CHECK_JOB, useCheck } from "@/app/check-printer/use-check"
import type { ScreenProps } from "@/app/routes"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { Label } from "@/components/label"
import { StackedScreen } from "@/components/stacked-screen"
import { likelyWidth } from "@/lib/slip/check-answers"
import { useActivity } from "@/store/activity"
import { useSettings } from "@/store/settings"

export default function CheckPrinterScreen({
  navigation,
}: ScreenProps<"CheckPrinter">): ReactElement {
  const { t } = useTranslation()
  const { step, answers, print, answer, undo } = useCheck()
  const settings = useSettings()
  const printerName = useActivity((state) => state.lastPrinter?.name ?? "")
  const isPrinting = useUnderWay(({ names }) => names.includes(CHECK_JOB))

  const printButton = (
    what: Parameters<typeof print>[0],
    label: string,
    kind?: "outline",
  ): ReactElement => (
    <Button
      className="grow"
      kind={kind}
      icon="print-outline"
      label={label}
      busy={isPrinting}
      onPress={() => print(what)}
    />
  )
  const otherButton = (label: string, onPress: () => unknown): ReactElement => (
    <Button
      className="grow"
      kind="outline"
      label={label}
      disabled={isPrinting}
      onPress={onPress}
    />
  )
  const previous = otherButton(t("check.previous"), undo)

  if (step === "slip") {
    return (
      <StackedScreen buttons={printButton(step, t("check.print"))}>
        <EmptyState icon="receipt-outline" text={t("check.intro")} />
      </StackedScreen>
    )
  }
  if (step === "darkPicture") {
    const buttons = (
      <>
        {previous}
        {otherButton(t("check.skip"), () => answer({ speed: "skipped" }))}
        {printButton(step, t("check.speed.print"))}
      </>
    )
    return (
      <StackedScreen key={step} buttons={buttons}>
        <EmptyState icon="speedometer-outline" text={t("check.speed.intro")} />
      </StackedScreen>
    )
  }
  if (step === "done") {
    const buttons = (
      <>
        {previous}
        <Button
          className="grow"
          label={t("check.done")}
          onPress={navigation.goBack}
        />
      </>
    )
    return (
      <StackedScreen key={step} buttons={buttons}>
        <ResultCard printsPictures={answers.pictures !== "none"} />
      </StackedScreen>
    )
  }

  const { title, choices } = questionOf(step, answers, settings, t)
  const likely = likelyWidth(printerName)
  const buttons =
    step === "text"
      ? printButton("slip", t("check.printAgain"), "outline")
      : previous
  return (
    <StackedScreen key={step} buttons={buttons}>
      <Label variant="heading" role="heading" aria-live="polite">
        {title}
      </Label>
      {choices.map((choice) => (
        <ChoiceCard
          key={choice.title}
          choice={choice}
          badge={
            likely && choice.answer.width === likely
              ? t("check.width.likely")
              : undefined
          }
          onPress={() => answer(choice.answer)}
        />
      ))}
    </StackedScreen>
  )
}

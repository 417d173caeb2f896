import { correctTotals, disputeNote, disputesIn } from "@/app/actions/add-up"
import { whileUnderWay } from "@/app/actions/draft"
import { startPrint } from "@/app/actions/print"
import { closeField } from "@/app/print/typing"
import { ask } from "@/providers/sheet-host"
import { contentOf, useDraft } from "@/store/draft"
import { translator } from "@/store/language"
import { useSettings } from "@/store/settings"

const { t } = translator

const DISPUTES_NAMED = 3

/** The last text that the user chose to print with its total as typed. */
let accepted: string | null = null

function send(): Promise<void> {
  const content = contentOf(useDraft.getState())
  return whileUnderWay(content, () => startPrint(content))
}

/** Prints the draft, after one question if a total does not add up. */
export function printDraft(): void {
  closeField()
  const { kind, text, textIsPrinted } = useDraft.getState()
  const isSettled = kind !== "text" || textIsPrinted || text === accepted
  const disputes = isSettled
    ? []
    : disputesIn(text, useSettings.getState().tidyLayout)
  if (disputes.length === 0) return void send()

  // A share can replace the draft while the question is open.
  const isUnchanged = (): boolean => {
    const draft = useDraft.getState()
    return draft.kind === kind && draft.text === text
  }
  ask({
    title: t("print.checkTotal"),
    message: disputes.slice(0, DISPUTES_NAMED).map(disputeNote).join("\n"),
    options: [
      {
        title: t("print.correctAndPrint"),
        icon: "calculator-outline",
        onPress: () => isUnchanged() && correctTotals() && send(),
      },
      {
        title: t("print.asTyped"),
        icon: "print-outline",
        onPress() {
          accepted = text
          return isUnchanged() && send()
        },
      },
    ],
  })
}

import { announceSuccess } from "@/app/actions/print-result"
import {
  askAbout,
  restOption,
  startAttempt,
  wholeOptions,
} from "@/app/actions/sale-options"
import { countOf, nameOf, numberLabel } from "@/store/sale-words"
import { sendOfferingAnyway } from "@/app/actions/send-anyway"
import { createDoubleTapCheck } from "@/lib/double-tap"
import { hasSameContent } from "@/lib/sending/history/earlier-sale"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { ComposeTest } from "@/lib/sending/spooler"
import { usesField } from "@/lib/slip/default-text-fields"
import type { Content } from "@/lib/slip/slip"
import { numbersOf, slipsOf } from "@/lib/slip/slips"
import { ask, type Option } from "@/providers/sheet-host"
import { clock } from "@/services/clock"
import { entriesUnderWay, useActivity } from "@/store/activity"
import { translator } from "@/store/language"
import { sampleOrder } from "@/store/order"
import { nextPrintOf } from "@/store/print-plan"
import { printContent, printTest } from "@/store/printing"
import { saleLog } from "@/store/sales"

const { t } = translator

const isDoubleTap = createDoubleTapCheck()

function printAnew(content: Content): Promise<HistoryEntry> {
  const { earlier, standsIn } = nextPrintOf(content)
  if (standsIn) return printContent(content, earlier)
  if (earlier)
    void saleLog.amend({ ...saleLog.saleOf(earlier), isSetAside: true })
  return printContent(content)
}

function anewOption(content: Content, earlier: HistoryEntry): Option {
  const order = sampleOrder(content)
  const numbers = usesField(order.options, "no") && numbersOf(slipsOf(order))
  return {
    title: t("job.anew"),
    hint: [
      countOf(order, slipsOf(order).length),
      numbers && numberLabel(numbers),
    ]
      .filter(Boolean)
      .join(" · "),
    icon: "print-outline",
    onPress: () =>
      startAttempt(`after ${earlier.id}`, () => printAnew(content)),
  }
}

/** Print. It asks first if the same content is printing, or was left unfinished. */
export async function startPrint(content: Content): Promise<void> {
  const name = JSON.stringify(content)
  if (isDoubleTap(name, clock.now())) return
  const underWay = entriesUnderWay(useActivity.getState()).findLast((entry) =>
    hasSameContent(entry, content),
  )
  const { earlier, standsIn } = nextPrintOf(content)
  if (underWay) {
    ask({
      title: t("job.alreadyPrinting"),
      message: nameOf(underWay),
      options: [anewOption(content, underWay)],
    })
  } else if (earlier && !standsIn) {
    askAbout(earlier, t("job.unfinished"), [
      restOption(earlier),
      ...wholeOptions(earlier),
      anewOption(content, earlier),
    ])
  } else {
    await startAttempt(name, () => printAnew(content))
  }
}

export function startTestPrint(compose: ComposeTest): Promise<void> {
  return sendOfferingAnyway("test", t("job.anyway"), async (options) => {
    await printTest(compose, options)
    announceSuccess(t("job.testPrinted"))
  })
}

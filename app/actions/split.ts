import { rewriteText } from "@/app/actions/draft"
import { setSettings } from "@/app/actions/settings"
import { closeField } from "@/app/print/typing"
import { type Split, splitsOf, splitText } from "@/lib/slip/split"
import { ask, type Option } from "@/providers/sheet-host"
import { notify, reporting } from "@/providers/toast-host"
import { useDraft } from "@/store/draft"
import { translator } from "@/store/language"
import { useSettings } from "@/store/settings"

const { t } = translator

const LINES_SHOWN = 4

const ICONS = {
  line: "reorder-four-outline",
  paragraph: "reader-outline",
  row: "grid-outline",
} as const

function firstSlip({ first }: Split): string {
  const lines = first.replace(/\t/g, "  ").split("\n")
  const more = lines.length > LINES_SHOWN ? ["…"] : []
  return [...lines.slice(0, LINES_SHOWN), ...more].join("\n")
}

function optionFor(split: Split, text: string): Option {
  const { way, count, hasHeading, refusal } = split
  const problem = refusal && t(`failure.${refusal}`)
  return {
    title: t(`print.splitBy.${hasHeading ? "headedRow" : way}`),
    hint: problem ?? t("print.firstSlip", { text: firstSlip(split) }),
    badge: {
      label: t("print.slips", { count }),
      hue: problem ? "red" : "indigo",
    },
    icon: ICONS[way],
    onPress() {
      if (problem) return notify("error", problem)
      // A share can replace the draft while the sheet is open.
      if (useDraft.getState().text !== text) return
      if (!useSettings.getState().tidyLayout) setSettings({ tidyLayout: true })
      closeField()
      return reporting(rewriteText(split.text))
    },
  }
}

/** Offers each way to make slips of the draft, with what it would give. */
export function offerSplit(): void {
  const { text } = useDraft.getState()
  // Whether the first row is a heading is a guess, so both readings are offered.
  const splits = splitsOf(text)
    .flatMap((split) =>
      split.way === "row"
        ? [split, splitText(text, "row", !split.hasHeading)]
        : [split],
    )
    .filter(({ count }) => count > 1)
  if (splits.length === 0) return notify("info", t("print.nothingToSplit"))
  ask({
    title: t("print.splitTitle"),
    options: splits.map((split) => optionFor(split, text)),
  })
}

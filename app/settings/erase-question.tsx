import { type ReactElement, useState } from "react"

import { useUnderWay } from "@/app/actions/printer-gate"
import { ActionRow } from "@/components/action-row"
import { SwitchRow } from "@/components/switch-row"
import { ask, closeSheet } from "@/providers/sheet-host"
import { dismissToast, notify, reporting } from "@/providers/toast-host"
import { hasJobs, useActivity } from "@/store/activity"
import { eraseAllData } from "@/store/erase"
import { translator } from "@/store/language"

const { t } = translator

let isErasing = false

/** The sheet stays up to the end, so that nothing is made meanwhile and lost. */
async function erase(): Promise<void> {
  if (isErasing) return
  isErasing = true
  // An Undo that is still on offer could bring something back.
  dismissToast()
  const isErased = await reporting(eraseAllData())
  isErasing = false
  closeSheet()
  if (isErased) notify("success", t("settings.erased"))
}

/** A switch and then a button, so that tapping one spot never erases. */
function EraseControls(): ReactElement {
  const [isAgreed, setIsAgreed] = useState(false)
  return (
    <>
      <SwitchRow
        title={t("settings.eraseAgreed")}
        value={isAgreed}
        onChange={setIsAgreed}
      />
      <ActionRow
        icon="warning-outline"
        hue="red"
        title={t("settings.erase")}
        disabled={!isAgreed}
        onPress={erase}
      />
    </>
  )
}

export function askToErase(): void {
  if (hasJobs(useActivity.getState()) || useUnderWay.getState().names.length)
    return notify("info", t("job.busy"))
  ask({
    title: t("settings.eraseTitle"),
    message: t("settings.eraseMessage"),
    body: <EraseControls />,
    isLocked: () => isErasing,
    options: [
      {
        title: t("common.cancel"),
        icon: "arrow-undo-outline",
        hue: "gray",
        onPress() {},
      },
    ],
  })
}

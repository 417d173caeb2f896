import { composeSetup } from "@/lib/commands/attached"
import type { SendOptions } from "@/lib/sending/printer-queue"
import { sendPlainly } from "@/lib/sending/send-plainly"
import { sendSlips } from "@/lib/sending/send-slips"
import { checkJob, darkPictureJob } from "@/lib/slip/check-slip"
import { record } from "@/store/activity"
import { printerQueue } from "@/store/printer"
import { progressTracker } from "@/store/printing"
import { changeSettings, useSettings } from "@/store/settings"

export type CheckPrint = "slip" | "darkPicture"

export function printCheck(
  what: CheckPrint,
  options?: SendOptions,
): Promise<void> {
  return printerQueue.enqueue(
    (printer) =>
      progressTracker.track(null, async (tracked) => {
        // An attached font or margin would make the ruler lie.
        const setup = composeSetup(useSettings.getState(), [])
        void record(changeSettings({ wasCheckOffered: true }))
        await (what === "slip"
          ? sendSlips(checkJob(setup), printer(), tracked)
          : sendPlainly(darkPictureJob(setup), printer(), tracked))
      }),
    options,
  )
}

import { composeSetup } from "@/lib/commands/attached"
import type { SendOptions } from "@/lib/sending/printer-queue"
import { sendJob } from "@/lib/sending/send-job"
import { checkJob, darkPictureJob } from "@/lib/slip/check-slip"
import { printerQueue } from "@/store/printer"
import { progressTracker } from "@/store/printing"
import { changeSettings, useSettings } from "@/store/settings"
import { record } from "@/store/activity"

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
        await printer().requireReady()
        void record(changeSettings({ wasCheckOffered: true }))
        await sendJob(
          what === "slip" ? checkJob(setup) : darkPictureJob(setup),
          printer(),
          tracked,
        )
      }),
    options,
  )
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { useEffect } from "react"
import { AppState } from "react-native"

import { hasJobs, useActivity } from "@/store/activity"
import { autoConnect } from "@/store/printer"
import { saleLog } from "@/store/sales"

const AWAKE_TAG = "printing"

// Keeping awake is refused while there is no screen to keep awake.
const ignore = (): void => {}

/** Connects at launch and on each return, and keeps the screen on for a print. */
export function LinkEvents(): null {
  const isPrinting = useActivity(hasJobs)

  useEffect(() => {
    void autoConnect()
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void autoConnect()
      void saleLog.retry()
    })
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    if (!isPrinting) return
    const awake = activateKeepAwakeAsync(AWAKE_TAG)
    awake.catch(ignore)
    return () =>
      void awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(ignore)
  }, [isPrinting])

  return null
}

import { useEffect, useState } from "react"

import { tryLastPrinter } from "@/store/printer"

type Tries = {
  /** Null where there is no printer to try, or the user has taken over. */
  stage: "trying" | "gaveUp" | null
  stop(): void
}

/** Tries the last printer again and again while `isWanted`. */
export function useLastPrinterTries(isWanted: boolean): Tries {
  const [end, setEnd] = useState<"gaveUp" | "stopped" | null>(null)
  const isTrying = isWanted && end === null

  useEffect(() => {
    if (!isTrying) return
    const leaving = new AbortController()
    void tryLastPrinter(leaving.signal).then((isConnected) => {
      if (!isConnected && !leaving.signal.aborted) setEnd("gaveUp")
    })
    return () => leaving.abort()
  }, [isTrying])

  return {
    stage: isTrying ? "trying" : isWanted && end === "gaveUp" ? end : null,
    stop: () => setEnd("stopped"),
  }
}

import { useRef, useState } from "react"

import { reporting } from "@/providers/toast-host"

type Run = (work: () => Promise<unknown>) => Promise<boolean>

/** Runs one piece of work at a time, and resolves with whether it was done. */
export function useBusy(): [boolean, Run] {
  const [isBusy, setIsBusy] = useState(false)
  // A second tap can come before the render that disables the button.
  const isRunning = useRef(false)

  const run: Run = async (work) => {
    if (isRunning.current) return false
    setIsBusy((isRunning.current = true))
    const isDone = await reporting(work())
    setIsBusy((isRunning.current = false))
    return isDone
  }
  return [isBusy, run]
}

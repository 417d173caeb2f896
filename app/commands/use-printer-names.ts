import { useEffect, useState } from "react"

import { readPrinterNames } from "@/services/storage/printer-names"
import { useActivity } from "@/store/activity"

/** The name of each printer that has been used, by its address. */
export function usePrinterNames(): Record<string, string> {
  const lastPrinter = useActivity((activity) => activity.lastPrinter)
  const [names, setNames] = useState<Record<string, string>>(
    lastPrinter ? { [lastPrinter.address]: lastPrinter.name } : {},
  )
  useEffect(() => {
    // If they cannot be read, printers are shown by their addresses.
    readPrinterNames().then(setNames, () => {})
  }, [lastPrinter])
  return names
}

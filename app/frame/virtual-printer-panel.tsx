import { type ReactElement, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { type FlatList, View } from "react-native"

import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { IconButton } from "@/components/icon-button"
import { Label } from "@/components/label"
import { PaperList } from "@/components/paper-list"
import { SwitchRow } from "@/components/switch-row"
import { TabHeader } from "@/components/tab-header"
import type { Faults } from "@/lib/emulator/model-printer"
import { layPaper } from "@/lib/emulator/paper"
import { type Roll, rollOf } from "@/lib/emulator/preview"
import type { VirtualPrinter } from "@/lib/emulator/virtual-printer"
import { WIDEST_PAPER } from "@/lib/geometry"
import { loadJobBuilder } from "@/services/job-builder"
import {
  dropVirtualLink,
  VIRTUAL_DEVICES,
  virtualPrinters,
} from "@/services/virtual-link"
import { useActivity } from "@/store/activity"

const REFRESH_MS = 150

type Output = { roll: Roll; byteCount: number }

/** Follows the paper as it comes out. */
function useOutput(printer: VirtualPrinter, widthDots: number): Output | null {
  const [output, setOutput] = useState<Output | null>(null)
  useEffect(() => {
    let shown = ""
    const refresh = async (): Promise<void> => {
      const { lineDrawer } = await loadJobBuilder()
      const counts = `${printer.printedCount()} ${printer.receivedCount()}`
      if (counts === shown) return
      shown = counts
      const paper = layPaper(printer.printed(), { widthDots })
      // As in shops, only the wider printer has a cutter.
      const cuts = widthDots === WIDEST_PAPER ? paper.cuts : []
      setOutput({
        roll: rollOf({ ...paper, cuts }, lineDrawer),
        byteCount: printer.receivedCount(),
      })
    }
    void refresh()
    const timer = setInterval(refresh, REFRESH_MS)
    return () => clearInterval(timer)
  }, [printer, widthDots])
  return output
}

function download(bytes: Uint8Array): void {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(new Blob([bytes.slice()]))
  link.download = "slip.bin"
  link.click()
  URL.revokeObjectURL(link.href)
}

type VirtualPrinterPanelProps = { onClose?(): void }

/** The browser's stand-in for the printer on the counter: the one last used. */
export function VirtualPrinterPanel({
  onClose,
}: VirtualPrinterPanelProps): ReactElement {
  const { t } = useTranslation()
  const lastUsed = useActivity((state) => state.lastPrinter?.address)
  const { name, address, paperWidthDots } =
    VIRTUAL_DEVICES.find((device) => device.address === lastUsed) ??
    VIRTUAL_DEVICES[0]
  const printer = virtualPrinters[address]
  const output = useOutput(printer, paperWidthDots)
  const list = useRef<FlatList<number>>(null)
  const [, setShownFaults] = useState(printer.faults)
  const faults = printer.faults()

  const changeFaults = (change: Partial<Faults>): void => {
    printer.setFaults(change)
    if (change.isOff) dropVirtualLink(address)
    setShownFaults(printer.faults())
  }

  return (
    <View className="flex-1 bg-white">
      <TabHeader title={name}>
        {onClose && (
          <IconButton
            icon="close-outline"
            label={t("common.close")}
            onPress={onClose}
          />
        )}
      </TabHeader>
      {output && output.roll.strips > 0 ? (
        <PaperList
          ref={list}
          label={t("virtual.paper")}
          roll={output.roll}
          onContentSizeChange={(_, offset) =>
            list.current?.scrollToOffset({ offset, animated: false })
          }
        />
      ) : (
        <EmptyState icon="receipt-outline" text={t("virtual.empty")} />
      )}
      <Label variant="small" tone="soft" className="px-4 py-2">
        {t("virtual.received", { number: output?.byteCount ?? 0 })}
      </Label>
      <SwitchRow
        title={t("virtual.powerOff")}
        value={faults.isOff}
        onChange={(isOff) => changeFaults({ isOff })}
      />
      <SwitchRow
        title={t("virtual.paperOut")}
        value={faults.isOutOfPaper}
        onChange={(isOutOfPaper) => changeFaults({ isOutOfPaper })}
      />
      <SwitchRow
        title={t("virtual.coverOpen")}
        value={faults.isCoverOpen}
        onChange={(isCoverOpen) => changeFaults({ isCoverOpen })}
      />
      <SwitchRow
        title={t("virtual.tooHot")}
        value={faults.isTooHot}
        onChange={(isTooHot) => changeFaults({ isTooHot })}
      />
      <View className="flex-row flex-wrap gap-2 p-3 pt-0">
        <Button
          kind="soft"
          className="grow"
          label={t("virtual.drop")}
          onPress={() => dropVirtualLink(address)}
        />
        <Button
          kind="soft"
          className="grow"
          label={t("virtual.tearOff")}
          onPress={printer.tearOff}
        />
        <Button
          kind="outline"
          className="grow"
          icon="download-outline"
          label={t("virtual.download")}
          onPress={() => download(printer.received())}
        />
      </View>
    </View>
  )
}

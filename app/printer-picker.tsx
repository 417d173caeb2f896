import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { leavePicker, useIsJobWaiting } from "@/app/actions/printer-gate"
import { DeviceRow } from "@/app/printer-picker/device-row"
import { useDevices } from "@/app/printer-picker/use-devices"
import { useLastPrinterTries } from "@/app/printer-picker/use-last-printer"
import type { ScreenProps } from "@/app/routes"
import { ActionRow } from "@/components/action-row"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { Notice } from "@/components/notice"
import { SectionCard } from "@/components/section-card"
import { Spinner } from "@/components/spinner"
import { StackedScreen } from "@/components/stacked-screen"
import type { Device } from "@/lib/sending/printer-link"
import { notify, reporting } from "@/providers/toast-host"
import { printerLink } from "@/services/printer-link"
import { hasJobs, useActivity } from "@/store/activity"
import { disconnect, printerQueue } from "@/store/printer"

export default function PrinterPickerScreen({
  navigation,
}: ScreenProps<"PrinterPicker">): ReactElement {
  const { t } = useTranslation()
  const { access, paired, nearby, isScanning, scan, turnOn } = useDevices()
  const status = useActivity((state) => state.connection.status)
  const lastName = useActivity((state) => state.lastPrinter?.name)
  const lastAddress = useActivity((state) => state.lastPrinter?.address)
  const isPrinting = useActivity(hasJobs)
  const isJobWaiting = useIsJobWaiting()
  const tries = useLastPrinterTries(
    isJobWaiting && access === "ready" && !!lastAddress,
  )

  useEffect(() => () => leavePicker(false), [])

  // A waiting job goes on however the printer came to connect.
  useEffect(() => {
    if (!isJobWaiting || status !== "connected" || !navigation.isFocused())
      return
    leavePicker(true)
    navigation.goBack()
  }, [isJobWaiting, status, navigation])

  const pick = async (device: Device): Promise<void> => {
    tries.stop()
    const outcome = await printerQueue.pick(device)
    if (outcome === "failed") notify("error", t("failure.connectFailed"))
    if (outcome !== "connected" || !navigation.isFocused()) return
    leavePicker(true)
    navigation.goBack()
  }

  const choose = async (): Promise<void> => {
    tries.stop()
    const device = await printerLink.choose?.()
    if (device) await pick(device)
  }

  const rowOf = (device: Device): ReactElement => (
    <DeviceRow key={device.address} device={device} onPick={pick} />
  )

  if (access === null) return <Spinner />
  if (access !== "ready") {
    const button =
      access === "denied" ? (
        <Button
          className="grow"
          label={t("picker.openSettings")}
          onPress={() => reporting(printerLink.showPermissionSettings())}
        />
      ) : (
        <Button className="grow" label={t("picker.turnOn")} onPress={turnOn} />
      )
    return (
      <StackedScreen buttons={button}>
        <EmptyState icon="bluetooth-outline" text={t(`picker.${access}`)} />
      </StackedScreen>
    )
  }

  const isLast = (device: Device): number =>
    Number(device.address === lastAddress)
  const lastFirst = [...paired].sort(
    (a, b) => isLast(b) - isLast(a) || a.name.localeCompare(b.name),
  )
  return (
    <StackedScreen>
      {isPrinting && <Notice text={t("job.busy")} />}
      {tries.stage && (
        <Notice text={t(`picker.${tries.stage}`, { name: lastName })} />
      )}
      <SectionCard title={t("picker.paired")}>
        {paired.length > 0 ? (
          lastFirst.map(rowOf)
        ) : (
          <EmptyState icon="print-outline" text={t("picker.none")} />
        )}
      </SectionCard>
      {printerLink.choose && (
        <SectionCard>
          <ActionRow
            icon="bluetooth-outline"
            hue="green"
            title={t("picker.real")}
            hint={t("picker.realHint")}
            disabled={isPrinting}
            onPress={() => reporting(choose())}
          />
        </SectionCard>
      )}
      {nearby && nearby.length > 0 && (
        <SectionCard title={t("picker.nearby")}>
          {nearby.map(rowOf)}
        </SectionCard>
      )}
      {nearby?.length === 0 && !isScanning && (
        <Notice text={t("picker.nothingFound")} />
      )}
      <View className="gap-2">
        <Button
          icon="search-outline"
          label={t(isScanning ? "picker.scanning" : "picker.scan")}
          busy={isScanning}
          disabled={isPrinting}
          onPress={() => {
            tries.stop()
            return scan()
          }}
        />
        <Button
          kind="outline"
          label={t("picker.pairing")}
          onPress={() => reporting(printerLink.openPairingSettings())}
        />
        {status !== "disconnected" && !tries.stage && (
          <Button
            kind="plain"
            label={t("picker.disconnect")}
            disabled={isPrinting}
            onPress={() => reporting(disconnect())}
          />
        )}
      </View>
    </StackedScreen>
  )
}

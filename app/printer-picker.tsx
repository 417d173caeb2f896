import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { leavePicker } from "@/app/actions/printer-gate"
import { useDevices } from "@/app/printer-picker/use-devices"
import type { ScreenProps } from "@/app/routes"
import { ActionRow } from "@/components/action-row"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { Notice } from "@/components/notice"
import type { RowTextProps } from "@/components/row-text"
import { SectionCard } from "@/components/section-card"
import { Spinner } from "@/components/spinner"
import { StackedScreen } from "@/components/stacked-screen"
import type { Device } from "@/lib/sending/printer-link"
import { notify, reporting } from "@/providers/toast-host"
import { printerLink } from "@/services/printer-link"
import { hasJobs, useActivity } from "@/store/activity"
import { printerQueue } from "@/store/printer"

export default function PrinterPickerScreen({
  navigation,
}: ScreenProps<"PrinterPicker">): ReactElement {
  const { t } = useTranslation()
  const { access, paired, nearby, isScanning, scan, turnOn } = useDevices()
  const connection = useActivity((state) => state.connection)
  const lastAddress = useActivity((state) => state.lastPrinter?.address)
  const isPrinting = useActivity(hasJobs)

  useEffect(() => () => leavePicker(false), [])

  const pick = async (device: Device): Promise<void> => {
    const outcome = await printerQueue.pick(device)
    if (outcome === "failed") notify("error", t("failure.connectFailed"))
    if (outcome !== "connected" || !navigation.isFocused()) return
    leavePicker(true)
    navigation.goBack()
  }

  const badgeOf = ({ address }: Device): RowTextProps["badge"] => {
    if (
      connection.status !== "disconnected" &&
      connection.device.address === address
    ) {
      return connection.status === "connected"
        ? { hue: "green", label: t("picker.connected") }
        : { hue: "amber", label: t("status.connecting") }
    }
    return address === lastAddress
      ? { hue: "gray", label: t("picker.last") }
      : undefined
  }

  const rowOf = (device: Device): ReactElement => (
    <ActionRow
      key={device.address}
      icon="print-outline"
      title={device.name}
      hint={device.address}
      badge={badgeOf(device)}
      disabled={isPrinting}
      onPress={() => pick(device)}
    />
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
      <SectionCard title={t("picker.paired")}>
        {paired.length > 0 ? (
          lastFirst.map(rowOf)
        ) : (
          <EmptyState icon="print-outline" text={t("picker.none")} />
        )}
      </SectionCard>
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
          onPress={scan}
        />
        <Button
          kind="outline"
          label={t("picker.pairing")}
          onPress={() => reporting(printerLink.openPairingSettings())}
        />
        {connection.status !== "disconnected" && (
          <Button
            kind="plain"
            label={t("picker.disconnect")}
            disabled={isPrinting}
            onPress={printerQueue.release}
          />
        )}
      </View>
    </StackedScreen>
  )
}

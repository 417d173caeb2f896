import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ActionRow } from "@/components/action-row"
import type { RowTextProps } from "@/components/row-text"
import type { Device } from "@/lib/sending/printer-link"
import { hasJobs, useActivity } from "@/store/activity"

type DeviceRowProps = { device: Device; onPick(device: Device): void }

export function DeviceRow({ device, onPick }: DeviceRowProps): ReactElement {
  const { t } = useTranslation()
  const status = useActivity(({ connection, lastPrinter }) => {
    if (
      connection.status !== "disconnected" &&
      connection.device.address === device.address
    )
      return connection.status
    return lastPrinter?.address === device.address ? "last" : "other"
  })
  const badges: Record<typeof status, RowTextProps["badge"]> = {
    connected: { hue: "green", label: t("picker.connected") },
    connecting: { hue: "amber", label: t("status.connecting") },
    last: { hue: "gray", label: t("picker.last") },
    other: undefined,
  }
  return (
    <ActionRow
      icon="print-outline"
      title={device.name}
      hint={device.address}
      badge={badges[status]}
      disabled={useActivity(hasJobs)}
      onPress={() => onPick(device)}
    />
  )
}

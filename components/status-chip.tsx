import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/icon"
import { Label } from "@/components/label"
import { Touchable } from "@/components/touchable"
import { palette, PASTEL } from "@/lib/palette"
import type { ConnectionState } from "@/lib/sending/connection"

const HUES = {
  disconnected: "gray",
  connecting: "amber",
  connected: "green",
} as const

type StatusChipProps = { connection: ConnectionState; onPress(): void }

export function StatusChip({
  connection,
  onPress,
}: StatusChipProps): ReactElement {
  const { t } = useTranslation()
  const hue = HUES[connection.status]
  const label =
    connection.status === "connected"
      ? t("status.connected", { name: connection.device.name })
      : t(`status.${connection.status}`)
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="shrink justify-center pe-2"
    >
      <View
        className={`flex-row items-center gap-1 rounded-2xl px-2.5 py-1.5 ${PASTEL[hue]}`}
      >
        <Icon name="bluetooth-outline" size={14} color={palette[hue][800]} />
        <Label
          variant="small"
          tone={hue}
          aria-live="polite"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {label}
        </Label>
      </View>
    </Touchable>
  )
}

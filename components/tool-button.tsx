import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Button } from "@/components/button"
import { Icon, type IconName } from "@/components/icon"
import { Label } from "@/components/label"
import { useIsCrowded } from "@/components/tool-row"
import { Touchable } from "@/components/touchable"
import { palette } from "@/lib/palette"

type MainToolProps = {
  label: string
  icon: IconName
  onPress(): void
  disabled?: boolean
}

/** In a crowded row it keeps its name and loses its icon. */
export function MainTool({ icon, ...button }: MainToolProps): ReactElement {
  return (
    <Button
      kind="soft"
      className="grow"
      icon={useIsCrowded() ? undefined : icon}
      {...button}
    />
  )
}

type ToolButtonProps = Omit<MainToolProps, "icon"> & {
  /** An icon's name, or a drawing in the given colour. */
  icon: IconName | ((colour: string) => ReactNode)
  /** For a screen reader, where the label alone is not enough. */
  spokenLabel?: string
  /** Makes it a switch. */
  isOn?: boolean
  className?: string
}

/** An icon over its name. In a crowded row it is the icon alone. */
export function ToolButton({
  label,
  icon,
  onPress,
  spokenLabel = label,
  isOn,
  disabled,
  className = "",
}: ToolButtonProps): ReactElement {
  const colour = isOn ? palette.white : palette.gray[600]
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center px-0.5 ${className}`}
    >
      <View
        aria-hidden
        className={`h-6 w-10 items-center justify-center rounded-full ${isOn ? "bg-indigo-600" : "bg-transparent"}`}
      >
        {typeof icon === "string" ? (
          <Icon name={icon} size={isOn ? 18 : 20} color={colour} />
        ) : (
          icon(colour)
        )}
      </View>
      {!useIsCrowded() && (
        <Label variant="small" tone={isOn ? "accent" : "gray"}>
          {label}
        </Label>
      )}
    </Touchable>
  )
}

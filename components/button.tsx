import type { ReactElement } from "react"
import { ActivityIndicator, View } from "react-native"

import { Icon, type IconName } from "@/components/icon"
import { Label, type Tone } from "@/components/label"
import { Touchable } from "@/components/touchable"
import { palette } from "@/lib/palette"

const KINDS = {
  filled: { background: "bg-indigo-600", tone: "white", ink: palette.white },
  outline: {
    background: "border border-indigo-600 bg-white",
    tone: "accent",
    ink: palette.indigo[600],
  },
  soft: {
    background: "bg-indigo-100",
    tone: "indigo",
    ink: palette.indigo[800],
  },
  plain: { background: "", tone: "accent", ink: palette.indigo[600] },
} satisfies Record<string, { background: string; tone: Tone; ink: string }>

type ButtonProps = {
  label: string
  onPress(): void
  kind?: keyof typeof KINDS
  icon?: IconName
  /** A second, smaller line. */
  detail?: string | null
  /** For a screen reader, where the label alone is not enough. */
  spokenLabel?: string
  /** For a label of the user's own, which may be long. */
  mostLines?: number
  disabled?: boolean
  busy?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  kind = "filled",
  icon,
  detail,
  spokenLabel = detail ? `${label}, ${detail}` : label,
  mostLines,
  disabled,
  busy,
  className = "",
}: ButtonProps): ReactElement {
  const { background, tone, ink } = KINDS[kind]
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-lg px-3 ${mostLines || detail ? "py-0.5" : "py-2"} ${background} ${className}`}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <View className="shrink">
        <Label
          variant={kind === "filled" ? "strong" : "control"}
          tone={tone}
          numberOfLines={mostLines}
          className="text-center"
        >
          {label}
        </Label>
        {!!detail && (
          <Label variant="small" tone={tone} className="text-center">
            {detail}
          </Label>
        )}
      </View>
    </Touchable>
  )
}

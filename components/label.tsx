import { type ReactElement, use } from "react"
import { Text, type TextProps } from "react-native"

import { MostScale } from "@/components/capped-text"

const VARIANTS = {
  title: "font-bold text-2xl",
  heading: "font-semibold text-lg",
  strong: "font-semibold text-base",
  medium: "font-medium text-base",
  body: "font-regular text-sm",
  control: "font-medium text-sm",
  small: "font-medium text-xs",
  mono: "font-mono text-sm",
}

const TONES = {
  ink: "text-gray-900",
  soft: "text-gray-500",
  white: "text-white",
  accent: "text-indigo-600",
  danger: "text-red-600",
  gray: "text-gray-800",
  indigo: "text-indigo-800",
  green: "text-green-800",
  amber: "text-amber-800",
  red: "text-red-800",
}

export type Tone = keyof typeof TONES

/** On a right-to-left phone, `10 04 01` would otherwise read `01 04 10`. */
export const LEFT_TO_RIGHT = { direction: "ltr" } as const

type LabelProps = TextProps & { variant?: keyof typeof VARIANTS; tone?: Tone }

export function Label({
  variant = "body",
  tone = "ink",
  className = "",
  ...text
}: LabelProps): ReactElement {
  return (
    <Text
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={variant === "mono" && LEFT_TO_RIGHT}
      maxFontSizeMultiplier={use(MostScale)}
      {...text}
    />
  )
}

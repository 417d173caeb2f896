import type { ReactElement } from "react"
import { useWindowDimensions } from "react-native"

import { Label } from "@/components/label"

/** The back button, and the margin at the far end. */
const BESIDE_TITLE = 88

type StackTitleProps = { title: string }

/**
 * The native header's own title is cut to one line. Two lines fit its fixed
 * height up to this scale.
 */
export function StackTitle({ title }: StackTitleProps): ReactElement {
  const { width } = useWindowDimensions()
  return (
    <Label
      variant="heading"
      role="heading"
      testID="stack-title"
      maxFontSizeMultiplier={1.2}
      style={{ maxWidth: width - BESIDE_TITLE, lineHeight: 22 }}
    >
      {title}
    </Label>
  )
}

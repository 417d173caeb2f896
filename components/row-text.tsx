import type { ReactElement } from "react"
import { View } from "react-native"

import { Badge } from "@/components/badge"
import type { IconName } from "@/components/icon"
import { IconHolder } from "@/components/icon-holder"
import { Label } from "@/components/label"
import type { Hue } from "@/lib/palette"

export type RowTextProps = {
  title: string
  hint?: string
  icon?: IconName
  hue?: Hue
  badge?: { label: string; hue: Hue }
}

export function spokenRow({ title, hint, badge }: RowTextProps): string {
  return [title, hint, badge?.label].filter(Boolean).join(", ")
}

/** The start of every row: a pastel icon, and a title over a grey hint. */
export function RowText({
  title,
  hint,
  icon,
  hue,
  badge,
}: RowTextProps): ReactElement {
  return (
    <>
      {icon && <IconHolder icon={icon} hue={hue} />}
      <View className="flex-1">
        <Label variant="medium" tone={hue === "red" ? "danger" : "ink"}>
          {title}
        </Label>
        {!!hint && <Label tone="soft">{hint}</Label>}
        {badge && (
          <View className="mt-1 flex-row">
            <Badge {...badge} />
          </View>
        )}
      </View>
    </>
  )
}

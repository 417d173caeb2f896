import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Label } from "@/components/label"

type SectionCardProps = {
  title?: string
  /** Stands at the far end of the title. */
  aside?: ReactNode
  /** For content other than rows, which bring their own padding. */
  padded?: boolean
  children: ReactNode
}

export function SectionCard({
  title,
  aside,
  padded,
  children,
}: SectionCardProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl bg-white shadow-sm">
      {title !== undefined && (
        <View
          className={`flex-row flex-wrap items-center justify-between gap-2 pt-3 ${padded ? "px-3" : "px-4"}`}
        >
          <Label variant="heading" role="heading" className="shrink">
            {title}
          </Label>
          {aside}
        </View>
      )}
      <View className={padded ? "gap-3 p-3" : title ? "pt-2" : "-mt-px"}>
        {children}
      </View>
    </View>
  )
}

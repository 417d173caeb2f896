import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AlignChips } from "@/components/align-chips"
import { SectionCard } from "@/components/section-card"
import { SizeChips } from "@/components/size-chips"
import { SwitchRow } from "@/components/switch-row"
import type { Alignment } from "@/lib/geometry"
import type { Look } from "@/lib/default-text-settings"

const SWITCHES = ["bold", "largeFirstLine", "divider"] as const

type LookCardProps = {
  look: Look
  printAlign: Alignment
  onChange(change: Partial<Look>): void
}

/** How one default text is set. */
export function LookCard({
  look,
  printAlign,
  onChange,
}: LookCardProps): ReactElement {
  const { t } = useTranslation()
  return (
    <SectionCard>
      <View className="flex-row flex-wrap gap-3 p-3">
        <SizeChips value={look.size} onChange={(size) => onChange({ size })} />
        <AlignChips
          value={look.align}
          onChange={(align) => onChange({ align })}
        />
      </View>
      <SwitchRow
        title={t("defaultText.followPrint")}
        value={look.align === null}
        onChange={(follows) => onChange({ align: follows ? null : printAlign })}
      />
      {SWITCHES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`defaultText.${name}`)}
          value={look[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
    </SectionCard>
  )
}

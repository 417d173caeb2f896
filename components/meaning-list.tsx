import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Label } from "@/components/label"
import type { Meaning } from "@/lib/commands/explain"
import { render } from "@/lib/message"

const SHOWN = 40

type MeaningListProps = { meanings: Meaning[] }

/** Each command's bytes over what they do. */
export function MeaningList({ meanings }: MeaningListProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="gap-2">
      {meanings.slice(0, SHOWN).map(({ hex, message }, index) => (
        <View key={index}>
          <Label variant="mono" tone="accent" numberOfLines={3}>
            {hex}
          </Label>
          <Label>{render(message, t)}</Label>
        </View>
      ))}
      {meanings.length > SHOWN && (
        <Label tone="soft">
          {t("commands.andMore", { number: meanings.length - SHOWN })}
        </Label>
      )}
    </View>
  )
}

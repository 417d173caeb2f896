import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionRow } from "@/components/action-row"
import { Button } from "@/components/button"
import { Label } from "@/components/label"
import type { CodeKind } from "@/lib/payment/shop-codes"
import { type FieldName, FIELDS } from "@/lib/slip/default-text-fields"
import { ask, closeSheet } from "@/providers/sheet-host"
import { translator } from "@/store/language"

type InsertMenuProps = {
  onField(field: FieldName): void
  /** Left out in a code, which holds only fields. */
  onLogo?(): void
  onCode?(kind: CodeKind): void
}

function InsertMenu({
  onField,
  onLogo,
  onCode,
}: InsertMenuProps): ReactElement {
  const { t } = useTranslation()
  const closing = (then: () => void) => (): void => {
    closeSheet()
    then()
  }
  return (
    <>
      {onLogo && (
        <ActionRow
          icon="image-outline"
          title={t("defaultText.picture")}
          onPress={closing(onLogo)}
        />
      )}
      {onCode && (
        <>
          <ActionRow
            icon="wallet-outline"
            hue="green"
            title={t("defaultText.payment.title")}
            hint={t("defaultText.payment.hint")}
            onPress={closing(() => onCode("payment"))}
          />
          <ActionRow
            icon="qr-code-outline"
            title={t("defaultText.addQr")}
            hint={t("defaultText.qrHint")}
            onPress={closing(() => onCode("plain"))}
          />
        </>
      )}
      <View className="gap-2 border-t border-gray-100 px-4 py-3">
        <Label tone="soft">{t("defaultText.fieldsHint")}</Label>
        <View className="flex-row flex-wrap gap-2">
          {FIELDS.map((field) => (
            <Button
              key={field}
              kind="soft"
              className="grow"
              label={t(`defaultText.field.${field}`)}
              onPress={closing(() => onField(field))}
            />
          ))}
        </View>
      </View>
    </>
  )
}

export function openInsertMenu(menu: InsertMenuProps): void {
  ask({
    title: translator.t("defaultText.insert"),
    body: <InsertMenu {...menu} />,
    options: [],
  })
}

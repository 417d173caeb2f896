import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { setSettings } from "@/app/actions/settings"
import { editCode, removeCode, setCode } from "@/app/default-text/code-actions"
import { PartRow } from "@/app/default-text/part-row"
import {
  amountHint,
  payeeRow,
  stuckAmount,
  withoutAmount,
} from "@/app/default-text/payee"
import { Notice } from "@/components/notice"
import { SectionCard } from "@/components/section-card"
import { SwitchRow } from "@/components/switch-row"
import type { DefaultTextKey } from "@/lib/default-text-settings"
import { readPaymentCode } from "@/lib/payment/amount-in-code"
import { getsAmount } from "@/lib/payment/shop-codes"
import { isUpiId } from "@/lib/payment/typed-code"
import { isBlank } from "@/lib/text"
import { reporting } from "@/providers/toast-host"
import { useSettings } from "@/store/settings"

type CodeCardProps = { textKey: DefaultTextKey }

/** What would keep a customer from paying the right amount, and its remedy. */
function CodeNotice({ textKey }: CodeCardProps): ReactElement | null {
  const { t } = useTranslation()
  const code = useSettings((settings) => settings[`${textKey}Qr`])
  const amount = stuckAmount(code)
  if (!amount && !isUpiId(code.trim())) return null

  const freed = withoutAmount(code)
  const action = !amount
    ? {
        label: t("defaultText.payment.mend"),
        onPress: () => editCode(textKey, "payment"),
      }
    : freed && {
        label: t("defaultText.payment.useBillAmount"),
        onPress: () => reporting(setCode(textKey, freed, "payment")),
      }
  return (
    <View className="px-3 pb-3">
      <Notice
        text={
          amount
            ? t("defaultText.payment.fixedAmount", { amount })
            : t("defaultText.payment.bareId")
        }
        action={action || undefined}
      />
    </View>
  )
}

export function CodeCard({ textKey }: CodeCardProps): ReactElement | null {
  const { t } = useTranslation()
  const settings = useSettings()
  const code = settings[`${textKey}Qr`]
  if (isBlank(code)) return null

  const canShowAmount = getsAmount(textKey, settings)
  const kind =
    readPaymentCode(code) || (canShowAmount && settings.amountInPaymentCode)
      ? "payment"
      : "plain"
  return (
    <SectionCard>
      <PartRow
        {...payeeRow(code, kind)}
        edit={{
          label: t("defaultText.editCode"),
          onPress: () => editCode(textKey, kind),
        }}
        remove={{
          label: t("defaultText.removeCode"),
          onPress: () => removeCode(textKey),
        }}
      />
      <CodeNotice textKey={textKey} />
      {canShowAmount && (
        <SwitchRow
          title={t("defaultText.payment.withAmount")}
          hint={amountHint(code)}
          value={settings.amountInPaymentCode}
          onChange={(amountInPaymentCode) =>
            setSettings({ amountInPaymentCode })
          }
        />
      )}
    </SectionCard>
  )
}

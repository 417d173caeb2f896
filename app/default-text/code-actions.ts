import { navigation } from "@/app/routes"
import { shieldTaps } from "@/components/tap-shield"
import { type DefaultTextKey, keyAt } from "@/lib/default-text-settings"
import { type CodeKind, withCode } from "@/lib/payment/shop-codes"
import { isBlank } from "@/lib/text"
import { notify, reporting } from "@/providers/toast-host"
import { translator } from "@/store/language"
import { changeSettings, useSettings } from "@/store/settings"

const { t } = translator

const hasCode = (key: DefaultTextKey): boolean =>
  !isBlank(useSettings.getState()[`${key}Qr`])

export function editCode(textKey: DefaultTextKey, kind: CodeKind): void {
  navigation.navigate("DefaultTextCode", { textKey, kind })
}

/** A payment code goes below the total, from either tab, if there is room. */
export function addCode(openKey: DefaultTextKey, kind: CodeKind): void {
  const bottom = keyAt("bottom", useSettings.getState())
  editCode(kind === "payment" && !hasCode(bottom) ? bottom : openKey, kind)
}

/** Offers Undo if the change takes a code away. */
export async function setCode(
  key: DefaultTextKey,
  code: string,
  kind: CodeKind,
): Promise<void> {
  const before = useSettings.getState()
  const old = before[`${key}Qr`]
  await changeSettings((current) => withCode(current, key, code, kind))
  if (isBlank(old) || old === code) return
  notify(
    "info",
    t(code ? "defaultText.codeReplaced" : "defaultText.codeRemoved"),
    () =>
      changeSettings({
        [`${key}Qr`]: old,
        amountInPaymentCode: before.amountInPaymentCode,
      }),
  )
}

export function removeCode(key: DefaultTextKey): void {
  shieldTaps()
  void reporting(setCode(key, "", "plain"))
}

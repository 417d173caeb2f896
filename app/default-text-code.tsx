import { getStringAsync } from "expo-clipboard"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { setCode } from "@/app/default-text/code-actions"
import { openInsertMenu } from "@/app/default-text/insert-choices"
import {
  amountHint,
  payeeRow,
  stuckAmount,
  withoutAmount,
} from "@/app/default-text/payee"
import { useBusy } from "@/app/hooks/use-busy"
import { useLeaveGuard } from "@/app/hooks/use-leave-guard"
import type { ScreenProps } from "@/app/routes"
import { Button } from "@/components/button"
import { Label } from "@/components/label"
import { Notice } from "@/components/notice"
import { RowText } from "@/components/row-text"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import { TextField } from "@/components/text-field"
import { useCaret } from "@/components/use-caret"
import { keyAt } from "@/lib/default-text-settings"
import { exceeds, LIMITS } from "@/lib/limits"
import { firstWords } from "@/lib/markup/first-words"
import { readPaymentCode } from "@/lib/payment/amount-in-code"
import type { CodeKind } from "@/lib/payment/shop-codes"
import {
  isUpiId,
  readTypedCode,
  type TypedCode,
} from "@/lib/payment/typed-code"
import { isBlank, isFlood } from "@/lib/text"
import { ask } from "@/providers/sheet-host"
import { notify, reporting } from "@/providers/toast-host"
import { useKeyboardHeight } from "@/providers/use-keyboard-height"
import {
  chooseImage,
  type ImageSource,
  readQrCode,
} from "@/services/image-import"
import { useSettings } from "@/store/settings"

function shopName(): string {
  const settings = useSettings.getState()
  return firstWords(settings[keyAt("top", settings)])
}

function Payee({ code }: { code: string }): ReactElement {
  const { t } = useTranslation()
  const amount = stuckAmount(code)
  return (
    <>
      <View role="status" className="flex-row items-center gap-3">
        <RowText {...payeeRow(code, "payment")} />
      </View>
      {amount ? (
        <Notice text={t("defaultText.payment.fixedAmount", { amount })} />
      ) : (
        <Label tone="gray">{amountHint(code)}</Label>
      )}
    </>
  )
}

/** Takes a code from a photo or as text, and shows whom it pays before it is used. */
export default function DefaultTextCodeScreen({
  route,
}: ScreenProps<"DefaultTextCode">): ReactElement {
  const { textKey, kind, uri } = route.params
  const { t } = useTranslation()
  const [stored] = useState(() => useSettings.getState()[`${textKey}Qr`])
  const [text, setText] = useState(stored)
  // What a picture held, or what was stored, is a code already.
  const [exact, setExact] = useState(stored)
  const [hasTried, setHasTried] = useState(false)
  const [sawNoCode, setSawNoCode] = useState(false)
  const isTyping = useKeyboardHeight() > 0
  const [isBusy, run] = useBusy()
  const leave = useLeaveGuard(text !== stored && !isBlank(text))

  const change = (typed: string): void => {
    setText(typed)
    setHasTried(false)
    setSawNoCode(false)
  }
  const { field, insert } = useCaret(text, change)

  const isTooLong = exceeds(text, LIMITS.qr)
  const needsReading =
    isUpiId(text.trim()) || (kind === "payment" && text !== exact)
  const result: TypedCode | null =
    isBlank(text) || isTooLong
      ? null
      : needsReading
        ? readTypedCode(text, shopName())
        : { ok: true, code: text }

  const kindOf = (code: string): CodeKind =>
    readPaymentCode(code) ? "payment" : kind

  const decode = async (picture: string | null): Promise<void> => {
    if (!picture) return
    const found = await readQrCode(picture)
    setSawNoCode(found === null)
    if (found === null) return
    setText(found)
    setExact(found)
  }
  const pick = (source: ImageSource): Promise<boolean> =>
    run(async () =>
      decode(await chooseImage(source, { key: textKey, use: "code" })),
    )
  // eslint-disable-next-line react-hooks/exhaustive-deps -- once for each picture
  useEffect(() => void (uri && run(() => decode(uri))), [uri])

  const paste = async (): Promise<void> => {
    const pasted = await getStringAsync()
    if (pasted === "") return notify("info", t("print.clipboardEmpty"))
    if (isFlood(pasted)) return notify("error", t("common.flood"))
    change(pasted)
    setHasTried(true)
  }

  const save = async (code: string): Promise<void> => {
    const keep = (): Promise<void> => setCode(textKey, code, kindOf(code))
    if (code === stored || (await run(keep))) leave()
  }
  const use = (): unknown => {
    if (!result?.ok) return setHasTried(true)
    const amount = stuckAmount(result.code)
    const freed = withoutAmount(result.code)
    if (!amount || !freed) return save(result.code)
    ask({
      title: t("defaultText.payment.fixedAmount", { amount }),
      options: [
        {
          icon: "calculator-outline",
          title: t("defaultText.payment.useBillAmount"),
          onPress: () => save(freed),
        },
        {
          icon: "lock-closed-outline",
          hue: "gray",
          title: t("defaultText.payment.keepAmount", { amount }),
          onPress: () => save(result.code),
        },
      ],
    })
  }

  return (
    <StackedScreen
      buttons={
        <Button
          className="flex-1"
          icon="checkmark-outline"
          label={t("defaultText.useCode")}
          disabled={!result || isBusy}
          onPress={use}
        />
      }
    >
      {!isTyping && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind="soft"
            className="grow"
            icon="camera-outline"
            label={t("defaultText.photograph")}
            disabled={isBusy}
            onPress={() => pick("camera")}
          />
          <Button
            kind="soft"
            className="grow"
            icon="images-outline"
            label={t("defaultText.screenshot")}
            busy={isBusy}
            onPress={() => pick("gallery")}
          />
        </View>
      )}
      {sawNoCode && <Notice text={t("defaultText.noCode")} />}
      <SectionCard padded>
        <TextField
          {...field}
          label={t(
            kind === "payment" ? "defaultText.payment.field" : "print.qrLabel",
          )}
          placeholder={kind === "payment" ? "name@bank" : "https://"}
          error={
            hasTried && result?.ok === false
              ? t(`defaultText.payment.refused.${result.reason}`)
              : null
          }
          limit={LIMITS.qr}
          lines={2}
          inputMode={kind === "payment" ? "email" : "text"}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {result?.ok && kindOf(result.code) === "payment" && (
          <Payee code={result.code} />
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind="outline"
            className="grow"
            icon="clipboard-outline"
            label={t("print.paste")}
            onPress={() => reporting(paste())}
          />
          {(kind === "plain" || text.includes("://")) && (
            <Button
              kind="outline"
              className="grow"
              icon="add-outline"
              label={t("defaultText.insert")}
              onPress={() =>
                openInsertMenu({ onField: (name) => insert(`{${name}}`) })
              }
            />
          )}
        </View>
      </SectionCard>
    </StackedScreen>
  )
}

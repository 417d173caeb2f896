import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { setSettings } from "@/app/actions/settings"
import {
  choosePicture,
  removePicture,
} from "@/app/default-text/picture-actions"
import type { Texts } from "@/app/default-text/use-default-texts"
import { useBusy } from "@/app/hooks/use-busy"
import { Button } from "@/components/button"
import { ChipGroup } from "@/components/chip-group"
import { FieldInput } from "@/components/field-input"
import { IconButton } from "@/components/icon-button"
import { SectionCard } from "@/components/section-card"
import { LIMITS } from "@/lib/limits"
import { type DefaultTextKey, PICTURE_SIZES } from "@/lib/default-text-settings"
import { useSettings } from "@/store/settings"

type ContentCardProps = {
  textKey: DefaultTextKey
  end: "top" | "bottom"
  texts: Texts
  onChange(change: Partial<Texts>): void
}

/** One default text's picture, text and QR code, in the order that they print. */
export function ContentCard({
  textKey: key,
  end,
  texts,
  onChange,
}: ContentCardProps): ReactElement {
  const { t } = useTranslation()
  const hasPicture = useSettings((settings) => !!settings[`${key}Picture`])
  const pictureSize = useSettings(
    (settings) => settings[`${key}Look`].pictureSize,
  )
  const [isBusy, run] = useBusy()
  const qr = texts[`${key}Qr`]
  // Once shown, the field stays, also while its text is being replaced.
  const [showsQr, setShowsQr] = useState(false)
  if (qr !== "" && !showsQr) setShowsQr(true)

  return (
    <SectionCard padded>
      {hasPicture && (
        <View className="flex-row flex-wrap items-end justify-end">
          <ChipGroup
            label={t("defaultText.pictureSize")}
            chips={PICTURE_SIZES.map((value) => ({
              value,
              label: t(`defaultText.pictureSizes.${value}`),
            }))}
            value={pictureSize}
            onChange={(size) =>
              setSettings((current) => ({
                [`${key}Look`]: { ...current[`${key}Look`], pictureSize: size },
              }))
            }
          />
          <View className="flex-row">
            <IconButton
              icon="image-outline"
              label={t("defaultText.replacePicture")}
              disabled={isBusy}
              onPress={() => choosePicture(key, run)}
            />
            <IconButton
              icon="trash-outline"
              label={t("print.removeImage")}
              disabled={isBusy}
              onPress={() => run(() => removePicture(key))}
            />
          </View>
        </View>
      )}
      <FieldInput
        label={t(`defaultText.textAt.${end}`)}
        placeholder={t(
          end === "top"
            ? "defaultText.placeholder"
            : "defaultText.secondPlaceholder",
        )}
        value={texts[key]}
        onChange={(text) => onChange({ [key]: text })}
        limit={LIMITS.defaultText}
        lines={3}
      />
      {showsQr && (
        <FieldInput
          label={t(`defaultText.qrAt.${end}`)}
          placeholder={t("print.qrPlaceholder")}
          value={qr}
          onChange={(content) => onChange({ [`${key}Qr`]: content })}
          limit={LIMITS.qr}
          lines={2}
          autoFocus={qr === ""}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {!(hasPicture && showsQr) && (
        <View className="flex-row flex-wrap gap-2">
          {!hasPicture && (
            <Button
              kind="soft"
              className="grow"
              icon="image-outline"
              label={t("defaultText.picture")}
              busy={isBusy}
              onPress={() => choosePicture(key, run)}
            />
          )}
          {!showsQr && (
            <Button
              kind="soft"
              className="grow"
              icon="qr-code-outline"
              label={t("defaultText.addQr")}
              onPress={() => setShowsQr(true)}
            />
          )}
        </View>
      )}
    </SectionCard>
  )
}

import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"

import { Icon } from "@/components/icon"
import { IconButton } from "@/components/icon-button"
import { palette } from "@/lib/palette"

type SearchFieldProps = {
  label: string
  value: string
  onChange(value: string): void
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      className={`flex-row items-center rounded-lg border border-gray-200 bg-white ps-3 ${value ? "" : "pe-3"}`}
    >
      <Icon name="search-outline" color={palette.gray[500]} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.gray[500]}
        value={value}
        onChangeText={onChange}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-2 font-regular text-base text-gray-900"
      />
      {value !== "" && (
        <IconButton
          icon="close-circle-outline"
          label={t("common.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  )
}

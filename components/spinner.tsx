import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"

import { palette } from "@/lib/palette"

export function Spinner(): ReactElement {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={palette.indigo[600]}
      className="p-3"
    />
  )
}

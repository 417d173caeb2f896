import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { usePreview } from "@/app/preview/use-preview"
import type { ScreenProps } from "@/app/routes"
import { EmptyState } from "@/components/empty-state"
import { PaperList } from "@/components/paper-list"
import { Spinner } from "@/components/spinner"

export default function WholeSlipScreen({
  route,
}: ScreenProps<"WholeSlip">): ReactElement {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const { preview, failure } =
    usePreview(route.params, undefined, route.params.slip) ?? {}
  if (failure)
    return (
      <EmptyState icon="alert-circle-outline" text={t(`failure.${failure}`)} />
    )
  if (!preview) return <Spinner />
  return (
    <View className="flex-1 bg-gray-200" style={{ paddingBottom: bottom }}>
      <PaperList label={t("preview.paper")} roll={preview} />
    </View>
  )
}

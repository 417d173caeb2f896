import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { replaceImage } from "@/app/actions/draft"
import { useBusy } from "@/app/hooks/use-busy"
import { Button } from "@/components/button"
import { IconButton } from "@/components/icon-button"
import { SectionCard } from "@/components/section-card"
import { useDraft } from "@/store/draft"
import { pickImage, removeDraftImage } from "@/store/picked-image"

export function ImageCard(): ReactElement {
  const { t } = useTranslation()
  const hasImage = useDraft((draft) => draft.imagePath !== null)
  const [isBusy, run] = useBusy()
  return (
    <SectionCard padded>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="soft"
          className="grow"
          icon="images-outline"
          label={t("print.gallery")}
          disabled={isBusy}
          onPress={() => run(() => pickImage("gallery", replaceImage))}
        />
        <Button
          kind="soft"
          className="grow"
          icon="camera-outline"
          label={t("print.camera")}
          disabled={isBusy}
          onPress={() => run(() => pickImage("camera", replaceImage))}
        />
        {hasImage && (
          <IconButton
            icon="trash-outline"
            label={t("print.removeImage")}
            disabled={isBusy}
            onPress={() => run(() => removeDraftImage(replaceImage))}
          />
        )}
      </View>
    </SectionCard>
  )
}

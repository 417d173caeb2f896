import { create } from "zustand"

import { shieldTaps } from "@/components/tap-shield"
import type { DefaultTextKey } from "@/lib/default-text-settings"
import { ask } from "@/providers/sheet-host"
import { notify, reporting } from "@/providers/toast-host"
import { chooseImage, type ImageSource } from "@/services/image-import"
import {
  setDefaultTextPicture,
  takeDefaultTextPicture,
} from "@/store/default-text-picture"
import { holdImage } from "@/store/image-sweep"
import { translator } from "@/store/language"
import { useSettings } from "@/store/settings"

const { t } = translator

/** The default text whose picture is being read. */
export const useLoadingPicture = create<DefaultTextKey | null>(() => null)

async function withUndo(
  key: DefaultTextKey,
  message: string,
  change: () => Promise<void>,
): Promise<void> {
  const before = useSettings.getState()[`${key}Picture`]
  if (!before) return void (await reporting(change()))
  const release = holdImage(before)
  const undo = (): Promise<void> => setDefaultTextPicture(key, before)
  if (await reporting(change())) notify("info", message, undo, release)
  else release()
}

export function removePicture(key: DefaultTextKey): Promise<void> {
  shieldTaps()
  return withUndo(key, t("defaultText.pictureRemoved"), () =>
    setDefaultTextPicture(key, null),
  )
}

export async function takePicture(
  key: DefaultTextKey,
  uri: string,
): Promise<void> {
  useLoadingPicture.setState(key, true)
  await withUndo(key, t("defaultText.pictureReplaced"), () =>
    takeDefaultTextPicture(key, uri),
  )
  useLoadingPicture.setState(null, true)
}

/** Asks where the picture is to come from. */
export function choosePicture(key: DefaultTextKey): void {
  const pick = async (source: ImageSource): Promise<void> => {
    const uri = await chooseImage(source, { key, use: "logo" })
    if (uri) await takePicture(key, uri)
  }
  ask({
    title: t("defaultText.picture"),
    options: [
      {
        title: t("print.gallery"),
        icon: "images-outline",
        onPress: () => reporting(pick("gallery")),
      },
      {
        title: t("print.camera"),
        icon: "camera-outline",
        onPress: () => reporting(pick("camera")),
      },
    ],
  })
}

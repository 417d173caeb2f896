import type { DefaultTextKey } from "@/lib/default-text-settings"
import { ask } from "@/providers/sheet-host"
import { notify } from "@/providers/toast-host"
import type { ImageSource } from "@/services/image-import"
import {
  pickDefaultTextPicture,
  setDefaultTextPicture,
} from "@/store/default-text-picture"
import { holdImage } from "@/store/image-sweep"
import { translator } from "@/store/language"
import { useSettings } from "@/store/settings"

const { t } = translator

/** `change` resolves with whether it changed anything. */
async function withUndo(
  key: DefaultTextKey,
  message: string,
  change: () => Promise<boolean>,
): Promise<void> {
  const before = useSettings.getState()[`${key}Picture`]
  if (!before) return void (await change())
  const release = holdImage(before)
  let isChanged = false
  try {
    isChanged = await change()
  } finally {
    const undo = (): Promise<void> => setDefaultTextPicture(key, before)
    if (isChanged) notify("info", message, undo, release)
    else release()
  }
}

export function removePicture(key: DefaultTextKey): Promise<void> {
  return withUndo(key, t("defaultText.pictureRemoved"), () =>
    setDefaultTextPicture(key, null).then(() => true),
  )
}

/** Asks where the picture is to come from. `run` is given the work of taking it. */
export function choosePicture(
  key: DefaultTextKey,
  run: (work: () => Promise<void>) => unknown,
): void {
  const from = (source: ImageSource) => (): unknown =>
    run(() =>
      withUndo(key, t("defaultText.pictureReplaced"), () =>
        pickDefaultTextPicture(key, source),
      ),
    )
  ask({
    title: t("defaultText.picture"),
    options: [
      {
        title: t("print.gallery"),
        icon: "images-outline",
        onPress: from("gallery"),
      },
      {
        title: t("print.camera"),
        icon: "camera-outline",
        onPress: from("camera"),
      },
    ],
  })
}

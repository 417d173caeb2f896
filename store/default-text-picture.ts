import type { DefaultTextKey } from "@/lib/default-text-settings"
import { sweepImages } from "@/store/image-sweep"
import { storePicture } from "@/store/picked-image"
import { changeSettings } from "@/store/settings"

/** Makes the picture at `uri` the logo, unless it cannot be printed. */
export function takeDefaultTextPicture(
  key: DefaultTextKey,
  uri: string,
): Promise<void> {
  return storePicture(uri, (path) =>
    changeSettings({ [`${key}Picture`]: path }),
  )
}

export async function setDefaultTextPicture(
  key: DefaultTextKey,
  path: string | null,
): Promise<void> {
  await changeSettings({ [`${key}Picture`]: path })
  await sweepImages()
}

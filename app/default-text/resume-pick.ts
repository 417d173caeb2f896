import { takePicture } from "@/app/default-text/picture-actions"
import { navigation } from "@/app/routes"
import type { DefaultTextKey } from "@/lib/default-text-settings"

/** Carries on with a picture that was being picked when Android closed the app. */
export async function resumePick(
  { key, use }: { key: DefaultTextKey; use: "logo" | "code" },
  uri: string,
): Promise<void> {
  navigation.navigate("DefaultText")
  if (use === "logo") return takePicture(key, uri)
  navigation.navigate("DefaultTextCode", { textKey: key, kind: "payment", uri })
}

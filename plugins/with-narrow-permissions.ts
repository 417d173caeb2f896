import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from "expo/config-plugins"

/** The last API level on which the app needs each permission. */
const lastApiLevels: Record<string, number> = {
  // From API 31, scanning needs BLUETOOTH_SCAN instead.
  "android.permission.ACCESS_FINE_LOCATION": 30,
  // Below API 29, expo-image-picker refuses to open the camera without it.
  "android.permission.WRITE_EXTERNAL_STORAGE": 28,
}

/**
 * Stores infer from the camera and location permissions that this hardware is
 * required, and would hide the app from tills and tablets that lack it.
 */
const optionalFeatures: string[] = [
  "android.hardware.camera",
  "android.hardware.camera.autofocus",
  "android.hardware.location",
]

type ManifestElement = { $: { "android:name": string } }

function replaceByName<Element extends ManifestElement>(
  existing: Element[] | undefined,
  replacements: Element[],
): Element[] {
  const names = replacements.map(({ $ }) => $["android:name"])
  const kept = existing?.filter(({ $ }) => !names.includes($["android:name"]))
  return [...(kept ?? []), ...replacements]
}

/** Narrows what the libraries' manifests ask for to what the app uses. */
const withNarrowPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(
      mod.modResults,
    )

    manifest["uses-permission"] = replaceByName(
      manifest["uses-permission"],
      Object.entries(lastApiLevels).map(([name, level]) => ({
        $: {
          "android:name": name,
          "android:maxSdkVersion": String(level),
          // Without this, a library's different cap fails the manifest merge.
          "tools:node": "replace",
        },
      })),
    )
    manifest["uses-feature"] = replaceByName(
      manifest["uses-feature"],
      optionalFeatures.map((name) => ({
        $: { "android:name": name, "android:required": "false" },
      })),
    )
    return mod
  })

export default withNarrowPermissions

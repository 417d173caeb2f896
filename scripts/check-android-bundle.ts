// Exports the Android bundle, and fails if it is too large or holds anything
// that only the browser needs.
import { execFileSync } from "node:child_process"
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

const MAX_BYTECODE_BYTES = 6_000_000

const FONTS = [
  "Inter_400Regular",
  "Inter_500Medium",
  "Inter_600SemiBold",
  "Inter_700Bold",
  "Ionicons",
]

const FONT_TYPES = ["ttf", "otf", "woff", "woff2"]

// Reanimated imports `.web` files of its own on every platform, so that rule
// and the virtual printer's hold only outside node_modules.
const BROWSER_ONLY = [
  /^(?!.*node_modules\/).*(\.web\.|virtual-|canvaskit)/,
  /node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//,
  /node_modules\/@expo-google-fonts\/noto/,
  /\.wasm$/,
]

type Asset = { name: string; type: string }
type Bundle = { bytes: number; modules: string[]; fonts: string[] }

function exportBundle(folder: string): Bundle {
  const expo = require.resolve("expo/bin/cli")
  const options = ["--source-maps", "--dump-assetmap", "--output-dir", folder]
  execFileSync(
    process.execPath,
    [expo, "export", "--platform", "android", ...options],
    {
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  )
  const read = <Json>(file: string): Json =>
    JSON.parse(readFileSync(path.join(folder, file), "utf8"))
  const { bundle } = read<{ fileMetadata: { android: { bundle: string } } }>(
    "metadata.json",
  ).fileMetadata.android
  return {
    bytes: statSync(path.join(folder, bundle)).size,
    modules: read<{ sources: string[] }>(`${bundle}.map`).sources,
    fonts: Object.values(read<Record<string, Asset>>("assetmap.json"))
      .filter(({ type }) => FONT_TYPES.includes(type))
      .map(({ name }) => name),
  }
}

function faultsOf({ bytes, modules, fonts }: Bundle): string[] {
  return [
    ...(bytes > MAX_BYTECODE_BYTES
      ? [`More than ${MAX_BYTECODE_BYTES} bytes of bytecode`]
      : []),
    ...modules
      .filter((file) => BROWSER_ONLY.some((pattern) => pattern.test(file)))
      .map((file) => `Only for the browser: ${file}`),
    ...fonts
      .filter((font) => !FONTS.includes(font))
      .map((font) => `Unexpected font: ${font}`),
    ...FONTS.filter((font) => !fonts.includes(font)).map(
      (font) => `Missing font: ${font}`,
    ),
  ]
}

const folder = mkdtempSync(path.join(tmpdir(), "quickslip-android-"))
try {
  const bundle = exportBundle(folder)
  console.log(
    `Android bundle: ${bundle.bytes} bytes of bytecode, ${bundle.modules.length} modules, ${bundle.fonts.length} fonts`,
  )
  const faults = faultsOf(bundle)
  for (const fault of faults) console.error(fault)
  process.exitCode = faults.length > 0 ? 1 : 0
} finally {
  rmSync(folder, { recursive: true, force: true })
}

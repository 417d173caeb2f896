import { execFileSync } from "node:child_process"

import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn"

/** The app's classes as NativeWind compiles them for Android. */
export function compileNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [
      require.resolve("tailwindcss/lib/cli"),
      "--input",
      "app/global.css",
      "--no-autoprefixer",
    ],
    { env: { ...process.env, NATIVEWIND_OS: "android" }, stdio: "pipe" },
  )
  return cssToReactNativeRuntime(css.toString(), {
    inlineRem: 16,
    ignorePropertyWarningRegex: ["^--tw-"],
  })
}

import type { Config } from "tailwindcss"

import { palette } from "./lib/palette"

export default {
  content: ["./{app,components,providers}/**/*.tsx", "./lib/palette.ts"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its types are not a module
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...palette, transparent: "transparent" },
    fontFamily: {
      regular: ["Inter_400Regular"],
      medium: ["Inter_500Medium"],
      semibold: ["Inter_600SemiBold"],
      bold: ["Inter_700Bold"],
    },
    // NativeWind's preset extends this with a name that Android does not know.
    extend: { fontFamily: { mono: ["monospace"] } },
    // Each weight is a font file of its own, named above.
    fontWeight: {},
    boxShadow: {
      sm: "0 1px 2px rgba(17, 24, 39, 0.12)",
      lg: "0 4px 12px rgba(17, 24, 39, 0.25)",
    },
  },
} satisfies Config

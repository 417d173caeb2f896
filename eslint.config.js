const { defineConfig } = require("eslint/config")
const expo = require("eslint-config-expo/flat")
const globals = require("globals")

// A folder may import only those after it.
const layers = ["app", "providers", "store", "services", "lib"]
const libFolders = [
  "sending",
  "commands",
  "emulator",
  "slip",
  "payment",
  "escpos",
  "layout",
  "bill",
  "markup",
  "raster",
].map((folder) => `lib/${folder}`)

const oneWay = (folders) =>
  folders.slice(1).map((folder, index) => ({
    target: `./${folder}`,
    from: folders.slice(0, index + 1).map((above) => `./${above}`),
  }))

const zones = [
  ...oneWay(["scripts", ...layers]),
  ...oneWay([...libFolders, "lib/calendar", "lib/locales"]),
  { target: "./lib/*.ts", from: libFolders.map((folder) => `./${folder}`) },
  {
    target: "./components",
    from: ["./app", "./providers", "./store", "./services", "./scripts"],
  },
  { target: ["./store", "./services", "./lib"], from: "./components" },
]

const platformPackages = [
  "react",
  "react-*",
  "@react-*/*",
  "expo",
  "expo-*",
  "@expo/*",
  "@shopify/*",
  "zustand",
]

module.exports = defineConfig([
  { ignores: ["dist", "android", ".expo", "test-results"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: { "import/no-restricted-paths": ["error", { zones }] },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
    },
  },
  {
    files: ["lib/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: platformPackages }],
    },
  },
  {
    files: ["tests/**", "*.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
])

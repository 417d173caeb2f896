const { defineConfig } = require("eslint/config")
const expo = require("eslint-config-expo/flat")
const globals = require("globals")

// A folder may import only those after it.
const layers = ["app", "providers", "store", "services", "lib"]

const zones = [
  ...layers.slice(1).map((layer, index) => ({
    target: `./${layer}`,
    from: [...layers.slice(0, index + 1), "scripts"].map(
      (above) => `./${above}`,
    ),
  })),
  {
    target: "./components",
    from: ["./app", "./providers", "./store", "./services", "./scripts"],
  },
  { target: ["./store", "./services", "./lib"], from: "./components" },
  { target: "./lib/print", from: "./lib", except: ["./print"] },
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

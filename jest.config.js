const android = require("jest-expo/android/jest-preset")

const esmPackages = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@shopify",
  "@?expo",
  "nativewind",
  "qr/",
  "quick-lru",
  "linebreak",
  "unicode-trie",
  "get-east-asian-width",
]

const ESBUILD = "<rootDir>/tests/support/esbuild-transform.js"

// `npm test` leaves out what needs a system program or sweeps exhaustively.
// `npm run test:slow` runs just that.
const SLOW = "\\.slow\\.test\\."
const isSlowRun = process.env.SLOW_TESTS === "1"

const common = {
  testPathIgnorePatterns: [isSlowRun ? `^(?!.*${SLOW})` : SLOW],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  transformIgnorePatterns: [
    `/node_modules/(?!${esmPackages.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/@shopify/react-native-skia/lib/commonjs/",
  ],
}

module.exports = {
  testTimeout: 60000,
  maxWorkers: "100%",
  projects: [
    {
      ...common,
      displayName: "core",
      testEnvironment: "node",
      transform: { "\\.[jt]s$": ESBUILD },
      testMatch: ["<rootDir>/tests/{lib,scripts,config}/**/*.test.ts"],
    },
    {
      ...common,
      displayName: "android",
      preset: "jest-expo/android",
      testEnvironment: "<rootDir>/tests/support/android-environment.js",
      transform: {
        "^(?!.*node_modules).*/(lib|scripts)/.*\\.ts$": ESBUILD,
        "/node_modules/(react-native-reanimated|@react-navigation|@shopify)/.*\\.[jt]sx?$":
          ESBUILD,
      },
      setupFiles: ["<rootDir>/tests/support/android-setup.js"],
      moduleNameMapper: {
        "\\.css$": "<rootDir>/tests/support/no-styles.js",
        ...common.moduleNameMapper,
        ...android.moduleNameMapper,
      },
      testMatch: [
        "<rootDir>/tests/{app,components,providers,services,store}/**/*.test.ts?(x)",
      ],
    },
  ],
}

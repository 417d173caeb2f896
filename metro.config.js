const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push("wasm")

// A rem of 16 gives the phone the same sizes as the browser: `h-12` is 48 dp.
module.exports = withNativeWind(config, {
  input: "./app/global.css",
  inlineRem: 16,
})

import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from "expo/config-plugins"

/** Pins targetSdk, which would otherwise move with React Native's version. */
const withTargetSdk: ConfigPlugin<number> = (config, level) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "android.targetSdkVersion",
      String(level),
    )
    return mod
  })

export default withTargetSdk

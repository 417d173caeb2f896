import { type ConfigPlugin, withAppBuildGradle } from "expo/config-plugins"

// Gradle reads the settings as it builds, so no secret lands in android/.
const signingScript: string = `
// Release signing, from plugins/with-release-signing.ts
def releaseKey = [
    "QUICKSLIP_STORE_FILE",
    "QUICKSLIP_STORE_PASSWORD",
    "QUICKSLIP_KEY_ALIAS",
    "QUICKSLIP_KEY_PASSWORD",
].collectEntries { setting ->
    [(setting): project.findProperty(setting) ?: System.getenv(setting)]
}
def missingKeySettings = releaseKey.findAll { !it.value }.keySet()

if (missingKeySettings.isEmpty()) {
    def signing = android.signingConfigs.create("release")
    signing.storeFile = project.file(releaseKey["QUICKSLIP_STORE_FILE"])
    signing.storePassword = releaseKey["QUICKSLIP_STORE_PASSWORD"]
    signing.keyAlias = releaseKey["QUICKSLIP_KEY_ALIAS"]
    signing.keyPassword = releaseKey["QUICKSLIP_KEY_PASSWORD"]
    android.buildTypes.getByName("release").signingConfig = signing
} else if (missingKeySettings.size() < releaseKey.size()) {
    throw new GradleException("Release signing also needs " + missingKeySettings.join(", "))
} else {
    logger.warn("No release key is set, so release builds use the debug key. See docs/building.md.")
}
`

/**
 * Signs release builds with the key that Gradle properties or the environment
 * name. The template's debug key stays only where no setting is given.
 */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (mod.modResults.language !== "groovy") {
      throw new Error("Release signing expects app/build.gradle in Groovy")
    }
    if (!mod.modResults.contents.includes(signingScript)) {
      mod.modResults.contents += signingScript
    }
    return mod
  })

export default withReleaseSigning

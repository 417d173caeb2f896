import path from "node:path"

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins"

// Android walks each domain separately, so excluding "root" is not enough.
const domains: string[] = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
]

const excludeAll: XML.XMLObject = {
  exclude: domains.map((domain) => ({ $: { domain, path: "." } })),
}

type RuleFile = { attribute: string; resource: string; xml: XML.XMLObject }

const ruleFiles: RuleFile[] = [
  // Read up to API 30.
  {
    attribute: "android:fullBackupContent",
    resource: "backup_rules",
    xml: { "full-backup-content": excludeAll },
  },
  // Read from API 31.
  {
    attribute: "android:dataExtractionRules",
    resource: "data_extraction_rules",
    xml: {
      "data-extraction-rules": {
        "cloud-backup": excludeAll,
        "device-transfer": excludeAll,
      },
    },
  },
]

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = path.join(
        mod.modRequest.platformProjectRoot,
        "app/src/main/res/xml",
      )
      for (const { resource, xml } of ruleFiles) {
        await XML.writeXMLAsync({
          path: path.join(folder, `${resource}.xml`),
          xml,
        })
      }
      return mod
    },
  ])

/**
 * Keeps every file on the phone. From API 31, `allowBackup: false` stops cloud
 * backup but not the transfer to a new device.
 */
const withNoBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    )
    for (const { attribute, resource } of ruleFiles) {
      application.$[attribute] = `@xml/${resource}`
    }
    return mod
  })

export default withNoBackup

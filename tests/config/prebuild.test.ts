import { execFile } from "node:child_process"
import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import { promisify } from "node:util"

import { XML } from "expo/config-plugins"
import { PNG } from "pngjs"

const root = path.resolve(__dirname, "../..")
const indigo = [0x4f, 0x46, 0xe5, 0xff]
const white = [0xff, 0xff, 0xff, 0xff]
const MAIN_ACTIVITY = "java/app/quickslip/MainActivity.kt"
const password = "a-password-from-the-environment"

let project
let manifest
let application
let expoModules
let reactNativeModules
let libraryManifests

const inProject = (file) => path.join(project, file)
const inMain = (file) => inProject(`android/app/src/main/${file}`)
const installed = (file) => path.join(root, "node_modules", file)
const read = (file) => fs.readFileSync(file, "utf8")
const readXml = (file) => XML.readXMLAsync({ path: file })
const readPng = (file) => PNG.sync.read(fs.readFileSync(file))

async function run(command, args, cwd) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [installed(`expo/bin/${command}`), ...args],
    {
      cwd,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        QUICKSLIP_STORE_PASSWORD: password,
      },
    },
  )
  return stdout
}

const prebuild = (...flags) =>
  run(
    "cli",
    ["prebuild", "--platform", "android", "--no-install", ...flags],
    project,
  )

const autolink = async (command) =>
  JSON.parse(
    await run(
      "autolinking",
      [command, "--platform", "android", "--json"],
      root,
    ),
  )

async function values(file, tag) {
  const { resources } = await readXml(inMain(`res/values/${file}.xml`))
  return Object.fromEntries(resources[tag].map(({ $, _ }) => [$.name, _]))
}

/** Follows a reference such as `@xml/rules` on the application element. */
const xmlBehind = (attribute) =>
  readXml(inMain(`res/${application.$[attribute].slice(1)}.xml`))

/**
 * The release build's permissions by the manifest merger's rules: the app's
 * `remove` and `replace` markers win, and other attributes are pooled and must
 * agree.
 */
function mergedPermissions() {
  const merged = new Map()
  for (const source of [manifest, ...libraryManifests]) {
    const elements = [
      ...(source["uses-permission"] ?? []),
      ...(source["uses-permission-sdk-23"] ?? []),
    ]
    for (const { $ } of elements) {
      const name = $["android:name"].replace("android.permission.", "")
      const higher = merged.get(name) ?? {}
      if (["remove", "replace"].includes(higher["tools:node"])) continue
      for (const [key, value] of Object.entries($)) {
        if (key in higher && higher[key] !== value) {
          throw new Error(`The manifests disagree on ${key} of ${name}`)
        }
      }
      merged.set(name, { ...$, ...higher })
    }
  }
  return new Map([...merged].filter(([, $]) => $["tools:node"] !== "remove"))
}

const permissionsOn = (level) =>
  [...mergedPermissions()]
    .filter(
      ([, $]) =>
        level >= Number($["android:minSdkVersion"] ?? 0) &&
        level <= Number($["android:maxSdkVersion"] ?? Infinity),
    )
    .map(([name]) => name)
    .sort()

function pixel({ data, width }, x, y) {
  const start = (y * width + x) * 4
  return [...data.subarray(start, start + 4)]
}

/** How far the white logo reaches from the centre, as a share of the width. */
function logoReach(image) {
  const centre = image.width / 2
  let reach = 0
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      const start = (y * image.width + x) * 4
      if (image.data[start] > 200 && image.data[start + 3] > 128) {
        reach = Math.max(reach, Math.hypot(x - centre, y - centre))
      }
    }
  }
  return reach / image.width
}

beforeAll(async () => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), "quickslip-prebuild-"))
  for (const entry of ["app.json", "package.json", "plugins", "assets"]) {
    fs.cpSync(path.join(root, entry), inProject(entry), { recursive: true })
  }
  fs.symlinkSync(installed(""), inProject("node_modules"), "junction")

  await prebuild()
  manifest = (await readXml(inMain("AndroidManifest.xml"))).manifest
  application = manifest.application[0]

  expoModules = (await autolink("resolve")).modules
  reactNativeModules = (await autolink("react-native-config")).dependencies
  const libraries = [
    installed("react-native/ReactAndroid"),
    ...expoModules.flatMap(({ projects }) => projects.map((p) => p.sourceDir)),
    ...Object.values(reactNativeModules).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ]
  libraryManifests = await Promise.all(
    libraries
      .flatMap((library) =>
        ["main", "release"].map((sourceSet) =>
          path.join(library, "src", sourceSet, "AndroidManifest.xml"),
        ),
      )
      .filter((file) => fs.existsSync(file))
      .map(async (file) => (await readXml(file)).manifest),
  )
}, 300000)

afterAll(() => fs.rmSync(project, { recursive: true, force: true }))

describe("the app", () => {
  test("is Quickslip, app.quickslip, at package.json's version", async () => {
    const { version } = JSON.parse(read(inProject("package.json")))
    const gradle = read(inProject("android/app/build.gradle"))

    expect((await values("strings", "string")).app_name).toBe("Quickslip")
    expect(gradle).toContain("applicationId 'app.quickslip'")
    expect(gradle).toContain(`versionName "${version}"`)
  })

  test("targets API 36", () => {
    expect(read(inProject("android/gradle.properties"))).toMatch(
      /^android\.targetSdkVersion=36$/m,
    )
  })

  test("stays light when the phone is dark", async () => {
    const strings = await values("strings", "string")
    expect(strings.expo_system_ui_user_interface_style).toBe("light")
  })

  test("resizes for the keyboard", () => {
    expect(application.activity[0].$["android:windowSoftInputMode"]).toBe(
      "adjustResize",
    )
  })

  test("supports right-to-left layout and leaves the choice to JS", async () => {
    const strings = await values("strings", "string")

    expect(application.$["android:supportsRtl"]).toBe("true")
    expect(strings.ExpoLocalization_supportsRTL).toBe("true")
    // Even "false" would undo I18nManager.forceRTL at every start.
    expect(strings).not.toHaveProperty("ExpoLocalization_forcesRTL")
  })

  test("is a single page with a favicon on the web", async () => {
    const { platforms, web } = JSON.parse(
      await run("cli", ["config", "--json"], project),
    )

    expect(platforms).toEqual(["android", "web"])
    expect(web).toMatchObject({ bundler: "metro", output: "single" })
    expect(readPng(inProject(web.favicon)).width).toBe(48)
  })
})

describe("sharing into the app", () => {
  test("offers it for text and for one image", () => {
    const [activity] = application.activity
    const types = activity["intent-filter"].flatMap(({ action, data = [] }) =>
      data
        .filter(({ $ }) => $["android:mimeType"])
        .map(({ $ }) => [action[0].$["android:name"], $["android:mimeType"]]),
    )

    expect(types).toEqual([
      ["android.intent.action.SEND", "text/*"],
      ["android.intent.action.SEND", "image/*"],
    ])
    // A running app then gets the share, and no second one starts.
    expect(activity.$["android:launchMode"]).toBe("singleTask")
  })

  test("is announced by the link that the app listens for", async () => {
    const source = read(
      installed(
        "expo-sharing/android/src/main/java/expo/modules/sharing/ShareIntoUtils.kt",
      ),
    )

    expect(source).toContain('"$scheme://expo-sharing"')
    expect(await values("strings", "string")).toHaveProperty(
      "share_into_scheme",
    )
  })

  test("a restored app forgets its first intent before the library reads it", () => {
    expect(read(inMain(MAIN_ACTIVITY))).toMatch(
      /savedInstanceState != null.*\n.*ACTION_MAIN\n[^]*super\.onCreate/,
    )
  })
})

describe("data stays on the phone", () => {
  const storage = ["root", "file", "database", "sharedpref"]
  const everythingExcluded = {
    exclude: [...storage, "external", ...storage.map((s) => `device_${s}`)].map(
      (domain) => ({ $: { domain, path: "." } }),
    ),
  }

  test("backup is off, with rules for Android 11 and earlier", async () => {
    expect(application.$["android:allowBackup"]).toBe("false")
    expect(await xmlBehind("android:fullBackupContent")).toEqual({
      "full-backup-content": everythingExcluded,
    })
  })

  test("Android 12 and later back up and transfer nothing", async () => {
    expect(await xmlBehind("android:dataExtractionRules")).toEqual({
      "data-extraction-rules": {
        "cloud-backup": [everythingExcluded],
        "device-transfer": [everythingExcluded],
      },
    })
  })

  test("no update, push or analytics service is linked or named", () => {
    const linked = [
      ...expoModules.map(({ packageName }) => packageName),
      ...Object.keys(reactNativeModules),
    ]
    const services = /updates$|notifications|insights|observe|firebase|sentry/

    expect(linked.filter((name) => services.test(name))).toEqual([])
    expect(application["meta-data"]).toContainEqual({
      $: {
        "android:name": "expo.modules.updates.ENABLED",
        "android:value": "false",
      },
    })
    expect(JSON.stringify(application)).not.toMatch(/https?:/)
  })
})

describe("permissions, merged with the libraries' manifests", () => {
  const always = ["CAMERA", "INTERNET"]
  const upTo30 = ["ACCESS_FINE_LOCATION", "BLUETOOTH", "BLUETOOTH_ADMIN"]
  const from31 = ["BLUETOOTH_CONNECT", "BLUETOOTH_SCAN"]

  test.each([
    [24, [...upTo30, "WRITE_EXTERNAL_STORAGE"]],
    [28, [...upTo30, "WRITE_EXTERNAL_STORAGE"]],
    [29, upTo30],
    [30, upTo30],
    [31, from31],
    [32, from31],
    [33, from31],
    [36, from31],
  ])("API %i adds only %j to camera and internet", (level, expected) => {
    expect(permissionsOn(level)).toEqual([...always, ...expected].sort())
  })

  test.each(["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE"])(
    "no library can add %s",
    (name) => {
      expect(manifest["uses-permission"]).toContainEqual({
        $: {
          "android:name": `android.permission.${name}`,
          "tools:node": "remove",
        },
      })
    },
  )

  test("scanning finds printers without location from API 31", () => {
    expect(mergedPermissions().get("BLUETOOTH_SCAN")).toMatchObject({
      "android:usesPermissionFlags": "neverForLocation",
    })
  })

  test("the image picker's capture needs storage only below API 29", () => {
    const source = read(
      installed(
        "expo-image-picker/android/src/main/java/expo/modules/imagepicker/ImagePickerModule.kt",
      ),
    )
    expect(source).toContain(
      "WRITE_EXTERNAL_STORAGE.takeIf { Build.VERSION.SDK_INT < Build.VERSION_CODES.Q }",
    )
  })

  test.each(["camera", "camera.autofocus", "location"])(
    "%s hardware is optional",
    (feature) => {
      expect(manifest["uses-feature"]).toContainEqual({
        $: {
          "android:name": `android.hardware.${feature}`,
          "android:required": "false",
        },
      })
    },
  )
})

describe("pictures", () => {
  // Expo writes PNG data under these .webp names.
  const launcher = (name) => readPng(inMain(`res/mipmap-xxxhdpi/${name}.webp`))

  test("the adaptive icon has three layers, on indigo", async () => {
    const { "adaptive-icon": icon } = await readXml(
      inMain("res/mipmap-anydpi-v26/ic_launcher.xml"),
    )
    const drawable = (layer) => icon[layer][0].$["android:drawable"]

    expect(drawable("background")).toBe("@color/iconBackground")
    expect(drawable("foreground")).toBe("@mipmap/ic_launcher_foreground")
    expect(drawable("monochrome")).toBe("@mipmap/ic_launcher_monochrome")
    expect((await values("colors", "color")).iconBackground).toBe("#4F46E5")
  })

  test.each(["foreground", "monochrome"])(
    "the %s layer fills the 66 dp safe circle and stays inside it",
    (layer) => {
      const image = launcher(`ic_launcher_${layer}`)

      expect(pixel(image, 0, 0)[3]).toBe(0)
      expect(logoReach(image) * 108).toBeGreaterThan(24)
      expect(logoReach(image) * 108).toBeLessThan(33)
    },
  )

  test.each(["ic_launcher", "ic_launcher_round"])(
    "%s, for Android 7, is white on indigo",
    (name) => {
      const image = launcher(name)

      expect(pixel(image, 96, 16)).toEqual(indigo)
      expect(pixel(image, 96, 100)).toEqual(white)
    },
  )

  test("the splash's logo fits Android's 192 dp circle, on indigo", async () => {
    const colors = await values("colors", "color")
    const logo = readPng(inMain("res/drawable-xhdpi/splashscreen_logo.png"))

    expect(colors.splashscreen_background).toBe("#4F46E5")
    expect(logoReach(logo) * 288).toBeGreaterThan(48)
    expect(logoReach(logo) * 288).toBeLessThan(96)
  })
})

describe("release signing", () => {
  test.each([
    ["storeFile", "QUICKSLIP_STORE_FILE"],
    ["storePassword", "QUICKSLIP_STORE_PASSWORD"],
    ["keyAlias", "QUICKSLIP_KEY_ALIAS"],
    ["keyPassword", "QUICKSLIP_KEY_PASSWORD"],
  ])("%s comes from %s, as documented", (field, setting) => {
    expect(read(inProject("android/app/build.gradle"))).toMatch(
      new RegExp(`"${setting}",[^]*signing\\.${field} = .*"${setting}"`),
    )
    expect(read(path.join(root, "docs/building.md"))).toContain(`${setting}=`)
  })

  test("the key is looked up at build time and overrides the debug key", () => {
    const gradle = read(inProject("android/app/build.gradle"))
    const fallback = gradle.lastIndexOf("signingConfig signingConfigs.debug")

    expect(gradle).toContain("findProperty(setting) ?: System.getenv(setting)")
    expect(gradle).not.toContain(password)
    expect(fallback).toBeGreaterThan(0)
    expect(gradle.slice(fallback)).toContain(
      'buildTypes.getByName("release").signingConfig = signing',
    )
  })
})

describe("autolinking", () => {
  test("finds every native dependency in package.json", () => {
    const { dependencies } = JSON.parse(read(inProject("package.json")))
    const native = Object.keys(dependencies).filter((name) =>
      ["build.gradle", "build.gradle.kts"].some((script) =>
        fs.existsSync(installed(`${name}/android/${script}`)),
      ),
    )
    const linked = [
      ...expoModules.map(({ packageName }) => packageName),
      ...Object.keys(reactNativeModules),
    ]

    expect(native).toEqual(
      expect.arrayContaining(["expo-sqlite", "react-native-screens"]),
    )
    expect(native.filter((name) => !linked.includes(name))).toEqual([])
  })

  test.each([
    [
      "react-native-bluetooth-classic",
      "kjd.reactnative.bluetooth",
      "RNBluetoothClassicPackage",
    ],
    [
      "@shopify/react-native-skia",
      "com.shopify.reactnative.skia",
      "RNSkiaPackage",
    ],
  ])("registers %s", (name, namespace, className) => {
    expect(reactNativeModules[name].platforms.android).toMatchObject({
      packageImportPath: `import ${namespace}.${className};`,
      packageInstance: `new ${className}()`,
    })
  })

  test("Skia's install script left a library for each architecture", () => {
    const [, architectures] = read(
      inProject("android/gradle.properties"),
    ).match(/^reactNativeArchitectures=(.+)$/m)
    const libraries = installed("@shopify/react-native-skia/libs/android")

    for (const architecture of architectures.split(",")) {
      expect(fs.readdirSync(path.join(libraries, architecture))).toContain(
        "libskia.a",
      )
    }
  })
})

describe("prebuild", () => {
  test("leaves package.json and app.json as they are", () => {
    for (const file of ["package.json", "app.json"]) {
      expect(read(inProject(file))).toBe(read(path.join(root, file)))
    }
  })

  test("adds nothing twice when run over its own output", async () => {
    const generated = () =>
      [
        "app/build.gradle",
        "app/src/main/AndroidManifest.xml",
        `app/src/main/${MAIN_ACTIVITY}`,
        "gradle.properties",
      ].map((file) => read(inProject(`android/${file}`)))
    const first = generated()

    await prebuild("--no-clean")

    expect(generated()).toEqual(first)
  }, 300000)
})

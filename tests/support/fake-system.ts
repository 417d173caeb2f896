import { randomUUID } from "node:crypto"

import { failIf, type Faults } from "@/tests/support/faults"

const RIGHT_TO_LEFT = /^(ar|he|fa|ur)\b/

/** The small native modules: language, direction, screen and clipboard. */
export function createFakeSystem(faults: Faults) {
  const state = {
    locales: ["en-US"],
    clipboard: "",
    /** React Native's stored preference, which it reads when it loads. */
    isRtlForced: false,
    keepsDirection: true,
    reloads: 0,
    exits: 0,
    isSplashShown: true,
    awakeTags: new Set<string>(),
  }
  const fonts: string[] = []

  const expoModules = () => ({
    ExpoLocalization: Object.assign(new globalThis.expo.NativeModule(), {
      getLocales: () =>
        state.locales.map((languageTag) => ({
          languageTag,
          textDirection: RIGHT_TO_LEFT.test(languageTag) ? "rtl" : "ltr",
        })),
    }),
    ExpoKeepAwake: {
      async activate(tag) {
        failIf(faults, "keepAwake", "ERR_CURRENT_ACTIVITY_NOT_FOUND")
        state.awakeTags.add(tag)
      },
      deactivate: async (tag) => void state.awakeTags.delete(tag),
    },
    ExpoSplashScreen: {
      preventAutoHideAsync: async () => true,
      hide: () => void (state.isSplashShown = false),
    },
    ExpoFontLoader: {
      getLoadedFonts: () => fonts,
      loadAsync: async (name) => void fonts.push(name),
    },
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoClipboard: { getStringAsync: async () => state.clipboard },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
  })

  const reactNativeModules = {
    I18nManager: {
      getConstants: () => ({ isRTL: state.isRtlForced }),
      forceRTL(isForced) {
        if (state.keepsDirection) state.isRtlForced = isForced
      },
    },
    AppState: {
      getConstants: () => ({ initialAppState: "active" }),
      getCurrentAppState() {},
    },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => state.exits++ },
  }

  return Object.assign(state, { expoModules, reactNativeModules })
}

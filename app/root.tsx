import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { Frame } from "@/app/frame"
import { Navigator } from "@/app/navigator"
import { LanguageProvider } from "@/providers/language-provider"
import { LinkProvider } from "@/providers/link-provider"
import { SheetProvider } from "@/providers/sheet-provider"
import { StartupProvider } from "@/providers/startup-provider"
import { ToastProvider } from "@/providers/toast-provider"

export default function Root(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <LanguageProvider>
          <StartupProvider>
            <LinkProvider />
            <Frame>
              <Navigator />
              <ToastProvider />
              <SheetProvider />
            </Frame>
          </StartupProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

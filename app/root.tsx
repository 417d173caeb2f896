import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { Frame } from "@/app/frame/frame"
import { Navigator } from "@/app/navigator"
import { TapShield } from "@/components/tap-shield"
import { LanguageProvider } from "@/providers/language-provider"
import { LinkEvents } from "@/providers/link-events"
import { SheetHost } from "@/providers/sheet-host"
import { StartupProvider } from "@/providers/startup-provider"
import { ToastHost } from "@/providers/toast-host"

export default function Root(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <LanguageProvider>
          <StartupProvider>
            <LinkEvents />
            <Frame>
              <ToastHost>
                <Navigator />
              </ToastHost>
              <SheetHost />
              <TapShield />
            </Frame>
          </StartupProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

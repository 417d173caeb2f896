import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import Ionicons from "@expo/vector-icons/Ionicons"
import { loadAsync } from "expo-font"
import { useLocales } from "expo-localization"
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen"
import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { tellOfDamagedSettings } from "@/providers/damaged-settings"
import { reporting } from "@/providers/toast-host"
import { deviceIsRightToLeft } from "@/services/device-locale"
import { applyDirection, isMirrored } from "@/services/direction"
import { loadJobBuilder } from "@/services/job-builder"
import { addScriptFonts } from "@/services/script-fonts"
import { hasJobs, noteStorageFault, useActivity } from "@/store/activity"
import { restoreCommands } from "@/store/commands"
import { restoreDraft } from "@/store/draft"
import { restoreDraftSteps } from "@/store/draft-steps"
import { recheckEntitlement, restoreEntitlement } from "@/store/entitlement"
import { purgeHistory } from "@/store/history"
import { printerQueue, restoreLastPrinter } from "@/store/printer"
import { restoreSales } from "@/store/sales"
import { restoreSettings } from "@/store/settings"

const INTER = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
}

addScriptFonts(Object.keys(INTER))

void preventAutoHideAsync()

/** Rejects only if going on would write defaults over the user's settings. */
async function loadFirstScreen(): Promise<void> {
  await Promise.all([
    Promise.allSettled([
      loadAsync({ ...INTER, ...Ionicons.font }),
      applyDirection(deviceIsRightToLeft(), printerQueue.release),
    ]),
    Promise.all([
      restoreCommands(),
      restoreLastPrinter(),
      restoreSales(),
    ]).catch(noteStorageFault),
    restoreSettings(),
    restoreDraft(),
    restoreDraftSteps(),
    restoreEntitlement(),
  ])
}

function startChores(): void {
  tellOfDamagedSettings()
  for (const chore of [
    loadJobBuilder(),
    purgeHistory(),
    recheckEntitlement(),
  ]) {
    void reporting(chore)
  }
}

type StartupProviderProps = { children: ReactNode }

/** Holds the splash screen until the stored data is ready. */
export function StartupProvider({
  children,
}: StartupProviderProps): ReactElement | null {
  const { t } = useTranslation()
  const [stage, setStage] = useState<"loading" | "ready" | "failed">("loading")

  useEffect(() => {
    if (stage === "loading") {
      loadFirstScreen().then(
        () => setStage("ready"),
        () => setStage("failed"),
      )
      return
    }
    void hideAsync()
    if (stage === "ready") startChores()
  }, [stage])

  // Android keeps the app running when the phone's language changes. Mirroring
  // reloads it, so that waits for a print to end.
  const isRightToLeft = useLocales()[0].textDirection === "rtl"
  const mayReload = !useActivity(hasJobs) && stage === "ready"
  useEffect(() => {
    if (mayReload && isRightToLeft !== isMirrored())
      void reporting(applyDirection(isRightToLeft, printerQueue.release))
  }, [mayReload, isRightToLeft])

  if (stage === "loading") return null
  if (stage === "ready") return <>{children}</>
  return (
    <View className="flex-1 justify-center bg-page p-6">
      <View>
        <EmptyState icon="alert-circle-outline" text={t("failure.storage")} />
        <Button label={t("common.retry")} onPress={() => setStage("loading")} />
      </View>
    </View>
  )
}

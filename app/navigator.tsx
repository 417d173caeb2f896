import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs"
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { resumeInterruptedPick } from "@/app/actions/interrupted-pick"
import { announceInterrupted } from "@/app/actions/sale-options"
import { openShare } from "@/app/actions/share"
import CodeTableScreen from "@/app/code-table"
import CommandEditorScreen from "@/app/command-editor"
import CommandsScreen from "@/app/commands"
import DefaultTextScreen from "@/app/default-text"
import CheckPrinterScreen from "@/app/check-printer"
import HistoryEntryScreen from "@/app/history/entry-screen"
import DefaultTextCodeScreen from "@/app/default-text-code"
import { backButton } from "@/app/frame/frame"
import { navigation, type StackRoutes, type TabRoutes } from "@/app/routes"
import { Icon, type IconName } from "@/components/icon"
import { Label } from "@/components/label"
import { StackTitle } from "@/components/stack-title"
import { shieldTaps } from "@/components/tap-shield"
import { palette } from "@/lib/palette"
import { isMirrored } from "@/services/direction"
import { onShare } from "@/services/incoming-share"
import PrinterPickerScreen from "@/app/printer-picker"
import SavedEditorScreen from "@/app/saved-editor"
import HistoryScreen from "@/app/tabs/history"
import PrintScreen from "@/app/tabs/print"
import SavedScreen from "@/app/tabs/saved"
import SettingsScreen from "@/app/tabs/settings"
import WholeSlipScreen from "@/app/whole-slip"

const Stack = createNativeStackNavigator<StackRoutes>()
const Tabs = createBottomTabNavigator<TabRoutes>()

const TAB_BAR_HEIGHT = 60

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.indigo[500],
    background: palette.page,
    text: palette.gray[900],
    border: palette.gray[200],
  },
}

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
    tabBarLabel: ({ focused }) => (
      <Label
        variant="small"
        tone={focused ? "accent" : "soft"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Label>
    ),
  }
}

function TabScreens(): ReactElement {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarInactiveTintColor: palette.gray[500],
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name="Print"
        component={PrintScreen}
        options={tab(t("tabs.print"), "print-outline")}
      />
      <Tabs.Screen
        name="Saved"
        component={SavedScreen}
        options={tab(t("tabs.saved"), "bookmark-outline")}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={tab(t("tabs.history"), "time-outline")}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t("tabs.settings"), "settings-outline")}
      />
    </Tabs.Navigator>
  )
}

/** Takes up what Android cut short by ending the app. */
function resumeInterrupted(): void {
  announceInterrupted()
  resumeInterruptedPick()
}

export function Navigator(): ReactElement {
  const { t } = useTranslation()
  const stackIndex = useRef(0)
  const shieldIfStackMoved = (stack?: NavigationState): void => {
    if (!stack || stack.index === stackIndex.current) return
    stackIndex.current = stack.index
    shieldTaps()
  }
  // Here, because a share needs the screens to be ready.
  useEffect(() => onShare(openShare), [])
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      onReady={resumeInterrupted}
      onStateChange={shieldIfStackMoved}
      direction={isMirrored() ? "rtl" : "ltr"}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerLeft: backButton,
          headerTitle: ({ children }) => <StackTitle title={children} />,
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabScreens}
          options={{ headerShown: false }}
        />
        <Stack.Screen
          name="PrinterPicker"
          component={PrinterPickerScreen}
          options={{ title: t("picker.title") }}
        />
        <Stack.Screen
          name="Commands"
          component={CommandsScreen}
          options={{ title: t("commands.title") }}
        />
        <Stack.Screen
          name="CommandEditor"
          component={CommandEditorScreen}
          options={({ route }) => ({
            title: t(
              route.params.original
                ? "commands.editTitle"
                : "commands.newTitle",
            ),
          })}
        />
        <Stack.Screen
          name="SavedEditor"
          component={SavedEditorScreen}
          options={({ route }) => ({
            title: t(
              route.params.original ? "saved.editTitle" : "saved.newTitle",
            ),
          })}
        />
        <Stack.Screen
          name="DefaultText"
          component={DefaultTextScreen}
          options={{ title: t("defaultText.title") }}
        />
        <Stack.Screen
          name="CodeTable"
          component={CodeTableScreen}
          options={{ title: t("settings.otherTable") }}
        />
        <Stack.Screen
          name="WholeSlip"
          component={WholeSlipScreen}
          options={{ title: t("preview.title") }}
        />
        <Stack.Screen
          name="CheckPrinter"
          component={CheckPrinterScreen}
          options={{ title: t("check.title") }}
        />
        <Stack.Screen
          name="HistoryEntry"
          component={HistoryEntryScreen}
          options={{ title: t("tabs.history") }}
        />
        <Stack.Screen
          name="DefaultTextCode"
          component={DefaultTextCodeScreen}
          options={({ route }) => ({
            title: t(
              route.params.kind === "payment"
                ? "defaultText.payment.title"
                : "defaultText.addQr",
            ),
          })}
        />
      </Stack.Navigator>
    </NavigationContainer>
  )
}

import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import { shieldTaps } from "@/components/tap-shield"
import type { ContentPresetId } from "@/lib/commands/content-presets"
import type { CustomCommand } from "@/lib/commands/custom-command"
import type { DefaultTextKey } from "@/lib/default-text-settings"
import type { CodeKind } from "@/lib/payment/shop-codes"
import type { Content } from "@/lib/slip/slip"
import type { StoredEntry } from "@/services/storage/history"
import type { SavedText } from "@/services/storage/saved-texts"

export type TabRoutes = {
  Print: undefined
  Saved: undefined
  History: undefined
  Settings: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>
  PrinterPicker: undefined
  Commands: undefined
  /** Edits `original`, or starts a new one from `start`. */
  CommandEditor: {
    original?: CustomCommand
    start?: Pick<CustomCommand, "name" | "value">
    preset?: ContentPresetId
  }
  SavedEditor: { original?: SavedText; body?: string }
  DefaultText: undefined
  DefaultTextCode: { textKey: DefaultTextKey; kind: CodeKind; uri?: string }
  CheckPrinter: undefined
  HistoryEntry: { entry: StoredEntry }
  CodeTable: undefined
  WholeSlip: Content & { slip?: number }
}

export type ScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>

export const navigation = createNavigationContainerRef<StackRoutes>()

export function showTab(screen: keyof TabRoutes): void {
  shieldTaps()
  navigation.navigate("Tabs", { screen }, { pop: true })
}

import AsyncStorage from "@react-native-async-storage/async-storage"

import { failingAs } from "@/lib/failure"
import { parseJson } from "@/lib/valid-fields"

type Key =
  | "settings"
  | "entitlement"
  | "draft"
  | "clockCheck"
  | "draftSteps"
  | "openPick"
  | "unsavedSales"
  | "unsavedOutcomes"
  | "socketKinds"

/** Undefined where nothing is stored, and null where it is no longer JSON. */
export async function readValue(key: Key): Promise<unknown> {
  const json = await failingAs("storage", () => AsyncStorage.getItem(key))
  return json === null ? undefined : parseJson(json)
}

export function writeValue(key: Key, value: object): Promise<void> {
  return failingAs("storage", () =>
    AsyncStorage.setItem(key, JSON.stringify(value)),
  )
}

import { getLocales } from "expo-localization"

export function deviceIsRightToLeft(): boolean {
  return getLocales()[0].textDirection === "rtl"
}

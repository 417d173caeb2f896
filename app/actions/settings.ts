import {
  DATE_FORMATS,
  type DateFormat,
  deviceMoment,
  writeMoment,
} from "@/lib/calendar/dates"
import type { Settings } from "@/lib/settings"
import { ask } from "@/providers/sheet-host"
import { reporting } from "@/providers/toast-host"
import { currentLanguage, translator } from "@/store/language"
import { changeSettings, useSettings } from "@/store/settings"

/** A failed write shows a toast, and the setting stays as it was. */
export function setSettings(
  change: Parameters<typeof changeSettings>[0],
): void {
  void reporting(changeSettings(change))
}

type Choice<Key extends keyof Settings> = {
  value: Settings[Key]
  title: string
  hint?: string
}

export function chooseSetting<Key extends keyof Settings>(
  key: Key,
  title: string,
  choices: Choice<Key>[],
  alongWith?: Partial<Settings>,
): void {
  const current = useSettings.getState()[key]
  const options = choices.map(({ value, ...text }) => ({
    ...text,
    chosen: value === current,
    onPress: () => setSettings({ ...alongWith, [key]: value }),
  }))
  ask({ title, options })
}

export function dateSample(format: DateFormat): string {
  return writeMoment(deviceMoment(), format, currentLanguage())
}

export function chooseDateFormat(alongWith?: Partial<Settings>): void {
  const choices = DATE_FORMATS.map((value) => ({
    value,
    title: dateSample(value),
    hint: value,
  }))
  chooseSetting(
    "dateFormat",
    translator.t("settings.dateFormat"),
    choices,
    alongWith,
  )
}

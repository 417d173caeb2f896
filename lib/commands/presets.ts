import { type Message, say } from "@/lib/message"

export type Preset = {
  /** Its key, such as `escpos.preset.drawer`, takes no values. */
  name: Message
  value: string
  /** Whether only some makers' printers know it. */
  makerDependent: boolean
}

function common(name: Message, value: string): Preset {
  return { name, value, makerDependent: false }
}

function byMaker(name: Message, value: string): Preset {
  return { name, value, makerDependent: true }
}

export const PRESETS: readonly Preset[] = [
  common(say("preset.drawer"), "1B 70 00 19 FA"),
  common(say("preset.secondDrawer"), "1B 70 01 19 FA"),
  // Printers without a cutter print a stray B for the shorter `GS V 66 0`.
  common(say("preset.cut"), "1B 64 04 1D 56 01"),
  common(say("preset.feed"), "1B 64 03"),
  byMaker(say("meaning.beep"), "1B 42 02 02"),
  byMaker(say("meaning.selfTest"), "12 54"),
  byMaker(say("preset.epsonSelfTest"), "1D 28 41 02 00 00 02"),
  byMaker(say("preset.darker"), "12 23 4F"),
  byMaker(say("preset.epsonDarker"), "1D 28 4B 02 00 31 03"),
  common(say("meaning.askPaper"), "10 04 04"),
]

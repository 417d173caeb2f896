import type { ContentPresetId } from "@/lib/commands/content-presets"
import { type Message, say } from "@/lib/message"

export type Preset = {
  name: Message
  value: string
  /** Whether only some makers' printers know it. */
  makerDependent: boolean
  /** For one whose value is made from content that the editor asks for. */
  asks?: ContentPresetId
}

function common(name: Message, value: string): Preset {
  return { name, value, makerDependent: false }
}

function byMaker(name: Message, value: string): Preset {
  return { name, value, makerDependent: true }
}

export const PRESETS: readonly Preset[] = [
  common(say("preset.drawer"), "1B 70 00 19 FA"),
  { ...common(say("preset.barcode", { name: "EAN-13" }), ""), asks: "ean13" },
  {
    ...common(say("preset.barcode", { name: "Code 128" }), ""),
    asks: "code128",
  },
  { ...byMaker(say("preset.qr"), ""), asks: "qr" },
  { ...byMaker(say("preset.logo"), ""), asks: "logo" },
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

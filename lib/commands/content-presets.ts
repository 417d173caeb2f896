import { Buffer } from "buffer"

import { bytesOfCommand } from "@/lib/commands/attached"
import { code128Data } from "@/lib/commands/code-128"
import { toHex } from "@/lib/commands/parse"
import { withLatinDigits } from "@/lib/digits"
import { encodeBarcode } from "@/lib/emulator/symbols/barcode"
import { qrSize } from "@/lib/emulator/symbols/symbols"
import type { Command } from "@/lib/escpos/command-table"
import { LF, spell } from "@/lib/escpos/control-codes"
import { decode, isCommand } from "@/lib/escpos/decoder"
import {
  countedBarcode,
  PRINT_SYMBOL,
  QR_LEVEL,
  QR_MODULE_SIZE,
  QR_SYMBOL,
  readBarcode,
  STORE_SYMBOL,
  type Symbology,
} from "@/lib/escpos/picture-commands"
import { PAPER_WIDTHS } from "@/lib/geometry"
import { exceeds, LIMITS } from "@/lib/limits"
import { type Message, say } from "@/lib/message"
import { dropLoneSurrogates, isBlank } from "@/lib/text"

/** A preset that asks for its content, and works out the rest. */
export type ContentPreset = {
  /** The label and hint of its field. */
  asks: Message
  hint: Message
  isNumeric: boolean
  /** The bytes, or what is wrong with the content. */
  build(content: string, widthDots: number): number[] | Message
  /** The content that a command carries, and all that this preset writes for it. */
  read(
    command: Command,
  ): { content: string; written: number[] | Message } | undefined
}

/** Codes are sized for the narrowest paper, so that they fit any printer. */
const [NARROWEST] = PAPER_WIDTHS

const BAR_ROWS = 80
const TEXT_BELOW = 2
const QUIET_MODULES = 10
const QR_MODEL = 65
const QR_SHARE_OF_PAPER = 0.6
const QR_DOTS = { least: 3, most: 8 }
const MOST_QR_BYTES = 900
const MOST_LOGOS = 255

/** A number as people paste it: grouped, or in their own script's digits. */
function plainDigits(content: string): string {
  return withLatinDigits(content.replace(/[\s\p{Pd}\p{Cf}]/gu, ""))
}

function centred(bytes: number[]): number[] {
  return [...spell("ESC a SOH"), ...bytes, ...spell("ESC a NUL")]
}

function modulesOf(symbology: Symbology, data: string): number {
  return encodeBarcode(symbology, data)?.modules.length ?? Infinity
}

function barcode(symbology: Symbology, data: string): number[] {
  const fitsWide =
    (modulesOf(symbology, data) + 2 * QUIET_MODULES) * 3 <= NARROWEST
  return centred([
    ...[...spell("GS h"), BAR_ROWS],
    ...[...spell("GS w"), fitsWide ? 3 : 2],
    ...[...spell("GS H"), TEXT_BELOW],
    ...[...spell("GS k"), countedBarcode(symbology), data.length],
    ...Buffer.from(data, "latin1"),
    LF,
  ])
}

function barcodeReader(wanted: Symbology): ContentPreset["read"] {
  return ({ id, args }) => {
    if (id !== "barcode") return undefined
    const data = Buffer.from(readBarcode(args).data).toString("latin1")
    const content = encodeBarcode(wanted, data)?.text
    return content ? { content, written: barcode(wanted, data) } : undefined
  }
}

function ean13(content: string): number[] | Message {
  const digits = plainDigits(content)
  if (!/^\d{12,13}$/.test(digits)) return say("error.ean13")
  const whole = encodeBarcode("EAN-13", digits.slice(0, 12))!.text
  return whole.startsWith(digits)
    ? barcode("EAN-13", whole)
    : say("error.checkDigit", { digit: whole[12] })
}

function code128(content: string, widthDots: number): number[] | Message {
  const data = code128Data(content, widthDots)
  return typeof data === "string" ? barcode("Code 128", data) : data
}

function qrFunction(fn: number, ...args: number[]): number[] {
  const length = args.length + 2
  return [
    ...spell("GS ( k"),
    length & 0xff,
    length >> 8,
    QR_SYMBOL,
    fn,
    ...args,
  ]
}

function qrCode(content: string): number[] | Message {
  if (exceeds(content, LIMITS.qr)) return say("error.qrTooLong")
  // A printer obeys real-time commands even inside a code's content.
  const text = dropLoneSurrogates(content).replace(/[\0-\b\v-\x1f]/g, "")
  const data = Buffer.from(text.trim())
  if (data.length > MOST_QR_BYTES) return say("error.qrTooLong")
  const size = qrSize(data, "M")
  const dots = Math.round((NARROWEST * QR_SHARE_OF_PAPER) / size)
  return centred([
    LF,
    ...qrFunction(QR_MODEL, ...spell("2 NUL")),
    ...qrFunction(
      QR_MODULE_SIZE,
      Math.min(QR_DOTS.most, Math.max(QR_DOTS.least, dots)),
    ),
    ...qrFunction(QR_LEVEL, ...spell("1")),
    ...qrFunction(STORE_SYMBOL, ...spell("0"), ...data),
    ...qrFunction(PRINT_SYMBOL, ...spell("0")),
    LF,
  ])
}

function logo(content: string): number[] | Message {
  const digits = plainDigits(content)
  const number = /^\d+$/.test(digits) ? Number(digits) : 0
  return number >= 1 && number <= MOST_LOGOS
    ? centred([...spell("FS p"), number, 0])
    : say("error.logoNumber")
}

const PRESETS = {
  ean13: {
    asks: say("preset.barcodeContent"),
    hint: say("preset.ean13Hint"),
    isNumeric: true,
    build: ean13,
    read: barcodeReader("EAN-13"),
  },
  code128: {
    asks: say("preset.barcodeContent"),
    hint: say("preset.code128Hint"),
    isNumeric: false,
    build: code128,
    read: barcodeReader("Code 128"),
  },
  qr: {
    asks: say("preset.qrContent"),
    hint: say("preset.qrHint"),
    isNumeric: false,
    build: qrCode,
    read({ id, args }) {
      if (id !== "symbol" || args[3] !== STORE_SYMBOL) return undefined
      const content = Buffer.from(args.subarray(5)).toString()
      return { content, written: qrCode(content) }
    },
  },
  logo: {
    asks: say("preset.logoNumber"),
    hint: say("preset.logoHint"),
    isNumeric: true,
    build: logo,
    read: ({ id, args }) =>
      id === "printLogo"
        ? { content: `${args[0]}`, written: logo(`${args[0]}`) }
        : undefined,
  },
} satisfies Record<string, ContentPreset>

export type ContentPresetId = keyof typeof PRESETS

export const CONTENT_PRESETS: Record<ContentPresetId, ContentPreset> = PRESETS

const CONTENT_PRESET_IDS = Object.keys(PRESETS) as ContentPresetId[]

export type FilledPreset = { id: ContentPresetId; content: string }

/** The value for a preset's content, which is empty while that is blank or wrong. */
export function fillPreset(
  { id, content }: FilledPreset,
  widthDots: number,
): { value: string; error: Message | null } {
  if (isBlank(content)) return { value: "", error: null }
  const built = CONTENT_PRESETS[id].build(content, widthDots)
  return Array.isArray(built)
    ? { value: toHex(built), error: null }
    : { value: "", error: built }
}

/** The preset that wrote a saved value, so that its content can be edited. */
export function presetOfValue(value: string): FilledPreset | undefined {
  const commands = decode(bytesOfCommand({ value })).filter(isCommand)
  for (const id of CONTENT_PRESET_IDS) {
    const read = commands.map(CONTENT_PRESETS[id].read).find(Boolean)
    if (Array.isArray(read?.written) && toHex(read.written) === value)
      return { id, content: read.content }
  }
  return undefined
}

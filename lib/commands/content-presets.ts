import { Buffer } from "buffer"

import { parseCommand, toHex } from "@/lib/commands/parse"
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
  /** The content in one of the commands that `build` writes. */
  read(command: Command): string | undefined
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

function barcodeText({ id, args }: Command): string | undefined {
  if (id !== "barcode") return undefined
  const { symbology, data } = readBarcode(args)
  const text = Buffer.from(data).toString("latin1")
  return symbology && encodeBarcode(symbology, text)?.text
}

function ean13(content: string): number[] | Message {
  const digits = plainDigits(content)
  if (!/^\d{12,13}$/.test(digits)) return say("error.ean13")
  const whole = encodeBarcode("EAN-13", digits.slice(0, 12))!.text
  return whole.startsWith(digits)
    ? barcode("EAN-13", whole)
    : say("error.checkDigit", { digit: whole[12] })
}

// As bytes, the pairs 16 04, 16 05 and 16 20 would be real-time commands.
const DIGIT_PAIRS = /(?:(?!16(?:0[45]|20))\d\d){3,}/g

/** Code set B, which every printer has, and set C only where B is too wide. */
function code128(content: string, widthDots: number): number[] | Message {
  const text = content.trim()
  if (!/^[ -~]+$/.test(text)) return say("error.code128")
  const plain = `{B${text.replace(/\{/g, "{{")}`
  const compact = plain
    .replace(DIGIT_PAIRS, (digits) => {
      const pairs = digits.match(/../g)!.map(Number)
      return `{C${String.fromCharCode(...pairs)}{B`
    })
    .replace(/^\{B(?=\{C)/, "")
    .replace(/([^{])\{B$/, "$1")
  const data = [plain, compact].find(
    (each) => modulesOf("Code 128", each) * 2 <= widthDots,
  )
  return data ? barcode("Code 128", data) : say("error.codeTooLong")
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
  if (exceeds(content, LIMITS.qr)) return say("error.codeTooLong")
  // A printer obeys real-time commands even inside a code's content.
  const text = dropLoneSurrogates(content).replace(/[\0-\b\v-\x1f]/g, "")
  const data = Buffer.from(text.trim())
  if (data.length > MOST_QR_BYTES) return say("error.codeTooLong")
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
    read: barcodeText,
  },
  code128: {
    asks: say("preset.barcodeContent"),
    hint: say("preset.code128Hint"),
    isNumeric: false,
    build: code128,
    read: barcodeText,
  },
  qr: {
    asks: say("preset.qrContent"),
    hint: say("preset.qrHint"),
    isNumeric: false,
    build: qrCode,
    read: ({ id, args }) =>
      id === "symbol" && args[3] === STORE_SYMBOL
        ? Buffer.from(args.subarray(5)).toString()
        : undefined,
  },
  logo: {
    asks: say("preset.logoNumber"),
    hint: say("preset.logoHint"),
    isNumeric: true,
    build: logo,
    read: ({ id, args }) => (id === "printLogo" ? `${args[0]}` : undefined),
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
  const parsed = parseCommand(value)
  const commands = parsed.ok ? decode(parsed.bytes).filter(isCommand) : []
  return CONTENT_PRESET_IDS.flatMap((id) => {
    const content = commands.map(CONTENT_PRESETS[id].read).find(Boolean)
    return content ? [{ id, content }] : []
  }).find((filled) =>
    PAPER_WIDTHS.some((width) => fillPreset(filled, width).value === value),
  )
}

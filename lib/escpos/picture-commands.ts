import {
  argIn,
  BY_MAKER,
  choiceOf,
  choicesUpTo,
  chosen,
  command,
  type CommandSpec,
  COUNTED,
  dots,
  effect,
  lengthOfBlocks,
  lengthToNul,
  measured,
  named,
  setting,
  wordAt,
} from "@/lib/escpos/command-spec"
import { type Message, say } from "@/lib/message"

const printStored = say("meaning.printStoredPicture")
const store = say("meaning.storePicture")
const barcodeSetting = say("meaning.barcodeSetting")
const printQr = say("meaning.printQr")

function picture(width: number, height: number): Message {
  return say("meaning.picture", { width, height })
}

function longAt(bytes: Uint8Array, at: number): number {
  return wordAt(bytes, at) + wordAt(bytes, at + 2) * 0x10000
}

/** The bytes in one column of an `ESC *` picture: 8 dots or 24. */
export function columnBytes(mode: number): number {
  return mode & 0x20 ? 3 : 1
}

const GRAPHICS_FUNCTIONS = {
  print: [2, 50, 69, 85],
  store: [67, 68, 83, 84, 112, 113],
}

/** What `GS ( L` does, or `GS 8 L`, whose length field is two bytes longer. */
export function graphicsFunction({
  id,
  args,
}: {
  id: string
  args: Uint8Array
}): "print" | "store" | null {
  const fn = args[id === "graphics" ? 3 : 5]
  if (GRAPHICS_FUNCTIONS.print.includes(fn)) return "print"
  return GRAPHICS_FUNCTIONS.store.includes(fn) ? "store" : null
}

function graphics(
  prefix: string,
  params: string,
  data: CommandSpec["data"],
): CommandSpec {
  const fn = params.split(" ").length + 1
  const prints = argIn(fn, ...GRAPHICS_FUNCTIONS.print)
  const stores = argIn(fn, ...GRAPHICS_FUNCTIONS.store)
  return command(
    prefix,
    params,
    (args) => {
      if (prints(args)) return printStored
      return stores(args) ? store : say("meaning.pictureMemory")
    },
    {
      ...BY_MAKER,
      data,
      effect: prints,
      permanent: argIn(fn, 65, 66, 67, 68),
      reply: argIn(fn, 0, 3, 4, 48, 51, 52, 64, 80),
    },
  )
}

// GS k numbers these from 0 when a NUL ends the data, and from 65 when counted.
const SYMBOLOGIES = [
  "UPC-A",
  "UPC-E",
  "EAN-13",
  "EAN-8",
  "Code 39",
  "ITF",
  "Codabar",
  "Code 93",
  "Code 128",
  "GS1-128",
] as const
export type Symbology = (typeof SYMBOLOGIES)[number]

const NUL_ENDED_BARCODES = 7
const FIRST_COUNTED_BARCODE = 65
const DATABARS = [75, 76, 77, 78]
const NUL_ENDED_QR = 32
const COUNTED_QR = 97

export function countedBarcode(symbology: Symbology): number {
  return FIRST_COUNTED_BARCODE + SYMBOLOGIES.indexOf(symbology)
}

/** Reads the arguments of `GS k`. */
export function readBarcode(args: Uint8Array): {
  name: string
  symbology?: Symbology
  data: Uint8Array
} {
  const [m] = args
  if (m === COUNTED_QR) return { name: "QR", data: args.subarray(5) }
  if (m === NUL_ENDED_QR) return { name: "QR", data: args.subarray(3, -1) }
  const isCounted = m >= FIRST_COUNTED_BARCODE
  const symbology: Symbology | undefined = isCounted
    ? SYMBOLOGIES[m - FIRST_COUNTED_BARCODE]
    : SYMBOLOGIES.slice(0, NUL_ENDED_BARCODES)[m]
  return {
    name: symbology ?? (DATABARS.includes(m) ? "GS1 DataBar" : `GS k ${m}`),
    symbology,
    data: isCounted ? args.subarray(2) : args.subarray(1, -1),
  }
}

function barcodeLength(bytes: Uint8Array, at: number): number {
  const m = bytes[at]
  if (m === COUNTED_QR) return 4 + wordAt(bytes, at + 3)
  if (m === NUL_ENDED_QR) return 2 + lengthToNul(bytes, at + 3)
  if (m >= FIRST_COUNTED_BARCODE) return 1 + (bytes[at + 1] ?? 0)
  return lengthToNul(bytes, at + 1)
}

function barcodeMeaning(args: Uint8Array): Message {
  const { name } = readBarcode(args)
  return name === "QR" ? printQr : named(say("name.printBarcode"), name)
}

// The cn and fn of `GS ( k`.
export const QR_SYMBOL = 49
export const QR_MODULE_SIZE = 67
export const QR_LEVEL = 69
export const STORE_SYMBOL = 80
export const PRINT_SYMBOL = 81

const TWO_DIMENSIONAL = ["PDF417", "QR", "MaxiCode", "GS1 DataBar"]

export function codeOfSymbol(cn: number): string {
  return TWO_DIMENSIONAL[cn - 48] ?? "2D"
}

function symbolMeaning([, , symbol, fn, n]: Uint8Array): Message {
  if (symbol !== QR_SYMBOL) {
    return fn === PRINT_SYMBOL
      ? named(say("name.printBarcode"), codeOfSymbol(symbol))
      : barcodeSetting
  }
  if (fn === PRINT_SYMBOL) return printQr
  if (fn === STORE_SYMBOL) return say("meaning.storeQr")
  if (fn === QR_MODULE_SIZE && n) return named(say("name.qrSize"), dots(n))
  if (fn === QR_LEVEL && n)
    return named(say("name.qrLevel"), "LMQH"[n - 48] ?? n)
  return say("meaning.qrSetting")
}

/** Rasters, stored pictures, barcodes and QR codes. */
export const PICTURE_COMMANDS = {
  raster: command(
    "GS v 0",
    "m xL xH yL yH",
    (args) => picture(wordAt(args, 1) * 8, wordAt(args, 3)),
    {
      ...choicesUpTo(3),
      data: (bytes, at) => wordAt(bytes, at + 1) * wordAt(bytes, at + 3),
    },
  ),
  columnPicture: command(
    "ESC *",
    "m nL nH",
    (args) => picture(wordAt(args, 1), columnBytes(args[0]) * 8),
    {
      outOfRange: ([m]) => ![0, 1, 32, 33].includes(m),
      data: (bytes, at) => columnBytes(bytes[at]) * wordAt(bytes, at + 1),
    },
  ),
  rowPicture: effect("DC2 *", "r n", ([r, n]) => picture(n * 8, r), {
    ...BY_MAKER,
    data: (bytes, at) => bytes[at] * bytes[at + 1],
  }),
  graphics: graphics("GS ( L", "pL pH", wordAt),
  largeGraphics: graphics("GS 8 L", "p1 p2 p3 p4", longAt),
  downloadPicture: setting("GS *", "x y", store, {
    data: (bytes, at) => bytes[at] * bytes[at + 1] * 8,
  }),
  printDownloaded: effect("GS /", "m", printStored, choicesUpTo(3)),
  storeLogos: command("FS q", "n", store, {
    permanent: true,
    data: (bytes, at) =>
      lengthOfBlocks(
        at + 1,
        bytes[at],
        (logo) => 4 + wordAt(bytes, logo) * wordAt(bytes, logo + 2) * 8,
      ),
  }),
  storeBmp: command("GS D", "m fn a kc1 kc2 b c", store, {
    ...BY_MAKER,
    permanent: argIn(1, 67),
    // A Windows bitmap file, which gives its length in its third to sixth bytes.
    data: (bytes, at) => Math.max(6, longAt(bytes, at + 9)),
  }),
  printLogo: effect("FS p", "n m", printStored, {
    ...BY_MAKER,
    outOfRange: ([n, m]) => n === 0 || choiceOf(m) > 3,
  }),

  barcode: effect("GS k", "m", barcodeMeaning, {
    data: barcodeLength,
    byMaker: (args) => !readBarcode(args).symbology,
    outOfRange: (args) => readBarcode(args).name.startsWith("GS k"),
  }),
  barcodeHeight: setting("GS h", "n", measured(say("name.barcodeHeight")), {
    outOfRange: argIn(0, 0),
  }),
  barcodeWidth: setting("GS w", "n", measured(say("name.barcodeWidth"))),
  barcodeText: setting(
    "GS H",
    "n",
    chosen(say("name.barcodeText"), [
      say("value.off"),
      say("value.above"),
      say("value.below"),
      say("pair", { first: say("value.above"), second: say("value.below") }),
    ]),
    choicesUpTo(3),
  ),
  barcodeFont: setting("GS f", "n", barcodeSetting),
  barcodeMargin: setting("GS x", "n", barcodeSetting, BY_MAKER),
  symbol: command("GS ( k", "pL pH", symbolMeaning, {
    ...BY_MAKER,
    ...COUNTED,
    setting: argIn(3, 65, 66, 67, 68, 69, 70, 71, 72, STORE_SYMBOL),
    effect: argIn(3, PRINT_SYMBOL),
    reply: argIn(3, 82),
  }),
  symbolType: setting("GS Z", "n", barcodeSetting, BY_MAKER),
  directSymbol: effect("ESC Z", "m n k dL dH", printQr, {
    ...BY_MAKER,
    data: (bytes, at) => wordAt(bytes, at + 3),
  }),
}

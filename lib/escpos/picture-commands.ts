import {
  argIn,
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

/** The bytes in one column of an `ESC *` picture: 8 dots or 24. */
export function columnBytes(mode: number): number {
  return mode & 0x20 ? 3 : 1
}

/** `GS ( L` and `GS 8 L` differ only in the size of their length field. */
function graphics(
  prefix: string,
  params: string,
  data: CommandSpec["data"],
): CommandSpec {
  const fn = params.split(" ").length + 1
  const prints = argIn(fn, 2, 50, 69, 85)
  const stores = argIn(fn, 67, 68, 83, 84, 112, 113)
  return command(
    prefix,
    params,
    (args) => {
      if (prints(args)) return printStored
      return stores(args) ? store : say("meaning.pictureMemory")
    },
    {
      data,
      effect: prints,
      permanent: argIn(fn, 65, 66, 67, 68),
      reply: argIn(fn, 0, 3, 4, 48, 51, 52, 64, 80),
    },
  )
}

// GS k numbers these from 0 when a NUL ends the data, and from 65 when counted.
const SYMBOLOGIES =
  "UPC-A UPC-E EAN-13 EAN-8 CODE39 ITF CODABAR CODE93 CODE128 GS1-128".split(
    " ",
  )
const FIRST_COUNTED_BARCODE = 65
const NUL_ENDED_QR = 32
const COUNTED_QR = 97

function barcodeLength(bytes: Uint8Array, at: number): number {
  const m = bytes[at]
  if (m === COUNTED_QR) return 4 + wordAt(bytes, at + 3)
  if (m === NUL_ENDED_QR) return 2 + lengthToNul(bytes, at + 3)
  if (m >= FIRST_COUNTED_BARCODE) return 1 + (bytes[at + 1] ?? 0)
  return lengthToNul(bytes, at + 1)
}

function barcodeMeaning([m]: Uint8Array): Message {
  if (m === COUNTED_QR || m === NUL_ENDED_QR) return printQr
  const index = m < FIRST_COUNTED_BARCODE ? m : m - FIRST_COUNTED_BARCODE
  return named(say("name.printBarcode"), SYMBOLOGIES[index] ?? m)
}

const QR_SYMBOL = 49
const PRINT_SYMBOL = 81

function symbolMeaning([, , symbol, fn, n]: Uint8Array): Message {
  if (symbol !== QR_SYMBOL) {
    return fn === PRINT_SYMBOL
      ? named(say("name.printBarcode"), symbol === 48 ? "PDF417" : "2D")
      : barcodeSetting
  }
  if (fn === PRINT_SYMBOL) return printQr
  if (fn === 80) return say("meaning.storeQr")
  if (fn === 67 && n) return named(say("name.qrSize"), dots(n))
  if (fn === 69 && n) return named(say("name.qrLevel"), "LMQH"[n - 48] ?? n)
  return say("meaning.qrSetting")
}

/** Rasters, stored pictures, barcodes and QR codes. */
export const PICTURE_COMMANDS = {
  raster: command(
    "GS v 0",
    "m xL xH yL yH",
    (args) => picture(wordAt(args, 1) * 8, wordAt(args, 3)),
    { data: (bytes, at) => wordAt(bytes, at + 1) * wordAt(bytes, at + 3) },
  ),
  columnPicture: command(
    "ESC *",
    "m nL nH",
    (args) => picture(wordAt(args, 1), columnBytes(args[0]) * 8),
    { data: (bytes, at) => columnBytes(bytes[at]) * wordAt(bytes, at + 1) },
  ),
  rowPicture: effect("DC2 *", "r n", ([r, n]) => picture(n * 8, r), {
    data: (bytes, at) => bytes[at] * bytes[at + 1],
  }),
  graphics: graphics("GS ( L", "pL pH", wordAt),
  largeGraphics: graphics(
    "GS 8 L",
    "p1 p2 p3 p4",
    (bytes, at) => wordAt(bytes, at) + wordAt(bytes, at + 2) * 0x10000,
  ),
  downloadPicture: setting("GS *", "x y", store, {
    data: (bytes, at) => bytes[at] * bytes[at + 1] * 8,
  }),
  printDownloaded: effect("GS /", "m", printStored),
  storeLogos: command("FS q", "n", store, {
    permanent: true,
    data: (bytes, at) =>
      lengthOfBlocks(
        at + 1,
        bytes[at],
        (logo) => 4 + wordAt(bytes, logo) * wordAt(bytes, logo + 2) * 8,
      ),
  }),
  printLogo: effect("FS p", "n m", printStored),

  barcode: effect("GS k", "m", barcodeMeaning, { data: barcodeLength }),
  barcodeHeight: setting("GS h", "n", measured(say("name.barcodeHeight"))),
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
  ),
  barcodeFont: setting("GS f", "n", barcodeSetting),
  barcodeMargin: setting("GS x", "n", barcodeSetting),
  symbol: command("GS ( k", "pL pH", symbolMeaning, {
    ...COUNTED,
    setting: argIn(3, 65, 66, 67, 68, 69, 70, 80),
    effect: argIn(3, PRINT_SYMBOL),
    reply: argIn(3, 82),
  }),
  symbolType: setting("GS Z", "n", barcodeSetting),
  directSymbol: effect("ESC Z", "m n k dL dH", printQr, {
    data: (bytes, at) => wordAt(bytes, at + 3),
  }),
}

import { Buffer } from "buffer"
import { create } from "qrcode"

import { FONTS, type Modes, type QrLevel } from "@/lib/emulator/printer-modes"
import { plot, type PrintedRaster } from "@/lib/emulator/read-picture"
import { barDots, encodeBarcode } from "@/lib/emulator/symbols/barcode"
import { choiceOf } from "@/lib/escpos/command-spec"
import type { Command } from "@/lib/escpos/command-table"
import {
  codeOfSymbol,
  graphicsFunction,
  PRINT_SYMBOL,
  QR_SYMBOL,
  readBarcode,
  type Symbology,
} from "@/lib/escpos/picture-commands"

/** A code or stored picture. Each label is `y` rows below its top. */
export type Block = {
  picture: PrintedRaster
  labels: { text: string; y: number; fontB: boolean }[]
}

/** Why a printer prints nothing for a code. */
export type SymbolFault =
  | { code: "badBarcode"; symbology: Symbology }
  | { code: "badQr" }
  | { code: "tooWide"; width: number; room: number }

const LABEL_GAP_ROWS = 4
const BOX = { width: 192, rows: 96, border: 2, inset: 4 }

/** A stand-in for what the app cannot draw, such as the printer's stored logo. */
function labelledBox(text: string, room: number): Block {
  const { rows, border, inset } = BOX
  const width = Math.min(BOX.width, room)
  const draw: PrintedRaster["draw"] = () =>
    plot(width, rows, (x, y) => {
      const edge = Math.min(x, width - 1 - x, y - inset, rows - 1 - inset - y)
      return edge >= 0 && edge < border
    })
  const y = (rows - FONTS.A.height) / 2
  return { picture: { width, rows, draw }, labels: [{ text, y, fontB: false }] }
}

function barcodeBlock(
  symbology: Symbology,
  data: Uint8Array,
  modes: Modes,
): Block | SymbolFault {
  const bars = encodeBarcode(symbology, Buffer.from(data).toString("latin1"))
  if (!bars) return { code: "badBarcode", symbology }

  const { barWidth, barHeight, barcodeText, barcodeFontB: fontB } = modes
  const dots = barDots(symbology, bars, barWidth)
  const labelRows = FONTS[fontB ? "B" : "A"].height + LABEL_GAP_ROWS
  const top = barcodeText & 1 ? labelRows : 0
  const bottom = top + barHeight
  const rows = bottom + (barcodeText & 2 ? labelRows : 0)
  const isInk = (x: number, y: number): boolean =>
    y >= top && y < bottom && dots[x] === "1"
  const text = bars.text.replace(/[^ -~]/g, " ")
  return {
    picture: {
      width: dots.length,
      rows,
      draw: () => plot(dots.length, rows, isInk),
    },
    labels: [
      ...(top > 0 ? [0] : []),
      ...(rows > bottom ? [bottom + LABEL_GAP_ROWS] : []),
    ].map((y) => ({ text, y, fontB })),
  }
}

/** The modules on a side, or 0 for no content or too much. */
export function qrSize(data: Uint8Array, level: QrLevel): number {
  if (data.length === 0) return 0
  try {
    // Choosing a mask is most of the work, and has no bearing on the size.
    return create([{ data, mode: "byte" }], {
      errorCorrectionLevel: level,
      maskPattern: 0,
    }).modules.size
  } catch {
    return 0
  }
}

function qrBlock({ qrData, qrLevel, qrDots }: Modes): Block | SymbolFault {
  const width = qrSize(qrData, qrLevel) * qrDots
  if (width === 0) return { code: "badQr" }
  const draw: PrintedRaster["draw"] = () => {
    const { modules } = create([{ data: qrData, mode: "byte" }], {
      errorCorrectionLevel: qrLevel,
    })
    return plot(width, width, (x, y) =>
      Boolean(modules.get(Math.floor(y / qrDots), Math.floor(x / qrDots))),
    )
  }
  return { picture: { width, rows: width, draw }, labels: [] }
}

function blockOf(
  command: Command,
  modes: Modes,
  room: number,
): Block | SymbolFault | null {
  const { id, args } = command
  switch (id) {
    case "barcode": {
      const { symbology, name, data } = readBarcode(args)
      if (symbology) return barcodeBlock(symbology, data, modes)
      return name === "QR"
        ? qrBlock({ ...modes, qrData: data, qrDots: modes.barWidth })
        : labelledBox(name, room)
    }
    case "symbol":
      if (args[3] !== PRINT_SYMBOL) return null
      return args[2] === QR_SYMBOL
        ? qrBlock(modes)
        : labelledBox(codeOfSymbol(args[2]), room)
    case "directSymbol":
      return qrBlock({
        ...modes,
        qrData: args.subarray(5),
        qrDots: choiceOf(args[2]) || modes.qrDots,
      })
    case "printLogo":
      return labelledBox(`LOGO ${args[0]}`, room)
    case "printDownloaded":
      return labelledBox("LOGO", room)
    case "graphics":
    case "largeGraphics":
      return graphicsFunction(command) === "print"
        ? labelledBox("LOGO", room)
        : null
    default:
      return null
  }
}

/** The barcode, QR code or stored picture that a command prints, if any. */
export function readSymbol(
  command: Command,
  modes: Modes,
  room: number,
): Block | SymbolFault | null {
  const block = blockOf(command, modes, room)
  if (!block || "code" in block) return block
  const { width } = block.picture
  return width > room ? { code: "tooWide", width, room } : block
}

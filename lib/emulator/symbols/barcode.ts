import { codabar } from "jsbarcode/bin/barcodes/codabar"
import { CODE39 } from "jsbarcode/bin/barcodes/CODE39"
import { CODE93FullASCII } from "jsbarcode/bin/barcodes/CODE93"
import CODE128, { type Encoder } from "jsbarcode/bin/barcodes/CODE128/CODE128"
import { EAN8, EAN13, UPC, UPCE } from "jsbarcode/bin/barcodes/EAN_UPC"
import { ITF } from "jsbarcode/bin/barcodes/ITF"

import type { Symbology } from "@/lib/escpos/picture-commands"

/** `modules` has a 1 for each black module and a 0 for each white one. */
export type Bars = { modules: string; text: string }

function encodeWith(Kind: Encoder, data: string): Bars | null {
  const encoder = new Kind(data, { flat: true })
  if (!encoder.valid()) return null
  const { data: modules, text } = encoder.encode()
  return { modules, text }
}

/** Printers take UPC-E with its leading zero, and as a whole UPC-A number too. */
function upcE(data: string): Bars | null {
  if (data.length < 11) return encodeWith(UPCE, data.replace(/^0(?=.{6}$)/, ""))
  const short = [
    data.slice(1, 3) + data.slice(8, 11) + data[3],
    `${data.slice(1, 4)}${data.slice(9, 11)}3`,
    `${data.slice(1, 5)}${data[10]}4`,
    data.slice(1, 6) + data[10],
  ].find((digits) => new UPCE(digits, {}).upcA?.startsWith(data))
  return short ? encodeWith(UPCE, short) : null
}

// The library's characters for what a printer writes as `{` and a letter.
const STARTS: Record<string, string> = { A: "\xd0", B: "\xd1", C: "\xd2" }
const IN_ANY_SET = { 1: "\xcf" }
const IN_LETTER_SETS = { ...IN_ANY_SET, 2: "\xca", 3: "\xc9", S: "\xcb" }
const SPECIALS: Record<string, Record<string, string>> = {
  A: { ...IN_LETTER_SETS, 4: "\xce", B: "\xcd", C: "\xcc" },
  B: { ...IN_LETTER_SETS, 4: "\xcd", A: "\xce", C: "\xcc" },
  C: { ...IN_ANY_SET, A: "\xce", B: "\xcd" },
}
const CARRIED: Record<string, RegExp> = {
  A: /[\0-_]/,
  B: /[ -\x7f]/,
  C: /[\0-c]/,
}

/** The data starts with `{A`, `{B` or `{C`. In set C a byte is two digits. */
function code128(data: string, prefix = ""): Bars | null {
  const [first = "", ...pieces] = data.match(/\{[^]?|[^]/g) ?? []
  let set = first[1]
  if (!STARTS[set] || pieces.length === 0) return null

  let source = STARTS[set] + prefix
  let text = ""
  for (const [index, piece] of pieces.entries()) {
    if (piece[0] === "{" && piece !== "{{") {
      const special = piece[1] === set ? "" : SPECIALS[set][piece[1]]
      if (special === undefined) return null
      if (STARTS[piece[1]]) set = piece[1]
      source += special
      continue
    }
    const shifted = set === "A" ? "B" : "A"
    const carried = CARRIED[pieces[index - 1] === "{S" ? shifted : set]
    if (!carried.test(piece)) return null
    const shown =
      set === "C" ? `${piece.charCodeAt(0)}`.padStart(2, "0") : piece[0]
    source += shown
    text += shown
  }
  const bars = encodeWith(CODE128, source)
  return bars && { ...bars, text }
}

const MAX_DATA_BYTES = 255

const ENCODERS: Record<Symbology, (data: string) => Bars | null> = {
  "UPC-A": (data) => encodeWith(UPC, data),
  "UPC-E": upcE,
  "EAN-13": (data) => encodeWith(EAN13, data),
  "EAN-8": (data) => encodeWith(EAN8, data),
  // The library would turn small letters into capitals. A printer refuses them.
  "Code 39": (data) =>
    /[a-z]/.test(data)
      ? null
      : encodeWith(CODE39, data.replace(/^\*(.*)\*$/, "$1")),
  ITF: (data) => encodeWith(ITF, data),
  Codabar: (data) => (/^[a-d]/i.test(data) ? encodeWith(codabar, data) : null),
  "Code 93": (data) => encodeWith(CODE93FullASCII, data),
  "Code 128": code128,
  "GS1-128": (data) =>
    code128(
      data.replace(/[() ]/g, "").replace(/^(?!\{[ABC])/, "{B"),
      IN_ANY_SET[1],
    ),
}

/** Null for data that the symbology cannot carry. `text` has any check digit. */
export function encodeBarcode(symbology: Symbology, data: string): Bars | null {
  return data.length > MAX_DATA_BYTES ? null : ENCODERS[symbology](data)
}

const TWO_WIDTHS: Symbology[] = ["Code 39", "ITF", "Codabar"]

/** As `modules`, but a character for each dot. */
export function barDots(
  symbology: Symbology,
  { modules }: Bars,
  moduleDots: number,
): string {
  const wide = TWO_WIDTHS.includes(symbology) && Math.ceil(2.5 * moduleDots)
  return modules.replace(/1+|0+/g, (run) =>
    run[0].repeat((run.length > 1 && wide) || run.length * moduleDots),
  )
}

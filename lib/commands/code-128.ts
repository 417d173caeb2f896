import { Buffer } from "buffer"

import { withLatinDigits } from "@/lib/digits"
import { hasFlag } from "@/lib/escpos/command-table"
import { readToken } from "@/lib/escpos/decoder"
import { type Message, say } from "@/lib/message"

/** Thinner bars do not scan, and Epson's printers have none. */
const MODULE_DOTS = 2
const SYMBOL_MODULES = 11

/** The check and stop symbols. */
const END_MODULES = 24

/** `GS k` data, and its symbols counted from the start symbol. */
type Encoding = { data: string; symbols: number }

const IMPOSSIBLE: Encoding = { data: "", symbols: Infinity }

/** Whether a run of set C may hold these bytes, each of which is two digits. */
type PairRule = (pairs: string) => boolean

/** A printer obeys a real-time command even inside a barcode's data. */
const startsNoCommand: PairRule = (pairs) =>
  !/\x10[\x04-\x06\x14]|\x1b=/.test(pairs)

/** A printer ignores the start of one, if the next byte is out of range. */
const holdsNoCommand: PairRule = (pairs) => {
  const bytes = Buffer.from(`${pairs}\n`, "latin1")
  return Array.from(pairs.matchAll(/\x10/g)).every(({ index }) => {
    const token = readToken(bytes, index)
    return token.kind === "command"
      ? hasFlag(token, "outOfRange")
      : token.kind === "unknown"
  })
}

function inSetB(text: string): Encoding {
  return { data: `{B${text.replace(/\{/g, "{{")}`, symbols: 1 + text.length }
}

function inSetC(text: string, allows: PairRule): Encoding {
  if (!/^(\d\d)+$/.test(text)) return IMPOSSIBLE
  const pairs = String.fromCharCode(...text.match(/../g)!.map(Number))
  return allows(pairs)
    ? { data: `{C${pairs}`, symbols: 1 + pairs.length }
    : IMPOSSIBLE
}

function shortest(encodings: Encoding[]): Encoding {
  return encodings.reduce((best, one) =>
    one.symbols < best.symbols ? one : best,
  )
}

/** The shortest encoding of each start of the text, by its length. */
function encodePrefixes(text: string, allows: PairRule): Encoding[] {
  const nothing = { data: "", symbols: 0 }
  const endingInB: Encoding[] = [nothing]
  const endingInC: Encoding[] = [nothing]
  for (let end = 1; end <= text.length; end++) {
    const extend = (
      starts: Encoding[],
      encode: (run: string) => Encoding,
    ): Encoding =>
      shortest(
        starts.slice(0, end).map(({ data, symbols }, start) => {
          const run = encode(text.slice(start, end))
          return { data: data + run.data, symbols: symbols + run.symbols }
        }),
      )
    endingInB.push(extend(endingInC, inSetB))
    endingInC.push(extend(endingInB, (run) => inSetC(run, allows)))
  }
  return endingInB.map((inB, length) => shortest([inB, endingInC[length]]))
}

/** The data of a `GS k` that prints the content, or why the paper cannot take it. */
export function code128Data(
  content: string,
  widthDots: number,
): string | Message {
  const text = withLatinDigits(content.replace(/\p{Cf}/gu, ""))
    .replace(/\p{Zs}/gu, " ")
    .trim()
  const [character] = text.match(/[^ -~]|^$/u) ?? []
  if (character !== undefined) return say("error.code128")

  const mostSymbols = Math.floor(
    (widthDots / MODULE_DOTS - END_MODULES) / SYMBOL_MODULES,
  )
  const fits = ({ symbols }: Encoding): boolean => symbols <= mostSymbols
  // Not every printer has set C, so it is used only where set B is too wide.
  if (fits(inSetB(text))) return inSetB(text).data

  const prefixesBy = (allows: PairRule): Encoding[] =>
    encodePrefixes(text.slice(0, 2 * mostSymbols), allows)
  const wholeBy = (allows: PairRule): Encoding =>
    prefixesBy(allows)[text.length] ?? IMPOSSIBLE
  const found = [startsNoCommand, holdsNoCommand].map(wholeBy).find(fits)
  if (found) return found.data

  if (fits(wholeBy(() => true))) return say("error.code128Command")
  if (fits(inSetC(`0${text}`, () => true)))
    return say("error.code128Odd", { odd: text.length, even: text.length + 1 })
  const most = prefixesBy(holdsNoCommand).map(fits).lastIndexOf(true)
  return say("error.code128TooWide", { most, length: text.length })
}

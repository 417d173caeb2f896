import {
  BOLD,
  type Line,
  marked,
  STRUCK,
  textOf,
  UNDERLINED,
  withoutUnits,
} from "@/lib/layout/line"

// The marks of the chat apps: *bold*, _underlined_, ~struck out~, and ^large^
// around a whole line.

/** The indexes of an opening mark and of its closing one. */
export type MarkPair = [number, number]

export type InlineMark = "*" | "_" | "~"

const BEFORE_WORD = /(?:^|[\s*_~^([{"'“‘«¿¡:「（、。：]|\.\.|--|…)$/
const AFTER_WORD =
  /^(?:$|[\s*_~^)\]}"'”’»!?:;…」）、。：！？،؟।]|[.,](?![a-z\d])|\.\.|--)/i
const SPACE = /\s/

/** Without more than punctuation between them, marks are a face or a border. */
const WORDING = /[^\s!-/:-@[-`{-~]/

const LARGE = /^(\s*[*_~]*)\^([^\s^](?:.*[^\s^])?)\^[*_~]*\s*$/

function hugs(mark: string, inner: string | undefined): boolean {
  return inner !== undefined && inner !== mark && !SPACE.test(inner)
}

/** Marks count where they hug their text and stand at the edges of words. */
export function findPairs(line: string, mark: InlineMark): MarkPair[] {
  const pairs: MarkPair[] = []
  let open = -1
  for (let at = line.indexOf(mark); at >= 0; at = line.indexOf(mark, at + 1)) {
    const [before, after] = [line[at - 1], line[at + 1]]
    if (before === mark || after === mark) continue
    if (
      open >= 0 &&
      hugs(mark, before) &&
      AFTER_WORD.test(line.slice(at + 1, at + 3))
    ) {
      if (WORDING.test(line.slice(open, at))) pairs.push([open, at])
      open = -1
    } else if (
      hugs(mark, after) &&
      BEFORE_WORD.test(line.slice(Math.max(0, at - 2), at))
    ) {
      open = at
    }
  }
  return pairs
}

export function findLargePair(line: string): MarkPair[] {
  const [, before, inner] = LARGE.exec(line) ?? []
  return inner && WORDING.test(inner)
    ? [[before.length, before.length + inner.length + 1]]
    : []
}

const EMPHASES: [InlineMark, number][] = [
  ["*", BOLD],
  ["_", UNDERLINED],
  ["~", STRUCK],
]

export function mayHaveMarks(text: string): boolean {
  return ["*", "_", "~", "^"].some((mark) => text.includes(mark))
}

/** The line without its marks, and with the emphasis that they stood for. */
export function readMarks(typed: Line): { line: Line; isLarge: boolean } {
  const text = textOf(typed)
  const large = text.includes("^") ? findLargePair(text) : []
  const found = EMPHASES.flatMap(([mark, bit]) =>
    findPairs(text, mark).map((pair) => ({ pair, bit })),
  )
  const signs = new Set([...large, ...found.map(({ pair }) => pair)].flat())
  if (signs.size === 0) return { line: typed, isLarge: false }

  const line = marked(typed)
  const emphasis = [...line.emphasis]
  for (const { pair, bit } of found) {
    for (let at = pair[0]; at < pair[1]; at++) emphasis[at] |= bit
  }
  return {
    line: withoutUnits({ ...line, emphasis }, (at) => signs.has(at)),
    isLarge: large.length > 0,
  }
}

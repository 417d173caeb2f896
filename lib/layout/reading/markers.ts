import {
  BOLD,
  type Line,
  styled,
  STRUCK,
  textOf,
  UNDERLINED,
  withoutUnits,
} from "@/lib/layout/line"

// The markers of the chat apps: *bold*, _underlined_, ~struck out~, and ^large^
// around a whole line.

/** The indexes of an opening marker and of its closing one. */
export type MarkerPair = [number, number]

export type InlineMarker = "*" | "_" | "~"

const BEFORE_WORD = /(?:^|[\s*_~^([{"'“‘«¿¡:「（、。：]|\.\.|--|…)$/
const AFTER_WORD =
  /^(?:$|[\s*_~^)\]}"'”’»!?:;…」）、。：！？،؟।]|[.,](?![a-z\d])|\.\.|--)/i
const SPACE = /\s/

/** Without more than punctuation between them, markers are a face or a border. */
const WORDING = /[^\s!-/:-@[-`{-~]/

const LARGE = /^(\s*[*_~]*)\^([^\s^](?:.*[^\s^])?)\^[*_~]*\s*$/

function hugs(marker: string, inner: string | undefined): boolean {
  return inner !== undefined && inner !== marker && !SPACE.test(inner)
}

/** Markers count where they hug their text and stand at the edges of words. */
export function findPairs(line: string, marker: InlineMarker): MarkerPair[] {
  const pairs: MarkerPair[] = []
  let open = -1
  for (
    let at = line.indexOf(marker);
    at >= 0;
    at = line.indexOf(marker, at + 1)
  ) {
    const [before, after] = [line[at - 1], line[at + 1]]
    if (before === marker || after === marker) continue
    if (
      open >= 0 &&
      hugs(marker, before) &&
      AFTER_WORD.test(line.slice(at + 1, at + 3))
    ) {
      if (WORDING.test(line.slice(open, at))) pairs.push([open, at])
      open = -1
    } else if (
      hugs(marker, after) &&
      BEFORE_WORD.test(line.slice(Math.max(0, at - 2), at))
    ) {
      open = at
    }
  }
  return pairs
}

export function findLargePair(line: string): MarkerPair[] {
  const [, before, inner] = LARGE.exec(line) ?? []
  return inner && WORDING.test(inner)
    ? [[before.length, before.length + inner.length + 1]]
    : []
}

const EMPHASES: [InlineMarker, number][] = [
  ["*", BOLD],
  ["_", UNDERLINED],
  ["~", STRUCK],
]

/** The line without its markers, and with the emphasis that they stood for. */
export function readMarkers(typed: Line): { line: Line; isLarge: boolean } {
  const text = textOf(typed)
  if (!/[*_~^]/.test(text)) return { line: typed, isLarge: false }
  const large = findLargePair(text)
  const found = EMPHASES.flatMap(([marker, bit]) =>
    findPairs(text, marker).map((pair) => ({ pair, bit })),
  )
  const markers = new Set([...large, ...found.map(({ pair }) => pair)].flat())
  if (markers.size === 0) return { line: typed, isLarge: false }

  const line = styled(typed)
  const emphasis = [...line.emphasis]
  for (const { pair, bit } of found) {
    for (let at = pair[0]; at < pair[1]; at++) emphasis[at] |= bit
  }
  return {
    line: withoutUnits({ ...line, emphasis }, (at) => markers.has(at)),
    isLarge: large.length > 0,
  }
}

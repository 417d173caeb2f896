import { blocksOf } from "@/tests/support/slips"

export type Word = { text: string; start: number; end: number }

/** Each line's words from left to right, with their places in size S columns. */
export async function wordsOf(text: string, changes = {}) {
  const paperColumns = (changes.paperWidthDots ?? 384) / 12
  return (await blocksOf(text, changes)).flatMap((block) => {
    if (block.kind === "drawn") {
      const words: Word[] = block.line.runs.map(({ text, x, width }) => ({
        text,
        start: x / 12,
        end: (x + width) / 12,
      }))
      return { words, isDrawn: true }
    }
    const { size, align } = block.style
    const scale = size === "L" ? 2 : 1
    return block.lines.map((line) => {
      const spare = paperColumns - scale * line.length
      const left = spare * { left: 0, center: 0.5, right: 1 }[align]
      const words: Word[] = [...line.matchAll(/\S+/g)].map((found) => ({
        text: found[0],
        start: left + scale * found.index,
        end: left + scale * (found.index + found[0].length),
      }))
      return { words, isDrawn: false }
    })
  })
}

/** The paper as text, in which a gap is as many spaces as it is columns wide. */
export async function sketchOf(text: string, changes = {}) {
  return (await wordsOf(text, changes)).map(({ words }) =>
    words
      .map(
        ({ text, start }, at) =>
          " ".repeat(Math.round(start - (words[at - 1]?.end ?? 0) + 0.01)) +
          text,
      )
      .join(""),
  )
}

/** Where each word that `pattern` finds ends, in columns. */
export async function endsOf(pattern: RegExp, text: string, changes = {}) {
  return (await wordsOf(text, changes)).flatMap(({ words }) =>
    words
      .filter((word) => pattern.test(word.text))
      .map(({ end }) => Number(end.toFixed(2))),
  )
}

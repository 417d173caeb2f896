const LETTER = /\p{L}/u
const DIGIT = /\p{Nd}/u

/** The share of a column that may differ from the rest, as a `-` or `free` does. */
const STRAY_SHARE = 0.2

function isMost(cells: string[], test: (cell: string) => boolean): boolean {
  const strays = cells.filter((cell) => !test(cell)).length
  return cells.length > 0 && strays <= STRAY_SHARE * cells.length
}

function caseOf(cell: string): "upper" | "lower" | "mixed" {
  if (cell === cell.toUpperCase()) return "upper"
  return cell === cell.toLowerCase() ? "lower" : "mixed"
}

/** 1 if the first cell is unlike those below it, -1 if it is like them, or 0. */
function voteOf(first: string, below: string[]): number {
  const hasDigits = isMost(below, (cell) => DIGIT.test(cell))
  if (below.includes(first) || (hasDigits && DIGIT.test(first))) return -1

  // Codes share a length and a letter case, and one can lack a digit by chance.
  const sample = below[below.length >> 1]
  const isLikeSample = (cell: string): boolean =>
    cell.length === sample.length && caseOf(cell) === caseOf(sample)
  const areCodes =
    below.length > 2 &&
    LETTER.test(below.join("")) &&
    isMost(below, isLikeSample)
  if (areCodes && isLikeSample(first)) return -1
  const standsOut =
    areCodes && caseOf(first) === "mixed" && caseOf(sample) === "upper"
  return hasDigits || standsOut ? 1 : 0
}

/**
 * Whether the first row names the columns. In doubt it does not, since a row
 * taken for a heading would not be printed.
 */
export function startsWithHeading([first, ...rows]: string[][]): boolean {
  if (!first) return false
  let votes = 0
  for (const [column, name] of first.entries()) {
    if (name === "") continue
    if (name !== "#" && name !== "№" && !LETTER.test(name)) return false
    const below = rows.map((row) => row[column]).filter(Boolean)
    votes += voteOf(name, below)
  }
  return votes > 0
}

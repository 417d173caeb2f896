const LETTER = /\p{L}/u
const DIGIT = /\p{Nd}/u

/** The share of a column that may differ from the rest, as a `-` or `free` does. */
const STRAY_SHARE = 0.2

function isMost(cells: string[], test: (cell: string) => boolean): boolean {
  const strays = cells.filter((cell) => !test(cell)).length
  return cells.length > 0 && strays <= STRAY_SHARE * cells.length
}

/** Its length and letter case, which the codes of one batch share. */
function shapeOf(cell: string): string {
  const isUpper = cell === cell.toUpperCase()
  const isLower = cell === cell.toLowerCase()
  return `${cell.length} ${isUpper ? "upper" : isLower ? "lower" : "mixed"}`
}

/** 1 if the first cell is unlike those below it, -1 if it is like them, or 0. */
function voteOf(first: string, below: string[]): number {
  if (below.includes(first)) return -1
  const hasDigits = isMost(below, (cell) => DIGIT.test(cell))
  if (hasDigits && DIGIT.test(first)) return -1
  if (below.length > 2) {
    const shape = shapeOf(below[below.length >> 1])
    const isCode = isMost(below, (cell) => shapeOf(cell) === shape)
    // One code of a batch can lack a digit by chance.
    const isNumeric = isMost(below, (cell) => !LETTER.test(cell))
    if (isCode && !isNumeric) return shapeOf(first) === shape ? -1 : 1
  }
  return hasDigits ? 1 : 0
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

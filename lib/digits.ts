const DIGIT = /\p{Nd}/u
const OTHER_DIGITS = /(?!\d)\p{Nd}/gu

/** Unicode keeps each script's digits together, from 0 to 9. */
function valueOfDigit(digit: string): string {
  const code = digit.codePointAt(0)!
  let start = code
  while (DIGIT.test(String.fromCodePoint(start - 1))) start--
  return String((code - start) % 10)
}

/** Writes the digits of any script as 0 to 9. */
export function withLatinDigits(text: string): string {
  return text.replace(OTHER_DIGITS, valueOfDigit)
}

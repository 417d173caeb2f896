import type { FieldName } from "@/lib/slip/default-text-fields"

type Translate = (key: `defaultText.fieldLabel.${"no" | "amount"}`) => string

/** A space or a sign that leads up to a value, like the `#` of `Bill #`. */
const LEAD_IN = /[\s#:/(*_~^=№：-]$/
const NEEDS_SPACE = /[:.]$/

/**
 * What the Insert menu types for a field, given the text around the caret.
 * After a finished line, such as the shop's name, the field starts the next.
 */
export function fieldInsertion(
  field: FieldName,
  before: string,
  after: string,
  t: Translate,
): string {
  const token = `{${field}}`
  const line = before.slice(before.lastIndexOf("\n") + 1)
  const endsLine = after === "" || after.startsWith("\n")
  if (NEEDS_SPACE.test(line)) return ` ${token}`
  if (!endsLine || LEAD_IN.test(line)) return token
  if (field === "time" && line.endsWith("{date}")) return ` ${token}`
  if (field === "copies" && line.endsWith("{copy}")) return `/${token}`

  // Alone on a line, these two would be numbers with no meaning.
  const labelled =
    field === "no" || field === "amount"
      ? `${t(`defaultText.fieldLabel.${field}`)} ${token}`
      : token
  return line === "" ? labelled : `\n${labelled}`
}

import type { Message } from "@/lib/print/message"

export type Translate = (
  key: string,
  values: Record<string, string | number>,
) => string

/** Translates a message and the messages nested in its values. */
export function render({ key, values = {} }: Message, t: Translate): string {
  const plain: Record<string, string | number> = {}
  for (const [name, value] of Object.entries(values)) {
    plain[name] = typeof value === "object" ? render(value, t) : value
  }
  return t(key, plain)
}

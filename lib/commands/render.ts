import type { Message } from "@/lib/print/message"

/** i18next's `t`, whose own type takes only keys that are spelled out. */
export type Translate = (key: never, values: never) => unknown

/** Translates a message and the messages nested in its values. */
export function render({ key, values = {} }: Message, t: Translate): string {
  const plain: Record<string, string | number> = {}
  for (const [name, value] of Object.entries(values)) {
    plain[name] = typeof value === "object" ? render(value, t) : value
  }
  return String(t(key as never, plain as never))
}

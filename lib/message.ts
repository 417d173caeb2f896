/** Words to be translated. A value may itself be a message. */
export type Message = {
  key: string
  values?: Record<string, string | number | Message>
}

/** Call it with a literal name: a test looks each one up in the strings. */
export function say(name: string, values?: Message["values"]): Message {
  const key = `escpos.${name}`
  return values ? { key, values } : { key }
}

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

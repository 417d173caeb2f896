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

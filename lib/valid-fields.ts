import * as v from "valibot"

export const integer = v.pipe(v.number(), v.integer())

export const between = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(integer, v.minValue(least), v.maxValue(most))

/** Null for what is not JSON. */
export function parseJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? "null")
  } catch {
    return null
  }
}

/** Takes each field of `stored` that is sound, and the rest from `defaults`. */
export function withValidFields<T extends object>(
  schema: { entries: { [Key in keyof NoInfer<T>]?: v.GenericSchema } },
  stored: unknown,
  defaults: T,
): T {
  const value = { ...defaults }
  for (const key of Object.keys(schema.entries) as (keyof T)[]) {
    const field = v.safeParse(
      schema.entries[key]!,
      (stored as Partial<T> | null)?.[key],
    )
    if (field.success) value[key] = field.output as T[keyof T]
  }
  return value
}

/** Whether `kept` lacks a value that `stored` had under one of its own keys. */
export function lostAValue(stored: unknown, kept: unknown): boolean {
  if (stored === undefined) return false
  if (typeof kept !== "object" || kept === null) return stored !== kept
  if (typeof stored !== "object" || !stored || Array.isArray(stored))
    return true
  return Object.entries(kept).some(([key, value]) =>
    lostAValue((stored as Record<string, unknown>)[key], value),
  )
}

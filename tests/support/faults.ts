export type Fault =
  | "values.read"
  | "values.write"
  | "database.open"
  | "database.write"
  | "files.write"
  | "files.delete"
  | "files.memory"
  | "skia.surface"
  | "skia.readPixels"
  | "keepAwake"

/** A native call fails for as long as its name is in the set. */
export type Faults = Set<Fault>

/** An error as Expo's native modules raise it. */
export function codedError(code: string): Error {
  return Object.assign(new Error(code), { code })
}

export function failIf(faults: Faults, fault: Fault, code: string): void {
  if (faults.has(fault)) throw codedError(code)
}

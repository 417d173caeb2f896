import type en from "@/lib/locales/en.json"

/** Stored as it is, and worded by the `failure` strings of each locale. */
export type FailureCode = keyof typeof en.failure

export class Failure extends Error {
  readonly code: FailureCode

  constructor(code: FailureCode, cause?: unknown) {
    super(code, { cause })
    this.code = code
  }
}

export function codeOf(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : "unexpected"
}

/** Gives any error of `work` that has no code yet the code `code`. */
export async function failingAs<T>(
  code: FailureCode,
  work: () => Promise<T>,
): Promise<T> {
  try {
    return await work()
  } catch (error) {
    throw error instanceof Failure ? error : new Failure(code, error)
  }
}

import { existsSync } from "node:fs"
import path from "node:path"

const NAMES = ["chromium", "chromium-browser", "google-chrome"]

/** `CHROMIUM`, or the one on the PATH. Undefined leaves it to Playwright. */
export function findChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? "").split(path.delimiter)
  const candidates = folders.flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  )
  return process.env.CHROMIUM ?? candidates.find((file) => existsSync(file))
}

import { existsSync } from "node:fs"
import path from "node:path"

import { defineConfig } from "@playwright/test"

const PORT = 8765

/** `CHROMIUM`, or the one on the PATH, or else Playwright's own. */
function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? "").split(path.delimiter)
  const candidates = folders.flatMap((folder) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(folder, name)),
  )
  return process.env.CHROMIUM ?? candidates.find((file) => existsSync(file))
}

export default defineConfig({
  testDir: "tests/e2e",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 360, height: 640 },
    locale: "en-US",
    timezoneId: "Asia/Kolkata",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run -s expo -- serve dist/web --port ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
})

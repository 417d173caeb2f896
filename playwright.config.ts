import { defineConfig } from "@playwright/test"

import { findChromium } from "./scripts/browser/chromium"

const PORT = Number(process.env.E2E_PORT ?? 8765)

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

import { defineConfig } from '@playwright/test'
import { launchOptions, phone } from './e2e/support/browser'

const port = Number(process.env.E2E_PORT ?? 8090)

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...phone, launchOptions, baseURL: `http://127.0.0.1:${port}`, actionTimeout: 30_000 },
  webServer: { command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${port}`, port },
})

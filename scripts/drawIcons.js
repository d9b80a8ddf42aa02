import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'
import { launchOptions } from '../e2e/support/browser'
import { tones } from '../src/theme/tones'

// Android crops the adaptive icon and the splash icon to a circle, so their logo is smaller.
const PICTURES = [
  { name: 'icon', size: 1024, logoPercent: 68, ground: tones.primary() },
  { name: 'favicon', size: 48, logoPercent: 88, ground: tones.primary() },
  { name: 'adaptive-icon', size: 1024, logoPercent: 48 },
  { name: 'splash-icon', size: 768, logoPercent: 86 },
]

async function drawIcons() {
  const logo = readFileSync('assets/logo.svg', 'utf8')
  const browser = await chromium.launch(launchOptions)
  for (const { name, size, logoPercent, ground = 'transparent' } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(
      `<body style="margin: ${(100 - logoPercent) / 2}%; background: ${ground}">${logo}</body>`,
    )
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

drawIcons()

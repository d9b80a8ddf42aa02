import which from 'which'

function findChromium() {
  const path = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean)
  if (!path) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to its program file.')
  return path
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
}

export const phone = {
  viewport: { width: 360, height: 760 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
}

import { captureDownload, uploadFile } from './fileTransfer'

/** Taps `buttonName` and answers the file chooser with `content`. */
export async function chooseBackupFile(page, app, content, buttonName = 'Import backup') {
  const file = { name: 'backup.json', mimeType: 'application/json', content }
  await uploadFile(page, app, buttonName, file)
}

/** Ends on the Settings tab. */
export async function importBackup(page, app, content) {
  await app.openTab('Settings')
  await chooseBackupFile(page, app, content)
  // Only the test's timeout applies, because the duration depends on the size of `content`.
  await app.button('Replace data').click({ timeout: 0 })
  await app.text('Backup imported').waitFor({ timeout: 0 })
}

/** Taps `buttonName`. Resolves to the downloaded file's parsed JSON. */
export async function exportBackup(page, app, buttonName = 'Export backup') {
  const { text } = await captureDownload(page, app, buttonName)
  return JSON.parse(text)
}

/** Kills the app and restarts it on the recovery screen. */
export function restartWithCorruptRow(page) {
  return page.evaluate(async () => {
    const { device, restart } = await globalThis.preview
    await restart(device.keyValueStorage.damageLongestRow)
  })
}

export function setWritesFailing(page, isFailing) {
  return page.evaluate(async (shouldFail) => {
    const { faults } = (await globalThis.preview).device.keyValueStorage
    faults.write = shouldFail ? () => 'fail' : null
  }, isFailing)
}

/** Makes every component that formats a date throw. Resolves to a function that undoes this. */
export async function breakDateFormatting(page) {
  const originalDescriptor = await page.evaluateHandle(() => {
    const { prototype } = Intl.DateTimeFormat
    const descriptor = Object.getOwnPropertyDescriptor(prototype, 'format')
    Object.defineProperty(prototype, 'format', {
      get() {
        throw new Error('Simulated rendering error')
      },
    })
    return descriptor
  })
  return () =>
    originalDescriptor.evaluate((descriptor) => {
      Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', descriptor)
    })
}

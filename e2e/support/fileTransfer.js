import { readFile } from 'node:fs/promises'

/** Taps `buttonName` and answers the file chooser with one file. */
export async function uploadFile(page, app, buttonName, { name, mimeType, content }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(buttonName)])
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) })
}

/** Taps `buttonName` and returns the `fileName` and `text` of the file that it shares. */
export async function captureDownload(page, app, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap(buttonName)])
  const text = await readFile(await download.path(), 'utf8')
  return { fileName: download.suggestedFilename(), text }
}

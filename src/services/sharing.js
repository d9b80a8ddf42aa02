import { cacheFolder } from './folders'

const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
}

// Sixty characters of up to four bytes each fit a file name's 255 bytes.
const LONGEST_NAME = 60

function toFileName(title, extension) {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}]+/gu)
  return `${[...words.join('-')].slice(0, LONGEST_NAME).join('')}.${extension}`
}

/** Both functions resolve even when the user cancels, so never announce "saved" after them. */
export function createSharing(device) {
  async function share(title, extension, fill) {
    const file = new device.fileSystem.File(
      cacheFolder(device, 'exports'),
      toFileName(title, extension),
    )
    await fill(file)
    await device.sharing.shareAsync(file.uri, FILE_TYPES[extension])
  }

  return {
    shareText: (title, extension, text) => share(title, extension, (file) => file.write(text)),
    shareFile: (title, extension, source) =>
      share(title, extension, (file) => source.move(file, { overwrite: true })),
  }
}

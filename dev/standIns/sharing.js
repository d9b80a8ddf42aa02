import { readPrintJob } from './print'

export function createSharing({ host, fileSystem }) {
  return {
    async shareAsync(uri, { mimeType } = {}) {
      const file = new fileSystem.File(uri)
      const printJob = mimeType === 'application/pdf' && (await readPrintJob(file))
      if (printJob) host.receivePrintJob({ name: file.name, mimeType, ...printJob })
      else host.receiveFile({ name: file.name, mimeType, content: await file.bytes() })
    },
  }
}

export function createSharing({ host, fileSystem }) {
  return {
    async shareAsync(uri, { mimeType } = {}) {
      const file = new fileSystem.File(uri)
      host.receiveFile({ name: file.name, mimeType, content: await file.bytes() })
    },
  }
}

/** Like expo-document-picker: copies into the cache, may not know the size, and opens once at a time. */
export function createDocumentPicker({ host, fileSystem: { Directory, File, Paths } }) {
  let isOpen = false

  return {
    async getDocumentAsync({ type } = {}) {
      if (isOpen) throw new Error('Different document picking in progress')
      isOpen = true
      const chosen = await host.chooseFile(type).finally(() => (isOpen = false))
      if (!chosen) return { canceled: true, assets: null }

      const folder = new Directory(Paths.cache, 'DocumentPicker')
      folder.create({ idempotent: true })
      const copy = new File(folder, crypto.randomUUID())
      copy.write(chosen.content)
      return { canceled: false, assets: [{ uri: copy.uri, name: chosen.name, size: null }] }
    },
  }
}

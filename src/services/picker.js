import { deleteIfPresent } from './folders'

export function createPicker({ documentPicker, fileSystem }) {
  let isOpen = false

  return {
    /** Gives the file's name and its copy in the cache, or null when nothing was picked. */
    async pickFile(type) {
      // The system picker throws when a double tap opens it twice.
      if (isOpen) return null
      isOpen = true
      try {
        const { assets } = await documentPicker.getDocumentAsync({ type })
        return assets ? { name: assets[0].name, file: new fileSystem.File(assets[0].uri) } : null
      } catch (error) {
        // A copy that fails, as on a full disk, leaves its first part behind.
        deleteIfPresent(new fileSystem.Directory(fileSystem.Paths.cache, 'DocumentPicker'))
        throw error
      } finally {
        isOpen = false
      }
    },
  }
}

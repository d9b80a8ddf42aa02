/** Tests queue `{ name, content }` in `filesToChoose`, and find what was shared in `receivedFiles`. */
export function createMemoryHost() {
  const filesToChoose = []
  const receivedFiles = []

  return {
    filesToChoose,
    receivedFiles,
    chooseFile: async () => filesToChoose.shift(),
    receiveFile: (file) => receivedFiles.push(file),
    receivePrintJob: (printJob) => receivedFiles.push(printJob),
    openShelf() {
      const values = new Map()
      return {
        get: async (key) => values.get(key),
        set: async (key, value) => void values.set(key, value),
        delete: async (key) => void values.delete(key),
        keys: async () => [...values.keys()],
      }
    },
  }
}

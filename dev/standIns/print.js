const PRINT_JOB_HEADER = '%PRINT-JOB\n'
const US_LETTER_SIZE = { width: 612, height: 792 }

/** Like expo-print, except that the output file holds the print options as JSON, not a PDF. */
export function createPrint({ fileSystem: { Directory, File, Paths } }) {
  return {
    async printToFileAsync(options) {
      const outputDirectory = new Directory(Paths.cache, 'Print')
      outputDirectory.create({ idempotent: true })
      const file = new File(outputDirectory, `${crypto.randomUUID()}.pdf`)
      file.write(PRINT_JOB_HEADER + JSON.stringify({ ...US_LETTER_SIZE, ...options }))
      return { uri: file.uri }
    },
  }
}

/** Returns the options that `file` was printed with, or null if `createPrint` did not write it. */
export async function readPrintJob(file) {
  const text = await file.text()
  return text.startsWith(PRINT_JOB_HEADER) ? JSON.parse(text.slice(PRINT_JOB_HEADER.length)) : null
}

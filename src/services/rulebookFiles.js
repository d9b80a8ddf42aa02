import { LARGEST_PDF_BYTES, LARGEST_PDF_MEGABYTES, Refusal } from '../season'
import { openByteSource } from './fileHandles'
import { cacheFolder, deleteIfPresent, privateFolder } from './folders'

const DIRECTORY_NAME = 'rulebooks'
const HEADER_BYTES = 1024

function hasPdfHeader(file) {
  const source = openByteSource(file)
  try {
    return String.fromCharCode(...source.readBytes(0, HEADER_BYTES)).includes('%PDF')
  } finally {
    source.close()
  }
}

/** A PDF is validated in a staging directory and only then moved to `<id>.pdf`, where it stays. */
export function createRulebookFiles(device, { picker, bookReader }) {
  const { Directory, File, Paths } = device.fileSystem
  let isStagingCleared = false

  async function getStoredFile(id) {
    return new File(await privateFolder(device, DIRECTORY_NAME), `${id}.pdf`)
  }

  function createStagingFile() {
    const directory = cacheFolder(device, 'staging')
    // Before its first use, the directory can only hold what an interrupted run left.
    if (!isStagingCleared) directory.list().forEach(deleteIfPresent)
    isStagingCleared = true
    return new File(directory, `${device.newId()}.pdf`)
  }

  // The error for a full disk differs by platform, so the free space decides.
  function mapDiskError(error) {
    const isDiskFull = !(error instanceof Refusal) && Paths.availableDiskSpace < LARGEST_PDF_BYTES
    return isDiskFull ? new Refusal('noSpaceForPdf') : error
  }

  async function deleteOnFailure(file, operation) {
    try {
      return await operation()
    } catch (error) {
      // Mapped first, because deleting `file` frees space.
      const mappedError = mapDiskError(error)
      deleteIfPresent(file)
      throw mappedError
    }
  }

  /** Calls `writeFile(file)` with a new staging file, and returns the file if it is a valid PDF. */
  async function stagePdf(writeFile) {
    const file = createStagingFile()
    await deleteOnFailure(file, async () => {
      await writeFile(file)
      if (file.size > LARGEST_PDF_BYTES) {
        throw new Refusal('pdfTooLarge', { limit: LARGEST_PDF_MEGABYTES })
      }
      if (!hasPdfHeader(file)) throw new Refusal('notAPdf')
      await bookReader.validatePdf(file)
    })
    return file
  }

  return {
    stagePdf,
    discardStagedPdf: deleteIfPresent,

    /** Returns `{ name, file }` with `file` staged, or null. `onPicked(name)` precedes validation. */
    async pickPdf(onPicked) {
      const picked = await picker.pickFile('application/pdf').catch((error) => {
        throw mapDiskError(error)
      })
      if (!picked) return null
      onPicked?.(picked.name)
      const file = await deleteOnFailure(picked.file, () =>
        stagePdf((stagingFile) => picked.file.move(stagingFile)),
      )
      return { name: picked.name, file }
    },

    /** Makes the staged `file` the PDF of the rulebook `id`, and starts indexing it. */
    async storePdf(file, id) {
      const sizeBytes = file.size
      await deleteOnFailure(file, async () => {
        await bookReader.deleteIndex(id)
        await file.move(await getStoredFile(id), { overwrite: true })
      })
      bookReader.prepareIndex(id)
      return { id, sizeBytes }
    },

    async deletePdf(id) {
      await bookReader.deleteIndex(id)
      deleteIfPresent(await getStoredFile(id))
    },

    /** Returns `{ id, sizeBytes }` of each stored PDF, whether or not a rulebook refers to it. */
    listStoredPdfs() {
      const directory = new Directory(Paths.document, DIRECTORY_NAME)
      return (directory.exists ? directory.list() : [])
        .filter(({ name }) => name.endsWith('.pdf'))
        .map(({ name, size }) => ({ id: name.replace('.pdf', ''), sizeBytes: size }))
    },
  }
}

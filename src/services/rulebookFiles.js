import { Refusal } from '../season'
import { LARGEST_PDF_BYTES, LARGEST_PDF_MEGABYTES } from '../season/rulebookSchema'
import { cacheFolder, deleteIfPresent, privateFolder } from './folders'

const FOLDER = 'rulebooks'
const HEADER_BYTES = 1024

function hasPdfHeader(file) {
  const handle = file.open()
  try {
    return String.fromCharCode(...handle.readBytes(HEADER_BYTES)).includes('%PDF')
  } finally {
    handle.close()
  }
}

/** A PDF is checked in a staging folder and only then moved to `<id>.pdf`, where it stays. */
export function createRulebookFiles(device, { picker, bookReader }) {
  const { Directory, File, Paths } = device.fileSystem
  let isSwept = false

  const storedFile = async (id) => new File(await privateFolder(device, FOLDER), `${id}.pdf`)

  function newStagingFile() {
    const folder = cacheFolder(device, 'staging')
    // Before its first use, the folder can only hold what an interrupted run left.
    if (!isSwept) folder.list().forEach(deleteIfPresent)
    isSwept = true
    return new File(folder, `${device.newId()}.pdf`)
  }

  // Each platform words a full disk differently, so the free space decides.
  function withCause(error) {
    const isFull = !error.problem && Paths.availableDiskSpace < LARGEST_PDF_BYTES
    return isFull ? new Refusal('noSpaceForPdf') : error
  }

  async function discardingOnFailure(file, work) {
    try {
      await work()
    } catch (error) {
      const failure = withCause(error)
      deleteIfPresent(file)
      throw failure
    }
  }

  /** Lets `fill(file)` write a staging file, and gives that file once it has proved to be a PDF. */
  async function stage(fill) {
    const file = newStagingFile()
    await discardingOnFailure(file, async () => {
      await fill(file)
      if (file.size > LARGEST_PDF_BYTES) {
        throw new Refusal('pdfTooLarge', { limit: LARGEST_PDF_MEGABYTES })
      }
      if (!hasPdfHeader(file)) throw new Refusal('notAPdf')
      await bookReader.check(file)
    })
    return file
  }

  return {
    stage,
    discard: deleteIfPresent,

    /** Gives `{ name, file }` with the file staged, or null. Checking starts with `onPicked`. */
    async pick(onPicked) {
      const picked = await picker.pickFile('application/pdf').catch((error) => {
        throw withCause(error)
      })
      if (!picked) return null
      onPicked?.(picked.name)
      const moveInto = (file) => discardingOnFailure(picked.file, () => picked.file.move(file))
      return { name: picked.name, file: await stage(moveInto) }
    },

    /** Makes a staged file the PDF of the rulebook `id`. */
    async store(file, id) {
      const sizeBytes = file.size
      await discardingOnFailure(file, async () => {
        await bookReader.forget(id)
        await file.move(await storedFile(id), { overwrite: true })
      })
      bookReader.prepare(id)
      return { id, sizeBytes }
    },

    async remove(id) {
      await bookReader.forget(id)
      deleteIfPresent(await storedFile(id))
    },

    /** `{ id, sizeBytes }` of each PDF on the disk, whether or not a rulebook refers to it. */
    listStored() {
      const folder = new Directory(Paths.document, FOLDER)
      return (folder.exists ? folder.list() : [])
        .filter(({ name }) => name.endsWith('.pdf'))
        .map(({ name, size }) => ({ id: name.replace('.pdf', ''), sizeBytes: size }))
    },
  }
}

import { localDateOf } from '../../time'
import { privateFolder } from '../folders'
import { writeBackupFile } from './backupFiles'

export const SAFETY_COPY_FOLDER = 'safety-copies'
const TEMPORARY_NAME = 'unfinished.part'
const DAILY_COPIES = 3

// The name says all that a list shows, so that no copy is read before it is chosen.
const NAME = /^(daily|replaced)-(\d+)-(\d+)-(\d+)\.json$/
const nameOf = ({ kind, time, matches, rulebooks }) =>
  `${kind}-${time}-${matches}-${rulebooks}.json`

const dayOf = (time) => localDateOf(new Date(time))

/** Gives `{ uri, kind, time, matches, rulebooks }` for each copy, newest first. */
export function listSafetyCopies({ fileSystem: { Directory, Paths } }) {
  const folder = new Directory(Paths.document, SAFETY_COPY_FOLDER)
  return (folder.exists ? folder.list() : [])
    .filter(({ name }) => NAME.test(name))
    .map(({ name, uri }) => {
      const [, kind, ...numbers] = NAME.exec(name)
      const [time, matches, rulebooks] = numbers.map(Number)
      return { uri, kind, time, matches, rulebooks }
    })
    .sort((a, b) => b.time - a.time)
}

export function createSafetyCopies(device) {
  const { File } = device.fileSystem
  const list = () => listSafetyCopies(device)
  const listKind = (kind) => list().filter((copy) => copy.kind === kind)
  const othersOfItsKind = ({ kind, uri }) => listKind(kind).filter((copy) => copy.uri !== uri)
  const remove = (copies) => copies.forEach(({ uri }) => new File(uri).delete())
  const fileNamed = async (name) => new File(await privateFolder(device, SAFETY_COPY_FOLDER), name)

  async function moveIntoPlace(file, copy) {
    await file.move(await fileNamed(nameOf(copy)), { overwrite: true })
    return list().find((listed) => nameOf(listed) === nameOf(copy))
  }

  /** Gives the new copy, or nothing when the tables hold nothing to keep. */
  async function write(kind, tables, pace) {
    const [matches, rulebooks] = [tables.matches.length, tables.rulebooks.length]
    if (!matches && !rulebooks) return undefined
    const moment = device.now()
    const file = await fileNamed(TEMPORARY_NAME)
    await writeBackupFile(file, tables, moment, pace)
    return moveIntoPlace(file, { kind, time: moment.getTime(), matches, rulebooks })
  }

  return {
    list,

    hasTodays: () => listKind('daily').some(({ time }) => dayOf(time) === dayOf(device.now())),

    /** Takes the place of an earlier copy of the same day. */
    async keepDaily(tables, pace) {
      const copy = await write('daily', tables, pace)
      if (!copy) return
      remove(othersOfItsKind(copy).filter(({ time }) => dayOf(time) === dayOf(copy.time)))
      remove(othersOfItsKind(copy).slice(DAILY_COPIES - 1))
    },

    /**
     * Keeps the tables that are about to be replaced. When they could not be read, the newest copy
     * stands in for them, so that the daily ones do not push it out.
     */
    async keepReplaced(tables) {
      if (tables) return write('replaced', tables)
      const [newest] = list()
      if (newest?.kind !== 'daily') return undefined
      return moveIntoPlace(new File(newest.uri), { ...newest, kind: 'replaced' })
    },

    dropReplacedBefore: (copy) => remove(othersOfItsKind(copy)),
  }
}

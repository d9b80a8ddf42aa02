import { DateTime } from 'luxon'
import { BACKUP_APP_NAME } from '../../formats'
import { Refusal } from '../../season'
import { cacheFolder, deleteIfPresent } from '../folders'
import { readBackupFile, writeBackupFile } from './backupFiles'
import { createSafetyCopies } from './safetyCopies'

const LIMIT_MB = 50
const isTooLarge = (file) => file.size > LIMIT_MB * 1024 * 1024

export function createBackups(device, { picker, sharing }) {
  const { File } = device.fileSystem
  let lastTurn = Promise.resolve()

  return {
    safetyCopies: createSafetyCopies(device),

    /** Runs one task at a time, so that no copy is half written while the data is replaced. */
    inTurn(task) {
      const turn = lastTurn.then(task)
      lastTurn = turn.catch(() => {})
      return turn
    },

    /** Shares even a file that is too large to import, and then throws to say so. */
    async shareBackup(tables, exportedAt, sliceOptions) {
      // The name is unique because two exports can overlap.
      const file = new File(cacheFolder(device, 'exports'), `${device.newId()}.part`)
      await writeBackupFile(file, tables, exportedAt, sliceOptions)
      // Ends the progress display before the share sheet opens.
      sliceOptions?.onProgress?.(null)
      const exceedsImportLimit = isTooLarge(file)
      const localTime = DateTime.fromJSDate(exportedAt).toISO().slice(0, 19)
      const timestamp = localTime.replace('T', ' ').replaceAll(':', '')
      await sharing.shareFile(`${BACKUP_APP_NAME} ${timestamp}`, 'json', file)
      if (exceedsImportLimit) throw new Refusal('backupOutgrewImport', { limit: LIMIT_MB })
    },

    /** Gives `{ uri, name }`, or null when nothing was picked. */
    async pick() {
      // Android often types a .json file as octet-stream.
      const picked = await picker.pickFile('*/*')
      return picked && { uri: picked.file.uri, name: picked.name }
    },

    /** Reads and checks a safety copy, or what `pick` gave. */
    async read({ uri, kind: isSafetyCopy }, pace) {
      const file = new File(uri)
      if (isSafetyCopy) return readBackupFile(file, device.newId, pace)
      try {
        if (isTooLarge(file)) throw new Refusal('backupTooLarge', { limit: LIMIT_MB })
        const backup = await readBackupFile(file, device.newId, pace)
        // The id means another calendar on another phone.
        backup.tables.settings.defaultCalendarId = null
        return backup
      } finally {
        deleteIfPresent(file)
      }
    },
  }
}

import { TABLE_NAMES } from './tables'
import { DATA_VERSION } from './versions'

export const BACKUP_APP_NAME = 'RangeClear'
const ROWS_PER_CHUNK = 250

/**
 * Passes a backup's text, with one row per line, to `writeChunk` in small chunks.
 * Yields the progress, from 0 to 1.
 */
export function* writeBackup(tables, exportedAt, writeChunk) {
  const header = { app: BACKUP_APP_NAME, version: DATA_VERSION, exportedAt }
  const unclosedHeader = JSON.stringify(header).slice(0, -1)
  writeChunk(`${unclosedHeader},\n"settings":${JSON.stringify(tables.settings)}`)

  const totalRowCount = TABLE_NAMES.reduce((sum, name) => sum + tables[name].length, 0)
  let writtenRowCount = 0
  for (const name of TABLE_NAMES) {
    const rows = tables[name]
    writeChunk(`,\n"${name}":[`)
    for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
      const lines = rows.slice(start, start + ROWS_PER_CHUNK).map((row) => JSON.stringify(row))
      writeChunk(`${start ? ',' : ''}\n${lines.join(',\n')}`)
      writtenRowCount += lines.length
      yield writtenRowCount / totalRowCount
    }
    writeChunk('\n]')
  }
  writeChunk('}\n')
}

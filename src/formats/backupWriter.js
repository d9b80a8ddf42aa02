import { TABLE_NAMES } from './tables'
import { DATA_VERSION } from './versions'

export const BACKUP_APP_NAME = 'RangeClear'
const ROWS_PER_PIECE = 250

/** A backup's text, with one row per line, in pieces that are each quick to make. */
export function* writeBackup(tables, exportedAt) {
  const heading = { app: BACKUP_APP_NAME, version: DATA_VERSION, exportedAt }
  yield `${JSON.stringify(heading).slice(0, -1)},\n"settings":${JSON.stringify(tables.settings)}`

  for (const name of TABLE_NAMES) {
    const rows = tables[name]
    yield `,\n"${name}":[`
    for (let start = 0; start < rows.length; start += ROWS_PER_PIECE) {
      const lines = rows.slice(start, start + ROWS_PER_PIECE).map((row) => JSON.stringify(row))
      yield `${start ? ',' : ''}\n${lines.join(',\n')}`
    }
    yield '\n]'
  }
  yield '}\n'
}

export { readBackup } from './backupReader'
export { BACKUP_APP_NAME, writeBackup } from './backupWriter'
export { serializeCsv } from './reports/csv'
export { buildExpenseClaimReport, buildYearFinancesSheet } from './reports/finances'
export { renderReportHtml } from './reports/html'
export {
  buildWorkRecordReport,
  buildWorkRecordSheet,
  formatMatchDetails,
} from './reports/workRecord'
export { parseCatalogue } from './sources/catalogue'
export { parseMatchList } from './sources/matchList'
export { generalTablesOf, groupByMatch, matchTablesOf, perTable, stateOf, tablesOf } from './tables'
export { DATA_VERSION, migrateTables, withDefaults } from './versions'

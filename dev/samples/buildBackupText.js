import { writeBackup } from '../../src/formats/backupWriter'

export function buildBackupText(tables, exportedAt = '2027-05-03T10:00:00.000Z') {
  const chunks = []
  const steps = writeBackup(tables, exportedAt, (chunk) => chunks.push(chunk))
  // Runs the generator to its end.
  Array.from(steps)
  return chunks.join('')
}

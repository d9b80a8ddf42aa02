import { readFileSync } from 'node:fs'
import { createJournaledDevice } from './storageApp'

// These files are what version 1 wrote on users' devices. Never regenerate or edit them.
const readFixture = (fileName) =>
  readFileSync(`${__dirname}/../fixtures/version1/${fileName}`, 'utf8')

export const version1BackupText = readFixture('backup.json')

export async function createVersion1Device() {
  const device = await createJournaledDevice()
  const rows = Object.entries(JSON.parse(readFixture('stored-rows.json')))
  await device.keyValueStorage.multiSet(rows)
  return device
}

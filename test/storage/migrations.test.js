import { MIGRATIONS } from '../../src/formats/migrations'
import { createJournaledDevice, startApp } from '../support/storageApp'
import { createVersion1Device, version1BackupText } from '../support/version1Fixtures'

// Simulates an app of data version 2.
jest.mock('../../src/formats/migrations', () => ({ MIGRATIONS: [jest.fn()] }))

const [migrateToVersion2] = MIGRATIONS
const EXPECTED_NAMES = ['Nordlicht Open v2', 'Silvester-Cup v2', 'Vereinsabend v2']

const listMatchNames = (app) => app.getTables().matches.map(({ name }) => name)

beforeEach(() => {
  migrateToVersion2.mockImplementation((tables) => ({
    ...tables,
    matches: tables.matches.map((match) => ({ ...match, name: `${match.name} v2` })),
  }))
})

test('an older stored state is migrated on load', async () => {
  const app = await startApp(await createVersion1Device())
  expect(listMatchNames(app)).toEqual(EXPECTED_NAMES)
})

test('an older backup is migrated on import', async () => {
  const app = await startApp(await createJournaledDevice())
  await app.importBackup(version1BackupText)
  expect(listMatchNames(app)).toEqual(EXPECTED_NAMES)
})

test('an export carries the new version', async () => {
  const app = await startApp(await createVersion1Device())
  expect(JSON.parse(await app.exportBackup()).version).toBe(2)
})

test('a migration applies exactly once when the app is killed at any write', async () => {
  const device = await createVersion1Device()
  const initialLength = device.journal.length
  await startApp(device)

  for (let length = initialLength; length <= device.journal.length; length++) {
    const app = await startApp(await createJournaledDevice(device.journal.slice(0, length)))
    expect(listMatchNames(app)).toEqual(EXPECTED_NAMES)
  }
})

test('a migration that throws leaves the stored state untouched', async () => {
  migrateToVersion2.mockImplementation(() => {
    throw new TypeError('Simulated migration failure')
  })
  const device = await createVersion1Device()
  const initialLength = device.journal.length
  const app = await startApp(device)
  expect(app.getStatus().loadError).toEqual({ code: 'storageUnreadable' })
  expect(device.journal).toHaveLength(initialLength)
})

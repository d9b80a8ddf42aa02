import { buildTables } from '../../dev/samples/buildTables'
import { matchDeleted } from '../../src/redux'
import { loadTablesAfterRestart, startApp, startAppWithTables } from '../support/storageApp'
import { createVersion1Device, version1BackupText } from '../support/version1Fixtures'

const { settings, matches, matchDays, teamMembers, notes, financeEntries, rulebooks } =
  JSON.parse(version1BackupText)
const expectedRows = { matches, matchDays, teamMembers, notes, financeEntries, rulebooks }

test('the version 1 stored state loads with every field', async () => {
  const app = await startApp(await createVersion1Device())
  expect(app.getTables()).toMatchObject({ ...expectedRows, settings })
})

test('the version 1 backup imports with every field but the default calendar', async () => {
  const app = await startAppWithTables(buildTables())
  await app.importBackup(version1BackupText)
  expect(app.getTables()).toMatchObject({
    ...expectedRows,
    settings: { ...settings, defaultCalendarId: null },
  })
})

test('a match from the version 1 stored state is deleted from the shard that holds it', async () => {
  const app = await startApp(await createVersion1Device())
  app.dispatch(matchDeleted(matches[0].id))
  await app.saveState()
  expect(await loadTablesAfterRestart(app)).toMatchObject({ matches: matches.slice(1) })
})

test('stored rows get defaults for optional fields that were added later', async () => {
  const expectedTables = buildTables({ matches: [{}] })
  const storedTables = structuredClone(expectedTables)
  delete storedTables.matches[0].abroad
  delete storedTables.settings.standingTargets

  const app = await startAppWithTables(storedTables)
  expect(app.getTables()).toEqual(expectedTables)
})

import { buildBackupText } from '../../dev/samples/buildBackupText'
import { buildTables, sampleId } from '../../dev/samples/buildTables'
import { buildLargeSeason } from '../../dev/samples/largeSeason'
import { matchDeleted, saveMatches, saveNote, settingsChanged } from '../../src/redux'
import { deleteAllData, keepDailyCopy } from '../../src/redux/dataThunks'
import {
  createJournaledDevice,
  createRulebookFile,
  startApp,
  startAppWithTables,
} from '../support/storageApp'

const { rulebooks } = buildTables({ rulebooks: [{}] })
const season = { ...buildLargeSeason(12), rulebooks }
const [firstMatch, secondMatch] = season.matches
const importedSeason = buildTables({
  matches: Array.from({ length: 9 }, (_, index) => ({
    name: `Cup ${index}`,
    log: [{ text: 'x' }],
  })),
  settings: { officerName: 'Kim' },
})

const OPERATIONS = {
  'first run': (app) => app.dispatch(settingsChanged({ welcomeSeen: true })),
  edit(app) {
    app.dispatch(
      saveMatches([{ id: firstMatch.id, name: 'Renamed', endDate: firstMatch.startDate }]),
    )
    app.dispatch(saveNote(secondMatch.id, { text: 'Popper 2' }))
    app.dispatch(settingsChanged({ theme: 'dark' }))
  },
  delete: (app) => app.dispatch(matchDeleted(firstMatch.id)),
  import: (app) => app.importBackup(buildBackupText(importedSeason)),
  'Delete all data': (app) => app.dispatch(deleteAllData()),
}

// Keeps automatic retries from running, so that each test controls every write.
beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function buildInitialJournal(operationName) {
  if (operationName === 'first run') return []
  const app = await startAppWithTables(season)
  createRulebookFile(app.device, rulebooks[0].fileUri)
  await app.dispatch(keepDailyCopy())
  return app.device.journal
}

async function runOperation(operationName, initialJournal, getWriteFault) {
  const device = { ...(await createJournaledDevice(initialJournal)), newId: () => sampleId(1) }
  device.keyValueStorage.faults.write = getWriteFault
  const app = await startApp(device)
  await OPERATIONS[operationName](app)
  await app.saveState()
  return app
}

/** Resolves to what the next start finds on a device with these writes. */
async function loadOutcome(journal) {
  const app = await startApp(await createJournaledDevice(journal))
  return {
    loadError: app.getStatus().loadError,
    tables: app.getTables(),
    hasPdf: app.listFiles().some((uri) => uri.endsWith('.pdf')),
    hasSafetyCopy: app.listSafetyCopies().length > 0,
  }
}

/** The write at `failingIndex` gets `firstFault`, and every later write fails. */
function createWriteFault(failingIndex, firstFault) {
  let nextIndex = 0
  return () => {
    const index = nextIndex++
    if (index < failingIndex) return undefined
    return index === failingIndex ? firstFault : 'fail'
  }
}

/** Runs the operation without faults, to learn its writes and its two allowed outcomes. */
async function recordBaseline(operationName) {
  const initialJournal = await buildInitialJournal(operationName)
  const onRowWrite = jest.fn()
  const app = await runOperation(operationName, initialJournal, onRowWrite)
  const { journal } = app.device
  const writeCount = journal.length - initialJournal.length
  return {
    initialJournal,
    finalTables: app.getTables(),
    rowWriteCount: onRowWrite.mock.calls.length,
    killedJournals: Array.from({ length: writeCount }, (_, index) =>
      journal.slice(0, initialJournal.length + index),
    ),
    oldOutcome: await loadOutcome(initialJournal),
    newOutcome: await loadOutcome(journal),
  }
}

describe.each(Object.keys(OPERATIONS))('%s', (operationName) => {
  test('is stored when no write fails', async () => {
    const { finalTables, oldOutcome, newOutcome } = await recordBaseline(operationName)
    expect(newOutcome.tables).toEqual(finalTables)
    expect(newOutcome.tables).not.toEqual(oldOutcome.tables)
  })

  test('leaves the whole old or the whole new data when killed at any write', async () => {
    const { killedJournals, oldOutcome, newOutcome } = await recordBaseline(operationName)
    for (const journal of killedJournals) {
      expect([oldOutcome, newOutcome]).toContainEqual(await loadOutcome(journal))
    }
  })

  describe.each(['fail', 'landThenFail'])('with the fault "%s" at any write', (fault) => {
    test('leaves the whole new data, or the whole old data and reports it as unsaved', async () => {
      const { initialJournal, rowWriteCount, oldOutcome, newOutcome } =
        await recordBaseline(operationName)
      for (let index = 0; index < rowWriteCount; index++) {
        const app = await runOperation(
          operationName,
          initialJournal,
          createWriteFault(index, fault),
        )
        const allowedOutcomes = app.getStatus().unsaved ? [oldOutcome, newOutcome] : [newOutcome]
        expect(allowedOutcomes).toContainEqual(await loadOutcome(app.device.journal))
      }
    })

    test('is completed by a retry', async () => {
      const { initialJournal, rowWriteCount, newOutcome } = await recordBaseline(operationName)
      for (let index = 0; index < rowWriteCount; index++) {
        const app = await runOperation(
          operationName,
          initialJournal,
          createWriteFault(index, fault),
        )
        app.setWriteFault(null)
        expect(await app.saveState()).toBe(true)
        expect(await loadOutcome(app.device.journal)).toEqual(newOutcome)
      }
    })
  })
})

test('every safety copy is complete when an import is killed at any write', async () => {
  const { killedJournals } = await recordBaseline('import')
  for (const journal of killedJournals) {
    const app = await startApp(await createJournaledDevice(journal))
    for (const copy of app.listSafetyCopies()) {
      const { tables } = await app.services.backups.read(copy)
      expect(tables).toEqual(season)
    }
  }
  expect.hasAssertions()
})

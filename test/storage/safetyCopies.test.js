import { buildBackupText } from '../../dev/samples/buildBackupText'
import { buildTables } from '../../dev/samples/buildTables'
import { matchDeleted } from '../../src/redux'
import { keepDailyCopy } from '../../src/redux/dataThunks'
import { loadTablesAfterRestart, startAppWithTables } from '../support/storageApp'

const season = buildTables({
  matches: [{ name: 'Heide-Cup' }, { name: 'Nordlicht Open' }],
  rulebooks: [{}],
  settings: { defaultCalendarId: '7' },
})
const oneMatchBackup = buildBackupText(buildTables({ matches: [{ name: 'Imported' }] }))

let app
beforeEach(async () => {
  app = await startAppWithTables(season, 'ios')
})
afterEach(() => jest.useRealTimers())

function setClock(dayOfMonth, hour = 9) {
  app.device.clock.time = new Date(2027, 4, dayOfMonth, hour)
}

async function writeDailyCopies(daysOfMonth) {
  for (const day of daysOfMonth) {
    setClock(day)
    await app.dispatch(keepDailyCopy())
  }
}

function listCopyDays(kind) {
  const copies = app.listSafetyCopies().filter((copy) => copy.kind === kind)
  return copies.map(({ time }) => new Date(time).getDate())
}

describe('daily copies', () => {
  test('are listed with their time and counts', async () => {
    await writeDailyCopies([4])
    expect(app.listSafetyCopies()).toMatchObject([
      { kind: 'daily', time: Date.parse('2027-05-04T07:00Z'), matches: 2, rulebooks: 1 },
    ])
  })

  test('are kept for the last three days of use', async () => {
    await writeDailyCopies([4, 5, 6, 9, 9])
    expect(listCopyDays('daily')).toEqual([9, 6, 5])
  })

  test("replace only today's copy on a refresh", async () => {
    await writeDailyCopies([4, 5])
    app.dispatch(matchDeleted(season.matches[0].id))
    setClock(5, 18)
    await app.dispatch(keepDailyCopy({ refresh: true }))
    expect(app.listSafetyCopies()).toMatchObject([{ matches: 1 }, { matches: 2 }])
  })

  test('are still made after the clock was set back', async () => {
    await writeDailyCopies([20, 21, 22, 4])
    expect(listCopyDays('daily')).toEqual([22, 21, 4])
  })

  test('are not made from an empty state', async () => {
    await app.importBackup(buildBackupText(buildTables()))
    await writeDailyCopies([4])
    expect(listCopyDays('daily')).toEqual([])
  })

  test('leave the files as they were on a full disk', async () => {
    await writeDailyCopies([4, 5, 6])
    const expectedFiles = app.listFiles()
    app.device.fileSystem.disk.full = true
    await writeDailyCopies([7])
    expect(app.listFiles()).toEqual(expectedFiles)
  })

  test('are excluded from iCloud', async () => {
    await writeDailyCopies([4])
    expect(app.device.blobUtil.excludedPaths).toContain('/app/documents/safety-copies/')
  })
})

describe('the copy from before an import', () => {
  test('undoes the import, including the default calendar', async () => {
    await app.importBackup(oneMatchBackup)
    await app.restoreSource(app.listSafetyCopies()[0])
    expect(await loadTablesAfterRestart(app)).toEqual(season)
  })

  test('outlasts the daily rotation', async () => {
    await app.importBackup(oneMatchBackup)
    await writeDailyCopies([4, 5, 6, 7])
    expect(listCopyDays('replaced')).toEqual([3])
  })

  test('is replaced at the next import', async () => {
    await app.importBackup(oneMatchBackup)
    setClock(9)
    await app.importBackup(oneMatchBackup)
    expect(listCopyDays('replaced')).toEqual([9])
  })

  test('is not replaced by a copy of an empty state', async () => {
    await app.importBackup(buildBackupText(buildTables()))
    setClock(9)
    await app.importBackup(oneMatchBackup)
    expect(listCopyDays('replaced')).toEqual([3])
  })

  test('is kept while the data restored from it is unsaved', async () => {
    await app.importBackup(oneMatchBackup)
    const [copy] = app.listSafetyCopies()
    jest.useFakeTimers()
    app.setWriteFault(() => 'fail')
    await app.restoreSource(copy)
    expect(app.listSafetyCopies()).toContainEqual(copy)
  })

  test('stops the import when it cannot be written', async () => {
    const source = await app.pickFile(oneMatchBackup)
    app.device.fileSystem.disk.full = true
    await expect(app.restoreSource(source)).rejects.toThrow('safetyCopyFailed')
    expect(app.getTables()).toEqual(season)
  })
})

import { buildTables } from '../../dev/samples/buildTables'
import { buildLargeSeason } from '../../dev/samples/largeSeason'
import { updateMatch } from '../../src/redux'
import {
  createJournaledDevice,
  HEAD_KEY,
  startApp,
  startAppWithTables,
} from '../support/storageApp'

const countBytes = (texts) => Buffer.byteLength(texts.join(''))

async function readStoredValues({ device }) {
  const rows = await device.keyValueStorage.readAllRows()
  return rows.map(([, value]) => value)
}

/** One match of over 2 MB. `name` shifts the offsets at which its shard is split. */
function buildOversizedMatch(character, name = 'Cup') {
  const log = Array.from({ length: 200 }, () => ({ text: `x${character.repeat(3999)}` }))
  return buildTables({ matches: [{ name, log }] })
}

test('an edit of any of 300 matches writes less than a twentieth of the data', async () => {
  const season = buildLargeSeason(300)
  const app = await startAppWithTables(season)
  const maxBytes = countBytes(await readStoredValues(app)) / 20

  for (const { id } of season.matches) {
    const journalOffset = app.device.journal.length
    app.dispatch(updateMatch(id, { name: 'Renamed' }))
    await app.saveState()
    const writtenValues = app.device.journal.slice(journalOffset).map(({ value }) => value)
    expect(countBytes(writtenValues)).toBeLessThan(maxBytes)
  }
})

test('an edit leaves no row with the old value', async () => {
  const tables = buildTables({ matches: [{ name: 'Heide-Cup' }] })
  const app = await startAppWithTables(tables)
  app.dispatch(updateMatch(tables.matches[0].id, { name: 'Renamed' }))
  await app.saveState()
  expect((await readStoredValues(app)).join()).not.toContain('Heide-Cup')
})

describe('a match of over 2 MB', () => {
  test("loads despite Android's row limit", async () => {
    const tables = buildOversizedMatch('€')
    const app = await startAppWithTables(tables)
    expect(app.getTables()).toEqual(tables)
  })

  test('is split into rows of at most 600 KB', async () => {
    const values = await readStoredValues(await startAppWithTables(buildOversizedMatch('€')))
    const rowSizes = values.map((value) => Buffer.byteLength(value))
    expect(Math.max(...rowSizes)).toBeLessThanOrEqual(600_000)
  })

  test.each(['Cup', 'Cups'])('named %s is not split inside a surrogate pair', async (name) => {
    const values = await readStoredValues(await startAppWithTables(buildOversizedMatch('🎯', name)))
    expect(values.every((value) => value.isWellFormed())).toBe(true)
  })

  test('has no row that starts with a byte order mark', async () => {
    const values = await readStoredValues(await startAppWithTables(buildOversizedMatch('\ufeff')))
    expect(values.some((value) => value.startsWith('\ufeff'))).toBe(false)
  })
})

test('even the first head rows are long enough for iOS to replace them atomically', async () => {
  const { device } = await startApp(await createJournaledDevice())
  const headWrites = device.journal.filter(({ key }) => key === HEAD_KEY)
  expect(headWrites.map(({ value }) => value.length)).toEqual([1025, 1025])
})

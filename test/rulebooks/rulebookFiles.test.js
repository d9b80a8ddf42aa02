import { buildTables, sampleId } from '../../dev/samples/buildTables'
import { createStandInDevice } from '../../dev/standIns'
import { startHeadlessApp, storeTables } from '../../dev/storeTables'
import { selectMatches, selectRulebook, selectRulebooks } from '../../src/redux'
import { exportBackup } from '../../src/redux/dataThunks'
import { starToggled } from '../../src/redux/RulebooksSlice'
import { addRulebook, attachRulebookFile, deleteRulebook } from '../../src/redux/rulebookThunks'
import { readPdfFixture } from '../support/books'

const BOOK_ID = sampleId(1)
const DETAILS = { title: 'Club rules', discipline: 'Handgun' }
const MAX_BYTES = 100 * 1024 * 1024
const VALID_PDF = readPdfFixture('with-links')

/** Starts the app without screens, on a new device that holds `tables`. */
async function startApp(tables = buildTables()) {
  const device = await createStandInDevice()
  await storeTables(device, tables)
  const { store, services } = await startHeadlessApp(device)

  async function pickPdf(content) {
    device.host.filesToChoose.push({ name: 'rules.pdf', content })
    return (await services.rulebookFiles.pickPdf()).file
  }
  return { device, disk: device.fileSystem.disk, store, services, pickPdf }
}

function buildLinkedTables(rulebookFields) {
  return buildTables({
    rulebooks: [{ id: BOOK_ID, ...rulebookFields }],
    matches: [{ rulebookId: BOOK_ID }],
  })
}

function prependSpaces(bytes, count) {
  const paddedBytes = new Uint8Array(count + bytes.length).fill(0x20)
  paddedBytes.set(bytes, count)
  return paddedBytes
}

describe('a refused file leaves nothing on disk', () => {
  test.each([
    ['one byte over 100 MB', () => new Uint8Array(MAX_BYTES + 1), 'pdfTooLarge'],
    ['empty', () => '', 'notAPdf'],
    ['a web page', () => '<html>Sign in</html>', 'notAPdf'],
    ['header after byte 1,024', () => prependSpaces(VALID_PDF, 1024), 'notAPdf'],
    ['damaged', () => readPdfFixture('header-only'), 'pdfDamaged'],
  ])('%s', async (_, buildContent, expectedCode) => {
    const { disk, pickPdf } = await startApp()

    await expect(pickPdf(buildContent())).rejects.toThrow(expectedCode)
    expect(disk.files()).toEqual([])
  })

  test('full disk while the picker copies it', async () => {
    const { disk, pickPdf } = await startApp()
    disk.full = true

    await expect(pickPdf(VALID_PDF)).rejects.toThrow('noSpaceForPdf')
    expect(disk.files()).toEqual([])
  })

  test('full disk while it is written to staging', async () => {
    const { disk, services } = await startApp()
    disk.full = true
    const staging = services.rulebookFiles.stagePdf((file) => file.write(VALID_PDF))

    await expect(staging).rejects.toThrow('noSpaceForPdf')
    expect(disk.files()).toEqual([])
  })

  test('details that fail the schema', async () => {
    const { disk, store, pickPdf } = await startApp()
    const adding = store.dispatch(addRulebook(await pickPdf(VALID_PDF), { title: ' ' }))

    await expect(adding).rejects.toThrow('invalid')
    expect(disk.files()).toEqual([])
  })
})

test('a header late in the first 1,024 bytes is accepted', async () => {
  const { pickPdf } = await startApp()

  expect((await pickPdf(prependSpaces(VALID_PDF, 1000))).exists).toBe(true)
})

test('an added rulebook refers to its stored PDF by a relative name', async () => {
  const { store, services, pickPdf } = await startApp()
  const id = await store.dispatch(addRulebook(await pickPdf(VALID_PDF), DETAILS))
  const expectedPdf = { id, sizeBytes: VALID_PDF.length }

  expect(services.rulebookFiles.listStoredPdfs()).toEqual([expectedPdf])
  expect(selectRulebooks(store.getState())).toMatchObject([
    { ...DETAILS, ...expectedPdf, source: 'User', fileUri: `${id}.pdf` },
  ])
})

test('the first staging after a restart deletes old staged files and no stored PDF', async () => {
  const { device, services, pickPdf } = await startApp()
  await services.rulebookFiles.storePdf(await pickPdf(VALID_PDF), BOOK_ID)
  const abandonedFile = await pickPdf(VALID_PDF)

  const { rulebookFiles } = (await startHeadlessApp(device)).services
  await rulebookFiles.stagePdf((file) => file.write(VALID_PDF))

  expect(abandonedFile.exists).toBe(false)
  expect(rulebookFiles.listStoredPdfs()).toMatchObject([{ id: BOOK_ID }])
})

test('attaching a file changes nothing but sizeBytes', async () => {
  const tables = buildLinkedTables({ lastPage: 7, starredRules: ['10.5.1'] })
  const { store, pickPdf } = await startApp(tables)
  await store.dispatch(attachRulebookFile(BOOK_ID, await pickPdf(VALID_PDF)))

  expect(selectMatches(store.getState())).toEqual(tables.matches)
  expect(selectRulebook(store.getState(), BOOK_ID)).toEqual({
    ...tables.rulebooks[0],
    sizeBytes: VALID_PDF.length,
  })
})

describe('deleting a rulebook', () => {
  test('removes its PDF and its index', async () => {
    const { disk, store, services, pickPdf } = await startApp()
    const id = await store.dispatch(addRulebook(await pickPdf(VALID_PDF), DETAILS))
    await services.bookReader.prepareIndex(id)
    expect(disk.files().length).toBeGreaterThan(1)

    await store.dispatch(deleteRulebook(id))
    expect(disk.files()).toEqual([])
  })

  test('clears rulebookId on its matches', async () => {
    const { store } = await startApp(buildLinkedTables())
    await store.dispatch(deleteRulebook(BOOK_ID))

    expect(selectMatches(store.getState())).toMatchObject([{ rulebookId: null }])
  })
})

test('a backup holds the rules that are starred when it is exported', async () => {
  const { device, store, services } = await startApp(buildLinkedTables({ starredRules: ['8.3.1'] }))
  store.dispatch(starToggled({ id: BOOK_ID, ruleKey: '10.5.1' }))
  store.dispatch(starToggled({ id: BOOK_ID, ruleKey: '8.3.1' }))
  await store.dispatch(exportBackup())

  device.host.filesToChoose.push(device.host.receivedFiles[0])
  const { tables } = await services.backups.read(await services.backups.pick())
  expect(tables.rulebooks).toMatchObject([{ starredRules: ['10.5.1'] }])
})

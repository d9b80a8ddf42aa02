import { readFileSync } from 'node:fs'
import { buildBackupText } from '../dev/samples/buildBackupText'
import { buildTables } from '../dev/samples/buildTables'
import { addRulebook } from '../src/redux/rulebookThunks'
import { startAppWithTables } from './support/storageApp'

test('every entry of the iOS documents directory is excluded from iCloud', async () => {
  const tables = buildTables({ matches: [{}] })
  const app = await startAppWithTables(tables, 'ios')
  const pdfBytes = new Uint8Array(readFileSync(`${__dirname}/fixtures/pdfs/german-spellings.pdf`))
  const pdfFile = await app.services.rulebookFiles.stagePdf((file) => file.write(pdfBytes))
  await app.dispatch(addRulebook(pdfFile, { title: 'Rules', discipline: 'Handgun' }))
  await app.importBackup(buildBackupText(tables))

  const { fileSystem, blobUtil } = app.device
  const paths = fileSystem.Paths.document.list().map(({ uri }) => new URL(uri).pathname)
  expect(paths).toEqual(
    expect.arrayContaining(['/app/documents/rulebooks/', '/app/documents/safety-copies/']),
  )
  expect(paths.filter((path) => !blobUtil.excludedPaths.has(path))).toEqual([])
})

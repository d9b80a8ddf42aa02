import { nat, noBias, sample, tuple } from 'fast-check'
import { randomUUID } from 'node:crypto'
import { SAMPLE_BOOKS } from '../dev/samples/books'
import { buildBackupText } from '../dev/samples/buildBackupText'
import { buildSampleSeason } from '../dev/samples/sampleSeason'
import { readBackup } from '../src/formats/backupReader'
import { runInSlices } from '../src/services/runInSlices'
import { localDateOf } from '../src/time'
import { exportBackup } from './support/backups'
import { waitForDomIdle } from './support/domIdle'
import { test } from './support/online'
import { findRandomControl, operateControl } from './support/randomControl'
import { driveBooks } from './support/rulebooks'
import { expect } from './support/test'

const SEED = Number(process.env.WALK_SEED ?? 1)
const STEP_COUNT = 500
const STEPS_PER_RESTART = 25
const TAB_NAMES = [
  /Dashboard|Übersicht/,
  'Matches',
  /Rulebooks|Regelwerke/,
  /Settings|Einstellungen/,
]
const INPUT_TEXTS = [
  '',
  '2',
  '2,5',
  '32.50',
  '1.234',
  '-1',
  '3.5.2027',
  '30.02.2027',
  '2.1.1',
  'CHF',
  'range',
  'Süd',
  '=1+1; <b>"Süd"</b>',
  '{{count}} $t(common.save) .*(',
  'Landesmeisterschaft '.repeat(6),
]

const pickItem = (items, randomInteger) => items[randomInteger % items.length]

// Chromium itself logs the catalogue's sample download that breaks off on purpose.
test.use({ expectedErrors: /ERR_CONTENT_LENGTH_MISMATCH/ })

test(`${STEP_COUNT} random inputs leave a valid state`, async ({ app, page, server, baseURL }) => {
  test.setTimeout(900_000)
  const tables = buildSampleSeason(localDateOf(new Date()))
  Object.assign(tables.settings, server.settings)
  const pdfBytes = await SAMPLE_BOOKS[0].build()
  await app.startWith(tables)
  await app.openTab('Rulebooks')
  await driveBooks(page, app).addPdf('Sample rules', pdfBytes)

  // The walk can change a source URL, so requests to any other origin are answered here.
  const testOrigins = [baseURL, new URL(server.settings.matchSourceUrl).origin]
  await page.route(
    (url) => !testOrigins.includes(url.origin),
    (route) => route.fulfill({ json: [] }),
  )
  page.on('filechooser', async (fileChooser) => {
    const acceptsPdf = (await fileChooser.element().getAttribute('accept')).includes('pdf')
    const buffer = Buffer.from(acceptsPdf ? pdfBytes : buildBackupText(tables))
    await fileChooser.setFiles({
      name: 'Picked file',
      mimeType: 'application/octet-stream',
      buffer,
    })
  })

  const steps = sample(noBias(tuple(nat(), nat())), { seed: SEED, numRuns: STEP_COUNT })
  const controlNames = new Set()
  for (const [stepIndex, [controlChoice, textChoice]] of steps.entries()) {
    // Without restarts, the walk would spend most of its steps in the long forms.
    if (stepIndex % STEPS_PER_RESTART === 0) {
      await app.restart()
      await app.openTab(pickItem(TAB_NAMES, stepIndex / STEPS_PER_RESTART))
    }
    await waitForDomIdle(page)
    const control = await findRandomControl(page, controlChoice)
    controlNames.add(control.name)
    await test.step(control.name, () =>
      operateControl(page, control, pickItem(INPUT_TEXTS, textChoice)),
    )
  }
  expect(controlNames.size).toBeGreaterThan(50)

  await app.restart()
  await app.openTab(TAB_NAMES.at(-1))
  const backup = await exportBackup(page, app, /Export backup|Sicherung exportieren/)
  const { tables: validatedTables } = await runInSlices(
    readBackup(JSON.stringify(backup), randomUUID),
  )
  expect(validatedTables.matches).toEqual(backup.matches)
})

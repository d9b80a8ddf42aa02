import { SAMPLE_BOOKS } from '../../dev/samples/books'
import { buildTables } from '../../dev/samples/buildTables'
import { chooseBackupFile, exportBackup, restartWithCorruptRow } from './backups'
import { exportMatch } from './calendar'
import { captureDownload } from './fileTransfer'
import { loadCatalogue } from './online'
import { driveBooks } from './rulebooks'
import { openStanding } from './season'

const [{ title: BOOK_TITLE }] = SAMPLE_BOOKS

const MATCHES = [
  { name: 'Frühjahrspokal', startDate: '2027-04-10', status: 'Completed' },
  {
    name: 'Heide-Cup',
    location: 'Celle',
    startDate: '2027-05-15',
    status: 'Active',
    roles: ['RO', 'Shooter'],
    team: [{ name: 'Erika Mustermann' }],
    log: [{ text: 'Popper 2 recalibrated' }],
    finances: [{ amount: 32.5 }],
  },
]

/** Installs Playwright's clock on 15 May 2027, and starts the app before its welcome slides. */
export async function startTour(page, settings) {
  await page.clock.install({ time: '2027-05-15T06:00:00Z' })
  await page.goto('/')
  await page.evaluate(
    async (tables) => (await globalThis.preview).loadTables(tables),
    buildTables({ matches: MATCHES, settings: { ...settings, welcomeSeen: false } }),
  )
}

/**
 * Uses every screen. Run the steps in order after `startTour` with a stand-in server's settings.
 * Each `open` resolves once its content is visible. A `name` starts with the screen's name.
 */
export const SCREEN_TOUR = [
  {
    name: 'Welcome',
    open: (app) => app.button('Skip').waitFor(),
  },
  {
    name: 'Dashboard',
    async open(app) {
      await app.tap('Skip')
      await app.figure('Points in 2027: 2').waitFor()
    },
  },
  {
    name: 'Standing',
    async open(app) {
      await openStanding(app)
      await app.button('Edit targets').waitFor()
    },
  },
  {
    name: 'WorkRecord',
    async open(app, page) {
      await app.tap('Back')
      await app.tap('Work record')
      await captureDownload(page, app, 'Share as CSV')
    },
  },
  {
    name: 'Matches',
    async open(app) {
      await app.tap('Back')
      await app.openTab('Matches')
      await app.checkbox('Active 1').waitFor()
    },
  },
  {
    name: 'MatchDetail',
    async open(app) {
      await app.matchRow('Heide-Cup').click()
      await exportMatch(app, /Shooting/)
      await app.dialog().waitFor({ state: 'hidden' })
    },
  },
  {
    name: 'MatchForm',
    async open(app) {
      await app.tap('Back')
      await app.tap('Add match')
      await app.fill({ Name: 'Nordlicht Open', 'Start date': '11.6.2027' })
    },
  },
  {
    name: 'Matches by month',
    async open(app) {
      await app.tap('Save')
      await app.heading('Your role per day').waitFor()
      await app.tap('Back')
      await app.tap('Month view')
      await app.button('Next month').waitFor()
    },
  },
  {
    name: 'OnlineImport',
    async open(app) {
      await app.tap('Fetch online')
      await app.button('Fetch').waitFor()
    },
  },
  {
    name: 'OnlineImport after Fetch',
    async open(app) {
      await app.tap('Fetch')
      await app.checkbox('Maibaum-Pokal').click()
    },
  },
  {
    name: 'Catalogue',
    async open(app) {
      await app.tap('Import')
      await loadCatalogue(app)
      await app.checkbox(BOOK_TITLE).click()
    },
  },
  {
    name: 'Rulebooks after Download',
    async open(app, page) {
      await app.tap('Download')
      await driveBooks(page, app).getRow(BOOK_TITLE).waitFor()
    },
  },
  {
    name: 'Viewer',
    async open(app, page) {
      const books = driveBooks(page, app)
      await books.getRow(BOOK_TITLE).click()
      await books.submitSearch('chronograph')
      await books.card.waitFor()
    },
  },
  {
    name: 'SearchAll',
    async open(app, page) {
      await app.tap('Back')
      await app.tap('Search all rulebooks')
      await page.getByRole('searchbox').fill('chronograph')
      await app
        .button(/chronograph/i)
        .first()
        .waitFor()
    },
  },
  {
    name: 'Settings',
    async open(app) {
      await app.tap('Back')
      await app.openTab('Settings')
      await app.button('Export backup').waitFor()
    },
  },
  {
    name: 'BackupPreview',
    async open(app, page) {
      const backup = await exportBackup(page, app)
      await chooseBackupFile(page, app, JSON.stringify(backup))
      await app.button('Replace data').waitFor()
    },
  },
  {
    name: 'About',
    async open(app) {
      await app.tap('Replace data')
      await app.tap('About RangeClear')
      await app.heading('Your privacy').waitFor()
    },
  },
  {
    name: 'Recovery',
    async open(app, page) {
      await restartWithCorruptRow(page)
      await app.text('Part of the stored data is damaged').waitFor()
    },
  },
]

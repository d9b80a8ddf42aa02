/** The steps that many tests share, taken through the screens by role and name. */
export function driveApp(page) {
  const byRole =
    (role) =>
    (name, scope = page) =>
      scope.getByRole(role, { name, exact: true })

  const app = {
    button: byRole('button'),
    field: byRole('textbox'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    heading: byRole('heading'),
    figure: byRole('group'),
    dialog: () => page.getByRole('dialog').last(),
    text: (text) => page.getByText(text).filter({ visible: true }),
    matchRow: (name) => page.getByRole('button', { name: `${name},` }),
    tap: (name) => app.button(name).click(),
    tapInDialog: (name) => app.button(name, app.dialog()).click(),
    openTab: (name) => byRole('tab')(name).click(),

    async startFresh() {
      await page.goto('/')
      await app.tap(/Skip|Überspringen/)
    },

    async startWith(tables) {
      await page.goto('/')
      await page.evaluate(async (text) => {
        const { loadTables } = await globalThis.preview
        await loadTables(JSON.parse(text))
      }, JSON.stringify(tables))
      await page.getByRole('tablist').waitFor()
    },

    /** Reloads the page once the last write has landed. */
    async restart() {
      await page.evaluate(async () => (await globalThis.preview).device.keyValueStorage.whenIdle())
      await page.reload()
    },

    async fill(values) {
      for (const [name, value] of Object.entries(values)) await app.field(name).fill(value)
    },

    async openMatch(name) {
      await app.openTab('Matches')
      await app.matchRow(name).first().click()
    },
  }
  return app
}

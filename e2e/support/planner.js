/** Ends on the new match's detail screen. */
export async function enterMatch(app, { name, type, start, end, status, points, location }) {
  await app.openTab('Matches')
  await app.tap('Add match')
  for (const choice of [type, status].filter(Boolean)) await app.radio(choice).click()
  const typed = {
    Name: name,
    Location: location,
    'Start date': start,
    'End date': end,
    'RO points': points,
  }
  await app.fill(Object.fromEntries(Object.entries(typed).filter(([, text]) => text)))
  await app.tap('Save')
  await app.heading('Your role per day').waitFor()
}

export async function addFinanceEntry(app, kind, typed) {
  await app.tap('Add entry')
  await app.radio(kind).click()
  await app.fill(typed)
  await app.tapInDialog('Save')
}

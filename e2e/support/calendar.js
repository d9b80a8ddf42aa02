import { buildTables } from '../../dev/samples/buildTables'

export const EXPECTED_EVENTS = [
  '2027-05-03 RO: Heide-Cup (Shooting)',
  '2027-05-04 RO: Heide-Cup (Shooting)',
]

/** Calls `methodName` of the calendar stand-in's `controls` in the page. */
export function callCalendarControl(page, methodName, ...args) {
  return page.evaluate(
    async (call) => {
      const { device } = await globalThis.preview
      return device.calendar.controls[call.methodName](...call.args)
    },
    { methodName, args },
  )
}

export const listEventSummaries = (page) => callCalendarControl(page, 'listEventSummaries')

/** Starts the app and opens "Heide-Cup", which has two RO days and one None day. */
export async function openMatchToExport(app, settings) {
  const matches = [{ name: 'Heide-Cup', location: 'Celle', roles: ['RO', 'RO', 'None'] }]
  await app.startWith(buildTables({ matches, settings }))
  await app.openMatch('Heide-Cup')
}

export async function exportMatch(app, calendarName) {
  await app.tap('Export to calendar')
  await app.radio(calendarName).click()
  await app.tapInDialog('Export')
}

import { exportBackup, replaceData } from '../../src/redux/dataThunks'
import {
  createCalendarFixture,
  DEFAULT_MATCH_EVENTS,
  DENTIST_EVENT,
  describeOnEachPlatform,
} from '../support/calendarFixture'

async function exportBackupFile({ dispatch, device }) {
  await dispatch(exportBackup())
  return device.host.receivedFiles.at(-1)
}

async function importBackupFile({ dispatch, device, services: { backups } }, file) {
  device.host.filesToChoose.push(file)
  const { tables } = await backups.read(await backups.pick())
  await dispatch(replaceData(tables))
}

describeOnEachPlatform((platform) => {
  let fixture

  beforeEach(async () => {
    fixture = await createCalendarFixture(platform)
  })

  test('export, backup, import, export leaves two events for two RO days', async () => {
    await fixture.exportMatches()
    await importBackupFile(fixture, await exportBackupFile(fixture))
    await fixture.exportMatches()
    expect(fixture.listEventSummaries()).toEqual(DEFAULT_MATCH_EVENTS)
  })

  test('a backup made before the first export causes no duplicates', async () => {
    const file = await exportBackupFile(fixture)
    await fixture.exportMatches({ calendarId: fixture.clubId })
    await importBackupFile(fixture, file)
    await fixture.exportMatches()
    expect(fixture.listEventSummaries()).toEqual(DEFAULT_MATCH_EVENTS)
  })

  test('a backup from the other platform can be exported', async () => {
    const oldDevice = await createCalendarFixture(platform === 'ios' ? 'android' : 'ios')
    await oldDevice.exportMatches()
    await importBackupFile(fixture, await exportBackupFile(oldDevice))
    await fixture.exportMatches()
    expect(fixture.listEventSummaries()).toEqual(DEFAULT_MATCH_EVENTS)
  })
})

test('on a new Android device, "Dentist" with an imported event id is not modified', async () => {
  const oldDevice = await createCalendarFixture('android')
  await oldDevice.exportMatches()
  const newDevice = await createCalendarFixture('android', [])
  await newDevice.controls.addEvent(newDevice.personalId, DENTIST_EVENT)
  const [dentistEvent] = newDevice.listEvents()
  await importBackupFile(newDevice, await exportBackupFile(oldDevice))
  const { matchIds } = oldDevice
  expect(newDevice.getMatch(matchIds[0]).calendarEventIds).toContain(dentistEvent.id)

  await newDevice.exportMatches({ matchIds })
  expect(newDevice.listEvents()).toMatchObject([
    dentistEvent,
    { title: 'RO: Cup' },
    { title: 'RO: Cup' },
  ])
})

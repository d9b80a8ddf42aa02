import { useSyncExternalStore } from 'react'
import { Glyph, SectionTitle, SettingsRow, SwitchRow } from '../../src/components'
import { joinPresent } from '../../src/text'

// On a device these changes are made in another app, after which this app becomes active again.
const simulateAppResume = () => document.dispatchEvent(new Event('visibilitychange'))

export const CalendarSwitches = ({ controls }) => {
  const calendar = controls.device.calendar.controls
  const { permission, writeFailure } = useSyncExternalStore(calendar.subscribe, calendar.getState)
  const events = calendar.listEvents()

  return (
    <>
      <SectionTitle title="Calendar" />
      <SwitchRow
        icon="calendar-lock-outline"
        title="Grant calendar permission"
        description={permission === 'undetermined' && 'The app has not asked yet.'}
        checked={permission !== 'denied'}
        onChange={(checked) =>
          calendar.setPermission(checked ? 'granted' : 'denied').then(simulateAppResume)
        }
      />
      <SwitchRow
        icon="calendar-alert"
        title="Fail halfway"
        description="The second write from now fails."
        checked={Boolean(writeFailure)}
        onChange={(checked) => calendar.setWriteFailure(checked ? { successCount: 1 } : null)}
      />
      <SectionTitle title={`Calendar events: ${events.length}`} />
      {events.map(({ id, title, dates, calendarTitle, location }) => (
        <SettingsRow
          key={id}
          aria-label={`Delete event ${title} on ${dates.join()}`}
          title={title}
          description={joinPresent([...dates, calendarTitle, location])}
          trailing={<Glyph name="trash-can-outline" />}
          onPress={() => calendar.deleteEvent(id).then(simulateAppResume)}
        />
      ))}
    </>
  )
}

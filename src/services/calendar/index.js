import { Refusal } from '../../season'
import { createEventStore } from './events'
import { calendarPlatforms } from './platforms'

const normalizeCalendar = ({ id, title, source, color, isVisible, isSynced }) => ({
  id,
  title: title || source.name,
  account: source.name,
  color,
  // Android neither displays nor searches a calendar that is hidden or not synced.
  isHidden: isVisible === false || isSynced === false,
})

export function createCalendar(device) {
  const nativeCalendar = device.calendar
  const platform = calendarPlatforms[device.platform]
  let queueTail = Promise.resolve()

  async function ensurePermission(canPrompt) {
    if ((await nativeCalendar.getCalendarPermissionsAsync()).granted) return
    if (canPrompt && (await nativeCalendar.requestCalendarPermissionsAsync()).granted) return
    throw new Refusal('calendarDenied')
  }

  return {
    ...createEventStore(nativeCalendar, platform),
    canMoveEvents: platform.canMoveEvents,

    /** The system's permission prompt appears only if `canPrompt` is true. */
    async listWritableCalendars({ canPrompt }) {
      await ensurePermission(canPrompt)
      // Without an entity type, iOS also requires the Reminders permission.
      const calendars = await nativeCalendar.getCalendarsAsync(nativeCalendar.EntityTypes.EVENT)
      return calendars
        .filter(({ allowsModifications }) => allowsModifications)
        .sort((a, b) => Number(b.isPrimary === true) - Number(a.isPrimary === true))
        .map(normalizeCalendar)
    },

    /**
     * Runs `task` after all earlier tasks. Concurrent exports would each create the same event,
     * and the Android module shares one SimpleDateFormat between its threads.
     */
    enqueueTask(task) {
      const result = queueTail.then(task)
      queueTail = result.catch(() => {})
      return result
    },
  }
}

import { shallowEqual } from 'react-redux'
import {
  buildSearchRanges,
  compareSnapshot,
  planCalendarExport,
  planCalendarRemoval,
  Refusal,
} from '../season'
import { selectMatchDays } from './MatchDaysSlice'
import { selectMatch } from './MatchesSlice'
import { updateMatch } from './matchThunks'

const NARROW_MARGIN_DAYS = 2
const WIDE_MARGIN_DAYS = 92

/** Runs `task(writableCalendars)` exclusively. A native error becomes a Refusal of `errorCode`. */
async function runCalendarTask(calendar, { canPrompt, errorCode }, task) {
  try {
    return await calendar.enqueueTask(async () =>
      task(await calendar.listWritableCalendars({ canPrompt })),
    )
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(errorCode)
  }
}

/** Resolves to `{ match, days, events }` for each of the `matchIds` that still exists. */
const loadSnapshots =
  (matchIds, calendars, marginDays) =>
  async (_, getState, { calendar }) => {
    const state = getState()
    const matches = matchIds.map((id) => selectMatch(state, id)).filter(Boolean)
    const events = await calendar.findMarkedEvents({
      calendarIds: calendars.map(({ id }) => id),
      ranges: buildSearchRanges(matches, marginDays),
      eventIds: matches.flatMap((match) => match.calendarEventIds),
    })
    return matches.map((match) => ({
      match,
      days: selectMatchDays(state, match.id),
      events: events.filter(({ marker }) => marker.matchId === match.id),
    }))
  }

/**
 * The wide search also finds events that no stored hint refers to, such as those exported after
 * the imported backup was made. On Android, one foreign event with a malformed recurrence rule
 * fails a whole search, and must not block the export of every match within three months of it.
 */
const loadSnapshotsForWrite = (matchIds, calendars) => (dispatch) =>
  dispatch(loadSnapshots(matchIds, calendars, WIDE_MARGIN_DAYS)).catch(() =>
    dispatch(loadSnapshots(matchIds, calendars, NARROW_MARGIN_DAYS)),
  )

const storeEventHints = (matchId, eventIds, dates) => (dispatch, getState) => {
  const match = selectMatch(getState(), matchId)
  if (!match) return
  const calendarEventIds = [...eventIds].sort()
  const calendarDates = [...new Set(dates)].sort()
  const isUnchanged =
    shallowEqual(calendarEventIds, match.calendarEventIds) &&
    shallowEqual(calendarDates, match.calendarDates)
  if (!isUnchanged) dispatch(updateMatch(matchId, { calendarEventIds, calendarDates }))
}

/** Stores the event ids and dates on the match after every write, because the next one can fail. */
const applyPlan =
  (matchId, { steps, ownedEvents }) =>
  async (dispatch, _, { calendar }) => {
    const datesById = new Map(ownedEvents.map(({ id, date, marker }) => [id, date ?? marker.date]))
    // Stored before the first write, because a write that throws may still have been applied.
    const plannedDates = steps.map(({ eventToSave }) => eventToSave?.date).filter(Boolean)
    const storeHints = () =>
      dispatch(storeEventHints(matchId, datesById.keys(), [...datesById.values(), ...plannedDates]))

    storeHints()
    for (const { eventToSave, idsToDelete } of steps) {
      if (eventToSave) {
        const savedId = await calendar.saveEvent(eventToSave)
        datesById.delete(eventToSave.id)
        datesById.set(savedId, eventToSave.date)
        storeHints()
      }
      for (const id of idsToDelete) {
        await calendar.deleteEvent(id)
        datesById.delete(id)
        storeHints()
      }
    }
  }

/**
 * Writes nothing. Resolves to the selectable `calendars`, the `usedCalendars` that contain events
 * of the `matchIds`, and `isUpToDate`, which is true if those events equal the matches.
 */
export const inspectCalendar =
  (matchIds, { roleNames, canPrompt }) =>
  (dispatch, _, { calendar }) =>
    runCalendarTask(calendar, { canPrompt, errorCode: 'calendarUnreadable' }, async (calendars) => {
      const snapshots = await dispatch(loadSnapshots(matchIds, calendars, NARROW_MARGIN_DAYS))
      const comparisons = snapshots.map((snapshot) => compareSnapshot(snapshot, roleNames))
      const usedIds = comparisons.flatMap(({ calendarIds }) => calendarIds)
      return {
        calendars: calendars.filter(({ isHidden }) => !isHidden),
        usedCalendars: calendars.filter(({ id }) => usedIds.includes(id)),
        isUpToDate: comparisons.every(({ isUpToDate }) => isUpToDate),
      }
    })

/** Resolves to the event count per outcome. `signal` aborts the export between two matches. */
export const exportToCalendar =
  (matchIds, { calendarId, roleNames, signal, onProgress }) =>
  (dispatch, _, { calendar }) => {
    const planOptions = { roleNames, calendarId, canMoveEvents: calendar.canMoveEvents }
    const taskOptions = { canPrompt: true, errorCode: 'calendarExportFailed' }

    return runCalendarTask(calendar, taskOptions, async (calendars) => {
      const target = calendars.find(({ id }) => id === calendarId)
      if (!target || target.isHidden) throw new Refusal('calendarMissing')

      const snapshots = await dispatch(loadSnapshotsForWrite(matchIds, calendars))
      const eventCounts = { added: 0, updated: 0, moved: 0, removed: 0 }
      for (const [index, snapshot] of snapshots.entries()) {
        if (signal?.aborted) throw new Refusal('calendarExportAborted')
        const plan = planCalendarExport(snapshot, planOptions)
        await dispatch(applyPlan(snapshot.match.id, plan))
        for (const { outcome } of plan.steps) eventCounts[outcome] += 1
        onProgress?.((index + 1) / snapshots.length)
      }
      return eventCounts
    })
  }

/** Resolves to the number of deleted events. */
export const deleteCalendarEvents =
  (matchId) =>
  (dispatch, _, { calendar }) => {
    const taskOptions = { canPrompt: true, errorCode: 'calendarDeletionFailed' }

    return runCalendarTask(calendar, taskOptions, async (calendars) => {
      const [snapshot] = await dispatch(loadSnapshotsForWrite([matchId], calendars))
      const plan = planCalendarRemoval(snapshot)
      await dispatch(applyPlan(matchId, plan))
      return plan.steps.length
    })
  }

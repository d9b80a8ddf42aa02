const CALENDARS = [
  { title: 'Personal', account: 'officer@example.org', color: '#1A73E8', isWritable: true },
  { title: 'Shooting', account: 'officer@example.org', color: '#E8710A', isWritable: true },
  { title: 'Club', account: 'board@club.example', color: '#188038', isWritable: true },
  { title: 'Public holidays', account: 'Subscribed', color: '#9334E6', isWritable: false },
]

function createInitialState(platform) {
  const calendars = CALENDARS.map(({ title, account, color, isWritable }, index) => ({
    id: platform.createId(index + 1),
    title,
    source: { name: account },
    color,
    allowsModifications: isWritable,
    ...platform.getCalendarFields(index),
  }))
  return {
    permission: 'undetermined',
    promptCount: 0,
    writeFailure: null,
    calendars,
    events: [],
    lastRowNumber: 0,
  }
}

/** The device's calendars, events and permission, persisted in `store` across page reloads. */
export async function openCalendarDatabase(platform, store) {
  const listeners = new Set()
  let state = (await store.get('state')) ?? createInitialState(platform)

  function setState(changes) {
    state = { ...state, ...changes }
    listeners.forEach((listener) => listener())
    return store.set('state', state)
  }

  return {
    getState: () => state,
    setState,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    findRow: (table, id) => state[table].find((row) => row.id === id),
    replaceRow: (table, newRow) =>
      setState({ [table]: state[table].map((row) => (row.id === newRow.id ? newRow : row)) }),
    deleteRows: (table, predicate) =>
      setState({ [table]: state[table].filter((row) => !predicate(row)) }),

    async insertEvent(calendarId, details) {
      const lastRowNumber = state.lastRowNumber + 1
      const id = platform.createId(lastRowNumber)
      const event = platform.writeEvent({ id, calendarId }, details)
      await setState({ lastRowNumber, events: [...state.events, event] })
      return id
    },
  }
}

import { DEFAULT_SETTINGS } from '../../src/season'
import { storeWithMatches } from './plannerStore'

/** Like `storeWithMatches`, with `today` and `settings` added to the state that `select` reads. */
export function createSeasonStore(matches, { today = '2027-05-03', settings } = {}) {
  const store = storeWithMatches(matches)
  const extraState = { today, settings: { ...DEFAULT_SETTINGS, ...settings } }
  return {
    ...store,
    select: (selector, ...args) => selector({ ...store.getState(), ...extraState }, ...args),
  }
}

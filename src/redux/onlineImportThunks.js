import { parseMatchList } from '../formats'
import { buildCandidates, buildMatchInput, buildSourceSnapshot } from '../season'
import { selectMatches } from './MatchesSlice'
import { saveMatches } from './matchThunks'
import { selectSettings } from './SettingsSlice'

/** Resolves to `{ matches, skippedRows }` without changing the state. */
export const fetchMatchList =
  (url, signal) =>
  (_dispatch, _getState, { network }) =>
    network.fetchSource(url, parseMatchList, signal)

/** Creates the `sourceMatches` that are not imported yet, in one action. Returns their count. */
export const importMatches = (sourceMatches, host) => (dispatch, getState) => {
  const { pointsByType } = selectSettings(getState())
  const inputs = buildCandidates(sourceMatches, selectMatches(getState()), host)
    .filter(({ importedMatch }) => !importedMatch)
    .map((candidate) => buildMatchInput(candidate, host, pointsByType))
  dispatch(saveMatches(inputs))
  return inputs.length
}

function saveSourceSnapshot(candidate, host, change) {
  const importedFrom = buildSourceSnapshot(candidate, host)
  return saveMatches([{ id: candidate.importedMatch.id, importedFrom, ...change }])
}

export const applySourceChange = (candidate, host) =>
  saveSourceSnapshot(candidate, host, candidate.change)

/** Keeps the user's values. The same change is not reported again. */
export const dismissSourceChange = (candidate, host) => saveSourceSnapshot(candidate, host, {})

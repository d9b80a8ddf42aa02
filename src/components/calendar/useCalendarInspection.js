import { useCallback, useState } from 'react'
import { useDispatch } from 'react-redux'
import { inspectCalendar } from '../../redux'
import { problemOf } from '../../season'
import { useAppState } from '../useAppState'
import { useRoleNames } from './useRoleNames'

const NO_MATCH_IDS = []

/**
 * `inspection` is null until `loadInspection` has finished, then the result of `inspectCalendar`
 * or `{ errorCode }`. It is reloaded, without a permission prompt, when the app becomes active.
 * `matchIds` must keep its identity between renders.
 */
export function useCalendarInspection(matchIds = NO_MATCH_IDS) {
  const dispatch = useDispatch()
  const roleNames = useRoleNames()
  const [inspection, setInspection] = useState(null)

  const loadInspection = useCallback(
    ({ canPrompt = false } = {}) => {
      dispatch(inspectCalendar(matchIds, { roleNames, canPrompt })).then(setInspection, (error) =>
        setInspection({ errorCode: problemOf(error).code }),
      )
    },
    [dispatch, matchIds, roleNames],
  )

  useAppState((isActive) => {
    if (isActive && inspection) loadInspection()
  })

  return { inspection, loadInspection, clearInspection: () => setInspection(null) }
}

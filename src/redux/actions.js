import { createAction } from '@reduxjs/toolkit'

// Each of these changes several tables at once, so that storage never sees half a change.

/** Payload: `[{ match, days }]`. */
export const matchesSaved = createAction('matchesSaved')

export const matchDeleted = createAction('matchDeleted')

export const rulebookDeleted = createAction('rulebookDeleted')

/** Payload: `settings` and one array of rows per table, as in a backup. */
export const tablesReplaced = createAction('tablesReplaced')

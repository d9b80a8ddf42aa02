import Joi from 'joi'
import { countDays, isCalendarDate } from '../time'
import { mileageSchema } from './mileage'
import { amountProblem, DEFAULT_CURRENCY } from './money'
import {
  choiceField,
  dateField,
  idField,
  momentField,
  optional,
  pointsField,
  rule,
  textField,
} from './validation'
import {
  DAY_ROLES,
  FINANCE_CATEGORIES,
  FINANCE_KINDS,
  MATCH_TYPES,
  OFFICER_FUNCTIONS,
  STATUSES,
} from './vocabulary'

// An input schema holds what a form asks for. The table's schema adds what the app fills in.

const MAX_MATCH_DAYS = 14

function endDateProblem(endDate, { startDate }) {
  if (!isCalendarDate(startDate) || !isCalendarDate(endDate)) return undefined
  if (endDate < startDate) return { code: 'endBeforeStart' }
  const days = countDays(startDate, endDate)
  if (days > MAX_MATCH_DAYS) return { code: 'tooManyDays', days, limit: MAX_MATCH_DAYS }
}

const placeAndDates = {
  location: optional(textField(200)),
  startDate: dateField.required(),
  endDate: dateField.custom(rule(endDateProblem)).required(),
}

const belongsToMatch = { id: idField.required(), matchId: idField.required() }

export const matchInputSchema = Joi.object({
  name: textField(120).required(),
  matchType: choiceField(MATCH_TYPES).required(),
  ...placeAndDates,
  status: choiceField(STATUSES).required(),
  roPoints: pointsField().required(),
  rulebookId: optional(idField),
  notes: optional(textField(4000)),
  discipline: optional(textField(80)),
  officerFunction: optional(choiceField(OFFICER_FUNCTIONS)),
  abroad: Joi.boolean().empty(null).default(false),
})

export const matchSchema = matchInputSchema.keys({
  id: idField.required(),
  externalId: optional(textField(2000)),
  // What the source last said, kept apart from the user's own edits.
  importedFrom: optional(Joi.object({ host: textField(260).required(), ...placeAndDates })),
  calendarEventIds: Joi.array().items(Joi.string()).empty(null).default([]),
  // Where to look for those events once their ids mean nothing and the match has moved.
  calendarDates: Joi.array().items(dateField).empty(null).default([]),
  createdAt: momentField.required(),
  updatedAt: momentField.required(),
})

export const matchDaySchema = Joi.object({
  ...belongsToMatch,
  date: dateField.required(),
  role: choiceField(DAY_ROLES).required(),
})

export const teamMemberInputSchema = Joi.object({
  name: textField(80).required(),
  function: choiceField(OFFICER_FUNCTIONS).required(),
  note: optional(textField(500)),
})

export const teamMemberSchema = teamMemberInputSchema.keys(belongsToMatch)

export const noteInputSchema = Joi.object({ text: textField(4000).required() })

export const noteSchema = noteInputSchema.keys({
  ...belongsToMatch,
  createdAt: momentField.required(),
})

export const financeInputSchema = Joi.object({
  kind: choiceField(FINANCE_KINDS).required(),
  amount: Joi.number().custom(rule(amountProblem)).required(),
  currency: Joi.string()
    .custom(rule((code) => !/^[A-Z]{3}$/.test(code) && { code: 'currencyCode' }))
    .default(DEFAULT_CURRENCY),
  category: choiceField(FINANCE_CATEGORIES).required(),
  text: optional(textField(500)),
  date: dateField.required(),
})

export const financeEntrySchema = financeInputSchema.keys({
  ...belongsToMatch,
  mileage: optional(mileageSchema),
})

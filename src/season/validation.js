import Joi from 'joi'
import { isCalendarDate, yearOf } from '../time'

export const FIRST_YEAR = 1950
export const LAST_YEAR = 2099

// Conversion is off because joi would round 0.005 to 0.01 and turn 30 February into March.
const OPTIONS = { convert: false, abortEarly: false, stripUnknown: true, errors: { render: false } }

const CODES_BY_JOI_TYPE = {
  'any.required': 'required',
  'string.empty': 'required',
  'number.positive': 'notPositive',
  'number.min': 'tooSmall',
  'number.max': 'tooLarge',
}

/** A joi rule from a function of a value and its row that returns a problem, or nothing. */
export function rule(findProblem) {
  return (value, helpers) => {
    const problem = findProblem(value, helpers.state.ancestors[0])
    return problem ? helpers.error('any.invalid', { problem }) : value
  }
}

export function dateProblem(text) {
  if (!isCalendarDate(text)) return { code: 'dateDoesNotExist' }
  if (yearOf(text) < FIRST_YEAR || yearOf(text) > LAST_YEAR) {
    return { code: 'yearOutOfRange', first: FIRST_YEAR, last: LAST_YEAR }
  }
}

function momentProblem(text) {
  const [, date] = /^(.{10})T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/.exec(text) ?? []
  if (!isCalendarDate(date) || Number.isNaN(Date.parse(text))) return { code: 'invalid' }
}

export const idField = Joi.string().pattern(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i)
export const dateField = Joi.string().custom(rule(dateProblem))
export const momentField = Joi.string().custom(rule(momentProblem))

export const choiceField = (values) => Joi.valid(...values)

export const optional = (field) =>
  field.allow(null).empty(Joi.string().allow('').pattern(/^\s+$/)).default(null)

export const textField = (limit) =>
  Joi.string().custom(
    rule((text) => {
      if (!text.trim()) return { code: 'required' }
      if (text.length > limit && [...text].length > limit) return { code: 'tooLong', limit }
    }),
  )

export const pointsField = (limit = 99) =>
  Joi.number().custom(
    rule((points) => {
      if (points < 0 || points > limit) return { code: 'pointsOutOfRange', limit }
      if (!Number.isInteger(points * 2)) return { code: 'pointsStep' }
    }),
  )

function describeFault({ type, context }) {
  if (context.problem) return context.problem
  const code = context.value === null ? 'required' : (CODES_BY_JOI_TYPE[type] ?? 'invalid')
  return { code, limit: context.limit }
}

/** Gives `{ value }` with defaults filled in and unknown keys dropped, or `{ problems }` by field. */
export function checkRow(schema, row) {
  const { value, error } = schema.validate(row, OPTIONS)
  if (!error) return { value }
  const problems = {}
  for (const detail of error.details) problems[detail.path.join('.')] ??= describeFault(detail)
  return { problems }
}

/** Like `checkRow` for what a form holds: trims text, and reads the fields named in `readers`. */
export function checkTyped(schema, typed, readers = {}) {
  const row = {}
  const unread = {}
  for (const [field, input] of Object.entries(typed)) {
    const trimmed = typeof input === 'string' ? input.trim() : input
    const { value, problem } = readers[field]?.(trimmed) ?? { value: trimmed }
    if (problem) unread[field] = problem
    else row[field] = value
  }
  const checked = checkRow(schema, row)
  return Object.keys(unread).length ? { problems: { ...checked.problems, ...unread } } : checked
}

import Joi from 'joi'
import { rateField } from './mileage'
import { readNumber } from './typedNumbers'
import { checkTyped, optional, pointsField, rule, textField } from './validation'

const MAX_TARGET_POINTS = 999

// The German federation's requirements for an active Range Officer.
const DEFAULT_TARGETS = { yearTotal: 5, yearNational: 3, windowTotal: 20, windowNational: 12 }

const targetField = pointsField(MAX_TARGET_POINTS).required()

/** A target that must not exceed the sibling field `totalKey`. */
function createNationalTargetField(totalKey) {
  return targetField.custom(
    rule((national, targets) => national > targets[totalKey] && { code: 'nationalAboveTotal' }),
  )
}

const targetsSchema = Joi.object({
  yearTotal: targetField,
  yearNational: createNationalTargetField('yearTotal'),
  windowTotal: targetField,
  windowNational: createNationalTargetField('windowTotal'),
})

const identityFields = {
  officerName: optional(textField(80)),
  licenceNumber: optional(textField(40)),
}

export const officerSettingFields = {
  ...identityFields,
  standingEnabled: Joi.boolean().default(true),
  standingTargets: targetsSchema.default(DEFAULT_TARGETS),
}

export function checkTargetsForm(formValues) {
  return checkTyped(targetsSchema, formValues, {
    yearTotal: readNumber,
    yearNational: readNumber,
    windowTotal: readNumber,
    windowNational: readNumber,
  })
}

export function checkIdentityForm(formValues) {
  return checkTyped(Joi.object(identityFields), formValues)
}

export function checkMileageRateForm(formValues) {
  return checkTyped(Joi.object({ mileageRate: rateField }), formValues, { mileageRate: readNumber })
}

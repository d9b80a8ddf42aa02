import Joi from 'joi'
import { rateField } from './mileage'
import { officerSettingFields } from './officerSettings'
import { sourceSettingFields } from './sourceSettings'
import { checkRow, choiceField, momentField, optional, pointsField } from './validation'
import { LANGUAGES, THEMES } from './vocabulary'

// IPSC Handgun Rules, Appendix A1.
const IPSC_POINTS = { Level1: 1, Level2: 2, Level3: 3, Level4: 4, Level5: 5, Other: 0 }

export const pointsByTypeSchema = Joi.object(
  Object.fromEntries(
    Object.entries(IPSC_POINTS).map(([type, points]) => [type, pointsField().default(points)]),
  ),
)

export const settingsSchema = Joi.object({
  pointsByType: pointsByTypeSchema.default(),
  mileageRate: rateField.default(0.3),
  defaultCalendarId: optional(Joi.string()),
  // A null language or theme follows the phone.
  language: optional(choiceField(LANGUAGES)),
  theme: optional(choiceField(THEMES)),
  welcomeSeen: Joi.boolean().default(false),
  lastBackupAt: optional(momentField),
  ...sourceSettingFields,
  ...officerSettingFields,
})

export const DEFAULT_SETTINGS = checkRow(settingsSchema, {}).value

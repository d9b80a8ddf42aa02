import Joi from 'joi'
import { choiceField, idField, momentField, optional, textField } from './validation'

export const LARGEST_PDF_MEGABYTES = 100
export const LARGEST_PDF_BYTES = LARGEST_PDF_MEGABYTES * 2 ** 20
export const LONGEST_SEARCH = 200

export const rulebookInputSchema = Joi.object({
  title: textField(200).required(),
  discipline: textField(80).required(),
  version: optional(textField(80)),
})

export const rulebookSchema = rulebookInputSchema.keys({
  id: idField.required(),
  source: choiceField(['Federation', 'User']).required(),
  fileUri: Joi.string().required(),
  sizeBytes: Joi.number().integer().min(0).required(),
  lastPage: Joi.number().integer().min(1).default(1),
  addedAt: momentField.required(),
  // What the catalogue said, kept apart from the user's own edits.
  downloadedFrom: optional(
    Joi.object({ url: textField(2000).required(), version: optional(textField(80)) }),
  ),
  starredRules: Joi.array().items(textField(80)).default([]),
  recentSearches: Joi.array().items(textField(LONGEST_SEARCH)).default([]),
})

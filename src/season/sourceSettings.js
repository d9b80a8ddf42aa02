import Joi from 'joi'
import { parseSourceUrl, urlField } from './sourceUrl'
import { checkTyped, optional, textField } from './validation'

export const CATALOGUE_FIELDS = ['title', 'discipline', 'version', 'url']

/** The JSON key of each catalogue field. Null selects the built-in aliases. */
export const catalogueFieldsSchema = Joi.object(
  Object.fromEntries(CATALOGUE_FIELDS.map((field) => [field, optional(textField(80))])),
)

// The https rule applies when a URL is entered or requested, so that it never invalidates a backup.
export const sourceSettingFields = {
  matchSourceUrl: optional(urlField),
  rulebookCatalogUrl: optional(urlField),
  catalogueFields: catalogueFieldsSchema.empty(null).default(),
}

const urlFormSchema = Joi.object({ url: optional(urlField) })

/** Validates the form `{ url }`. An empty `url` becomes null, which removes the source. */
export function checkSourceUrlForm(formValues) {
  return checkTyped(urlFormSchema, formValues, {
    url: (text) => (text ? parseSourceUrl(text) : { value: null }),
  })
}

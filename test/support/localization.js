import { createFormats } from '../../src/i18n/formats'
import { createTranslator } from '../../src/i18n/translator'

export const BRITISH = { t: createTranslator('en').t, formats: createFormats('en', 'GB', '.') }

export const GERMAN = { t: createTranslator('de').t, formats: createFormats('de', 'DE', ',') }

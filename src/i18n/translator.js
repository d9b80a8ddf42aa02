import { createInstance } from 'i18next'
import { english } from './english'
import { german } from './german'

const resources = { en: { translation: english }, de: { translation: german } }

/** The first of the phone's languages that the app speaks. */
export function preferredLanguage(phoneLocales) {
  return phoneLocales.find(({ languageCode }) => languageCode in resources)?.languageCode ?? 'en'
}

export function createTranslator(language) {
  const translator = createInstance()
  translator.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) =>
      console.error(`Missing translation: key=${key}, language=${language}`),
  })
  return translator
}

import { createInstance } from 'i18next'
import { english } from './english'
import { german } from './german'
import * as calendar from './parts/calendar'
import * as identity from './parts/identity'
import * as online from './parts/online'
import * as rulebooks from './parts/rulebooks'
import * as season from './parts/season'
import * as storage from './parts/storage'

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
  for (const part of [calendar, identity, online, rulebooks, season, storage]) {
    translator.addResourceBundle('en', 'translation', part.en, true)
    translator.addResourceBundle('de', 'translation', part.de, true)
  }
  return translator
}

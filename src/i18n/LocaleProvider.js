import { useLocales } from 'expo-localization'
import { createContext, useContext, useMemo } from 'react'
import { I18nextProvider, useTranslation } from 'react-i18next'
import { createFormats } from './formats'
import { createTranslator, preferredLanguage } from './translator'

const FormatsContext = createContext()

export const LocaleProvider = ({ chosenLanguage, children }) => {
  const phoneLocales = useLocales()
  const [{ regionCode, decimalSeparator }] = phoneLocales
  const language = chosenLanguage ?? preferredLanguage(phoneLocales)
  const translator = useMemo(() => createTranslator(language), [language])
  const formats = useMemo(
    () => createFormats(language, regionCode, decimalSeparator),
    [language, regionCode, decimalSeparator],
  )

  return (
    <I18nextProvider i18n={translator}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nextProvider>
  )
}

export function useFormats() {
  return useContext(FormatsContext)
}

export function useProblemText() {
  const { t } = useTranslation()
  return ({ code, ...details }) => t(`problems.${code}`, { count: details.count, replace: details })
}

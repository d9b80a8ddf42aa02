export { LocaleProvider, useFormats, useProblemText } from './LocaleProvider'

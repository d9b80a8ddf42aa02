import { DateTime } from 'luxon'
import { yearOf } from '../time'

const WEEKDAY_AND_DAY = { weekday: 'short', day: 'numeric', month: 'short' }
const FULL_DATE = { ...WEEKDAY_AND_DAY, year: 'numeric' }
const NUMERIC_DATE = { day: '2-digit', month: '2-digit', year: 'numeric' }
const EVERY_DIGIT = { maximumFractionDigits: 10, useGrouping: false }
const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 }

/** Words come from `language`. Order and separators come from the phone's region. */
export function createFormats(language, regionCode, decimalSeparator) {
  const locale = regionCode ? `${language}-${regionCode}` : language
  const numberFormats = new Map()

  function number(value, options = { maximumFractionDigits: 3 }) {
    const key = JSON.stringify(options)
    if (!numberFormats.has(key)) numberFormats.set(key, new Intl.NumberFormat(locale, options))
    return numberFormats.get(key).format(value)
  }

  const date = (iso, options = FULL_DATE) =>
    DateTime.fromISO(iso, { locale }).toLocaleString(options)
  const numericDate = (iso) => date(iso, NUMERIC_DATE)

  return {
    locale,
    region: { code: regionCode, decimalMark: decimalSeparator ?? '.' },
    dayFirst: !numericDate('2000-12-31').startsWith('12'),
    date,
    numericDate,
    dateTime: (moment) => date(moment, { ...FULL_DATE, hour: 'numeric', minute: '2-digit' }),
    dateRange(start, end) {
      if (start === end) return date(start)
      const sameYear = yearOf(start) === yearOf(end)
      return `${date(start, sameYear ? WEEKDAY_AND_DAY : FULL_DATE)} – ${date(end)}`
    },
    number,
    fileSize: (bytes) =>
      bytes < 2 ** 20
        ? `${number(Math.ceil(bytes / 1024))} KB`
        : `${number(bytes / 2 ** 20, { maximumFractionDigits: 1 })} MB`,
    editableNumber: (value) => number(value, EVERY_DIGIT),
    editableAmount: (value) => number(value, { ...EVERY_DIGIT, minimumFractionDigits: 2 }),
    money: (value, currency) => number(value, { ...TWO_DECIMALS, style: 'currency', currency }),
  }
}

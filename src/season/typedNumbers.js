import { unreadable } from './problems'

const CURRENCY_BY_SIGN = { '€': 'EUR', EURO: 'EUR', '£': 'GBP' }
const UNIT = '(€|£|\\$|euro|[a-z]{3})?'
const AMOUNT_WITH_UNIT = new RegExp(`^${UNIT}([^a-z€£$]*)${UNIT}$`, 'i')

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/

/** Reads 2,5 and 2.5 alike, with or without thousands separators. */
export function readNumber(typed) {
  const text = typed.trim()
  if (!text) return unreadable('required')
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    return unreadable('numberAmbiguous', { text, whole: text.replace(/\D/, '') })
  }
  if (PLAIN.test(text)) return { value: Number(text.replace(',', '.')) }
  const [, whole, separator, decimals = ''] = GROUPED.exec(text) ?? []
  if (!whole) return unreadable('notANumber')
  return { value: Number(`${whole.replaceAll(separator, '')}.${decimals}`) }
}

export function readCurrency(typed) {
  const text = typed.trim().toUpperCase()
  return CURRENCY_BY_SIGN[text] ?? text
}

// Many dollars share one sign, and their codes end in D.
const namesCurrency = (unit, currency) =>
  unit === '$' ? currency.endsWith('D') : readCurrency(unit) === currency

/** Reads a number that may carry the sign of `currency`, or the German dash for "no cents". */
export function readAmount(typed, currency) {
  const [, unitBefore, number, unitAfter] = AMOUNT_WITH_UNIT.exec(typed.trim()) ?? []
  if (typed.trim() && !/\d/.test(number ?? '')) return unreadable('notANumber')
  const otherUnit = [unitBefore, unitAfter].find((unit) => unit && !namesCurrency(unit, currency))
  if (otherUnit) return unreadable('amountInOtherCurrency', { unit: otherUnit, currency })
  return readNumber(number.trim().replace(/([.,])[-–]+$/, '$100'))
}

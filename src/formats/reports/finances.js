import { signedAmount, sumEntries } from '../../season'
import { compareText } from '../../text'
import { buildCsvRows, createAmountCell } from './csv'
import { buildOfficerFields, getSignatureLabels } from './officer'

function sortByDate(entries) {
  return [...entries].sort((a, b) => compareText(a.date, b.date))
}

function buildClaimColumns({ t, formats }) {
  const formatMileage = ({ distance, rate }, currency) =>
    `${formats.number(distance)} km × ${formats.editableAmount(rate)} ${currency}`
  const buildAmountColumn = (label, columnKind) => ({
    label,
    widthPercent: 16,
    className: 'number',
    getLines: ({ kind, amount, currency }) =>
      kind === columnKind ? [formats.money(amount, currency)] : [],
  })

  return [
    {
      label: t('finances.date'),
      widthPercent: 13,
      getLines: ({ date }) => [formats.numericDate(date)],
    },
    {
      label: t('finances.category'),
      widthPercent: 24,
      getLines: ({ category }) => [t(`categories.${category}`)],
    },
    {
      label: t('expenseClaim.details'),
      widthPercent: 31,
      getLines: ({ text, mileage, currency }) => [
        text,
        mileage && formatMileage(mileage, currency),
      ],
    },
    buildAmountColumn(t('yearFinances.expenses'), 'Expense'),
    buildAmountColumn(t('yearFinances.income'), 'Income'),
  ]
}

/** Builds the input of `renderReportHtml`. `entries` is not empty and has a single currency. */
export function buildExpenseClaimReport({ match, entries, officer }, { t, formats }) {
  const [{ currency }] = entries
  const { expenses, income, balance } = sumEntries(entries)

  return {
    locale: formats.locale,
    title: `${t('expenseClaim.title')} ${match.startDate} ${match.name}`,
    heading: t('expenseClaim.title'),
    headerFields: [
      ...buildOfficerFields(officer, t),
      { label: t('expenseClaim.purpose'), value: match.name },
      { label: t('finances.date'), value: formats.dateRange(match.startDate, match.endDate) },
      // A mileage claim must name its origin, which the app does not store.
      { label: t('expenseClaim.origin'), value: null },
      { label: t('expenseClaim.destination'), value: match.location },
    ],
    columns: buildClaimColumns({ t, formats }),
    records: sortByDate(entries),
    totals: [
      { label: t('yearFinances.expenses'), value: formats.money(expenses, currency) },
      { label: t('yearFinances.income'), value: formats.money(income, currency) },
      { label: t('finances.balance'), value: formats.money(balance, currency) },
    ],
    note: t('expenseClaim.note'),
    signatureLabels: getSignatureLabels(t),
  }
}

export function buildYearFinancesSheet({ year, entries, getMatch }, t) {
  const columns = [
    { label: t('finances.date'), getValue: ({ date }) => date },
    { label: t('matchDetail.title'), getValue: ({ matchId }) => getMatch(matchId).name },
    { label: t('matchForm.location'), getValue: ({ matchId }) => getMatch(matchId).location },
    { label: t('finances.kind'), getValue: ({ kind }) => t(`kinds.${kind}`) },
    { label: t('finances.category'), getValue: ({ category }) => t(`categories.${category}`) },
    { label: t('finances.text'), getValue: ({ text }) => text },
    { label: t('finances.distance'), getValue: ({ mileage }) => mileage?.distance },
    { label: t('finances.rate'), getValue: ({ mileage }) => mileage?.rate },
    // Expenses are negative, so that the column adds up to the balance.
    { label: t('finances.amount'), getValue: (entry) => createAmountCell(signedAmount(entry)) },
    { label: t('finances.currency'), getValue: ({ currency }) => currency },
  ]
  return {
    title: t('yearFinances.title', { year }),
    rows: buildCsvRows(columns, sortByDate(entries)),
  }
}

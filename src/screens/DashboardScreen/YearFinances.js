import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector, useStore } from 'react-redux'
import {
  ActionButton,
  Caption,
  Glyph,
  SectionTitle,
  useDataTask,
  useServices,
} from '../../components'
import { buildYearFinancesSheet } from '../../formats'
import { useFormats } from '../../i18n'
import { selectMatch, selectYearEntries, selectYearTotalsByCurrency } from '../../redux'
import { GUTTER, layout, RADIUS } from '../../theme'

const AmountStat = ({ icon, label, amount, currency, tone = 'onSurface' }) => {
  const { colors } = useTheme()
  const amountText = useFormats().money(amount, currency)
  return (
    <View accessible role="group" aria-label={`${label}: ${amountText}`} style={styles.stat}>
      <View style={styles.label}>
        <Glyph name={icon} size={16} color={colors.primary} />
        <Caption variant="labelMedium">{label}</Caption>
      </View>
      <Caption variant="titleMedium" tone={tone} style={layout.figure}>
        {amountText}
      </Caption>
    </View>
  )
}

const CurrencyTotals = ({ currency, income, expenses, balance }) => {
  const { t } = useTranslation()
  const backgroundColor = useTheme().colors.surfaceVariant
  return (
    <View style={[layout.wrap, styles.totals, { backgroundColor }]}>
      <AmountStat
        icon="plus-circle-outline"
        label={t('yearFinances.income')}
        amount={income}
        currency={currency}
      />
      <AmountStat
        icon="minus-circle-outline"
        label={t('yearFinances.expenses')}
        amount={expenses}
        currency={currency}
      />
      <AmountStat
        icon="scale-balance"
        label={t('finances.balance')}
        amount={balance}
        currency={currency}
        tone={balance > 0 ? 'tertiary' : 'onSurface'}
      />
    </View>
  )
}

const ShareEntriesButton = ({ year }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const store = useStore()
  const { reports } = useServices()

  // Reads the store on press, because a subscription would re-render on every match edit.
  const [shareEntries, isSharing] = useDataTask(() => {
    const state = store.getState()
    const entries = selectYearEntries(state, year)
    const getMatch = (matchId) => selectMatch(state, matchId)
    return reports.shareCsv(buildYearFinancesSheet({ year, entries, getMatch }, t), formats.region)
  })

  return (
    <ActionButton
      icon="table-arrow-right"
      label={t('yearFinances.share')}
      disabled={isSharing}
      onPress={shareEntries}
    />
  )
}

export const YearFinances = ({ year }) => {
  const { t } = useTranslation()
  const totalsByCurrency = useSelector((state) => selectYearTotalsByCurrency(state, year))
  if (totalsByCurrency.length === 0) return null

  return (
    <>
      <SectionTitle
        title={t('yearFinances.title', { year })}
        action={<ShareEntriesButton year={year} />}
      />
      {totalsByCurrency.map((totals) => (
        <CurrencyTotals key={totals.currency} {...totals} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  totals: {
    marginHorizontal: GUTTER,
    marginBottom: 8,
    padding: 12,
    rowGap: 8,
    borderRadius: RADIUS,
  },
  stat: { flexGrow: 1, minWidth: '30%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 },
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Caption } from '../../components'
import { useFormats } from '../../i18n'
import { removeFinanceEntry, selectFinanceEntries } from '../../redux'
import { signedAmount, withRunningBalance } from '../../season'
import { joinPresent } from '../../text'
import { GUTTER, layout, RADIUS } from '../../theme'
import { EditableList } from './EditableList'
import { ExpenseClaimButton } from './ExpenseClaimButton'
import { FinanceEntryDialog } from './FinanceEntryDialog'

const Amounts = ({ entry, balance }) => {
  const formats = useFormats()
  return (
    <View style={styles.amounts}>
      <Caption variant="titleSmall" tone={entry.kind === 'Income' ? 'tertiary' : 'onSurface'}>
        {entry.kind === 'Income' && '+'}
        {formats.money(signedAmount(entry), entry.currency)}
      </Caption>
      <Caption variant="bodySmall">= {formats.money(balance, entry.currency)}</Caption>
    </View>
  )
}

const Balance = ({ entry, balance }) => {
  const { t } = useTranslation()
  const figure = useFormats().money(balance, entry.currency)
  const backgroundColor = useTheme().colors.surfaceVariant
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('finances.balance')}: ${figure}`}
      style={[layout.row, styles.balance, { backgroundColor }]}
    >
      <Text variant="titleMedium" style={layout.fill}>
        {t('finances.balance')}
      </Text>
      <Caption
        variant="titleLarge"
        tone={balance < 0 ? 'onSurface' : 'tertiary'}
        style={layout.figure}
      >
        {figure}
      </Caption>
    </View>
  )
}

export const FinanceList = ({ match }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const entries = useSelector((state) => selectFinanceEntries(state, match.id))
  const lines = withRunningBalance(entries)

  function toItem(line) {
    const { text, category, date, mileage } = line.entry
    const journey =
      mileage && `${formats.number(mileage.distance)} km × ${formats.editableAmount(mileage.rate)}`
    const categoryName = t(`categories.${category}`)
    return {
      row: line.entry,
      title: text ?? categoryName,
      description: joinPresent([text && categoryName, journey, formats.date(date)], '\n'),
      trailing: <Amounts {...line} />,
    }
  }

  return (
    <EditableList
      items={lines.map(toItem)}
      summary={lines.length > 0 && <Balance {...lines.at(-1)} />}
      actions={lines.length > 0 && <ExpenseClaimButton match={match} />}
      addLabel={t('finances.add')}
      deletedText={t('finances.deleted')}
      remove={removeFinanceEntry}
      renderEditor={(entry, close) => (
        <FinanceEntryDialog match={match} entries={entries} entry={entry} onClose={close} />
      )}
    />
  )
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
  balance: { marginHorizontal: GUTTER, marginVertical: 4, padding: 12, borderRadius: RADIUS },
})

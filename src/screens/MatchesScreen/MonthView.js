import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import {
  ActionButton,
  Caption,
  MatchRow,
  PeriodStepper,
  RowList,
  SectionTitle,
} from '../../components'
import { useFormats } from '../../i18n'
import { selectMatchesInDateRange, selectToday } from '../../redux'
import { addMonths, filterByMonth, FIRST_YEAR, getMonth, LAST_YEAR, listWeeks } from '../../season'
import { layout } from '../../theme'
import { MonthGrid } from './MonthGrid'
import { MonthLegend } from './MonthLegend'

const renderMatch = ({ item }) => <MatchRow match={item} />

export const MonthView = () => {
  const { t } = useTranslation()
  const formats = useFormats()
  const today = useSelector(selectToday)
  const [selectedMonth, setSelectedMonth] = useState(null)
  const month = selectedMonth ?? getMonth(today)
  const weeks = useMemo(() => listWeeks(month), [month])
  const gridDates = weeks.flat()
  const gridMatches = useSelector((state) =>
    selectMatchesInDateRange(state, gridDates[0], gridDates.at(-1)),
  )

  const todayButton = month !== getMonth(today) && (
    <ActionButton
      icon="calendar-today"
      label={t('common.today')}
      onPress={() => setSelectedMonth(null)}
    />
  )
  const listHeader = (
    <>
      <PeriodStepper
        title={formats.date(month, { month: 'long', year: 'numeric' })}
        previous={{
          label: t('month.previous'),
          disabled: month === `${FIRST_YEAR}-01`,
          onPress: () => setSelectedMonth(addMonths(month, -1)),
        }}
        next={{
          label: t('month.next'),
          disabled: month === `${LAST_YEAR}-12`,
          onPress: () => setSelectedMonth(addMonths(month, 1)),
        }}
      />
      <MonthGrid month={month} weeks={weeks} matches={gridMatches} today={today} />
      {gridMatches.length > 0 && <MonthLegend matches={gridMatches} />}
      <SectionTitle
        title={t('month.matches', { month: formats.date(month, { month: 'long' }) })}
        action={todayButton}
      />
    </>
  )

  return (
    <RowList
      data={filterByMonth(gridMatches, month)}
      renderItem={renderMatch}
      initialNumToRender={3}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={<Caption style={layout.inset}>{t('month.empty')}</Caption>}
    />
  )
}

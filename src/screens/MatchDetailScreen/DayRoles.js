import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { ActionButton, SectionTitle } from '../../components'
import { useFormats } from '../../i18n'
import { assignRole, selectMatchDays, selectToday } from '../../redux'
import { joinPresent } from '../../text'
import { GUTTER } from '../../theme'
import { RoleSelector } from './RoleSelector'

export const DayRoles = ({ matchId }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formats = useFormats()
  const today = useSelector(selectToday)
  const days = useSelector((state) => selectMatchDays(state, matchId))

  const officiateAll = (
    <ActionButton
      icon="check-all"
      label={t('matchDetail.roOnAllDays')}
      disabled={days.every(({ role }) => role === 'RO')}
      onPress={() => dispatch(assignRole(matchId, 'RO'))}
    />
  )

  return (
    <>
      <SectionTitle title={t('matchDetail.days')} action={officiateAll} />
      <View style={styles.days}>
        {days.map(({ date, role }) => (
          <RoleSelector
            key={date}
            label={joinPresent([formats.date(date), date === today && t('common.today')])}
            chosen={role}
            onChoose={(chosen) => dispatch(assignRole(matchId, chosen, date))}
          />
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: GUTTER, paddingBottom: 20, gap: 12 },
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { ActionButton, Caption, Notice, useAnnounce } from '../../components'
import { moveStatus, selectMatchDays, selectToday } from '../../redux'
import { awaitsCompletion, hasOfficerDay } from '../../season'
import { GUTTER } from '../../theme'
import { StatusStepper } from './StatusStepper'

export const StatusSection = ({ match }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const announce = useAnnounce()
  const today = useSelector(selectToday)
  const officiates = useSelector((state) => hasOfficerDay(selectMatchDays(state, match.id)))

  function moveTo(status) {
    const undo = dispatch(moveStatus(match.id, status))
    if (!undo) return
    const text =
      status === 'Completed' && !officiates
        ? t('matchDetail.completedWithoutPoints')
        : t('matchDetail.movedTo', { status: t(`statuses.${status}`) })
    announce(text, { label: t('common.undo'), onPress: undo })
  }

  return (
    <>
      <Divider />
      <StatusStepper current={match.status} onMove={moveTo} />
      <View style={styles.notes}>
        <Caption style={styles.hint}>{t(`statusHints.${match.status}`)}</Caption>
        {awaitsCompletion(match, today) && (
          <Notice
            title={t('matchDetail.markCompletedPrompt')}
            text={t('matchDetail.lastDayPassed')}
          >
            <ActionButton
              mode="contained"
              label={t('matchDetail.markCompleted')}
              onPress={() => moveTo('Completed')}
            />
          </Notice>
        )}
        {match.status === 'Completed' && !officiates && (
          <Notice kind="warning" text={t('matchDetail.earnsNoPoints')} />
        )}
      </View>
      <Divider />
    </>
  )
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: GUTTER, paddingBottom: 12, gap: 12 },
  hint: { textAlign: 'center' },
})

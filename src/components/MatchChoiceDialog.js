import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useFormats } from '../i18n'
import { DialogFrame } from './DialogFrame'
import { MarkBadge } from './MarkBadge'
import { RowList } from './RowList'
import { ListRow } from './rows'

/** Lists `matches` and navigates to the one that is pressed. */
export const MatchChoiceDialog = ({ matches, onClose, ...dialogProps }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const navigation = useNavigation()
  const { statusMarks } = useTheme()

  function openMatch(matchId) {
    onClose()
    navigation.navigate('MatchDetail', { matchId })
  }

  const renderMatch = ({ item: { id, name, startDate, endDate, status } }) => (
    <ListRow
      title={name}
      description={formats.dateRange(startDate, endDate)}
      trailing={<MarkBadge mark={statusMarks[status]} label={t(`statuses.${status}`)} />}
      onPress={() => openMatch(id)}
    />
  )

  return (
    <DialogFrame scrollsItself closeLabel={t('common.close')} onClose={onClose} {...dialogProps}>
      <RowList data={matches} renderItem={renderMatch} contentContainerStyle={styles.rows} />
    </DialogFrame>
  )
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: 4 } })

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useFormats } from '../i18n'
import { layout } from '../theme'
import { ConfirmDialog } from './dialogs'
import { MarkBadge } from './MarkBadge'

/** Names the days that a change of dates would remove. */
export const DroppedDaysDialog = ({ days, ...dialog }) => {
  const { t } = useTranslation()
  const { roleMarks } = useTheme()
  const formats = useFormats()
  const count = days.length

  return (
    <ConfirmDialog
      danger
      title={t('droppedDays.title', { count })}
      text={t('droppedDays.text', { count })}
      confirmLabel={t('droppedDays.confirm', { count })}
      {...dialog}
    >
      {days.map(({ date, role }) => (
        <View key={date} style={layout.row}>
          <Text variant="bodyLarge" style={layout.fill}>
            {formats.date(date)}
          </Text>
          <MarkBadge mark={roleMarks[role]} label={t(`roles.${role}`)} />
        </View>
      ))}
    </ConfirmDialog>
  )
}

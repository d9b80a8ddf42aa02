import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SelectChip } from '../../components'
import { useFormats } from '../../i18n'
import { GUTTER } from '../../theme'

export const StatusFilter = ({ groups, chosen, onChange }) => {
  const { t } = useTranslation()
  const { statusMarks } = useTheme()
  const formats = useFormats()

  const toggle = (status) =>
    onChange(
      chosen.includes(status) ? chosen.filter((other) => other !== status) : [...chosen, status],
    )

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {groups.map(({ status, matches }) => (
        <SelectChip
          key={status}
          role="checkbox"
          label={`${t(`statuses.${status}`)} ${formats.number(matches.length)}`}
          mark={statusMarks[status]}
          checked={chosen.includes(status)}
          onPress={() => toggle(status)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
})

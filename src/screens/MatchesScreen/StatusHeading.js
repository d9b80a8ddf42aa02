import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { Glyph } from '../../components'
import { layout } from '../../theme'

export const StatusHeading = ({ status }) => {
  const { t } = useTranslation()
  const { icon, color } = useTheme().statusMarks[status]
  return (
    <View style={[layout.row, layout.inset, styles.heading]}>
      <Glyph name={icon} size={20} color={color} />
      <Text role="heading" aria-level={2} variant="titleSmall" style={{ color }}>
        {t(`statuses.${status}`)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ heading: { paddingTop: 16, paddingBottom: 2 } })

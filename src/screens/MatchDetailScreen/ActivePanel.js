import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, Text, useTheme } from 'react-native-paper'
import { Glyph, RulebookButton, SectionTitle } from '../../components'
import { GUTTER, layout } from '../../theme'
import { MATCH_LISTS } from './matchLists'

export const ActivePanel = ({ match }) => {
  const { t } = useTranslation()
  const { icon, color, container } = useTheme().statusMarks.Active

  return (
    <View role="region" aria-label={t('matchDetail.activePanel')}>
      <View style={[styles.band, { backgroundColor: container }]}>
        <View style={layout.row}>
          <Glyph name={icon} color={color} />
          <Text role="heading" aria-level={2} variant="titleMedium" style={{ color }}>
            {t('matchDetail.activePanel')}
          </Text>
        </View>
        <RulebookButton match={match} mode="contained" />
      </View>
      {MATCH_LISTS.map(({ titleKey, List }) => (
        <View key={titleKey}>
          <SectionTitle title={t(titleKey)} />
          <List match={match} />
          <Divider />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 12 },
})

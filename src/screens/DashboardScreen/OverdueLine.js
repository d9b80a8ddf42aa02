import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Caption, Glyph, MatchChoiceDialog } from '../../components'
import { selectOverdueMatches } from '../../redux'
import { layout, TOUCH_SIZE } from '../../theme'

/** Links to the Fix and Active matches whose last day has passed: they earn no points yet. */
export const OverdueLine = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { warningContainer, onWarningContainer } = useTheme().colors
  const matches = useSelector(selectOverdueMatches)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  if (matches.length === 0) return null

  const [{ id, name }] = matches

  function openOverdueMatches() {
    if (matches.length > 1) setIsDialogOpen(true)
    else navigation.navigate('MatchDetail', { matchId: id })
  }

  return (
    <>
      <TouchableRipple
        role="button"
        onPress={openOverdueMatches}
        style={{ backgroundColor: warningContainer }}
      >
        <View style={[layout.row, layout.inset, styles.line]}>
          <Glyph name="clock-alert-outline" size={20} color={onWarningContainer} />
          <Caption tone="onWarningContainer" numberOfLines={2} style={layout.fill}>
            {t('overdue.line', { count: matches.length, name })}
          </Caption>
          <Glyph name="chevron-right" color={onWarningContainer} />
        </View>
      </TouchableRipple>
      {isDialogOpen && (
        <MatchChoiceDialog
          title={t('overdue.title')}
          matches={matches}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH_SIZE, paddingVertical: 4 } })

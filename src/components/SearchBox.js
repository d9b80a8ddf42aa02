import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { GUTTER, layout, TOUCH_SIZE } from '../theme'
import { IconAction } from './buttons'
import { Glyph } from './Glyph'

export const SearchBox = ({ label, value, onChangeText, style, ...input }) => {
  const { t } = useTranslation()
  const { colors, fonts } = useTheme()

  return (
    <View style={[layout.row, styles.box, { backgroundColor: colors.surfaceVariant }, style]}>
      <Glyph name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { fontFamily: fonts.bodyLarge.fontFamily, color: colors.onSurface }]}
        {...input}
      />
      {value !== '' && (
        <IconAction icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { paddingLeft: GUTTER, borderRadius: TOUCH_SIZE / 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})

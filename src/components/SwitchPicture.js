import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

/** The look of a switch, for a larger control that carries the role and takes the tap. */
export const SwitchPicture = ({ checked }) => {
  const { colors } = useTheme()
  const track = checked
    ? { backgroundColor: colors.primary, borderColor: colors.primary, alignItems: 'flex-end' }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline }

  return (
    <View style={[styles.track, track]}>
      <View
        style={[styles.thumb, { backgroundColor: checked ? colors.onPrimary : colors.outline }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderWidth: 2, borderRadius: 14 },
  thumb: { width: 18, height: 18, borderRadius: 9 },
})

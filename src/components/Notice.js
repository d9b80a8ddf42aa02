import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { layout, RADIUS } from '../theme'
import { Caption } from './Caption'
import { IconLine } from './IconLine'

const LOOKS = {
  info: ['information-outline', 'primaryContainer', 'onPrimaryContainer'],
  warning: ['alert-outline', 'warningContainer', 'onWarningContainer'],
  error: ['alert-circle-outline', 'errorContainer', 'onErrorContainer'],
}

/** A tinted message in the flow of a screen. Its children are buttons. */
export const Notice = ({ kind = 'info', title, text, style, children }) => {
  const [icon, ground, tone] = LOOKS[kind]
  const backgroundColor = useTheme().colors[ground]
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }, style]}
    >
      {title && (
        <Caption variant="titleMedium" tone={tone}>
          {title}
        </Caption>
      )}
      <IconLine icon={icon} tone={tone}>
        {text}
      </IconLine>
      {children && <View style={[layout.wrap, styles.buttons]}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { padding: 12, gap: 8, borderRadius: RADIUS },
  buttons: { justifyContent: 'flex-end' },
})

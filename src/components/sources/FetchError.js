import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useProblemText } from '../../i18n'
import { GUTTER, layout, RADIUS } from '../../theme'
import { Caption } from '../Caption'
import { Glyph } from '../Glyph'

const ICONS_BY_CODE = { offline: 'wifi-off', sourceTimedOut: 'timer-sand-complete' }

function getAdviceKey({ code, status }) {
  if (code === 'offline') return 'connect'
  if (code === 'unreadableSource') return 'checkContent'
  if (code === 'sourceTooLarge') return 'askProvider'
  if (status === 401 || status === 403) return 'usePublicUrl'
  const isTransient = code === 'sourceTimedOut' || status === 429 || status >= 500
  return isTransient ? 'tryLater' : 'checkUrl'
}

function formatMissingFields({ missingFields, foundFields }, t) {
  const missingText = t('sources.missingFields', {
    count: missingFields.length,
    fields: missingFields.join(', '),
  })
  if (foundFields.length === 0) return missingText
  return `${missingText} ${t('sources.foundFields', { fields: foundFields.join(', ') })}`
}

const ErrorText = (props) => <Caption tone="onErrorContainer" style={styles.text} {...props} />

/** The cause of a failed fetch and advice for it. `children` are the buttons below the message. */
export const FetchError = ({ error, host, children }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const formatError = useProblemText()
  const explanation = error.missingFields
    ? formatMissingFields(error, t)
    : t(`sources.advice.${getAdviceKey(error)}`)

  return (
    <View style={[layout.stack, styles.container]}>
      <View
        role="alert"
        aria-live="polite"
        style={[styles.card, { backgroundColor: colors.errorContainer }]}
      >
        <Glyph
          name={ICONS_BY_CODE[error.code] ?? 'cloud-alert-outline'}
          size={40}
          color={colors.error}
        />
        <ErrorText variant="titleMedium">{formatError(error)}</ErrorText>
        <ErrorText numberOfLines={8}>{explanation}</ErrorText>
        <ErrorText variant="labelLarge">{t('sources.source', { host })}</ErrorText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { margin: GUTTER },
  card: { padding: 24, gap: 8, borderRadius: RADIUS, alignItems: 'center' },
  text: { textAlign: 'center', maxWidth: '100%' },
})

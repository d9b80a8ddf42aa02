import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { ActionButton, SectionTitle } from '../../components'
import { layout } from '../../theme'

/** A list that covers the pages until the user picks from it or asks for the page. */
export const Panel = ({ title, onClose, children }) => {
  const { t } = useTranslation()
  const backgroundColor = useTheme().colors.surface
  const close = (
    <ActionButton icon="file-document-outline" label={t('viewer.showPage')} onPress={onClose} />
  )

  return (
    <View role="region" aria-label={title} style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <View style={layout.column}>
        <SectionTitle title={title} action={close} />
      </View>
      {children}
    </View>
  )
}

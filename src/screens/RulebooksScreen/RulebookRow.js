import { useNavigation } from '@react-navigation/native'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { Caption, Glyph, IconAction } from '../../components'
import { useFormats } from '../../i18n'
import { joinPresent } from '../../text'
import { GUTTER, layout, TOUCH_SIZE } from '../../theme'
import { RulebookActions } from './RulebookActions'

const SOURCE_ICONS = { Federation: 'bank-outline', User: 'book-open-variant-outline' }

export const RulebookRow = memo(function RulebookRow({ rulebook, isMissing, onFileAttached }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const formats = useFormats()
  const navigation = useNavigation()
  const [dialog, setDialog] = useState(null)

  const { id, title, discipline, version, source, sizeBytes } = rulebook
  const fileDetails = [formats.fileSize(sizeBytes), t(`rulebooks.sources.${source}`)]
  const warning = isMissing && t('rulebooks.missing')
  const [icon, iconColor, backgroundColor] = isMissing
    ? ['file-alert-outline', colors.warning, colors.warningContainer]
    : [SOURCE_ICONS[source], colors.primary, colors.primaryContainer]

  return (
    <View style={styles.frame}>
      <TouchableRipple
        role="button"
        aria-label={joinPresent([title, discipline, version, ...fileDetails, warning], ', ')}
        onPress={() => navigation.navigate('Viewer', { rulebookId: id })}
        onLongPress={() => setDialog('menu')}
      >
        <View style={styles.row}>
          <View style={[styles.cover, { backgroundColor }]}>
            <Glyph name={icon} color={iconColor} />
          </View>
          <View style={layout.fill}>
            <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Caption numberOfLines={2}>{joinPresent([discipline, version])}</Caption>
            <Caption>{joinPresent(fileDetails)}</Caption>
            {warning && (
              <Caption variant="labelLarge" tone="warning">
                {warning}
              </Caption>
            )}
          </View>
        </View>
      </TouchableRipple>
      <View style={styles.menu}>
        <IconAction
          icon="dots-vertical"
          label={t('rulebooks.menu', { title })}
          onPress={() => setDialog('menu')}
        />
      </View>
      <Divider />
      <RulebookActions
        rulebook={rulebook}
        isMissing={isMissing}
        dialog={dialog}
        onShow={setDialog}
        onFileAttached={onFileAttached}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: GUTTER,
    paddingRight: TOUCH_SIZE + 4,
  },
  cover: {
    width: 52,
    height: 64,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { lineHeight: 20, marginBottom: 2 },
  menu: { position: 'absolute', right: 4 },
})

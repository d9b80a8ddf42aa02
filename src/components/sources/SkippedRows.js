import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useFormats, useProblemText } from '../../i18n'
import { joinPresent } from '../../text'
import { TOUCH_SIZE } from '../../theme'
import { Caption } from '../Caption'
import { DialogFrame } from '../DialogFrame'
import { Glyph } from '../Glyph'
import { RowList } from '../RowList'
import { ListRow } from '../rows'

const SkippedRow = ({ position, label, field, error }) => {
  const { t } = useTranslation()
  const formatError = useProblemText()
  const fieldName = t(`sources.fields.${field}`)

  return (
    <View>
      <Text variant="titleSmall" numberOfLines={2}>
        {joinPresent([t('sources.row', { position }), label])}
      </Text>
      <Caption>{`${fieldName}: ${formatError(error)}`}</Caption>
    </View>
  )
}

/** Shows the number of `skippedRows`, and on a tap a dialog with the error of each. */
export const SkippedRows = ({ skippedRows }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const count = skippedRows.length
  if (count === 0) return null

  const title = t('sources.skipped', { count, number: formats.number(count) })
  return (
    <>
      <ListRow
        icon="alert-outline"
        iconTone="warning"
        title={title}
        trailing={<Glyph name="chevron-right" />}
        style={styles.summary}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DialogFrame
          scrollsItself
          title={title}
          closeLabel={t('common.close')}
          onClose={() => setIsDialogOpen(false)}
        >
          <RowList
            tabIndex={0}
            data={skippedRows}
            keyExtractor={({ position }) => String(position)}
            renderItem={({ item }) => <SkippedRow {...item} />}
            contentContainerStyle={styles.list}
          />
        </DialogFrame>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  summary: { minHeight: TOUCH_SIZE },
  list: { paddingHorizontal: 20, gap: 12 },
})

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Caption, FormDialog, NumberField, SettingsRow } from '../../components'
import { useFormats } from '../../i18n'
import { selectSettings, settingsChanged } from '../../redux'
import { checkTyped, MATCH_TYPES, pointsByTypeSchema, readNumber } from '../../season'

const byType = (valueOf) => Object.fromEntries(MATCH_TYPES.map((type) => [type, valueOf(type)]))

export const PointsRow = () => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formats = useFormats()
  const { pointsByType } = useSelector(selectSettings)
  const [editing, setEditing] = useState(false)
  const figures = byType((type) => formats.number(pointsByType[type]))

  return (
    <>
      <SettingsRow
        icon="medal-outline"
        title={t('settings.points')}
        description={t('settings.pointsSummary', figures)}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <FormDialog
          title={t('settings.points')}
          defaultValues={figures}
          check={(typed) =>
            checkTyped(
              pointsByTypeSchema,
              typed,
              byType(() => readNumber),
            )
          }
          onSave={(value) => dispatch(settingsChanged({ pointsByType: value }))}
          onClose={() => setEditing(false)}
        >
          <Caption>{t('settings.pointsHint')}</Caption>
          <View style={styles.grid}>
            {MATCH_TYPES.map((type) => (
              <NumberField
                key={type}
                name={type}
                label={t(`matchTypes.${type}`)}
                style={styles.cell}
              />
            ))}
          </View>
        </FormDialog>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, flexBasis: '40%' },
})

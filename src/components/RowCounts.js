import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, useTheme } from 'react-native-paper'
import { useFormats } from '../i18n'
import { layout, RADIUS } from '../theme'
import { Caption } from './Caption'

/** A table of `columns`, each `{ title, counts }`, with a line for each key of `counts`. */
export const RowCounts = ({ columns }) => {
  const { t } = useTranslation()
  const { number } = useFormats()
  const backgroundColor = useTheme().colors.surfaceVariant

  function renderLine(name) {
    const label = t(`backup.contents.${name}`)
    const spoken = columns.map(({ title, counts }) => `${title}: ${number(counts[name])}`)
    return (
      <View key={name} accessible role="group" aria-label={[label, ...spoken].join(', ')}>
        <Divider />
        <View style={[layout.row, styles.line]}>
          <Caption tone="onSurface" style={styles.label}>
            {label}
          </Caption>
          {columns.map(({ title, counts }) => (
            <Caption key={title} tone="onSurface" style={[layout.figure, styles.cell]}>
              {number(counts[name])}
            </Caption>
          ))}
        </View>
      </View>
    )
  }

  return (
    <View style={[styles.table, { backgroundColor }]}>
      <View aria-hidden style={[layout.row, styles.line]}>
        <View style={styles.label} />
        {columns.map(({ title }) => (
          <Caption key={title} variant="labelLarge" tone="primary" style={styles.cell}>
            {title}
          </Caption>
        ))}
      </View>
      {Object.keys(columns[0].counts).map(renderLine)}
    </View>
  )
}

const styles = StyleSheet.create({
  table: { borderRadius: RADIUS, paddingHorizontal: 12 },
  line: { paddingVertical: 8 },
  label: { flex: 3 },
  cell: { flex: 2, textAlign: 'right' },
})

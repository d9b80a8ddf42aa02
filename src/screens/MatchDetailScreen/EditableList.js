import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'
import { ActionButton, IconAction, ListRow, useAnnounce } from '../../components'
import { layout } from '../../theme'

const SPOKEN_TITLE_LENGTH = 60

/**
 * Rows that are edited by a tap and deleted with Undo.
 * `items` are `{ row, title, description, trailing }`. `renderEditor` gets no row for a new one.
 */
export const EditableList = ({
  items,
  addLabel,
  deletedText,
  remove,
  renderEditor,
  summary,
  actions,
}) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const announce = useAnnounce()
  const [editing, setEditing] = useState(null)

  function deleteRow(row) {
    const restore = dispatch(remove(row))
    announce(deletedText, {
      label: t('common.undo'),
      onPress: () => restore() || announce(t('matchDetail.cannotRestore')),
    })
  }

  return (
    <>
      {items.map(({ row, ...look }) => (
        <View key={row.id} style={styles.item}>
          <View style={layout.fill}>
            <ListRow
              {...look}
              accessibilityHint={t('common.edit')}
              onPress={() => setEditing({ row })}
              style={styles.text}
            />
          </View>
          <IconAction
            icon="trash-can-outline"
            label={t('common.deleteNamed', { name: look.title.slice(0, SPOKEN_TITLE_LENGTH) })}
            onPress={() => deleteRow(row)}
          />
        </View>
      ))}
      {summary}
      <View style={[layout.wrap, styles.actions]}>
        <ActionButton icon="plus" label={addLabel} onPress={() => setEditing({})} />
        {actions}
      </View>
      {editing && renderEditor(editing.row, () => setEditing(null))}
    </>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  text: { paddingRight: 4, gap: 8 },
  actions: { paddingHorizontal: 4, paddingBottom: 4, justifyContent: 'space-between' },
})

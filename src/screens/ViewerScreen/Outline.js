import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, TouchableRipple, useTheme } from 'react-native-paper'
import { Caption, IconAction, RowList } from '../../components'
import { GUTTER, layout, TOUCH_SIZE } from '../../theme'
import { entryAtPage, withChapters } from './outlineRows'
import { Panel } from './Panel'

const DEEPEST_INDENT = 3

const OutlineRow = ({
  entry: { title, page, depth, canFold },
  isCurrent,
  isOpen,
  onToggle,
  onGoTo,
}) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const paddingLeft = GUTTER * (1 + Math.min(depth, DEEPEST_INDENT))

  return (
    <View style={[styles.row, isCurrent && { backgroundColor: colors.surfaceVariant }]}>
      <TouchableRipple
        role="button"
        aria-label={`${title}, ${t('viewer.page', { page })}`}
        onPress={() => onGoTo(page)}
        style={layout.fill}
      >
        <View style={[layout.row, styles.entry, { paddingLeft }, !canFold && styles.unfoldable]}>
          <Caption
            variant={depth ? 'bodyMedium' : 'titleSmall'}
            tone="onSurface"
            numberOfLines={3}
            style={layout.fill}
          >
            {title}
          </Caption>
          <Caption style={layout.figure}>{page}</Caption>
        </View>
      </TouchableRipple>
      {canFold && (
        <IconAction
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={t('viewer.sectionsOf', { title })}
          aria-expanded={isOpen}
          onPress={onToggle}
        />
      )}
    </View>
  )
}

/** The chapters, with the sections of one unfolded: at first the one that `page` is in. */
export const Outline = ({ entries, page, onGoTo, onClose }) => {
  const { t } = useTranslation()
  const rows = useMemo(() => withChapters(entries), [entries])
  const current = entryAtPage(rows, page)
  const [openChapter, setOpenChapter] = useState(current?.chapter)

  const renderRow = ({ item }) => (
    <OutlineRow
      entry={item}
      isCurrent={item.key === (openChapter === current?.chapter ? current?.key : current?.chapter)}
      isOpen={item.key === openChapter}
      onToggle={() => setOpenChapter(item.key === openChapter ? null : item.key)}
      onGoTo={onGoTo}
    />
  )

  return (
    <Panel title={t('viewer.outline')} onClose={onClose}>
      <RowList
        data={rows.filter(({ key, chapter }) => key === chapter || chapter === openChapter)}
        initialNumToRender={14}
        renderItem={renderRow}
        ItemSeparatorComponent={Separator}
      />
    </Panel>
  )
}

const Separator = () => <Divider />

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  entry: { minHeight: TOUCH_SIZE, paddingVertical: 6 },
  unfoldable: { paddingRight: TOUCH_SIZE },
})

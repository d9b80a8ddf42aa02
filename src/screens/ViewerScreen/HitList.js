import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton, Caption, HitRow, RowList } from '../../components'
import { layout } from '../../theme'
import { Panel } from './Panel'

const VISIBLE_ROW_COUNT = 4

/** Rows differ in height, so the list cannot scroll to `hitIndex`. It starts there instead. */
export const HitList = ({ text, search: { hits, hit, hitIndex }, onSelect, onClose }) => {
  const { t } = useTranslation()
  const [startIndex, setStartIndex] = useState(hitIndex < VISIBLE_ROW_COUNT ? 0 : hitIndex)

  const earlierHitsButton = (
    <ActionButton
      icon="chevron-double-up"
      label={t('viewer.showFromFirstHit')}
      onPress={() => setStartIndex(0)}
    />
  )

  return (
    <Panel
      title={hits.length ? t('viewer.hits', { count: hits.length }) : t('viewer.noHits')}
      onClose={onClose}
    >
      <RowList
        data={hits.slice(startIndex)}
        keyExtractor={({ start }) => String(start)}
        renderItem={({ item, index }) => (
          <HitRow
            text={text}
            hit={item}
            isCurrent={item === hit}
            onPress={() => onSelect(startIndex + index)}
          />
        )}
        ListHeaderComponent={startIndex > 0 ? earlierHitsButton : null}
        ListEmptyComponent={
          <Caption variant="bodyLarge" style={layout.inset}>
            {t('viewer.noHitsText')}
          </Caption>
        }
      />
    </Panel>
  )
}

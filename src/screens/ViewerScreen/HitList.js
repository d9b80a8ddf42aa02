import { useTranslation } from 'react-i18next'
import { Caption, RowList } from '../../components'
import { HitRow } from '../../components/HitRow'
import { layout } from '../../theme'
import { Panel } from './Panel'

export const HitList = ({ text, search: { query, hits, hit: current }, onPick, onClose }) => {
  const { t } = useTranslation()

  return (
    <Panel
      title={hits.length ? t('viewer.hits', { count: hits.length }) : t('viewer.noHits')}
      onClose={onClose}
    >
      <RowList
        // Each query starts at the top, with only the first rows drawn.
        key={query}
        data={hits}
        keyExtractor={({ start }) => String(start)}
        renderItem={({ item, index }) => (
          <HitRow
            text={text}
            hit={item}
            isCurrent={item === current}
            onPress={() => onPick(index)}
          />
        )}
        ListEmptyComponent={
          <Caption variant="bodyLarge" style={layout.inset}>
            {t('viewer.noHitsText')}
          </Caption>
        }
      />
    </Panel>
  )
}

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'
import { ActionButton, Caption, RowList, SectionTitle, SelectChip } from '../../components'
import { layout } from '../../theme'
import { Panel } from './Panel'
import { RuleRow } from './RuleRow'

/** The panel under the empty search box: recent searches and starred rules. */
export const Shortcuts = ({
  starredRules,
  recentSearches: { queries, clearQueries },
  hasRules,
  onOpenRule,
  onSearch,
  onClose,
}) => {
  const { t } = useTranslation()
  const hasQueries = queries.length > 0

  const queryChips = (
    <>
      <View style={[layout.wrap, layout.inset]}>
        {queries.map((query) => (
          <SelectChip key={query} role="button" label={query} onPress={() => onSearch(query)} />
        ))}
        <ActionButton label={t('viewer.forgetSearches')} onPress={clearQueries} />
      </View>
      {hasRules && <SectionTitle title={t('viewer.starred')} />}
    </>
  )

  return (
    <Panel title={hasQueries ? t('viewer.recent') : t('viewer.starred')} onClose={onClose}>
      <RowList
        data={starredRules}
        renderItem={({ item }) => (
          <>
            <RuleRow rule={item} icon="star" numberOfLines={2} onPress={() => onOpenRule(item)} />
            <Divider />
          </>
        )}
        ListHeaderComponent={hasQueries ? queryChips : null}
        ListEmptyComponent={
          hasRules ? <Caption style={layout.inset}>{t('viewer.noStars')}</Caption> : null
        }
      />
    </Panel>
  )
}

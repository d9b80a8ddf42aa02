import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'
import { ActionButton, Caption, RowList, SectionTitle, SelectChip } from '../../components'
import { layout } from '../../theme'
import { Panel } from './Panel'
import { RuleRow } from './RuleRow'

/** What lies under the empty search box: recent searches and starred rules. */
export const Shortcuts = ({
  rulebook: { starredRules },
  text,
  recent,
  onRule,
  onSearch,
  onClose,
}) => {
  const { t } = useTranslation()
  const rules = useMemo(
    () =>
      starredRules
        .map((key) => text.rule(key))
        .filter(Boolean)
        .sort((a, b) => a.page - b.page),
    [starredRules, text],
  )
  const hasRecent = recent.searches.length > 0
  if (!hasRecent && rules.length === 0) return null

  const recentSearches = (
    <>
      <View style={[layout.wrap, layout.inset]}>
        {recent.searches.map((query) => (
          <SelectChip key={query} role="button" label={query} onPress={() => onSearch(query)} />
        ))}
        <ActionButton label={t('viewer.forgetSearches')} onPress={recent.clear} />
      </View>
      {text.hasRules && <SectionTitle title={t('viewer.starred')} />}
    </>
  )

  return (
    <Panel title={hasRecent ? t('viewer.recent') : t('viewer.starred')} onClose={onClose}>
      <RowList
        data={rules}
        renderItem={({ item }) => (
          <>
            <RuleRow rule={item} icon="star" numberOfLines={2} onPress={() => onRule(item)} />
            <Divider />
          </>
        )}
        ListHeaderComponent={hasRecent ? recentSearches : null}
        ListEmptyComponent={
          text.hasRules ? <Caption style={layout.inset}>{t('viewer.noStars')}</Caption> : null
        }
      />
    </Panel>
  )
}

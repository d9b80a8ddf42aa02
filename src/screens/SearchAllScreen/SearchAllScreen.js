import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { IndexProgress, Screen, SearchBox, WaitLine } from '../../components'
import { selectRulebook } from '../../redux'
import { LONGEST_SEARCH } from '../../season'
import { GUTTER, layout } from '../../theme'
import { HitsByBook } from './HitsByBook'
import { useAllTexts } from './useAllTexts'

export const SearchAllScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const { books, progress } = useAllTexts()
  const title = useSelector((state) => selectRulebook(state, progress?.id)?.title)
  const [input, setInput] = useState('')
  const query = useDeferredValue(input.trim())

  return (
    <Screen back title={t('searchAll.heading')}>
      <View style={[layout.column, styles.top]}>
        <SearchBox
          autoFocus
          disableFullscreenUI
          label={t('searchAll.title')}
          maxLength={LONGEST_SEARCH}
          value={input}
          onChangeText={setInput}
        />
        {progress && (
          <IndexProgress
            title={t('searchAll.preparing', { title })}
            onCancel={navigation.goBack}
            {...progress}
          />
        )}
        {!books && !progress && <WaitLine text={t('viewer.preparing')} />}
      </View>
      {books && <HitsByBook key={query} books={books} query={query} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: GUTTER },
})

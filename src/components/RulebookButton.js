import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { selectRulebooks, updateMatch } from '../redux'
import { ActionButton } from './buttons'
import { RulebookChoiceDialog } from './RulebookChoiceDialog'

/** Opens the match's rulebook. Without one, it first asks which to link, or leads to adding one. */
export const RulebookButton = ({ match, ...button }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const hasRulebooks = useSelector((state) => selectRulebooks(state).length > 0)
  const [choosing, setChoosing] = useState(false)

  const open = (rulebookId) => navigation.navigate('Viewer', { rulebookId, matchId: match.id })

  function linkAndOpen(rulebookId) {
    if (!rulebookId) return
    dispatch(updateMatch(match.id, { rulebookId }))
    open(rulebookId)
  }

  function press() {
    if (match.rulebookId) open(match.rulebookId)
    else if (hasRulebooks) setChoosing(true)
    else navigation.navigate('Tabs', { screen: 'Rulebooks' }, { pop: true })
  }

  return (
    <>
      <ActionButton
        icon="book-open-variant"
        label={hasRulebooks ? t('matchDetail.openRulebook') : t('matchDetail.addRulebook')}
        onPress={press}
        {...button}
      />
      {choosing && (
        <RulebookChoiceDialog
          value={null}
          onChoose={linkAndOpen}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}

import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useDispatch } from 'react-redux'
import { IconAction } from '../../components'
import { starToggled } from '../../redux'

export const StarAction = ({ rulebook: { id, starredRules }, rule: { key, number } }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isStarred = starredRules.includes(key)

  return (
    <IconAction
      icon={isStarred ? 'star' : 'star-outline'}
      color={useTheme().colors.primary}
      label={isStarred ? t('viewer.unstar', { number }) : t('viewer.star', { number })}
      onPress={() => dispatch(starToggled({ id, ruleKey: key }))}
    />
  )
}

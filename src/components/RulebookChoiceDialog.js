import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { selectRulebooks } from '../redux'
import { joinPresent } from '../text'
import { ChoiceDialog } from './dialogs'

export const RulebookChoiceDialog = (props) => {
  const { t } = useTranslation()
  const rulebooks = useSelector(selectRulebooks)
  const options = [
    {
      value: null,
      title: t('matchForm.noRulebook'),
      description: !rulebooks.length && t('matchForm.noRulebooksYet'),
    },
    ...rulebooks.map(({ id, title, discipline, version }) => ({
      value: id,
      title,
      description: joinPresent([discipline, version]),
    })),
  ]
  return <ChoiceDialog title={t('matchForm.rulebook')} options={options} {...props} />
}

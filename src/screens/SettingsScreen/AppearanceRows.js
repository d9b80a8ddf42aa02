import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { ChoiceDialog, SettingsRow } from '../../components'
import { selectSettings, settingsChanged } from '../../redux'
import { LANGUAGES, THEMES } from '../../season'

const FollowsPhoneRow = ({ setting, icon, title, values, titleOf }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const chosen = useSelector(selectSettings)[setting]
  const [choosing, setChoosing] = useState(false)
  const nameOf = (value) => (value ? titleOf(value) : t('settings.followPhone'))

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={nameOf(chosen)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceDialog
          title={title}
          options={[null, ...values].map((value) => ({ value, title: nameOf(value) }))}
          value={chosen}
          onChoose={(value) => dispatch(settingsChanged({ [setting]: value }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}

export const AppearanceRows = () => {
  const { t } = useTranslation()
  return (
    <>
      <FollowsPhoneRow
        setting="language"
        icon="translate"
        title={t('settings.language')}
        values={LANGUAGES}
        titleOf={(language) => t(`settings.languages.${language}`)}
      />
      <FollowsPhoneRow
        setting="theme"
        icon="theme-light-dark"
        title={t('settings.theme')}
        values={THEMES}
        titleOf={(theme) => t(`settings.themes.${theme}`)}
      />
    </>
  )
}

import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { Glyph, ListRow, RulebookChoiceDialog } from '../../components'
import { selectRulebook } from '../../redux'
import { layout } from '../../theme'

export const RulebookField = () => {
  const { t } = useTranslation()
  const { value, onChange } = useController({ name: 'rulebookId' }).field
  const rulebook = useSelector((state) => selectRulebook(state, value))
  const [choosing, setChoosing] = useState(false)

  return (
    <>
      <ListRow
        icon="book-open-variant"
        title={t('matchForm.rulebook')}
        description={rulebook?.title ?? t('matchForm.noRulebook')}
        trailing={<Glyph name="chevron-right" />}
        onPress={() => setChoosing(true)}
        style={layout.flush}
      />
      {choosing && (
        <RulebookChoiceDialog
          value={value}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}

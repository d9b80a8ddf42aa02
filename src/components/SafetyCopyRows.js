import { useTranslation } from 'react-i18next'
import { useFormats } from '../i18n'
import { joinPresent } from '../text'
import { ListRow } from './rows'

const ICONS = { daily: 'history', replaced: 'backup-restore' }

export const SafetyCopyRows = ({ copies, onChoose, disabled }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const counted = (count) => ({ count, number: formats.number(count) })

  return copies.map((copy) => {
    const name = t(`safetyCopies.kinds.${copy.kind}`)
    const counts = joinPresent([
      t('safetyCopies.matches', counted(copy.matches)),
      t('safetyCopies.rulebooks', counted(copy.rulebooks)),
    ])
    return (
      <ListRow
        key={copy.uri}
        icon={ICONS[copy.kind]}
        title={formats.dateTime(new Date(copy.time).toISOString())}
        description={`${name}\n${counts}`}
        disabled={disabled}
        onPress={() => onChoose({ ...copy, name })}
      />
    )
  })
}

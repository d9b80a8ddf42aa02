import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { FilterChips } from '../../components'
import { useFormats } from '../../i18n'

export const StatusFilter = ({ groups, chosen, onChange }) => {
  const { t } = useTranslation()
  const { statusMarks } = useTheme()
  const formats = useFormats()

  const options = groups.map(({ status, matches }) => ({
    value: status,
    label: `${t(`statuses.${status}`)} ${formats.number(matches.length)}`,
    mark: statusMarks[status],
  }))
  return <FilterChips options={options} selectedValues={chosen} onChange={onChange} />
}

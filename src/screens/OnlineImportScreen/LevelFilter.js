import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { FilterChips } from '../../components'
import { MATCH_TYPES } from '../../season'

/** A chip for each level that occurs in `sourceMatches`. */
export const LevelFilter = ({ sourceMatches, selectedLevels, onChange }) => {
  const { t } = useTranslation()
  const levels = useMemo(
    () => MATCH_TYPES.filter((level) => sourceMatches.some(({ matchType }) => matchType === level)),
    [sourceMatches],
  )
  const options = levels.map((level) => ({ value: level, label: t(`matchTypes.${level}`) }))
  return <FilterChips options={options} selectedValues={selectedLevels} onChange={onChange} />
}

import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider, useTheme } from 'react-native-paper'
import { DateBlock, SourceItemCheckbox } from '../../components'
import { useFormats } from '../../i18n'
import { joinPresent } from '../../text'
import { SourceChange } from './SourceChange'

export const CandidateRow = memo(function CandidateRow({
  candidate,
  host,
  isSelected,
  onSelectionChange,
}) {
  const { t } = useTranslation()
  const { statusMarks } = useTheme()
  const formats = useFormats()
  const { importedMatch, matchType, discipline, location, startDate, endDate } = candidate
  const statusMark = statusMarks[importedMatch?.status ?? 'Marker']

  return (
    <>
      <SourceItemCheckbox
        name={candidate.name}
        details={[
          joinPresent([t(`matchTypes.${matchType}`), discipline, location]),
          formats.dateRange(startDate, endDate),
          !candidate.hasEndDate && t('onlineImport.noEndDate'),
        ]}
        addedLabel={importedMatch && t('onlineImport.alreadyAdded')}
        leading={<DateBlock date={startDate} mark={statusMark} />}
        checked={isSelected}
        onChange={(checked) => onSelectionChange([candidate.externalId], checked)}
      />
      {candidate.change && <SourceChange candidate={candidate} host={host} />}
      <Divider />
    </>
  )
})

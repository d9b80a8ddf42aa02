import { useTranslation } from 'react-i18next'
import { useFormats } from '../../i18n'
import { ActionButton } from '../buttons'
import { CheckRow } from '../rows'
import { BottomBar } from './BottomBar'

/** "Select all" covers `selectableKeys`. `selectedCount` includes rows that a filter hides. */
export const SelectionBar = ({
  selection,
  selectableKeys,
  selectedCount,
  submitLabel,
  onSubmit,
}) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const countText = t('sources.selected', { number: formats.number(selectedCount) })
  const hasSelectableKeys = selectableKeys.length > 0

  const submitButton = (
    <ActionButton
      mode="contained"
      label={submitLabel}
      disabled={selectedCount === 0}
      onPress={onSubmit}
    />
  )

  return (
    <BottomBar action={submitButton}>
      <CheckRow
        aria-label={t('sources.selectAll')}
        accessibilityHint={countText}
        title={t('sources.selectAll')}
        description={countText}
        disabled={!hasSelectableKeys}
        checked={hasSelectableKeys && selectableKeys.every((key) => selection.keys.has(key))}
        onChange={(isSelected) => selection.setSelected(selectableKeys, isSelected)}
      />
    </BottomBar>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { DelayedButton, DroppedDaysDialog, Notice, useAnnounce } from '../../components'
import { useFormats } from '../../i18n'
import { applySourceChange, dismissSourceChange, selectMatchDays } from '../../redux'
import { droppedDays } from '../../season'
import { joinPresent } from '../../text'
import { GUTTER } from '../../theme'

/** Shows the `change` of `candidate`, with buttons to apply or dismiss it. */
export const SourceChange = ({ candidate, host }) => {
  const { importedMatch, change } = candidate
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const announce = useAnnounce()
  const formats = useFormats()
  const days = useSelector((state) => selectMatchDays(state, importedMatch.id))
  const [isConfirming, setIsConfirming] = useState(false)

  const removedDays = droppedDays(change, days)
  const hasNewLocation = change.location !== importedMatch.location
  const hasNewDates =
    change.startDate !== importedMatch.startDate || change.endDate !== importedMatch.endDate

  function formatChangedFields({ startDate, endDate, location }) {
    return joinPresent([
      hasNewDates && formats.dateRange(startDate, endDate),
      hasNewLocation && (location ?? t('onlineImport.noLocation')),
    ])
  }

  function applyChange() {
    dispatch(applySourceChange(candidate, host))
    announce(t('onlineImport.applied', { name: importedMatch.name }))
  }

  const text = t('onlineImport.change', {
    after: formatChangedFields(change),
    before: formatChangedFields(importedMatch),
  })

  return (
    <Notice kind="warning" text={text} style={styles.notice}>
      <DelayedButton
        label={t('onlineImport.keepMine')}
        onPress={() => dispatch(dismissSourceChange(candidate, host))}
      />
      <DelayedButton
        mode="contained"
        label={t('onlineImport.apply')}
        onPress={removedDays.length > 0 ? () => setIsConfirming(true) : applyChange}
      />
      {isConfirming && (
        <DroppedDaysDialog
          days={removedDays}
          onConfirm={applyChange}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  )
}

const styles = StyleSheet.create({ notice: { marginHorizontal: GUTTER, marginBottom: 12 } })

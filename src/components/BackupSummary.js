import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'react-redux'
import { useFormats, useProblemText } from '../i18n'
import { compareWithBackup } from '../redux'
import { joinPresent } from '../text'
import { layout } from '../theme'
import { Caption } from './Caption'
import { IconLine } from './IconLine'
import { LabelledProgressBar } from './LabelledProgressBar'
import { Notice } from './Notice'
import { RowCounts } from './RowCounts'
import { useStorageStatus } from './useStorageStatus'

const Refused = ({ problem: { place, ...problem } }) => {
  const { t } = useTranslation()
  const cause = useProblemText()(problem)
  const where =
    place &&
    joinPresent(
      [
        t(`backup.contents.${place.table}`),
        place.row && (place.name ? t('backup.namedRow', place) : t('backup.row', place)),
        place.field && t('backup.field', place),
      ],
      ', ',
    )

  return (
    <>
      <Notice kind="error" title={t('backup.refused')} text={joinPresent([where, cause], ': ')} />
      <Caption>{t('backup.nothingChanged')}</Caption>
    </>
  )
}

const Contents = ({ tables }) => {
  const { t } = useTranslation()
  const { number } = useFormats()
  const store = useStore()
  const { isOpen } = useStorageStatus()
  const { current, incoming, lostMatches } = useMemo(
    () => compareWithBackup(store.getState(), tables),
    [store, tables],
  )
  const columns = [
    { title: t('backup.now'), counts: current },
    { title: t('backup.inBackup'), counts: incoming },
  ]

  return (
    <>
      <RowCounts columns={isOpen ? columns : columns.slice(1)} />
      {lostMatches > 0 && (
        <Notice
          kind="warning"
          text={t('backup.lostMatches', { count: lostMatches, number: number(lostMatches) })}
        />
      )}
      <IconLine icon="swap-horizontal">{t('backup.replacesAll')}</IconLine>
      {current.matches + current.rulebooks > 0 && (
        <IconLine icon="backup-restore">{t('backup.canUndo')}</IconLine>
      )}
      {incoming.rulebooks > 0 && <IconLine icon="file-pdf-box">{t('backup.noPdfs')}</IconLine>}
    </>
  )
}

/** Renders the state that `useBackupImport` returns. */
export const BackupSummary = ({ source, readProgress, backup, error, isReplacing }) => {
  const { t } = useTranslation()
  const { dateTime } = useFormats()

  return (
    <View style={layout.stack}>
      <View>
        <Caption variant="titleMedium" tone="onSurface" numberOfLines={3}>
          {source.name}
        </Caption>
        {backup?.exportedAt && (
          <Caption>{t('backup.madeAt', { moment: dateTime(backup.exportedAt) })}</Caption>
        )}
      </View>
      {readProgress !== undefined && (
        <LabelledProgressBar label={t('backup.checking')} progress={readProgress} />
      )}
      {error && <Refused problem={error} />}
      {isReplacing && <LabelledProgressBar label={t('backup.replacing')} progress={null} />}
      {backup && !isReplacing && <Contents tables={backup.tables} />}
    </View>
  )
}

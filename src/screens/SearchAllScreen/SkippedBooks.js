import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { Notice } from '../../components'
import { selectRulebook } from '../../redux'
import { problemOf } from '../../season'
import { GUTTER } from '../../theme'

const REASONS = { pdfMissing: 'missing', passwordNeeded: 'locked', pdfWithoutText: 'scanned' }

/** Names the books that were left out, so that "no hits" is never taken for "no such rule". */
export const SkippedBooks = ({ books }) => {
  const { t } = useTranslation()
  const names = useSelector((state) =>
    books
      .map(({ id, error }) => {
        const reason = t(`searchAll.reasons.${REASONS[problemOf(error).code] ?? 'damaged'}`)
        return `${selectRulebook(state, id).title} (${reason})`
      })
      .join(', '),
  )

  if (!names) return null
  return <Notice kind="warning" text={t('searchAll.skipped', { names })} style={styles.notice} />
}

const styles = StyleSheet.create({ notice: { marginHorizontal: GUTTER, marginBottom: 8 } })

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton, IndexProgress, Notice } from '../../components'
import { useProblemText } from '../../i18n'
import { problemOf } from '../../season'
import { layout } from '../../theme'

/** Shows the indexing progress, or why the book cannot be searched. `status` is `useBookText`'s. */
export const TextStatus = ({ status, pageCount, hasQuery }) => {
  const { text, pagesDone, error, cancelIndexing, resumeIndexing } = status
  const { t } = useTranslation()
  const formatError = useProblemText()
  const [isDismissed, setIsDismissed] = useState(false)

  if (pagesDone !== undefined) {
    return (
      <View style={styles.overlay}>
        <IndexProgress
          title={t('viewer.preparing')}
          pagesDone={pagesDone}
          pageCount={pageCount}
          onCancel={cancelIndexing}
        />
      </View>
    )
  }

  const isScan = text?.hasText === false
  if (!(isScan || error) || (isDismissed && !hasQuery)) return null
  return (
    <View style={styles.overlay}>
      <Notice text={isScan ? t('problems.pdfWithoutText') : formatError(problemOf(error))}>
        {!hasQuery && (
          <ActionButton label={t('common.close')} onPress={() => setIsDismissed(true)} />
        )}
        {error && <ActionButton label={t('viewer.prepare')} onPress={resumeIndexing} />}
      </Notice>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { ...layout.column, position: 'absolute', padding: 8 },
})

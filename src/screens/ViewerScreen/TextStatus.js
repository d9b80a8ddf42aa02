import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton, Notice } from '../../components'
import { IndexProgress } from '../../components/IndexProgress'
import { useProblemText } from '../../i18n'
import { layout } from '../../theme'

/** Says why the book cannot be searched, or not yet. Its pages can be read all the same. */
export const TextStatus = ({ text, pagesDone, pageCount, problem, isNeeded, cancel, retry }) => {
  const { t } = useTranslation()
  const problemText = useProblemText()
  const [isDismissed, setIsDismissed] = useState(false)

  function renderStatus() {
    if (text?.hasText) return null
    if (pagesDone !== undefined) {
      return (
        <IndexProgress
          title={t('viewer.preparing')}
          pagesDone={pagesDone}
          pageCount={pageCount}
          onCancel={cancel}
        />
      )
    }
    if (!(text ?? problem) || (isDismissed && !isNeeded)) return null
    return (
      <Notice text={problemText(problem ?? { code: 'pdfWithoutText' })}>
        {!isNeeded && (
          <ActionButton label={t('common.close')} onPress={() => setIsDismissed(true)} />
        )}
        {problem && <ActionButton label={t('viewer.prepare')} onPress={retry} />}
      </Notice>
    )
  }

  const status = renderStatus()
  return status && <View style={[layout.column, styles.top]}>{status}</View>
}

const styles = StyleSheet.create({ top: { position: 'absolute', padding: 8 } })

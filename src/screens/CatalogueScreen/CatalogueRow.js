import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'
import { Notice, SourceItemCheckbox } from '../../components'
import { useProblemText } from '../../i18n'
import { getSourceHost } from '../../season'
import { GUTTER } from '../../theme'

export const CatalogueRow = memo(function CatalogueRow({
  item,
  catalogueHost,
  error,
  isSelected,
  disabled,
  onSelectionChange,
}) {
  const { t } = useTranslation()
  const formatError = useProblemText()
  const fileHost = getSourceHost(item.url)

  return (
    <>
      <SourceItemCheckbox
        name={item.title}
        details={[
          item.version && t('catalogue.version', { version: item.version }),
          fileHost !== catalogueHost && t('catalogue.otherHost', { host: fileHost }),
          item.missingFileRulebookId && t('catalogue.restoresFile'),
        ]}
        addedLabel={item.isStored && t('catalogue.alreadyStored')}
        checked={isSelected}
        disabled={disabled}
        onChange={(checked) => onSelectionChange([item.url], checked)}
      />
      {error && <Notice kind="error" text={formatError(error)} style={styles.error} />}
      <Divider />
    </>
  )
})

const styles = StyleSheet.create({ error: { margin: GUTTER, marginTop: 0 } })

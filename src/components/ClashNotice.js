import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useFormats } from '../i18n'
import { selectCommitments } from '../redux'
import { clashesWith } from '../season'
import { Notice } from './Notice'

const MOST_NAMED = 3

export const ClashNotice = ({ match }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const others = clashesWith(match, useSelector(selectCommitments))
  if (!others.length) return null

  const lines = others
    .slice(0, MOST_NAMED)
    .map(({ name, startDate, endDate }) => `${name} (${formats.dateRange(startDate, endDate)})`)
  if (others.length > MOST_NAMED)
    lines.push(t('clashes.more', { number: others.length - MOST_NAMED }))
  return <Notice kind="warning" text={[t('clashes.sharesDayWith'), ...lines].join('\n')} />
}

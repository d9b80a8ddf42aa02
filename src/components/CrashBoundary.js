import { useNavigation } from '@react-navigation/native'
import { Component } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from './buttons'
import { EmptyState } from './EmptyState'
import { ExportBackupButton } from './ExportBackupButton'
import { Screen } from './Screen'
import { ScrollBody } from './ScrollBody'

const Crashed = ({ onRetry }) => {
  const { t } = useTranslation()
  const { type, index } = useNavigation().getState()

  return (
    <Screen title={t('crash.title')} back={type === 'stack' && index > 0}>
      <ScrollBody>
        <EmptyState icon="alert-octagon-outline" title={t('crash.heading')} text={t('crash.text')}>
          <ActionButton mode="contained" label={t('common.retry')} onPress={onRetry} />
          <ExportBackupButton mode="outlined" />
        </EmptyState>
      </ScrollBody>
    </Screen>
  )
}

export class CrashBoundary extends Component {
  state = { hasCrashed: false }

  static getDerivedStateFromError() {
    return { hasCrashed: true }
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />
  }
}

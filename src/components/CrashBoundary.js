import { useNavigation } from '@react-navigation/native'
import { Component } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from './buttons'
import { EmptyState } from './EmptyState'
import { ExportBackupButton } from './ExportBackupButton'
import { MessageBar } from './Messages'
import { Screen } from './Screen'
import { ScrollBody } from './ScrollBody'

const CrashMessage = ({ isRoot, onRetry }) => {
  const { t } = useTranslation()
  const navigationState = useNavigation().getState()
  const canGoBack = !isRoot && navigationState.type === 'stack' && navigationState.index > 0

  return (
    <Screen title={t('crash.title')} back={canGoBack}>
      <ScrollBody>
        <EmptyState icon="alert-octagon-outline" title={t('crash.heading')} text={t('crash.text')}>
          <ActionButton mode="contained" label={t('common.retry')} onPress={onRetry} />
          <ExportBackupButton mode="outlined" />
        </EmptyState>
      </ScrollBody>
      {isRoot && <MessageBar bottom={0} />}
    </Screen>
  )
}

/**
 * Wraps each screen. A second one with `isRoot` wraps the portal host, because Paper renders
 * dialogs there, outside their screen's boundary.
 */
export class CrashBoundary extends Component {
  state = { hasCrashed: false }

  static getDerivedStateFromError() {
    return { hasCrashed: true }
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <CrashMessage
        isRoot={this.props.isRoot}
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    )
  }
}

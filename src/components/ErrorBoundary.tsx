import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Component, type ReactNode } from 'react'
import { i18n } from '@/i18n'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

interface ErrorBoundaryState {
  hasFailed: boolean
}

/** Replaces a tree that failed to render, and mounts it afresh on request. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasFailed: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true }
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
        >
          <Button
            label={i18n.t('crash.action')}
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </Screen>
    )
  }
}

import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { EmptyState } from '../common';

/** Replaces a crashed tree with a message, and mounts it afresh on Retry. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        action={{
          label: i18n.t('retry'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}

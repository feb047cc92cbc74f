import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/src/components/common';
import { i18n } from '@/src/i18n';

/** Replaces a tree that failed to render with a message. Retrying mounts the tree anew. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        title={i18n.t('shell.crash.title')}
        description={i18n.t('shell.crash.description')}
        action={{
          label: i18n.t('common.retry'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}

import { Component, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../../hooks/useLanguage';
import { EmptyState } from '../ui/EmptyState';

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useStrings('common');
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('crashed')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

/** Keeps a fault in one screen from taking the others down with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}

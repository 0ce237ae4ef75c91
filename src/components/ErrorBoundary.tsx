import { t } from 'i18next';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        className="flex-1 bg-background"
      >
        <Button
          label={t('common.retry')}
          icon={RotateCcw}
          onPress={() => this.setState({ hasError: false })}
        />
      </EmptyState>
    );
  }
}

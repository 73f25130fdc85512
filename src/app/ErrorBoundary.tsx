import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ScreenBackground, ScreenScrollView } from '@/shared/ui/Screen';

function ErrorScreen({ onReset }: { onReset: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBackground>
      <ScreenScrollView>
        <EmptyState illustration="worried" title={t('recovery.crashTitle')} message={t('recovery.crashMessage')}>
          <Button label={t('today.backToToday')} onPress={onReset} />
        </EmptyState>
      </ScreenScrollView>
    </ScreenBackground>
  );
}

/** Replaces `children` after a render error. A reset mounts them again, so navigation starts over at Today. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

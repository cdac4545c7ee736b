import { Component, type ReactNode } from 'react';
import { i18n } from '@/locales/i18n';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

/** A fault in one screen must not close the app, which would also stop tracking and the queues. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          title={i18n.t('crashed')}
          text={i18n.t('crashedHelp')}
          action={{ label: i18n.t('retry'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}

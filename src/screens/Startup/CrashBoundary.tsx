import type { ReactElement, ReactNode } from 'react';

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, StackScreen, StateView } from '@/components';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const footer = (
    <ActionBar>
      <Button icon={RotateCw} label={t('crash.restart')} onPress={onRestart} />
    </ActionBar>
  );
  return (
    <StackScreen footer={footer} title={t('common:appName')}>
      <StateView
        hint={t('crash.hint')}
        icon={TriangleAlert}
        title={t('crash.title')}
        tone="warning"
      />
    </StackScreen>
  );
}

/** Mounts the screens again after a render error. The store and the outbox keep running above it. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

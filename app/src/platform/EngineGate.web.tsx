import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, Spinner } from '../components';
import { isDesktopWindow, useDesktopGone } from './web/desktop';
import { PathChooser } from './web/desktop/PathChooser';
import { claimTab, takeOver, useTabState } from './web/page/tab';
import { handOver } from './web/page/worker-engine';

interface Props {
  children: ReactNode;
}

const ICONS = {
  insecure: 'lock-open-outline',
  outdated: 'alert-circle-outline',
  elsewhere: 'browsers-outline',
  desktopGone: 'power-outline',
} as const;

function Stop({ reason, children }: Partial<Props> & { reason: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation('web');
  return (
    <Screen onBack={false}>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}

function TabGate({ children }: Props): ReactNode {
  const { t } = useTranslation('web');
  const tab = useTabState();
  useEffect(() => claimTab(() => void handOver()), []);
  if (tab === 'here') return children;
  if (tab === 'checking') return <Spinner />;
  return (
    <Stop reason="elsewhere">
      <Button label={t('elsewhere.takeOver')} busy={tab === 'taking_over'} onPress={takeOver} />
    </Stop>
  );
}

function DesktopGate({ children }: Props): ReactElement {
  if (useDesktopGone()) return <Stop reason="desktopGone" />;
  return (
    <>
      {children}
      <PathChooser />
    </>
  );
}

/** Shows the app only where it can reach an engine, and says why where it cannot. */
export function EngineGate({ children }: Props): ReactElement {
  if (isDesktopWindow) return <DesktopGate>{children}</DesktopGate>;
  if (!isSecureContext) return <Stop reason="insecure" />;
  if (!navigator.locks || typeof WebAssembly === 'undefined') return <Stop reason="outdated" />;
  return <TabGate>{children}</TabGate>;
}

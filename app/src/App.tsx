import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Button, ConfirmHost, EmptyState, Spinner, ToastHost } from './components';
import { WhileUnlocked } from './components/lock/LockLayout';
import { errorText } from './i18n';
import { Navigation } from './navigation/Navigation';
import { connect } from './platform/engine';
import { EngineGate } from './platform/EngineGate';
import { attachEngine } from './state/engine';
import { usePreferences } from './state/preferences';
import { queryClient } from './state/queries';
import { themed, useScheme } from './theme';

type Start = { name: 'starting' | 'ready' } | { name: 'failed'; error: unknown };

function Connected({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const [start, setStart] = useState<Start>({ name: 'starting' });

  useEffect(() => {
    const attached = connect().then(attachEngine);
    attached.then(
      () => setStart({ name: 'ready' }),
      (error: unknown) => setStart({ name: 'failed', error }),
    );
    return () =>
      void attached.then(
        (detach) => detach(),
        () => undefined,
      );
  }, []);

  if (start.name === 'failed')
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('couldNotStart')}
        message={errorText(start.error)}
      >
        <Button label={t('tryAgain')} onPress={onRetry} />
      </EmptyState>
    );
  return start.name === 'ready' ? <Navigation /> : <Spinner />;
}

export default function App(): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    // The phone's own dialogs and keyboard follow the choice too. Browsers have no such call.
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <EngineGate>
            <Connected key={attempt} onRetry={() => setAttempt(attempt + 1)} />
          </EngineGate>
          <WhileUnlocked>
            <ConfirmHost />
          </WhileUnlocked>
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((colors) => ({ root: { flex: 1, backgroundColor: colors.page } }));

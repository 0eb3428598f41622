import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePresence } from '../../lib/lock/presence';
import { useLock } from '../../state/engine';
import { themed } from '../../theme';
import { Brand } from '../Brand';
import { LockPage } from './LockPage';

export function WhileUnlocked({ children }: { children: ReactNode }): ReactNode {
  return useLock(({ locked }) => locked) ? null : children;
}

interface Props {
  /** The screen stays mounted, out of sight, while the app is locked. */
  outlasts: boolean;
  children: ReactNode;
}

/** Lies around every screen, so that the lock covers whichever one a link opens, modal or not. */
export function LockLayout({ outlasts, children }: Props): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const locked = useLock((lock) => lock.locked);
  const isGuarded = useLock(({ mode, vaultOpen }) => mode !== 'none' || vaultOpen);
  const away = usePresence((presence) => presence.away);
  return (
    <View style={styles.fill}>
      <View style={locked ? styles.gone : styles.fill}>{(outlasts || !locked) && children}</View>
      {locked && isFocused && <LockPage />}
      {away && isGuarded && !locked && (
        <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
          <Brand />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  gone: { display: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));

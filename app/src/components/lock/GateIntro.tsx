import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../EmptyState';

/** Keeps to its own height, so that the field below it stays clear of the keyboard. */
export function GateIntro(words: { title: string; message: string }): ReactElement {
  return (
    <View>
      <EmptyState icon="lock-closed-outline" {...words} />
    </View>
  );
}

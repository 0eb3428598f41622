import type { ReactElement } from 'react';
import { Text } from '../Text';

/** The sentence or two that open a page. */
export function Intro({ children }: { children: string }): ReactElement {
  return (
    <Text variant="callout" tone="secondary">
      {children}
    </Text>
  );
}

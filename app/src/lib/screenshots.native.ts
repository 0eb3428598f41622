import { usePreventScreenCapture } from 'expo-screen-capture';
import { useId } from 'react';

/** Keeps the app out of screenshots and recordings while the calling component is mounted. */
export function useBlockScreenshots(): void {
  // With a key each, one screen that closes does not lift another's block.
  usePreventScreenCapture(useId());
}

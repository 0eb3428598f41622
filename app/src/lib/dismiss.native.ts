import { BackHandler } from 'react-native';

/** Takes over Android's back button. Returns a function that gives it back. */
export function onDismiss(dismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

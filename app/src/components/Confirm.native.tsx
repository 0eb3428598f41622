import { Alert } from 'react-native';
import { i18n } from '../i18n';
import type { Question } from './question';

/** Asks in the system's own dialog. Resolves to whether the user agreed. */
export function confirm({ title, message, confirmLabel, danger }: Question): Promise<boolean> {
  return new Promise((answer) => {
    Alert.alert(
      title,
      message,
      [
        { text: i18n.t('cancel'), style: 'cancel', onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: danger ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}

/** The system draws the dialog. */
export function ConfirmHost(): null {
  return null;
}

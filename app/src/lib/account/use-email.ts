import { create } from 'zustand';
import { useSession } from '../../state/engine';

// Not a route parameter, since those show in a browser's address bar and history.
const useTyped = create(() => ({ email: '' }));

interface EmailProps {
  value: string;
  readOnly: boolean;
  onChangeText(email: string): void;
}

/** The address that the log-in and recovery pages share. After an expiry it is the account's own. */
export function useEmail(): EmailProps {
  const session = useSession();
  const typed = useTyped((state) => state.email);
  return {
    value: session.name === 'signed_out' ? typed : session.email,
    readOnly: session.name !== 'signed_out',
    onChangeText: (email) => useTyped.setState({ email }),
  };
}

/** Once someone is in, their address is not left for whoever uses the device after them. */
export function forgetEmail(): void {
  useTyped.setState({ email: '' });
}

import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

export interface Invitation {
  code: string;
  email: string;
}

let isSpent = false;

async function readInvitation(): Promise<Invitation | null> {
  const fields = new URLSearchParams((await Linking.getInitialURL())?.split('#')[1] ?? '');
  const code = fields.get('invite');
  return code && !isSpent ? { code, email: fields.get('email') ?? '' } : null;
}

/** The invitation in the link that opened the app, if there was one. */
export function useInvitation(): Invitation | null {
  return useQuery({ queryKey: ['invitation'], queryFn: readInvitation }).data ?? null;
}

export function spendInvitation(): void {
  isSpent = true;
}

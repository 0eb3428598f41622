import { requestPermissionsAsync } from 'expo-notifications';
import { ensureChannel } from './native/reminder';
import { running } from './native/running';

/** Asks to show the reminder about a stale backup. Resolves with whether it may. */
export async function allowReminders(): Promise<boolean> {
  await ensureChannel();
  const { granted } = await requestPermissionsAsync();
  // iOS drops what was scheduled before it had leave.
  if (granted) await (await running()).upkeep.refresh();
  return granted;
}

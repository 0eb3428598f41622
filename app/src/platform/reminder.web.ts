/** A browser cannot schedule a notification for when the page is closed. */
export async function allowReminders(): Promise<boolean> {
  return false;
}

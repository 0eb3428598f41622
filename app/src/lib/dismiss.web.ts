/** Listens for Escape, unless a dialog is open to take it. Returns a function that stops. */
export function onDismiss(dismiss: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    if (event.key === 'Escape' && !document.querySelector('[aria-modal="true"]')) dismiss();
  };
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}

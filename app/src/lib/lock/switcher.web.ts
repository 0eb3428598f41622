/** A browser gives a page no say over the previews of its tab. */
export function hideFromSwitcher(): () => void {
  return () => undefined;
}

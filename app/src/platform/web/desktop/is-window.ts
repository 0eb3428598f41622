/** True in the window of `keepsake desktop`, where the engine runs in that process. */
export const isDesktopWindow =
  document.querySelector<HTMLMetaElement>('meta[name=keepsake-host]')?.content === 'desktop';

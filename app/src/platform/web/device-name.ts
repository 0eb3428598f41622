import Bowser from 'bowser';

/** Such as "Firefox (Windows)". */
export function deviceName(userAgent: string): string {
  const { browser, os } = Bowser.parse(userAgent);
  const name = browser.name || 'Web';
  return os.name ? `${name} (${os.name})` : name;
}

import type { Area } from '../navigation/types';
import { isDesktopWindow } from './web/desktop';
import { LauncherRow, QuitRow, StartUpRow } from './web/desktop/DesktopRows';

/** What the host itself adds to the shell. */
export const hostArea: Area = isDesktopWindow
  ? { settingsRows: { backup: [StartUpRow], account: [LauncherRow, QuitRow] } }
  : {};

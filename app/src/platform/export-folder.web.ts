import { isDesktopWindow } from './web/desktop';

export { canPickExportFolder, pickExportFolder } from './picker.web';

/** Only the desktop app runs, and may write, while its window is closed. */
export const canKeepUpToDate: boolean = isDesktopWindow;
